"""FastAPI dependencies. They are coroutines so that FastAPI does not run them in a thread."""

from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from firmday.accounts.errors import InvalidTokenError
from firmday.accounts.tokens import verify_token
from firmday.integrations.container import Integrations
from firmday.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_integrations(connection: HTTPConnection) -> Integrations:
    integrations: Integrations = connection.app.state.integrations
    return integrations


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield a session without a transaction. Services open theirs with `session.begin()`."""
    async with connection.app.state.session_factory() as session:
        yield session


async def get_client_address(request: Request) -> str:
    """Return the peer address, which uvicorn takes from X-Forwarded-For of a trusted proxy.

    An IPv6 subscriber controls a whole /64, so that network counts as one address.
    """
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address.packed, 64), strict=False))


AppSettings = Annotated[Settings, Depends(get_settings)]
AppIntegrations = Annotated[Integrations, Depends(get_integrations)]
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_user_id(credentials: BearerCredentials, request: Request) -> UUID:
    """Verify the token only. A service detects a deleted user when it reads the user's row."""
    if credentials is None:
        raise InvalidTokenError("the Authorization header has no bearer token")
    return verify_token(credentials.credentials, request.app.state.settings.token_secret)


async def get_optional_user_id(credentials: BearerCredentials, request: Request) -> UUID | None:
    """Return None for an invalid token as for a missing one."""
    try:
        return await get_user_id(credentials, request)
    except InvalidTokenError:
        return None


UserId = Annotated[UUID, Depends(get_user_id)]
OptionalUserId = Annotated[UUID | None, Depends(get_optional_user_id)]
