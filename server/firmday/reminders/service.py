"""Keeps a user's pending reminders current. The caller must have locked the user's row."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import Date, cast, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import User
from firmday.clock import get_current_time
from firmday.decisions.models import Decision
from firmday.reminders.models import Reminder
from firmday.reminders.times import get_due_time, get_future_due_times


async def replace_reminders(
    session: AsyncSession, user: User, deadlines: Mapping[UUID, date | None]
) -> None:
    """Give each decision id in `deadlines` the reminders of its deadline, or none for None.

    A time that has passed is skipped: until now, the locking device has scheduled it locally.
    """
    await session.execute(
        delete(Reminder).where(Reminder.user_id == user.id, Reminder.decision_id.in_(deadlines))
    )
    now = get_current_time()
    session.add_all(
        Reminder(
            user_id=user.id,
            decision_id=decision_id,
            kind=kind,
            due_at=due_at,
            next_attempt_at=due_at,
        )
        for decision_id, deadline in deadlines.items()
        if deadline
        for kind, due_at in get_future_due_times(deadline, user.time_zone, now).items()
    )
    await session.flush()


async def move_reminders(session: AsyncSession, user: User) -> None:
    """Recompute the pending reminders' times for the user's current time zone."""
    rows = await session.execute(
        select(Reminder, cast(Decision.deadline, Date))
        .join(Decision)
        .where(Reminder.user_id == user.id)
        .with_for_update(of=Reminder)
    )
    for reminder, deadline in rows:
        due_at = get_due_time(reminder.kind, deadline, user.time_zone)
        reminder.due_at = reminder.next_attempt_at = due_at
    await session.flush()


async def discard_due_reminders(session: AsyncSession, user: User) -> None:
    await session.execute(
        delete(Reminder).where(Reminder.user_id == user.id, Reminder.due_at <= get_current_time())
    )
