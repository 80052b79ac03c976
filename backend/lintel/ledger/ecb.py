"""Reads the European Central Bank's reference rate files: XML, CSV, and the ZIP that holds a CSV."""

import csv
import re
import zlib
from collections.abc import Callable, Iterable
from contextlib import suppress
from datetime import date
from decimal import Decimal
from functools import partial
from io import BytesIO, StringIO
from time import strptime
from typing import TypeVar
from zipfile import BadZipFile, ZipFile, is_zipfile

import chardet
from defusedxml import ElementTree
from django.utils.translation import gettext as _

from lintel.core.currencies import DECIMAL_PLACES
from lintel.core.errors import InvalidInputError

ValueT = TypeVar("ValueT")
# By date, the units of each currency per euro.
EuroQuotes = dict[date, dict[str, Decimal]]
# A date and its quotes by currency, as the file spells them.
TextRow = tuple[str, dict[str, str]]

MAX_UNZIPPED_BYTES = 10 * 1024 * 1024
MISSING_QUOTES = ("", "N/A", "#N/A", "-")
DATE_FORMATS = (
    "%Y-%m-%d",
    "%d %B %Y",
    "%d %b %Y",
    "%d.%m.%Y",
    "%d/%m/%Y",
    "%m/%d/%Y",
    "%Y/%m/%d",
    "%d-%b-%y",
)


def parse_ecb_file(content: bytes) -> EuroQuotes:
    try:
        content = _extract_csv(content) if is_zipfile(BytesIO(content)) else content
        rows = _read_xml_rows(content) if b"<Cube" in content else _read_table_rows(content)
    except (
        BadZipFile,
        zlib.error,
        RuntimeError,
        EOFError,
        ElementTree.ParseError,
        ValueError,
        LookupError,
        csv.Error,
    ) as error:
        raise _build_format_error() from error
    rows = [(day, _select_quotes(quotes)) for day, quotes in rows]
    rows = [(day, quotes) for day, quotes in rows if quotes]
    if not rows:
        raise _build_format_error()
    dates = _parse_texts(
        [day for day, _quotes in rows], [partial(_parse_date, item) for item in DATE_FORMATS]
    )
    numbers = _parse_texts(
        [text for _day, quotes in rows for text in quotes.values()],
        [partial(_parse_number, ".", ","), partial(_parse_number, ",", ".")],
    )
    return {
        dates[day]: {currency: numbers[text] for currency, text in quotes.items()} for day, quotes in rows
    }


def _build_format_error() -> InvalidInputError:
    message = _("This is not a European Central Bank rate file. Choose its CSV, XML or ZIP download.")
    return InvalidInputError("file", "unknown_format", message)


def _extract_csv(content: bytes) -> bytes:
    """Return the archive's CSV file, or `content` itself if it has none, as a workbook does."""
    with ZipFile(BytesIO(content)) as archive:
        for member in archive.infolist():
            if member.filename.lower().endswith(".csv") and member.file_size <= MAX_UNZIPPED_BYTES:
                with archive.open(member) as file:
                    return file.read(MAX_UNZIPPED_BYTES)
    return content


def _read_xml_rows(content: bytes) -> list[TextRow]:
    return [
        (day.get("time", ""), {quote.get("currency", ""): quote.get("rate", "") for quote in day})
        for day in ElementTree.fromstring(content).iterfind(".//{*}Cube[@time]")
    ]


def _read_table_rows(content: bytes) -> list[TextRow]:
    text = content.decode(chardet.detect(content)["encoding"] or "utf-8")
    currencies: list[str] = []
    rows = []
    for cells in csv.reader(StringIO(text)):
        names = [cell.strip().upper() for cell in cells]
        if "DATE" in names:
            currencies = names
        elif currencies:
            quotes = dict(zip(currencies, names, strict=False))
            rows.append((quotes.pop("DATE", ""), quotes))
    return rows


def _select_quotes(quotes: dict[str, str]) -> dict[str, str]:
    """Drop the empty cells, and the currencies that no longer exist."""
    return {
        code: text for code, text in quotes.items() if code in DECIMAL_PLACES and text not in MISSING_QUOTES
    }


def _parse_texts(texts: Iterable[str], parsers: Iterable[Callable[[str], ValueT]]) -> dict[str, ValueT]:
    """Return the value of each of `texts`, provided that the `parsers` which accept them all agree."""
    unique_texts = list(dict.fromkeys(texts))
    results = []
    for parse_text in parsers:
        values: dict[str, ValueT] = {}
        with suppress(ValueError):
            for text in unique_texts:
                values[text] = parse_text(text)
        results.append(values)
    best_values = max(results, key=len)
    if len(best_values) < len(unique_texts):
        message = _("“{text}” in this file is not a date or a rate that can be read.")
        raise InvalidInputError(
            "file", "invalid_value", message.format(text=unique_texts[len(best_values)][:40])
        )
    for values in results:
        if len(values) == len(best_values) and values != best_values:
            text = next(text for text in unique_texts if values[text] != best_values[text])
            message = _("“{text}” can be read in two ways. Import the file as the bank publishes it.")
            raise InvalidInputError("file", "ambiguous_value", message.format(text=text))
    return best_values


def _parse_date(date_format: str, text: str) -> date:
    return date(*strptime(text, date_format)[:3])


def _parse_number(decimal_separator: str, group_separator: str, text: str) -> Decimal:
    grouping = rf"[{group_separator}\s'’]"
    if not re.fullmatch(rf"(\d+|[1-9]\d{{0,2}}({grouping}\d{{3}})+)([{decimal_separator}]\d+)?", text):
        raise ValueError(f"text must be a number with decimal_separator {decimal_separator!r}, got {text!r}")
    return Decimal(re.sub(grouping, "", text).replace(decimal_separator, "."))
