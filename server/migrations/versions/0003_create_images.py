"""Create images."""

import sqlalchemy as sa
from alembic import op

from migrations.operations import add_parent_reference, create_record_table

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    create_record_table(
        "images",
        sa.Column("patient_id", sa.Uuid, nullable=False),
        sa.Column("session_id", sa.Uuid),
        sa.Column("storage_key", sa.Text, nullable=False),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("width BETWEEN 1 AND 4096", name="width"),
        sa.CheckConstraint("height BETWEEN 1 AND 4096", name="height"),
    )
    add_parent_reference("images", "patient_id", "patients")
    add_parent_reference("images", "session_id", "sessions")


def downgrade() -> None:
    op.drop_table("images")
