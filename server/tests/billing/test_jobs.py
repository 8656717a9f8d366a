import asyncio
from datetime import datetime, timedelta

import pytest

from firmday.billing.jobs import BATCH_SIZE, recheck_subscriptions
from firmday.integrations.stores import PurchaseRejectedError, StoreRequestError
from tests.support.accounts import post_purchase

PERIOD = timedelta(days=30)
OUTAGE = StoreRequestError("timeout")


async def get_pro_expiry(device):
    return datetime.fromisoformat((await device.get_user())["proExpiresAt"])


@pytest.fixture
async def expires_at(device, store):
    """The expiry of the device's renewing subscription "a"."""
    expires_at = store.set_subscription("a", PERIOD)
    await post_purchase(device, "a")
    return expires_at


@pytest.fixture
def run_job_after(session_factory, integrations, clock):
    async def run_job_after(delay):
        clock.shift(delay)
        await recheck_subscriptions(session_factory, integrations)

    return run_job_after


async def test_subscription_is_not_checked_before_it_is_due(store, expires_at, run_job_after):
    await run_job_after(timedelta(hours=23))
    assert store.request_count == 1


async def test_renewal_extends_pro(device, store, expires_at, run_job_after):
    expected = store.set_subscription("a", 2 * PERIOD)
    await run_job_after(PERIOD)
    assert await get_pro_expiry(device) == expected


async def test_refund_ends_pro_within_a_day(device, store, expires_at, run_job_after):
    store.set_subscription("a", remaining=None)
    await run_job_after(timedelta(days=1))
    assert (await device.get_user())["isPro"] is False


async def test_recovered_payment_restores_pro(device, store, expires_at, run_job_after):
    store.set_subscription("a", remaining=None)
    await run_job_after(PERIOD + timedelta(days=10))
    expected = store.set_subscription("a", PERIOD)
    await run_job_after(timedelta(days=1))
    assert await get_pro_expiry(device) == expected


async def test_purchase_during_a_recheck_keeps_pro(device, store, expires_at, run_job_after):
    store.set_subscription("a", remaining=None)

    async def answer_after_purchase(purchase_token):
        del store.verify_purchase
        expired_state = store.answers[purchase_token]
        store.set_subscription("a", PERIOD)
        await post_purchase(device, "a")
        return expired_state

    store.verify_purchase = answer_after_purchase
    await run_job_after(PERIOD)
    assert (await device.get_user())["isPro"] is True


async def test_outage_mid_period_changes_nothing(device, store, expires_at, run_job_after):
    store.answers["a"] = OUTAGE
    await run_job_after(timedelta(days=1))
    assert await get_pro_expiry(device) == expires_at


async def test_outage_at_renewal_adds_three_days_at_most(device, store, expires_at, run_job_after):
    store.answers["a"] = OUTAGE
    await run_job_after(PERIOD - timedelta(minutes=30))
    assert await get_pro_expiry(device) == expires_at + timedelta(days=3)
    await run_job_after(timedelta(days=2))
    assert await get_pro_expiry(device) == expires_at + timedelta(days=3)


async def test_outage_does_not_extend_a_cancelled_subscription(device, store, run_job_after):
    expected = store.set_subscription("a", PERIOD, will_renew=False)
    await post_purchase(device, "a")
    store.answers["a"] = OUTAGE
    await run_job_after(PERIOD)
    assert await get_pro_expiry(device) == expected


async def test_answer_after_an_outage_ends_the_extension(device, store, expires_at, run_job_after):
    store.answers["a"] = OUTAGE
    await run_job_after(PERIOD)
    store.set_subscription("a", remaining=None)
    await run_job_after(timedelta(minutes=10))
    assert await get_pro_expiry(device) == expires_at


async def test_rejected_token_keeps_the_paid_period(device, store, expires_at, run_job_after):
    store.answers["a"] = PurchaseRejectedError("unknown")
    await run_job_after(timedelta(days=1))
    assert await get_pro_expiry(device) == expires_at


async def test_answer_about_another_subscription_keeps_the_daily_schedule(
    store, expires_at, run_job_after
):
    store.set_subscription("b")
    store.answers["a"] = store.answers["b"]
    await run_job_after(timedelta(days=1))
    await run_job_after(timedelta(hours=1))
    assert store.request_count == 2


async def test_failed_acknowledgement_is_retried_in_five_minutes(device, store, run_job_after):
    store.set_subscription("a", needs_acknowledgement=True)
    await post_purchase(device, "a")
    await run_job_after(timedelta(minutes=5))
    assert store.request_count == 2


async def test_two_workers_check_each_subscription_once(device, store, clock, run_job_after):
    subscription_count = 2 * BATCH_SIZE + 1
    for token in map(str, range(subscription_count)):
        store.set_subscription(token)
        await post_purchase(device, token)
    clock.shift(timedelta(days=1))
    await asyncio.gather(run_job_after(0), run_job_after(0))
    assert store.request_count == 2 * subscription_count


async def test_dev_expiry_is_not_undone_by_a_recheck(device, expires_at, run_job_after):
    await device.post("/dev/billing/expire")
    await run_job_after(timedelta(days=1))
    assert (await device.get_user())["isPro"] is False
