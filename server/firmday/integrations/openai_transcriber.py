"""A transcriber behind an OpenAI-compatible `POST /audio/transcriptions`."""

from pydantic import BaseModel
from pydantic_settings import SettingsConfigDict

from firmday.integrations.openai_api import OpenAiApi, OpenAiSettings
from firmday.integrations.transcription import AudioClip


class TranscriptionSettings(OpenAiSettings):
    model_config = SettingsConfigDict(env_prefix="TRANSCRIPTION_")


class Transcription(BaseModel):
    text: str


class OpenAiTranscriber:
    def __init__(self, settings: TranscriptionSettings) -> None:
        self.settings = settings
        self.api = OpenAiApi(settings)

    async def transcribe_clip(self, clip: AudioClip) -> str:
        transcription = await self.api.post(
            "audio/transcriptions",
            Transcription,
            data={"model": self.settings.model, "response_format": "json"},
            files={"file": (clip.file_name, clip.content, clip.media_type)},
        )
        return transcription.text
