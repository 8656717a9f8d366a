"""The JSON documents that the model receives. The prompts describe these fields."""

from datetime import date

from firmday.accounts.models import CommitTrigger, FollowThrough, Speed
from firmday.decisions.models import Category, MessageRole, OutcomeResult
from firmday.decisions.schemas import SummaryRecord
from firmday.schemas import Schema


class Turn(Schema):
    role: MessageRole
    text: str


class DecisionTypeInput(Schema):
    speed: Speed
    follow_through: FollowThrough
    trigger: CommitTrigger
    based_on_count: int


class OutcomeInput(Schema):
    title: str
    chosen_option: str | None
    confidence: int | None
    result: OutcomeResult
    value: int
    note: str


class ReopenInput(Schema):
    previous_option: str
    previous_reasoning: str
    previous_deadline: date
    reason: str


class CoachInput(Schema):
    """Fields that change with each message come last, so that providers can cache the prefix."""

    today: date
    weekday: str
    decision_type: DecisionTypeInput | None
    recent_outcomes: list[OutcomeInput]
    reopens: list[ReopenInput]
    earlier_conversation: list[Turn]
    conversation: list[Turn]
    summary: SummaryRecord | None
    remaining_reply_count: int
    new_message: str


class ExistingTask(Schema):
    title: str
    done: bool


class TaskInput(Schema):
    today: date
    weekday: str
    conversation: list[Turn]
    title: str
    category: Category
    chosen_option: str | None
    reasoning: str
    expected_result: str | None
    deadline: date | None
    existing_tasks: list[ExistingTask]
