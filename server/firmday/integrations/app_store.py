"""Reads subscriptions from the App Store Server API."""

import re
from datetime import timedelta
from enum import IntEnum
from http import HTTPStatus
from typing import Annotated, Any

import httpx2
from jose import jwt
from pydantic import AwareDatetime, BeforeValidator, Field, SecretStr
from pydantic_settings import SettingsConfigDict

from firmday.clock import get_current_time
from firmday.integrations.private_keys import require_private_key
from firmday.integrations.store_http import open_store_client
from firmday.integrations.stores import (
    APP_ID,
    PRODUCT_ID,
    PurchaseRejectedError,
    StoreSubscription,
)
from firmday.schemas import Schema
from firmday.settings import EnvironmentSettings

ALGORITHM = "ES256"
TOKEN_LIFETIME = timedelta(minutes=5)
TRANSACTION_ID = re.compile(r"[0-9]{1,32}")
INVALID_TRANSACTION_ID = 4000006
TRANSACTION_ID_NOT_FOUND = 4040010
AUTO_RENEW_ON = 1


class AppStoreSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_")

    issuer_id: str
    key_id: str
    private_key: Annotated[SecretStr, require_private_key(ALGORITHM)]
    production_url: str = "https://api.storekit.apple.com"
    sandbox_url: str = "https://api.storekit-sandbox.apple.com"
    timeout_seconds: float = Field(default=20, gt=0)


class Status(IntEnum):
    ACTIVE = 1
    GRACE_PERIOD = 4


def decode_payload(signed_value: Any) -> dict[str, Any]:
    """TLS authenticates this JWS: it comes from Apple's response, never from a client."""
    return jwt.get_unverified_claims(str(signed_value))


class Transaction(Schema):
    product_id: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


class RenewalInfo(Schema):
    auto_renew_status: int
    grace_period_expires_date: AwareDatetime | None = None


class LastTransaction(Schema):
    original_transaction_id: str
    status: int
    signed_transaction_info: Annotated[Transaction, BeforeValidator(decode_payload)]
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(decode_payload)]


class SubscriptionGroup(Schema):
    last_transactions: list[LastTransaction]


class StatusResponse(Schema):
    bundle_id: str
    data: list[SubscriptionGroup]


class ErrorResponse(Schema):
    error_code: int


class AppStoreClient:
    def __init__(self, settings: AppStoreSettings) -> None:
        self.settings = settings

    async def verify_purchase(self, purchase_token: str) -> StoreSubscription:
        if not TRANSACTION_ID.fullmatch(purchase_token):
            raise PurchaseRejectedError("purchaseToken is not a numeric transaction id")
        async with open_store_client(self.settings.timeout_seconds) as client:
            statuses = await self.fetch_statuses(client, purchase_token)
        subscriptions = [
            build_subscription(item)
            for group in statuses.data
            for item in group.last_transactions
            if item.signed_transaction_info.product_id == PRODUCT_ID
        ]
        if statuses.bundle_id != APP_ID or not subscriptions:
            raise PurchaseRejectedError(f"the purchase is not {PRODUCT_ID} of {APP_ID}")
        # A customer with several subscriptions is served by the one that lasts longest.
        entitled = [(item.entitled_until, item) for item in subscriptions if item.entitled_until]
        return max(entitled, key=lambda pair: pair[0])[1] if entitled else subscriptions[0]

    async def fetch_statuses(
        self, client: httpx2.AsyncClient, transaction_id: str
    ) -> StatusResponse:
        """Ask production, then the sandbox, in which App Review and TestFlight buy."""
        path = f"/inApps/v1/subscriptions/{transaction_id}"
        headers = {"Authorization": f"Bearer {self.sign_token()}"}
        production = await client.get(self.settings.production_url + path, headers=headers)
        response = production
        # Production answers 401 until the app's first release.
        if production.status_code == HTTPStatus.UNAUTHORIZED or is_unknown_id(production):
            response = await client.get(self.settings.sandbox_url + path, headers=headers)
        if is_unknown_id(response):
            if not is_unknown_id(production):
                production.raise_for_status()
            raise PurchaseRejectedError("the App Store has no such transaction")
        return StatusResponse.model_validate_json(response.raise_for_status().content)

    def sign_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self.settings.issuer_id,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": APP_ID,
        }
        private_key = self.settings.private_key.get_secret_value()
        return jwt.encode(claims, private_key, ALGORITHM, headers={"kid": self.settings.key_id})


def is_unknown_id(response: httpx2.Response) -> bool:
    if response.status_code not in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
        return False
    error_code = ErrorResponse.model_validate_json(response.content).error_code
    return error_code in (INVALID_TRANSACTION_ID, TRANSACTION_ID_NOT_FOUND)


def build_subscription(item: LastTransaction) -> StoreSubscription:
    transaction, renewal = item.signed_transaction_info, item.signed_renewal_info
    access_ends: dict[int, AwareDatetime | None] = {
        Status.ACTIVE: transaction.expires_date,
        Status.GRACE_PERIOD: renewal.grace_period_expires_date,
    }
    return StoreSubscription(
        id=item.original_transaction_id,
        entitled_until=None if transaction.revocation_date else access_ends.get(item.status),
        will_renew=renewal.auto_renew_status == AUTO_RENEW_ON,
    )
