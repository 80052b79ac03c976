"""Reads the European Central Bank's reference rate files: XML, CSV, and the ZIP that holds a CSV."""

import zlib
from collections import Counter
from collections.abc import Callable, Collection, Iterable, Iterator
from datetime import date
from decimal import Decimal
from io import BytesIO
from typing import TypeVar
from zipfile import BadZipFile, ZipFile

from defusedxml import ElementTree
from django.utils.translation import gettext as _

from lintel.core.currencies import DECIMAL_PLACES
from lintel.core.tabular.dates import parse_date
from lintel.core.tabular.files import (
    ZIP_SIGNATURE,
    Cell,
    Row,
    build_damaged_file_error,
    build_file_error,
    decode_text,
    format_cell,
    is_workbook,
    read_csv,
    read_sheets,
)
from lintel.core.tabular.numbers import parse_number

ValueT = TypeVar("ValueT")
# By date, the units of each currency per euro.
EuroQuotes = dict[date, dict[str, Decimal]]
# A date, a currency and its quote, as the file spells them.
RawQuote = tuple[Cell, str, Cell]

MAX_UNZIPPED_BYTES = 10 * 1024 * 1024
# The whole history has about 200,000 quotes, too many to store within one request.
RECENT_DATE_COUNT = 260
MISSING_QUOTES = ("", "N/A", "#N/A", "-")


def parse_ecb_file(content: bytes, used_currencies: Collection[str]) -> EuroQuotes:
    """Return every quote of `used_currencies`, and the others on the file's last RECENT_DATE_COUNT dates."""
    # The history file also has columns for currencies that no longer exist.
    raw_quotes = [
        (day, currency, quote)
        for day, currency, quote in _read_quotes(content)
        if day and currency in DECIMAL_PLACES and format_cell(quote).upper() not in MISSING_QUOTES
    ]
    if not raw_quotes:
        message = _("This is not a European Central Bank rate file. Choose its CSV, XML or ZIP download.")
        raise build_file_error("unknown_format", message)
    dates = _parse_cells((day for day, _currency, _quote in raw_quotes), parse_date)
    recent_dates = set(sorted(dates.values())[-RECENT_DATE_COUNT:])
    raw_quotes = [
        (day, currency, quote)
        for day, currency, quote in raw_quotes
        if currency in used_currencies or dates[day] in recent_dates
    ]
    numbers = _parse_cells((quote for _day, _currency, quote in raw_quotes), parse_number)
    quotes: EuroQuotes = {}
    for day, currency, quote in raw_quotes:
        quotes.setdefault(dates[day], {})[currency] = numbers[quote]
    return quotes


def _read_quotes(content: bytes) -> Iterator[RawQuote]:
    if content.startswith(ZIP_SIGNATURE):
        content = _extract_csv(content)
    if is_workbook(content):
        return _read_table_quotes(read_sheets(content))
    text = decode_text(content).lstrip()
    return _read_xml_quotes(text) if text.startswith("<") else _read_table_quotes(read_csv(text))


def _extract_csv(content: bytes) -> bytes:
    """Return the archive's CSV file, or `content` itself if it has none, as a workbook does."""
    try:
        with ZipFile(BytesIO(content)) as archive:
            for member in archive.infolist():
                if member.filename.lower().endswith(".csv") and 0 < member.file_size <= MAX_UNZIPPED_BYTES:
                    with archive.open(member) as file:
                        return file.read(MAX_UNZIPPED_BYTES)
    except (BadZipFile, zlib.error, EOFError, OSError, RuntimeError, ValueError) as error:
        raise build_damaged_file_error() from error
    return content


def _read_xml_quotes(text: str) -> Iterator[RawQuote]:
    try:
        root = ElementTree.fromstring(text)
    except (ElementTree.ParseError, ValueError) as error:
        raise build_damaged_file_error() from error
    for day in root.iterfind(".//{*}Cube[@time]"):
        for quote in day:
            yield day.get("time", ""), quote.get("currency", ""), quote.get("rate", "")


def _read_table_quotes(sheets: dict[str, list[Row]]) -> Iterator[RawQuote]:
    for rows in sheets.values():
        headings: list[str] = []
        for row in rows:
            texts = [format_cell(cell).upper() for cell in row.cells]
            if "DATE" in texts:
                headings = texts
                continue
            cells = dict(zip(headings, row.cells, strict=False))
            for currency, quote in cells.items():
                yield cells.get("DATE", ""), currency, quote


def _parse_cells(
    cells: Iterable[Cell], parse_cell: Callable[[Cell], dict[str, ValueT]]
) -> dict[Cell, ValueT]:
    """Return the value of each of `cells`, provided that the formats which fit them all agree."""
    readings = {cell: parse_cell(cell) for cell in dict.fromkeys(cells)}
    match_counts = Counter(name for values in readings.values() for name in values)
    best_formats = {name for name, count in match_counts.items() if count == max(match_counts.values())}
    results = {}
    for cell, values in readings.items():
        candidates = {value for name, value in values.items() if name in best_formats}
        if not candidates:
            message = _("“{text}” in this file is not a date or a rate that can be read.")
            raise build_file_error("invalid_value", message.format(text=format_cell(cell)[:40]))
        if len(candidates) > 1:
            message = _("“{text}” can be read in two ways. Import the file as the bank publishes it.")
            raise build_file_error("ambiguous_value", message.format(text=format_cell(cell)))
        results[cell] = candidates.pop()
    return results
