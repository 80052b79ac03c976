from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from lintel.billing.choices import MovementType, PaymentKind, PaymentMethod
from lintel.billing.models import Adjustment, BillingAccount, Invoice, Payment, Refund
from lintel.billing.models.invoices import InvoiceReference
from lintel.core.models import RecordType
from lintel.core.money import ZERO
from lintel.core.records import RecordReference

TYPE_RANKS = {type: rank for rank, type in enumerate(MovementType)}
INVOICES = Invoice.objects.filter_live().only(
    *InvoiceReference._fields, "billing_account_id", "charge_amount", "tax_amount", "overdue_date"
)
PAYMENTS = Payment.objects.only(
    "billing_account_id", "kind", "amount", "date", "method", "reference", "reversal_date", "reversal_reason"
)


@dataclass
class Movement:
    """One line of a statement. A positive amount or balance is owed by the payer."""

    account: BillingAccount
    # The record that the line opens.
    record: RecordReference
    type: MovementType
    date: date
    amount: Decimal
    title: str
    detail: str
    # Tells apart the adjustments of one invoice.
    row_id: UUID | None = None
    balance: Decimal = ZERO

    def get_key(self) -> str:
        """Return a unique, stable string that sorts in statement order."""
        return f"{self.date}-{TYPE_RANKS[self.type]}-{self.row_id or self.record.id}"


def list_movements(accounts: QuerySet[BillingAccount]) -> list[Movement]:
    """Return the movements of `accounts` up to today, oldest first, with a running balance per currency.

    An invoice counts from its due date. Void invoices and refunds of the deposit do not affect the balance.
    """
    accounts_by_id = {account.id: account for account in accounts.select_related("property", "payer_member")}
    movements: list[Movement] = []
    invoices = INVOICES.filter(billing_account_id__in=accounts_by_id)
    adjustments = defaultdict(list)
    for adjustment in Adjustment.objects.filter(invoice__billing_account_id__in=accounts_by_id):
        adjustments[adjustment.invoice_id].append(adjustment)
    for invoice in invoices:
        account = accounts_by_id[invoice.billing_account_id]
        movements += _list_invoice_movements(invoice, adjustments[invoice.id], account)
    for payment in PAYMENTS.filter(billing_account_id__in=accounts_by_id):
        movements += _list_payment_movements(payment, accounts_by_id[payment.billing_account_id])
    refunded_ids = [account.id for account in accounts_by_id.values() if account.has_refunds]
    for refund in Refund.objects.filter(billing_account_id__in=refunded_ids, is_deposit=False):
        account, record = (
            accounts_by_id[refund.billing_account_id],
            RecordReference(RecordType.REFUND, refund.id),
        )
        detail = refund.reason or refund.get_method_display()
        movements.append(
            Movement(account, record, MovementType.REFUND, refund.date, refund.amount, _("Refund"), detail)
        )

    movements.sort(key=Movement.get_key)
    balances: dict[str, Decimal] = defaultdict(Decimal)
    for movement in movements:
        balances[movement.account.currency] += movement.amount
        movement.balance = balances[movement.account.currency]
    return movements


def _list_invoice_movements(
    invoice: Invoice, adjustments: list[Adjustment], account: BillingAccount
) -> Iterator[Movement]:
    if invoice.due_date is None or invoice.due_date > account.property.get_today():
        return
    record, title = RecordReference(RecordType.INVOICE, invoice.id), invoice.get_title()
    detail = _("Invoice {number}").format(number=invoice.get_formatted_number())
    amount = invoice.charge_amount + invoice.tax_amount
    yield Movement(account, record, MovementType.INVOICE, invoice.due_date, amount, title, detail)
    if invoice.late_fee_amount and invoice.overdue_date:
        fee = invoice.late_fee_amount
        yield Movement(
            account, record, MovementType.LATE_FEE, invoice.overdue_date, fee, _("Late fee"), title
        )
    for item in adjustments:
        day = max(item.date, invoice.due_date)
        yield Movement(
            account, record, MovementType.ADJUSTMENT, day, item.amount, _("Adjustment"), item.reason, item.id
        )


def _list_payment_movements(payment: Payment, account: BillingAccount) -> Iterator[Movement]:
    record, title = RecordReference(RecordType.PAYMENT, payment.id), str(PaymentKind(payment.kind).label)
    method = str(PaymentMethod(payment.method).label) if payment.kind == PaymentKind.MONEY else ""
    detail = " · ".join(filter(None, [method, payment.reference]))
    yield Movement(account, record, MovementType.PAYMENT, payment.date, -payment.amount, title, detail)
    if day := payment.reversal_date:
        reason = payment.reversal_reason
        yield Movement(
            account, record, MovementType.REVERSAL, day, payment.amount, _("Payment reversed"), reason
        )
