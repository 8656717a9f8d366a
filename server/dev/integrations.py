from dev.fakes.coach import FakeCoach
from dev.fakes.mailer import FakeMailer
from dev.fakes.push import FakePushSender
from dev.fakes.store import FakeStore
from dev.fakes.transcriber import FakeTranscriber
from firmday.integrations.apns import ApnsClient, ApnsSettings
from firmday.integrations.app_store import AppStoreClient, AppStoreSettings
from firmday.integrations.configured import load_optional_client
from firmday.integrations.container import Integrations
from firmday.integrations.google_play import GooglePlayClient, GooglePlaySettings
from firmday.integrations.openai_language_model import CoachSettings, OpenAiLanguageModel
from firmday.integrations.openai_transcriber import OpenAiTranscriber, TranscriptionSettings
from firmday.integrations.smtp import SmtpMailer, SmtpSettings


def create_fake_integrations(database_url: str) -> Integrations:
    """Fakes that the API and the worker both use share their state through the database."""
    return Integrations(
        language_model=FakeCoach(),
        transcriber=FakeTranscriber(),
        mailer=FakeMailer(),
        push_sender=FakePushSender(database_url),
        app_store=FakeStore(),
        google_play=FakeStore(),
    )


def load_development_integrations(database_url: str) -> Integrations:
    """Return a real client for each service that is configured, and a fake for each other."""
    fakes = create_fake_integrations(database_url)
    return Integrations(
        language_model=load_optional_client(OpenAiLanguageModel, CoachSettings)
        or fakes.language_model,
        transcriber=load_optional_client(OpenAiTranscriber, TranscriptionSettings)
        or fakes.transcriber,
        mailer=load_optional_client(SmtpMailer, SmtpSettings) or fakes.mailer,
        push_sender=load_optional_client(ApnsClient, ApnsSettings) or fakes.push_sender,
        app_store=load_optional_client(AppStoreClient, AppStoreSettings) or fakes.app_store,
        google_play=load_optional_client(GooglePlayClient, GooglePlaySettings) or fakes.google_play,
    )
