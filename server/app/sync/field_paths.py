"""Access to a record's values by wire field path, such as `firstName` or `history.surgery`."""

from functools import cache

from pydantic.alias_generators import to_camel

from app.records.models import RecordRow
from app.records.schemas import RecordWrite
from app.sync.merge import FieldValues

METADATA_FIELD_NAMES = set(RecordWrite.model_fields)
# Each section of the history merges separately. Any other object or array is one value.
SECTIONED_FIELD = "history"


@cache
def get_column_names(schema: type[RecordWrite]) -> dict[str, str]:
    """Map the wire name of each editable field to its column name."""
    return {
        to_camel(name): name for name in schema.model_fields if name not in METADATA_FIELD_NAMES
    }


def get_column_values(body: RecordWrite) -> dict[str, object]:
    values = body.model_dump(exclude=METADATA_FIELD_NAMES)
    return {column: values[name] for name, column in get_column_names(type(body)).items()}


def flatten_values(values: dict[str, object]) -> FieldValues:
    sections = values.pop(SECTIONED_FIELD, None)
    if isinstance(sections, dict):
        values |= {f"{SECTIONED_FIELD}.{name}": text for name, text in sections.items()}
    return values


def get_incoming_values(body: RecordWrite) -> FieldValues:
    return flatten_values(body.model_dump(exclude=METADATA_FIELD_NAMES))


def get_stored_values(row: RecordRow, schema: type[RecordWrite]) -> FieldValues:
    column_names = get_column_names(schema)
    return flatten_values({name: getattr(row, column) for name, column in column_names.items()})


def set_stored_values(row: RecordRow, schema: type[RecordWrite], values: FieldValues) -> None:
    for path, value in values.items():
        name, _, section = path.partition(".")
        column = get_column_names(schema)[name]
        setattr(row, column, getattr(row, column) | {section: value} if section else value)
