"""Updates reminders once for a whole batch, from the state before and after its mutations."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import User
from firmday.decisions.models import Decision, DecisionStatus
from firmday.reminders.service import discard_due_reminders, move_reminders, replace_reminders


@dataclass(frozen=True)
class ReminderState:
    time_zone: str | None
    # The token that reminders go to, which is None while notifications are off.
    active_token: str | None
    # The lock id of each locked decision, by decision id.
    lock_ids: dict[UUID, UUID | None]


def get_reminder_state(user: User, decisions: Mapping[UUID, Decision]) -> ReminderState:
    return ReminderState(
        time_zone=user.time_zone,
        active_token=user.push_token if user.notifications_on else None,
        lock_ids={
            decision.id: decision.lock_id
            for decision in decisions.values()
            if decision.status == DecisionStatus.LOCKED
        },
    )


async def update_reminders(
    session: AsyncSession, user: User, decisions: Mapping[UUID, Decision], previous: ReminderState
) -> None:
    current = get_reminder_state(user, decisions)
    deadlines = {
        decision.id: decision.deadline if decision.id in current.lock_ids else None
        for decision in decisions.values()
        if current.lock_ids.get(decision.id) != previous.lock_ids.get(decision.id)
    }
    if deadlines:
        await replace_reminders(session, user, deadlines)
    if current.time_zone != previous.time_zone:
        await move_reminders(session, user)
    if current.active_token != previous.active_token:
        # The device has shown these itself, or the user had notifications off at their time.
        await discard_due_reminders(session, user)
