from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from functools import partial
from uuid import UUID

from django.db.models import Count
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from django_stubs_ext import StrOrPromise

from lintel.assistant.answering.answer import Answer, RecordCard, build_refusal
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.formatting import format_ratio
from lintel.assistant.selectors.metrics import (
    Ratios,
    calculate_collection_rates,
    calculate_occupancy,
    list_active_properties,
)
from lintel.assistant.understanding.periods import DateRange
from lintel.assistant.understanding.query import Ranking
from lintel.billing.selectors.conversion import CurrencyConverter, Subtotal
from lintel.billing.selectors.properties import calculate_property_figures
from lintel.core.formatting import format_money, format_number
from lintel.core.models import RecordType
from lintel.core.money import ZERO
from lintel.ledger.models import LedgerEntry
from lintel.maintenance.selectors import list_open_work_orders
from lintel.portfolios.roles import Permission
from lintel.reports.selectors.profit_and_loss import list_property_profits


@dataclass(frozen=True)
class Scores:
    # By property id. A property without a value is not ranked.
    values: dict[UUID, Decimal]
    format_value: Callable[[Decimal], str]
    period: DateRange | None = None
    rate_pending_count: int = 0


@dataclass(frozen=True)
class Metric:
    name: StrOrPromise
    permission: Permission
    calculate_scores: Callable[[Context], Scores]
    is_higher_better: bool = True


def _score_ledger_total(attribute: str, context: Context) -> Scores:
    membership, period = context.membership, context.get_period_or_year()
    pending_entries = LedgerEntry.objects.filter_by_membership(membership).filter_rate_pending()
    return Scores(
        {row.id: getattr(row, attribute) for row in list_property_profits(membership, *period)},
        partial(format_money, currency=membership.portfolio.base_currency),
        period,
        pending_entries.filter(date__range=period).count(),
    )


def _score_overdue_amount(context: Context) -> Scores:
    portfolio, properties = context.membership.portfolio, list(list_active_properties(context.membership))
    figures = calculate_property_figures(context.membership, properties)
    converter = CurrencyConverter(portfolio)
    totals = {
        item.id: converter.calculate_total(
            [Subtotal(item.currency, figures[item.id].overdue_amount or ZERO, 1)], portfolio.base_currency
        )
        for item in properties
    }
    return Scores(
        {key: total.amount for key, total in totals.items() if not total.rate_pending_count},
        partial(format_money, currency=portfolio.base_currency),
        rate_pending_count=sum(
            totals[key].rate_pending_count + figures[key].rate_pending_count for key in totals
        ),
    )


def _score_ratios(ratios: Ratios, period: DateRange | None = None) -> Scores:
    values = {key: value for key, ratio in ratios.items() if (value := ratio.get_value()) is not None}
    return Scores(values, format_ratio, period)


def _score_occupancy(context: Context) -> Scores:
    return _score_ratios(calculate_occupancy(context.membership))


def _score_vacancies(context: Context) -> Scores:
    ratios = calculate_occupancy(context.membership).items()
    if context.has_concept("VACANCY_RATE"):
        return Scores({key: 1 - occupied / total for key, (occupied, total) in ratios}, format_ratio)
    return Scores({key: total - occupied for key, (occupied, total) in ratios}, format_number)


def _score_collection_rate(context: Context) -> Scores:
    period = context.get_period_or_month()
    return _score_ratios(calculate_collection_rates(context.membership, *period), period)


def _score_open_repairs(context: Context) -> Scores:
    orders = list_open_work_orders(context.membership).order_by()
    counts = dict(orders.values_list("property_id").annotate(Count("id")))
    property_ids = list_active_properties(context.membership).values_list("id", flat=True)
    return Scores({key: Decimal(counts.get(key, 0)) for key in property_ids}, format_number)


PROFIT = Metric(gettext_lazy("Profit"), Permission.VIEW_FINANCES, partial(_score_ledger_total, "profit"))
INCOME = Metric(gettext_lazy("Income"), Permission.VIEW_FINANCES, partial(_score_ledger_total, "income"))
EXPENSES = Metric(
    gettext_lazy("Expenses"),
    Permission.VIEW_FINANCES,
    partial(_score_ledger_total, "expense"),
    is_higher_better=False,
)
OVERDUE = Metric(
    gettext_lazy("Overdue"), Permission.VIEW_BILLING, _score_overdue_amount, is_higher_better=False
)
COLLECTION_RATE = Metric(gettext_lazy("Collection rate"), Permission.VIEW_BILLING, _score_collection_rate)
OCCUPANCY = Metric(gettext_lazy("Occupancy"), Permission.VIEW_PROPERTIES, _score_occupancy)
VACANCIES = Metric(
    gettext_lazy("Vacant units"), Permission.VIEW_PROPERTIES, _score_vacancies, is_higher_better=False
)
REPAIRS = Metric(
    gettext_lazy("Open repairs"), Permission.VIEW_MAINTENANCE, _score_open_repairs, is_higher_better=False
)

# The first concept that the question contains selects the metric.
METRICS = {
    **dict.fromkeys(["PROFIT", "LOSS"], PROFIT),
    **dict.fromkeys(["OVERDUE", "OWE", "LATE", "OUTSTANDING"], OVERDUE),
    **dict.fromkeys(["VACANT", "VACANCY_RATE"], VACANCIES),
    **dict.fromkeys(["OCCUPANCY", "OCCUPIED"], OCCUPANCY),
    "COLLECTED": COLLECTION_RATE,
    **dict.fromkeys(["EXPENSE", "SPEND"], EXPENSES),
    **dict.fromkeys(["INCOME", "RENT"], INCOME),
    "REPAIR": REPAIRS,
}


def answer_property_ranking(context: Context) -> Answer:
    metric = next(iter(context.match_concepts(METRICS)), PROFIT)
    if not context.membership.has_permission(metric.permission):
        return build_refusal()
    scores = metric.calculate_scores(context)
    names = dict(list_active_properties(context.membership).values_list("id", "name"))
    is_descending = _is_descending(context, metric)
    property_ids = [key for key in names if key in scores.values]
    cards = [
        RecordCard(RecordType.PROPERTY, key, names[key], value=scores.format_value(scores.values[key]))
        for key in sorted(property_ids, key=lambda key: scores.values[key], reverse=is_descending)
    ]
    if not cards:
        return Answer([_("There are no figures to compare yet.")], period=scores.period)

    if len(cards) > 1 and cards[0].value == cards[1].value:
        summary = _("{metric}: several properties are level, at {value}.")
    elif is_descending:
        summary = _("{metric}: {name} is highest, at {value}.")
    else:
        summary = _("{metric}: {name} is lowest, at {value}.")
    return Answer(
        [summary.format(metric=metric.name, name=cards[0].title, value=cards[0].value)],
        cards[0].value,
        cards[context.get_page()],
        len(cards),
        period=scores.period,
        rate_pending_count=scores.rate_pending_count,
    )


def _is_descending(context: Context, metric: Metric) -> bool:
    # The highest loss is the lowest profit.
    if context.has_concept("LOSS"):
        return False
    directions: dict[str | None, bool] = {
        Ranking.HIGHEST: True,
        Ranking.LOWEST: False,
        Ranking.WORST: not metric.is_higher_better,
    }
    return directions.get(context.query.ranking, metric.is_higher_better or not context.query.ranking)
