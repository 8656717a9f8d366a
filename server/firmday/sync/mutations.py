"""The mutations that `POST /sync` accepts."""

from datetime import UTC, date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field
from typing_extensions import TypeAliasType

from firmday.accounts.models import CommitTrigger, FollowThrough, Speed
from firmday.decisions import limits
from firmday.decisions.models import Category, OutcomeResult
from firmday.decisions.schemas import Confidence
from firmday.schemas import Normalized, Schema, TimeZoneName

# Bounded so that a conversion to UTC cannot leave the range of datetime.
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC))
]
DeviceIdentifier = Annotated[str, Field(min_length=1, max_length=512), Normalized]


class BaseMutation(Schema):
    id: UUID
    # The device's time with its UTC offset.
    occurred_at: Timestamp


class DecisionMutation(BaseMutation):
    decision_id: UUID


class Transition(DecisionMutation):
    # The id of the latest lockDecision that the device saw.
    lock_id: UUID | None


class LockDecision(Transition):
    type: Literal["lockDecision"]
    title: limits.Title
    chosen_option: limits.ChosenOption
    reasoning: limits.LongText
    category: Category
    deadline: date
    expected_result: limits.ExpectedResult | None = None
    confidence: Confidence | None = None


class ReopenDecision(Transition):
    type: Literal["reopenDecision"]
    reason: limits.ReopenReason


class CloseDecision(Transition):
    type: Literal["closeDecision"]
    result: OutcomeResult
    note: limits.LongText
    value: int = Field(ge=1, le=5, strict=True)


class DeleteDecision(DecisionMutation):
    type: Literal["deleteDecision"]


class CreateTask(DecisionMutation):
    type: Literal["createTask"]
    task_id: UUID
    title: limits.TaskTitle


class UpdateTask(DecisionMutation):
    """Changes only the fields that are present. Null clears a calendar field."""

    type: Literal["updateTask"]
    task_id: UUID
    title: limits.TaskTitle | None = None
    done: bool | None = None
    scheduled_at: Timestamp | None = None
    calendar_event_id: DeviceIdentifier | None = None
    calendar_install_id: DeviceIdentifier | None = None


class ReorderTasks(DecisionMutation):
    """Unknown ids are ignored, and unlisted tasks follow in their previous order."""

    type: Literal["reorderTasks"]
    task_ids: list[UUID] = Field(max_length=2 * limits.MAX_TASK_COUNT)


class DeleteTask(DecisionMutation):
    type: Literal["deleteTask"]
    task_id: UUID


class UpdateUser(BaseMutation):
    """Changes only the fields that are present. Null clears the push token."""

    type: Literal["updateUser"]
    notifications_on: bool | None = None
    push_token: DeviceIdentifier | None = None
    time_zone: TimeZoneName | None = None


class SaveDecisionType(BaseMutation):
    """Ignored unless basedOnCount is higher than the stored count."""

    type: Literal["saveDecisionType"]
    speed: Speed
    follow_through: FollowThrough
    trigger: CommitTrigger
    based_on_count: int = Field(ge=5, le=1_000_000)


class InvalidMutation(Schema):
    """Any other object with an id. It is rejected without affecting the rest of its batch."""

    id: UUID


Mutation = TypeAliasType(
    "Mutation",
    Annotated[
        LockDecision
        | ReopenDecision
        | CloseDecision
        | DeleteDecision
        | CreateTask
        | UpdateTask
        | ReorderTasks
        | DeleteTask
        | UpdateUser
        | SaveDecisionType,
        Field(discriminator="type"),
    ],
)
