"""Create reset codes and rate limit attempts."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "reset_codes",
        sa.Column("user_id", sa.Uuid, primary_key=True),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("failed_attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "rate_limit_attempts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("key_hash", sa.Text, nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("rate_limit_attempts")
    op.drop_table("reset_codes")
