"""Reads and acknowledges subscriptions through the Google Play Developer API."""

import logging
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote

import httpx2
from jose import jwt
from pydantic import AwareDatetime, Field, SecretStr
from pydantic_settings import SettingsConfigDict

from firmday.clock import get_current_time
from firmday.integrations.private_keys import require_private_key
from firmday.integrations.store_http import open_store_client
from firmday.integrations.stores import (
    APP_ID,
    PRODUCT_ID,
    PurchaseRejectedError,
    StoreRequestError,
    StoreSubscription,
)
from firmday.schemas import Schema
from firmday.settings import EnvironmentSettings

logger = logging.getLogger(__name__)

ALGORITHM = "RS256"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
TOKEN_RENEWAL_MARGIN = timedelta(minutes=5)
REJECTION_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


class GooglePlaySettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_")

    client_email: str
    private_key: Annotated[SecretStr, require_private_key(ALGORITHM)]
    api_url: str = "https://androidpublisher.googleapis.com"
    token_url: str = "https://oauth2.googleapis.com/token"
    # Applies to the read and to the acknowledgement separately.
    timeout_seconds: float = Field(default=12, gt=0)


class TokenResponse(Schema):
    access_token: str
    expires_in: int


class AutoRenewingPlan(Schema):
    auto_renew_enabled: bool = False


class LineItem(Schema):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class SubscriptionPurchase(Schema):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None


class GooglePlayClient:
    def __init__(self, settings: GooglePlaySettings) -> None:
        self.settings = settings
        self.access_token: str | None = None
        self.access_token_expires_at = get_current_time()

    async def verify_purchase(self, purchase_token: str) -> StoreSubscription:
        """Also acknowledge a paid purchase, which Play refunds after 3 days otherwise."""
        purchase = await self.fetch_purchase(purchase_token)
        item = next((item for item in purchase.line_items if item.product_id == PRODUCT_ID), None)
        if item is None:
            raise PurchaseRejectedError(f"the purchase is not {PRODUCT_ID}")
        is_entitled = purchase.subscription_state in ENTITLED_STATES
        needs_acknowledgement = False
        if is_entitled and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            try:
                await self.acknowledge_purchase(purchase_token)
            except StoreRequestError as error:
                logger.warning("google_play acknowledgement failed: %s", error)
                needs_acknowledgement = True
        return StoreSubscription(
            id=purchase_token,
            entitled_until=item.expiry_time if is_entitled else None,
            will_renew=item.auto_renewing_plan.auto_renew_enabled,
            replaced_id=purchase.linked_purchase_token,
            needs_acknowledgement=needs_acknowledgement,
        )

    async def fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        path = f"subscriptionsv2/tokens/{encode_path_segment(purchase_token)}"
        async with open_store_client(self.settings.timeout_seconds) as client:
            response = await self.send_request(client, "GET", path)
            if response.status_code in REJECTION_STATUSES:
                raise PurchaseRejectedError(
                    f"Google Play rejected purchaseToken with status {response.status_code}"
                )
            return SubscriptionPurchase.model_validate_json(response.raise_for_status().content)

    async def acknowledge_purchase(self, purchase_token: str) -> None:
        token_segment = encode_path_segment(purchase_token)
        path = f"subscriptions/{PRODUCT_ID}/tokens/{token_segment}:acknowledge"
        async with open_store_client(self.settings.timeout_seconds) as client:
            (await self.send_request(client, "POST", path, body={})).raise_for_status()

    async def send_request(
        self, client: httpx2.AsyncClient, method: str, path: str, body: object = None
    ) -> httpx2.Response:
        url = f"{self.settings.api_url}/androidpublisher/v3/applications/{APP_ID}/purchases/{path}"
        if self.access_token is None or get_current_time() >= self.access_token_expires_at:
            await self.renew_access_token(client)
        headers = {"Authorization": f"Bearer {self.access_token}"}
        response = await client.request(method, url, headers=headers, json=body)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            self.access_token = None
        return response

    async def renew_access_token(self, client: httpx2.AsyncClient) -> None:
        now = get_current_time()
        claims = {
            "iss": self.settings.client_email,
            "scope": SCOPE,
            "aud": self.settings.token_url,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self.settings.private_key.get_secret_value(), ALGORITHM)
        response = await client.post(
            self.settings.token_url, data={"grant_type": GRANT_TYPE, "assertion": assertion}
        )
        token = TokenResponse.model_validate_json(response.raise_for_status().content)
        self.access_token = token.access_token
        lifetime = timedelta(seconds=token.expires_in)
        self.access_token_expires_at = now + lifetime - TOKEN_RENEWAL_MARGIN


def encode_path_segment(purchase_token: str) -> str:
    if purchase_token in (".", ".."):
        raise PurchaseRejectedError(f"purchaseToken {purchase_token!r} is a relative path segment")
    return quote(purchase_token, safe="")
