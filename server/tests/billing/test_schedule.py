from datetime import UTC, datetime, timedelta

import pytest

from firmday.billing.schedule import compute_next_check

NOW = datetime(2027, 3, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("remaining", "expected_delay"),
    [
        (timedelta(days=30), timedelta(days=1)),
        (timedelta(hours=2), timedelta(minutes=90)),
        (timedelta(minutes=30), timedelta(minutes=30)),
        (timedelta(0), timedelta(minutes=5)),
        (timedelta(hours=-2), timedelta(hours=2)),
        (timedelta(days=-59), timedelta(days=1)),
    ],
)
def test_checks_are_most_frequent_around_the_expiry(remaining, expected_delay):
    assert compute_next_check(NOW + remaining, NOW) == NOW + expected_delay


def test_checks_stop_sixty_days_after_the_expiry():
    assert compute_next_check(NOW - timedelta(days=60), NOW) is None
