"""Moves an anonymous user's records into an existing account."""

from uuid import UUID

from sqlalchemy import CompoundSelect, delete, func, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import User
from firmday.billing.models import Subscription
from firmday.decisions.models import Decision, DeletedDecision, Message
from firmday.reminders.service import move_reminders
from firmday.sync.models import ProcessedMutation
from firmday.versioning import allocate_version

VersionedModel = type[Decision | Message | DeletedDecision]
OwnedModel = VersionedModel | type[ProcessedMutation]


async def merge_users(session: AsyncSession, source: User, target: User) -> None:
    """Move the records of `source` to `target` and delete `source`. Both rows must be locked."""
    await resolve_shared_ids(session, source.id, target.id)
    for versioned_model in (Decision, Message, DeletedDecision):
        await assign_versions(session, versioned_model, source.id, target)
    # Messages, tasks and all other parts follow their decision by ON UPDATE CASCADE.
    for model in (Decision, DeletedDecision, ProcessedMutation, Subscription):
        await session.execute(update(model).filter_by(user_id=source.id).values(user_id=target.id))
    target.decisions_started += source.decisions_started
    expiries = [user.pro_expires_at for user in (source, target) if user.pro_expires_at]
    target.pro_expires_at = max(expiries, default=None)
    # The source's zone is that of the device that is signing in, so it is the more recent one.
    target.time_zone = source.time_zone or target.time_zone
    await move_reminders(session, target)
    target.version = allocate_version(target)
    await session.execute(delete(User).filter_by(id=source.id))


def select_ids(user_id: UUID, *models: OwnedModel) -> CompoundSelect[UUID]:
    return union_all(
        *(select(model.id).filter_by(user_id=user_id).correlate(None) for model in models)
    )


async def resolve_shared_ids(session: AsyncSession, source_id: UUID, target_id: UUID) -> None:
    """Where both users have an id, give the source's content a new id and drop its bookkeeping."""
    decision_ids = select_ids(target_id, Decision, DeletedDecision)
    for model, used_ids in ((Decision, decision_ids), (Message, select_ids(target_id, Message))):
        await session.execute(
            update(model)
            .where(model.user_id == source_id, model.id.in_(used_ids))
            .values(id=func.gen_random_uuid())
        )
    await session.execute(
        delete(DeletedDecision).where(
            DeletedDecision.user_id == source_id, DeletedDecision.id.in_(decision_ids)
        )
    )
    await session.execute(
        delete(ProcessedMutation).where(
            ProcessedMutation.user_id == source_id,
            ProcessedMutation.id.in_(select_ids(target_id, ProcessedMutation)),
        )
    )


async def assign_versions(
    session: AsyncSession, model: VersionedModel, source_id: UUID, target: User
) -> None:
    """Give the source's rows the target's next versions, in their existing order."""
    ranks = (
        select(model.id, func.row_number().over(order_by=model.version).label("rank"))
        .filter_by(user_id=source_id)
        .subquery()
    )
    versions = await session.scalars(
        update(model)
        .where(model.user_id == source_id, model.id == ranks.c.id)
        .values(version=ranks.c.rank + target.last_version)
        .returning(model.version)
    )
    target.last_version = max(versions, default=target.last_version)
