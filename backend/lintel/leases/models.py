from datetime import date
from typing import Self

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import ArrayField, DateRangeField, RangeOperators
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import F, Func, Q

from lintel.billing.calculations.periods import ChargeTerms
from lintel.billing.models import BillingAccount, ChargeSchedule, Invoice
from lintel.billing.models.accounts import PayerQuerySet
from lintel.billing.models.schedules import LateFeeModel
from lintel.core.models import BaseModel, MoneyField, RecordType
from lintel.core.money import ZERO
from lintel.core.records import RecordReference
from lintel.core.search import build_search_index, normalize_text
from lintel.documents.models import Document
from lintel.leases.choices import LeaseStatus, RentFrequency
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property, Unit

DAY_AFTER_END = Func("end_date", template="(%(expressions)s + 1)", output_field=models.DateField())
TERM_RANGE = Func("start_date", DAY_AFTER_END, function="daterange", output_field=DateRangeField())


class LeaseQuerySet(PayerQuerySet["Lease"]):
    payer_path = "tenant_member"

    def filter_activated(self) -> Self:
        return self.exclude(status=LeaseStatus.DRAFT)

    def filter_for_resident(self, membership: Membership) -> Self:
        return super().filter_for_resident(membership).filter_activated()


class Lease(PortfolioModel, LateFeeModel):
    """One tenancy. The lock of its unit serialises every write to it.

    `rent`, `tax_percent` and the late-fee rule are the terms first agreed. After activation `schedule`
    holds the terms in force.
    """

    property = models.ForeignKey(Property, models.PROTECT)
    unit = models.ForeignKey(Unit, models.PROTECT)
    tenant_member = models.ForeignKey(Membership, models.PROTECT)
    # Further tenants who sign the lease. Only `tenant_member` is billed.
    other_tenant_names = ArrayField(models.CharField(), default=list)
    # Blank for the portfolio's name.
    landlord_name = models.CharField(blank=True)
    status = models.CharField(choices=LeaseStatus, default=LeaseStatus.DRAFT)
    start_date = models.DateField()
    # The last day of the tenancy. For a cancelled lease it is the day before `start_date`.
    end_date = models.DateField(null=True)
    # Null on a draft that takes the default at activation.
    billing_start_date = models.DateField(null=True)

    currency = models.CharField(max_length=3)
    rent = MoneyField()
    frequency = models.CharField(choices=RentFrequency, default=RentFrequency.MONTHLY)
    day_of_period = models.PositiveSmallIntegerField(default=1)
    tax_percent = models.DecimalField(max_digits=7, decimal_places=4, default=ZERO)
    is_prorated = models.BooleanField(default=True)
    deposit = MoneyField(default=ZERO)
    # {"title", "body"} for each clause, copied so that editing the library changes no lease.
    clauses = models.JSONField(default=list)
    # What the tenant owed, had paid ahead and had paid as a deposit before activation.
    opening_arrears = MoneyField(default=ZERO)
    opening_credit = MoneyField(default=ZERO)
    opening_deposit = MoneyField(default=ZERO)
    search_text = models.TextField()

    activation_date = models.DateField(null=True)
    billing_account = models.ForeignKey(BillingAccount, models.PROTECT, null=True)
    schedule = models.OneToOneField(ChargeSchedule, models.PROTECT, null=True, related_name="lease")
    deposit_invoice = models.ForeignKey(Invoice, models.PROTECT, null=True, related_name="+")
    document = models.ForeignKey(Document, models.PROTECT, null=True, related_name="+")
    # Whether `end_date` is an agreed move-out rather than the end of the term.
    is_terminated = models.BooleanField(default=False)

    # `review_leases` derives `status` and the remaining columns.
    # Whether the lease is active and has started.
    is_current = models.BooleanField(default=False)
    # The threshold of the open expiry alert.
    alert_threshold_days = models.PositiveSmallIntegerField(null=True)
    # The next date on which a derived column changes without any write.
    review_date = models.DateField(null=True)

    objects = LeaseQuerySet.as_manager()

    class Meta:
        default_related_name = "leases"
        constraints = [
            ExclusionConstraint(
                name="leases_do_not_overlap",
                expressions=[("unit", RangeOperators.EQUAL), (TERM_RANGE, RangeOperators.OVERLAPS)],
                condition=~Q(status="draft"),
            ),
            models.CheckConstraint(
                name="lease_ends_after_start",
                condition=Q(end_date__gte=F("start_date")) | Q(is_terminated=True),
            ),
            models.CheckConstraint(name="lease_amounts_valid", condition=Q(rent__gt=0, deposit__gte=0)),
        ]
        indexes = [
            models.Index(name="lease_list", fields=["portfolio", "search_text", "id"]),
            models.Index(name="lease_status_list", fields=["portfolio", "status", "search_text", "id"]),
            models.Index(
                name="lease_expiry_list", fields=["portfolio", "end_date", "id"], condition=Q(status="active")
            ),
            models.Index(name="lease_review", fields=["review_date"], condition=Q(review_date__isnull=False)),
            build_search_index("lease_search"),
        ]

    def get_reference(self) -> RecordReference:
        return RecordReference(RecordType.LEASE, self.id)

    def get_audience(self) -> Audience:
        tenant_id = None if self.status == LeaseStatus.DRAFT else self.tenant_member_id
        return self.property.get_audience(Permission.VIEW_LEASES, tenant_id)

    def get_schedule(self) -> ChargeSchedule:
        assert self.schedule is not None, f"lease {self.id} has no schedule in status {self.status}"
        return self.schedule

    def get_initial_terms(self) -> ChargeTerms:
        return ChargeTerms(self.start_date, self.rent, self.tax_percent, self.get_late_fee_rule())

    def get_terms(self, day: date) -> ChargeTerms:
        """Return the terms in force on `day`, or on the last day of a lease that ends before it."""
        if self.schedule is None:
            return self.get_initial_terms()
        return self.schedule.get_terms(min(day, self.end_date or day))

    def is_cancelled(self) -> bool:
        return self.end_date is not None and self.end_date < self.start_date

    def set_unit(self, unit: Unit) -> None:
        self.portfolio_id = unit.portfolio_id
        self.property = unit.property
        self.unit = unit

    def has_billed_days(self) -> bool:
        """Return False for a lease that ends before its billing starts."""
        return (self.billing_start_date or self.start_date) <= (self.end_date or date.max)

    def build_search_text(self) -> str:
        return normalize_text(
            self.tenant_member.display_name, self.property.name, self.unit.label, *self.other_tenant_names
        )


class ReplacedSchedule(BaseModel):
    """A schedule that a future lease shortened, so that cancelling the lease can extend it again."""

    schedule = models.OneToOneField(ChargeSchedule, models.CASCADE, related_name="+")
    original_end_date = models.DateField(null=True)
    # The row is obsolete once `schedule` has another end date.
    shortened_end_date = models.DateField()


class DepositSettlement(BaseModel):
    """The figures of a move-out statement.

    deposit + credit - arrears - deductions = refund - written off - remaining
    """

    lease = models.ForeignKey(Lease, models.PROTECT, related_name="settlements")
    date = models.DateField()
    deposit_amount = MoneyField()
    credit_amount = MoneyField()
    arrears_amount = MoneyField()
    # {"description", "amount"} for each charge made at move-out.
    deductions = models.JSONField(encoder=DjangoJSONEncoder)
    refund_amount = MoneyField()
    written_off_amount = MoneyField()
    # What the tenant still owed after the settlement.
    remaining_amount = MoneyField()
    document = models.ForeignKey(Document, models.PROTECT, related_name="+")


class ClauseQuerySet(PortfolioQuerySet["Clause"]):
    property_path = None


class Clause(PortfolioModel):
    """An entry in the portfolio's library of lease clauses."""

    title = models.CharField(max_length=120)
    body = models.TextField()

    objects = ClauseQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(name="clause_list", fields=["portfolio", "id"])]
