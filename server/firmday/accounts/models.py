from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from firmday.clock import get_current_time
from firmday.database import Base


class Speed(StrEnum):
    FAST = "fast"
    STEADY = "steady"
    SLOW = "slow"


class FollowThrough(StrEnum):
    HIGH = "high"
    MID = "mid"
    LOW = "low"


class CommitTrigger(StrEnum):
    EVIDENCE = "evidence"
    DEADLINE = "deadline"
    DIALOGUE = "dialogue"


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    DELETE_ACCOUNT = "delete_account"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("decisions_started >= 0", name="decisions_started"),
        CheckConstraint("version BETWEEN 1 AND last_version", name="version"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_subject: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    pro_expires_at: Mapped[datetime | None]
    decisions_started: Mapped[int] = mapped_column(default=0)
    notifications_on: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    time_zone: Mapped[str | None]
    # The version of this record, and the highest version among all records of this user.
    version: Mapped[int] = mapped_column(BigInteger, default=1)
    last_version: Mapped[int] = mapped_column(BigInteger, default=1)

    @property
    def is_anonymous(self) -> bool:
        return self.email is None

    @property
    def is_pro(self) -> bool:
        return self.pro_expires_at is not None and self.pro_expires_at > get_current_time()


class DecisionType(Base):
    """The type that the app computed. It syncs as part of the user record."""

    __tablename__ = "decision_types"
    __table_args__ = (CheckConstraint("based_on_count >= 5", name="based_on_count"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    speed: Mapped[Speed]
    follow_through: Mapped[FollowThrough]
    trigger: Mapped[CommitTrigger]
    based_on_count: Mapped[int]
    computed_at: Mapped[datetime]


class DeletedUser(Base):
    """The id of a deleted account, kept so that its other devices learn of the deletion."""

    __tablename__ = "deleted_users"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class EmailCode(Base):
    """The latest code sent to an address. Both are stored as hashes."""

    __tablename__ = "email_codes"
    __table_args__ = (CheckConstraint("attempt_count >= 0", name="attempt_count"),)

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
