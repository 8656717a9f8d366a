from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from firmday.accounts.models import User
from firmday.database import Base


class RejectionCode(StrEnum):
    INVALID_MUTATION = "invalid_mutation"
    DECISION_NOT_FOUND = "decision_not_found"
    STALE_LOCK = "stale_lock"
    INVALID_STATUS = "invalid_status"
    INVALID_DEADLINE = "invalid_deadline"
    TASK_NOT_FOUND = "task_not_found"
    TASK_EXISTS = "task_exists"
    TASK_LIMIT_EXCEEDED = "task_limit_exceeded"


class ProcessedMutation(Base):
    """The first result of a mutation, which every repeat of its id receives."""

    __tablename__ = "processed_mutations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    rejection_code: Mapped[RejectionCode | None]


class SyncEpoch(Base):
    """A single row whose value changes when a backup is restored, which invalidates cursors."""

    __tablename__ = "sync_epoch"
    __table_args__ = (CheckConstraint("is_singleton", name="is_singleton"),)

    is_singleton: Mapped[bool] = mapped_column(primary_key=True)
    value: Mapped[UUID]
