from collections.abc import Callable
from datetime import timedelta
from zoneinfo import ZoneInfo

from django.db.models import Q
from django.db.models.functions import TruncDate
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy, ngettext

from lintel.assistant.answering.answer import Answer, Figure, RecordCard
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.formatting import format_day_count, join_details
from lintel.core.formatting import format_money
from lintel.core.models import RecordType
from lintel.core.money import ZERO
from lintel.maintenance import selectors
from lintel.maintenance.choices import WorkOrderCategory, WorkOrderStatus, WorkOrderUrgency
from lintel.maintenance.models import WorkOrderQuerySet

CATEGORIES = {
    "PLUMBING": (gettext_lazy("Plumbing"), WorkOrderCategory.PLUMBING),
    "ELECTRICAL": (gettext_lazy("Electrical"), WorkOrderCategory.ELECTRICAL),
    "HEATING": (gettext_lazy("Heating"), WorkOrderCategory.HEATING),
    "LIFT": (gettext_lazy("Lifts"), WorkOrderCategory.LIFT),
}
FILTERS = {
    "URGENT": (gettext_lazy("Urgent"), Q(urgency__in=(WorkOrderUrgency.HIGH, WorkOrderUrgency.EMERGENCY))),
    "QUOTE": (gettext_lazy("Quoting"), Q(status=WorkOrderStatus.QUOTING)),
}


def answer_open_repairs(context: Context) -> Answer:
    def describe_count(count: int) -> str:
        summary = ngettext("{count} repair is open.", "{count} repairs are open.", count)
        return summary if count else _("No repairs are open.")

    orders = selectors.list_open_work_orders(context.membership)
    return _answer_repairs(context, orders, "created_at", describe_count)


def answer_stalled_repairs(context: Context) -> Answer:
    def describe_count(count: int) -> str:
        summary = ngettext("{count} open repair has stalled.", "{count} open repairs have stalled.", count)
        return summary if count else _("No open repairs have stalled.")

    orders = selectors.list_stalled_work_orders(context.membership)
    return _answer_repairs(context, orders, "status_changed_at", describe_count)


def answer_late_repairs(context: Context) -> Answer:
    def describe_count(count: int) -> str:
        summary = ngettext(
            "{count} open repair has missed its SLA.", "{count} open repairs have missed their SLA.", count
        )
        return summary if count else _("No open repairs have missed their SLA.")

    orders = selectors.list_late_work_orders(context.membership)
    return _answer_repairs(context, orders, "sla_due_at", describe_count)


def _answer_repairs(
    context: Context, orders: WorkOrderQuerySet, age_column: str, describe_count: Callable[[int], str]
) -> Answer:
    """List `orders`, oldest first. Their ages, and the query's day bounds, count from `age_column`."""
    query, now = context.query, timezone.now()
    categories, filters = context.match_concepts(CATEGORIES), context.match_concepts(FILTERS)
    orders = orders.filter(
        context.build_subject_condition("resident_member", "vendor_member"),
        *(condition for _name, condition in filters),
    )
    if categories:
        orders = orders.filter(category__in=[category for _name, category in categories])
    if query.days_above is not None:
        orders = orders.filter(**{f"{age_column}__lte": now - timedelta(query.days_above + 1)})
    if query.days_below is not None:
        orders = orders.filter(**{f"{age_column}__gt": now - timedelta(query.days_below)})
    period = context.get_period() if context.has_concept("NEW") else context.get_noncurrent_period()
    if period:
        request_date = TruncDate("created_at", tzinfo=ZoneInfo(context.membership.portfolio.time_zone))
        orders = orders.alias(request_date=request_date).filter(Q(request_date__range=period))

    rows = orders.order_by(age_column, "id").values_list(
        "id", "title", "property__name", "unit__label", age_column
    )
    cards = [
        RecordCard(
            RecordType.WORK_ORDER,
            order_id,
            title,
            join_details(property_name, format_day_count(days) if (days := (now - instant).days) else ""),
            unit_label=unit_label or "",
        )
        for order_id, title, property_name, unit_label, instant in rows[context.get_page()]
    ]
    count = orders.count()
    sentences = [
        describe_count(count).format(count=count),
        _("This counts only repairs that were requested in this period.") if period else "",
    ]
    filter_names = [str(name) for name, _value in (*categories, *filters)]
    return Answer(sentences, records=cards, record_count=count, period=period, filter_names=filter_names)


def answer_vendor_spend(context: Context) -> Answer:
    query, period = context.query, context.get_period_or_year()
    currency = context.membership.portfolio.base_currency
    rows = selectors.list_vendor_spend(context.membership, *period, query.property_id)
    rows = [row for row in rows if query.member_id in (None, row.vendor_id)]
    if context.has_concept("LOWEST"):
        rows.reverse()
    cards = [
        RecordCard(
            RecordType.MEMBER,
            row.vendor_id,
            row.vendor_name or "",
            ngettext("{count} repair", "{count} repairs", row.order_count).format(count=row.order_count),
            format_money(row.amount, currency),
        )
        for row in rows
        if row.vendor_id
    ]
    total = format_money(sum((row.amount for row in rows if row.vendor_id), ZERO), currency)
    if context.person:
        summary = _("Repairs by {name} cost {amount}.").format(name=context.person.display_name, amount=total)
    else:
        summary = _("Repairs by all vendors cost {amount}.").format(amount=total)
    return Answer(
        [summary],
        total,
        cards[context.get_page()],
        len(cards),
        figures=[
            Figure(_("Repairs by your own team"), format_money(row.amount, currency))
            for row in rows
            if not row.vendor_id
        ],
        period=period,
        rate_pending_count=sum(row.rate_pending_count for row in rows),
    )
