"""create email codes, subscriptions and diagnostics"""

import sqlalchemy as sa
from alembic import op

revision = "a7c1e04b92d3"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "diagnostic_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("error_name", sa.Text(), nullable=False),
        sa.Column("stack", sa.Text(), nullable=False),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.Column("build_number", sa.Text(), nullable=False),
        sa.Column("system_name", sa.Text(), nullable=False),
        sa.Column("system_version", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "char_length(stack) <= 8000", name=op.f("ck_diagnostic_reports_stack_length")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diagnostic_reports")),
    )
    op.create_index(
        op.f("ix_diagnostic_reports_received_at"),
        "diagnostic_reports",
        ["received_at"],
        unique=False,
    )
    op.create_table(
        "email_codes",
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column(
            "purpose", sa.Enum("sign_in", "delete_account", name="codepurpose"), nullable=False
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("attempt_count >= 0", name=op.f("ck_email_codes_attempt_count")),
        sa.PrimaryKeyConstraint("email_hash", "purpose", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "subscriptions",
        sa.Column("store", sa.Enum("app_store", "google_play", name="storename"), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("purchase_token", sa.Text(), nullable=False),
        sa.Column("replaced_id", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("outage_grace_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "outage_grace_until > expires_at", name=op.f("ck_subscriptions_outage_grace")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_next_check_at"), "subscriptions", ["next_check_at"], unique=False
    )
    op.create_index(
        op.f("ix_subscriptions_replaced_id"), "subscriptions", ["replaced_id"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
