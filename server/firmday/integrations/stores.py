from typing import Protocol


class Store(Protocol):
    """Reads subscriptions from an app store."""
