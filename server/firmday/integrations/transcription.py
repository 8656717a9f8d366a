from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class AudioClip:
    content: bytes
    file_name: str
    media_type: str


class Transcriber(Protocol):
    async def transcribe_clip(self, clip: AudioClip) -> str:
        """Return the speech in `clip`, or raise ProviderError. The caller sets the timeout."""
