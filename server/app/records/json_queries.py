"""Queries in which PostgreSQL serializes rows, several times faster than the ORM and pydantic.

The response schema remains the one definition of a row's wire shape: its fields select the columns.
"""

from sqlalchemy import ColumnElement, DateTime, FromClause, Select, Text, func, select

from app.fields import ApiModel

TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def format_column(column: ColumnElement[object]) -> ColumnElement[object]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)
    return column


def select_json_rows(
    table: FromClause, schema: type[ApiModel], condition: ColumnElement[bool]
) -> Select[str]:
    """Select each row that meets `condition` as the JSON text of `schema`."""
    columns = [
        format_column(table.c[name]).label(field.alias)
        for name, field in schema.model_fields.items()
    ]
    rows = select(*columns).where(condition).subquery()
    return select(func.row_to_json(rows.table_valued()).cast(Text))


def select_json_array(
    table: FromClause, schema: type[ApiModel], condition: ColumnElement[bool]
) -> Select[str]:
    """Select the rows that meet `condition` as the text of one JSON array."""
    json_rows = select_json_rows(table, schema, condition).subquery()
    return select(func.concat("[", func.aggregate_strings(json_rows.c[0], ","), "]"))
