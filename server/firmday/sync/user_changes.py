"""Applies mutations to the locked user record."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import DecisionType, User
from firmday.reminders.push_tokens import clear_push_token
from firmday.sync.mutations import SaveDecisionType, UpdateUser
from firmday.versioning import allocate_version


async def update_user(session: AsyncSession, user: User, mutation: UpdateUser) -> None:
    previous_values = (user.push_token, user.notifications_on, user.time_zone)
    if mutation.push_token is not None:
        await clear_push_token(session, mutation.push_token, User.id != user.id)
    if "push_token" in mutation.model_fields_set:
        user.push_token = mutation.push_token
    if mutation.notifications_on is not None:
        user.notifications_on = mutation.notifications_on
    if mutation.time_zone is not None:
        user.time_zone = mutation.time_zone
    # A device sends its token whenever it pulls a user without one. On a server that stores no
    # token, a new version for that mutation would repeat the exchange for ever.
    if (user.push_token, user.notifications_on, user.time_zone) != previous_values:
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
