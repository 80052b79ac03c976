from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from django.db.models import Count, Max, Min, Sum, TextField
from django.db.models.functions import Cast, Collate
from django.utils.translation import ngettext_lazy

from lintel.alerts.models import Alert, AlertSeverity, AlertType
from lintel.core.stored_text import render_text
from lintel.portfolios.models import Membership

GROUP_TITLES = {
    AlertType.RENT_UPCOMING: ngettext_lazy(
        "{count} unit has rent due soon", "{count} units have rent due soon", "count"
    ),
    AlertType.RENT_OVERDUE: ngettext_lazy("{count} unit is overdue", "{count} units are overdue", "count"),
    AlertType.SERVICE_CHARGE_UPCOMING: ngettext_lazy(
        "{count} unit has service charges due soon", "{count} units have service charges due soon", "count"
    ),
    AlertType.SERVICE_CHARGE_OVERDUE: ngettext_lazy(
        "{count} unit is late on service charges", "{count} units are late on service charges", "count"
    ),
    AlertType.STAGE_UPCOMING: ngettext_lazy(
        "{count} buyer has a stage due soon", "{count} buyers have a stage due soon", "count"
    ),
    AlertType.STAGE_OVERDUE: ngettext_lazy("{count} buyer is late", "{count} buyers are late", "count"),
    AlertType.PAYMENT_REPORTED: ngettext_lazy(
        "{count} reported payment to confirm", "{count} reported payments to confirm", "count"
    ),
    AlertType.BANK_LINES_UNMATCHED: ngettext_lazy(
        "{count} bank statement to review", "{count} bank statements to review", "count"
    ),
    AlertType.LEASE_EXPIRING: ngettext_lazy("{count} lease ends soon", "{count} leases end soon", "count"),
    AlertType.LOW_FUND_BALANCE: ngettext_lazy(
        "{count} sinking fund is low", "{count} sinking funds are low", "count"
    ),
    AlertType.WORK_ORDER_SUBMITTED: ngettext_lazy(
        "{count} new repair request", "{count} new repair requests", "count"
    ),
    AlertType.QUOTE_PENDING: ngettext_lazy(
        "{count} repair has quotes to approve", "{count} repairs have quotes to approve", "count"
    ),
    AlertType.WORK_ORDER_STALLED: ngettext_lazy(
        "{count} repair has stalled", "{count} repairs have stalled", "count"
    ),
    AlertType.SLA_MISSED: ngettext_lazy(
        "{count} repair missed its SLA", "{count} repairs missed their SLA", "count"
    ),
    AlertType.DEVICE_OFFLINE: ngettext_lazy(
        "{count} device is offline", "{count} devices are offline", "count"
    ),
    AlertType.ABNORMAL_USAGE: ngettext_lazy(
        "{count} meter shows unusual use", "{count} meters show unusual use", "count"
    ),
    AlertType.LOW_TANK: ngettext_lazy("{count} tank is low", "{count} tanks are low", "count"),
}

OPEN_ALERT_TOTALS: Any = (
    Alert.objects.filter_open()
    .values("type")
    .annotate(
        alert_count=Count("*"),
        subject_count=Count("subject_id", distinct=True),
        rank=Min("severity_rank"),
        total_amount=Sum("amount"),
        min_currency=Min("currency"),
        max_currency=Max("currency"),
        earliest_due_date=Min("due_date"),
        # PostgreSQL has no MIN for UUIDs.
        first_id=Min(Collate(Cast("id", TextField()), "C")),
    )
    .order_by("rank", "type")
)


@dataclass(frozen=True)
class AlertGroup:
    type: str
    severity: str
    title: str
    alert_count: int
    # None when the group's alerts have no amount or differ in currency.
    amount: Decimal | None
    currency: str
    earliest_due_date: date | None
    first_alert: Alert


def list_alert_groups(membership: Membership) -> list[AlertGroup]:
    """Return the member's open alerts grouped by type, most severe first."""
    rows = OPEN_ALERT_TOTALS.filter_by_membership(membership)
    first_alerts = {
        alert.type: alert for alert in Alert.objects.filter(id__in=[row["first_id"] for row in rows])
    }
    return [
        AlertGroup(
            type=row["type"],
            severity=list(AlertSeverity)[row["rank"]],
            title=render_text(first_alerts[row["type"]].title)
            if row["alert_count"] == 1
            else GROUP_TITLES[AlertType(row["type"])].format(count=row["subject_count"]),
            alert_count=row["alert_count"],
            amount=row["total_amount"] if row["min_currency"] == row["max_currency"] else None,
            currency=row["max_currency"],
            earliest_due_date=row["earliest_due_date"],
            first_alert=first_alerts[row["type"]],
        )
        for row in rows
    ]
