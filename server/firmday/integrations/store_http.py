"""HTTP plumbing that the App Store and Google Play clients share."""

import asyncio
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx2
from jose import JOSEError
from pydantic import ValidationError

from firmday.integrations.stores import StoreRequestError

# Loading the certificates would block the event loop in every request.
SSL_CONTEXT = ssl.create_default_context()


@asynccontextmanager
async def open_store_client(timeout_seconds: float) -> AsyncIterator[httpx2.AsyncClient]:
    """Limit the whole block to `timeout_seconds`, and raise its failures as StoreRequestError.

    The error omits the URL, which contains the purchase token.
    """
    try:
        async with (
            asyncio.timeout(timeout_seconds),
            httpx2.AsyncClient(timeout=None, verify=SSL_CONTEXT) as client,
        ):
            yield client
    except httpx2.HTTPStatusError as error:
        host, status = error.request.url.host, error.response.status_code
        raise StoreRequestError(f"{host} answered with status {status}") from None
    except (httpx2.HTTPError, TimeoutError, ValidationError, JOSEError) as error:
        raise StoreRequestError(type(error).__name__) from None
