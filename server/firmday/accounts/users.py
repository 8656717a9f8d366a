"""Reads of the authenticated user's row, shared by every feature."""

from typing import NoReturn
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from firmday.accounts.errors import AccountDeletedError, InvalidTokenError
from firmday.accounts.models import DeletedUser, User

SELECT_FOR_UPDATE = select(User).with_for_update().execution_options(populate_existing=True)
LOCK_USER = SELECT_FOR_UPDATE.where(User.id == bindparam("user_id"))


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id, populate_existing=True)
    return user or await raise_missing_user(session, user_id)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the user's row until the transaction ends. Every write to synced data starts here."""
    user = await session.scalar(LOCK_USER, {"user_id": user_id})
    return user or await raise_missing_user(session, user_id)


async def lock_users(session: AsyncSession, condition: ColumnElement[bool]) -> dict[UUID, User]:
    """Lock the matching rows in id order, so that two callers cannot deadlock."""
    users = await session.scalars(SELECT_FOR_UPDATE.where(condition).order_by(User.id))
    return {user.id: user for user in users}


async def raise_missing_user(database: AsyncSession | AsyncConnection, user_id: UUID) -> NoReturn:
    if await database.scalar(select(DeletedUser.id).filter_by(id=user_id)):
        raise AccountDeletedError("the account of this token was deleted")
    raise InvalidTokenError("the user of this token does not exist")
