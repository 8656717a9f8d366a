from datetime import timedelta

from sqlalchemy import delete

from firmday.clock import get_current_time
from firmday.database import SessionFactory
from firmday.diagnostics.models import DiagnosticReport
from firmday.integrations.container import Integrations
from firmday.scheduling import PeriodicJob

RETENTION_PERIOD = timedelta(days=30)


async def purge_old_reports(session_factory: SessionFactory, _: Integrations) -> None:
    async with session_factory.begin() as session:
        is_old = DiagnosticReport.received_at <= get_current_time() - RETENTION_PERIOD
        await session.execute(delete(DiagnosticReport).where(is_old))


JOBS = [PeriodicJob(purge_old_reports, timedelta(hours=1))]
