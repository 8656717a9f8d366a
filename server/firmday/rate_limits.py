"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from http import HTTPStatus

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from firmday.clock import get_current_time
from firmday.database import Base
from firmday.errors import ApiError


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta

    def hash_key(self, subject: str) -> bytes:
        """Hash `subject` (a user id, client address or e-mail address) so it is not stored."""
        return sha256(f"{self.name}:{subject}".encode()).digest()


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Count one request in the caller's transaction; raise RateLimitedError past `limit`."""
    now = get_current_time()
    window_end = now + limit.window
    is_current = RateLimitCounter.expires_at > now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key_hash=limit.hash_key(subject), request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_current, RateLimitCounter.request_count + 1), else_=1),
                "expires_at": case((is_current, RateLimitCounter.expires_at), else_=window_end),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > limit.max_requests:
        retry_after_seconds = math.ceil((expires_at - now).total_seconds())
        raise RateLimitedError(
            f"{limit.name} limit of {limit.max_requests} per {limit.window} exceeded",
            headers={"Retry-After": str(retry_after_seconds)},
        )


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Uncount a request that failed through no fault of the client."""
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == limit.hash_key(subject))
        .values(request_count=RateLimitCounter.request_count - 1)
    )
