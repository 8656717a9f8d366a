import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from firmday.clock import get_current_time
from firmday.decisions.models import DecisionStatus
from firmday.integrations.provider_errors import ProviderError
from tests.support.builders import build_lock, build_mutation, create_draft
from tests.support.coaching import (
    build_reply_output,
    get_messages,
    lock_and_close,
    lock_and_reopen,
    send_message,
    start_decision,
    store_messages,
)
from tests.support.device import get_error


async def test_stores_the_message_and_its_reply(device, model):
    model.outputs = [build_reply_output(question="Why now?")]

    await send_message(device, uuid4(), "Raise the price", viaVoice=True)

    messages = await get_messages(device)
    actual = [(item["position"], item["role"], item["text"], item["viaVoice"]) for item in messages]
    assert actual == [(0, "user", "Raise the price", True), (1, "coach", "Why now?", False)]


async def test_response_equals_the_synced_reply(device):
    response = await send_message(device, uuid4())

    assert response.json()["reply"] == (await get_messages(device))[-1]


async def test_first_message_reaches_a_device_that_was_up_to_date(device):
    cursor = (await device.pull())["cursor"]

    await start_decision(device)

    changes = (await device.pull(cursor))["changes"]
    counts = (len(changes["decisions"]), len(changes["messages"]))
    assert (changes["user"]["decisionsStarted"], *counts) == (1, 1, 2)


async def test_later_message_syncs_the_decision_again(device):
    decision_id = await start_decision(device)
    cursor = (await device.pull())["cursor"]

    reply = (await send_message(device, decision_id)).json()["reply"]

    (decision,) = (await device.pull(cursor))["changes"]["decisions"]
    assert decision["lastMessageAt"] == reply["createdAt"]


async def test_counts_user_messages_and_those_with_a_digit(device):
    decision_id = await start_decision(device, "Raise the price")
    for text in ("To $49", "٤٩"):
        await send_message(device, decision_id, text)

    decision = await device.get_decision(decision_id)
    assert (decision["userMessageCount"], decision["numericMessageCount"]) == (3, 2)


async def test_draft_takes_title_and_category_from_the_summary(device, model):
    model.outputs = [build_reply_output(title="Hire Sam", category="hiring")]

    decision = await device.get_decision(await start_decision(device))

    assert (decision["title"], decision["category"]) == ("Hire Sam", "hiring")


@pytest.mark.parametrize(
    ("text", "expected"),
    [("🚀" * 121, "🚀" * 120), ("Hire\n\nSam", "Hire Sam")],
    ids=["long", "lines"],
)
async def test_title_falls_back_to_the_first_message(device, model, text, expected):
    model.outputs = [build_reply_output(title=None)]

    decision = await device.get_decision(await start_decision(device, text))

    assert decision["title"] == expected


async def test_reopened_decision_keeps_what_the_user_locked(device, model):
    decision_id = await start_decision(device)
    await lock_and_reopen(device, decision_id, title="Charge $49", category="pricing")
    model.outputs = [build_reply_output(title="Hire Sam", category="hiring")]

    (await send_message(device, decision_id)).raise_for_status()

    decision = await device.get_decision(decision_id)
    actual = (decision["status"], decision["title"], decision["category"])
    assert actual == ("reopened", "Charge $49", "pricing")


@pytest.mark.parametrize("expected", [True, False])
async def test_readiness_follows_the_latest_reply(device, model, expected):
    model.outputs = [build_reply_output(readyFlag=flag) for flag in (not expected, expected)]
    decision_id = await start_decision(device)

    await send_message(device, decision_id)

    assert (await device.get_decision(decision_id))["isReady"] is expected


async def test_message_resumes_an_abandoned_draft(session_factory, device):
    decision_id = await create_draft(session_factory, device, status=DecisionStatus.ABANDONED)

    await send_message(device, decision_id)

    assert (await device.get_decision(decision_id))["status"] == "draft"


async def test_lock_is_never_dated_before_the_last_message(device):
    decision_id = await start_decision(device)
    await send_message(device, decision_id)
    occurred_at = get_current_time() - timedelta(hours=1)

    await device.push(build_lock(decision_id, occurredAt=occurred_at))

    decision = await device.get_decision(decision_id)
    assert decision["lockedAt"] == decision["lastMessageAt"]


async def test_repeated_id_returns_the_stored_reply_after_a_lock(device):
    decision_id, message_id = str(uuid4()), uuid4()
    expected = await send_message(device, decision_id, id=message_id)
    await device.push(build_lock(decision_id))

    actual = await send_message(device, decision_id, id=message_id)

    assert actual.json() == expected.json()


async def test_concurrent_repeats_are_stored_once(device, model):
    decision_id, message_id = uuid4(), uuid4()
    model.on_call = asyncio.Barrier(5).wait

    responses = await asyncio.gather(
        *(send_message(device, decision_id, id=message_id) for _ in range(5))
    )

    _, reply = await get_messages(device)
    assert [response.json()["reply"] for response in responses] == [reply] * 5


async def test_concurrent_messages_each_precede_their_reply(device, model):
    decision_id = uuid4()
    model.on_call = asyncio.Barrier(3).wait

    await asyncio.gather(*(send_message(device, decision_id) for _ in range(3)))

    actual = [(message["position"], message["role"]) for message in await get_messages(device)]
    assert actual == list(enumerate(["user", "coach"] * 3))


async def test_id_of_a_message_in_another_decision_is_a_conflict(device):
    message_id = uuid4()
    await send_message(device, uuid4(), id=message_id)

    response = await send_message(device, uuid4(), id=message_id)

    assert get_error(response) == (409, "message_id_conflict")


async def test_ids_of_another_user_start_a_separate_decision(device, other_device):
    decision_id, message_id = uuid4(), uuid4()
    await send_message(device, decision_id, "Hire Sam", id=message_id)
    expected = await device.pull()

    await send_message(other_device, decision_id, "Raise the price", id=message_id)

    assert await device.pull() == expected
    assert (await other_device.get_decision(decision_id))["title"] == "Raise the price"


async def test_failed_model_call_stores_nothing(device, model):
    expected = await device.pull()
    model.outputs = [ProviderError("status 500")]

    response = await send_message(device, uuid4())

    assert get_error(response) == (502, "model_failed")
    assert await device.pull() == expected


async def test_closed_decision_takes_no_message(device):
    decision_id = await start_decision(device)
    await lock_and_close(device, decision_id)

    assert get_error(await send_message(device, decision_id)) == (409, "invalid_status")


async def test_lock_during_the_model_call_rejects_the_message(device, model):
    decision_id = await start_decision(device)
    model.on_call = lambda: device.push(build_lock(decision_id))

    assert get_error(await send_message(device, decision_id)) == (409, "invalid_status")


async def test_deletion_during_the_model_call_rejects_the_message(device, model):
    decision_id = await start_decision(device)
    model.on_call = lambda: device.push(build_mutation("deleteDecision", decisionId=decision_id))

    assert get_error(await send_message(device, decision_id)) == (404, "decision_not_found")


async def test_account_deletion_during_the_model_call_rejects_the_message(device, model):
    model.on_call = lambda: device.request("DELETE", "/account")

    assert get_error(await send_message(device, uuid4())) == (401, "account_deleted")


async def test_session_is_full_at_60_messages(session_factory, device):
    decision_id = await create_draft(session_factory, device)
    await store_messages(session_factory, device, decision_id, ["Text"] * 58)
    (await send_message(device, decision_id)).raise_for_status()

    assert get_error(await send_message(device, decision_id)) == (409, "session_full")


async def test_reopen_starts_a_new_session(session_factory, device):
    decision_id = await create_draft(session_factory, device)
    await store_messages(session_factory, device, decision_id, ["Text"] * 60)
    await lock_and_reopen(device, decision_id)

    reply = (await send_message(device, decision_id)).json()["reply"]

    assert (reply["position"], reply["reopenCount"]) == (61, 1)


@pytest.mark.parametrize("text", ["", " \n\u00a0", "\0", "🚀" * 2001, None, 7], ids=range(6))
async def test_invalid_text_is_rejected(device, text):
    assert get_error(await send_message(device, uuid4(), text)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Raise\0 price\n", "Raise price"),
        ("Raise \ud83d", "Raise \ufffd"),
        ("🚀" * 2000, "🚀" * 2000),
        ('<b>{x}</b> %s "\\', '<b>{x}</b> %s "\\'),
    ],
    ids=["NUL and whitespace", "lone surrogate", "maximum length", "markup"],
)
async def test_text_is_stored_normalized(device, text, expected):
    await start_decision(device, text)

    assert (await get_messages(device))[0]["text"] == expected
