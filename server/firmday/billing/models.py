from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from firmday.accounts.models import User
from firmday.database import Base


class StoreName(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Subscription(Base):
    """The last state that a store reported. The primary key gives it exactly one owner."""

    __tablename__ = "subscriptions"
    __table_args__ = (CheckConstraint("outage_grace_until > expires_at", name="outage_grace"),)

    store: Mapped[StoreName] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    purchase_token: Mapped[str]
    # The id of an earlier subscription that this one supersedes.
    replaced_id: Mapped[str | None] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
    # Set while a renewal is due and the store cannot be asked about it.
    outage_grace_until: Mapped[datetime | None]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
