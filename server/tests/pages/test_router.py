import re

import pytest

from tests.support.accounts import (
    EMAIL,
    EmailAuth,
    build_wrong_code,
    fail_delivery,
    read_latest_code,
)
from tests.support.device import get_error

PATHS = ["/privacy", "/terms", "/delete-account"]


@pytest.fixture
def auth(client, integrations, session_factory):
    return EmailAuth(client, integrations.mailer, session_factory)


async def post_email(client, email=EMAIL):
    return await client.post("/delete-account", data={"email": email})


async def post_code(client, code):
    return await client.post("/delete-account/confirm", data={"email": EMAIL, "code": code})


@pytest.fixture
async def account(auth):
    return await auth.sign_in()


@pytest.fixture
async def code(client, integrations, account):
    """A deletion code for `account`."""
    await post_email(client, f" {EMAIL.upper()} ")
    return read_latest_code(integrations.mailer)


@pytest.mark.parametrize("path", PATHS)
async def test_page_and_its_local_links_load(client, path):
    page = (await client.get(path)).raise_for_status()
    links = re.findall(r'(?:href|src)="(/[^"]*)"', page.text)
    assert {(await client.get(link)).status_code for link in links} == {200}


async def test_pages_are_not_in_the_api_schema(app):
    assert set(PATHS).isdisjoint(app.openapi()["paths"])


async def test_correct_code_deletes_the_account(client, account, code):
    assert "Your account is deleted" in (await post_code(client, code)).text
    assert get_error(await account.request("GET", "/sync")) == (401, "account_deleted")


async def test_wrong_code_keeps_the_account(client, account, code):
    assert "That code isn't right" in (await post_code(client, build_wrong_code(code))).text
    assert (await account.get_user())["email"] == EMAIL


async def test_sign_in_code_does_not_delete(client, auth, account):
    page = await post_code(client, await auth.request_code())
    assert "That code no longer works" in page.text


async def test_deletion_code_does_not_sign_in(auth, code):
    assert get_error(await auth.post_verify(code)) == (400, "code_expired")


async def test_says_after_the_code_that_no_account_exists(client, integrations):
    await post_email(client)
    page = await post_code(client, read_latest_code(integrations.mailer))
    assert "No account found" in page.text


async def test_code_form_does_not_reveal_whether_an_account_exists(client, account):
    known, unknown = await post_email(client), await post_email(client, "new@example.com")
    assert known.text == unknown.text.replace("new@example.com", EMAIL)


async def test_reloading_keeps_the_code_form_and_names_the_wait(client, code):
    page = await post_email(client)
    assert 'name="code"' in page.text
    assert "1 minute." in page.text


async def test_invalid_address_is_shown_back_escaped(client):
    page = await post_email(client, '"><script>')
    assert 'value="&#34;&gt;&lt;script&gt;"' in page.text


async def test_empty_form_names_the_problem(client):
    assert "doesn't look like an e-mail address" in (await post_email(client, "")).text


async def test_mail_failure_is_explained(client, integrations, monkeypatch):
    monkeypatch.setattr(integrations.mailer, "send_mail", fail_delivery)
    assert "We couldn't send the e-mail" in (await post_email(client)).text
