"""Stores the first result of each mutation id. The caller must have locked the user's row."""

from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.sync.models import ProcessedMutation, RejectionCode

USER_ID = bindparam("owner_id", type_=Uuid)
MUTATION_IDS = bindparam("mutation_ids", type_=ARRAY(Uuid))
# The SELECT sees the table as it was before the INSERT of the same statement.
RECORD_MUTATIONS = (
    select(ProcessedMutation.id, ProcessedMutation.rejection_code)
    .where(ProcessedMutation.user_id == USER_ID, ProcessedMutation.id == any_(MUTATION_IDS))
    .add_cte(
        insert(ProcessedMutation)
        .from_select(["user_id", "id"], select(USER_ID, func.unnest(MUTATION_IDS)))
        .on_conflict_do_nothing()
        .cte()
    )
)


async def record_mutations(
    session: AsyncSession, user_id: UUID, mutation_ids: list[UUID]
) -> dict[UUID, RejectionCode | None]:
    """Store each new id as applied, and return the results of the ids that were stored before."""
    connection = await session.connection()
    parameters = {"owner_id": user_id, "mutation_ids": mutation_ids}
    rows = await connection.execute(RECORD_MUTATIONS, parameters)
    return {row.id: row.rejection_code for row in rows}


async def record_rejection(
    session: AsyncSession, user_id: UUID, mutation_id: UUID, code: RejectionCode
) -> None:
    await session.execute(
        update(ProcessedMutation)
        .filter_by(user_id=user_id, id=mutation_id)
        .values(rejection_code=code)
    )
