"""Decisions and their parts.

Clients choose the ids, so every primary key starts with `user_id`: one user's id can neither
collide with nor reveal another's. Foreign keys cascade on update so that an account merge moves a
decision's parts with it.
"""

from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from firmday.accounts.models import User
from firmday.database import Base
from firmday.decisions import limits


class DecisionStatus(StrEnum):
    DRAFT = "draft"
    LOCKED = "locked"
    REOPENED = "reopened"
    CLOSED = "closed"
    ABANDONED = "abandoned"


class Category(StrEnum):
    PRICING = "pricing"
    HIRING = "hiring"
    PRODUCT = "product"
    CONVERSATION = "conversation"
    OTHER = "other"


class OutcomeResult(StrEnum):
    AS_DECIDED = "as_decided"
    DIFFERENTLY = "differently"
    NOT_DONE = "not_done"


class MessageRole(StrEnum):
    USER = "user"
    COACH = "coach"


def build_length_check(column_name: str, minimum: int, maximum: int) -> CheckConstraint:
    condition = f"char_length({column_name}) BETWEEN {minimum} AND {maximum}"
    return CheckConstraint(condition, name=f"{column_name}_length")


def build_decision_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["user_id", "decision_id"],
        ["decisions.user_id", "decisions.id"],
        ondelete="CASCADE",
        onupdate="CASCADE",
    )


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        build_decision_foreign_key(),
        build_length_check("title", 1, limits.MAX_TASK_TITLE_LENGTH),
        CheckConstraint("done = (done_at IS NOT NULL)", name="done_at"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    decision_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    title: Mapped[str]
    position: Mapped[int]
    done: Mapped[bool] = mapped_column(default=False)
    done_at: Mapped[datetime | None]
    scheduled_at: Mapped[datetime | None]
    calendar_event_id: Mapped[str | None]
    calendar_install_id: Mapped[str | None]


class Reopen(Base):
    __tablename__ = "reopens"
    __table_args__ = (
        build_decision_foreign_key(),
        build_length_check("reason", limits.MIN_REOPEN_REASON_LENGTH, limits.MAX_LONG_TEXT_LENGTH),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    decision_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Orders the reopens of a decision, whose clamped timestamps can be equal.
    position: Mapped[int]
    reason: Mapped[str]
    created_at: Mapped[datetime]
    previous_option: Mapped[str]
    previous_reasoning: Mapped[str]
    previous_deadline: Mapped[date]
    previous_locked_at: Mapped[datetime]


class Outcome(Base):
    __tablename__ = "outcomes"
    __table_args__ = (
        build_decision_foreign_key(),
        build_length_check("note", 0, limits.MAX_LONG_TEXT_LENGTH),
        CheckConstraint("value BETWEEN 1 AND 5", name="value"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    decision_id: Mapped[UUID] = mapped_column(primary_key=True)
    result: Mapped[OutcomeResult]
    note: Mapped[str]
    value: Mapped[int]
    logged_at: Mapped[datetime]


class Decision(Base):
    __tablename__ = "decisions"
    __table_args__ = (
        Index(None, "user_id", "version"),
        Index(None, "last_message_at", postgresql_where="status = 'draft'"),
        build_length_check("title", 1, limits.MAX_TITLE_LENGTH),
        build_length_check("chosen_option", 1, limits.MAX_OPTION_LENGTH),
        build_length_check("reasoning", 0, limits.MAX_LONG_TEXT_LENGTH),
        build_length_check("expected_result", 1, limits.MAX_EXPECTED_RESULT_LENGTH),
        CheckConstraint("confidence IN (30, 50, 70, 90)", name="confidence"),
        CheckConstraint(
            "num_nulls(lock_id, locked_at, chosen_option)"
            " = CASE WHEN status IN ('draft', 'abandoned') THEN 3 ELSE 0 END",
            name="lock",
        ),
        CheckConstraint(
            "(status IN ('locked', 'closed')) = (deadline IS NOT NULL)", name="deadline"
        ),
        CheckConstraint("(status = 'closed') = (closed_at IS NOT NULL)", name="closed_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[DecisionStatus] = mapped_column(default=DecisionStatus.DRAFT)
    category: Mapped[Category] = mapped_column(default=Category.OTHER)
    title: Mapped[str]
    chosen_option: Mapped[str | None]
    reasoning: Mapped[str] = mapped_column(default="")
    expected_result: Mapped[str | None]
    confidence: Mapped[int | None]
    deadline: Mapped[date | None]
    # The id of the latest lockDecision mutation.
    lock_id: Mapped[UUID | None]
    reopen_count: Mapped[int] = mapped_column(default=0)
    # A SummaryRecord in JSON mode.
    summary: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    is_ready: Mapped[bool] = mapped_column(default=False)
    user_message_count: Mapped[int] = mapped_column(default=0)
    # The number of user messages that contain a digit.
    numeric_message_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    locked_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    last_message_at: Mapped[datetime]
    # The lower bound for the timestamp of the next mutation.
    last_action_at: Mapped[datetime]

    tasks: Mapped[list[Task]] = relationship(
        order_by=[Task.position, Task.id],
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )
    reopens: Mapped[list[Reopen]] = relationship(
        order_by=Reopen.position, cascade="all, delete-orphan", passive_deletes=True, lazy="raise"
    )
    outcome: Mapped[Outcome | None] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, lazy="raise"
    )


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        build_decision_foreign_key(),
        Index(None, "user_id", "version"),
        UniqueConstraint("user_id", "decision_id", "position"),
        build_length_check("text", 1, limits.MAX_LONG_TEXT_LENGTH),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    decision_id: Mapped[UUID]
    version: Mapped[int] = mapped_column(BigInteger)
    # The zero-based index in the decision's conversation. A reply follows its user message.
    position: Mapped[int]
    # The decision's reopen_count when the message was sent, which identifies the session.
    reopen_count: Mapped[int]
    role: Mapped[MessageRole]
    text: Mapped[str]
    via_voice: Mapped[bool] = mapped_column(default=False)
    ready_flag: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class DeletedDecision(Base):
    """The id of a deleted decision, kept so that a late message cannot recreate it."""

    __tablename__ = "deleted_decisions"
    __table_args__ = (Index(None, "user_id", "version"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
