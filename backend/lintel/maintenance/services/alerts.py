from collections.abc import Iterator, Sequence
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, Min, OuterRef

from lintel.alerts.models import Alert, AlertSeverity, AlertType
from lintel.alerts.services import build_alert, sync_alerts
from lintel.core.bulk import split_batches
from lintel.core.models import RecordType
from lintel.core.money import Money
from lintel.core.stored_text import TextTemplate
from lintel.maintenance import texts
from lintel.maintenance.choices import QuoteStatus, WorkOrderStatus, WorkOrderUrgency
from lintel.maintenance.models import Quote, WorkOrder, WorkOrderQuerySet
from lintel.maintenance.services.locks import lock_work_orders
from lintel.maintenance.services.notifications import notify_of_alerts
from lintel.portfolios.activity import publish_change
from lintel.portfolios.roles import Permission

ALERT_TYPES = (
    AlertType.WORK_ORDER_SUBMITTED,
    AlertType.QUOTE_PENDING,
    AlertType.WORK_ORDER_STALLED,
    AlertType.SLA_MISSED,
)
SUBMITTED_SEVERITIES: dict[str, AlertSeverity] = {
    WorkOrderUrgency.LOW: AlertSeverity.INFO,
    WorkOrderUrgency.NORMAL: AlertSeverity.INFO,
    WorkOrderUrgency.HIGH: AlertSeverity.WARN,
    WorkOrderUrgency.EMERGENCY: AlertSeverity.CRITICAL,
}
SCAN_BATCH_SIZE = 200


def sync_work_order_alerts(orders: Sequence[WorkOrder]) -> None:
    """Open, update or resolve the alerts of the locked `orders`, and notify the team of new delays."""
    quoting_ids = [order.id for order in orders if order.status == WorkOrderStatus.QUOTING]
    pending_quotes = Quote.objects.filter(work_order_id__in=quoting_ids, status=QuoteStatus.PENDING)
    lowest_amounts = dict(pending_quotes.values_list("work_order_id").annotate(Min("amount")))
    alerts = [alert for order in orders for alert in _build_alerts(order, lowest_amounts.get(order.id))]
    new_alerts = sync_alerts(ALERT_TYPES, [order.id for order in orders], alerts)
    notify_of_alerts(
        [alert for alert in new_alerts if alert.type in (AlertType.WORK_ORDER_STALLED, AlertType.SLA_MISSED)]
    )


def find_unreported_delays() -> WorkOrderQuerySet:
    """Return the stalled and late orders that have no open alert for it."""
    alerts = Alert.objects.filter_open().filter(record_id=OuterRef("id"))
    has_stalled_alert = Exists(alerts.filter(type=AlertType.WORK_ORDER_STALLED))
    has_sla_alert = Exists(alerts.filter(type=AlertType.SLA_MISSED))
    orders = WorkOrder.objects.all()
    return orders.filter_stalled().exclude(has_stalled_alert) | orders.filter_late().exclude(has_sla_alert)


def report_delays(portfolio_id: UUID) -> None:
    order_ids = list(find_unreported_delays().filter(portfolio_id=portfolio_id).values_list("id", flat=True))
    for batch_ids in split_batches(order_ids, SCAN_BATCH_SIZE):
        with transaction.atomic():
            orders = lock_work_orders(WorkOrder.objects.filter(id__in=batch_ids))
            sync_work_order_alerts(orders)
            for audience in {order.property.get_audience(Permission.VIEW_MAINTENANCE) for order in orders}:
                publish_change(RecordType.WORK_ORDER, audience)


def _build_alerts(order: WorkOrder, lowest_quote_amount: Decimal | None) -> Iterator[Alert]:
    if order.status == WorkOrderStatus.SUBMITTED:
        severity = SUBMITTED_SEVERITIES[order.urgency]
        yield _build_alert(order, AlertType.WORK_ORDER_SUBMITTED, severity, texts.SUBMITTED_ALERT)
    if lowest_quote_amount is not None:
        money = Money(lowest_quote_amount, order.property.currency)
        yield _build_alert(order, AlertType.QUOTE_PENDING, AlertSeverity.WARN, texts.QUOTE_ALERT, money)
    if order.is_stalled():
        yield _build_alert(order, AlertType.WORK_ORDER_STALLED, AlertSeverity.WARN, texts.STALLED_ALERT)
    if order.is_late():
        yield _build_alert(order, AlertType.SLA_MISSED, AlertSeverity.CRITICAL, texts.SLA_ALERT)


def _build_alert(
    order: WorkOrder,
    type: AlertType,
    severity: AlertSeverity,
    title: TextTemplate,
    money: Money | None = None,
) -> Alert:
    return build_alert(
        type,
        severity,
        order.get_reference(),
        order.property.get_audience(Permission.VIEW_MAINTENANCE),
        title=title.bind_parameters(title=order.title),
        detail=texts.LOCATION.bind_parameters(location=order.get_location_name()),
        money=money,
    )
