import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from firmday.accounts.email_codes import ATTEMPT_LIMIT_PER_CLIENT, SEND_LIMIT_PER_CLIENT
from firmday.accounts.models import EmailCode
from tests.support.accounts import EMAIL, build_wrong_code, fail_delivery
from tests.support.device import get_error


@pytest.fixture
def clock():
    with time_machine.travel("2027-03-01T12:00:00Z", tick=False) as traveller:
        yield traveller


async def test_dev_route_lists_the_code_mail(auth, client):
    code = await auth.request_code()
    [mail] = (await client.get("/dev/mail")).json()
    assert (mail["to"], mail["subject"]) == (EMAIL, f"{code} is your Firmday code")


async def test_request_does_not_reveal_whether_an_account_exists(auth):
    await auth.sign_in()
    known, unknown = await auth.post_request(), await auth.post_request("new@example.com")
    assert (known.status_code, known.headers) == (204, unknown.headers)


@pytest.mark.parametrize(
    "email",
    ["", "user", "user@example", "a b@example.com", "a@example.com\nBcc: b@example.com", "a" * 999],
)
async def test_rejects_an_invalid_address(auth, email):
    assert get_error(await auth.post_request(email)) == (422, "invalid_email")


async def test_rejects_an_address_with_a_lone_surrogate(device):
    response = await device.post("/auth/email/request", {"email": "user@\ud800.com"})
    assert get_error(response) == (422, "invalid_email")


async def test_stores_neither_code_nor_address_in_plain_text(auth, session_factory):
    code = await auth.request_code()
    async with session_factory() as session:
        stored = (await session.scalars(select(EmailCode))).one()
    assert stored.code_hash.startswith("$pbkdf2-sha256$")
    assert code not in stored.code_hash
    assert EMAIL.encode() not in stored.email_hash


@pytest.mark.parametrize("template", ["{} {}", " {}{}\n", "{}-{}", "{}\u00a0{}"])
async def test_accepts_a_code_with_separators(auth, template):
    code = await auth.request_code()
    assert (await auth.post_verify(template.format(code[:3], code[3:]))).status_code == 200


async def test_accepts_a_code_in_full_width_digits(auth):
    code = "".join(chr(0xFF10 + int(digit)) for digit in await auth.request_code())
    assert (await auth.post_verify(code)).status_code == 200


async def test_rejects_a_code_with_too_few_digits(auth):
    code = await auth.request_code()
    assert get_error(await auth.post_verify(code[:5])) == (400, "wrong_code")


async def test_rejects_the_code_of_another_address(auth):
    code = await auth.request_code()
    assert get_error(await auth.post_verify(code, "other@example.com")) == (400, "code_expired")


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(auth, wrong_count, expected_status):
    code = await auth.request_code()
    for _ in range(wrong_count):
        await auth.post_verify(build_wrong_code(code))
    assert (await auth.post_verify(code)).status_code == expected_status


async def test_concurrent_guesses_share_the_five_attempts(auth):
    wrong_code = build_wrong_code(await auth.request_code())
    responses = await asyncio.gather(*(auth.post_verify(wrong_code) for _ in range(8)))
    actual = sorted(response.json()["code"] for response in responses)
    assert actual == ["code_expired"] * 3 + ["wrong_code"] * 5


async def test_code_works_once_under_concurrent_requests(auth):
    code = await auth.request_code()
    responses = await asyncio.gather(*(auth.post_verify(code) for _ in range(3)))
    assert sorted(response.status_code for response in responses) == [200, 400, 400]


@pytest.mark.parametrize(("age_seconds", "expected_code"), [(599, None), (600, "code_expired")])
async def test_code_lasts_ten_minutes(auth, clock, age_seconds, expected_code):
    code = await auth.request_code()
    clock.shift(age_seconds)
    assert (await auth.post_verify(code)).json().get("code") == expected_code


async def test_resend_within_a_minute_is_limited(auth, clock):
    await auth.request_code()
    clock.shift(45)
    response = await auth.post_request(EMAIL.upper())
    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "15"


async def test_resend_restores_the_attempts(auth, clock):
    wrong_code = build_wrong_code(await auth.request_code())
    for _ in range(5):
        await auth.post_verify(wrong_code)
    clock.shift(60)
    assert (await auth.post_verify(await auth.request_code())).status_code == 200


@pytest.mark.parametrize(
    ("send_count", "interval"), [(5, timedelta(minutes=1)), (15, timedelta(hours=1))]
)
async def test_sends_per_address_are_limited(auth, clock, send_count, interval):
    for _ in range(send_count):
        await auth.request_code()
        clock.shift(interval)
    assert get_error(await auth.post_request()) == (429, "rate_limited")


async def test_sends_per_client_address_are_limited(auth):
    for index in range(SEND_LIMIT_PER_CLIENT.max_requests):
        await auth.request_code(f"user{index}@example.com")
    assert get_error(await auth.post_request()) == (429, "rate_limited")


async def test_attempts_per_client_address_are_limited(auth):
    for _ in range(ATTEMPT_LIMIT_PER_CLIENT.max_requests):
        await auth.post_verify("123456")
    assert get_error(await auth.post_verify("123456")) == (429, "rate_limited")


async def test_reports_a_mail_failure(auth, monkeypatch):
    monkeypatch.setattr(auth.mailer, "send_mail", fail_delivery)
    assert get_error(await auth.post_request()) == (503, "mail_unavailable")


async def test_failed_mail_can_be_retried_at_once(auth, monkeypatch):
    monkeypatch.setattr(auth.mailer, "send_mail", fail_delivery)
    await auth.post_request()
    monkeypatch.undo()
    assert (await auth.post_request()).status_code == 204


async def test_failed_mail_leaves_the_previous_code_valid(auth, clock, monkeypatch):
    code = await auth.request_code()
    clock.shift(60)
    monkeypatch.setattr(auth.mailer, "send_mail", fail_delivery)
    await auth.post_request()
    assert (await auth.post_verify(code)).status_code == 200
