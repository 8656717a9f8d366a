"""Create users, decisions and sync state"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deleted_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_users")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sync_epoch",
        sa.Column("is_singleton", sa.Boolean(), nullable=False),
        sa.Column("value", sa.Uuid(), nullable=False),
        sa.CheckConstraint("is_singleton", name=op.f("ck_sync_epoch_is_singleton")),
        sa.PrimaryKeyConstraint("is_singleton", name=op.f("pk_sync_epoch")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pro_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decisions_started", sa.Integer(), nullable=False),
        sa.Column("notifications_on", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("last_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("decisions_started >= 0", name=op.f("ck_users_decisions_started")),
        sa.CheckConstraint("version BETWEEN 1 AND last_version", name=op.f("ck_users_version")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("push_token", name=op.f("uq_users_push_token")),
    )
    op.create_table(
        "decision_types",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("speed", sa.Enum("fast", "steady", "slow", name="speed"), nullable=False),
        sa.Column(
            "follow_through", sa.Enum("high", "mid", "low", name="followthrough"), nullable=False
        ),
        sa.Column(
            "trigger",
            sa.Enum("evidence", "deadline", "dialogue", name="committrigger"),
            nullable=False,
        ),
        sa.Column("based_on_count", sa.Integer(), nullable=False),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("based_on_count >= 5", name=op.f("ck_decision_types_based_on_count")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_decision_types_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_decision_types")),
    )
    op.create_table(
        "decisions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "locked", "reopened", "closed", "abandoned", name="decisionstatus"),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum("pricing", "hiring", "product", "conversation", "other", name="category"),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("chosen_option", sa.Text(), nullable=True),
        sa.Column("reasoning", sa.Text(), nullable=False),
        sa.Column("expected_result", sa.Text(), nullable=True),
        sa.Column("confidence", sa.Integer(), nullable=True),
        sa.Column("deadline", sa.Date(), nullable=True),
        sa.Column("lock_id", sa.Uuid(), nullable=True),
        sa.Column("reopen_count", sa.Integer(), nullable=False),
        sa.Column(
            "summary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("is_ready", sa.Boolean(), nullable=False),
        sa.Column("user_message_count", sa.Integer(), nullable=False),
        sa.Column("numeric_message_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("locked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_action_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'closed') = (closed_at IS NOT NULL)", name=op.f("ck_decisions_closed_at")
        ),
        sa.CheckConstraint(
            "(status IN ('locked', 'closed')) = (deadline IS NOT NULL)",
            name=op.f("ck_decisions_deadline"),
        ),
        sa.CheckConstraint(
            "num_nulls(lock_id, locked_at, chosen_option)"
            " = CASE WHEN status IN ('draft', 'abandoned') THEN 3 ELSE 0 END",
            name=op.f("ck_decisions_lock"),
        ),
        sa.CheckConstraint(
            "char_length(chosen_option) BETWEEN 1 AND 300",
            name=op.f("ck_decisions_chosen_option_length"),
        ),
        sa.CheckConstraint(
            "char_length(expected_result) BETWEEN 1 AND 300",
            name=op.f("ck_decisions_expected_result_length"),
        ),
        sa.CheckConstraint(
            "char_length(reasoning) BETWEEN 0 AND 2000", name=op.f("ck_decisions_reasoning_length")
        ),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 1 AND 120", name=op.f("ck_decisions_title_length")
        ),
        sa.CheckConstraint("confidence IN (30, 50, 70, 90)", name=op.f("ck_decisions_confidence")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_decisions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_decisions")),
    )
    op.create_index(
        op.f("ix_decisions_user_id_version"), "decisions", ["user_id", "version"], unique=False
    )
    op.create_table(
        "deleted_decisions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deleted_decisions_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_deleted_decisions")),
    )
    op.create_index(
        op.f("ix_deleted_decisions_user_id_version"),
        "deleted_decisions",
        ["user_id", "version"],
        unique=False,
    )
    op.create_table(
        "processed_mutations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "rejection_code",
            sa.Enum(
                "invalid_mutation",
                "decision_not_found",
                "stale_lock",
                "invalid_status",
                "invalid_deadline",
                "task_not_found",
                "task_exists",
                "task_limit_exceeded",
                name="rejectioncode",
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_processed_mutations_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_processed_mutations")),
    )
    op.create_table(
        "messages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("decision_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("reopen_count", sa.Integer(), nullable=False),
        sa.Column("role", sa.Enum("user", "coach", name="messagerole"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("via_voice", sa.Boolean(), nullable=False),
        sa.Column("ready_flag", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(text) BETWEEN 1 AND 2000", name=op.f("ck_messages_text_length")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "decision_id"],
            ["decisions.user_id", "decisions.id"],
            name=op.f("fk_messages_decisions"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "user_id",
            "decision_id",
            "position",
            name=op.f("uq_messages_user_id_decision_id_position"),
        ),
    )
    op.create_index(
        op.f("ix_messages_user_id_version"), "messages", ["user_id", "version"], unique=False
    )
    op.create_table(
        "outcomes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("decision_id", sa.Uuid(), nullable=False),
        sa.Column(
            "result",
            sa.Enum("as_decided", "differently", "not_done", name="outcomeresult"),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column("logged_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(note) BETWEEN 0 AND 2000", name=op.f("ck_outcomes_note_length")
        ),
        sa.CheckConstraint("value BETWEEN 1 AND 5", name=op.f("ck_outcomes_value")),
        sa.ForeignKeyConstraint(
            ["user_id", "decision_id"],
            ["decisions.user_id", "decisions.id"],
            name=op.f("fk_outcomes_decisions"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "decision_id", name=op.f("pk_outcomes")),
    )
    op.create_table(
        "reopens",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("decision_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_option", sa.Text(), nullable=False),
        sa.Column("previous_reasoning", sa.Text(), nullable=False),
        sa.Column("previous_deadline", sa.Date(), nullable=False),
        sa.Column("previous_locked_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(reason) BETWEEN 10 AND 2000", name=op.f("ck_reopens_reason_length")
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "decision_id"],
            ["decisions.user_id", "decisions.id"],
            name=op.f("fk_reopens_decisions"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "decision_id", "id", name=op.f("pk_reopens")),
    )
    op.create_table(
        "tasks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("decision_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("calendar_event_id", sa.Text(), nullable=True),
        sa.Column("calendar_install_id", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 1 AND 140", name=op.f("ck_tasks_title_length")
        ),
        sa.CheckConstraint("done = (done_at IS NOT NULL)", name=op.f("ck_tasks_done_at")),
        sa.ForeignKeyConstraint(
            ["user_id", "decision_id"],
            ["decisions.user_id", "decisions.id"],
            name=op.f("fk_tasks_decisions"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "decision_id", "id", name=op.f("pk_tasks")),
    )
    op.execute("INSERT INTO sync_epoch (is_singleton, value) VALUES (true, gen_random_uuid())")
