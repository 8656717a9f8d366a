from datetime import timedelta

from sqlalchemy import delete, select

from firmday.accounts.models import EmailCode
from firmday.clock import get_current_time
from firmday.database import SessionFactory
from firmday.integrations.container import Integrations
from firmday.rate_limits import RateLimitCounter
from firmday.scheduling import PeriodicJob


async def purge_expired_codes(session_factory: SessionFactory, _: Integrations) -> None:
    async with session_factory.begin() as session:
        await session.execute(delete(EmailCode).where(EmailCode.expires_at <= get_current_time()))


async def purge_expired_counters(session_factory: SessionFactory, _: Integrations) -> None:
    async with session_factory.begin() as session:
        expired_keys = (
            select(RateLimitCounter.key_hash)
            .where(RateLimitCounter.expires_at <= get_current_time())
            # A request locks several counters in another order, so waiting could deadlock.
            .with_for_update(skip_locked=True)
        )
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.key_hash.in_(expired_keys))
        )


JOBS = [
    PeriodicJob(purge_expired_codes, timedelta(hours=1)),
    PeriodicJob(purge_expired_counters, timedelta(hours=1)),
]
