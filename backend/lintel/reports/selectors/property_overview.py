from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from django.db import models
from django.db.models import Case, Count, F, Max, Min, Q, QuerySet, Sum, When
from django.db.models.functions import Coalesce

from lintel.billing.selectors.properties import PropertyFigures, calculate_property_figures
from lintel.core.dates import get_month_range
from lintel.core.money import ZERO
from lintel.ledger.models import PROFIT_ACCOUNTS, LedgerAccount
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property, Unit, UnitStatus

# Sorts the units that have no floor below every floor.
NO_FLOOR_RANK = 32767


class UnitGridState(models.TextChoices):
    PAID = "paid"
    DUE = "due"
    OVERDUE = "overdue"
    VACANT = "vacant"
    OCCUPIED = "occupied"  # Nothing has been billed, or the member may not view billing.


@dataclass
class PropertyOverview:
    property: Property
    figures: PropertyFigures
    month: date
    profit_currency: str
    # None for a member who may not view finances.
    profit_amount: Decimal | None = None
    rate_pending_count: int = 0


@dataclass(frozen=True)
class UnitGridCell:
    unit: Unit
    state: UnitGridState
    # None when the unit's accounts differ in currency, or the member may not view billing.
    balance_due: Decimal | None
    currency: str


def get_property_overview(membership: Membership, property: Property) -> PropertyOverview:
    month_range = get_month_range(property.get_today())
    figures = calculate_property_figures(membership, [property])[property.id]
    overview = PropertyOverview(
        property, figures, month_range[0], property.currency, None, figures.rate_pending_count
    )
    if not membership.has_permission(Permission.VIEW_FINANCES):
        return overview

    sign = Case(When(account=LedgerAccount.EXPENSE, then=-1), default=1)
    rows = (
        property.ledger_entries.filter(date__range=month_range, account__in=PROFIT_ACCOUNTS)
        .values("currency")
        .annotate(
            profit=Sum(sign * F("amount")),
            base_profit=Sum(sign * F("base_amount")),
            rate_pending_count=Count("id", filter=Q(base_amount=None)),
        )
    )
    if all(row["currency"] == property.currency for row in rows):
        overview.profit_amount = sum((row["profit"] for row in rows), ZERO)
    else:
        overview.profit_currency = membership.portfolio.base_currency
        overview.profit_amount = sum((row["base_profit"] or ZERO for row in rows), ZERO)
        overview.rate_pending_count += sum(row["rate_pending_count"] for row in rows)
    return overview


def list_grid_units(property: Property) -> QuerySet[Any]:
    """Return the units from the top floor down, with the annotations that `build_grid_cell` reads."""
    units: QuerySet[Any] = property.units.annotate(
        floor_rank=Coalesce(-F("floor"), NO_FLOOR_RANK),
        tenant_name=F("tenant_member__display_name"),
        owner_name=F("owner_member__display_name"),
        balance_due=Sum("billing_accounts__balance_due"),
        overdue_amount=Sum("billing_accounts__overdue_amount"),
        min_currency=Min("billing_accounts__currency"),
        max_currency=Max("billing_accounts__currency"),
    )
    return units.order_by("floor_rank", "sort_text", "id")


def build_grid_cell(membership: Membership, unit: Any) -> UnitGridCell:
    is_vacant = unit.get_status() == UnitStatus.VACANT
    if unit.balance_due is None or not membership.has_permission(Permission.VIEW_BILLING):
        state = UnitGridState.VACANT if is_vacant else UnitGridState.OCCUPIED
        return UnitGridCell(unit, state, None, unit.property.currency)
    if unit.balance_due:
        state = UnitGridState.OVERDUE if unit.overdue_amount else UnitGridState.DUE
    else:
        state = UnitGridState.VACANT if is_vacant else UnitGridState.PAID
    has_one_currency = unit.min_currency == unit.max_currency
    return UnitGridCell(unit, state, unit.balance_due if has_one_currency else None, unit.max_currency)
