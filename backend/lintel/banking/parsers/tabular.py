"""Statements saved as CSV or XLSX."""

import re
from collections.abc import Mapping, Sequence
from decimal import Decimal

from django.utils.translation import gettext as _

from lintel.banking.choices import StatementFormat
from lintel.banking.matching.references import find_references
from lintel.banking.parsers.columns import BALANCE_WORDS, CREDIT_WORDS, DEBIT_WORDS, UNBOOKED_WORDS
from lintel.banking.parsers.currencies import read_currencies
from lintel.banking.parsers.statement import Statement, Transaction, join_texts
from lintel.core.money import ZERO
from lintel.core.tabular.dates import parse_date
from lintel.core.tabular.files import Cell, Row, format_cell
from lintel.core.tabular.numbers import parse_number
from lintel.core.tabular.table import Table
from lintel.core.tabular.vocabulary import compact_text, is_total_label


def parse_table(table: Table) -> Statement:
    """Return the transactions of `table`. There are none until every amount has exactly one reading."""
    statement = Statement(StatementFormat.TABLE, table=table)
    amount_fields = _choose_amount_fields(table)
    if "date" not in table.columns:
        table.missing_fields.append("date")
    if not amount_fields:
        return statement

    rows, descriptions = _select_rows(table, amount_fields, statement)
    numbers = table.read_numbers(rows, *amount_fields, *_list_balance_fields(table, rows))
    dates = table.read_dates(rows, "date")
    amounts = _read_amounts(table, rows, amount_fields, numbers)
    if amounts is None:
        return statement
    for row, amount, currency in zip(rows, amounts, read_currencies(table, rows, amount_fields), strict=True):
        statement.transactions.append(
            Transaction(
                date=dates.get(table.get_cell(row, "date")),
                amount=amount,
                currency=currency,
                description=join_texts(descriptions[row.number]),
                counterparty_name=join_texts([table.get_text(row, "counterparty")]),
                transaction_identifier=join_texts([table.get_text(row, "transaction_id")]),
            )
        )
    balances = [numbers.get(table.get_cell(row, "balance")) for row in rows]
    statement.has_balance_mismatch = not (
        _is_balanced(amounts, balances) or _is_balanced(amounts[::-1], balances[::-1])
    )
    return statement


def _choose_amount_fields(table: Table) -> list[str]:
    sides: list[str] = [name for name in ("credit", "debit") if name in table.columns]
    is_mapped = {name: bool(table.column_mapping.get(name)) for name in ("amount", "credit", "debit")}
    prefers_sides = is_mapped["credit"] or is_mapped["debit"] or not is_mapped["amount"]
    if len(sides) == 2 and prefers_sides:
        return sides
    if "amount" in table.columns:
        return ["amount"]
    # A column headed "Debit/Credit" can hold the signed amounts themselves.
    if not sides and any(parse_number(table.get_cell(row, "direction")) for row in table.rows):
        table.columns["amount"] = table.columns.pop("direction")
        return ["amount"]
    other_side = "debit" if sides == ["credit"] else "credit"
    if sides and (is_mapped[sides[0]] or all(table.get_cell(row, sides[0]) != "" for row in table.rows)):
        return sides
    table.missing_fields.append(other_side if sides else "amount")
    return []


def _select_rows(
    table: Table, amount_fields: Sequence[str], statement: Statement
) -> tuple[list[Row], dict[int, list[str]]]:
    """Return the rows that are booked transactions, and the parts of each one's description."""
    rows: list[Row] = []
    descriptions: dict[int, list[str]] = {}
    valid_dates = {cell for cell in {table.get_cell(row, "date") for row in table.rows} if parse_date(cell)}
    for row in table.rows:
        date_cell, description = table.get_cell(row, "date"), table.get_text(row, "description")
        amount_cells = [cell for name in amount_fields for cell in table.list_cells(row, name)]
        if not amount_cells:
            statement.missing_amount_count += date_cell in valid_dates
            if rows and description and date_cell == "" and row.cells[0] == "":
                descriptions[rows[-1].number].append(description)
        elif UNBOOKED_WORDS & {compact_text(table.get_text(row, name)) for name in ("status", "date")}:
            statement.unbooked_count += 1
        elif compact_text(description) in BALANCE_WORDS and not table.get_text(row, "counterparty"):
            table.skipped_row_numbers.append(row.number)
        elif date_cell in valid_dates or not _is_summary_row(table, row, amount_cells):
            if date_cell == "" and "date" in table.columns:
                table.add_error(row, "date", _("This row has no date."))
            rows.append(row)
            # A payment reference counts in whichever column the bank has put it.
            other_texts = [cell for cell in row.cells if isinstance(cell, str) and cell not in description]
            descriptions[row.number] = [description, *filter(find_references, other_texts)]
        else:
            table.skipped_row_numbers.append(row.number)
    return rows, descriptions


def _is_summary_row(table: Table, row: Row, amount_cells: Sequence[Cell]) -> bool:
    """Return whether a row without a valid date is a total, a balance or a footnote."""
    labels = [
        cell for cell in row.cells if isinstance(cell, str) and len(cell) > 1 and not parse_number(cell)
    ]
    if any(is_total_label(label) or compact_text(label) in BALANCE_WORDS for label in labels):
        return True
    if "date" not in table.columns:
        return False
    has_label_as_date = bool(re.match(r"[^\W\d]{4}|\D+$", table.get_text(row, "date")))
    return not labels or has_label_as_date or not any(map(parse_number, amount_cells))


def _list_balance_fields(table: Table, rows: Sequence[Row]) -> list[str]:
    """The balance is only a check, so a column with unreadable values is left out."""
    is_readable = all(parse_number(cell) for row in rows for cell in table.list_cells(row, "balance"))
    return ["balance"] if is_readable else []


def _read_amounts(
    table: Table, rows: Sequence[Row], amount_fields: Sequence[str], numbers: Mapping[Cell, Decimal]
) -> list[Decimal] | None:
    columns = {}
    for name in amount_fields:
        cells = [table.get_cell(row, name) for row in rows]
        if any(cell != "" and cell not in numbers for cell in cells):
            return None
        columns[name] = [numbers.get(cell, ZERO) for cell in cells]
    if "amount" in columns:
        return _apply_directions(table, rows, columns["amount"])
    credits, debits = (columns.get(name, [ZERO] * len(rows)) for name in ("credit", "debit"))
    # Banks write debits with or without a minus. One with the rarer sign is a reversal.
    debit_sign = 1 if sum(debit < 0 for debit in debits) > sum(debit > 0 for debit in debits) else -1
    return [credit + debit_sign * debit for credit, debit in zip(credits, debits, strict=True)]


def _apply_directions(table: Table, rows: Sequence[Row], amounts: list[Decimal]) -> list[Decimal] | None:
    """Sign unsigned `amounts` from the column that says "debit" or "credit", whatever its heading."""
    if not amounts or any(amount < 0 for amount in amounts):
        return amounts
    mapped_indexes = {index for indexes in table.columns.values() for index in indexes}
    free_indexes = [index for index in range(len(table.headings)) if index not in mapped_indexes]
    for index in table.columns.get("direction", free_indexes):
        markers = ["".join(map(format_cell, row.cells[index : index + 1])) for row in rows]
        if all(map(_parse_direction, markers)):
            table.columns["direction"] = [index]
            return [
                amount * _parse_direction(marker) for amount, marker in zip(amounts, markers, strict=True)
            ]
    if "direction" not in table.columns:
        return amounts
    for row in rows:
        if not _parse_direction(table.get_text(row, "direction")):
            table.add_error(row, "direction", _("This does not say whether the money came in or went out."))
    return None


def _parse_direction(marker: str) -> int:
    """Return 1 for a credit, -1 for a debit and 0 for any other `marker`."""
    word = compact_text(marker)
    return (marker == "+" or word in CREDIT_WORDS) - (marker == "-" or word in DEBIT_WORDS)


def _is_balanced(amounts: Sequence[Decimal], balances: Sequence[Decimal | None]) -> bool:
    """Return whether the first and last running balance differ by the amounts between them."""
    known_balances = [(index, balance) for index, balance in enumerate(balances) if balance is not None]
    if not known_balances:
        return True
    (first_index, first_balance), (last_index, last_balance) = known_balances[0], known_balances[-1]
    return first_balance + sum(amounts[first_index + 1 : last_index + 1]) == last_balance
