from django.db.models import F
from django.utils.translation import gettext as _

from lintel.assistant.answering.answer import Answer, Chart, Figure
from lintel.assistant.answering.charts import build_money_series
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.handlers.dues import build_payer_card, list_payer_rows
from lintel.assistant.answering.totals import PAYER_PATH
from lintel.assistant.choices import AssistantChartColor, AssistantChartType
from lintel.core.formatting import format_money, format_number
from lintel.core.models import RecordType
from lintel.sales.models import PaymentPlan
from lintel.sales.selectors import Collections, calculate_collections, summarize_sales


def answer_sales_collections(context: Context) -> Answer:
    plans = PaymentPlan.objects.filter_by_membership(context.membership).filter_live()
    plans = plans.filter(context.build_subject_condition(PAYER_PATH)).order_by("id")
    figures = []
    if context.has_payer():
        collections = list(calculate_collections(plans).values())
    else:
        summary = summarize_sales(context.membership, context.query.property_id)
        collections = summary.collections
        figures = [
            Figure(_("Units sold"), format_number(summary.sold_count)),
            Figure(_("Units reserved"), format_number(summary.reserved_count)),
            Figure(_("Units available"), format_number(summary.available_count)),
        ]
    if not collections:
        return Answer([_("There are no payment plans.")])

    answer = Answer(
        [sentence for item in collections for sentence in _describe_collections(item)],
        format_money(collections[0].collected_amount, collections[0].currency),
        figures=figures,
        chart=_build_chart(collections[0]) if len(collections) == 1 else None,
    )
    column, detail = "total_price", _("Price")
    if context.has_concept("OVERDUE", "LATE"):
        column, detail = "billing_account__overdue_amount", _("Overdue")
        plans = plans.filter(billing_account__overdue_amount__gt=0)
    rows = list_payer_rows(context, plans.annotate(card_amount=F(column)), "card_amount")
    answer.records = [build_payer_card(RecordType.PAYMENT_PLAN, row, "card_amount", detail) for row in rows]
    answer.record_count = plans.count()
    return answer


def _describe_collections(item: Collections) -> list[str]:
    total_amount = item.get_total_amount()
    summary = _("{paid} of {total} in sales is collected, which leaves {remaining}.").format(
        paid=format_money(item.collected_amount, item.currency),
        total=format_money(total_amount, item.currency),
        remaining=format_money(total_amount - item.collected_amount, item.currency),
    )
    overdue = _("Of that, {amount} is overdue.") if item.overdue_amount else _("Nothing is overdue.")
    return [summary, overdue.format(amount=format_money(item.overdue_amount, item.currency))]


def _build_chart(item: Collections) -> Chart:
    parts = [
        (_("Paid"), AssistantChartColor.PAID, item.collected_amount),
        (_("Overdue"), AssistantChartColor.OVERDUE, item.overdue_amount),
        (_("Due"), AssistantChartColor.DUE, item.due_amount),
        (_("To come"), AssistantChartColor.FORECAST, item.upcoming_amount),
    ]
    series = [
        build_money_series(name, color, [amount], item.currency) for name, color, amount in parts if amount
    ]
    return Chart(AssistantChartType.PROPORTIONS, series)
