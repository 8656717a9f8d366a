from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from firmday.clock import get_current_time
from firmday.database import Base
from firmday.decisions.models import Message


class MessageReport(Base):
    """A reply that its user flagged for the operator."""

    __tablename__ = "message_reports"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "message_id"],
            [Message.user_id, Message.id],
            ondelete="CASCADE",
            onupdate="CASCADE",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    message_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
