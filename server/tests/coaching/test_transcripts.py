from dataclasses import dataclass, replace
from pathlib import Path

import pytest

from firmday.coaching.limits import MAX_CLIP_BYTES
from firmday.integrations.provider_errors import ProviderError
from firmday.integrations.transcription import AudioClip
from tests.support.audio import build_wav, upload_clip
from tests.support.device import get_error

# One second of a 440 Hz tone in AAC.
M4A = Path(__file__).with_name("tone.m4a").read_bytes()


@dataclass
class StubTranscriber:
    text: str = "Hello"
    error: Exception | None = None
    clip: AudioClip | None = None

    async def transcribe_clip(self, clip):
        self.clip = clip
        if self.error:
            raise self.error
        return self.text


@pytest.fixture
def transcriber():
    return StubTranscriber()


@pytest.fixture
def integrations(integrations, transcriber):
    return replace(integrations, transcriber=transcriber)


@pytest.mark.parametrize(
    "expected",
    [AudioClip(M4A, "clip.m4a", "audio/mp4"), AudioClip(build_wav(1), "clip.wav", "audio/wav")],
    ids=["m4a", "wav"],
)
async def test_format_comes_from_the_content(device, transcriber, expected):
    await upload_clip(device, expected.content)

    assert transcriber.clip == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [(" Hello\0\n", "Hello"), ("", ""), (" ... ", ""), ("a" * 2500, "a" * 2500)],
    ids=["whitespace", "silence", "punctuation", "longer than a message"],
)
async def test_returns_the_normalized_transcript(device, transcriber, text, expected):
    transcriber.text = text

    assert (await upload_clip(device, M4A)).json() == {"text": expected}


@pytest.mark.parametrize(
    "content",
    [build_wav(120.4), M4A.ljust(MAX_CLIP_BYTES, b"\0")],
    ids=["a fraction over 2 minutes", "5 MB"],
)
async def test_clip_at_the_limit_is_accepted(device, content):
    assert (await upload_clip(device, content)).status_code == 200


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"", (422, "clip_empty"), id="empty"),
        pytest.param(build_wav(0), (422, "clip_empty"), id="no samples"),
        pytest.param(build_wav(121.5), (422, "clip_too_long"), id="too long"),
        pytest.param(bytes(MAX_CLIP_BYTES + 1), (413, "clip_too_large"), id="too large"),
        pytest.param(b"Not audio", (415, "unsupported_audio"), id="text"),
        pytest.param(M4A[:100], (415, "unsupported_audio"), id="truncated"),
        pytest.param(b"\xff\xfb\x90\x00" * 500, (415, "unsupported_audio"), id="mp3"),
    ],
)
async def test_invalid_clip_is_rejected_before_transcription(
    device, transcriber, content, expected
):
    response = await upload_clip(device, content)

    assert (get_error(response), transcriber.clip) == (expected, None)


async def test_body_limit_rejects_a_much_larger_upload(device):
    assert (await upload_clip(device, bytes(2 * MAX_CLIP_BYTES))).status_code == 413


async def test_request_without_a_file_is_rejected(device):
    assert get_error(await device.request("POST", "/transcribe")) == (422, "invalid_request")


async def test_request_without_a_token_is_rejected(client):
    response = await client.post("/transcribe", files={"file": M4A})

    assert get_error(response) == (401, "invalid_token")


async def test_provider_failure_is_a_bad_gateway(device, transcriber):
    transcriber.error = ProviderError("status 500")

    assert get_error(await upload_clip(device, M4A)) == (502, "model_failed")
