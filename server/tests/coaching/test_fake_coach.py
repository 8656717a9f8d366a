from uuid import uuid4

import pytest

from tests.support.builders import build_lock
from tests.support.coaching import lock_and_reopen, send_message, start_decision

ANSWERS = [
    "Should I raise the team plan to $49 or stay at $29? It has been on my list since June.",
    "About $2,000 a month.",
    "I could charge $49 to new customers only.",
    "Keeping my early customers.",
    "I'll go with $49 for new customers only.",
]


async def send_answers(device, decision_id):
    return [(await send_message(device, decision_id, text)).json()["reply"] for text in ANSWERS]


async def test_is_ready_at_the_fifth_message(device):
    replies = await send_answers(device, uuid4())

    assert [reply["readyFlag"] for reply in replies] == [False, False, False, False, True]


async def test_summary_reuses_the_words_of_the_user(device):
    decision_id = uuid4()

    await send_answers(device, decision_id)

    actual = (await device.get_decision(decision_id))["summary"]
    expected = {
        "title": "Raise the team plan to $49 or stay at $29",
        "category": "pricing",
        "options": [
            "Raise the team plan to $49",
            "Stay at $29",
            "Charge $49 to new customers only",
        ],
        "criteria": ["Keeping my early customers"],
        "preferredOption": "$49 for new customers only",
    }
    assert {name: actual[name] for name in expected} == expected


@pytest.mark.parametrize(
    "text", ["???", "{title}", "🚀" * 2000, "値上げすべき\uff1f", "a\n\nb? c?", "\x1c"]
)
async def test_asks_one_question_whatever_the_text(device, text):
    response = await send_message(device, uuid4(), text)

    assert response.json()["reply"]["text"].count("?") == 1


async def test_title_is_the_first_clause(device):
    text = "I keep putting off a talk with Sam about equity, and it is starting to show."

    decision = await device.get_decision(await start_decision(device, text))

    assert decision["title"] == "A talk with Sam about equity"


async def test_closes_without_a_question_after_the_last_step(device):
    decision_id = uuid4()
    await send_answers(device, decision_id)
    await send_message(device, decision_id, "Call Dana first.")

    reply = (await send_message(device, decision_id, "Five sign-ups.")).json()["reply"]

    assert reply["text"].endswith("“Five sign-ups”. Set a date and lock it.")


async def test_quotes_the_reopen_reason(device):
    decision_id = await start_decision(device)
    reason = "Two customers left"
    await lock_and_reopen(device, decision_id, reason)

    response = await send_message(device, decision_id)

    assert reason in response.json()["reply"]["text"]


async def test_suggests_four_tasks(device):
    decision_id = await start_decision(device)
    await device.push(build_lock(decision_id))

    response = await device.post(f"/decisions/{decision_id}/tasks/suggest")

    assert len(response.json()["titles"]) == 4


async def test_status_route_reports_which_integrations_are_fake(client):
    response = await client.get("/dev/coach")

    # This package replaces the language model with ScriptedModel.
    assert response.json() == {"isCoachFake": False, "isTranscriberFake": True}
