from django.db import models
from django.db.models import QuerySet
from django_filters import rest_framework as filters

from lintel.core.search import SearchFilter
from lintel.ledger.models import PROFIT_ACCOUNTS, LedgerEntry


class LedgerAccountFilter(models.TextChoices):
    INCOME = "income"
    EXPENSE = "expense"
    PROFIT = "profit"  # Both income and expense.
    DEPOSIT = "deposit"
    FUND = "fund"
    TAX = "tax"


class LedgerEntryFilter(filters.FilterSet):
    start_date = filters.DateFilter("date", "gte")
    end_date = filters.DateFilter("date", "lte")
    property = filters.UUIDFilter("property_id")
    unit = filters.UUIDFilter("unit_id")
    is_unassigned = filters.BooleanFilter("unit_id", "isnull", help_text="Whether it belongs to no unit.")
    account = filters.ChoiceFilter(choices=LedgerAccountFilter.choices, method="filter_by_account")
    category = filters.CharFilter(max_length=40)
    is_rate_pending = filters.BooleanFilter("base_amount", "isnull")
    search = SearchFilter()

    def filter_by_account(
        self, entries: QuerySet[LedgerEntry], name: str, account: str
    ) -> QuerySet[LedgerEntry]:
        if account == LedgerAccountFilter.PROFIT:
            return entries.filter(account__in=PROFIT_ACCOUNTS)
        return entries.filter(account=account)
