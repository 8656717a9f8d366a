from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class Push:
    device_token: str
    title: str
    body: str
    decision_id: UUID
    # A device shows one notification for all pushes with the same value. At most 64 bytes.
    collapse_id: str
    expires_at: datetime


class PushResult(Enum):
    ACCEPTED = auto()
    DEAD_TOKEN = auto()
    TEMPORARY_FAILURE = auto()
    PERMANENT_FAILURE = auto()


class PushSender(Protocol):
    async def send_pushes(self, pushes: Sequence[Push]) -> list[PushResult]:
        """Return one result for each push, in order. A failed push raises no exception."""
