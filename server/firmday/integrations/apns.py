"""Apple Push Notification service, over HTTP/2 with token authentication."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote

import httpx2
from jose import jwt
from pydantic import BaseModel, HttpUrl, SecretStr, ValidationError
from pydantic_settings import SettingsConfigDict

from firmday.clock import get_current_time
from firmday.integrations.private_keys import require_private_key
from firmday.integrations.push import Push, PushResult
from firmday.settings import EnvironmentSettings

ALGORITHM = "ES256"
# APNs rejects a provider token that is older than 60 minutes or is replaced within 20.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
TIMEOUT_SECONDS = 15
DEAD_TOKEN_REASONS = {"Unregistered", "ExpiredToken", "BadDeviceToken", "DeviceTokenNotForTopic"}
# A wrong key is retried too, so that reminders survive until the operator corrects it.
TEMPORARY_REASONS = {
    "ExpiredProviderToken",
    "InvalidProviderToken",
    "BadEnvironmentKeyIdInToken",
    "IdleTimeout",
}

logger = logging.getLogger(__name__)


class ApnsSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="APNS_")

    team_id: str
    key_id: str
    private_key: Annotated[SecretStr, require_private_key(ALGORITHM)]
    bundle_id: str
    base_url: HttpUrl = HttpUrl("https://api.push.apple.com")


class ApnsErrorBody(BaseModel):
    reason: str


class ApnsClient:
    def __init__(self, settings: ApnsSettings) -> None:
        self.settings = settings
        self.provider_token: str | None = None
        self.signed_at = datetime.fromtimestamp(0, UTC)

    async def send_pushes(self, pushes: Sequence[Push]) -> list[PushResult]:
        """Send `pushes` as concurrent streams of one connection."""
        async with httpx2.AsyncClient(
            base_url=str(self.settings.base_url),
            http1=False,
            http2=True,
            timeout=TIMEOUT_SECONDS,
            headers={
                "authorization": f"bearer {self.get_provider_token()}",
                "apns-topic": self.settings.bundle_id,
                "apns-push-type": "alert",
                "apns-priority": "10",
            },
        ) as client:
            return await asyncio.gather(*(self.send_push(client, push) for push in pushes))

    def get_provider_token(self) -> str:
        now = get_current_time()
        if self.provider_token is None or now - self.signed_at >= PROVIDER_TOKEN_LIFETIME:
            self.signed_at = now
            self.provider_token = jwt.encode(
                {"iss": self.settings.team_id, "iat": now},
                self.settings.private_key.get_secret_value(),
                ALGORITHM,
                headers={"kid": self.settings.key_id},
            )
        return self.provider_token

    async def send_push(self, client: httpx2.AsyncClient, push: Push) -> PushResult:
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS):
                response = await client.post(
                    f"/3/device/{quote(push.device_token, safe='')}",
                    headers={
                        "apns-collapse-id": push.collapse_id,
                        "apns-expiration": str(int(push.expires_at.timestamp())),
                    },
                    json={
                        "aps": {
                            "alert": {"title": push.title, "body": push.body},
                            "sound": "default",
                        },
                        "decisionId": str(push.decision_id),
                    },
                )
        except (httpx2.HTTPError, TimeoutError) as error:
            logger.warning("APNs request failed: %r", error)
            return PushResult.TEMPORARY_FAILURE
        return PushResult.ACCEPTED if response.is_success else self.handle_rejection(response)

    def handle_rejection(self, response: httpx2.Response) -> PushResult:
        reason = parse_reason(response)
        logger.warning("APNs answered status %d, reason %s", response.status_code, reason)
        if reason in DEAD_TOKEN_REASONS:
            return PushResult.DEAD_TOKEN
        if reason == "ExpiredProviderToken":
            self.provider_token = None
        is_throttled = response.status_code == HTTPStatus.TOO_MANY_REQUESTS
        if response.is_server_error or is_throttled or reason in TEMPORARY_REASONS:
            return PushResult.TEMPORARY_FAILURE
        return PushResult.PERMANENT_FAILURE


def parse_reason(response: httpx2.Response) -> str | None:
    try:
        return ApnsErrorBody.model_validate_json(response.content).reason
    except ValidationError:
        return None
