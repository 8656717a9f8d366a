"""Makes the application's PostgreSQL database Celery's broker."""

from datetime import timedelta
from typing import Any

from celery import Celery, signals
from sqlalchemy import NullPool, create_engine, func, select, text

from firmday.database import SessionFactory, build_driver_url
from firmday.integrations.container import Integrations
from firmday.scheduling import PeriodicJob

DATABASE_BROKER_PREFIX = "sqla+"


def configure_broker(worker: Celery, database_url: str) -> None:
    url = build_driver_url(database_url).render_as_string(hide_password=False)
    worker.conf.update(
        broker_url=DATABASE_BROKER_PREFIX + url,
        # A pooled connection would be shared with forked processes.
        broker_transport_options={"poolclass": NullPool},
    )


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


JOBS = [PeriodicJob(purge_consumed_messages, timedelta(days=1))]
