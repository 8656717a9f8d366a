from datetime import timedelta
from uuid import uuid4

import pytest

from firmday.clock import get_current_time
from firmday.coaching.outputs import REPLY_SCHEMA, ReplyOutput
from firmday.coaching.prompts import COACH_PROMPT, CRISIS_REFERRAL
from firmday.integrations.provider_errors import MalformedOutputError, ProviderError
from tests.support.coaching import build_reply_output, send_message, start_decision
from tests.support.device import get_error

TWO_QUESTIONS = build_reply_output(question="Why now? And why you?")


async def get_reply(device, decision_id=None):
    response = await send_message(device, decision_id or uuid4())
    return response.raise_for_status().json()["reply"]


async def get_summary(device):
    return (await device.get_decision(await start_decision(device)))["summary"]


def test_schema_and_parser_have_the_same_fields():
    assert list(REPLY_SCHEMA["properties"]) == list(ReplyOutput().model_dump(by_alias=True))


@pytest.mark.parametrize("field_name", REPLY_SCHEMA["properties"])
def test_prompt_describes_each_output_field(field_name):
    assert f"- {field_name}: " in COACH_PROMPT


async def test_blank_line_separates_reflection_and_question(device, model):
    model.outputs = [build_reply_output(reflection="You know.\n\nYou wait. ", question="Why?")]

    assert (await get_reply(device))["text"] == "You know. You wait.\n\nWhy?"


@pytest.mark.parametrize("question", ["Why??", "¿Por qué?", "なぜ\uff1f", "لماذا؟", "Γιατί;"])
async def test_one_question_needs_no_second_attempt(device, model, question):
    model.outputs = [build_reply_output(question=question)]

    assert (await get_reply(device))["text"] == question


@pytest.mark.parametrize(
    "first_output",
    [TWO_QUESTIONS, build_reply_output(question="Think."), {}, MalformedOutputError("not JSON")],
    ids=["two questions", "no question", "no fields", "not JSON"],
)
async def test_defective_reply_is_requested_again(device, model, first_output):
    model.outputs = [first_output, build_reply_output(question="What changed?")]

    assert (await get_reply(device))["text"] == "What changed?"


async def test_second_attempt_names_the_defect(device, model):
    model.outputs = [TWO_QUESTIONS]

    await get_reply(device)

    assert "the reply has 2 questions" in model.requests[1].instructions


@pytest.mark.parametrize(
    ("reflection", "question", "expected"),
    [
        ("You wait.", "Why? How?", "You wait.\n\nWhy?"),
        ("Really?", "Why?", "Really?"),
        ("", "なぜ\uff1fいつ\uff1f", "なぜ\uff1f"),
        ("", "لماذا؟ متى؟", "لماذا؟"),
    ],
)
async def test_repeated_several_questions_are_cut_after_the_first(
    device, model, reflection, question, expected
):
    model.outputs = [build_reply_output(reflection=reflection, question=question)] * 2

    assert (await get_reply(device))["text"] == expected


async def test_first_reply_is_cut_when_the_second_attempt_fails(device, model):
    model.outputs = [TWO_QUESTIONS, ProviderError("status 500")]

    assert (await get_reply(device))["text"] == "Why now?"


async def test_two_malformed_outputs_are_a_failure(device, model):
    model.outputs = [{}, {}]

    assert get_error(await send_message(device, uuid4())) == (502, "model_failed")


async def test_ready_reply_needs_no_question(device, model):
    decision_id = await start_decision(device)
    model.outputs = [build_reply_output(reflection="Lock it.", question="", readyFlag=True)]

    assert (await get_reply(device, decision_id))["text"] == "Lock it."


async def test_first_reply_needs_a_question_even_when_ready(device, model):
    ready_output = build_reply_output(reflection="Lock it.", question="", readyFlag=True)
    model.outputs = [ready_output, build_reply_output(question="By when?")]

    assert (await get_reply(device))["text"] == "By when?"


async def test_over_long_reply_is_truncated_and_stays_a_question(device, model):
    model.outputs = [build_reply_output(reflection="a" * 3000, question="b" * 3000 + "?")]

    text = (await get_reply(device))["text"]

    assert (len(text), text[-3:]) == (2000, "b…?")


async def test_self_harm_risk_gives_the_referral_and_is_never_ready(device, model):
    model.outputs = [{"selfHarmRisk": True, "readyFlag": True, "options": 7}]

    reply = await get_reply(device)

    assert (reply["text"], reply["readyFlag"]) == (CRISIS_REFERRAL, False)


async def test_self_harm_risk_leaves_the_summary_unchanged(device, model):
    model.outputs = [build_reply_output(title="Hire Sam"), build_reply_output(selfHarmRisk=True)]
    decision_id = await start_decision(device)

    await get_reply(device, decision_id)

    assert (await device.get_decision(decision_id))["summary"]["title"] == "Hire Sam"


async def test_reply_stores_the_summary(device, model):
    expected = {
        "title": "Raise the price",
        "category": "pricing",
        "options": ["$49", "$29"],
        "criteria": ["Runway"],
        "preferredOption": "$49",
        "reasoning": "Nobody has questioned the price.",
        "expectedResult": "Five sign-ups",
        "contingencyPlan": "If I stall, I will call Dana",
        "proposedDeadline": (get_current_time().date() + timedelta(days=7)).isoformat(),
    }
    model.outputs = [build_reply_output(**expected)]

    assert await get_summary(device) == expected


@pytest.mark.parametrize(
    ("field_name", "value", "expected"),
    [
        pytest.param("title", "🚀" * 121, "🚀" * 119 + "…", id="long title"),
        pytest.param("preferredOption", "a" * 301, "a" * 299 + "…", id="long option"),
        pytest.param("expectedResult", "a" * 301, "a" * 299 + "…", id="long result"),
        pytest.param("reasoning", "a" * 2001, "a" * 1999 + "…", id="long reasoning"),
        pytest.param("title", "Raise\0 \ud83d", "Raise \ufffd", id="NUL and lone surrogate"),
        ("title", " ", None),
        ("category", "finance", "other"),
        ("options", ["$49", "", "$49 "], ["$49"]),
        ("options", list("abcdefgh"), list("abcdef")),
        ("criteria", None, []),
        ("proposedDeadline", "next Friday", None),
        ("proposedDeadline", "2020-01-01", None),
        ("proposedDeadline", "2999-01-01", None),
    ],
)
async def test_invalid_summary_field_is_repaired(device, model, field_name, value, expected):
    model.outputs = [build_reply_output(**{field_name: value})]

    assert (await get_summary(device))[field_name] == expected
