"""CSV that Excel opens with a double click."""

import codecs
import csv
import re
from collections.abc import Iterable
from typing import IO

from app.fields import Language

# Excel evaluates a formula, and drops the leading zero of a phone number.
CONVERTED_TEXT_PATTERN = re.compile(r"\s*[=+\-@]|0\d+$")
# Excel starts a cell at these positions if its locale has another delimiter than the file.
EMBEDDED_FORMULA_PATTERN = re.compile(r'(?<=[,;\t\r\n])(?="*[=+\-@])')


def escape_text(text: str) -> str:
    """Add the apostrophe or the spaces with which Excel reads all of `text` as text."""
    prefix = "'" if CONVERTED_TEXT_PATTERN.match(text) else ""
    return prefix + EMBEDDED_FORMULA_PATTERN.sub(" ", text)


def format_cell(value: object, *, decimal_separator: str) -> object:
    if isinstance(value, float):
        return str(value).replace(".", decimal_separator)
    return escape_text(value) if isinstance(value, str) else value


def write_csv(*, file: IO[bytes], rows: Iterable[Iterable[object]], language: Language) -> None:
    # Where the decimal separator is a comma, Excel splits columns at semicolons.
    delimiter, decimal_separator = (",", ".") if language == "en" else (";", ",")
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    text_file = codecs.getwriter("utf-8-sig")(file)
    writer = csv.writer(text_file, delimiter=delimiter, quoting=csv.QUOTE_ALL)
    for row in rows:
        writer.writerow(format_cell(value, decimal_separator=decimal_separator) for value in row)
