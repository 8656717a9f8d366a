import pytest
from starlette.responses import HTMLResponse, JSONResponse

from firmday.integrations.language_model import CompletionRequest
from firmday.integrations.openai_language_model import CoachSettings, OpenAiLanguageModel
from firmday.integrations.provider_errors import MalformedOutputError, ProviderError
from firmday.settings import load_settings
from tests.support.http_server import run_scripted_server
from tests.support.openai import build_completion, build_error

REQUEST = CompletionRequest("Instructions", '{"text":"Hi"}', "reply", {"type": "object"})
OUTPUT = {"question": "Why?"}


@pytest.fixture
async def server():
    async with run_scripted_server() as server:
        server.respond_with(build_completion(OUTPUT))
        yield server


async def generate_object(server, **fields):
    settings = CoachSettings(**{"base_url": f"{server.url}/v1", "model": "test-model", **fields})
    return await OpenAiLanguageModel(settings).generate_object(REQUEST)


async def drop_connection(scope, receive, send):
    await send(
        {"type": "http.response.start", "status": 200, "headers": [(b"content-length", b"99")]}
    )


async def test_requests_structured_output(server):
    await generate_object(server)

    assert server.requests[0].parse_json() == {
        "model": "test-model",
        "messages": [
            {"role": "system", "content": "Instructions"},
            {"role": "user", "content": '{"text":"Hi"}'},
        ],
        "max_completion_tokens": 4096,
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "reply", "strict": True, "schema": {"type": "object"}},
        },
    }


@pytest.mark.parametrize("path", ["/v1", "/v1/"])
async def test_appends_the_endpoint_to_the_base_url(server, path):
    await generate_object(server, base_url=server.url + path)

    assert server.requests[0].path == "/v1/chat/completions"


@pytest.mark.parametrize(("api_key", "expected"), [("secret", "Bearer secret"), (None, None)])
async def test_sends_the_api_key_when_it_is_set(server, api_key, expected):
    await generate_object(server, api_key=api_key)

    assert server.requests[0].headers.get("Authorization") == expected


async def test_sends_the_reasoning_effort_when_it_is_set(server):
    await generate_object(server, reasoning_effort="low")

    assert server.requests[0].parse_json()["reasoning_effort"] == "low"


def test_missing_setting_is_named(monkeypatch):
    monkeypatch.setenv("COACH_BASE_URL", "http://127.0.0.1/v1")
    monkeypatch.delenv("COACH_MODEL", raising=False)

    with pytest.raises(SystemExit, match="COACH_MODEL"):
        load_settings(CoachSettings)


@pytest.mark.parametrize(
    "content",
    [
        '<think>Maybe {"question": "How?"}</think>\n{"question": "Why?"}',
        'Maybe {"question": "How?"}\n</think>\n{"question": "Why?"}',
        '```json\n{"question": "Why?"}\n```',
        'Here is the JSON: {"question": "Why?"} Anything else?',
    ],
)
async def test_ignores_text_around_the_object(server, content):
    server.respond_with(build_completion(content))

    assert await generate_object(server) == OUTPUT


@pytest.mark.parametrize("field_name", ["reasoning", "reasoning_content"])
async def test_ignores_the_reasoning_field(server, field_name):
    server.respond_with(build_completion(OUTPUT, **{field_name: '{"question": "How?"}'}))

    assert await generate_object(server) == OUTPUT


async def test_keeps_a_think_tag_inside_the_object(server):
    expected = {"question": "Why did you type </think>?"}
    server.respond_with(build_completion(expected))

    assert await generate_object(server) == expected


@pytest.mark.parametrize(
    "response",
    [
        build_completion("Why not?"),
        build_completion(None),
        build_completion('{"question": "Wh'),
        build_completion('<think>Maybe {"question": "How?"}', finish_reason="length"),
        JSONResponse({"choices": []}),
        HTMLResponse("<h1>Sign in</h1>"),
    ],
    ids=["prose", "null", "incomplete JSON", "token limit", "no choices", "HTML"],
)
async def test_unusable_output_is_malformed(server, response):
    server.respond_with(response)

    with pytest.raises(MalformedOutputError):
        await generate_object(server)


@pytest.mark.parametrize(
    "response",
    [
        build_completion(None, refusal="I can't help with that."),
        build_completion(OUTPUT, finish_reason="content_filter"),
    ],
    ids=["refusal", "content filter"],
)
async def test_refusal_is_a_failure(server, response):
    server.respond_with(response)

    with pytest.raises(ProviderError, match="refused"):
        await generate_object(server)


@pytest.mark.parametrize(
    "failure",
    [
        build_error(429, "rate_limit_exceeded"),
        build_error(500),
        build_error(503, retry_after="Wed, 21 Oct 2015 07:28:00 GMT"),
        HTMLResponse("Bad gateway", 502),
        drop_connection,
    ],
    ids=["429", "500", "503 with a date", "502 with HTML", "dropped connection"],
)
async def test_transient_failure_is_retried(server, failure):
    server.respond_with(failure, build_completion(OUTPUT))

    assert await generate_object(server) == OUTPUT


async def test_stops_after_three_attempts(server):
    server.respond_with(build_error(503))

    with pytest.raises(ProviderError, match="status 503"):
        await generate_object(server)

    assert len(server.requests) == 3


@pytest.mark.parametrize(
    "failure",
    [
        build_error(400, "exceed_context_size_error"),
        build_error(401, "invalid_request_error"),
        build_error(429, "insufficient_quota"),
        build_error(429, "rate_limit_exceeded", retry_after="120"),
    ],
    ids=["400", "401", "insufficient quota", "Retry-After past the timeout"],
)
async def test_failure_that_would_repeat_is_not_retried(server, failure):
    server.respond_with(failure)

    with pytest.raises(ProviderError):
        await generate_object(server)

    assert len(server.requests) == 1
