import pytest

from dev.fakes.store import FakeStore
from firmday.integrations.stores import PurchaseRejectedError


async def test_token_names_the_subscription_and_its_expiry():
    subscription = await FakeStore().verify_purchase("fake:7:1800000000000")
    assert (subscription.id, subscription.entitled_until.timestamp()) == ("7", 1_800_000_000)


async def test_rejects_a_token_of_another_form():
    with pytest.raises(PurchaseRejectedError):
        await FakeStore().verify_purchase("2000000123456789")
