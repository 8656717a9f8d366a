"""Keeps each push token with at most one user."""

from collections.abc import Set
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import User
from firmday.accounts.users import lock_users


async def lock_token_holders(session: AsyncSession, user_id: UUID, tokens: Set[str]) -> None:
    """Take every lock that giving `tokens` to the user needs. Call it before any other lock.

    The advisory locks serialize users who claim a token that nobody holds yet. Tokens and users
    are locked in sorted order, so that two users who swap tokens cannot deadlock.
    """
    for token in sorted(tokens):
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(token, 0))))
    await lock_users(session, (User.id == user_id) | User.push_token.in_(tokens))


async def clear_push_token(
    session: AsyncSession, token: str, *user_filters: ColumnElement[bool]
) -> None:
    """Remove `token` from its holder, with a new version so that the holder's devices see it."""
    next_version = User.last_version + 1
    await session.execute(
        update(User)
        .where(User.push_token == token, *user_filters)
        .values(push_token=None, version=next_version, last_version=next_version)
        .execution_options(synchronize_session=False)
    )
