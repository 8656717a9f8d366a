"""Create reminders and the user version trigger"""

import sqlalchemy as sa
from alembic import op

revision = "5d2f8b61c7e4"
down_revision = "c41d7be05f18"


def upgrade() -> None:
    op.create_table(
        "reminders",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("decision_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("day_before", "deadline", name="reminderkind"), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("next_attempt_at >= due_at", name=op.f("ck_reminders_next_attempt_at")),
        sa.ForeignKeyConstraint(
            ["user_id", "decision_id"],
            ["decisions.user_id", "decisions.id"],
            name=op.f("fk_reminders_decisions"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "decision_id", "kind", name=op.f("pk_reminders")),
    )
    op.create_index(
        op.f("ix_reminders_next_attempt_at"), "reminders", ["next_attempt_at"], unique=False
    )
    op.create_index(
        op.f("ix_decisions_last_message_at"),
        "decisions",
        ["last_message_at"],
        unique=False,
        postgresql_where="status = 'draft'",
    )
    op.execute(
        """
        CREATE FUNCTION notify_user_version() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            -- NEW is null on deletion, which leaves the version empty.
            PERFORM pg_notify('user_versions', concat(OLD.id, ':', NEW.last_version));
            RETURN NULL;
        END $$
        """
    )
    op.execute(
        "CREATE TRIGGER notify_user_version AFTER UPDATE OF last_version OR DELETE ON users"
        " FOR EACH ROW EXECUTE FUNCTION notify_user_version()"
    )
