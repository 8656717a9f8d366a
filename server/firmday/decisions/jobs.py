from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from firmday.accounts.models import User
from firmday.clock import get_current_time
from firmday.database import SessionFactory
from firmday.decisions.models import Decision, DecisionStatus
from firmday.integrations.container import Integrations
from firmday.scheduling import PeriodicJob
from firmday.versioning import allocate_version

MAX_DRAFT_IDLE_TIME = timedelta(days=30)


def build_idle_draft_filter() -> ColumnElement[bool]:
    cutoff = get_current_time() - MAX_DRAFT_IDLE_TIME
    return (Decision.status == DecisionStatus.DRAFT) & (Decision.last_message_at <= cutoff)


async def abandon_idle_drafts(session_factory: SessionFactory, _: Integrations) -> None:
    async with session_factory() as session:
        user_ids = await session.scalars(
            select(Decision.user_id).where(build_idle_draft_filter()).distinct()
        )
    for user_id in user_ids:
        await abandon_user_drafts(session_factory, user_id)


async def abandon_user_drafts(session_factory: SessionFactory, user_id: UUID) -> None:
    """Select the drafts again under the user's lock: a message may have arrived since the scan."""
    async with session_factory.begin() as session:
        user = await session.get(User, user_id, with_for_update=True)
        if user is None:
            return
        query = select(Decision).where(Decision.user_id == user_id, build_idle_draft_filter())
        for decision in await session.scalars(query):
            decision.status = DecisionStatus.ABANDONED
            decision.version = allocate_version(user)


JOBS = [PeriodicJob(abandon_idle_drafts, timedelta(hours=1))]
