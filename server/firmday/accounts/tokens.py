"""Session tokens: signed JWTs whose subject is the user id."""

from datetime import timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from jose import JWTError, jwt
from pydantic import SecretStr

from firmday.accounts.errors import InvalidTokenError
from firmday.clock import get_current_time

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=180)
TOKEN_CACHE_SIZE = 10_000


class Claims(NamedTuple):
    user_id: UUID
    expiry_timestamp: int


def encode_token(user_id: UUID, secret: SecretStr) -> str:
    claims = {"sub": str(user_id), "exp": get_current_time() + TOKEN_LIFETIME}
    return jwt.encode(claims, secret.get_secret_value(), algorithm=ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> Claims:
    """Raise InvalidTokenError when `token` is malformed, forged or expired."""
    try:
        claims = jwt.decode(
            token,
            secret.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require_exp": True, "require_sub": True},
        )
        return Claims(user_id=UUID(claims["sub"]), expiry_timestamp=int(claims["exp"]))
    # jose parses the header before it verifies the signature, and nested JSON exhausts the stack.
    except (JWTError, ValueError, RecursionError) as error:
        raise InvalidTokenError("the bearer token is malformed, forged or expired") from error


# A device repeats its token for weeks. A call that raises is not cached.
decode_token_cached = lru_cache(maxsize=TOKEN_CACHE_SIZE)(decode_token)


def verify_token(token: str, secret: SecretStr) -> UUID:
    """Return the user id in `token`. Its signature is checked once, and its expiry every time."""
    claims = decode_token_cached(token, secret)
    if claims.expiry_timestamp < get_current_time().timestamp():
        raise InvalidTokenError("the bearer token is expired")
    return claims.user_id
