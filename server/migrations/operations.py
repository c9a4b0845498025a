"""Operations that several revisions use. Released revisions depend on their exact behaviour."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem


def create_record_table(table_name: str, *elements: SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column(
            "owner_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        *elements,
    )
    op.create_index(None, table_name, ["owner_id", "server_updated_at"])


def add_parent_reference(table_name: str, column_name: str, parent_table_name: str) -> None:
    op.create_foreign_key(
        None,
        table_name,
        parent_table_name,
        ["owner_id", column_name],
        ["owner_id", "id"],
        ondelete="CASCADE",
        deferrable=True,
        initially="DEFERRED",
    )
    op.create_index(None, table_name, [column_name, "owner_id"])
