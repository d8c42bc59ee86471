"""Add devices and alerts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "alert_outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("payload_json", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_outbox")),
    )
    op.create_table(
        "recorded_alerts",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("event_key", sa.Text(), nullable=False),
        sa.Column("item_id", sa.Text(), nullable=False),
        sa.Column("team", sa.Integer(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint(
            "device_id", "event_key", "item_id", "team", "type", name=op.f("pk_recorded_alerts")
        ),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_key", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("apns_environment", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("push_to_start_token", sa.Text(), nullable=True),
        sa.Column("followed", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("primary_team", sa.Integer(), nullable=True),
        sa.Column("alerted_teams", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("alert_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_display_enabled", sa.Boolean(), nullable=False),
        sa.Column("live_activity_token", sa.Text(), nullable=True),
        sa.Column("live_activity_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_display_started", sa.Boolean(), nullable=False),
        sa.Column("display_content_hash", sa.Text(), nullable=True),
        sa.Column("display_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["event_key"], ["events.key"], name=op.f("fk_devices_event_key")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("push_token", name=op.f("uq_devices_push_token")),
    )
    op.create_index(op.f("ix_devices_event_key"), "devices", ["event_key"], unique=False)
    op.add_column("events", sa.Column("display_version", sa.BigInteger(), nullable=True))
    op.add_column("events", sa.Column("display_pass_at", sa.DateTime(timezone=True), nullable=True))


def downgrade() -> None:
    op.drop_column("events", "display_pass_at")
    op.drop_column("events", "display_version")
    op.drop_index(op.f("ix_devices_event_key"), table_name="devices")
    op.drop_table("devices")
    op.drop_table("recorded_alerts")
    op.drop_table("alert_outbox")
