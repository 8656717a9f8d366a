import asyncio
from dataclasses import replace
from datetime import datetime

import pytest
import time_machine
from sqlalchemy import delete, update

from firmday.accounts.models import User
from firmday.decisions.models import Decision
from firmday.integrations.push import PushResult
from firmday.reminders import jobs
from tests.support.builders import (
    build_close,
    build_create_task,
    build_lock,
    build_mutation,
    build_reopen,
    create_draft,
    create_locked_decision,
    update_user,
)

DAY_BEFORE_TITLE = "Your deadline is tomorrow"
DEADLINE_TITLE = "Time to log the outcome"
DEADLINE = "2027-02-10"


class RecordingSender:
    def __init__(self):
        self.pushes = []
        self.result = PushResult.ACCEPTED

    async def send_pushes(self, pushes):
        self.pushes += pushes
        return [self.result] * len(pushes)


@pytest.fixture(autouse=True)
def set_time():
    """A function that sets the clock to a UTC time in 2027, such as "02-10T23:59"."""
    with time_machine.travel(datetime.fromisoformat("2027-02-01T12:00Z")) as traveller:
        yield lambda time: traveller.move_to(datetime.fromisoformat(f"2027-{time}Z"))


@pytest.fixture
def sender():
    return RecordingSender()


@pytest.fixture
def scan_at(session_factory, integrations, sender, set_time):
    """A function that runs the job at a time and returns the titles that it pushed."""

    async def run_scan(time):
        set_time(time)
        previous_count = len(sender.pushes)
        await jobs.send_due_reminders(session_factory, replace(integrations, push_sender=sender))
        return [push.title for push in sender.pushes[previous_count:]]

    return run_scan


@pytest.fixture
async def lock(session_factory, device):
    """The decision id and lock id of a decision due on DEADLINE, whose user has a token."""
    await update_user(device, pushToken="a1")
    return await create_locked_decision(session_factory, device, deadline=DEADLINE)


async def test_each_reminder_is_sent_once_at_its_time(lock, scan_at):
    times = ["02-09T23:58", "02-09T23:59", "02-10T00:00", "02-10T23:59", "02-11T00:00"]

    actual = [await scan_at(time) for time in times]

    assert actual == [[], [DAY_BEFORE_TITLE], [], [DEADLINE_TITLE], []]


async def test_push_has_the_token_and_the_decision_id(lock, scan_at, sender):
    await scan_at("02-10T23:59")

    assert [(push.device_token, str(push.decision_id)) for push in sender.pushes] == [
        ("a1", lock[0])
    ]


async def test_outage_over_the_deadline_gives_one_deadline_push(lock, scan_at):
    await scan_at("02-09T23:59")
    await scan_at("02-10T23:50")

    assert await scan_at("02-11T00:20") == [DEADLINE_TITLE]


async def test_only_the_latest_reminder_is_sent_after_a_long_outage(lock, scan_at):
    assert await scan_at("02-11T11:58") == [DEADLINE_TITLE]


async def test_reminder_over_12_hours_late_is_skipped(lock, scan_at):
    assert await scan_at("02-11T12:00") == []


async def test_reminder_moves_with_the_time_zone(device, lock, scan_at):
    await update_user(device, timeZone="America/New_York")
    await update_user(device, timeZone="Asia/Tokyo")

    assert [await scan_at("02-10T14:58"), await scan_at("02-10T14:59")] == [[], [DEADLINE_TITLE]]


async def test_time_zone_change_does_not_repeat_a_sent_reminder(device, lock, scan_at):
    await scan_at("02-09T23:59")

    await update_user(device, timeZone="America/Los_Angeles")

    assert await scan_at("02-10T07:59") == []


async def test_task_edit_keeps_a_due_reminder(device, lock, scan_at, set_time):
    set_time("02-11T00:00")

    await device.push(build_create_task(lock[0], "Call the bank"))

    assert await scan_at("02-11T00:01") == [DEADLINE_TITLE]


@pytest.mark.parametrize("build_transition", [build_reopen, build_close])
async def test_transition_cancels_reminders(device, lock, scan_at, build_transition):
    await device.push(build_transition(*lock))

    assert await scan_at("02-10T23:59") == []


async def test_relock_replaces_reminders(device, lock, scan_at):
    relock = build_lock(lock[0], lockId=lock[1], deadline="2027-02-20")

    await device.push(build_reopen(*lock), relock)

    assert [await scan_at("02-10T23:59"), await scan_at("02-20T23:59")] == [[], [DEADLINE_TITLE]]


async def test_account_deletion_cancels_reminders(session_factory, lock, scan_at):
    async with session_factory.begin() as session:
        await session.execute(delete(User))

    assert await scan_at("02-10T23:59") == []


async def test_reminders_follow_a_decision_to_another_user(
    session_factory, other_device, lock, scan_at, sender
):
    await update_user(other_device, pushToken="b2")
    async with session_factory.begin() as session:
        await session.execute(update(Decision).values(user_id=other_device.user_id))

    await scan_at("02-10T23:59")

    assert [push.device_token for push in sender.pushes] == ["b2"]


@pytest.mark.parametrize("fields", [{"notificationsOn": False}, {"pushToken": None}], ids=str)
async def test_unreachable_user_gets_no_push(device, lock, scan_at, fields):
    await update_user(device, **fields)

    assert await scan_at("02-10T23:59") == []


async def test_turning_notifications_on_restores_future_reminders(device, lock, scan_at):
    await update_user(device, notificationsOn=False)
    await scan_at("02-09T23:59")

    await update_user(device, notificationsOn=True)

    assert await scan_at("02-10T23:59") == [DEADLINE_TITLE]


async def test_reminder_due_before_the_lock_arrived_is_skipped(
    session_factory, device, scan_at, set_time
):
    await update_user(device, pushToken="a1")
    offline_lock = build_lock(await create_draft(session_factory, device), deadline=DEADLINE)
    set_time("02-10T00:05")

    await device.push(offline_lock)

    assert [await scan_at("02-10T00:06"), await scan_at("02-10T23:59")] == [[], [DEADLINE_TITLE]]


async def test_reminder_due_before_the_token_arrived_is_skipped(device, lock, scan_at, set_time):
    set_time("02-10T00:05")

    await update_user(device, pushToken="b2")

    assert [await scan_at("02-10T00:06"), await scan_at("02-10T23:59")] == [[], [DEADLINE_TITLE]]


async def test_reminder_moved_into_the_past_with_a_new_token_is_skipped(
    device, lock, scan_at, set_time
):
    set_time("02-10T15:30")

    await device.push(
        build_mutation("updateUser", pushToken="b2"),
        build_mutation("updateUser", timeZone="Asia/Tokyo"),
    )

    assert await scan_at("02-10T15:31") == []


async def test_temporary_failure_is_retried_after_15_minutes(lock, scan_at, sender):
    sender.result = PushResult.TEMPORARY_FAILURE
    await scan_at("02-10T23:59")

    assert [await scan_at("02-11T00:13"), await scan_at("02-11T00:30")] == [[], [DEADLINE_TITLE]]


async def test_permanent_failure_is_not_retried(lock, scan_at, sender):
    sender.result = PushResult.PERMANENT_FAILURE
    await scan_at("02-10T23:59")

    assert await scan_at("02-11T01:00") == []


async def test_dead_token_is_cleared_through_sync(device, lock, scan_at, sender):
    cursor = (await device.pull())["cursor"]
    sender.result = PushResult.DEAD_TOKEN

    await scan_at("02-10T23:59")

    assert (await device.pull(cursor))["changes"]["user"]["pushToken"] is None


async def test_concurrent_scans_send_every_batch_once(
    session_factory, device, lock, scan_at, sender, monkeypatch
):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 2)
    locks = [
        await create_locked_decision(session_factory, device, deadline=DEADLINE) for _ in range(6)
    ]

    await asyncio.gather(scan_at("02-10T23:59"), scan_at("02-10T23:59"))

    expected = sorted(decision_id for decision_id, _ in [lock, *locks])
    assert sorted(str(push.decision_id) for push in sender.pushes) == expected
