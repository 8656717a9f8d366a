from typing import Protocol


class Mailer(Protocol):
    """Sends e-mail."""
