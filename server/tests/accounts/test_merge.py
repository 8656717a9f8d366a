import asyncio
from collections import Counter
from datetime import time, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, union_all

from firmday.accounts.models import User
from firmday.clock import get_current_time
from firmday.decisions.models import Decision, DeletedDecision, Message
from firmday.reminders.models import Reminder
from tests.support.accounts import build_fake_purchase_token, post_purchase
from tests.support.builders import build_lock, build_mutation
from tests.support.coaching import get_messages, send_message, start_decision
from tests.support.device import get_error, sign_up
from tests.support.populated_user import count_rows_containing, populate_user


@pytest.fixture
async def account(auth, other_device):
    return await auth.sign_in(device=other_device)


async def list_decision_ids(device, since=0):
    return [decision["id"] for decision in (await device.pull(since))["changes"]["decisions"]]


async def test_moves_the_rows_of_every_table(auth, device, account, session_factory):
    expected = Counter()
    for owner in (device, account):
        await populate_user(owner)
        expected += await count_rows_containing(session_factory, owner.user_id)
    await auth.sign_in(device=device)
    actual = await count_rows_containing(session_factory, account.user_id)
    assert actual == {**expected, "users": 1, "decision_types": 1}


async def test_every_record_has_its_own_version(auth, device, account, session_factory):
    await populate_user(device)
    await populate_user(account)
    await auth.sign_in(device=device)
    statements = [select(model.version) for model in (User, Decision, Message, DeletedDecision)]
    async with session_factory() as session:
        versions = list(await session.scalars(union_all(*statements)))
    assert len(set(versions)) == len(versions)


async def test_moved_records_reach_the_accounts_other_device(auth, device, account):
    await populate_user(account)
    cursor = (await account.pull())["cursor"]
    await populate_user(device)
    expected = (await device.pull())["changes"]
    await auth.sign_in(device=device)
    actual = (await account.pull(cursor))["changes"]
    for field in ("decisions", "messages"):
        assert [item["id"] for item in actual[field]] == [item["id"] for item in expected[field]]
    assert actual["deletedDecisionIds"] == expected["deletedDecisionIds"]


async def test_adds_up_decisions_started(auth, device, account):
    for owner in (device, device, account, account):
        await start_decision(owner)
    await auth.sign_in(device=device)
    assert (await account.get_user())["decisionsStarted"] == 4


async def test_moves_pro(auth, device, account):
    await post_purchase(device, build_fake_purchase_token(get_current_time() + timedelta(days=30)))
    await auth.sign_in(device=device)
    assert (await account.get_user())["isPro"] is True


async def test_reminders_follow_the_time_zone_of_the_device_that_signs_in(
    auth, client, account, session_factory
):
    device = await sign_up(client, time_zone="Asia/Tokyo")
    for owner in (device, account):
        await owner.push(build_lock(await start_decision(owner)))
    await auth.sign_in(device=device)
    async with session_factory() as session:
        due_times = await session.scalars(select(Reminder.due_at))
        assert [due_at.time() for due_at in due_times] == [time(14, 59)] * 4


async def test_token_of_the_merged_user_is_invalid_rather_than_deleted(auth, device, account):
    await auth.sign_in(device=device)
    assert get_error(await device.request("GET", "/sync")) == (401, "invalid_token")


async def test_replayed_mutation_keeps_its_first_result(auth, device, account):
    lock = build_lock(await start_decision(device))
    await device.push(lock)
    await auth.sign_in(device=device)
    assert await account.push(lock) == [None]


async def test_keeps_both_conversations_when_ids_are_shared(auth, device, account):
    decision_id, message_id = uuid4(), uuid4()
    await send_message(account, decision_id, "Hire?", id=message_id)
    await send_message(device, decision_id, "Move?", id=message_id)
    await auth.sign_in(device=device)
    decision_ids = {item["text"]: item["decisionId"] for item in await get_messages(account)}
    assert await list_decision_ids(account) == [str(decision_id), decision_ids["Move?"]]


@pytest.mark.parametrize("is_deleted_by_account", [True, False])
async def test_one_users_deleted_id_does_not_delete_the_others_decision(
    auth, device, account, is_deleted_by_account
):
    deleter, owner = (account, device) if is_deleted_by_account else (device, account)
    await deleter.push(build_mutation("deleteDecision", decisionId=await start_decision(owner)))
    await auth.sign_in(device=device)
    changes = (await account.pull())["changes"]
    [decision] = changes["decisions"]
    assert decision["id"] not in changes["deletedDecisionIds"]


async def test_merges_users_that_applied_the_same_deletion(auth, device, account):
    deletion = build_mutation("deleteDecision", decisionId=str(uuid4()))
    await device.push(deletion)
    await account.push(deletion)
    await auth.sign_in(device=device)
    assert (await account.pull())["changes"]["deletedDecisionIds"] == [deletion["decisionId"]]


async def test_concurrent_sign_ins_merge_a_user_into_one_account(auth, device, account):
    second_account = await auth.sign_in("second@example.com")
    decision_id = await start_decision(device)
    codes = await auth.request_code(), await auth.request_code("second@example.com")
    responses = await asyncio.gather(
        auth.post_verify(codes[0], device=device),
        auth.post_verify(codes[1], "second@example.com", device),
    )
    assert [response.status_code for response in responses] == [200, 200]
    actual = await list_decision_ids(account) + await list_decision_ids(second_account)
    assert actual == [decision_id]
