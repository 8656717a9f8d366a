"""The declarative base, and engine and session construction.

End a frequent read with a commit: a rollback makes psycopg discard its prepared statements.
"""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar

from pydantic_core import from_json
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

# No request holds a connection while it waits for another service, so a few keep one core busy.
POOL_SIZE = 5
CONNECTION_TIMEOUT_SECONDS = 10
SESSION_OPTIONS = (
    "-c timezone=UTC"
    # Releases the row locks of a process whose host vanished during a transaction.
    " -c idle_in_transaction_session_timeout=60s"
    # The reminder job holds row locks while APNs answers. Their waiters must not fill the pool.
    " -c lock_timeout=5s"
)

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum, values_callable=lambda members: [member.value for member in members]
        ),
    }


def build_driver_url(database_url: str) -> URL:
    """Convert a plain `postgresql://` address to one that selects psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, **options: Any) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        # Keeps users' text out of the messages of database errors.
        hide_parameters=True,
        json_deserializer=from_json,
        pool_size=POOL_SIZE,
        # An overflow connection is closed after one use, and opening one costs several requests.
        max_overflow=0,
        connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS, "options": SESSION_OPTIONS},
        **options,
    )


def create_autocommit_engine(database_url: str) -> AsyncEngine:
    """Return an engine for reads. Without BEGIN and ROLLBACK, a statement takes one round trip."""
    return create_database_engine(
        database_url, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False, autoflush=False)
