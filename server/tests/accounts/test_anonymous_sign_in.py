import asyncio
import secrets
from datetime import timedelta
from uuid import uuid4

import httpx2
import pytest
import time_machine
from jose import jwt
from pydantic import SecretStr
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from firmday.accounts.errors import InvalidTokenError
from firmday.accounts.tokens import encode_token, verify_token
from tests.support.device import get_error

PROXY = "10.0.0.1"


def build_sign_in(install_secret=None, time_zone="UTC"):
    return {"installSecret": install_secret or secrets.token_hex(32), "timeZone": time_zone}


@pytest.fixture
def sign_up_from(app, settings):
    """A function that returns the status of an in-process sign-up. The limit is one an hour."""
    settings.sign_ups_per_hour = 1
    proxied_app = ProxyHeadersMiddleware(app, trusted_hosts=PROXY)

    async def sign_up_from(peer, forwarded_for=None, install_secret=None):
        transport = httpx2.ASGITransport(proxied_app, client=(peer, 50000))
        headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
        async with httpx2.AsyncClient(transport=transport, base_url="http://test") as client:
            body = build_sign_in(install_secret)
            return (await client.post("/auth/anonymous", json=body, headers=headers)).status_code

    return sign_up_from


async def test_concurrent_requests_with_one_secret_give_one_user(client):
    body = build_sign_in()
    responses = await asyncio.gather(*(client.post("/auth/anonymous", json=body) for _ in range(5)))
    assert len({response.json()["userId"] for response in responses}) == 1


async def test_different_secrets_give_different_users(device, other_device):
    assert device.user_id != other_device.user_id


@pytest.mark.parametrize("fields", [{"install_secret": "short"}, {"time_zone": "Mars/Olympus"}])
async def test_rejects_an_invalid_field(client, fields):
    response = await client.post("/auth/anonymous", json=build_sign_in(**fields))
    assert get_error(response) == (422, "invalid_request")


async def test_allows_100_sign_ups_an_hour(client):
    responses = [await client.post("/auth/anonymous", json=build_sign_in()) for _ in range(101)]
    assert [response.status_code for response in responses] == [200] * 100 + [429]


async def test_sign_up_limit_resets_after_an_hour(sign_up_from):
    await sign_up_from("192.0.2.1")
    with time_machine.travel(timedelta(hours=1)):
        assert await sign_up_from("192.0.2.1") == 200


async def test_existing_user_signs_in_past_the_limit(sign_up_from):
    await sign_up_from("192.0.2.1", install_secret="ab" * 32)
    assert await sign_up_from("192.0.2.1", install_secret="ab" * 32) == 200


@pytest.mark.parametrize(
    ("first", "second", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_clients_behind_a_trusted_proxy_are_counted_by_address_or_ipv6_network(
    sign_up_from, first, second, expected_status
):
    await sign_up_from(PROXY, first)
    assert await sign_up_from(PROXY, second) == expected_status


async def test_forwarded_address_from_an_untrusted_peer_is_ignored(sign_up_from):
    await sign_up_from("192.0.2.1", "198.51.100.1")
    assert await sign_up_from("192.0.2.1", "198.51.100.2") == 429


async def test_address_that_a_client_prepends_through_the_proxy_is_ignored(sign_up_from):
    await sign_up_from(PROXY, "198.51.100.1, 192.0.2.1")
    assert await sign_up_from(PROXY, "198.51.100.2, 192.0.2.1") == 429


async def test_token_expires_after_180_days(device):
    with time_machine.travel(timedelta(days=180, minutes=1)):
        assert get_error(await device.post("/auth/refresh")) == (401, "invalid_token")


async def test_token_expires_after_it_was_accepted(device):
    await device.get_user()
    with time_machine.travel(timedelta(days=180, minutes=1)):
        assert get_error(await device.post("/auth/refresh")) == (401, "invalid_token")


def test_accepted_token_is_rejected_with_another_secret():
    token = encode_token(uuid4(), SecretStr("a" * 32))
    verify_token(token, SecretStr("a" * 32))
    with pytest.raises(InvalidTokenError):
        verify_token(token, SecretStr("b" * 32))


async def test_refreshed_token_outlasts_the_first(device):
    with time_machine.travel(timedelta(days=179)) as traveller:
        device.token = (await device.post("/auth/refresh")).json()["token"]
        traveller.shift(timedelta(days=179))
        assert (await device.get_user())["id"] == str(device.user_id)


async def test_rejects_a_token_signed_with_another_secret(device):
    device.token = encode_token(device.user_id, SecretStr("x" * 32))
    assert get_error(await device.post("/auth/refresh")) == (401, "invalid_token")


async def test_rejects_a_token_without_an_expiry(device, settings):
    claims = {"sub": str(device.user_id)}
    device.token = jwt.encode(claims, settings.token_secret.get_secret_value())
    assert get_error(await device.post("/auth/refresh")) == (401, "invalid_token")


async def test_refresh_requires_a_token(client):
    assert get_error(await client.post("/auth/refresh")) == (401, "invalid_token")
