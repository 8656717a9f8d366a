"""E-mail sign-in and purchases, as the app performs them."""

import re
from uuid import UUID

from sqlalchemy import delete

from firmday.integrations.mail import MailDeliveryError
from firmday.rate_limits import RateLimitCounter
from tests.support.device import Device

EMAIL = "user@example.com"


async def fail_delivery(mail):
    raise MailDeliveryError("connection refused")


def read_latest_code(mailer):
    return re.search(r"\d{6}", mailer.sent_mails[-1].text)[0]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


async def post_purchase(device, purchase_token, is_restore=True, store="app_store"):
    body = {"store": store, "purchaseToken": purchase_token, "isRestore": is_restore}
    return await device.post("/billing/verify", body)


def build_fake_purchase_token(expires_at, subscription_id="1"):
    return f"fake:{subscription_id}:{int(expires_at.timestamp() * 1000)}"


class EmailAuth:
    def __init__(self, client, mailer, session_factory):
        self.client = client
        self.mailer = mailer
        self.session_factory = session_factory

    async def post_request(self, email=EMAIL):
        return await self.client.post("/auth/email/request", json={"email": email})

    async def request_code(self, email=EMAIL):
        (await self.post_request(email)).raise_for_status()
        return read_latest_code(self.mailer)

    async def post_verify(self, code, email=EMAIL, device=None):
        body = {"email": email, "code": code}
        if device:
            return await device.post("/auth/email/verify", body)
        return await self.client.post("/auth/email/verify", json=body)

    async def sign_in(self, email=EMAIL, device=None):
        """Return the signed-in device, and reset the rate limits for the next sign-in."""
        response = await self.post_verify(await self.request_code(email), email, device)
        body = response.raise_for_status().json()
        async with self.session_factory.begin() as session:
            await session.execute(delete(RateLimitCounter))
        return Device(self.client, UUID(body["userId"]), body["token"])
