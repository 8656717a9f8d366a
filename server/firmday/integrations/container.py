from dataclasses import dataclass

from firmday.integrations.language_model import LanguageModel
from firmday.integrations.mail import Mailer
from firmday.integrations.push import PushSender
from firmday.integrations.stores import Store
from firmday.integrations.transcription import Transcriber


@dataclass(frozen=True)
class Integrations:
    """The outside services that an entry point hands in. None means "not configured".

    Each background job runs in an event loop of its own, so an integration that jobs use keeps no
    connection open between calls.
    """

    language_model: LanguageModel
    transcriber: Transcriber
    mailer: Mailer
    push_sender: PushSender | None
    app_store: Store | None
    google_play: Store | None
