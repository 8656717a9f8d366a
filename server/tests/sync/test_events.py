import asyncio
import json
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
import uvicorn
from websockets.asyncio.client import connect

from dev.processes import TIMEOUT_SECONDS, find_free_port, wait_until
from firmday.accounts.tokens import encode_token
from firmday.database import create_database_engine, create_session_factory
from firmday.sync import events
from tests.support.builders import build_mutation, create_draft
from tests.support.device import Device, sign_up
from tests.support.processes import run_api

LISTENERS = (
    "FROM pg_stat_activity WHERE application_name = 'firmday-listener'"
    " AND datname = current_database() AND query LIKE '%unnest%' AND state = 'idle'"
)


@pytest.fixture
async def port(app, connection):
    """The port on which this process serves `app`, whose listener is connected."""
    config = uvicorn.Config(app, port=find_free_port(), lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started and connection.execute(f"SELECT {LISTENERS}").rowcount)
    yield config.port
    server.should_exit = True
    await task


@asynccontextmanager
async def open_socket(port, token=None):
    url = f"ws://127.0.0.1:{port}/sync/events"
    async with asyncio.timeout(TIMEOUT_SECONDS), connect(url, proxy=None) as socket:
        if token:
            await socket.send(json.dumps({"token": token}))
        yield socket


async def receive_version(socket):
    return json.loads(await socket.recv())["version"]


async def receive_changed_version(socket, previous_version):
    while (version := await receive_version(socket)) == previous_version:
        pass
    return version


async def receive_close_code(socket):
    await socket.wait_closed()
    return socket.close_code


async def test_current_version_is_sent_at_once(port, session_factory, device):
    await create_draft(session_factory, device)

    async with open_socket(port, device.token) as socket:
        assert await receive_version(socket) == 2


async def test_change_reaches_every_socket_of_the_user(port, session_factory, device):
    async with open_socket(port, device.token) as first, open_socket(port, device.token) as second:
        await asyncio.gather(receive_version(first), receive_version(second))

        await create_draft(session_factory, device)

        assert [await receive_version(first), await receive_version(second)] == [2, 2]


async def test_change_of_another_user_is_not_sent(port, connection, device, other_device):
    statement = "UPDATE users SET last_version = %s WHERE id = %s"
    async with open_socket(port, device.token) as socket:
        await receive_version(socket)

        connection.execute(statement, [99, other_device.user_id])
        connection.execute(statement, [2, device.user_id])

        assert await receive_version(socket) == 2


async def test_heartbeat_repeats_the_version(port, device, monkeypatch):
    monkeypatch.setattr(events, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    async with open_socket(port, device.token) as socket:
        assert [await receive_version(socket) for _ in range(3)] == [1, 1, 1]


@pytest.mark.parametrize("message", ['{"token": "forged"}', '{"token": 1}', "{}", "text", b"\xff"])
async def test_invalid_first_message_closes_with_4401(port, message):
    async with open_socket(port) as socket:
        await socket.send(message)

        assert await receive_close_code(socket) == 4401


async def test_missing_token_closes_with_4401(port, monkeypatch):
    monkeypatch.setattr(events, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    async with open_socket(port) as socket:
        assert await receive_close_code(socket) == 4401


async def test_token_of_a_missing_user_closes_with_4401(port, settings):
    async with open_socket(port, encode_token(uuid4(), settings.token_secret)) as socket:
        assert await receive_close_code(socket) == 4401


async def test_deleting_the_user_closes_with_4401(port, connection, device):
    async with open_socket(port, device.token) as socket:
        await receive_version(socket)

        connection.execute("DELETE FROM users")

        assert await receive_close_code(socket) == 4401


async def test_change_during_a_listener_outage_is_sent(port, connection, device):
    async with open_socket(port, device.token) as socket:
        await receive_version(socket)

        connection.execute(f"SELECT pg_terminate_backend(pid, 10000) {LISTENERS}")
        connection.execute("UPDATE users SET last_version = 2")

        assert await receive_changed_version(socket, 1) == 2


async def test_database_outage_closes_with_1013(port, app, device):
    engine = create_database_engine(f"postgresql://127.0.0.1:{find_free_port()}/firmday")
    app.state.session_factory = create_session_factory(engine)

    async with open_socket(port, device.token) as socket:
        assert await receive_close_code(socket) == 1013


async def test_open_socket_holds_no_pooled_connection(port, session_factory, device):
    async with open_socket(port, device.token) as socket:
        await receive_version(socket)

        assert session_factory.kw["bind"].pool.checkedout() == 0


async def test_disconnect_ends_the_subscription(port, app, device):
    subscriptions = app.state.version_listener.subscriptions
    async with open_socket(port, device.token) as socket:
        await receive_version(socket)

    assert await wait_until(lambda: subscriptions == {})


async def test_change_in_one_process_reaches_a_socket_of_another(database_url):
    async with run_api(database_url) as first_api, run_api(database_url) as second_api:
        reader = await sign_up(first_api)
        writer = Device(second_api, reader.user_id, reader.token)
        async with open_socket(first_api.base_url.port, reader.token) as socket:
            await receive_version(socket)

            await writer.push(build_mutation("updateUser", notificationsOn=False))

            assert await receive_changed_version(socket, 1) == 2
