"""`GET /sync`: reads one page of a user's changes, in version order, from one snapshot."""

from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from firmday.accounts.models import DecisionType, User
from firmday.accounts.users import raise_missing_user
from firmday.decisions.models import Decision, DeletedDecision, Message
from firmday.decisions.schemas import DecisionRecord, MessageRecord
from firmday.sync.models import SyncEpoch
from firmday.sync.schemas import Changes, DecisionTypeRecord, SyncPage, UserRecord

PAGE_SIZE = 500


async def pull_changes(session: AsyncSession, user_id: UUID, since: int) -> SyncPage:
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    result = await session.execute(
        select(User.last_version, select(SyncEpoch.value).scalar_subquery()).filter_by(id=user_id)
    )
    last_version, epoch = result.one_or_none() or await raise_missing_user(session, user_id)
    versions = await list_versions(session, user_id, since) if last_version > since else []
    if not versions:
        return SyncPage(cursor=since, has_more=False, epoch=epoch, changes=Changes())
    cursor = versions[:PAGE_SIZE][-1]
    changes = await load_changes(session, user_id, since + 1, cursor)
    return SyncPage(cursor=cursor, has_more=len(versions) > PAGE_SIZE, epoch=epoch, changes=changes)


async def list_versions(session: AsyncSession, user_id: UUID, since: int) -> list[int]:
    """Return the lowest versions above `since`: one more than a page, to detect a next page."""
    versions = union_all(
        select(User.version).where(User.id == user_id, User.version > since),
        *(
            select(model.version).where(model.user_id == user_id, model.version > since)
            for model in (Decision, Message, DeletedDecision)
        ),
    )
    return list(await session.scalars(versions.order_by("version").limit(PAGE_SIZE + 1)))


async def load_changes(
    session: AsyncSession, user_id: UUID, first_version: int, last_version: int
) -> Changes:
    decisions = await session.scalars(
        select(Decision)
        .where(Decision.user_id == user_id, Decision.version.between(first_version, last_version))
        .order_by(Decision.version)
        .options(
            selectinload(Decision.tasks),
            selectinload(Decision.reopens),
            joinedload(Decision.outcome),
        )
    )
    messages = await session.scalars(
        select(Message)
        .where(Message.user_id == user_id, Message.version.between(first_version, last_version))
        .order_by(Message.version)
    )
    deleted_decision_ids = await session.scalars(
        select(DeletedDecision.id).where(
            DeletedDecision.user_id == user_id,
            DeletedDecision.version.between(first_version, last_version),
        )
    )
    user = await session.get_one(User, user_id)
    has_user_changed = first_version <= user.version <= last_version
    return Changes(
        user=await build_user_record(session, user) if has_user_changed else None,
        decisions=[DecisionRecord.model_validate(decision) for decision in decisions],
        messages=[MessageRecord.model_validate(message) for message in messages],
        deleted_decision_ids=list(deleted_decision_ids),
    )


async def build_user_record(session: AsyncSession, user: User) -> UserRecord:
    record = UserRecord.model_validate(user)
    if decision_type := await session.get(DecisionType, user.id):
        record.decision_type = DecisionTypeRecord.model_validate(decision_type)
    return record
