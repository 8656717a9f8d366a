"""`POST /decisions/{id}/messages`.

One transaction checks the request and reads the context. The model is then called without a
database connection. A second transaction repeats the checks under the user's lock and stores both
messages, so a failed call stores nothing.
"""

import re
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import User
from firmday.accounts.users import lock_user
from firmday.clock import get_current_time
from firmday.coaching.context import load_coach_input
from firmday.coaching.errors import (
    DecisionNotFoundError,
    InvalidStatusError,
    MessageIdConflictError,
    QuotaExceededError,
    SessionFullError,
)
from firmday.coaching.limits import FREE_DECISION_COUNT, MAX_SESSION_MESSAGE_COUNT
from firmday.coaching.model_calls import count_model_call
from firmday.coaching.replies import Reply, generate_reply
from firmday.coaching.schemas import NewMessage
from firmday.coaching.text import collapse_whitespace
from firmday.decisions.limits import MAX_TITLE_LENGTH
from firmday.decisions.models import (
    Decision,
    DecisionStatus,
    DeletedDecision,
    Message,
    MessageRole,
)
from firmday.decisions.schemas import MessageRecord
from firmday.integrations.language_model import LanguageModel
from firmday.versioning import allocate_version

DIGIT = re.compile(r"\d")


async def send_message(
    session: AsyncSession,
    model: LanguageModel,
    user_id: UUID,
    decision_id: UUID,
    message: NewMessage,
) -> MessageRecord:
    async with session.begin():
        # The lock keeps a concurrent repeat from being stored between the two checks below.
        user = await lock_user(session, user_id)
        if stored_reply := await find_stored_reply(session, user, decision_id, message.id):
            return stored_reply
        decision = await load_open_decision(session, user, decision_id)
        coach_input = await load_coach_input(session, user, decision, message.text)
        await count_model_call(session, user)
    # Any record can change during the model call.
    session.expunge_all()
    reply = await generate_reply(model, coach_input)
    async with session.begin():
        user = await lock_user(session, user_id)
        if stored_reply := await find_stored_reply(session, user, decision_id, message.id):
            return stored_reply
        now = get_current_time()
        decision = await load_open_decision(session, user, decision_id)
        decision = decision or start_decision(session, user, decision_id, message, now)
        update_decision(user, decision, message, reply, now)
        return await append_messages(session, user, decision, message, reply)


async def find_stored_reply(
    session: AsyncSession, user: User, decision_id: UUID, message_id: UUID
) -> MessageRecord | None:
    message = await session.get(Message, (user.id, message_id))
    if message is None:
        return None
    if message.decision_id != decision_id or message.role != MessageRole.USER:
        raise MessageIdConflictError(f"id {message_id} belongs to a different message")
    replies = await session.scalars(
        select(Message).filter_by(
            user_id=user.id, decision_id=decision_id, position=message.position + 1
        )
    )
    return MessageRecord.model_validate(replies.one())


async def load_open_decision(
    session: AsyncSession, user: User, decision_id: UUID
) -> Decision | None:
    """Return the decision, or None for a new one. Raise unless it can take another message."""
    decision = await session.get(Decision, (user.id, decision_id))
    if decision is None:
        if await session.get(DeletedDecision, (user.id, decision_id)):
            raise DecisionNotFoundError(f"decision {decision_id} was deleted")
        if user.decisions_started >= FREE_DECISION_COUNT and not user.is_pro:
            raise QuotaExceededError(f"all {FREE_DECISION_COUNT} free decisions were started")
        return None
    if decision.status in (DecisionStatus.LOCKED, DecisionStatus.CLOSED):
        raise InvalidStatusError(f"a decision with status {decision.status} takes no messages")
    if await count_session_messages(session, decision) >= MAX_SESSION_MESSAGE_COUNT:
        raise SessionFullError(f"the session has its maximum {MAX_SESSION_MESSAGE_COUNT} messages")
    return decision


async def count_session_messages(session: AsyncSession, decision: Decision) -> int:
    result = await session.execute(
        select(func.count()).where(
            Message.user_id == decision.user_id,
            Message.decision_id == decision.id,
            Message.reopen_count == decision.reopen_count,
        )
    )
    return result.scalar_one()


def start_decision(
    session: AsyncSession, user: User, decision_id: UUID, message: NewMessage, now: datetime
) -> Decision:
    user.decisions_started += 1
    user.version = allocate_version(user)
    decision = Decision(
        user_id=user.id,
        id=decision_id,
        title=(collapse_whitespace(message.text) or message.text)[:MAX_TITLE_LENGTH].rstrip(" "),
        user_message_count=0,
        numeric_message_count=0,
        created_at=now,
    )
    session.add(decision)
    return decision


def update_decision(
    user: User, decision: Decision, message: NewMessage, reply: Reply, now: datetime
) -> None:
    decision.version = allocate_version(user)
    decision.is_ready = reply.ready_flag
    decision.user_message_count += 1
    decision.numeric_message_count += bool(DIGIT.search(message.text))
    decision.last_message_at = now
    decision.last_action_at = now
    if reply.summary:
        decision.summary = reply.summary.model_dump(mode="json")
    # A reopened decision keeps its status, and the title and category that the user locked.
    if decision.status != DecisionStatus.REOPENED:
        decision.status = DecisionStatus.DRAFT
        if reply.summary:
            decision.title = reply.summary.title or decision.title
            decision.category = reply.summary.category


async def append_messages(
    session: AsyncSession, user: User, decision: Decision, message: NewMessage, reply: Reply
) -> MessageRecord:
    """Store `message` and `reply` at the end of the conversation, and return the reply."""
    # A new decision must exist before the messages that refer to it.
    await session.flush()
    positions = await session.execute(
        select(func.coalesce(func.max(Message.position) + 1, 0)).where(
            Message.user_id == user.id, Message.decision_id == decision.id
        )
    )
    rows = [
        Message(
            id=message.id,
            role=MessageRole.USER,
            text=message.text,
            via_voice=message.via_voice,
            ready_flag=False,
        ),
        Message(
            id=uuid4(),
            role=MessageRole.COACH,
            text=reply.text,
            via_voice=False,
            ready_flag=reply.ready_flag,
        ),
    ]
    for position, row in enumerate(rows, start=positions.scalar_one()):
        row.user_id = user.id
        row.decision_id = decision.id
        row.version = allocate_version(user)
        row.position = position
        row.reopen_count = decision.reopen_count
        row.created_at = decision.last_message_at
    session.add_all(rows)
    return MessageRecord.model_validate(rows[-1])
