import asyncio
from datetime import timedelta

import pytest

from firmday.billing.service import VERIFY_LIMIT_PER_USER
from firmday.integrations.stores import PurchaseRejectedError, StoreRequestError
from tests.support.accounts import post_purchase
from tests.support.device import get_error


async def list_pro_flags(*devices):
    return [(await device.get_user())["isPro"] for device in devices]


@pytest.fixture(autouse=True)
def active_subscription(store):
    store.set_subscription("a")


async def test_verified_purchase_grants_pro_until_the_stores_expiry(device):
    response = await post_purchase(device, "a")
    assert response.json() == {"isPro": True, "proExpiresAt": "2027-03-31T12:00:00Z"}


async def test_pro_reaches_a_device_that_has_already_synced(device):
    cursor = (await device.pull())["cursor"]
    await post_purchase(device, "a")
    assert (await device.pull(cursor))["changes"]["user"]["isPro"] is True


async def test_repeated_verification_changes_no_version(device):
    await post_purchase(device, "a")
    cursor = (await device.pull())["cursor"]
    await post_purchase(device, "a")
    assert (await device.pull())["cursor"] == cursor


async def test_background_verification_completes_an_interrupted_purchase(device):
    assert (await post_purchase(device, "a", is_restore=False)).json()["isPro"] is True


async def test_inactive_subscription_grants_no_pro(device, store):
    store.set_subscription("a", remaining=None)
    assert (await post_purchase(device, "a")).json()["isPro"] is False


async def test_expired_subscription_does_not_end_an_active_one(device, store):
    store.set_subscription("b", remaining=None)
    await post_purchase(device, "a")
    assert (await post_purchase(device, "b")).json()["isPro"] is True


async def test_restore_moves_the_subscription(device, other_device):
    await post_purchase(device, "a")
    await post_purchase(other_device, "a", is_restore=True)
    assert await list_pro_flags(device, other_device) == [False, True]


async def test_background_verification_does_not_move_the_subscription(device, other_device):
    await post_purchase(device, "a")
    await post_purchase(other_device, "a", is_restore=False)
    assert await list_pro_flags(device, other_device) == [True, False]


@pytest.mark.parametrize("is_restore", [True, False])
async def test_concurrent_verifications_leave_one_owner(device, other_device, is_restore):
    devices = [device, other_device]
    responses = await asyncio.gather(
        *(post_purchase(item, "a", is_restore) for item in devices * 3)
    )
    assert {response.status_code for response in responses} == {200}
    assert sorted(await list_pro_flags(*devices)) == [False, True]


async def test_subscription_of_a_deleted_account_can_be_restored(device, other_device):
    await post_purchase(device, "a")
    await device.request("DELETE", "/account")
    assert (await post_purchase(other_device, "a")).json()["isPro"] is True


async def test_replacement_ends_the_earlier_subscription(device, other_device, store):
    store.set_subscription("b", replaced_id="a")
    await post_purchase(device, "a")
    await post_purchase(other_device, "b")
    assert await list_pro_flags(device, other_device) == [False, True]


async def test_background_replacement_stays_with_the_earlier_owner(device, other_device, store):
    store.set_subscription("b", replaced_id="a")
    await post_purchase(device, "a")
    await post_purchase(other_device, "b", is_restore=False)
    assert await list_pro_flags(device, other_device) == [True, False]


async def test_replaced_subscription_cannot_be_restored(device, other_device, store):
    store.set_subscription("b", replaced_id="a")
    await post_purchase(device, "b")
    assert (await post_purchase(other_device, "a")).json()["isPro"] is False


async def test_pending_replacement_leaves_the_earlier_subscription(device, store):
    store.set_subscription("b", remaining=None, replaced_id="a")
    await post_purchase(device, "a")
    assert (await post_purchase(device, "b")).json()["isPro"] is True


async def test_reports_a_rejected_purchase(device, store):
    store.answers["a"] = PurchaseRejectedError("unknown")
    assert get_error(await post_purchase(device, "a")) == (400, "invalid_purchase")


async def test_outage_is_reported_and_keeps_pro(device, store):
    await post_purchase(device, "a")
    store.answers["a"] = StoreRequestError("timeout")
    assert get_error(await post_purchase(device, "a")) == (503, "store_unavailable")
    assert await list_pro_flags(device) == [True]


async def test_unconfigured_store_is_unavailable(device):
    response = await post_purchase(device, "a", store="google_play")
    assert get_error(response) == (503, "store_unavailable")


@pytest.mark.parametrize("purchase_token", ["", "a\0", "\ud800", "a" * 2001], ids=range(4))
async def test_rejects_a_malformed_token(device, purchase_token):
    assert get_error(await post_purchase(device, purchase_token)) == (422, "invalid_request")


async def test_verifications_per_user_are_limited(device):
    for _ in range(VERIFY_LIMIT_PER_USER.max_requests):
        (await post_purchase(device, "a")).raise_for_status()
    assert get_error(await post_purchase(device, "a")) == (429, "rate_limited")


async def test_pro_lapses_at_the_expiry(device, clock):
    await post_purchase(device, "a")
    clock.shift(timedelta(days=30))
    assert await list_pro_flags(device) == [False]
