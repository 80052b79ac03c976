"""Previews and imports a statement file."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.banking import texts
from lintel.banking.choices import BankLineStatus
from lintel.banking.matching.duplicates import TRANSACTION_FIELDS, exclude_duplicates
from lintel.banking.models import BankImport, BankLine
from lintel.banking.parsers.files import parse_statement
from lintel.banking.parsers.statement import Statement, Transaction
from lintel.banking.services.posting import match_queued_lines
from lintel.banking.tasks import match_bank_import
from lintel.core.after_commit import enqueue_task
from lintel.core.bulk import insert_instances
from lintel.core.currencies import DECIMAL_PLACES
from lintel.core.money import ZERO, serialize_money
from lintel.core.search import normalize_text
from lintel.core.tabular.jobs import MAX_INLINE_ROW_COUNT, load_saved_layouts, lock_imports
from lintel.core.tabular.serializers import describe_table
from lintel.core.tabular.table import ReadOptions
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership

SAMPLE_LINE_COUNT = 5


def preview_statement(
    actor: Membership, *, file_name: str, content: bytes, options: ReadOptions, currency: str = ""
) -> dict[str, Any]:
    statement = _read_statement(actor, content, options, currency)
    transactions = _list_importable(statement)
    new_count = len(exclude_duplicates(actor.portfolio_id, transactions))
    dates = [item.date for item in statement.transactions if item.date]
    return {
        **describe_table(statement.table),
        "file_name": file_name,
        "format": statement.format,
        "totals": _calculate_totals(statement.transactions),
        "line_count": len(statement.transactions),
        "new_count": new_count,
        "duplicate_count": len(transactions) - new_count,
        "first_date": min(dates, default=None),
        "last_date": max(dates, default=None),
        "has_balance_mismatch": statement.has_balance_mismatch,
        "uses_default_currency": statement.uses_default_currency,
        "sample_lines": transactions[:SAMPLE_LINE_COUNT],
        "notices": _list_notices(statement),
    }


@transaction.atomic
def import_statement(
    actor: Membership, *, file_name: str, content: bytes, options: ReadOptions, currency: str = ""
) -> BankImport:
    """Store the new lines of a statement and match them, in a worker if they are many."""
    statement = _read_statement(actor, content, options, currency)
    table = statement.table
    if table and (error := table.find_blocking_error()):
        raise error
    lock_imports(BankImport, actor.portfolio_id)
    transactions = _list_importable(statement)
    new_transactions = exclude_duplicates(actor.portfolio_id, transactions)
    credit_count = sum(item.amount > 0 for item in new_transactions)
    bank_import = BankImport.objects.create(
        portfolio=actor.portfolio,
        created_by=actor,
        file_name=file_name,
        format=statement.format,
        total_count=len(new_transactions),
        processed_count=len(new_transactions) - credit_count,
        duplicate_count=len(transactions) - len(new_transactions),
        has_balance_mismatch=statement.has_balance_mismatch,
        layout_digest=table.layout_digest if table else "",
        layout=table.get_layout() if table else {},
        text_columns=[table.columns.get(name) for name in ("description", "counterparty")] if table else [],
    )
    insert_instances([_build_line(bank_import, item) for item in new_transactions])
    text = texts.STATEMENT_IMPORTED.bind_parameters(file_name=file_name)
    record_activity(actor, text, bank_import.get_reference(), bank_import.get_audience())
    if credit_count > MAX_INLINE_ROW_COUNT:
        enqueue_task(match_bank_import, str(bank_import.id))
    else:
        match_queued_lines(bank_import)
        bank_import.refresh_from_db()
    return bank_import


def _read_statement(actor: Membership, content: bytes, options: ReadOptions, currency: str) -> Statement:
    saved_layouts = load_saved_layouts(BankImport.objects.filter(portfolio_id=actor.portfolio_id))
    return parse_statement(content, currency or actor.portfolio.base_currency, options, saved_layouts)


def _list_importable(statement: Statement) -> list[Transaction]:
    return [item for item in statement.transactions if item.currency in DECIMAL_PLACES]


def _build_line(bank_import: BankImport, item: Transaction) -> BankLine:
    return BankLine(
        portfolio_id=bank_import.portfolio_id,
        bank_import_id=bank_import.id,
        status=BankLineStatus.QUEUED if item.amount > 0 else BankLineStatus.UNMATCHED,
        search_text=normalize_text(
            item.counterparty_name, item.description, serialize_money(item.amount, item.currency)
        ),
        **{name: getattr(item, name) for name in TRANSACTION_FIELDS},
    )


def _calculate_totals(transactions: Sequence[Transaction]) -> list[dict[str, str]]:
    totals: dict[str, dict[str, Decimal]] = defaultdict(lambda: {"credit_total": ZERO, "debit_total": ZERO})
    for item in transactions:
        totals[item.currency]["credit_total" if item.amount > 0 else "debit_total"] += abs(item.amount)
    return [
        {"currency": currency, **{name: _serialize_total(total, currency) for name, total in sides.items()}}
        for currency, sides in sorted(totals.items())
    ]


def _serialize_total(total: Decimal, currency: str) -> str:
    # A statement can be in a withdrawn currency, such as DEM.
    return serialize_money(total, currency) if currency in DECIMAL_PLACES else f"{total:.2f}"


def _list_notices(statement: Statement) -> list[str]:
    notices = [
        _("Lines in {currency} are left out, because that currency is not in use.").format(currency=currency)
        for currency in sorted({item.currency for item in statement.transactions} - DECIMAL_PLACES.keys())
    ]
    if statement.unbooked_count:
        message = _("Lines left out because the bank has not booked them: {count}")
        notices.append(message.format(count=statement.unbooked_count))
    if statement.missing_amount_count:
        message = _("Rows left out because they have no amount: {count}")
        notices.append(message.format(count=statement.missing_amount_count))
    return [*notices, *(statement.table.list_notices() if statement.table else [])]
