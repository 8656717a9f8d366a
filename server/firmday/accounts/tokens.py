"""Session tokens: signed JWTs whose subject is the user id."""

from datetime import timedelta
from uuid import UUID

from jose import JWTError, jwt
from pydantic import SecretStr

from firmday.accounts.errors import InvalidTokenError
from firmday.clock import get_current_time

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=180)


def encode_token(user_id: UUID, secret: SecretStr) -> str:
    claims = {"sub": str(user_id), "exp": get_current_time() + TOKEN_LIFETIME}
    return jwt.encode(claims, secret.get_secret_value(), algorithm=ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> UUID:
    """Return the user id in `token`; raise InvalidTokenError when it is forged or expired."""
    try:
        claims = jwt.decode(
            token,
            secret.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require_exp": True, "require_sub": True},
        )
        return UUID(claims["sub"])
    # jose parses the header before it verifies the signature, and nested JSON exhausts the stack.
    except (JWTError, ValueError, RecursionError) as error:
        raise InvalidTokenError("the bearer token is malformed, forged or expired") from error
