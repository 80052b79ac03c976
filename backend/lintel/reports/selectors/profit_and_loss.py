"""Profit and loss on a cash basis, in the base currency. `scope` is a `property_id` or a `unit_id`."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from django.db.models import Count

from lintel.core.dates import add_months, generate_months, get_month_range
from lintel.core.money import ZERO
from lintel.ledger.models import PROFIT_ACCOUNTS, LedgerAccount, LedgerEntry
from lintel.ledger.totals import sum_entries
from lintel.portfolios.models import Membership
from lintel.properties.models import Property, Unit
from lintel.reports.labels import get_category_label


@dataclass(kw_only=True)
class ProfitTotals:
    currency: str
    income: Decimal = ZERO
    expense: Decimal = ZERO

    @property
    def profit(self) -> Decimal:
        return self.income - self.expense

    def add_amount(self, account: str, amount: Decimal) -> None:
        if account == LedgerAccount.INCOME:
            self.income += amount
        elif account == LedgerAccount.EXPENSE:
            self.expense += amount


@dataclass(kw_only=True)
class PeriodProfit(ProfitTotals):
    start_date: date
    end_date: date


@dataclass(kw_only=True)
class PropertyProfit(ProfitTotals):
    id: UUID
    name: str
    kind: str
    unit_count: int


@dataclass(kw_only=True)
class UnitProfit(ProfitTotals):
    # Both are None for the entries that belong to no unit.
    id: UUID | None
    name: str | None


@dataclass
class CategoryTotal:
    account: str
    category: str
    name: str
    currency: str
    amount: Decimal
    previous_amount: Decimal


@dataclass(kw_only=True)
class ProfitAndLoss(PeriodProfit):
    previous: PeriodProfit
    months: list[PeriodProfit]
    categories: list[CategoryTotal]
    tax_amount: Decimal
    rate_pending_count: int


def calculate_profit_and_loss(
    membership: Membership, start_date: date, end_date: date, **scope: UUID
) -> ProfitAndLoss:
    currency = membership.portfolio.base_currency
    months = {
        month: PeriodProfit(
            currency=currency,
            start_date=max(month, start_date),
            end_date=min(get_month_range(month)[1], end_date),
        )
        for month in generate_months(start_date, end_date)
    }
    amounts: dict[tuple[str, ...], Decimal] = defaultdict(Decimal)
    totals = sum_entries(membership, start_date, end_date, ["account", "category", "month"], **scope)
    for (account, category, month), amount in totals.items():
        months[month].add_amount(account, amount)
        amounts[account, category] += amount

    previous_start, previous_end = calculate_previous_period(start_date, end_date)
    previous = PeriodProfit(currency=currency, start_date=previous_start, end_date=previous_end)
    previous_amounts = sum_entries(membership, previous_start, previous_end, ["account", "category"], **scope)
    for (account, _category), amount in previous_amounts.items():
        previous.add_amount(account, amount)

    pending_entries = LedgerEntry.objects.filter_by_membership(membership).filter_rate_pending()
    return ProfitAndLoss(
        currency=currency,
        start_date=start_date,
        end_date=end_date,
        income=sum((month.income for month in months.values()), ZERO),
        expense=sum((month.expense for month in months.values()), ZERO),
        previous=previous,
        months=list(months.values()),
        categories=_list_categories(amounts, previous_amounts, currency),
        tax_amount=sum((amount for key, amount in amounts.items() if key[0] == LedgerAccount.TAX), ZERO),
        rate_pending_count=pending_entries.filter(date__range=(start_date, end_date), **scope).count(),
    )


def calculate_previous_period(start_date: date, end_date: date) -> tuple[date, date]:
    """Return the period of equal length that ends before `start_date`: in months if whole, else in days."""
    previous_end = start_date - timedelta(days=1)
    if start_date.day == 1 and end_date == get_month_range(end_date)[1]:
        return add_months(start_date, -len(list(generate_months(start_date, end_date)))), previous_end
    return previous_end - (end_date - start_date), previous_end


def list_scope_profits(
    membership: Membership, start_date: date, end_date: date, **scope: UUID
) -> tuple[list[PropertyProfit], list[UnitProfit]]:
    """Return the parts of `scope`: the properties of the portfolio, or the units of a property."""
    if "unit_id" in scope:
        return [], []
    if "property_id" in scope:
        return [], list_unit_profits(membership, start_date, end_date, scope["property_id"])
    return list_property_profits(membership, start_date, end_date), []


def list_property_profits(membership: Membership, start_date: date, end_date: date) -> list[PropertyProfit]:
    """Return the properties, most profitable first. An archived one appears only if it has entries."""
    totals = sum_entries(membership, start_date, end_date, ["property_id", "account"])
    units = Unit.objects.filter_by_membership(membership)
    unit_counts = dict(units.values_list("property_id").annotate(unit_count=Count("*")))
    properties = Property.objects.filter_by_membership(membership).order_by("search_text", "id")
    profits = []
    for property_id, name, kind, archived_at in properties.values_list("id", "name", "kind", "archived_at"):
        profit = PropertyProfit(
            id=property_id,
            name=name,
            kind=kind,
            unit_count=unit_counts.get(property_id, 0),
            currency=membership.portfolio.base_currency,
            income=totals.get((property_id, LedgerAccount.INCOME), ZERO),
            expense=totals.get((property_id, LedgerAccount.EXPENSE), ZERO),
        )
        if archived_at is None or profit.income or profit.expense:
            profits.append(profit)
    return sorted(profits, key=lambda item: -item.profit)


def list_unit_profits(
    membership: Membership, start_date: date, end_date: date, property_id: UUID
) -> list[UnitProfit]:
    """Return the entries that belong to no unit, if any, and then the units, most profitable first."""
    totals = sum_entries(membership, start_date, end_date, ["unit_id", "account"], property_id=property_id)
    units = (
        Unit.objects.filter_by_membership(membership).filter(property_id=property_id).order_by("sort_text")
    )
    unassigned, *profits = (
        UnitProfit(
            id=unit_id,
            name=label,
            currency=membership.portfolio.base_currency,
            income=totals.get((unit_id, LedgerAccount.INCOME), ZERO),
            expense=totals.get((unit_id, LedgerAccount.EXPENSE), ZERO),
        )
        for unit_id, label in [(None, None), *units.values_list("id", "label")]
    )
    profits.sort(key=lambda item: -item.profit)
    return [unassigned, *profits] if unassigned.income or unassigned.expense else profits


def _list_categories(
    amounts: dict[tuple[str, ...], Decimal], previous_amounts: dict[tuple[str, ...], Decimal], currency: str
) -> list[CategoryTotal]:
    categories = []
    for key in amounts.keys() | previous_amounts.keys():
        account, category = key
        amount, previous_amount = amounts.get(key, ZERO), previous_amounts.get(key, ZERO)
        if account in PROFIT_ACCOUNTS and (amount or previous_amount):
            name = get_category_label(account, category)
            categories.append(CategoryTotal(account, category, name, currency, amount, previous_amount))
    return sorted(categories, key=lambda item: (-item.amount, item.name))
