import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from firmday.clock import get_current_time
from tests.support.builders import (
    build_close,
    build_create_task,
    build_lock,
    build_mutation,
    create_draft,
    create_locked_decision,
)
from tests.support.device import get_error

CREATED_AT = datetime(2026, 1, 1, tzinfo=UTC)


async def test_repeated_mutation_returns_its_first_result(session_factory, device):
    lock = build_lock(await create_draft(session_factory, device))
    await device.push(lock)

    assert await device.push(lock) == [None]


async def test_invalid_mutation_is_rejected_alone(session_factory, device):
    decision_id, _ = await create_locked_decision(session_factory, device)

    actual = await device.push(
        build_create_task(decision_id, ""), build_create_task(decision_id, "Call Sam")
    )

    assert actual == ["invalid_mutation", None]


async def test_nul_is_dropped_without_affecting_the_batch(session_factory, device):
    decision_id, _ = await create_locked_decision(session_factory, device)

    titles = ["First", "Raise\0 price", "Third"]
    await device.push(*(build_create_task(decision_id, title) for title in titles))

    tasks = (await device.get_decision(decision_id))["tasks"]
    assert [task["title"] for task in tasks] == ["First", "Raise price", "Third"]


async def test_decision_of_another_user_is_not_found(session_factory, device, other_device):
    decision_id = await create_draft(session_factory, device)

    assert await other_device.push(build_lock(decision_id)) == ["decision_not_found"]


async def test_repeated_rejection_stays_rejected(session_factory, device):
    decision_id = await create_draft(session_factory, device)
    create_task = build_create_task(decision_id, "Call the bank")
    await device.push(create_task, build_lock(decision_id))

    assert await device.push(create_task) == ["invalid_status"]


async def test_mutation_repeated_in_one_batch_is_applied_once(session_factory, device):
    lock = build_lock(await create_draft(session_factory, device))

    assert await device.push(lock, lock) == [None, None]


async def test_concurrent_repeats_are_applied_once(session_factory, device):
    lock = build_lock(await create_draft(session_factory, device))

    assert await asyncio.gather(*(device.push(lock) for _ in range(4))) == [[None]] * 4


async def test_concurrent_batches_lose_no_change(session_factory, device):
    decision_id, _ = await create_locked_decision(session_factory, device)

    await asyncio.gather(*(device.push(build_create_task(decision_id, title)) for title in "ABCD"))

    tasks = (await device.get_decision(decision_id))["tasks"]
    assert [task["position"] for task in tasks] == [0, 1, 2, 3]


async def test_late_repeat_does_not_restore_a_deleted_task(session_factory, device):
    decision_id, _ = await create_locked_decision(session_factory, device)
    create = build_create_task(decision_id, "Call the bank")
    await device.push(create)
    await device.push(build_mutation("deleteTask", decisionId=decision_id, taskId=create["taskId"]))

    await device.push(create)

    assert (await device.get_decision(decision_id))["tasks"] == []


async def test_mutation_ids_are_separate_for_each_user(session_factory, device, other_device):
    lock = build_lock(await create_draft(session_factory, device))
    await other_device.push(lock)

    assert await device.push(lock) == [None]


async def test_another_user_cannot_delete_a_decision(session_factory, device, other_device):
    decision_id = await create_draft(session_factory, device)

    await other_device.push(build_mutation("deleteDecision", decisionId=decision_id))

    assert await device.get_decision(decision_id) is not None


async def test_deletion_of_an_unknown_id_is_recorded(device):
    decision_id = str(uuid4())

    await device.push(build_mutation("deleteDecision", decisionId=decision_id))

    assert (await device.pull())["changes"]["deletedDecisionIds"] == [decision_id]


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "archiveDecision"},
        {"title": "\U0001f680" * 121},
        {"category": "travel"},
        {"confidence": 60},
        {"deadline": "2027-02-30"},
        {"occurredAt": "2027-01-01T12:00:00"},
        {"occurredAt": "0001-01-01T00:00:00+14:00"},
        {"decisionId": "1"},
    ],
    ids=lambda fields: next(iter(fields)),
)
async def test_lock_with_an_invalid_field_is_rejected(session_factory, device, fields):
    lock = build_lock(await create_draft(session_factory, device)) | fields

    assert await device.push(lock) == ["invalid_mutation"]


@pytest.mark.parametrize("value", [0, 6, 2.5, True])
async def test_close_with_an_invalid_value_is_rejected(session_factory, device, value):
    close = build_close(*await create_locked_decision(session_factory, device), value=value)

    assert await device.push(close) == ["invalid_mutation"]


async def test_title_of_120_emoji_is_stored(session_factory, device):
    expected = "\U0001f680" * 120

    decision_id, _ = await create_locked_decision(session_factory, device, title=expected)

    assert (await device.get_decision(decision_id))["title"] == expected


async def test_task_51_is_rejected(session_factory, device):
    decision_id, _ = await create_locked_decision(session_factory, device)

    actual = await device.push(*(build_create_task(decision_id, "Task") for _ in range(51)))

    assert actual == [None] * 50 + ["task_limit_exceeded"]


@pytest.mark.parametrize(("mutation_count", "expected"), [(0, 200), (100, 200), (101, 422)])
async def test_batch_has_at_most_100_mutations(device, mutation_count, expected):
    mutations = [build_mutation("updateUser") for _ in range(mutation_count)]

    assert (await device.post("/sync", {"mutations": mutations})).status_code == expected


async def test_push_requires_a_token(client):
    assert (await client.post("/sync", json={"mutations": []})).status_code == 401


async def lock_at(session_factory, device, occurred_at):
    """Lock a draft from CREATED_AT with a device time, and return the stored lockedAt."""
    decision_id = await create_draft(session_factory, device, CREATED_AT)
    await device.push(build_lock(decision_id, occurredAt=occurred_at, deadline=occurred_at[:10]))
    return datetime.fromisoformat((await device.get_decision(decision_id))["lockedAt"])


@pytest.mark.parametrize("offset", ["-08:00", "+05:45", "+23:59"])
async def test_offline_lock_keeps_the_device_time(session_factory, device, offset):
    occurred_at = f"2026-01-05T18:00:00{offset}"

    actual = await lock_at(session_factory, device, occurred_at)

    assert actual == datetime.fromisoformat(occurred_at)


async def test_timestamp_of_a_clock_ahead_is_clamped_to_now(session_factory, device):
    started_at = get_current_time()

    actual = await lock_at(session_factory, device, (started_at + timedelta(days=365)).isoformat())

    assert started_at <= actual <= get_current_time()


async def test_timestamp_of_a_clock_behind_is_clamped_to_the_last_action(session_factory, device):
    assert await lock_at(session_factory, device, "2020-01-01T00:00:00Z") == CREATED_AT


async def test_push_fails_while_another_transaction_keeps_the_user_locked(connection, device):
    with connection.transaction():
        connection.execute("SELECT FROM users FOR UPDATE")

        response = await device.post("/sync", {"mutations": []})

    assert get_error(response) == (503, "database_unavailable")
