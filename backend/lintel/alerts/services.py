from collections.abc import Collection, Iterable
from datetime import date
from uuid import UUID

from django.utils import timezone

from lintel.alerts.models import Alert, AlertSeverity, AlertType
from lintel.core.money import Money
from lintel.core.records import RecordReference
from lintel.core.stored_text import StoredText
from lintel.portfolios.audience import Audience

CONTENT_FIELDS = [
    "severity",
    "severity_rank",
    "title",
    "detail",
    "amount",
    "currency",
    "due_date",
    "audience_permission",
    "audience_property_id",
    "audience_member_ids",
]


def build_alert(
    type: AlertType,
    severity: AlertSeverity,
    record: RecordReference,
    audience: Audience,
    *,
    title: StoredText,
    detail: StoredText,
    money: Money | None = None,
    due_date: date | None = None,
    subject_id: UUID | None = None,
) -> Alert:
    return Alert(
        type=type,
        severity=severity,
        severity_rank=list(AlertSeverity).index(severity),
        record_type=record.type,
        record_id=record.id,
        subject_id=subject_id or record.id,
        title=title,
        detail=detail,
        amount=money.amount if money else None,
        currency=money.currency if money else "",
        due_date=due_date,
        **audience.get_column_values(),
    )


def sync_alerts(
    types: Collection[AlertType], record_ids: Collection[UUID], alerts: Iterable[Alert]
) -> list[Alert]:
    """Make `alerts` the only open alerts of `types` for `record_ids`, and return those that are new."""
    alerts = list(alerts)
    stored_alerts = Alert.objects.filter_open().filter(type__in=types, record_id__in_ids=record_ids)
    if not alerts:
        stored_alerts.update(resolved_at=timezone.now())
        return []

    open_alerts = {(alert.type, alert.record_id): alert for alert in stored_alerts}
    new_alerts = []
    changed_alerts = []
    for alert in alerts:
        stored_alert = open_alerts.pop((alert.type, alert.record_id), None)
        if stored_alert is None:
            new_alerts.append(alert)
        elif any(getattr(alert, field) != getattr(stored_alert, field) for field in CONTENT_FIELDS):
            alert.id = stored_alert.id
            changed_alerts.append(alert)

    Alert.objects.bulk_create(new_alerts, batch_size=1000, ignore_conflicts=True)
    Alert.objects.bulk_create(
        changed_alerts,
        batch_size=1000,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=CONTENT_FIELDS,
    )
    if open_alerts:
        Alert.objects.filter(id__in=[alert.id for alert in open_alerts.values()]).update(
            resolved_at=timezone.now()
        )
    return new_alerts
