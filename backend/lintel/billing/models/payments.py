from decimal import Decimal
from typing import NamedTuple

from django.db import models
from django.db.models import Q

from lintel.billing.choices import PaymentKind, PaymentMethod
from lintel.billing.models.accounts import AccountRecord, BillingAccount, PayerQuerySet
from lintel.billing.models.invoice_rows import AnyInvoice
from lintel.billing.models.invoices import Invoice, InvoiceReference
from lintel.core.models import BaseModel, MoneyField
from lintel.core.search import build_search_index
from lintel.documents.models import Media
from lintel.portfolios.models import Membership
from lintel.properties.models import Property

LACKS_STORED_RECEIPT = Q(kind="money", receipt_media=None)


class AllocationLine(NamedTuple):
    """An allocation as a payment's row or receipt shows it."""

    invoice: AnyInvoice | InvoiceReference
    amount: Decimal
    tax_amount: Decimal


class PaymentQuerySet(PayerQuerySet["Payment"]):
    pass


class Payment(AccountRecord):
    """Money received, or a credit that settles invoices as money does. It is reversed, never edited."""

    billing_account = models.ForeignKey(BillingAccount, models.PROTECT, db_index=False)
    property = models.ForeignKey(Property, models.PROTECT, db_constraint=False, db_index=False)
    kind = models.CharField(choices=PaymentKind, default=PaymentKind.MONEY)
    # The receipt number. Only money has a receipt.
    number = models.PositiveIntegerField(null=True)
    amount = MoneyField()
    # A typed rate. Without it the ledger uses the portfolio's table.
    fx_rate = models.DecimalField(max_digits=26, decimal_places=16, null=True)
    date = models.DateField()
    method = models.CharField(choices=PaymentMethod)
    reference = models.CharField(blank=True)
    paid_by_name = models.CharField(blank=True)
    # The invoice that the payer named, which the payment settles first.
    invoice = models.ForeignKey(Invoice, models.PROTECT, null=True, related_name="naming_payments")
    recorded_by = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+", db_index=False)
    reversal_date = models.DateField(null=True)
    reversal_reason = models.CharField(blank=True)
    # The names, allocations and balance at the time of recording, which the receipt prints.
    receipt_data = models.JSONField(default=dict)
    receipt_media = models.ForeignKey(Media, models.PROTECT, null=True, related_name="+")
    receipt_emailed_at = models.DateTimeField(null=True)
    search_text = models.TextField()

    objects = PaymentQuerySet.as_manager()

    # By due date. Set from `find_allocations`, and on a payment just recorded.
    allocation_list: list[AllocationLine]

    class Meta:
        default_related_name = "payments"
        constraints = [
            models.UniqueConstraint(name="receipt_number_unique", fields=["portfolio", "number"]),
            models.CheckConstraint(name="payment_amount_positive", condition=Q(amount__gt=0)),
        ]
        indexes = [
            models.Index(name="payment_list", fields=["portfolio", "date", "id"]),
            # Every payment replays its account's earlier ones, each of which is on another table page.
            models.Index(
                name="payment_replay",
                fields=["billing_account"],
                include=["id", "date", "amount", "kind", "invoice", "reversal_date"],
            ),
            models.Index(name="payment_property_list", fields=["property", "date", "id"]),
            models.Index(
                name="payment_without_receipt", fields=["portfolio", "number"], condition=LACKS_STORED_RECEIPT
            ),
            models.Index(
                name="payment_reversed", fields=["portfolio"], condition=Q(reversal_date__isnull=False)
            ),
            build_search_index("payment_search"),
        ]


class Allocation(BaseModel):
    """The part of a payment that settles one invoice. Settlement derives these rows."""

    payment = models.ForeignKey(Payment, models.PROTECT, db_index=False)
    invoice = models.ForeignKey(Invoice, models.PROTECT)
    amount = MoneyField()
    # The parts of `amount` that are tax and late fee.
    tax_amount = MoneyField()
    late_fee_amount = MoneyField()

    class Meta:
        default_related_name = "allocations"
        constraints = [
            models.UniqueConstraint(
                name="one_allocation_per_invoice",
                fields=["payment", "invoice"],
                include=["id", "amount", "tax_amount", "late_fee_amount"],
            ),
            models.CheckConstraint(name="allocation_amount_positive", condition=Q(amount__gt=0)),
        ]


class RefundQuerySet(PayerQuerySet["Refund"]):
    pass


class Refund(AccountRecord):
    """Money paid back to the payer, out of credit or out of the deposit held."""

    is_deposit = models.BooleanField(default=False)
    amount = MoneyField()
    date = models.DateField()
    method = models.CharField(choices=PaymentMethod)
    reference = models.CharField(blank=True)
    reason = models.CharField(blank=True)
    recorded_by = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+", db_index=False)

    objects = RefundQuerySet.as_manager()

    class Meta:
        default_related_name = "refunds"
        indexes = [models.Index(name="refund_list", fields=["portfolio", "date", "id"])]
        constraints = [models.CheckConstraint(name="refund_amount_positive", condition=Q(amount__gt=0))]
