import pytest

from tests.support.accounts import EMAIL
from tests.support.builders import create_draft


async def test_new_address_links_the_anonymous_user(auth, device):
    await auth.sign_in(device=device)
    user = await device.get_user()
    assert (user["email"], user["isAnonymous"]) == (EMAIL, False)


async def test_link_reaches_a_device_that_has_already_synced(auth, device):
    cursor = (await device.pull())["cursor"]
    await auth.sign_in(device=device)
    assert (await device.pull(cursor))["changes"]["user"]["email"] == EMAIL


async def test_install_secret_no_longer_opens_a_linked_account(auth, client):
    body = {"installSecret": "ab" * 32, "timeZone": "UTC"}
    before = (await client.post("/auth/anonymous", json=body)).json()
    client.headers["Authorization"] = f"Bearer {before['token']}"
    linked = await auth.sign_in()
    after = (await client.post("/auth/anonymous", json=body)).json()
    assert before["userId"] == str(linked.user_id) != after["userId"]


async def test_new_address_without_a_token_reports_a_new_account(auth):
    response = await auth.post_verify(await auth.request_code())
    assert response.json()["isNewAccount"] is True


async def test_known_address_reports_an_existing_account(auth):
    await auth.sign_in()
    response = await auth.post_verify(await auth.request_code())
    assert response.json()["isNewAccount"] is False


async def test_new_account_syncs_its_user_record(auth):
    account = await auth.sign_in()
    assert (await account.get_user())["email"] == EMAIL


async def test_case_and_spaces_in_the_address_give_the_same_user(auth, device):
    await auth.sign_in("User@Example.com", device)
    assert (await auth.sign_in(" user@example.com ")).user_id == device.user_id


async def test_sign_in_after_a_reinstall_finds_every_decision(
    auth, device, other_device, session_factory
):
    expected_ids = [await create_draft(session_factory, device) for _ in range(4)]
    await auth.sign_in(device=device)
    changes = (await (await auth.sign_in(device=other_device)).pull())["changes"]
    assert [decision["id"] for decision in changes["decisions"]] == expected_ids
    assert changes["deletedDecisionIds"] == []


@pytest.mark.parametrize("has_account", [True, False])
async def test_linked_user_is_neither_merged_nor_relinked(
    auth, device, session_factory, has_account
):
    await create_draft(session_factory, device)
    await auth.sign_in(device=device)
    if has_account:
        await auth.sign_in("second@example.com")
    expected = await device.pull()
    second_account = await auth.sign_in("second@example.com", device)
    assert second_account.user_id != device.user_id
    assert await device.pull() == expected


async def test_linked_user_can_sign_in_to_the_same_account_again(auth, device):
    await auth.sign_in(device=device)
    assert (await auth.sign_in(device=device)).user_id == device.user_id


async def test_malformed_token_does_not_block_sign_in(auth, device):
    account = await auth.sign_in()
    device.token = "malformed"
    assert (await auth.sign_in(device=device)).user_id == account.user_id


async def test_token_of_a_deleted_user_does_not_block_sign_in(auth, device):
    account = await auth.sign_in()
    await device.request("DELETE", "/account")
    assert (await auth.sign_in(device=device)).user_id == account.user_id
