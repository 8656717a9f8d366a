"""Applies mutations to the locked user record."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import DecisionType, User
from firmday.sync.mutations import SaveDecisionType, UpdateUser
from firmday.versioning import allocate_version


def update_user(user: User, mutation: UpdateUser) -> None:
    if mutation.notifications_on is not None:
        user.notifications_on = mutation.notifications_on
    if mutation.time_zone is not None:
        user.time_zone = mutation.time_zone
    user.version = allocate_version(user)


async def save_decision_type(
    session: AsyncSession, user: User, mutation: SaveDecisionType, now: datetime
) -> None:
    values = {
        **mutation.model_dump(include={"speed", "follow_through", "trigger", "based_on_count"}),
        "computed_at": min(mutation.occurred_at, now),
    }
    saved_user_id = await session.scalar(
        insert(DecisionType)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(
            index_elements=[DecisionType.user_id],
            set_=values,
            where=DecisionType.based_on_count < mutation.based_on_count,
        )
        .returning(DecisionType.user_id)
    )
    if saved_user_id:
        user.version = allocate_version(user)
