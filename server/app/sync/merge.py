"""The merge rule for every collection: pure functions over values keyed by wire field path."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field

from pydantic_core import to_jsonable_python

FieldValues = Mapping[str, object]


@dataclass
class MergeResult:
    applied_values: dict[str, object] = field(default_factory=dict)
    discarded_values: dict[str, object] = field(default_factory=dict)


def drop_null_members(value: object) -> object:
    if isinstance(value, dict):
        return {name: member for name, member in value.items() if member is not None}
    return value


def matches_json(value: object, json_value: object) -> bool:
    """Compare in JSON form. A null member equals an omitted one, as it does in a request."""
    return drop_null_members(to_jsonable_python(value)) == drop_null_members(json_value)


def merge_fields(
    *,
    changed_paths: Iterable[str],
    stored_values: FieldValues,
    incoming_values: FieldValues,
    base_values: FieldValues,
    is_incoming_newer: bool,
) -> MergeResult:
    """Apply each change that was made to the stored value. Otherwise, the newer side wins."""
    result = MergeResult()
    for path in changed_paths:
        stored_value, incoming_value = stored_values[path], incoming_values[path]
        if matches_json(stored_value, to_jsonable_python(incoming_value)):
            continue
        if path in base_values and matches_json(stored_value, base_values[path]):
            result.applied_values[path] = incoming_value
        elif is_incoming_newer:
            result.applied_values[path] = incoming_value
            result.discarded_values[path] = stored_value
        else:
            result.discarded_values[path] = incoming_value
    return result
