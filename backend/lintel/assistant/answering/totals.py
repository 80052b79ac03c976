"""Sums an amount column of billing records by currency and by unit."""

from collections import defaultdict
from collections.abc import Callable, Collection
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Case, Count, DecimalField, F, Func, Max, Min, Q, QuerySet, Sum, When
from django.db.models.expressions import Combinable

from lintel.assistant.answering.answer import RecordCard
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.formatting import format_subtotals, join_details
from lintel.assistant.understanding.query import Ranking
from lintel.billing.selectors.conversion import Subtotal
from lintel.core.formatting import join_list
from lintel.core.models import RecordType
from lintel.ledger.selectors import find_exchange_rate

PAYER_PATH = "billing_account__payer_member"


class UnitTotals(NamedTuple):
    unit_count: int
    total: str
    cards: list[RecordCard]


class _OverAllGroups(Func):
    """Aggregates an aggregate over the groups before LIMIT applies, which Window does not allow."""

    template = "%(function)s(%(expressions)s) OVER ()"


def sum_by_currency(records: QuerySet[Any], column: str) -> list[Subtotal]:
    rows = records.values_list("currency").annotate(total=Sum(column), record_count=Count("*"))
    return sorted(map(Subtotal._make, rows.order_by()))


def group_by_unit(records: QuerySet[Any]) -> QuerySet[Any, Any]:
    return records.values("unit_id").order_by("unit_id")


def sum_by_unit(
    context: Context,
    records: QuerySet[Any],
    column: str,
    groups: QuerySet[Any, Any],
    describe_group: Callable[[dict[str, Any]], str] = lambda group: "",
) -> UnitTotals:
    """Total `column` for the units in `groups`, applying the query's amount bounds and ranking.

    `groups` is `group_by_unit(records)`, with any further annotations, filters and ordering.
    """
    query = context.query
    bounds = {"unit_total__gt": query.amount_above, "unit_total__lt": query.amount_below}
    condition = Q(*[bound for bound in bounds.items() if bound[1] is not None])
    amount = _build_comparable_amount(context, records, column) if condition or query.ranking else F(column)
    groups = groups.annotate(unit_total=Sum(amount)).filter(condition)
    if query.ranking:
        groups = groups.order_by(
            "unit_total" if query.ranking == Ranking.LOWEST else "-unit_total", "unit_id"
        )

    page = groups.annotate(
        unit_count=_OverAllGroups(Count("*"), function="COUNT"),
        total=_OverAllGroups("unit_total", function="SUM"),
        min_currency=_OverAllGroups(Min("currency"), function="MIN"),
        max_currency=_OverAllGroups(Max("currency"), function="MAX"),
    )[context.get_page()]
    if not page:
        return UnitTotals(0, "", [])
    details = {group["unit_id"]: describe_group(group) for group in page}
    totals = page[0]
    if totals["min_currency"] == totals["max_currency"] and amount == F(column):
        subtotals = [Subtotal(totals["min_currency"], totals["total"], totals["unit_count"])]
    else:
        subtotals = sum_by_currency(records.filter(unit_id__in=groups.values("unit_id")), column)
    cards = _build_cards(records, column, details)
    return UnitTotals(totals["unit_count"], format_subtotals(subtotals), cards)


def _build_comparable_amount(context: Context, records: QuerySet[Any], column: str) -> Combinable:
    """Convert `column` to the base currency if `records` differ in currency. No rate counts as 1."""
    currencies: Collection[str] = records.order_by().values_list("currency", flat=True).distinct()
    if len(currencies) <= 1:
        return F(column)
    portfolio = context.membership.portfolio
    rates = [
        When(currency=currency, then=find_exchange_rate(portfolio, currency, context.today) or Decimal(1))
        for currency in currencies
    ]
    return F(column) * Case(*rates, output_field=DecimalField())


def _build_cards(records: QuerySet[Any], column: str, details: dict[UUID, str]) -> list[RecordCard]:
    rows = records.filter(unit_id__in_ids=details).values_list(
        "unit_id", "unit__label", "property__name", f"{PAYER_PATH}__display_name", "currency", F(column)
    )
    locations = {}
    payer_names: dict[UUID, set[str]] = defaultdict(set)
    amounts: dict[UUID, dict[str, Decimal]] = defaultdict(lambda: defaultdict(Decimal))
    for unit_id, label, property_name, payer_name, currency, amount in rows:
        locations[unit_id] = (label, property_name)
        payer_names[unit_id].add(payer_name)
        amounts[unit_id][currency] += amount

    def build_card(unit_id: UUID) -> RecordCard:
        label, property_name = locations[unit_id]
        return RecordCard(
            RecordType.UNIT,
            unit_id,
            title=join_list(sorted(filter(None, payer_names[unit_id]))) or label,
            subtitle=join_details(property_name, details[unit_id]),
            value=format_subtotals(Subtotal(*item, 1) for item in sorted(amounts[unit_id].items())),
            unit_label=label,
        )

    # A concurrent write can remove a unit's records after `details` was read.
    return [build_card(unit_id) for unit_id in details if unit_id in locations]
