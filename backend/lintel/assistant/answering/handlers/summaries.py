from dataclasses import replace

from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from lintel.alerts.selectors import AlertGroup, list_alert_groups
from lintel.assistant.answering.answer import Answer, Figure, RecordCard, build_clarification
from lintel.assistant.answering.charts import build_collections_chart
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.formatting import format_ratio, format_subtotals
from lintel.assistant.answering.handlers.finances import build_profit_answer, calculate_report
from lintel.assistant.answering.handlers.payments import describe_collections
from lintel.assistant.answering.totals import sum_by_currency
from lintel.assistant.choices import AssistantActionType
from lintel.assistant.selectors import metrics
from lintel.billing.models import BillingAccount
from lintel.core.formatting import format_money, format_number
from lintel.core.models import RecordType
from lintel.core.money import ZERO
from lintel.core.stored_text import render_text
from lintel.leases.selectors import list_expiring_leases
from lintel.maintenance.selectors import list_open_work_orders
from lintel.portfolios.roles import Permission
from lintel.reports.selectors.collections import summarize_collections
from lintel.reports.selectors.profit_and_loss import calculate_profit_and_loss


def answer_portfolio_health(context: Context) -> Answer:
    membership, period = context.membership, context.get_period_or_month()
    groups = list_alert_groups(membership)
    cards = list(map(_build_alert_card, groups[context.get_page()]))
    answer = Answer([], records=cards, record_count=len(groups), period=period)
    if membership.has_permission(Permission.VIEW_BILLING):
        collections = summarize_collections(membership, *period)
        answer.sentences.append(describe_collections(collections))
        answer.highlight = format_money(collections.paid_amount, collections.currency)
        answer.chart = build_collections_chart(collections)
        answer.rate_pending_count = collections.rate_pending_count
    if membership.has_permission(Permission.VIEW_FINANCES):
        report = calculate_profit_and_loss(membership, *period)
        answer.figures.append(Figure(_("Profit"), format_money(report.profit, report.currency)))
        # A pending payment is in both counts, so the two cannot be added.
        answer.rate_pending_count = max(answer.rate_pending_count, report.rate_pending_count)
    answer.figures += _list_current_figures(context)
    attention = ngettext(
        "{count} thing needs attention now.", "{count} things need attention now.", len(groups)
    )
    answer.sentences.append(
        attention.format(count=len(groups)) if groups else _("Nothing needs attention now.")
    )
    return answer


def _build_alert_card(group: AlertGroup) -> RecordCard:
    alert, is_single = group.first_alert, group.alert_count == 1
    return RecordCard(
        alert.record_type,
        alert.record_id,
        group.title,
        subtitle=render_text(alert.detail) if is_single else "",
        value=format_money(group.amount, group.currency) if group.amount else "",
        alert_type=None if is_single else group.type,
    )


def answer_property_report(context: Context) -> Answer:
    if context.property is None:
        return _choose_property(context)
    answer = build_profit_answer(context, calculate_report(context))
    answer.figures = list_report_figures(context)
    answer.records = [RecordCard(RecordType.PROPERTY, context.property.id, context.property.name)]
    answer.record_count = 1
    answer.actions.insert(0, context.build_action(AssistantActionType.SHARE_REPORT, answer.period))
    return answer


def _choose_property(context: Context) -> Answer:
    choices = context.build_property_choices(list(metrics.list_active_properties(context.membership)))
    if not choices:
        return Answer([_("There are no properties yet.")])
    if len(choices) == 1:
        return answer_property_report(replace(context, query=choices[0].query))
    return build_clarification(_("Which property do you mean?"), choices)


def list_report_figures(context: Context) -> list[Figure]:
    """Return the figures of a performance report, other than profit, that the member may see."""
    figures = _list_current_figures(context)
    if context.membership.has_permission(Permission.VIEW_BILLING):
        start_date, end_date = context.get_period_or_year()
        rates = metrics.calculate_collection_rates(
            context.membership, start_date, end_date, **context.get_scope()
        )
        rate = metrics.sum_ratios(rates.values()).get_value()
        figures.insert(0, Figure(_("Collection rate"), format_ratio(rate)))
    return figures


def _list_current_figures(context: Context) -> list[Figure]:
    membership, scope = context.membership, context.get_scope()
    figures = []
    if membership.has_permission(Permission.VIEW_BILLING):
        accounts = BillingAccount.objects.filter_by_membership(membership).filter_overdue().filter(**scope)
        currency = context.property.currency if context.property else membership.portfolio.base_currency
        total = format_subtotals(sum_by_currency(accounts, "overdue_amount"))
        figures.append(Figure(_("Overdue now"), total or format_money(ZERO, currency)))
    if membership.has_permission(Permission.VIEW_PROPERTIES):
        occupancy = metrics.sum_ratios(metrics.calculate_occupancy(membership, **scope).values())
        figures.append(Figure(_("Occupancy now"), format_ratio(occupancy.get_value())))
    if context.property and membership.has_permission(Permission.VIEW_MAINTENANCE):
        order_count = list_open_work_orders(membership).filter(**scope).count()
        figures.append(Figure(_("Open repairs"), format_number(order_count)))
    if context.property and membership.has_permission(Permission.VIEW_LEASES):
        lease_count = list_expiring_leases(membership).filter(**scope).count()
        figures.append(Figure(_("Leases ending soon"), format_number(lease_count)))
    return figures
