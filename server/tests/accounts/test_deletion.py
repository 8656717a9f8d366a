import pytest

from firmday.accounts.email_codes import hash_email
from tests.support.accounts import EMAIL
from tests.support.device import get_error
from tests.support.populated_user import count_rows_containing, list_user_tables, populate_user


async def delete_account(device):
    (await device.request("DELETE", "/account")).raise_for_status()


async def test_no_table_keeps_anything_but_the_tombstone(auth, device, session_factory):
    await populate_user(device)
    await auth.sign_in(device=device)
    await auth.request_code()
    assert set(await count_rows_containing(session_factory, device.user_id)) >= list_user_tables()

    await delete_account(device)

    assert await count_rows_containing(session_factory, device.user_id) == {"deleted_users": 1}
    assert await count_rows_containing(session_factory, EMAIL) == {}
    assert await count_rows_containing(session_factory, hash_email(EMAIL).hex()) == {}


async def test_other_users_keep_their_data(device, other_device):
    await populate_user(other_device)
    expected = await other_device.pull()
    await delete_account(device)
    assert await other_device.pull() == expected


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/sync"), ("POST", "/auth/refresh"), ("DELETE", "/account")]
)
async def test_other_devices_learn_of_the_deletion(auth, device, method, path):
    await auth.sign_in(device=device)
    second_device = await auth.sign_in()
    await delete_account(device)
    assert get_error(await second_device.request(method, path)) == (401, "account_deleted")


async def test_same_address_then_finds_no_data(auth, device):
    await populate_user(device)
    await auth.sign_in(device=device)
    await delete_account(device)
    changes = (await (await auth.sign_in()).pull())["changes"]
    assert (changes["decisions"], changes["messages"], changes["user"]["isPro"]) == ([], [], False)


async def test_deletion_requires_a_token(client):
    assert get_error(await client.delete("/account")) == (401, "invalid_token")
