from datetime import timedelta
from hashlib import sha256
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.email_codes import consume_code, delete_codes
from firmday.accounts.merge import merge_users
from firmday.accounts.models import CodePurpose, DeletedUser, User
from firmday.accounts.schemas import AnonymousSignIn
from firmday.accounts.users import get_user, lock_user, lock_users
from firmday.rate_limits import RateLimit, enforce_rate_limit
from firmday.versioning import allocate_version


class EmailSignIn(NamedTuple):
    user_id: UUID
    is_new_account: bool


async def sign_in_anonymously(
    session: AsyncSession, sign_in: AnonymousSignIn, client_address: str, sign_ups_per_hour: int
) -> UUID:
    """Return the id of the user that owns the install secret, creating the user if needed."""
    auth_subject = f"install:{sha256(sign_in.install_secret.encode()).hexdigest()}"
    async with session.begin():
        created_id = await session.scalar(
            insert(User)
            .values(auth_subject=auth_subject, time_zone=sign_in.time_zone)
            .on_conflict_do_nothing(index_elements=[User.auth_subject])
            .returning(User.id)
        )
        if created_id is None:
            existing_ids = await session.scalars(
                select(User.id).filter_by(auth_subject=auth_subject)
            )
            return existing_ids.one()
        limit = RateLimit("sign-up", sign_ups_per_hour, timedelta(hours=1))
        await enforce_rate_limit(session, limit, client_address)
        return created_id


async def sign_in_with_email(
    session: AsyncSession, email: str, code: str, caller_id: UUID | None, client_address: str
) -> EmailSignIn:
    """Sign in to the account of `email`. Only an anonymous caller is linked or merged."""
    async with consume_code(session, email, CodePurpose.SIGN_IN, code, client_address):
        users = (await lock_users(session, (User.email == email) | (User.id == caller_id))).values()
        account = next((user for user in users if user.email == email), None)
        anonymous_user = next((user for user in users if user.is_anonymous), None)
        if account is None:
            return EmailSignIn(link_email(session, anonymous_user, email), is_new_account=True)
        if anonymous_user:
            await merge_users(session, source=anonymous_user, target=account)
        return EmailSignIn(account.id, is_new_account=False)


def link_email(session: AsyncSession, anonymous_user: User | None, email: str) -> UUID:
    """Give `email` to `anonymous_user`, or to a new user when there is none."""
    user = anonymous_user or User(id=uuid4(), last_version=0)
    user.email = email
    user.auth_subject = f"email:{email}"
    user.version = allocate_version(user)
    session.add(user)
    return user.id


async def delete_account(session: AsyncSession, user_id: UUID) -> None:
    async with session.begin():
        # Sign-in locks a code before a user, so deletion takes its locks in the same order.
        if email := (await get_user(session, user_id)).email:
            await delete_codes(session, email)
        await delete_user(session, await lock_user(session, user_id))


async def delete_account_with_email(
    session: AsyncSession, email: str, code: str, client_address: str
) -> bool:
    """Return whether `email` had an account."""
    async with consume_code(session, email, CodePurpose.DELETE_ACCOUNT, code, client_address):
        await delete_codes(session, email)
        users = await lock_users(session, User.email == email)
        for user in users.values():
            await delete_user(session, user)
        return bool(users)


async def delete_user(session: AsyncSession, user: User) -> None:
    """Replace the locked user with a tombstone. Foreign keys cascade to all of the user's rows."""
    await session.execute(delete(User).filter_by(id=user.id))
    session.add(DeletedUser(id=user.id))
