"""Creates invoices."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from django.db import transaction

from lintel.billing import texts
from lintel.billing.calculations.late_fees import LateFeeRule, calculate_overdue_date
from lintel.billing.calculations.statuses import UPCOMING_INTERVAL
from lintel.billing.choices import InvoiceKind
from lintel.billing.labels import format_document_number
from lintel.billing.models import BillingAccount, Invoice
from lintel.billing.models.account_rows import AccountRow
from lintel.billing.models.schedules import get_late_fee_columns
from lintel.billing.services.activity import AccountActivity, record_account_activities
from lintel.billing.services.alerts import needs_alert, notify_invoice_payers
from lintel.billing.services.locks import LockedAccounts, lock_accounts
from lintel.billing.services.numbers import reserve_numbers
from lintel.billing.services.settlement import settle_accounts
from lintel.billing.services.validation import require_active_property, validate_charge
from lintel.core.bulk import insert_instances, update_instances
from lintel.core.dates import MAX_DATE
from lintel.core.models import RecordType
from lintel.core.money import ZERO, Money, calculate_percentage
from lintel.core.stored_text import TextParameter, TextTemplate
from lintel.portfolios.models import Membership

DATE_COLUMNS = ("issue_date", "due_date", "expected_date", "payable_date", "overdue_date", "review_date")
FEE_FREE_KINDS = frozenset({InvoiceKind.DEPOSIT, InvoiceKind.OPENING_ARREARS})


@dataclass(slots=True)
class InvoiceDraft:
    account: BillingAccount
    kind: str
    # The charge before tax.
    amount: Decimal
    # None for a stage that waits for `issue_invoices`.
    due_date: date | None
    description: str = ""
    tax_percent: Decimal = ZERO
    late_fee_rule: LateFeeRule | None = None
    stage_index: int | None = None
    # The date on which the forecast counts an invoice without `due_date`.
    expected_date: date | None = None


@transaction.atomic
def create_invoices(actor: Membership | None, drafts: Sequence[InvoiceDraft]) -> list[Invoice]:
    """Create an invoice outside any schedule for each of `drafts`, and return them in the same order."""
    accounts = lock_accounts(draft.account.id for draft in drafts)
    invoices = []
    for draft in drafts:
        account = accounts[draft.account.id]
        require_active_property(account.property)
        validate_charge(draft.amount, draft.late_fee_rule, account.currency)
        invoices.append(build_invoice(draft, account.property.get_today(), parties=account.get_parties()))
    settle_accounts(insert_invoices(invoices, accounts))
    return _log_and_notify_invoices(actor, texts.INVOICE_CREATED, invoices, accounts)


@transaction.atomic
def issue_invoices(actor: Membership | None, due_dates: Mapping[Invoice, date]) -> list[Invoice]:
    """Give waiting invoices their due dates, and return them. An issued or void invoice is skipped."""
    accounts = lock_accounts(invoice.billing_account_id for invoice in due_dates)
    invoices = _list_unissued_invoices(list(due_dates))
    for invoice in invoices:
        property = accounts[invoice.billing_account_id].property
        require_active_property(property)
        _set_dates(invoice, due_dates[invoice], invoice.get_late_fee_rule(), property.get_today())
    update_instances(invoices, DATE_COLUMNS)
    settle_accounts(accounts.values())
    return _log_and_notify_invoices(actor, texts.INVOICE_ISSUED, invoices, accounts)


@transaction.atomic
def set_expected_dates(expected_dates: Mapping[Invoice, date | None]) -> None:
    """Move waiting invoices in the forecast. An issued or void invoice is skipped."""
    lock_accounts(invoice.billing_account_id for invoice in expected_dates)
    invoices = _list_unissued_invoices(list(expected_dates))
    for invoice in invoices:
        invoice.expected_date = expected_dates[invoice] or MAX_DATE
    update_instances(invoices, ["expected_date"])


def build_invoice(draft: InvoiceDraft, today: date, **columns: Any) -> Invoice:
    """Build an unsaved, scheduled invoice. `insert_invoices` numbers it, and settlement sets its status."""
    account = draft.account
    late_fee_rule = None if draft.kind in FEE_FREE_KINDS else draft.late_fee_rule
    tax_amount = (
        calculate_percentage(draft.amount, draft.tax_percent, account.currency) if draft.tax_percent else ZERO
    )
    invoice = Invoice(
        kind=draft.kind,
        description=draft.description,
        stage_index=draft.stage_index,
        issue_date=today,
        expected_date=draft.expected_date or MAX_DATE,
        charge_amount=draft.amount,
        tax_percent=draft.tax_percent,
        tax_amount=tax_amount,
        **account.get_record_columns(),
        **get_late_fee_columns(late_fee_rule),
        **columns,
    )
    invoice.amount = invoice.outstanding_amount = invoice.get_amount_before_fee()
    if draft.due_date:
        _set_dates(invoice, draft.due_date, late_fee_rule, today)
    return invoice


def insert_invoices(invoices: Sequence[Invoice], accounts: LockedAccounts) -> list[BillingAccount]:
    """Number and store `invoices`. Return the accounts that the caller must now settle."""
    if not invoices:
        return []
    numbers = reserve_numbers(invoices[0].portfolio_id, "invoice", len(invoices))
    unsettled_accounts = {}
    for invoice, number in zip(invoices, numbers, strict=True):
        invoice.number = number
        account = accounts[invoice.billing_account_id]
        if needs_settlement(invoice, account):
            unsettled_accounts[account.id] = account
    insert_instances(invoices)
    return list(unsettled_accounts.values())


def needs_settlement(new_invoice: Invoice, account: BillingAccount | AccountRow) -> bool:
    """Return False when `new_invoice` is certain to stay scheduled, unpaid and without an alert."""
    if account.is_sale or new_invoice.due_date is None or needs_alert(new_invoice, new_invoice.issue_date):
        return True
    return account.reallocation_date is not None and new_invoice.due_date <= account.reallocation_date


def build_invoice_activity(
    invoice: Invoice, account: BillingAccount, template: TextTemplate, **parameters: TextParameter
) -> AccountActivity:
    number, amount = format_document_number(invoice.number), Money(invoice.amount, invoice.currency)
    return AccountActivity(account, invoice.id, template, {"number": number, "amount": amount, **parameters})


def _set_dates(invoice: Invoice, due_date: date, late_fee_rule: LateFeeRule | None, today: date) -> None:
    invoice.issue_date = today
    invoice.due_date = invoice.expected_date = due_date
    invoice.payable_date = max(due_date, today)
    invoice.overdue_date = calculate_overdue_date(due_date, late_fee_rule)
    invoice.review_date = due_date - UPCOMING_INTERVAL


def _list_unissued_invoices(invoices: Sequence[Invoice]) -> list[Invoice]:
    invoice_ids = [invoice.id for invoice in invoices]
    return list(Invoice.objects.filter_live().filter(id__in=invoice_ids, due_date=None).order_by("number"))


def _log_and_notify_invoices(
    actor: Membership | None, template: TextTemplate, invoices: Sequence[Invoice], accounts: LockedAccounts
) -> list[Invoice]:
    """Log `invoices`, notify their payers, and return them as settlement left them."""
    settled_invoices = Invoice.objects.in_bulk([invoice.id for invoice in invoices])
    invoices = [settled_invoices[invoice.id] for invoice in invoices]
    activities = [
        build_invoice_activity(item, accounts[item.billing_account_id], template) for item in invoices
    ]
    record_account_activities(actor, RecordType.INVOICE, activities)
    # An invoice with an alert has already caused a notification.
    unpaid_invoices = [item for item in invoices if item.due_date and item.outstanding_amount]
    notify_invoice_payers(
        [item for item in unpaid_invoices if not needs_alert(item, item.issue_date)], accounts
    )
    return invoices
