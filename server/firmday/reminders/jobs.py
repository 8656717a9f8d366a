"""Sends due reminders.

A batch stays locked until its results are committed. Other workers skip it, and a killed worker
releases it for the next scan.
"""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.models import User
from firmday.clock import get_current_time
from firmday.database import SessionFactory
from firmday.integrations.container import Integrations
from firmday.integrations.push import Push, PushResult, PushSender
from firmday.reminders.models import Reminder, ReminderKind
from firmday.reminders.push_tokens import clear_push_token
from firmday.scheduling import PeriodicJob

BATCH_SIZE = 100
# Shorter than the time between a lock's two reminders, so only the latest one survives an outage.
MAX_LATENESS = timedelta(hours=12)
# The delay that APNs asks for after a server error.
RETRY_DELAY = timedelta(minutes=15)
TEXTS = {
    ReminderKind.DAY_BEFORE: (
        "Your deadline is tomorrow",
        "One day left on a decision you locked. Finish its tasks, then log the outcome.",
    ),
    ReminderKind.DEADLINE: (
        "Time to log the outcome",
        "A decision you locked has reached its deadline. How did it go?",
    ),
}


async def send_due_reminders(session_factory: SessionFactory, integrations: Integrations) -> None:
    while True:
        async with session_factory.begin() as session:
            pushes = await lock_due_reminders(session, get_current_time())
            if not pushes:
                return
            dead_tokens = await send_batch(session, pushes, integrations.push_sender)
        # Sync locks a user before its reminders, so no user is locked while reminders are.
        for token in dead_tokens:
            async with session_factory.begin() as session:
                await clear_push_token(session, token)


async def lock_due_reminders(session: AsyncSession, now: datetime) -> dict[Reminder, Push | None]:
    """Return a batch of due reminders, each with its push, or None when it must be skipped."""
    rows = await session.execute(
        select(Reminder, User.push_token, User.notifications_on)
        .join(User, User.id == Reminder.user_id)
        .where(Reminder.next_attempt_at <= now)
        .order_by(Reminder.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=Reminder, skip_locked=True)
    )
    return {
        reminder: build_push(reminder, token)
        if token and notifications_on and now - reminder.due_at <= MAX_LATENESS
        else None
        for reminder, token, notifications_on in rows
    }


def build_push(reminder: Reminder, device_token: str) -> Push:
    title, body = TEXTS[reminder.kind]
    return Push(
        device_token=device_token,
        title=title,
        body=body,
        decision_id=reminder.decision_id,
        collapse_id=f"{reminder.decision_id}:{reminder.kind}",
        expires_at=reminder.due_at + MAX_LATENESS,
    )


async def send_batch(
    session: AsyncSession, batch: dict[Reminder, Push | None], sender: PushSender | None
) -> set[str]:
    """Delete each reminder in `batch` unless it needs a retry, and return the dead tokens."""
    pushes = {reminder: push for reminder, push in batch.items() if push}
    results: dict[Reminder, PushResult] = {}
    if sender and pushes:
        results = dict(zip(pushes, await sender.send_pushes(list(pushes.values())), strict=True))
    for reminder in batch:
        if results.get(reminder) is PushResult.TEMPORARY_FAILURE:
            reminder.next_attempt_at = get_current_time() + RETRY_DELAY
        else:
            await session.delete(reminder)
    return {
        pushes[reminder].device_token
        for reminder, result in results.items()
        if result is PushResult.DEAD_TOKEN
    }


JOBS = [PeriodicJob(send_due_reminders, timedelta(minutes=1))]
