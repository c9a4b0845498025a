"""Create users, the write log and tombstones."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("password_hash", sa.Text, nullable=False),
        sa.Column("token_version", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_write_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "write_log",
        sa.Column("owner_id", sa.Uuid, primary_key=True),
        sa.Column("written_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("idempotency_key", sa.Text),
        sa.Column("device_id", sa.Text),
        sa.Column("patient_id", sa.Uuid),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
        sa.UniqueConstraint("idempotency_key", "owner_id"),
    )
    op.create_table(
        "tombstones",
        sa.Column("owner_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("collection", sa.Text, primary_key=True),
        sa.Column("patient_id", sa.Uuid),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_index(None, "tombstones", ["owner_id", "server_updated_at"])


def downgrade() -> None:
    for table_name in ("tombstones", "write_log", "users"):
        op.drop_table(table_name)
