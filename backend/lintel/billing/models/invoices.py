from datetime import date
from decimal import Decimal
from typing import NamedTuple, Self
from uuid import UUID

from django.db import models
from django.db.models import F, Q

from lintel.billing.choices import InvoiceKind, InvoiceStatus, InvoiceStatusFilter, VoidCause
from lintel.billing.labels import format_document_number, format_invoice_title
from lintel.billing.models.accounts import AccountRecord, PayerQuerySet
from lintel.billing.models.schedules import ChargeSchedule, LateFeeModel
from lintel.core.models import BaseModel, MoneyField
from lintel.core.money import ZERO
from lintel.portfolios.models import Membership
from lintel.properties.models import Property

STATUS_CONDITIONS: dict[str, Q] = {
    **{status: Q(status=status) for status in InvoiceStatus.values},
    InvoiceStatusFilter.SCHEDULED: Q(outstanding_amount__gt=0, status="scheduled"),
    InvoiceStatusFilter.DUE: Q(is_open=True, status="due"),
    InvoiceStatusFilter.OVERDUE: Q(is_open=True, status="overdue"),
    InvoiceStatusFilter.PARTIAL: Q(outstanding_amount__gt=0, paid_amount__gt=0),
    InvoiceStatusFilter.UNPAID: Q(outstanding_amount__gt=0),
    InvoiceStatusFilter.UPCOMING: Q(outstanding_amount__gt=0, is_open=False),
    InvoiceStatusFilter.OPEN: Q(is_open=True),
    InvoiceStatusFilter.IN_GRACE: Q(is_open=True, status__in=["due", "partial"]),
}


class InvoiceReference(NamedTuple):
    """What identifies an invoice inside another record's row. It is much cheaper to build than an Invoice."""

    id: UUID
    number: int
    kind: str
    description: str
    period_start_date: date | None
    period_end_date: date | None
    due_date: date | None
    currency: str
    late_fee_amount: Decimal
    outstanding_amount: Decimal
    status: str

    def get_title(self) -> str:
        return format_invoice_title(self.kind, self.description, self.period_start_date, self.period_end_date)


class InvoiceQuerySet(PayerQuerySet["Invoice"]):
    def filter_live(self) -> Self:
        return self.exclude(status=InvoiceStatus.VOID)

    def filter_by_status(self, status_filter: str) -> Self:
        return self.filter(STATUS_CONDITIONS[status_filter])


class Invoice(AccountRecord, LateFeeModel):
    """One charge."""

    property = models.ForeignKey(Property, models.PROTECT, db_constraint=False, db_index=False)
    number = models.PositiveIntegerField()
    kind = models.CharField(choices=InvoiceKind)
    description = models.CharField(blank=True)
    # The result of BillingAccount.get_parties at issue.
    parties = models.JSONField()
    schedule = models.ForeignKey(ChargeSchedule, models.PROTECT, null=True)
    # The position of a stage in its sale.
    stage_index = models.PositiveSmallIntegerField(null=True)

    period_start_date = models.DateField(null=True)
    period_end_date = models.DateField(null=True)
    # The days in the whole period. Null unless the charge is prorated.
    full_day_count = models.PositiveSmallIntegerField(null=True)
    issue_date = models.DateField()
    # These three are null for a stage that waits for its milestone.
    due_date = models.DateField(null=True)
    overdue_date = models.DateField(null=True)
    # The later of `due_date` and the day first billed.
    payable_date = models.DateField(null=True)
    # `due_date`, or else the milestone's estimate, or else MAX_DATE. Lists and forecasts use it.
    expected_date = models.DateField()

    charge_amount = MoneyField()
    tax_percent = models.DecimalField(max_digits=7, decimal_places=4, default=ZERO)
    tax_amount = MoneyField(default=ZERO)
    adjustment_amount = MoneyField(default=ZERO)
    # [date, amount] for each increase that was entered after `payable_date`.
    deferred_increases = models.JSONField(default=list)
    is_fee_waived = models.BooleanField(default=False)
    void_cause = models.CharField(choices=VoidCause, blank=True)
    void_reason = models.CharField(blank=True)

    # Settlement derives the remaining columns.
    late_fee_amount = MoneyField(default=ZERO)
    amount = MoneyField()
    paid_amount = MoneyField(default=ZERO)
    outstanding_amount = MoneyField()
    status = models.CharField(choices=InvoiceStatus, default=InvoiceStatus.SCHEDULED)
    # Whether `due_date` has come and something is outstanding.
    is_open = models.BooleanField(default=False)
    # The next date on which the status or alert changes without any write.
    review_date = models.DateField(null=True)

    objects = InvoiceQuerySet.as_manager()

    class Meta:
        default_related_name = "invoices"
        constraints = [
            models.UniqueConstraint(name="invoice_number_unique", fields=["portfolio", "number"]),
            models.UniqueConstraint(
                name="one_live_invoice_per_period",
                fields=["schedule", "period_start_date"],
                condition=~Q(status="void"),
            ),
            models.CheckConstraint(
                name="invoice_amount_is_sum",
                condition=Q(
                    amount=F("charge_amount")
                    + F("tax_amount")
                    + F("late_fee_amount")
                    + F("adjustment_amount")
                ),
            ),
            models.CheckConstraint(
                name="invoice_not_overpaid", condition=Q(paid_amount__gte=0, paid_amount__lte=F("amount"))
            ),
            models.CheckConstraint(
                name="invoice_outstanding_is_difference",
                condition=Q(outstanding_amount=F("amount") - F("paid_amount"))
                | Q(status="void", outstanding_amount=0),
            ),
        ]
        indexes = [
            models.Index(name="invoice_list", fields=["portfolio", "expected_date", "id"]),
            *(
                models.Index(
                    name=f"invoice_{status}_list",
                    fields=["portfolio", "expected_date", "id"],
                    condition=STATUS_CONDITIONS[status],
                )
                for status in ("unpaid", "partial", "void")
            ),
            # The included columns let a report total the paid invoices without reading the table.
            models.Index(
                name="invoice_paid_list",
                fields=["portfolio", "expected_date", "id"],
                include=["kind", "currency", "paid_amount"],
                condition=STATUS_CONDITIONS["paid"],
            ),
            models.Index(name="invoice_property_list", fields=["property", "expected_date", "id"]),
            models.Index(
                name="invoice_open_list",
                fields=["portfolio", "overdue_date", "id"],
                condition=Q(is_open=True),
            ),
            models.Index(
                name="invoice_review", fields=["review_date"], condition=Q(review_date__isnull=False)
            ),
        ]

    def get_title(self) -> str:
        return format_invoice_title(self.kind, self.description, self.period_start_date, self.period_end_date)

    def get_formatted_number(self) -> str:
        return format_document_number(self.number)

    def get_void_explanation(self) -> str:
        return self.void_reason or self.get_void_cause_display()

    def find_replacement_id(self) -> UUID | None:
        """Return the id of the live invoice, if any, that was issued in place of this void one."""
        if self.schedule_id is None:
            return None
        invoices = Invoice.objects.filter(
            schedule_id=self.schedule_id, period_start_date=self.period_start_date
        )
        return invoices.filter_live().values_list("id", flat=True).first()

    def get_amount_before_fee(self) -> Decimal:
        return Decimal(self.charge_amount + self.tax_amount + self.adjustment_amount)


class Adjustment(BaseModel):
    """A signed change to an invoice's charge and tax. `Invoice.adjustment_amount` holds their sum."""

    invoice = models.ForeignKey(Invoice, models.PROTECT, related_name="adjustments")
    amount = MoneyField()
    reason = models.CharField()
    date = models.DateField()
    by_member = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+")

    class Meta:
        ordering = ["id"]
        constraints = [models.CheckConstraint(name="adjustment_not_zero", condition=~Q(amount=0))]
