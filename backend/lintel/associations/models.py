from decimal import Decimal
from typing import Self

from django.db import models
from django.db.models import F

from lintel.associations.choices import BudgetSplitMethod, SplitMethod
from lintel.billing.choices import ChargeKind
from lintel.billing.models import ChargeSchedule, Invoice
from lintel.billing.models.accounts import AccountRecord, PayerQuerySet
from lintel.core.models import BaseModel, MoneyField
from lintel.ledger.choices import ExpenseFrequency
from lintel.portfolios.models import PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.properties.models import Property, Unit


class BudgetQuerySet(PortfolioQuerySet["Budget"]):
    pass


class Budget(PortfolioModel):
    """What one property raises in a year for its operating and sinking funds."""

    property = models.ForeignKey(Property, models.PROTECT, related_name="budgets")
    start_date = models.DateField()
    # Before the year's last day if the budget was ended early, and before `start_date` if it never ran.
    end_date = models.DateField()
    operating_amount = MoneyField()
    sinking_amount = MoneyField()
    currency = models.CharField(max_length=3)
    method = models.CharField(choices=BudgetSplitMethod)
    frequency = models.CharField(choices=ExpenseFrequency)
    schedules = models.ManyToManyField(ChargeSchedule, related_name="+")

    objects = BudgetQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(name="budget_list", fields=["portfolio", "start_date", "id"])]


class BudgetShare(BaseModel):
    """One unit's regular instalment."""

    budget = models.ForeignKey(Budget, models.PROTECT, related_name="shares")
    unit = models.ForeignKey(Unit, models.PROTECT, related_name="+")
    # The unit's area or ownership share when the budget was split, or 1 for an equal split.
    weight = models.DecimalField(max_digits=14, decimal_places=6)
    operating_amount = MoneyField()
    sinking_amount = MoneyField()


class CostAllocationQuerySet(PortfolioQuerySet["CostAllocation"]):
    pass


class CostAllocation(PortfolioModel):
    """A shared bill or a special levy that was split into one invoice for each unit."""

    property = models.ForeignKey(Property, models.PROTECT, related_name="cost_allocations")
    kind = models.CharField(choices=ChargeKind)
    description = models.CharField()
    amount = MoneyField()
    currency = models.CharField(max_length=3)
    method = models.CharField(choices=SplitMethod)
    due_date = models.DateField()
    total_weight = models.DecimalField(max_digits=20, decimal_places=6)
    # The part of `amount` that is split by weight. Meter readings split the remainder.
    shared_amount = MoneyField()
    # The consumption on the bill. Null unless `method` is meter.
    total_consumption = models.DecimalField(max_digits=20, decimal_places=3, null=True)
    consumption_unit = models.CharField(blank=True)
    cancellation_reason = models.CharField(blank=True)

    objects = CostAllocationQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(name="cost_allocation_list", fields=["portfolio", "due_date", "id"])]


class CostShareQuerySet(PayerQuerySet["CostShare"]):
    def annotate_row_values(self) -> Self:
        return self.annotate(
            unit_label=F("unit__label"),
            status=F("invoice__status"),
            paid_amount=F("invoice__paid_amount"),
            outstanding_amount=F("invoice__outstanding_amount"),
        )


class CostShare(AccountRecord):
    """The figures from which one unit's invoice was calculated."""

    allocation = models.ForeignKey(CostAllocation, models.PROTECT, related_name="shares")
    # Null when the unit's part is zero.
    invoice = models.OneToOneField(Invoice, models.PROTECT, null=True, related_name="cost_share")
    weight = models.DecimalField(max_digits=14, decimal_places=6)
    previous_reading = models.DecimalField(max_digits=15, decimal_places=3, null=True)
    current_reading = models.DecimalField(max_digits=15, decimal_places=3, null=True)
    metered_amount = MoneyField()
    shared_amount = MoneyField()

    objects = CostShareQuerySet.as_manager()

    class Meta:
        default_related_name = "cost_shares"

    def get_amount(self) -> Decimal:
        return Decimal(self.metered_amount + self.shared_amount)

    def get_consumption(self) -> Decimal | None:
        if self.current_reading is None or self.previous_reading is None:
            return None
        return self.current_reading - self.previous_reading
