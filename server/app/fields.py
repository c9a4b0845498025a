"""Field types shared by the API schemas. They accept only values that PostgreSQL can store."""

import math
import re
from datetime import UTC, date, datetime
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from app.timestamps import format_timestamp, truncate_to_milliseconds

ISO_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
MAX_JSON_DEPTH = 4
MIN_TIMESTAMP_YEAR = 1900
MAX_TIMESTAMP_YEAR = 9998


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
    )


def validate_storable_text(text: str) -> str:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return text


def validate_storable_json(value: object, *, depth: int = 0) -> object:
    if depth > MAX_JSON_DEPTH:
        raise ValueError(f"value must be nested at most {MAX_JSON_DEPTH} levels deep")
    if isinstance(value, str):
        validate_storable_text(value)
    elif isinstance(value, float) and not math.isfinite(value):
        raise ValueError("number must be finite")
    elif isinstance(value, dict | list):
        for child in [*value, *value.values()] if isinstance(value, dict) else value:
            validate_storable_json(child, depth=depth + 1)
    return value


def validate_one_decimal(number: float) -> float:
    if round(number, 1) != number:
        raise ValueError("number must have at most one decimal")
    return number


def require_iso_string(value: object) -> object:
    """Refuse numbers, which pydantic would read as Unix time."""
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE_PATTERN.match(value)):
        return value
    raise ValueError("value must be an ISO 8601 string")


def normalize_timestamp(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP_YEAR <= timestamp.year <= MAX_TIMESTAMP_YEAR:
        raise ValueError(f"year must be between {MIN_TIMESTAMP_YEAR} and {MAX_TIMESTAMP_YEAR}")
    return truncate_to_milliseconds(timestamp.astimezone(UTC))


Storable = AfterValidator(validate_storable_text)
OneDecimal = AfterValidator(validate_one_decimal)

CalendarDate = Annotated[date, BeforeValidator(require_iso_string)]
Timestamp = Annotated[
    AwareDatetime,
    BeforeValidator(require_iso_string),
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
StorableJsonObject = Annotated[dict[str, object], AfterValidator(validate_storable_json)]
Identifier = Annotated[str, Field(min_length=1, max_length=128), Storable]
Language = Literal["en", "it", "fr", "es", "pt-BR"]
