from dataclasses import dataclass
from typing import Protocol


class MailDeliveryError(Exception):
    """The mail server did not accept the mail. The message names no recipient."""


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Send a plain-text mail, or raise MailDeliveryError."""
