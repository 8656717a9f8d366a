from typing import Protocol


class PushSender(Protocol):
    """Sends push notifications."""
