"""Creates and migrates local databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

LOCAL_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/firmday"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or LOCAL_DATABASE_URL


def build_sibling_url(database_name: str) -> str:
    """Return the address of the database `database_name` on the configured server."""
    url = make_url(get_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database, or exit with a one-line explanation."""
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL is not reachable at {make_url(database_url)}; "
            f"start it or set DATABASE_URL ({reason})"
        ) from None


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the latest revision."""
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database or "")
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the address of a new, migrated database, and drop it when the block ends."""
    database_url = build_sibling_url(f"{name_prefix}_{os.getpid()}")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    prepare_database(get_database_url())
