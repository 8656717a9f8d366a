from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import delete

from dev.fakes.mailer import FakeMailer
from firmday.accounts.email_codes import (
    SEND_LIMIT_PER_CLIENT,
    SEND_LIMITS_PER_EMAIL,
    normalize_email,
)
from firmday.accounts.schemas import EmailCodeRequest
from firmday.dependencies import AppIntegrations, ClientAddress, DatabaseSession
from firmday.integrations.mail import Mail
from firmday.rate_limits import RateLimitCounter

router = APIRouter()


@router.get("/mail")
async def list_sent_mails(integrations: AppIntegrations) -> list[Mail]:
    """Return the fake mailer's mail, oldest first. A real mailer keeps none."""
    mailer = integrations.mailer
    return mailer.sent_mails if isinstance(mailer, FakeMailer) else []


@router.post("/mail/reset-limits", status_code=HTTPStatus.NO_CONTENT)
async def reset_send_limits(
    body: EmailCodeRequest, session: DatabaseSession, client_address: ClientAddress
) -> None:
    """Allow the caller to request another code for `email` at once."""
    email = normalize_email(body.email)
    key_hashes = [limit.hash_key(email) for limit in SEND_LIMITS_PER_EMAIL]
    key_hashes.append(SEND_LIMIT_PER_CLIENT.hash_key(client_address))
    async with session.begin():
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.key_hash.in_(key_hashes))
        )
