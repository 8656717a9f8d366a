"""Alembic environment. The address is the `database_url` attribute, or else DATABASE_URL."""

from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

import firmday
from firmday import rate_limits  # noqa: F401 (registers its table)
from firmday.database import Base, build_driver_url
from firmday.settings import DatabaseSettings, load_settings


def import_feature_models() -> None:
    for path in Path(firmday.__file__).parent.glob("*/models.py"):
        import_module(f"firmday.{path.parent.name}.models")


def is_application_object(name: str | None, *_: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL broker manages itself."""
    return not (name or "").startswith("kombu_")


def run_migrations() -> None:
    database_url = (
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
    with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
        context.configure(
            connection=connection, target_metadata=Base.metadata, include_name=is_application_object
        )
        with context.begin_transaction():
            context.run_migrations()


import_feature_models()
run_migrations()
