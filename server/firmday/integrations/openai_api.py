"""The HTTP transport and the settings that the OpenAI-compatible clients share."""

import ssl
from contextlib import suppress
from typing import Any, TypeVar

import httpx2
from pydantic import BaseModel, Field, HttpUrl, SecretStr, ValidationError
from tenacity import (
    RetryCallState,
    retry,
    retry_if_exception_type,
    stop_after_attempt,
    stop_before_delay,
    wait_random_exponential,
)

from firmday.integrations.provider_errors import MalformedOutputError, ProviderError
from firmday.settings import EnvironmentSettings

MAX_ATTEMPT_COUNT = 3
# An attempt that started later would have too little of the request's timeout left.
MAX_RETRY_DELAY_SECONDS = 12
BACKOFF = wait_random_exponential(multiplier=0.5)
# The caller limits the total time.
TIMEOUT = httpx2.Timeout(None, connect=5)

ResponseBody = TypeVar("ResponseBody", bound=BaseModel)


class OpenAiSettings(EnvironmentSettings):
    base_url: HttpUrl
    model: str
    api_key: SecretStr | None = None


class TransientProviderError(ProviderError):
    def __init__(self, message: str, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class ErrorDetail(BaseModel):
    # Only an identifier is accepted, because it is logged. The provider's message can quote the
    # request, so it is never read.
    type: str = Field(pattern=r"^\w{1,64}$")


class ErrorResponse(BaseModel):
    error: ErrorDetail


def get_retry_delay(state: RetryCallState) -> float:
    error = state.outcome.exception() if state.outcome else None
    if isinstance(error, TransientProviderError) and error.retry_after_seconds is not None:
        return error.retry_after_seconds
    return BACKOFF(state)


class OpenAiApi:
    """Each call opens its own connection, so no pool limits how many calls can wait at once."""

    def __init__(self, settings: OpenAiSettings) -> None:
        self.base_url = str(settings.base_url)
        api_key = settings.api_key
        self.headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        # Loading the certificates blocks for tens of milliseconds, so all calls share the context.
        self.ssl_context = ssl.create_default_context()

    async def post(self, path: str, body_type: type[ResponseBody], **content: Any) -> ResponseBody:
        """Send `content`, which holds httpx2's `json`, `data` or `files`, and parse the body."""
        response = await self.fetch_response(path, **content)
        try:
            return body_type.model_validate(response.json())
        except ValueError:
            raise MalformedOutputError(f"POST {path} returned an invalid body") from None

    @retry(
        retry=retry_if_exception_type(TransientProviderError),
        stop=stop_after_attempt(MAX_ATTEMPT_COUNT) | stop_before_delay(MAX_RETRY_DELAY_SECONDS),
        wait=get_retry_delay,
        reraise=True,
    )
    async def fetch_response(self, path: str, **content: Any) -> httpx2.Response:
        try:
            async with httpx2.AsyncClient(
                base_url=self.base_url,
                headers=self.headers,
                verify=self.ssl_context,
                timeout=TIMEOUT,
            ) as client:
                response = await client.post(path, **content)
        except httpx2.RequestError as error:
            raise TransientProviderError(f"POST {path} raised {type(error).__name__}") from None
        if not response.is_success:
            raise build_status_error(path, response)
        return response


def build_status_error(path: str, response: httpx2.Response) -> ProviderError:
    error_type = None
    with suppress(ValidationError):
        error_type = ErrorResponse.model_validate_json(response.content).error.type
    message = f"POST {path} returned status {response.status_code}, error type {error_type}"
    is_transient = response.is_server_error or response.status_code in (408, 429)
    if not is_transient or error_type == "insufficient_quota":
        return ProviderError(message)
    retry_after = response.headers.get("Retry-After", "")
    return TransientProviderError(message, int(retry_after) if retry_after.isdecimal() else None)
