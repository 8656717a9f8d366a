from uuid import uuid4

import pytest
from sqlalchemy import select

from firmday.coaching.models import MessageReport
from tests.support.builders import build_mutation
from tests.support.coaching import get_messages, send_message
from tests.support.device import get_error


@pytest.fixture
async def reply(device):
    return (await send_message(device, uuid4())).json()["reply"]


async def report_message(device, message):
    return await device.request("POST", f"/messages/{message['id']}/report")


async def get_reported_ids(session_factory):
    async with session_factory() as session:
        return list(map(str, await session.scalars(select(MessageReport.message_id))))


async def test_repeated_report_is_stored_once(session_factory, device, reply):
    responses = [await report_message(device, reply) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await get_reported_ids(session_factory) == [reply["id"]]


async def test_user_message_cannot_be_reported(device, reply):
    user_message, _ = await get_messages(device)

    assert get_error(await report_message(device, user_message)) == (404, "message_not_found")


async def test_reply_of_another_user_is_not_found(other_device, reply):
    assert get_error(await report_message(other_device, reply)) == (404, "message_not_found")


async def test_deleting_the_decision_deletes_the_report(session_factory, device, reply):
    (await report_message(device, reply)).raise_for_status()

    await device.push(build_mutation("deleteDecision", decisionId=reply["decisionId"]))

    assert await get_reported_ids(session_factory) == []
