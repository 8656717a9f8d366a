import wave
from io import BytesIO

SAMPLE_RATE = 8000


def build_wav(duration_seconds):
    buffer = BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(b"\x00\x10" * round(duration_seconds * SAMPLE_RATE))
    return buffer.getvalue()


async def upload_clip(device, content):
    files = {"file": ("recording.m4a", content, "audio/mp4")}
    return await device.request("POST", "/transcribe", files=files)
