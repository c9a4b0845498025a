"""Builders for the constraints and indexes that the record tables share."""

from typing import get_args

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, column


def create_cursor_index() -> Index:
    return Index(None, "owner_id", "server_updated_at")


def create_parent_reference(
    column_name: str, parent_table_name: str
) -> tuple[ForeignKeyConstraint, Index]:
    foreign_key = ForeignKeyConstraint(
        ["owner_id", column_name],
        [f"{parent_table_name}.owner_id", f"{parent_table_name}.id"],
        ondelete="CASCADE",
        # A batch flushes parents and children together, in no fixed table order.
        deferrable=True,
        initially="DEFERRED",
    )
    return foreign_key, Index(None, column_name, "owner_id")


def create_choice_check(column_name: str, literal_type: object) -> CheckConstraint:
    return CheckConstraint(column(column_name).in_(get_args(literal_type)), name=column_name)


def create_range_check(column_name: str, minimum: int, maximum: int) -> CheckConstraint:
    return CheckConstraint(column(column_name).between(minimum, maximum), name=column_name)


def create_name_check(column_name: str) -> CheckConstraint:
    return CheckConstraint(f"char_length({column_name}) BETWEEN 1 AND 60", name=column_name)
