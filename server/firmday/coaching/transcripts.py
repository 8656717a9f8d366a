"""`POST /transcribe`: validates a clip and converts it to text. Neither is stored."""

import asyncio
from io import BytesIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession
from tinytag import TinyTag, TinyTagException

from firmday.accounts.users import get_user
from firmday.coaching import limits
from firmday.coaching.errors import (
    ClipEmptyError,
    ClipTooLargeError,
    ClipTooLongError,
    UnsupportedAudioError,
)
from firmday.coaching.model_calls import count_model_call, guard_model_call
from firmday.integrations.transcription import AudioClip, Transcriber
from firmday.schemas import normalize_text

FILE_NAMES_BY_MEDIA_TYPE = {"audio/mp4": "clip.m4a", "audio/wav": "clip.wav"}
# A recorder that a timer stops at the limit produces a slightly longer clip.
DURATION_TOLERANCE_SECONDS = 1


async def transcribe_clip(
    session: AsyncSession, transcriber: Transcriber, user_id: UUID, content: bytes
) -> str:
    async with session.begin():
        await count_model_call(session, await get_user(session, user_id))
    clip = await asyncio.to_thread(parse_clip, content)
    async with guard_model_call():
        text = normalize_text(await transcriber.transcribe_clip(clip))
    # Some models transcribe silence as punctuation.
    return text if any(map(str.isalnum, text)) else ""


def parse_clip(content: bytes) -> AudioClip:
    """Take the format from `content`, because an upload's name and type can be wrong."""
    if not content:
        raise ClipEmptyError("file is empty")
    if len(content) > limits.MAX_CLIP_BYTES:
        raise ClipTooLargeError(
            f"file size {len(content)} bytes exceeds maximum {limits.MAX_CLIP_BYTES}"
        )
    try:
        audio = TinyTag.get(file_obj=BytesIO(content), tags=False)
    except TinyTagException:
        raise UnsupportedAudioError("file is not m4a or wav audio") from None
    media_type = (audio.mime_type or "").partition(";")[0]
    if media_type not in FILE_NAMES_BY_MEDIA_TYPE or not audio.channels:
        raise UnsupportedAudioError("file is not m4a or wav audio")
    if not audio.duration:
        raise ClipEmptyError("file declares a duration of 0 s")
    if audio.duration > limits.MAX_CLIP_SECONDS + DURATION_TOLERANCE_SECONDS:
        raise ClipTooLongError(
            f"clip duration {audio.duration:.1f} s exceeds maximum {limits.MAX_CLIP_SECONDS} s"
        )
    return AudioClip(content, FILE_NAMES_BY_MEDIA_TYPE[media_type], media_type)
