"""Finds the currency of a table's amounts."""

from collections.abc import Sequence

from django.utils.translation import gettext as _

from lintel.core.currencies import DECIMAL_PLACES
from lintel.core.search import normalize_text
from lintel.core.tabular.files import Row, format_cell
from lintel.core.tabular.numbers import find_currency_code
from lintel.core.tabular.table import Table

# "$" and "¥" are missing because each stands for several currencies.
CURRENCY_NAMES = {
    "€": "EUR",
    "EURO": "EUR",
    "£": "GBP",
    "R$": "BRL",
    "₹": "INR",
    "円": "JPY",
    "人民币": "CNY",
    "RMB": "CNY",
}
# These codes are also English words, as in "All transactions".
WORD_CODES = frozenset({"ALL", "TOP", "TRY", "CUP", "BOB", "PEN"})


def read_currencies(table: Table, rows: Sequence[Row], amount_fields: Sequence[str]) -> list[str]:
    """Return the currency of each of `rows`, or "" where the file names none."""
    if currency := _find_currency(*map(table.get_heading, amount_fields)):
        return [currency] * len(rows)
    if "currency" not in table.columns and "currency" not in table.column_mapping:
        _map_currency_column(table, rows)
    title_texts = [format_cell(cell) for row in table.title_rows for cell in row.cells]
    title_currencies = set(map(find_currency_code, title_texts)) - WORD_CODES - {""}
    title_currency = title_currencies.pop() if len(title_currencies) == 1 else ""
    currencies = []
    for row in rows:
        text = table.get_text(row, "currency")
        currency = _find_currency(text, *(table.get_text(row, name) for name in amount_fields))
        if not currency and len(text) > 2 and "$" not in text:
            table.add_error(row, "currency", _("This is not a known currency."))
        currencies.append(currency or title_currency)
    return currencies


def _map_currency_column(table: Table, rows: Sequence[Row]) -> None:
    """Take the only column that holds the same currency code in every row, whatever its heading."""
    indexes = [
        index
        for first_row in rows[:1]
        for index, cell in enumerate(first_row.cells[: len(table.headings)])
        if cell in DECIMAL_PLACES and all(row.cells[index : index + 1] == [cell] for row in rows)
    ]
    if len(indexes) == 1:
        table.columns["currency"] = indexes


def _find_currency(*texts: str) -> str:
    text = normalize_text(*texts).upper()
    return find_currency_code(text) or next(
        (code for name, code in CURRENCY_NAMES.items() if name in text), ""
    )
