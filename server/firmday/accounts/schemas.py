from typing import Annotated
from uuid import UUID

from pydantic import Field

from firmday.schemas import Normalized, Schema, TimeZoneName


class AnonymousSignIn(Schema):
    install_secret: str = Field(pattern=r"^[0-9a-f]{64}$")
    time_zone: TimeZoneName


class SessionToken(Schema):
    token: str
    user_id: UUID


class EmailCodeRequest(Schema):
    email: Annotated[str, Normalized]


class EmailVerification(EmailCodeRequest):
    code: Annotated[str, Field(max_length=64), Normalized]


class EmailSessionToken(SessionToken):
    is_new_account: bool = Field(description="True when the address had no account before.")
