"""`POST /messages/{id}/report`."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.users import lock_user
from firmday.coaching.errors import MessageNotFoundError
from firmday.coaching.models import MessageReport
from firmday.decisions.models import Message, MessageRole


async def report_reply(session: AsyncSession, user_id: UUID, message_id: UUID) -> None:
    async with session.begin():
        # The lock prevents a concurrent deletion of the message.
        await lock_user(session, user_id)
        message = await session.get(Message, (user_id, message_id))
        if message is None or message.role != MessageRole.COACH:
            raise MessageNotFoundError(f"no reply has the id {message_id}")
        await session.execute(
            insert(MessageReport)
            .values(user_id=user_id, message_id=message_id)
            .on_conflict_do_nothing()
        )
