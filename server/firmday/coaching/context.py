"""Loads what the model is told about a user and a decision, within a bounded size."""

from bisect import bisect_right
from collections.abc import Sequence
from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import DecisionType, User
from firmday.clock import get_current_time
from firmday.coaching.inputs import CoachInput, OutcomeInput, ReopenInput, TaskInput, Turn
from firmday.coaching.limits import MAX_SESSION_MESSAGE_COUNT
from firmday.coaching.text import truncate_text
from firmday.decisions.limits import MAX_LONG_TEXT_LENGTH
from firmday.decisions.models import Decision, Message, Outcome, Reopen, Task

MAX_CONVERSATION_LENGTH = 24_000
# The number of latest messages that are never shortened.
WHOLE_MESSAGE_COUNT = 4
MAX_RECORD_COUNT = 5
MAX_RECORD_TEXT_LENGTH = 300


async def load_coach_input(
    session: AsyncSession, user: User, decision: Decision | None, new_message: str
) -> CoachInput:
    """`decision` is None before its first message."""
    messages = await load_latest_messages(session, decision) if decision else []
    reopen_count = decision.reopen_count if decision else 0
    earlier_count = sum(message.reopen_count < reopen_count for message in messages)
    turns = build_turns(messages)
    today = get_local_date(user)
    return CoachInput(
        today=today,
        weekday=f"{today:%A}",
        decision_type=await session.get(DecisionType, user.id),
        recent_outcomes=await load_recent_outcomes(session, user),
        reopens=await load_reopens(session, decision) if decision and reopen_count else [],
        earlier_conversation=turns[:earlier_count],
        conversation=turns[earlier_count:],
        summary=decision.summary if decision else None,
        remaining_reply_count=(MAX_SESSION_MESSAGE_COUNT - len(turns) + earlier_count) // 2,
        new_message=new_message,
    )


async def load_task_input(session: AsyncSession, user: User, decision: Decision) -> TaskInput:
    tasks = await session.execute(
        select(Task.title, Task.done)
        .where(Task.user_id == user.id, Task.decision_id == decision.id)
        .order_by(Task.position, Task.id)
    )
    today = get_local_date(user)
    return TaskInput(
        today=today,
        weekday=f"{today:%A}",
        conversation=build_turns(await load_latest_messages(session, decision)),
        title=decision.title,
        category=decision.category,
        chosen_option=decision.chosen_option,
        reasoning=decision.reasoning,
        expected_result=decision.expected_result,
        deadline=decision.deadline,
        existing_tasks=tasks.all(),
    )


def get_local_date(user: User) -> date:
    return get_current_time().astimezone(ZoneInfo(user.time_zone or "UTC")).date()


async def load_latest_messages(session: AsyncSession, decision: Decision) -> Sequence[Message]:
    """Return the current session, preceded by the earlier messages that fit, oldest first."""
    messages = await session.scalars(
        select(Message)
        .where(Message.user_id == decision.user_id, Message.decision_id == decision.id)
        .order_by(Message.position.desc())
        .limit(MAX_SESSION_MESSAGE_COUNT)
    )
    return messages.all()[::-1]


def build_turns(messages: Sequence[Message]) -> list[Turn]:
    """Keep every message. Past MAX_CONVERSATION_LENGTH, shorten the longest older ones equally."""
    older, latest = messages[:-WHOLE_MESSAGE_COUNT], messages[-WHOLE_MESSAGE_COUNT:]
    available_length = MAX_CONVERSATION_LENGTH - sum(len(message.text) for message in latest)
    max_length = bisect_right(
        range(1, MAX_LONG_TEXT_LENGTH + 1),
        available_length,
        key=lambda length: sum(min(len(message.text), length) for message in older),
    )
    return [
        *(Turn(role=item.role, text=truncate_text(item.text, max_length)) for item in older),
        *(Turn(role=item.role, text=item.text) for item in latest),
    ]


async def load_recent_outcomes(session: AsyncSession, user: User) -> list[OutcomeInput]:
    rows = await session.execute(
        select(
            Decision.title,
            Decision.chosen_option,
            Decision.confidence,
            Outcome.result,
            Outcome.value,
            func.left(Outcome.note, MAX_RECORD_TEXT_LENGTH).label("note"),
        )
        .join(Decision.outcome)
        .where(Decision.user_id == user.id)
        .order_by(Outcome.logged_at.desc())
        .limit(MAX_RECORD_COUNT)
    )
    return [OutcomeInput.model_validate(row) for row in rows]


async def load_reopens(session: AsyncSession, decision: Decision) -> list[ReopenInput]:
    rows = await session.execute(
        select(
            Reopen.previous_option,
            func.left(Reopen.previous_reasoning, MAX_RECORD_TEXT_LENGTH).label(
                "previous_reasoning"
            ),
            Reopen.previous_deadline,
            Reopen.reason,
        )
        .where(Reopen.user_id == decision.user_id, Reopen.decision_id == decision.id)
        .order_by(Reopen.position.desc())
        .limit(MAX_RECORD_COUNT)
    )
    return [ReopenInput.model_validate(row) for row in rows]
