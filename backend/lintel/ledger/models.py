from django.db import models
from django.db.models import Q

from lintel.core.models import MoneyField, RecordType
from lintel.portfolios.models import PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.properties.models import Property, Unit


class LedgerAccount(models.TextChoices):
    INCOME = "income"
    EXPENSE = "expense"
    DEPOSIT = "deposit"
    FUND = "fund"
    TAX = "tax"


class ExchangeRateQuerySet(PortfolioQuerySet["ExchangeRate"]):
    property_path = None


class ExchangeRate(PortfolioModel):
    currency = models.CharField(max_length=3)
    date = models.DateField()
    # Units of the base currency per unit of `currency`.
    rate = models.DecimalField(max_digits=26, decimal_places=16)

    objects = ExchangeRateQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_rate_per_day", fields=["portfolio", "currency", "date"]),
            models.CheckConstraint(name="exchange_rate_positive", condition=Q(rate__gt=0)),
        ]


class LedgerEntryQuerySet(PortfolioQuerySet["LedgerEntry"]):
    pass


class LedgerEntry(PortfolioModel):
    """An append-only, cash-basis movement. A positive amount raises its account; a correction is negative."""

    property = models.ForeignKey(Property, models.PROTECT, related_name="ledger_entries", db_index=False)
    unit = models.ForeignKey(Unit, models.PROTECT, null=True, related_name="ledger_entries")
    date = models.DateField()
    account = models.CharField(choices=LedgerAccount)
    category = models.CharField()
    amount = MoneyField()
    currency = models.CharField(max_length=3)
    # The date whose rate applies. It differs from `date` for an entry moved out of a closed period.
    rate_date = models.DateField()
    # Both are null while the rate is pending.
    fx_rate = models.DecimalField(max_digits=26, decimal_places=16, null=True)
    base_amount = models.DecimalField(max_digits=28, decimal_places=4, null=True)
    source_type = models.CharField(choices=RecordType)
    source_id = models.UUIDField(db_index=True)
    # User text that identifies the movement, such as the payer's name or an expense's description.
    description = models.TextField(blank=True)

    objects = LedgerEntryQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="ledger_entry_list", fields=["portfolio", "date", "id"]),
            models.Index(name="ledger_entry_by_property", fields=["property", "date", "id"]),
            models.Index(
                name="ledger_entry_rate_pending", fields=["portfolio", "date"], condition=Q(base_amount=None)
            ),
        ]
