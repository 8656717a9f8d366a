from typing import Protocol


class LanguageModel(Protocol):
    """Generates structured replies."""
