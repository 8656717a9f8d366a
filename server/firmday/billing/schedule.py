"""When a subscription is next checked with its store."""

from datetime import datetime, timedelta

MIN_CHECK_INTERVAL = timedelta(minutes=5)
MAX_CHECK_INTERVAL = timedelta(days=1)
# The last check before the expiry, which finds an early renewal or an outage in time.
RENEWAL_LEAD_TIME = timedelta(minutes=30)
# Both stores stop retrying a failed payment within 60 days.
RECOVERY_PERIOD = timedelta(days=60)


def compute_next_check(expires_at: datetime, now: datetime) -> datetime | None:
    """Check daily, shortly before and at the expiry, then at doubling intervals up to daily."""
    if now < expires_at - RENEWAL_LEAD_TIME:
        return min(now + MAX_CHECK_INTERVAL, expires_at - RENEWAL_LEAD_TIME)
    if now < expires_at:
        return expires_at
    if now < expires_at + RECOVERY_PERIOD:
        return now + min(max(now - expires_at, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
    return None
