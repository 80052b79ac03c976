import datetime
from decimal import Decimal
from typing import Self

from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Cast, TruncMonth

from lintel.core.dates import MONTHS_PER_PERIOD, add_months
from lintel.core.models import MoneyField, RecordType
from lintel.core.records import RecordReference
from lintel.core.search import build_search_index
from lintel.documents.models import Media
from lintel.ledger.choices import INCOME_CATEGORIES, ExpenseCategory, ExpenseFrequency
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property, Unit


class LedgerAccount(models.TextChoices):
    INCOME = "income"
    EXPENSE = "expense"
    DEPOSIT = "deposit"
    FUND = "fund"
    TAX = "tax"


PROFIT_ACCOUNTS = (LedgerAccount.INCOME, LedgerAccount.EXPENSE)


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
    def annotate_names(self) -> Self:
        return self.annotate(property_name=F("property__name"), unit_label=F("unit__label"))

    def annotate_month(self) -> Self:
        # DATE_TRUNC returns a timestamp, which a UNION with MonthlyTotal.month would keep.
        return self.annotate(month=Cast(TruncMonth("date"), models.DateField()))

    def filter_rate_pending(self) -> Self:
        return self.filter(base_amount=None)

    def filter_summarizable(self) -> Self:
        return self.filter(is_summarized=False, base_amount__isnull=False)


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
    search_text = models.TextField(default="", db_default="")
    # Whether a MonthlyTotal includes `base_amount`.
    is_summarized = models.BooleanField(default=False, db_default=False)

    objects = LedgerEntryQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="ledger_entry_list", fields=["portfolio", "date", "id"]),
            models.Index(name="ledger_entry_by_property", fields=["property", "date", "id"]),
            models.Index(
                name="ledger_entry_rate_pending", fields=["portfolio", "date"], condition=Q(base_amount=None)
            ),
            models.Index(
                name="ledger_entry_unsummarized",
                fields=["portfolio", "date"],
                condition=Q(is_summarized=False),
            ),
            models.Index(name="ledger_entry_by_account", fields=["portfolio", "account", "date", "id"]),
            build_search_index("ledger_entry_search"),
        ]

    def get_cash_amount(self) -> Decimal:
        """Return `amount`, positive for money in and negative for money out."""
        return self._apply_cash_sign(self.amount)

    def get_base_cash_amount(self) -> Decimal | None:
        return None if self.base_amount is None else self._apply_cash_sign(self.base_amount)

    def _apply_cash_sign(self, amount: Decimal) -> Decimal:
        return -amount if self.account == LedgerAccount.EXPENSE else amount


class MonthlyTotalQuerySet(PortfolioQuerySet["MonthlyTotal"]):
    pass


class MonthlyTotal(PortfolioModel):
    """The sum of one month's entries that have `is_summarized` set. Reports add the other entries to it."""

    property = models.ForeignKey(Property, models.PROTECT, related_name="monthly_totals", db_index=False)
    # The first day of the month.
    month = models.DateField()
    account = models.CharField(choices=LedgerAccount)
    category = models.CharField()
    base_amount = models.DecimalField(max_digits=34, decimal_places=4)

    objects = MonthlyTotalQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_total_per_month", fields=["property", "month", "account", "category"]
            )
        ]
        indexes = [models.Index(name="monthly_total_list", fields=["portfolio", "month"])]


class ExpenseQuerySet(PortfolioQuerySet["Expense"]):
    pass


class Expense(PortfolioModel):
    """Money paid, or money received without an invoice. `category` decides which."""

    property = models.ForeignKey(Property, models.PROTECT, related_name="expenses")
    unit = models.ForeignKey(Unit, models.PROTECT, null=True, related_name="expenses")
    category = models.CharField(choices=ExpenseCategory)
    description = models.CharField(blank=True)
    amount = MoneyField()
    currency = models.CharField(max_length=3)
    fx_rate = models.DecimalField(max_digits=26, decimal_places=16, null=True)
    date = models.DateField()
    # Whether it is paid from, or into, the property's sinking fund.
    uses_fund = models.BooleanField(default=False)
    bill = models.ForeignKey(Media, models.PROTECT, null=True, related_name="+")
    recorded_by = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+", db_index=False)
    reversal_date = models.DateField(null=True)
    reversal_reason = models.CharField(blank=True)

    # The first expense of a series holds its recurrence, and each repeat refers to that expense.
    first_expense = models.ForeignKey(
        "self", models.PROTECT, null=True, related_name="repeats", db_index=False
    )
    frequency = models.CharField(choices=ExpenseFrequency, blank=True)
    end_date = models.DateField(null=True)
    # Null once the series has ended or was stopped.
    next_date = models.DateField(null=True)

    objects = ExpenseQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(name="expense_amount_positive", condition=Q(amount__gt=0)),
            models.UniqueConstraint(name="one_repeat_per_date", fields=["first_expense", "date"]),
        ]
        indexes = [
            models.Index(name="expense_list", fields=["portfolio", "date", "id"]),
            models.Index(
                name="expense_recurring", fields=["next_date"], condition=Q(next_date__isnull=False)
            ),
        ]

    def is_income(self) -> bool:
        return self.category in INCOME_CATEGORIES

    def get_reference(self) -> RecordReference:
        return RecordReference(RecordType.EXPENSE, self.id)

    def get_audience(self) -> Audience:
        return self.property.get_audience(Permission.VIEW_FINANCES)

    def find_running_series(self) -> "Expense | None":
        """Return the first expense of this one's series, if that series will repeat again."""
        first_expense = self.first_expense or self
        return first_expense if first_expense.next_date else None

    def calculate_next_date(self, previous_date: datetime.date) -> datetime.date | None:
        """Return the date of the repeat after the one on `previous_date`, if the series has one."""
        if not self.frequency:
            return None
        # Counting from `date` returns to day 31 after a shorter month.
        month_count = (previous_date.year - self.date.year) * 12 + previous_date.month - self.date.month
        next_date = add_months(self.date, month_count + MONTHS_PER_PERIOD[self.frequency])
        return None if self.end_date and next_date > self.end_date else next_date
