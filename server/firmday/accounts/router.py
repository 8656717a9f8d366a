from uuid import UUID

from fastapi import APIRouter

from firmday.accounts import service
from firmday.accounts.schemas import AnonymousSignIn, SessionToken
from firmday.accounts.tokens import encode_token
from firmday.accounts.users import get_user
from firmday.dependencies import AppSettings, ClientAddress, DatabaseSession, UserId
from firmday.settings import Settings

router = APIRouter(tags=["accounts"])


def issue_session_token(user_id: UUID, settings: Settings) -> SessionToken:
    return SessionToken(token=encode_token(user_id, settings.token_secret), user_id=user_id)


@router.post("/auth/anonymous")
async def sign_in_anonymously(
    body: AnonymousSignIn,
    session: DatabaseSession,
    settings: AppSettings,
    client_address: ClientAddress,
) -> SessionToken:
    """The same install secret always gives the same user, so the call is safe to retry."""
    user_id = await service.sign_in_anonymously(
        session, body, client_address, settings.sign_ups_per_hour
    )
    return issue_session_token(user_id, settings)


@router.post("/auth/refresh")
async def refresh_token(
    user_id: UserId, session: DatabaseSession, settings: AppSettings
) -> SessionToken:
    user = await get_user(session, user_id)
    return issue_session_token(user.id, settings)
