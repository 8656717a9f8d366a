from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import User
from firmday.accounts.schemas import AnonymousSignIn
from firmday.rate_limits import RateLimit, enforce_rate_limit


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
