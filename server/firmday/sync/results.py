"""Stores the first result of each mutation id, while the user's row is locked."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from firmday.accounts.models import User
from firmday.accounts.users import LOCK_USER, raise_missing_user
from firmday.sync.models import ProcessedMutation, RejectionCode

# The insert reads the locked row, so it runs after the lock is held, in the same round trip.
LOCKED_USER = aliased(User, LOCK_USER.cte())
INSERTED = (
    insert(ProcessedMutation)
    .from_select(
        ["user_id", "id"],
        select(LOCKED_USER.id, func.unnest(bindparam("mutation_ids", type_=ARRAY(Uuid)))),
    )
    .on_conflict_do_nothing()
    .returning(ProcessedMutation.id)
    .cte()
)
LOCK_USER_AND_INSERT = select(LOCKED_USER, func.array(select(INSERTED.c.id).scalar_subquery()))


async def lock_user_and_record_mutations(
    session: AsyncSession, user_id: UUID, mutation_ids: list[UUID]
) -> tuple[User, dict[UUID, RejectionCode | None]]:
    """Store each new id as applied. Return the user, and the results of the repeated ids."""
    parameters = {"user_id": user_id, "mutation_ids": mutation_ids}
    result = await session.execute(LOCK_USER_AND_INSERT, parameters)
    user, new_ids = result.first() or await raise_missing_user(session, user_id)
    repeated_ids = set(mutation_ids).difference(new_ids)
    return user, await load_results(session, user_id, repeated_ids) if repeated_ids else {}


async def load_results(
    session: AsyncSession, user_id: UUID, mutation_ids: set[UUID]
) -> dict[UUID, RejectionCode | None]:
    rows = await session.execute(
        select(ProcessedMutation.id, ProcessedMutation.rejection_code).where(
            ProcessedMutation.user_id == user_id, ProcessedMutation.id.in_(mutation_ids)
        )
    )
    return {row.id: row.rejection_code for row in rows}


async def record_rejection(
    session: AsyncSession, user_id: UUID, mutation_id: UUID, code: RejectionCode
) -> None:
    await session.execute(
        update(ProcessedMutation)
        .filter_by(user_id=user_id, id=mutation_id)
        .values(rejection_code=code)
    )
