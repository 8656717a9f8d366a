from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from firmday.accounts import service
from firmday.accounts.email_codes import normalize_email, send_code
from firmday.accounts.models import CodePurpose
from firmday.accounts.schemas import (
    AnonymousSignIn,
    EmailCodeRequest,
    EmailSessionToken,
    EmailVerification,
    SessionToken,
)
from firmday.accounts.tokens import encode_token
from firmday.accounts.users import get_user
from firmday.dependencies import (
    AppIntegrations,
    AppSettings,
    ClientAddress,
    DatabaseSession,
    OptionalUserId,
    UserId,
)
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


@router.post("/auth/email/request", status_code=HTTPStatus.NO_CONTENT)
async def request_email_code(
    body: EmailCodeRequest,
    session: DatabaseSession,
    integrations: AppIntegrations,
    client_address: ClientAddress,
) -> None:
    """Mail a 6-digit code. Errors: `invalid_email`, `rate_limited`, `mail_unavailable`."""
    email = normalize_email(body.email)
    await send_code(session, integrations.mailer, email, CodePurpose.SIGN_IN, client_address)


@router.post("/auth/email/verify")
async def verify_email_code(
    body: EmailVerification,
    caller_id: OptionalUserId,
    session: DatabaseSession,
    settings: AppSettings,
    client_address: ClientAddress,
) -> EmailSessionToken:
    """Sign in, and link or merge the anonymous user of the optional bearer token.

    Errors: `invalid_email`, `wrong_code`, `code_expired`, `rate_limited`.
    """
    user_id, is_new_account = await service.sign_in_with_email(
        session, normalize_email(body.email), body.code, caller_id, client_address
    )
    token = encode_token(user_id, settings.token_secret)
    return EmailSessionToken(token=token, user_id=user_id, is_new_account=is_new_account)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user_id: UserId, session: DatabaseSession) -> None:
    """Delete the user and all their data. A repeat receives 401 `account_deleted`."""
    await service.delete_account(session, user_id)
