"""Add precautions, archiving, the GPR overview's fields and two scoliosis measurements."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0005"
down_revision = "0004"


ID_LIST_COLUMNS = ("photo_family_ids", "interview_family_ids", "treatment_posture_ids")


def upgrade() -> None:
    op.add_column("patients", sa.Column("precautions", sa.Text, nullable=False, server_default=""))
    op.add_column(
        "patients", sa.Column("archived", sa.Boolean, nullable=False, server_default="false")
    )
    op.add_column(
        "sessions", sa.Column("home_exercises", sa.Text, nullable=False, server_default="")
    )
    for column_name in ID_LIST_COLUMNS:
        op.add_column(
            "sessions", sa.Column(column_name, ARRAY(sa.Text), nullable=False, server_default="{}")
        )
    # A composite value is served as it is stored, so it must hold every key.
    op.execute(
        """
        UPDATE sessions
        SET scoliosis = scoliosis || '{"secondCobbDeg": null, "trunkRotationDeg": null}'
        WHERE scoliosis IS NOT NULL
        """
    )


def downgrade() -> None:
    op.execute("UPDATE sessions SET scoliosis = scoliosis - 'secondCobbDeg' - 'trunkRotationDeg'")
    for column_name in (*ID_LIST_COLUMNS, "home_exercises"):
        op.drop_column("sessions", column_name)
    op.drop_column("patients", "archived")
    op.drop_column("patients", "precautions")
