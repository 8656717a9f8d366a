"""The routes with the real clients, against a local HTTP server."""

import asyncio
import logging
from dataclasses import replace
from uuid import uuid4

import pytest
import time_machine

from firmday.clock import get_current_time
from firmday.coaching import limits
from firmday.integrations.openai_language_model import CoachSettings, OpenAiLanguageModel
from firmday.integrations.openai_transcriber import OpenAiTranscriber, TranscriptionSettings
from firmday.rate_limits import enforce_rate_limit
from tests.support.audio import build_wav, upload_clip
from tests.support.builders import create_draft, create_locked_decision
from tests.support.coaching import build_reply_output, send_message
from tests.support.device import get_error, sign_up
from tests.support.http_server import never_respond, respond_after, run_scripted_server
from tests.support.openai import build_completion, build_error

COMPLETION = build_completion(build_reply_output(question="Why now?"))


@pytest.fixture
async def server():
    async with run_scripted_server() as server:
        server.respond_with(COMPLETION)
        yield server


@pytest.fixture
def integrations(integrations, server):
    fields = {"base_url": f"{server.url}/v1", "model": "test-model"}
    return replace(
        integrations,
        language_model=OpenAiLanguageModel(CoachSettings(**fields)),
        transcriber=OpenAiTranscriber(TranscriptionSettings(**fields)),
    )


@pytest.fixture(params=["message", "suggestion", "transcription"])
async def call_model(request, session_factory, device):
    """Return a function that calls one of the three routes that use a model."""
    decision_id, _ = await create_locked_decision(session_factory, device)
    return {
        "message": lambda: send_message(device, uuid4()),
        "suggestion": lambda: device.post(f"/decisions/{decision_id}/tasks/suggest"),
        "transcription": lambda: upload_clip(device, build_wav(1)),
    }[request.param]


@pytest.fixture
def frozen_clock():
    with time_machine.travel(get_current_time(), tick=False) as clock:
        yield clock


async def record_model_calls(session_factory, device, call_count):
    async with session_factory.begin() as session:
        for _ in range(call_count):
            await enforce_rate_limit(session, limits.MODEL_CALL_LIMIT, str(device.user_id))


async def test_hang_is_a_timeout(server, call_model, monkeypatch):
    monkeypatch.setattr(limits, "MODEL_TIMEOUT_SECONDS", 0.05)
    server.respond_with(never_respond)

    assert get_error(await call_model()) == (504, "model_timeout")


async def test_waiting_call_holds_no_database_connection(session_factory, server, call_model):
    answer = asyncio.Event()
    server.respond_with(respond_after(answer, COMPLETION))
    call = asyncio.create_task(call_model())
    await server.wait_for_requests(1)

    connection_count = session_factory.kw["bind"].pool.checkedout()
    answer.set()
    await call

    assert connection_count == 0


async def test_200_calls_wait_at_once(session_factory, client, server, monkeypatch):
    monkeypatch.setattr(limits, "MODEL_TIMEOUT_SECONDS", 300)
    answer = asyncio.Event()
    server.respond_with(respond_after(answer, COMPLETION))
    devices = [await sign_up(client) for _ in range(10)]
    drafts = [(item, await create_draft(session_factory, item)) for item in devices]

    calls = asyncio.gather(*(send_message(*draft) for draft in drafts * 20))
    await server.wait_for_requests(200)
    answer.set()

    assert [response.status_code for response in await calls] == [200] * 200


@pytest.mark.parametrize(
    "failure",
    [
        build_error(429, "rate_limit_exceeded"),
        build_error(500),
        build_completion(None, refusal="No."),
        build_completion('{"question": "Wh', finish_reason="length"),
        build_completion("Why now?"),
    ],
    ids=["429", "500", "refusal", "token limit", "not JSON"],
)
async def test_persistent_failure_stores_nothing_and_costs_no_quota(device, server, failure):
    server.respond_with(failure)
    expected = await device.pull()

    response = await send_message(device, uuid4())

    assert get_error(response) == (502, "model_failed")
    assert await device.pull() == expected


async def test_cut_off_output_is_requested_again(device, server):
    server.respond_with(build_completion('{"question": "Wh', finish_reason="length"), COMPLETION)

    assert (await send_message(device, uuid4())).json()["reply"]["text"] == "Why now?"


@pytest.mark.parametrize(
    "failure",
    [
        build_error(400, message="Invalid input: confidential"),
        build_error(400, error_type="Invalid input: confidential"),
        build_completion("You said confidential"),
        build_completion(["confidential"]),
    ],
    ids=["error message", "error type", "prose", "invalid body"],
)
async def test_log_holds_no_user_text(device, server, caplog, failure):
    caplog.set_level(logging.INFO)
    server.respond_with(failure)

    await send_message(device, uuid4(), "confidential")

    assert "model call failed" in caplog.text
    assert "confidential" not in caplog.text


async def test_61st_call_is_rate_limited(frozen_clock, session_factory, device, call_model):
    await record_model_calls(session_factory, device, 60)

    response = await call_model()

    assert (get_error(response), response.headers["Retry-After"]) == ((429, "rate_limited"), "60")


async def test_failed_call_counts_against_the_limit(frozen_clock, session_factory, device, server):
    server.respond_with(build_error(400))
    await record_model_calls(session_factory, device, 59)

    responses = [await send_message(device, uuid4()) for _ in range(2)]

    assert [response.status_code for response in responses] == [502, 429]


async def test_limit_resets_after_a_minute(frozen_clock, session_factory, device):
    await record_model_calls(session_factory, device, 60)

    frozen_clock.shift(60)

    assert (await send_message(device, uuid4())).status_code == 200


async def test_limit_is_per_user(session_factory, device, other_device):
    await record_model_calls(session_factory, other_device, 60)

    assert (await send_message(device, uuid4())).status_code == 200
