from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from firmday.accounts.models import CommitTrigger, FollowThrough, Speed
from firmday.decisions.schemas import DecisionRecord, MessageRecord
from firmday.schemas import Schema
from firmday.sync.models import RejectionCode
from firmday.sync.mutations import InvalidMutation, Mutation

MAX_BATCH_SIZE = 100


class MutationBatch(Schema):
    mutations: list[Annotated[Mutation | InvalidMutation, Field(union_mode="left_to_right")]] = (
        Field(max_length=MAX_BATCH_SIZE)
    )


class MutationResult(Schema):
    id: UUID
    status: Literal["applied", "rejected"]
    code: RejectionCode | None


class MutationResults(Schema):
    results: list[MutationResult]


class DecisionTypeRecord(Schema):
    speed: Speed
    follow_through: FollowThrough
    trigger: CommitTrigger
    based_on_count: int
    computed_at: datetime


class UserRecord(Schema):
    id: UUID
    is_anonymous: bool
    email: str | None
    created_at: datetime
    is_pro: bool
    pro_expires_at: datetime | None
    decisions_started: int
    notifications_on: bool
    push_token: str | None
    time_zone: str | None
    decision_type: DecisionTypeRecord | None = None


class Changes(Schema):
    user: UserRecord | None = None
    decisions: list[DecisionRecord] = Field(default_factory=list)
    messages: list[MessageRecord] = Field(default_factory=list)
    deleted_decision_ids: list[UUID] = Field(default_factory=list)


class SyncPage(Schema):
    cursor: int
    has_more: bool
    epoch: UUID
    changes: Changes
