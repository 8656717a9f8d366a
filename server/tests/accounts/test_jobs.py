from datetime import timedelta

import time_machine
from sqlalchemy import func, select

from firmday.accounts.jobs import purge_expired_codes, purge_expired_counters
from firmday.accounts.models import EmailCode
from firmday.rate_limits import RateLimitCounter


async def count_rows(session_factory, model):
    async with session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def test_purges_only_expired_codes(auth, session_factory, integrations):
    await auth.request_code("earlier@example.com")
    with time_machine.travel(timedelta(minutes=10)):
        await auth.request_code("later@example.com")
        await purge_expired_codes(session_factory, integrations)
    assert await count_rows(session_factory, EmailCode) == 1


async def test_purges_all_counters_but_the_daily_one(auth, session_factory, integrations):
    await auth.request_code()
    with time_machine.travel(timedelta(hours=1)):
        await purge_expired_counters(session_factory, integrations)
    assert await count_rows(session_factory, RateLimitCounter) == 1


async def test_purge_skips_locked_counters(auth, connection, session_factory, integrations):
    await auth.request_code()
    expected = await count_rows(session_factory, RateLimitCounter)
    with time_machine.travel(timedelta(days=2)), connection.transaction():
        connection.execute("SELECT FROM rate_limit_counters FOR UPDATE")
        await purge_expired_counters(session_factory, integrations)
    assert await count_rows(session_factory, RateLimitCounter) == expected
