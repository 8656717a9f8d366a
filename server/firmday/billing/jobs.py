import asyncio
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from firmday.billing.models import Subscription
from firmday.billing.service import recheck_subscription
from firmday.clock import get_current_time
from firmday.database import SessionFactory
from firmday.integrations.container import Integrations
from firmday.scheduling import PeriodicJob

BATCH_SIZE = 10
# A claimed subscription is due again after this delay unless the store answers.
RETRY_DELAY = timedelta(minutes=10)
# A run claims no batch after this time, so that a slow store does not delay other jobs.
RUN_TIME_LIMIT = timedelta(seconds=30)


async def claim_due_subscriptions(session_factory: SessionFactory) -> Sequence[Subscription]:
    now = get_current_time()
    async with session_factory.begin() as session:
        result = await session.scalars(
            select(Subscription)
            .where(Subscription.next_check_at <= now)
            .order_by(Subscription.next_check_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        subscriptions = result.all()
        for subscription in subscriptions:
            subscription.next_check_at = now + RETRY_DELAY
    return subscriptions


async def recheck_subscriptions(
    session_factory: SessionFactory, integrations: Integrations
) -> None:
    async def recheck_in_session(subscription: Subscription) -> None:
        async with session_factory() as session:
            await recheck_subscription(session, integrations, subscription)

    deadline = get_current_time() + RUN_TIME_LIMIT
    while get_current_time() < deadline:
        subscriptions = await claim_due_subscriptions(session_factory)
        if not subscriptions:
            return
        await asyncio.gather(*map(recheck_in_session, subscriptions))


JOBS = [PeriodicJob(recheck_subscriptions, timedelta(minutes=1))]
