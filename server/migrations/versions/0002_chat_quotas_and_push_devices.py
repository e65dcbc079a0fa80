"""Create chat_quotas and push_devices."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "chat_quotas",
        sa.Column("install_id", sa.Uuid, primary_key=True),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reply_counts", JSONB, nullable=False),
    )
    op.create_table(
        "push_devices",
        sa.Column("install_id", sa.Uuid, primary_key=True),
        sa.Column("token", sa.Text, nullable=False, unique=True),
        sa.Column("platform", sa.Text, nullable=False),
        sa.Column("apns_environment", sa.Text, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("delivery_time", sa.Time, nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("retry_count", sa.Integer, nullable=False),
        sa.Column("last_sent_date", sa.Date, nullable=True),
    )


def downgrade() -> None:
    op.drop_table("push_devices")
    op.drop_table("chat_quotas")
