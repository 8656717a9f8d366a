from email import policy
from email.parser import BytesParser

import pytest
from starlette.responses import JSONResponse

from firmday.integrations.openai_transcriber import OpenAiTranscriber, TranscriptionSettings
from firmday.integrations.provider_errors import ProviderError
from firmday.integrations.transcription import AudioClip
from tests.support.http_server import run_scripted_server
from tests.support.openai import build_error

CLIP = AudioClip(b"audio", "clip.m4a", "audio/mp4")
TRANSCRIPTION = JSONResponse({"text": "Hello"})


@pytest.fixture
async def server():
    async with run_scripted_server() as server:
        server.respond_with(TRANSCRIPTION)
        yield server


@pytest.fixture
def transcriber(server):
    return OpenAiTranscriber(TranscriptionSettings(base_url=f"{server.url}/v1", model="test-model"))


def parse_form(request):
    header = f"Content-Type: {request.headers['Content-Type']}\r\n\r\n".encode()
    parts = BytesParser(policy=policy.HTTP).parsebytes(header + request.body).iter_parts()
    return {part.get_param("name", header="Content-Disposition"): part for part in parts}


async def test_returns_the_text(transcriber):
    assert await transcriber.transcribe_clip(CLIP) == "Hello"


async def test_requests_json_from_the_configured_model(server, transcriber):
    await transcriber.transcribe_clip(CLIP)

    request = server.requests[0]
    form = parse_form(request)
    actual = (request.path, form["model"].get_content(), form["response_format"].get_content())
    assert actual == ("/v1/audio/transcriptions", "test-model", "json")


async def test_retry_uploads_the_whole_clip_again(server, transcriber):
    server.respond_with(build_error(503), TRANSCRIPTION)

    await transcriber.transcribe_clip(CLIP)

    file = parse_form(server.requests[1])["file"]
    assert AudioClip(file.get_content(), file.get_filename(), file.get_content_type()) == CLIP


@pytest.mark.parametrize("response", [JSONResponse({}), build_error(400)], ids=["no text", "400"])
async def test_response_without_text_is_a_failure(server, transcriber, response):
    server.respond_with(response)

    with pytest.raises(ProviderError):
        await transcriber.transcribe_clip(CLIP)
