from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from firmday.database import Base
from firmday.decisions.models import build_decision_foreign_key


class ReminderKind(StrEnum):
    DAY_BEFORE = "day_before"
    DEADLINE = "deadline"


class Reminder(Base):
    """A pending reminder. Its row is deleted when it is sent, skipped or cancelled."""

    __tablename__ = "reminders"
    __table_args__ = (
        build_decision_foreign_key(),
        CheckConstraint("next_attempt_at >= due_at", name="next_attempt_at"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    decision_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[ReminderKind] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
