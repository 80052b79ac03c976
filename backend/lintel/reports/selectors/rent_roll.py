"""Each unit's current monthly rent, before tax. `scope` is a `property_id` or a `unit_id`."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import lru_cache
from typing import Any
from uuid import UUID

from django.db.models import (
    Case,
    Count,
    Exists,
    F,
    OuterRef,
    Q,
    QuerySet,
    Sum,
    When,
)

from lintel.billing.choices import ChargeFrequency, ChargeKind
from lintel.billing.models import BillingAccount, ChargeSchedule
from lintel.billing.models.schedules import ChargeScheduleQuerySet
from lintel.billing.selectors.conversion import CurrencyConverter, Subtotal
from lintel.billing.selectors.schedules import build_amount_in_force
from lintel.core.dates import MONTHS_PER_PERIOD
from lintel.portfolios.models import Membership
from lintel.properties.models import IS_VACANT, Property, Unit

UNIT_COLUMNS = {"property_id": "property_id", "unit_id": "id"}


@dataclass(frozen=True)
class RentRollSummary:
    currency: str
    monthly_rent: Decimal
    unit_count: int
    occupied_unit_count: int
    rate_pending_count: int


@dataclass(frozen=True)
class RentRollRow:
    id: UUID
    unit_label: str
    property_name: str
    tenant_name: str | None
    status: str
    currency: str
    # None without a rent, or while a rent in another currency than the property's has no rate.
    monthly_rent: Decimal | None


def summarize_rent_roll(membership: Membership, **scope: UUID) -> RentRollSummary:
    """Return the occupancy, and the total rent in the base currency at today's rates."""
    counts = _filter_units(membership, scope).aggregate(
        unit_count=Count("id"), occupied_unit_count=Count("id", filter=~IS_VACANT)
    )
    rows = list_current_rents(membership).filter(**scope).values_list("currency")
    subtotals = map(Subtotal._make, rows.annotate(total=Sum("monthly_amount"), count=Count("id")))
    currency = membership.portfolio.base_currency
    total = CurrencyConverter(membership.portfolio).calculate_total(subtotals, currency)
    return RentRollSummary(currency, total.amount, rate_pending_count=total.rate_pending_count, **counts)


def list_rent_roll_units(membership: Membership, **scope: UUID) -> QuerySet[Any]:
    """Return the units by property, with the annotations that `build_rent_roll_rows` reads."""
    units = _filter_units(membership, scope).annotate(
        property_name=F("property__name"),
        currency=F("property__currency"),
        tenant_name=F("tenant_member__display_name"),
    )
    return units.order_by("property_id", "sort_text", "id")


def build_rent_roll_rows(membership: Membership, units: Sequence[Any]) -> list[RentRollRow]:
    rents = list_current_rents(membership).filter(unit_id__in=[unit.id for unit in units])
    subtotals = defaultdict(list)
    for unit_id, currency, amount in rents.values_list("unit_id", "currency", F("monthly_amount")):
        subtotals[unit_id].append(Subtotal(currency, amount, 1))
    converter = CurrencyConverter(membership.portfolio)
    rows = []
    for unit in units:
        total = converter.calculate_total(subtotals[unit.id], unit.currency)
        rent = None if total.rate_pending_count else total.amount or None
        rows.append(
            RentRollRow(
                unit.id,
                unit.label,
                unit.property_name,
                unit.tenant_name,
                unit.get_status(),
                unit.currency,
                rent,
            )
        )
    return rows


def _filter_units(membership: Membership, scope: dict[str, UUID]) -> QuerySet[Unit]:
    lookups = {UNIT_COLUMNS[column]: value for column, value in scope.items()}
    return Unit.objects.filter_by_membership(membership).filter(property__archived_at=None, **lookups)


def list_current_rents(membership: Membership) -> QuerySet[Any]:
    """Return the rent schedules in force, with the alias `monthly_amount`."""
    return _build_current_rents(membership.portfolio.get_today()).filter_by_membership(membership)


# Resolving the subqueries takes longer than running them for a page of units.
@lru_cache(maxsize=4)
def _build_current_rents(today: date) -> ChargeScheduleQuerySet:
    rents = ChargeSchedule.objects.filter(kind=ChargeKind.RENT).exclude(frequency=ChargeFrequency.ONCE)
    rents = rents.filter_running_from(today)
    # The billing of a sitting tenant can start later, as it does after an import.
    earlier_rents = rents.filter(unit_id=OuterRef("unit_id"), start_date__lt=OuterRef("start_date"))
    has_sitting_tenant = BillingAccount.objects.filter(
        id=OuterRef("billing_account_id"), unit__tenant_member=F("payer_member")
    )
    is_current = Q(start_date__lte=today) | Q(Exists(has_sitting_tenant), ~Exists(earlier_rents))

    month_count = Case(*(When(frequency=name, then=count) for name, count in MONTHS_PER_PERIOD.items()))
    # A join with the active properties would read the property again for each rent.
    archived_property = Property.objects.filter(id=OuterRef("property_id"), archived_at__isnull=False)
    current_rents = rents.filter(is_current, ~Exists(archived_property))
    return current_rents.alias(monthly_amount=build_amount_in_force(today) / month_count)
