"""Turns an uploaded CSV or XLSX file into rows of cells."""

import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO, StringIO
from typing import NamedTuple
from zipfile import ZipFile

import chardet
import clevercsv
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.tabular.choices import TextEncoding

MAX_UNPACKED_BYTES = 60 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
DIALECT_SAMPLE_LENGTH = 32 * 1024
ZIP_SIGNATURE = b"PK\x03\x04"
# A PDF, and the container of .xls files and of encrypted workbooks.
UNSUPPORTED_SIGNATURES = (b"%PDF", b"\xd0\xcf\x11\xe0")
INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1b\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
# The ways in which exports stop a spreadsheet from evaluating a value: ="0012" and '0012.
TEXT_GUARD_PATTERN = re.compile(r"""^="(.*)"$|^'(?=[\d=+@-])(.*?)'?$""")

# An empty cell is "". Only a workbook yields Decimal and date cells.
Cell = str | Decimal | date


class Row(NamedTuple):
    # One-based, as a spreadsheet shows it.
    number: int
    cells: list[Cell]


def build_file_error(code: str, message: str) -> InvalidInputError:
    return InvalidInputError("file", code, message)


def build_damaged_file_error() -> InvalidInputError:
    return build_file_error(
        "damaged_file", _("This file is damaged or incomplete. Save or download it again.")
    )


def build_file_type_error() -> InvalidInputError:
    message = _("This kind of file cannot be imported. Save it as CSV or XLSX, without a password.")
    return build_file_error("unsupported_file", message)


def validate_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        message = _("A file can have up to {limit} rows. Split it into smaller files.")
        raise build_file_error("too_many_rows", message.format(limit=MAX_ROW_COUNT))


def is_workbook(data: bytes) -> bool:
    return data.startswith(ZIP_SIGNATURE)


def decode_text(data: bytes, encoding: str | None = None) -> str:
    encoding = (
        encoding
        or chardet.detect(data, max_bytes=len(data), include_encodings=[*TextEncoding.values, "utf-8-sig"])[
            "encoding"
        ]
    )
    if encoding is None or data.startswith(UNSUPPORTED_SIGNATURES):
        raise build_file_type_error()
    return data.decode(encoding, errors="replace")


def clean_text(text: str) -> str:
    return " ".join(INVISIBLE_PATTERN.sub("", text).split())


def format_cell(cell: Cell) -> str:
    return f"{cell:f}" if isinstance(cell, Decimal) else str(cell)


def read_sheets(data: bytes, encoding: str = "") -> dict[str, list[Row]]:
    """Return the non-empty rows of each visible sheet. A CSV file has one sheet, named ""."""
    return _read_workbook(data) if is_workbook(data) else read_csv(decode_text(data, encoding))


def read_csv(text: str) -> dict[str, list[Row]]:
    if text.lstrip().startswith(("<", "{")):
        raise build_file_type_error()
    try:
        dialect = clevercsv.Detector().detect(
            INVISIBLE_PATTERN.sub("", text[:DIALECT_SAMPLE_LENGTH]), delimiters=list(",;\t|")
        )
        delimiter = (dialect and dialect.delimiter) or ","
        return {"": _build_rows(_generate_records(text, delimiter))}
    except (csv.Error, clevercsv.Error) as error:
        raise build_damaged_file_error() from error


def _generate_records(text: str, delimiter: str) -> Iterator[list[str]]:
    has_unpaired_quote = text.count('"') % 2 == 1
    reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    for number, record in enumerate(reader, start=1):
        # An unclosed quotation mark would turn the following rows into the text of one cell.
        if has_unpaired_quote and reader.line_num > number:
            message = _("A quotation mark in row {row_number} is not closed.")
            raise build_file_error("damaged_file", message.format(row_number=number))
        yield record


def _read_workbook(data: bytes) -> dict[str, list[Row]]:
    # Imported on first use, since openpyxl loads NumPy.
    from openpyxl import load_workbook

    try:
        entries = {entry.filename: entry.file_size for entry in ZipFile(BytesIO(data)).infolist()}
        if not any(name.startswith("xl/") for name in entries):
            raise build_file_type_error()
        if sum(entries.values()) > MAX_UNPACKED_BYTES:
            raise build_file_error("file_too_large", _("This workbook is too large. Save the sheet as CSV."))
        sheets: dict[str, list[Row]] = {}
        with closing(load_workbook(BytesIO(data), read_only=True, data_only=True)) as workbook:
            for sheet in workbook.worksheets:
                if sheet.sheet_state == "visible":
                    # Some writers declare a smaller range than they fill.
                    sheet.reset_dimensions()
                    sheets[sheet.title] = _build_rows(sheet.iter_rows(values_only=True))
                    validate_row_count(sum(map(len, sheets.values())))
        return sheets
    except InvalidInputError:
        raise
    except Exception as error:
        # openpyxl has no exception type of its own for a malformed part.
        raise build_damaged_file_error() from error


def _build_rows(records: Iterable[Sequence[object]]) -> list[Row]:
    rows = []
    for number, values in enumerate(records, start=1):
        cells = [_convert_value(value) for value in values[:MAX_COLUMN_COUNT]]
        if cells.count("") < len(cells):
            rows.append(Row(number, cells))
            validate_row_count(len(rows))
    return rows


def _convert_value(value: object) -> Cell:
    match value:
        case None | "":
            return ""
        case datetime():
            return value.date()
        case date():
            return value
        case int() | float() if not isinstance(value, bool) and abs(value) < 1e30:
            # A spreadsheet keeps 15 significant digits. Further ones are binary rounding noise.
            return Decimal(f"{round(value, 9):.15g}")
        case _:
            text = clean_text(str(value))
            return TEXT_GUARD_PATTERN.sub(r"\1\2", text) if text.startswith(("=", "'")) else text
