"""The Celery application that schedules and runs every feature's periodic jobs."""

import asyncio
from datetime import UTC, datetime
from typing import Any

from celery import Celery

from firmday import database_broker
from firmday.accounts import jobs as accounts_jobs
from firmday.billing import jobs as billing_jobs
from firmday.database import (
    create_database_engine,
    create_session_factory,
)
from firmday.decisions import jobs as decisions_jobs
from firmday.diagnostics import jobs as diagnostics_jobs
from firmday.integrations.container import Integrations
from firmday.redaction import format_traceback
from firmday.reminders import jobs as reminders_jobs
from firmday.scheduling import PeriodicJob
from firmday.settings import Settings

JOBS = [
    *reminders_jobs.JOBS,
    *accounts_jobs.JOBS,
    *billing_jobs.JOBS,
    *decisions_jobs.JOBS,
    *diagnostics_jobs.JOBS,
]


def create_worker(settings: Settings, integrations: Integrations) -> Celery:
    worker = Celery("firmday")
    worker.conf.update(
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
        # Keeps the schedule in memory, so that beat needs no file.
        beat_scheduler="celery.beat:Scheduler",
    )
    jobs = list(JOBS)
    if settings.celery_broker_url:
        worker.conf.update(broker_url=settings.celery_broker_url)
    else:
        database_broker.configure_broker(worker, settings.database_url)
        jobs += database_broker.JOBS
    for job in jobs:
        register_job(worker, job, settings, integrations)
    worker.conf.beat_schedule = {job.name: build_schedule_entry(job) for job in jobs}
    return worker


def register_job(
    worker: Celery, job: PeriodicJob, settings: Settings, integrations: Integrations
) -> None:
    @worker.task(name=job.name, shared=False)
    def run_task() -> None:
        try:
            asyncio.run(run_job(job, settings, integrations))
        except Exception as error:
            # Celery logs the message of the exception that a task raises.
            raise RuntimeError(format_traceback(error)) from None


async def run_job(job: PeriodicJob, settings: Settings, integrations: Integrations) -> None:
    """Run `job` with an engine of its own, because an engine is bound to one event loop."""
    engine = create_database_engine(settings.database_url)
    try:
        await job.run(create_session_factory(engine), integrations)
    finally:
        await engine.dispose()


def build_schedule_entry(job: PeriodicJob) -> dict[str, Any]:
    return {
        "task": job.name,
        "schedule": job.interval,
        # Due when beat starts. Otherwise, frequent restarts would postpone a daily job for ever.
        "last_run_at": datetime.fromtimestamp(0, UTC),
        # After a worker outage only the latest run is needed.
        "options": {"expires": job.interval.total_seconds()},
    }
