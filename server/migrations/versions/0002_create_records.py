"""Create patients, cycles, sessions, rebalancing records, list items and conflicts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from migrations.operations import add_parent_reference, create_record_table

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_record_table(
        "patients",
        sa.Column("first_name", sa.Text, nullable=False),
        sa.Column("last_name", sa.Text, nullable=False),
        sa.Column("birth_date", sa.Date),
        sa.Column("sex", sa.Text),
        sa.Column("phone", sa.Text, nullable=False),
        sa.Column("email", sa.Text, nullable=False),
        sa.Column("occupation", sa.Text, nullable=False),
        sa.Column("notes", sa.Text, nullable=False),
        sa.Column("photo_key", sa.Text),
        sa.Column("history", JSONB, nullable=False),
        sa.CheckConstraint("char_length(first_name) BETWEEN 1 AND 60", name="first_name"),
        sa.CheckConstraint("char_length(last_name) BETWEEN 1 AND 60", name="last_name"),
        sa.CheckConstraint("sex IN ('F', 'M', 'other')", name="sex"),
    )

    create_record_table(
        "cycles",
        sa.Column("patient_id", sa.Uuid, nullable=False),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("body_area_ids", ARRAY(sa.Uuid), nullable=False),
        sa.Column("history_text", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.CheckConstraint("status IN ('open', 'closed')", name="status"),
    )
    add_parent_reference("cycles", "patient_id", "patients")

    create_record_table(
        "sessions",
        sa.Column("patient_id", sa.Uuid, nullable=False),
        sa.Column("cycle_id", sa.Uuid, nullable=False),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("gpr_overview", sa.Text, nullable=False),
        sa.Column("scoliosis_enabled", sa.Boolean, nullable=False),
        sa.Column("scoliosis", JSONB),
        sa.Column("retraction_cells", ARRAY(sa.Text), nullable=False),
        sa.Column("notes", sa.Text, nullable=False),
    )
    add_parent_reference("sessions", "cycle_id", "cycles")

    create_record_table(
        "rebalancing_records",
        sa.Column("patient_id", sa.Uuid, nullable=False),
        sa.Column("session_id", sa.Uuid, nullable=False),
        sa.Column("phase", sa.Text, nullable=False),
        sa.Column("incorrect_posture_ids", JSONB),
        sa.Column("nrs", sa.Integer),
        sa.Column("angle_deg", sa.Numeric(4, 1)),
        sa.Column("angle_joint", sa.Text, nullable=False),
        sa.CheckConstraint("phase IN ('pre', 'post')", name="phase"),
        sa.CheckConstraint("nrs BETWEEN 0 AND 10", name="nrs"),
        sa.CheckConstraint("angle_deg BETWEEN 0 AND 180", name="angle_deg"),
    )
    add_parent_reference("rebalancing_records", "session_id", "sessions")

    create_record_table(
        "list_items",
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("order", sa.Integer, nullable=False),
        sa.Column("archived", sa.Boolean, nullable=False),
        sa.Column("deleted", sa.Boolean, nullable=False),
        sa.CheckConstraint("kind IN ('position', 'posture', 'bodyArea')", name="kind"),
        sa.CheckConstraint("char_length(name) BETWEEN 1 AND 60", name="name"),
    )

    create_record_table(
        "conflicts",
        sa.Column("collection", sa.Text, nullable=False),
        sa.Column("record_id", sa.Uuid, nullable=False),
        sa.Column("patient_id", sa.Uuid),
        sa.Column("discarded_values", JSONB, nullable=False),
    )
    add_parent_reference("conflicts", "patient_id", "patients")


def downgrade() -> None:
    op.drop_table("conflicts")
    op.drop_table("list_items")
    op.drop_table("rebalancing_records")
    op.drop_table("sessions")
    op.drop_table("cycles")
    op.drop_table("patients")
