"""Reads calendar dates as people and banks spell them. A time of day and its zone are dropped."""

import re
from datetime import date, timedelta
from functools import cache

from babel.dates import get_day_names, get_month_names

from lintel.core.dates import MAX_DATE, MIN_DATE
from lintel.core.search import normalize_text
from lintel.core.tabular.choices import DateOrder
from lintel.core.tabular.files import Cell, format_cell

LOCALES = ("en", "en_GB", "fr", "de", "de_AT", "es", "pt", "it", "ar", "ar_SY")
SPREADSHEET_EPOCH = date(1899, 12, 30)
REIWA_YEAR_OFFSET = 2018
TIME_PATTERN = re.compile(r"(?:[ ,t-]+|(?<=日))\d{1,2}:\d\d.*$")
REIWA_PATTERN = re.compile(r"^(?:令和|r) ?(\d{1,2})")
FILLER_WORDS = frozenset({"de", "del", "of", "st", "nd", "rd", "th", "er", "o", "年", "月", "日"})
ORDERS = tuple(DateOrder.values)

# Year, month and day.
DateParts = tuple[str, str, str]


def parse_date(cell: Cell) -> dict[str, date]:
    """Return the value of `cell` under each DateOrder with which it is a date."""
    text = normalize_text(format_cell(cell)[:80])
    values: dict[str, date | None]
    if re.fullmatch(r"\d{5}([.,]\d+)?", text):
        values = dict.fromkeys(ORDERS, SPREADSHEET_EPOCH + timedelta(days=int(text[:5])))
    else:
        values = {order: _build_date(*parts) for order, parts in _split_date(text).items()}
    return {order: value for order, value in values.items() if value and MIN_DATE <= value <= MAX_DATE}


def _split_date(text: str) -> dict[str, DateParts]:
    text = REIWA_PATTERN.sub(lambda match: str(REIWA_YEAR_OFFSET + int(match[1])), TIME_PATTERN.sub("", text))
    words = [word for word in re.findall(r"[^\W\d_]+", text) if word not in FILLER_WORDS]
    if any(word not in _get_month_numbers() and word not in _get_weekday_names() for word in words):
        return {}
    # A weekday precedes the month, and "mar" can be either.
    months = [_get_month_numbers()[word] for word in words if word in _get_month_numbers()][-1:]
    match re.findall(r"\d+", text), months:
        case [first, last], [month]:
            return dict.fromkeys(ORDERS, (first, month, last) if len(first) == 4 else (last, month, first))
        case [first, second, third], _:
            return _order_numbers(first, second, third, is_dotted=text.count(".") >= 2)
        case [digits], [] if len(digits) in (8, 14) and re.match(r"(19|20)\d\d(0\d|1[012])", digits):
            return _order_numbers(digits[:4], digits[4:6], digits[6:8])
        case [digits], [] if len(digits) in (6, 8):
            return _order_numbers(digits[:2], digits[2:4], digits[4:])
    return {}


def _order_numbers(first: str, second: str, third: str, *, is_dotted: bool = False) -> dict[str, DateParts]:
    if len(first) == 4:
        return dict.fromkeys(ORDERS, (first, second, third))
    if is_dotted:
        return dict.fromkeys(ORDERS, (third, second, first))
    return {
        DateOrder.DAY_FIRST: (third, second, first),
        DateOrder.MONTH_FIRST: (third, first, second),
        DateOrder.YEAR_FIRST: (first, second, third),
    }


def _build_date(year: str, month: str, day: str) -> date | None:
    century = 0 if len(year) != 2 else 1900 if int(year) >= 70 else 2000
    try:
        return date(century + int(year), int(month), int(day))
    except (ValueError, OverflowError):
        return None


@cache
def _get_month_numbers() -> dict[str, str]:
    numbers = {"sept": "9", "mrz": "3"}
    for locale in LOCALES:
        for names in (get_month_names("wide", locale=locale), get_month_names("abbreviated", locale=locale)):
            numbers |= {normalize_text(name).rstrip("."): str(number) for number, name in names.items()}
    return numbers


@cache
def _get_weekday_names() -> frozenset[str]:
    return frozenset(
        word
        for locale in (*LOCALES, "ja", "zh")
        for names in (get_day_names("wide", locale=locale), get_day_names("abbreviated", locale=locale))
        for word in re.findall(r"\w+", normalize_text(*names.values()))
    )
