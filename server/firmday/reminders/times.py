"""When reminders are due. The app has the same rule; `contract/` holds the cases that both run."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from firmday.reminders.models import ReminderKind

DEADLINE_TIME = time(23, 59)
LEAD_TIMES = {ReminderKind.DAY_BEFORE: timedelta(hours=24), ReminderKind.DEADLINE: timedelta()}


def get_due_time(kind: ReminderKind, deadline: date, time_zone: str | None) -> datetime:
    local_end = datetime.combine(deadline, DEADLINE_TIME, ZoneInfo(time_zone or "UTC"))
    # Subtracting in UTC keeps the lead time exact across a daylight saving change.
    return local_end.astimezone(UTC) - LEAD_TIMES[kind]


def get_future_due_times(
    deadline: date, time_zone: str | None, now: datetime
) -> dict[ReminderKind, datetime]:
    due_times = {kind: get_due_time(kind, deadline, time_zone) for kind in ReminderKind}
    return {kind: due_at for kind, due_at in due_times.items() if due_at > now}
