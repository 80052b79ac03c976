from collections.abc import Iterable, Sequence
from decimal import Decimal

from django.utils.translation import gettext as _

from lintel.assistant.answering.answer import Chart, Series
from lintel.assistant.choices import AssistantChartColor as Color
from lintel.assistant.choices import AssistantChartType as ChartType
from lintel.core.formatting import format_money
from lintel.core.money import ZERO
from lintel.reports.selectors.collections import Collections, CollectionTotals
from lintel.reports.selectors.profit_and_loss import ProfitAndLoss, ProfitTotals

# Any other number of months is drawn as totals.
CHARTED_MONTH_COUNTS = range(2, 25)


def build_money_series(name: str, color: Color, amounts: Iterable[Decimal], currency: str) -> Series:
    amounts = list(amounts)
    return Series(name, color, list(map(float, amounts)), format_money(sum(amounts, ZERO), currency))


def build_collections_chart(collections: Collections) -> Chart | None:
    if not collections.total_amount:
        return None
    is_monthly = len(collections.months) in CHARTED_MONTH_COUNTS
    parts: Sequence[CollectionTotals] = collections.months if is_monthly else [collections]
    currency = collections.currency
    series = [
        build_money_series(_("Paid"), Color.PAID, (part.paid_amount for part in parts), currency),
        build_money_series(_("Due"), Color.DUE, (part.due_amount for part in parts), currency),
        build_money_series(_("Forecast"), Color.FORECAST, (part.forecast_amount for part in parts), currency),
    ]
    if is_monthly:
        return Chart(ChartType.STACKED_BARS, series, [part.month for part in collections.months])
    return Chart(ChartType.PROPORTIONS, series)


def build_profit_chart(report: ProfitAndLoss) -> Chart | None:
    if not report.income and not report.expense:
        return None
    is_monthly = len(report.months) in CHARTED_MONTH_COUNTS
    parts: Sequence[ProfitTotals] = report.months if is_monthly else [report]
    series = [
        build_money_series(_("Income"), Color.PRIMARY, (part.income for part in parts), report.currency),
        build_money_series(_("Expenses"), Color.DUE, (part.expense for part in parts), report.currency),
    ]
    if is_monthly:
        return Chart(ChartType.GROUPED_BARS, series, [part.start_date for part in report.months])
    return Chart(ChartType.PROPORTIONS, series)
