from firmday.integrations.transcription import AudioClip

TRANSCRIPT = (
    "Should I hire for support or sales first? I spend three hours a day in the inbox and never "
    "get to selling."
)


class FakeTranscriber:
    """Returns the same transcript for every clip."""

    async def transcribe_clip(self, clip: AudioClip) -> str:
        return TRANSCRIPT
