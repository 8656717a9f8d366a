from dev.fakes.coach import FakeCoach
from dev.fakes.mailer import FakeMailer
from dev.fakes.push import FakePushSender
from dev.fakes.store import FakeStore
from dev.fakes.transcriber import FakeTranscriber
from firmday.integrations.container import Integrations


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
