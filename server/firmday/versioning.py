"""The per-user counter that orders every change for sync."""

from typing import Protocol


class VersionCounter(Protocol):
    last_version: int


def allocate_version(user: VersionCounter) -> int:
    """Return the next version of `user`, whose row the caller must have locked."""
    user.last_version += 1
    return user.last_version
