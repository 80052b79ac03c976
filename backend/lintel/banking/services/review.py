"""What a member does with a line that was not posted automatically, and how they undo it."""

from collections.abc import Sequence
from typing import Any

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.banking import texts
from lintel.banking.choices import BankLineStatus
from lintel.banking.models import BankImport, BankLine, BankMatch
from lintel.banking.services.alerts import sync_unmatched_alert
from lintel.banking.services.posting import build_payment_draft, lock_bank_import
from lintel.billing.choices import PaymentKind
from lintel.billing.models import Payment, PaymentReport
from lintel.billing.services.accounts import require_account_currency
from lintel.billing.services.locks import lock_account
from lintel.billing.services.payment_reports import confirm_payment_report
from lintel.billing.services.payments import record_payments, reverse_payment
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_money
from lintel.core.money import Money
from lintel.core.stored_text import TextTemplate
from lintel.ledger.choices import INCOME_CATEGORIES
from lintel.ledger.services.expenses import record_expense, reverse_expense
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership


@transaction.atomic
def match_line(
    actor: Membership,
    line: BankLine,
    *,
    parts: Sequence[dict[str, Any]] = (),
    payment: Payment | None = None,
    payment_report: PaymentReport | None = None,
) -> None:
    """Link `line` to `payment`, confirm `payment_report` with it, or record a payment for each of `parts`."""
    _lock_unmatched_line(line)
    if line.amount < 0:
        raise InvalidInputError(None, "not_credit", _("Only money received can be matched to a payer."))
    if payment:
        _link_payment(line, payment)
    elif payment_report:
        require_account_currency(payment_report.billing_account, line.currency)
        confirm_payment_report(actor, payment_report, amount=line.amount)
        assert payment_report.payment is not None
        BankMatch.objects.create(line=line, payment=payment_report.payment)
    else:
        _record_parts(actor, line, parts)
    _change_status(actor, line, BankLineStatus.MATCHED, texts.LINE_MATCHED)


@transaction.atomic
def book_line(
    actor: Membership, line: BankLine, *, category: str, description: str = "", **fields: Any
) -> None:
    """Record a debit as an expense, or a credit as income without an invoice."""
    _lock_unmatched_line(line)
    if (category in INCOME_CATEGORIES) != (line.amount > 0):
        message = _("Choose an income category for money in, and an expense category for money out.")
        raise InvalidInputError("category", "wrong_direction", message)
    expense = record_expense(
        actor,
        category=category,
        amount=abs(line.amount),
        currency=line.currency,
        date=line.date,
        description=description or (line.counterparty_name or line.description)[:200],
        **fields,
    )
    _change_status(actor, line, BankLineStatus.BOOKED, texts.LINE_BOOKED, expense=expense)


@transaction.atomic
def ignore_line(actor: Membership, line: BankLine) -> None:
    _lock_unmatched_line(line)
    _change_status(actor, line, BankLineStatus.IGNORED, texts.LINE_IGNORED)


@transaction.atomic
def ignore_debits(actor: Membership, bank_import: BankImport) -> None:
    lock_bank_import(bank_import.id)
    bank_import.lines.filter(status=BankLineStatus.UNMATCHED, amount__lt=0).update(
        status=BankLineStatus.IGNORED
    )
    text = texts.DEBITS_IGNORED.bind_parameters(file_name=bank_import.file_name)
    record_activity(actor, text, bank_import.get_reference(), bank_import.get_audience())


@transaction.atomic
def reopen_line(actor: Membership, line: BankLine) -> None:
    """Return `line` to review, and reverse the payments or the expense that it created."""
    _lock_line(line)
    if line.status in (BankLineStatus.QUEUED, BankLineStatus.UNMATCHED):
        raise InvalidInputError(None, "not_matched", _("There is nothing to undo on this line."))
    reason = _("The match with the bank statement was undone.")
    created_matches = line.matches.filter(is_linked=False, payment__reversal_date=None)
    for match in created_matches.select_related("payment").order_by("payment__billing_account_id"):
        reverse_payment(actor, match.payment, reason)
    line.matches.all().delete()
    if line.expense and not line.expense.reversal_date:
        reverse_expense(actor, line.expense, reason)
    _change_status(actor, line, BankLineStatus.UNMATCHED, texts.LINE_REOPENED, expense=None, match_reason="")


def _link_payment(line: BankLine, payment: Payment) -> None:
    lock_account(payment.billing_account_id)
    payments = Payment.objects.filter(
        kind=PaymentKind.MONEY,
        amount=line.amount,
        currency=line.currency,
        reversal_date=None,
        bank_match=None,
    )
    if not payments.contains(payment):
        message = _("Choose a payment of the same amount that has no bank line yet.")
        raise InvalidInputError("payment", "other_payment", message)
    BankMatch.objects.create(line=line, payment=payment, is_linked=True)


def _record_parts(actor: Membership, line: BankLine, parts: Sequence[dict[str, Any]]) -> None:
    if sum(part["amount"] for part in parts) != line.amount:
        message = _("The parts need to add up to {amount}.").format(
            amount=format_money(line.amount, line.currency)
        )
        raise InvalidInputError("parts", "wrong_total", message)
    drafts = [build_payment_draft(line, part["billing_account"], part["amount"]) for part in parts]
    BankMatch.objects.bulk_create(
        BankMatch(line=line, payment=payment) for payment in record_payments(actor, drafts)
    )


def _lock_line(line: BankLine) -> None:
    bank_import = lock_bank_import(line.bank_import_id)
    line.refresh_from_db()
    line.bank_import = bank_import


def _lock_unmatched_line(line: BankLine) -> None:
    _lock_line(line)
    if line.status != BankLineStatus.UNMATCHED:
        raise InvalidInputError(None, "already_matched", _("This line has already been dealt with."))


def _change_status(
    actor: Membership, line: BankLine, status: BankLineStatus, template: TextTemplate, **values: Any
) -> None:
    line.update_fields(status=status, **values)
    sync_unmatched_alert(line.bank_import)
    text = template.bind_parameters(amount=Money(line.amount, line.currency), date=line.date)
    record_activity(actor, text, line.bank_import.get_reference(), line.bank_import.get_audience())
