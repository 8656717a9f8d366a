"""A push that is interrupted by a killed API process or a dropped database connection."""

import asyncio
from contextlib import asynccontextmanager
from dataclasses import replace

import httpx2
import pytest

from dev.processes import run_api_module
from tests.support.builders import build_create_task, create_locked_decision
from tests.support.database import terminate_other_backends, wait_for_blocked_backend
from tests.support.device import get_error
from tests.support.processes import open_client

# The deferred trigger runs inside COMMIT, after the server has received that command.
TRIGGER_TIMINGS = {"before_commit": "IMMEDIATE", "during_commit": "DEFERRED"}


@pytest.fixture
async def decision_id(session_factory, device):
    return (await create_locked_decision(session_factory, device))[0]


@pytest.fixture
def batch(decision_id):
    return [build_create_task(decision_id, title) for title in ("Second", "Third")]


@pytest.fixture(params=TRIGGER_TIMINGS.values(), ids=TRIGGER_TIMINGS)
def pause_push(request, connection):
    """A context manager that holds a push in its transaction, and yields the pending request."""
    connection.execute(
        f"""
        CREATE FUNCTION pause() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END $$;
        CREATE CONSTRAINT TRIGGER pause AFTER INSERT ON tasks
            DEFERRABLE INITIALLY {request.param} FOR EACH ROW EXECUTE FUNCTION pause()
        """
    )

    @asynccontextmanager
    async def pause_push(device, batch):
        connection.execute("SELECT pg_advisory_lock(1)")
        try:
            response = asyncio.create_task(device.post("/sync", {"mutations": batch}))
            await wait_for_blocked_backend(connection)
            yield response
        finally:
            connection.execute("SELECT pg_advisory_unlock(1)")

    yield pause_push
    connection.execute("DROP FUNCTION pause CASCADE")


async def list_task_titles(device, decision_id):
    return [task["title"] for task in (await device.get_decision(decision_id))["tasks"]]


async def test_killed_process_loses_and_repeats_no_write(
    database_url, device, decision_id, batch, pause_push
):
    async with run_api_module("dev.main", database_url) as api, open_client(api) as client:
        remote_device = replace(device, client=client)
        await remote_device.push(build_create_task(decision_id, "First"))
        async with pause_push(remote_device, batch) as response:
            api.kill()
            with pytest.raises(httpx2.TransportError):
                await response

    assert await device.push(*batch) == [None, None]
    assert await list_task_titles(device, decision_id) == ["First", "Second", "Third"]


async def test_dropped_connection_loses_and_repeats_no_write(
    connection, device, decision_id, batch, pause_push
):
    await device.push(build_create_task(decision_id, "First"))
    async with pause_push(device, batch) as response:
        terminate_other_backends(connection)
        assert get_error(await response) == (503, "database_unavailable")

    assert await device.push(*batch) == [None, None]
    assert await list_task_titles(device, decision_id) == ["First", "Second", "Third"]


async def test_dropped_idle_connections_fail_at_most_one_request(connection, device):
    await asyncio.gather(*(device.pull() for _ in range(5)))
    terminate_other_backends(connection)

    statuses = [(await device.request("GET", "/sync")).status_code for _ in range(5)]

    assert statuses in ([503, 200, 200, 200, 200], [200] * 5)


async def test_dropped_idle_connections_fail_at_most_one_push(connection, device):
    await asyncio.gather(*(device.push() for _ in range(5)))
    terminate_other_backends(connection)

    statuses = [(await device.post("/sync", {"mutations": []})).status_code for _ in range(5)]

    assert statuses in ([503, 200, 200, 200, 200], [200] * 5)


async def test_pull_succeeds_after_its_idle_connection_was_dropped(connection, device):
    await device.pull()
    terminate_other_backends(connection)

    assert (await device.request("GET", "/sync")).status_code == 200
