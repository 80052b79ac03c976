"""Recognises a statement's format by its content, and parses it."""

import re
from collections.abc import Callable

from django.utils.translation import gettext as _

from lintel.banking.parsers.camt import parse_camt
from lintel.banking.parsers.columns import STATEMENT_SCHEMA
from lintel.banking.parsers.ofx import parse_ofx
from lintel.banking.parsers.statement import Statement, Transaction
from lintel.banking.parsers.swift import parse_mt940
from lintel.banking.parsers.tabular import parse_table
from lintel.core.dates import MAX_DATE, MIN_DATE
from lintel.core.money import MAX_AMOUNT
from lintel.core.tabular import files
from lintel.core.tabular.table import ReadOptions, SavedLayouts, Table

SIGNATURE_SAMPLE_LENGTH = 8192
# The pattern that identifies a format, the pattern that starts each of its entries, and its parser.
PARSERS: list[tuple[str, str, Callable[[str], Statement]]] = [
    (r"<(\w+:)?BkToCstmr", r"<(?:\w+:)?Ntry>", parse_camt),
    (r"(?i)<OFX[\s>]|^OFXHEADER", r"(?i)<STMTTRN>", parse_ofx),
    (r"(^|[\r\n]) *:(60[FM]|61|28C):", r":61:", parse_mt940),
]


def parse_statement(
    content: bytes, default_currency: str, options: ReadOptions, saved_layouts: SavedLayouts
) -> Statement:
    """Parse `content`, or raise InvalidInputError. `default_currency` applies where the file names none."""
    statement = _parse_content(content, options, saved_layouts)
    for transaction in statement.transactions:
        statement.uses_default_currency |= not transaction.currency
        transaction.currency = transaction.currency.upper() or default_currency
    if not all(map(_is_valid, statement.transactions)):
        raise files.build_damaged_file_error()
    files.validate_row_count(len(statement.transactions))
    statement.transactions = [
        transaction for transaction in statement.transactions if round(transaction.amount, 4)
    ]
    return statement


def _parse_content(content: bytes, options: ReadOptions, saved_layouts: SavedLayouts) -> Statement:
    if files.is_workbook(content):
        sheets = files.read_sheets(content)
    else:
        text = files.decode_text(content, options.encoding)
        for signature, entry_pattern, parse_text in PARSERS:
            if re.search(signature, text[:SIGNATURE_SAMPLE_LENGTH]):
                files.validate_row_count(len(re.findall(entry_pattern, text)))
                try:
                    return parse_text(text)
                # ElementTree raises SyntaxError, Decimal ArithmeticError and mt940 RuntimeError.
                except (ValueError, LookupError, SyntaxError, ArithmeticError, RuntimeError) as error:
                    raise files.build_damaged_file_error() from error
        sheets = files.read_csv(text)
    table = Table(sheets, STATEMENT_SCHEMA, options, saved_layouts)
    if len(table.headings) < 2:
        message = _("This is not a bank statement. Choose a CSV, XLSX, CAMT.053, MT940 or OFX file.")
        raise files.build_file_error("unsupported_file", message)
    return parse_table(table)


def _is_valid(transaction: Transaction) -> bool:
    return (
        transaction.amount.is_finite()
        and abs(transaction.amount) <= MAX_AMOUNT
        and MIN_DATE <= (transaction.date or MIN_DATE) <= MAX_DATE
        and re.fullmatch("[A-Z]{3}", transaction.currency) is not None
    )
