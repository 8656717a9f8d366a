import asyncio
from datetime import timedelta
from uuid import uuid4

from firmday.clock import get_current_time
from tests.support.builders import build_mutation
from tests.support.coaching import send_message, set_user_fields, start_decision
from tests.support.device import get_error


async def get_started_count(device):
    return (await device.get_user())["decisionsStarted"]


async def test_only_the_first_message_increments_the_quota(device):
    await send_message(device, await start_decision(device))

    assert await get_started_count(device) == 1


async def test_retried_first_message_increments_quota_once(device):
    decision_id, message_id = uuid4(), uuid4()

    for _ in range(2):
        await send_message(device, decision_id, id=message_id)

    assert await get_started_count(device) == 1


async def test_fourth_decision_is_rejected_without_a_model_call(device, model):
    for _ in range(3):
        await start_decision(device)

    response = await send_message(device, uuid4())

    assert get_error(response) == (402, "quota_exceeded")
    assert len(model.requests) == 3


async def test_quota_holds_for_concurrent_first_messages(device, model):
    model.on_call = asyncio.Barrier(6).wait

    responses = await asyncio.gather(*(send_message(device, uuid4()) for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [402] * 3


async def test_deletion_does_not_refund_the_quota(device):
    decision_id = await start_decision(device)

    await device.push(build_mutation("deleteDecision", decisionId=decision_id))

    assert await get_started_count(device) == 1


async def test_pro_has_no_quota(session_factory, device):
    tomorrow = get_current_time() + timedelta(days=1)
    await set_user_fields(session_factory, device, decisions_started=3, pro_expires_at=tomorrow)

    await start_decision(device)

    assert await get_started_count(device) == 4


async def test_lapsed_pro_blocks_only_new_decisions(session_factory, device):
    decision_id = await start_decision(device)
    now = get_current_time()
    await set_user_fields(session_factory, device, decisions_started=6, pro_expires_at=now)

    responses = [await send_message(device, target_id) for target_id in (decision_id, uuid4())]

    assert [response.status_code for response in responses] == [200, 402]
