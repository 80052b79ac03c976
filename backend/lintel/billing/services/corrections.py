"""Changes to an invoice that has been issued: adjustments, fee waivers and voiding."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing import texts
from lintel.billing.account_state import DERIVED_INVOICE_COLUMNS
from lintel.billing.choices import InvoiceStatus, VoidCause
from lintel.billing.models import Adjustment, BillingAccount, Invoice
from lintel.billing.services.activity import record_account_activities
from lintel.billing.services.alerts import sync_invoice_alerts
from lintel.billing.services.invoices import build_invoice_activity
from lintel.billing.services.locks import LockedAccounts, lock_account, lock_accounts
from lintel.billing.services.settlement import settle_accounts
from lintel.core.bulk import update_instances
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_money
from lintel.core.models import RecordType
from lintel.core.money import ZERO, Money, validate_precision
from lintel.portfolios.models import Membership


@transaction.atomic
def adjust_invoice(actor: Membership, *, invoice: Invoice, amount: Decimal, reason: str) -> Adjustment:
    """Add the signed `amount`, which includes tax, to `invoice`."""
    account = _lock_live_invoice(invoice, "invoice")
    validate_precision(amount, invoice.currency)
    if invoice.get_amount_before_fee() + amount < 0:
        limit = format_money(invoice.get_amount_before_fee(), invoice.currency)
        message = _("You can take off at most {amount}.").format(amount=limit)
        raise InvalidInputError("amount", "below_zero", message)

    today = account.property.get_today()
    adjustment = Adjustment.objects.create(
        invoice=invoice, amount=amount, reason=reason, date=today, by_member=actor
    )
    invoice.adjustment_amount += amount
    track_increase(invoice, amount, today)
    _reset_derived_columns(invoice, InvoiceStatus.SCHEDULED)
    invoice.save()
    settle_accounts([account])
    activity = build_invoice_activity(
        invoice, account, texts.INVOICE_ADJUSTED, amount=Money(amount, invoice.currency), reason=reason
    )
    record_account_activities(actor, RecordType.INVOICE, [activity])
    invoice.refresh_from_db()
    return adjustment


@transaction.atomic
def waive_late_fee(actor: Membership, invoice: Invoice) -> None:
    """Remove the late fee of `invoice`, or prevent it if it has not been charged yet."""
    account = _lock_live_invoice(invoice)
    if invoice.is_fee_waived:
        return
    invoice.update_fields(is_fee_waived=True)
    settle_accounts([account])
    record_account_activities(
        actor, RecordType.INVOICE, [build_invoice_activity(invoice, account, texts.FEE_WAIVED)]
    )


@transaction.atomic
def void_invoices(actor: Membership | None, invoices: Sequence[Invoice], reason: str) -> None:
    """Void those of `invoices` that are live. Money on them moves to other invoices or becomes credit."""
    accounts = lock_accounts(invoice.billing_account_id for invoice in invoices)
    live_invoices = list(Invoice.objects.filter_live().filter(id__in=[invoice.id for invoice in invoices]))
    mark_invoices_void(live_invoices, accounts, VoidCause.MANUAL, reason)
    settle_accounts(accounts.values())
    activities = [
        build_invoice_activity(
            invoice, accounts[invoice.billing_account_id], texts.INVOICE_VOIDED, reason=reason
        )
        for invoice in live_invoices
    ]
    record_account_activities(actor, RecordType.INVOICE, activities)


def mark_invoices_void(
    invoices: Sequence[Invoice], accounts: LockedAccounts, cause: VoidCause, reason: str = ""
) -> None:
    """Store `invoices` as void and resolve their alerts. The caller then settles their accounts."""
    for invoice in invoices:
        _reset_derived_columns(invoice, InvoiceStatus.VOID)
        invoice.outstanding_amount = ZERO
        invoice.void_cause = cause
        invoice.void_reason = reason
    update_instances(invoices, [*DERIVED_INVOICE_COLUMNS, "void_cause", "void_reason"])
    sync_invoice_alerts(invoices, accounts)


def track_increase(invoice: Invoice, difference: Decimal, today: date) -> None:
    """Defer a rise that is entered after the payable date, so that it cannot cause a late fee."""
    if difference > 0 and invoice.payable_date and today > invoice.payable_date:
        invoice.deferred_increases = [*invoice.deferred_increases, [today.isoformat(), str(difference)]]


def _reset_derived_columns(invoice: Invoice, status: InvoiceStatus) -> None:
    """Give the derived columns values that satisfy the table's constraints until settlement runs."""
    invoice.late_fee_amount = invoice.paid_amount = ZERO
    invoice.amount = invoice.outstanding_amount = invoice.get_amount_before_fee()
    invoice.status = status
    invoice.is_open = False
    invoice.review_date = None


def _lock_live_invoice(invoice: Invoice, field: str | None = None) -> BillingAccount:
    account = lock_account(invoice.billing_account_id)
    invoice.refresh_from_db()
    if invoice.status == InvoiceStatus.VOID:
        raise InvalidInputError(field, "invoice_void", _("This invoice is void."))
    return account
