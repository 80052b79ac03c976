"""Reads numbers as people and banks spell them."""

import re
import unicodedata
from decimal import Decimal

from lintel.core.currencies import DECIMAL_PLACES
from lintel.core.money import MAX_AMOUNT
from lintel.core.tabular.choices import DecimalSeparator
from lintel.core.tabular.files import Cell

CHARACTER_REPLACEMENTS = str.maketrans("−–—‐▲△’٬", "------''")
ARABIC_DECIMAL_SEPARATOR = "٫"
CURRENCY_CODE_PATTERN = re.compile(r"(?<![A-Za-z])[A-Z]{3}(?![A-Za-z])")
UNIT_PATTERN = re.compile(
    r"[A-Z]{0,2}\$|[£¥฿\u20a0-\u20c0円元%‰]|ZŁ|KČ|SQ\.? ?(?:FT|M)|M2|QM|S?FR\.?|KR\.?|RS\.?|RMB"
    r"|LEI|FT|SF|EUROS?|[\u0621-\u064a][\u0621-\u064a.]*|PCM|/ ?MO(?:NTH)?|/10{2,}$"
)
SIGNED_PATTERN = re.compile(
    r"(?P<prefix>[-+(]?) *(?P<digits>[\d.,][\d.,' ]*?)(?P<exponent>E[-+]?\d\d?)?"
    r" *(?P<suffix>[-+)CDHS]|CR|DR|DB|)"
)
# No currency with one of these symbols has three decimal places, so "$1,560" has one reading.
TWO_PLACE_SYMBOLS = frozenset("$£€¥円元")
NEGATIVE_MARKS = frozenset({"-", "(", "D", "DR", "DB", "S"})
SEPARATOR_CHARACTERS = {DecimalSeparator.POINT.value: (".", ","), DecimalSeparator.COMMA.value: (",", ".")}
# Groups of two digits before the last group are the Indian convention.
DIGIT_PATTERNS = {
    name: re.compile(rf"(\d*|(?!0)\d{{1,3}}(?:[{group}' ]\d{{2,3}})*[{group}' ]\d{{3}})(?:[{point}](\d*))?")
    for name, (point, group) in SEPARATOR_CHARACTERS.items()
}


def find_currency_code(text: str) -> str:
    return next((code for code in CURRENCY_CODE_PATTERN.findall(text) if code in DECIMAL_PLACES), "")


def parse_number(cell: Cell) -> dict[str, Decimal]:
    """Return the value of `cell` under each DecimalSeparator with which it is a number."""
    if isinstance(cell, str):
        values = _parse_text(cell)
    else:
        values = dict.fromkeys(SEPARATOR_CHARACTERS, cell) if isinstance(cell, Decimal) else {}
    return {separator: value for separator, value in values.items() if abs(value) <= MAX_AMOUNT}


def _parse_text(cell: str) -> dict[str, Decimal]:
    if ARABIC_DECIMAL_SEPARATOR in cell:
        value = _parse_text(cell.replace(ARABIC_DECIMAL_SEPARATOR, ".")).get(DecimalSeparator.POINT)
        return {} if value is None else dict.fromkeys(SEPARATOR_CHARACTERS, value)
    text = unicodedata.normalize("NFKC", cell[:80]).translate(CHARACTER_REPLACEMENTS).upper()
    text = UNIT_PATTERN.sub("", text.replace(find_currency_code(text), "")).strip()
    # In "1.200,-" the dash stands for zero cents.
    match = SIGNED_PATTERN.fullmatch(re.sub(r"(?<=\d[.,])-+$", "00", text))
    if match is None:
        return {}
    sign = "-" if NEGATIVE_MARKS & {match["prefix"], match["suffix"]} else ""
    values = {}
    for separator, pattern in DIGIT_PATTERNS.items():
        if (parts := pattern.fullmatch(match["digits"])) and any(parts.groups()):
            integer_digits = re.sub(r"\D", "", parts[1])
            values[separator] = Decimal(f"{sign}0{integer_digits}.{parts[2] or ''}{match['exponent'] or ''}")
    if len(set(values.values())) > 1 and not TWO_PLACE_SYMBOLS.isdisjoint(cell):
        return dict([max(values.items(), key=lambda item: abs(item[1]))])
    return values
