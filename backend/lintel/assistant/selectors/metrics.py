"""The ratios by which properties are compared, keyed by property id. `scope` is a `property_id`."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Count, F, QuerySet, Sum

from lintel.assistant.models import MarketRent
from lintel.billing.selectors.conversion import CurrencyConverter, Subtotal
from lintel.billing.selectors.forecast import list_charge_invoices
from lintel.core.money import ZERO
from lintel.portfolios.models import Membership
from lintel.properties.models import IS_VACANT, Property, Unit
from lintel.reports.selectors.rent_roll import list_current_rents


class Ratio(NamedTuple):
    numerator: Decimal = ZERO
    denominator: Decimal = ZERO

    def get_value(self) -> Decimal | None:
        return self.numerator / self.denominator if self.denominator else None


# A missing key gives a ratio without a value.
Ratios = defaultdict[UUID, Ratio]


def sum_ratios(ratios: Iterable[Ratio]) -> Ratio:
    return Ratio(*(sum(terms, ZERO) for terms in zip(*ratios, strict=True)))


def list_active_properties(membership: Membership) -> QuerySet[Property]:
    properties = Property.objects.filter_by_membership(membership)
    return properties.filter(archived_at=None).order_by("search_text", "id")


def list_active_units(membership: Membership) -> QuerySet[Unit]:
    return Unit.objects.filter_by_membership(membership).filter(property__archived_at=None)


def calculate_occupancy(membership: Membership, **scope: UUID) -> Ratios:
    """Return occupied units over all units."""
    rows = list_active_units(membership).filter(**scope).values_list("property_id")
    counts = rows.annotate(occupied_count=Count("id", filter=~IS_VACANT), unit_count=Count("*"))
    return defaultdict(Ratio, {key: Ratio(Decimal(part), Decimal(total)) for key, part, total in counts})


def calculate_collection_rates(
    membership: Membership, start_date: date, end_date: date, **scope: UUID
) -> Ratios:
    """Return the amount paid over the amount billed, on the period's invoices that have fallen due."""
    portfolio = membership.portfolio
    invoices = list_charge_invoices(membership, scope).filter(
        expected_date__range=(start_date, end_date), due_date__lte=portfolio.get_today()
    )
    rows = invoices.values_list("property_id", "currency").annotate(Sum("paid_amount"), Sum("amount"))
    converter = CurrencyConverter(portfolio)
    ratios: Ratios = defaultdict(Ratio)
    for property_id, currency, *amounts in rows:
        if currency != portfolio.base_currency:
            subtotals = (Subtotal(currency, amount, 1) for amount in amounts)
            amounts = [
                converter.calculate_total([item], portfolio.base_currency).amount for item in subtotals
            ]
        ratios[property_id] = sum_ratios([ratios[property_id], Ratio(*amounts)])
    return ratios


def list_measured_rents(membership: Membership) -> QuerySet[Any]:
    """Return the current rents that are in their property's currency, on units that have an area."""
    return list_current_rents(membership).filter(unit__area_sqm__gt=0, currency=F("property__currency"))


def calculate_area_rents(rents: QuerySet[Any]) -> Ratios:
    """Return monthly rent over square metres, for a subset of `list_measured_rents`."""
    rows = rents.values_list("property_id").annotate(
        total=Sum("monthly_amount"),
        area=Sum("unit__area_sqm"),
        repeat_count=Count("*") - Count("unit_id", distinct=True),
    )
    ratios = defaultdict(Ratio, {key: Ratio(total, area) for key, total, area, _ in rows})
    # `area` counts a unit once for each of its rents, so these properties sum their units separately.
    if repeating_ids := [key for key, *_, repeat_count in rows if repeat_count]:
        units = Unit.objects.filter(id__in=rents.filter(property_id__in=repeating_ids).values("unit_id"))
        for key, area in units.values_list("property_id").annotate(Sum("area_sqm")):
            ratios[key] = Ratio(ratios[key].numerator, area)
    return ratios


def find_market_rents(membership: Membership, **scope: UUID) -> dict[UUID, MarketRent]:
    """Return the market rents, except those entered before their property changed its currency."""
    rents = MarketRent.objects.filter_by_membership(membership).filter(
        currency=F("property__currency"), **scope
    )
    return {rent.property_id: rent for rent in rents}
