"""Decisions and messages as the app receives them."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from firmday.decisions.models import Category, DecisionStatus, MessageRole, OutcomeResult
from firmday.schemas import Schema

Confidence = Literal[30, 50, 70, 90]


class SummaryRecord(Schema):
    title: str | None
    category: Category
    options: list[str]
    criteria: list[str]
    preferred_option: str | None
    reasoning: str | None
    expected_result: str | None
    contingency_plan: str | None
    proposed_deadline: date | None


class TaskRecord(Schema):
    id: UUID
    decision_id: UUID
    title: str
    position: int
    done: bool
    done_at: datetime | None
    scheduled_at: datetime | None
    calendar_event_id: str | None
    calendar_install_id: str | None


class ReopenRecord(Schema):
    id: UUID
    decision_id: UUID
    reason: str
    created_at: datetime
    previous_option: str
    previous_reasoning: str
    previous_deadline: date
    previous_locked_at: datetime


class OutcomeRecord(Schema):
    decision_id: UUID
    result: OutcomeResult
    note: str
    value: int
    logged_at: datetime


class DecisionRecord(Schema):
    id: UUID
    user_id: UUID
    status: DecisionStatus
    category: Category
    title: str
    chosen_option: str | None
    reasoning: str
    expected_result: str | None
    confidence: Confidence | None
    deadline: date | None
    lock_id: UUID | None
    reopen_count: int
    is_ready: bool
    user_message_count: int
    numeric_message_count: int
    created_at: datetime
    locked_at: datetime | None
    closed_at: datetime | None
    last_message_at: datetime
    summary: SummaryRecord | None
    tasks: list[TaskRecord]
    reopens: list[ReopenRecord]
    outcome: OutcomeRecord | None


class MessageRecord(Schema):
    id: UUID
    decision_id: UUID
    position: int
    reopen_count: int
    role: MessageRole
    text: str
    via_voice: bool
    ready_flag: bool
    created_at: datetime
