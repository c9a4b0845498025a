"""Add image annotations, patient consent and therapist profiles."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from migrations.operations import create_record_table

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("images", sa.Column("view", sa.Text))
    op.add_column("images", sa.Column("phase", sa.Text))
    op.add_column("images", sa.Column("angle_points", JSONB))
    op.add_column("images", sa.Column("plumb_line_x", sa.Double))
    op.create_check_constraint("view", "images", "view IN ('front', 'back', 'left', 'right')")
    op.create_check_constraint("phase", "images", "phase IN ('pre', 'post')")

    op.add_column("patients", sa.Column("records_consent", JSONB))
    op.add_column("patients", sa.Column("photo_consent", JSONB))

    create_record_table(
        "profiles",
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("practice_name", sa.Text, nullable=False),
        sa.Column("registration_number", sa.Text, nullable=False),
        sa.Column("phone", sa.Text, nullable=False),
        sa.Column("email", sa.Text, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.CheckConstraint("id = owner_id", name="id"),
    )


def downgrade() -> None:
    op.drop_table("profiles")
    op.drop_column("patients", "photo_consent")
    op.drop_column("patients", "records_consent")
    for column_name in ("plumb_line_x", "angle_points", "phase", "view"):
        op.drop_column("images", column_name)
