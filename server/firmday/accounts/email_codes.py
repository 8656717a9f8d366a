"""One-time codes that prove access to an e-mail address."""

import asyncio
import logging
import secrets
import unicodedata
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from hashlib import sha256

from email_validator import EmailNotValidError, validate_email
from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from firmday.accounts.errors import (
    CodeExpiredError,
    InvalidEmailError,
    MailUnavailableError,
    WrongCodeError,
)
from firmday.accounts.mails import build_code_mail
from firmday.accounts.models import CodePurpose, EmailCode
from firmday.clock import get_current_time
from firmday.integrations.mail import MailDeliveryError, Mailer
from firmday.rate_limits import RateLimit, enforce_rate_limit, refund_rate_limit
from firmday.schemas import normalize_text

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
MAX_EMAIL_LENGTH = 254
# Longest window first, so that Retry-After names the longest wait.
SEND_LIMITS_PER_EMAIL = (
    RateLimit("daily code", 15, timedelta(days=1)),
    RateLimit("hourly code", 5, timedelta(hours=1)),
    RateLimit("code resend", 1, timedelta(seconds=60)),
)
SEND_LIMIT_PER_CLIENT = RateLimit("client code", 60, timedelta(hours=1))
ATTEMPT_LIMIT_PER_CLIENT = RateLimit("client code attempt", 120, timedelta(hours=1))


def normalize_email(text: str) -> str:
    """Return the trimmed, lower-case address, or raise InvalidEmailError."""
    email = normalize_text(text).lower()
    if len(email) > MAX_EMAIL_LENGTH:
        raise InvalidEmailError(f"email length {len(email)} exceeds maximum {MAX_EMAIL_LENGTH}")
    try:
        return validate_email(email, check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise InvalidEmailError(f"email is invalid: {error}") from error


def normalize_code(text: str) -> str:
    """Return the digits of any script as ASCII, without spaces and other separators."""
    code = "".join(str(unicodedata.decimal(char)) for char in text if char.isdecimal())
    if len(code) != CODE_LENGTH:
        raise WrongCodeError(f"code has {len(code)} digits; expected {CODE_LENGTH}")
    return code


def hash_email(email: str) -> bytes:
    return sha256(email.encode()).digest()


async def send_code(
    session: AsyncSession, mailer: Mailer, email: str, purpose: CodePurpose, client_address: str
) -> None:
    """Mail a new code. It never reads the users table, so it cannot reveal an account."""
    async with session.begin():
        await enforce_rate_limit(session, SEND_LIMIT_PER_CLIENT, client_address)
        for limit in SEND_LIMITS_PER_EMAIL:
            await enforce_rate_limit(session, limit, email)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    try:
        await mailer.send_mail(build_code_mail(email, purpose, code, CODE_LIFETIME))
    except MailDeliveryError as error:
        logger.warning("code mail failed: %s", error)
        async with session.begin():
            for limit in SEND_LIMITS_PER_EMAIL:
                await refund_rate_limit(session, limit, email)
        raise MailUnavailableError("the mail server did not accept the mail") from error
    # Stored after sending, so that a failed mail leaves the previous code valid.
    await store_code(session, email, purpose, code_hash)


async def store_code(
    session: AsyncSession, email: str, purpose: CodePurpose, code_hash: str
) -> None:
    expires_at = get_current_time() + CODE_LIFETIME
    values = {"code_hash": code_hash, "attempt_count": 0, "expires_at": expires_at}
    async with session.begin():
        await session.execute(
            insert(EmailCode)
            .values(email_hash=hash_email(email), purpose=purpose, **values)
            .on_conflict_do_update(constraint="pk_email_codes", set_=values)
        )


@asynccontextmanager
async def consume_code(
    session: AsyncSession, email: str, purpose: CodePurpose, code: str, client_address: str
) -> AsyncIterator[None]:
    """Verify `code`, then run the block in the transaction that deletes it."""
    digits = normalize_code(code)
    code_hash = await record_attempt(session, email, purpose, client_address)
    if not await asyncio.to_thread(pbkdf2_sha256.verify, digits, code_hash):
        raise WrongCodeError("code does not match the latest code for this email")
    async with session.begin():
        is_deleted = await session.scalar(
            delete(EmailCode)
            .filter_by(email_hash=hash_email(email), purpose=purpose, code_hash=code_hash)
            .returning(EmailCode.purpose)
        )
        if not is_deleted:
            raise CodeExpiredError("code was used or replaced by a concurrent request")
        yield


async def record_attempt(
    session: AsyncSession, email: str, purpose: CodePurpose, client_address: str
) -> str:
    """Commit the attempt before the comparison, so that concurrent guesses all count."""
    async with session.begin():
        await enforce_rate_limit(session, ATTEMPT_LIMIT_PER_CLIENT, client_address)
        code_hash = await session.scalar(
            update(EmailCode)
            .filter_by(email_hash=hash_email(email), purpose=purpose)
            .where(EmailCode.expires_at > get_current_time())
            .where(EmailCode.attempt_count < MAX_ATTEMPTS)
            .values(attempt_count=EmailCode.attempt_count + 1)
            .returning(EmailCode.code_hash)
        )
    if code_hash is None:
        raise CodeExpiredError(f"code expired, was used, or had {MAX_ATTEMPTS} attempts")
    return code_hash


async def delete_codes(session: AsyncSession, email: str) -> None:
    await session.execute(delete(EmailCode).filter_by(email_hash=hash_email(email)))
