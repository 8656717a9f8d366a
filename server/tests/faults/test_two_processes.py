"""One user whose requests reach two API processes at the same time."""

import asyncio
from dataclasses import replace
from uuid import uuid4

import pytest

from tests.support.builders import build_create_task, create_locked_decision
from tests.support.coaching import get_messages, send_message
from tests.support.processes import run_api


@pytest.fixture(scope="module")
async def api_clients(migrated_database_url):
    async with run_api(migrated_database_url) as first, run_api(migrated_database_url) as second:
        yield first, second


@pytest.fixture
def devices(device, api_clients):
    """Ten devices of one user, half of them on each process."""
    return [replace(device, client=client) for client in api_clients] * 5


async def test_concurrent_pushes_lose_no_change(session_factory, device, devices):
    decision_id, _ = await create_locked_decision(session_factory, device)

    await asyncio.gather(*(item.push(build_create_task(decision_id, "Task")) for item in devices))

    tasks = (await device.get_decision(decision_id))["tasks"]
    assert [task["position"] for task in tasks] == list(range(10))


async def test_concurrent_repeats_are_applied_once(session_factory, device, devices):
    decision_id, _ = await create_locked_decision(session_factory, device)
    cursor = (await device.pull())["cursor"]
    mutation = build_create_task(decision_id, "Task")

    codes = await asyncio.gather(*(item.push(mutation) for item in devices))

    assert (codes, (await device.pull())["cursor"]) == ([[None]] * 10, cursor + 1)


async def test_pulls_during_pushes_miss_no_change(session_factory, device, devices):
    decision_ids = [(await create_locked_decision(session_factory, device))[0] for _ in devices]
    pushes = asyncio.gather(
        *(
            item.push(build_create_task(decision_id, "Task"))
            for item, decision_id in zip(devices, decision_ids, strict=True)
        )
    )
    cursor, task_counts, is_last_pull = 0, {}, False

    while not is_last_pull:
        is_last_pull = pushes.done()
        page = await devices[cursor % 2].pull(cursor)
        cursor = page["cursor"]
        task_counts |= {item["id"]: len(item["tasks"]) for item in page["changes"]["decisions"]}

    assert task_counts == dict.fromkeys(decision_ids, 1)


async def test_concurrent_first_messages_keep_the_free_quota(devices):
    responses = await asyncio.gather(*(send_message(item, uuid4()) for item in devices))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [402] * 7


async def test_concurrently_repeated_message_is_stored_once(device, devices):
    decision_id, message_id = uuid4(), uuid4()

    await asyncio.gather(*(send_message(item, decision_id, id=message_id) for item in devices))

    assert [message["role"] for message in await get_messages(device)] == ["user", "coach"]
