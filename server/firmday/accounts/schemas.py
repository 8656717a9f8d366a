from uuid import UUID

from pydantic import Field

from firmday.schemas import Schema, TimeZoneName


class AnonymousSignIn(Schema):
    install_secret: str = Field(pattern=r"^[0-9a-f]{64}$")
    time_zone: TimeZoneName


class SessionToken(Schema):
    token: str
    user_id: UUID
