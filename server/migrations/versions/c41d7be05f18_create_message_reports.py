"""Create message reports"""

import sqlalchemy as sa
from alembic import op

revision = "c41d7be05f18"
down_revision = "a7c1e04b92d3"


def upgrade() -> None:
    op.create_table(
        "message_reports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "message_id"],
            ["messages.user_id", "messages.id"],
            name=op.f("fk_message_reports_messages"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "message_id", name=op.f("pk_message_reports")),
    )
