from typing import Protocol


class Transcriber(Protocol):
    """Converts audio to text."""
