import os

import httpx2
import psycopg
import pytest

from dev.app import create_development_app
from dev.database import create_temporary_database
from dev.integrations import create_fake_integrations
from dev.settings import build_development_settings
from tests.support.device import sign_up

PERSISTENT_TABLES = ["alembic_version", "sync_epoch"]
SERVICE_PREFIXES = ("COACH_", "TRANSCRIPTION_", "SMTP_", "APNS_", "APP_STORE_", "GOOGLE_PLAY_")


@pytest.fixture(scope="session", autouse=True)
def remove_service_variables():
    """Keep tests, and the processes they start, away from a developer's real services."""
    for name in [name for name in os.environ if name.startswith(SERVICE_PREFIXES)]:
        del os.environ[name]


@pytest.fixture(scope="session", autouse=True)
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database("firmday_test") as url:
        yield url


@pytest.fixture
def database_url(migrated_database_url):
    """The address of a migrated database without application rows."""
    with psycopg.connect(migrated_database_url) as connection:
        tables = connection.execute(
            "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL(%s)",
            [PERSISTENT_TABLES],
        )
        connection.execute(";".join(f"DELETE FROM {name}" for (name,) in tables.fetchall()))
    return migrated_database_url


@pytest.fixture
def connection(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def settings(database_url):
    return build_development_settings(database_url)


@pytest.fixture
def integrations(database_url):
    return create_fake_integrations(database_url)


@pytest.fixture
async def app(settings, integrations):
    app = create_development_app(settings, integrations)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
async def client(app):
    transport = httpx2.ASGITransport(app)
    async with httpx2.AsyncClient(transport=transport, base_url="http://127.0.0.1") as client:
        yield client


@pytest.fixture
async def device(client):
    return await sign_up(client)


@pytest.fixture
async def other_device(client):
    """A device of a different user."""
    return await sign_up(client)
