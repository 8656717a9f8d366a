from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from firmday.clock import get_current_time
from firmday.database import Base

MAX_STACK_LENGTH = 8000


class DiagnosticReport(Base):
    """An app error. It has no column for a user, a device or a client address."""

    __tablename__ = "diagnostic_reports"
    __table_args__ = (
        CheckConstraint(f"char_length(stack) <= {MAX_STACK_LENGTH}", name="stack_length"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    received_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    error_name: Mapped[str]
    stack: Mapped[str]
    app_version: Mapped[str]
    build_number: Mapped[str]
    system_name: Mapped[str]
    system_version: Mapped[str]
    model: Mapped[str]
