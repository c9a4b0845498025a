"""CSV that Excel opens with a double click."""

import codecs
import csv
from collections.abc import Iterable
from typing import IO

from app.fields import Language

FORMULA_PREFIXES = ("=", "+", "-", "@")


def format_cell(value: object, *, decimal_separator: str) -> object:
    if isinstance(value, float):
        return str(value).replace(".", decimal_separator)
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value


def write_csv(*, file: IO[bytes], rows: Iterable[Iterable[object]], language: Language) -> None:
    # Where the decimal separator is a comma, Excel splits columns at semicolons.
    delimiter, decimal_separator = (",", ".") if language == "en" else (";", ",")
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    text_file = codecs.getwriter("utf-8-sig")(file)
    writer = csv.writer(text_file, delimiter=delimiter, quoting=csv.QUOTE_ALL)
    for row in rows:
        writer.writerow(format_cell(value, decimal_separator=decimal_separator) for value in row)
