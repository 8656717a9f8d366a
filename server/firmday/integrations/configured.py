"""Builds the real integrations from the environment."""

from collections.abc import Callable
from typing import TypeVar

from firmday.integrations.apns import ApnsClient, ApnsSettings
from firmday.integrations.app_store import AppStoreClient, AppStoreSettings
from firmday.integrations.container import Integrations
from firmday.integrations.google_play import GooglePlayClient, GooglePlaySettings
from firmday.integrations.openai_language_model import CoachSettings, OpenAiLanguageModel
from firmday.integrations.openai_transcriber import OpenAiTranscriber, TranscriptionSettings
from firmday.integrations.smtp import SmtpMailer, SmtpSettings
from firmday.settings import SettingsType, load_optional_settings, load_settings

Client = TypeVar("Client")


def load_optional_client(
    create_client: Callable[[SettingsType], Client], settings_class: type[SettingsType]
) -> Client | None:
    settings = load_optional_settings(settings_class)
    return create_client(settings) if settings else None


def load_integrations() -> Integrations:
    """Exit unless the coach, transcription and mail are configured. The rest is optional."""
    return Integrations(
        language_model=OpenAiLanguageModel(load_settings(CoachSettings)),
        transcriber=OpenAiTranscriber(load_settings(TranscriptionSettings)),
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        push_sender=load_optional_client(ApnsClient, ApnsSettings),
        app_store=load_optional_client(AppStoreClient, AppStoreSettings),
        google_play=load_optional_client(GooglePlayClient, GooglePlaySettings),
    )
