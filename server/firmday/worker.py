"""The Celery application that schedules and runs every feature's periodic jobs."""

import asyncio
from datetime import UTC, datetime, timedelta
from typing import Any

from celery import Celery, signals
from sqlalchemy import NullPool, create_engine, func, select, text

from firmday.accounts import jobs as accounts_jobs
from firmday.billing import jobs as billing_jobs
from firmday.database import (
    SessionFactory,
    build_driver_url,
    create_database_engine,
    create_session_factory,
)
from firmday.decisions import jobs as decisions_jobs
from firmday.diagnostics import jobs as diagnostics_jobs
from firmday.integrations.container import Integrations
from firmday.reminders import jobs as reminders_jobs
from firmday.scheduling import PeriodicJob
from firmday.settings import Settings

DATABASE_BROKER_PREFIX = "sqla+"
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
        url = build_driver_url(settings.database_url).render_as_string(hide_password=False)
        worker.conf.update(
            broker_url=DATABASE_BROKER_PREFIX + url,
            # A pooled connection would be shared with forked processes.
            broker_transport_options={"poolclass": NullPool},
        )
        jobs.append(PeriodicJob(purge_consumed_messages, timedelta(days=1)))
    for job in jobs:
        register_job(worker, job, settings, integrations)
    worker.conf.beat_schedule = {job.name: build_schedule_entry(job) for job in jobs}
    return worker


def register_job(
    worker: Celery, job: PeriodicJob, settings: Settings, integrations: Integrations
) -> None:
    @worker.task(name=job.name, shared=False)
    def run_task() -> None:
        asyncio.run(run_job(job, settings, integrations))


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


async def purge_consumed_messages(session_factory: SessionFactory, _: Integrations) -> None:
    """The PostgreSQL broker hides a message that it has delivered, but never deletes it."""
    async with session_factory.begin() as session:
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


@signals.worker_init.connect
@signals.beat_init.connect
def create_broker_tables(sender: Any, **_: Any) -> None:
    """Serialize the PostgreSQL broker's first use, which fails when two processes race for it."""
    worker, broker_url = sender.app, sender.app.conf.broker_url
    if not broker_url.startswith(DATABASE_BROKER_PREFIX):
        return
    engine = create_engine(broker_url.removeprefix(DATABASE_BROKER_PREFIX), poolclass=NullPool)
    with engine.begin() as connection, worker.connection_for_write() as broker:
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("kombu"))))
        with broker.default_channel.session:
            broker.default_channel.queue_declare(worker.conf.task_default_queue)
