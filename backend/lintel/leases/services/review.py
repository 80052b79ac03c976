"""Brings the status, occupancy and expiry alert of leases up to today."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from django.db.models import QuerySet

from lintel.alerts.models import Alert, AlertSeverity, AlertType
from lintel.alerts.services import build_alert, sync_alerts
from lintel.billing.services.jobs import build_date_condition, process_batches
from lintel.billing.services.locks import LockedUnits, lock_units_and_accounts
from lintel.billing.texts import UNIT_AND_PAYER_DETAIL
from lintel.core.bulk import update_instances
from lintel.core.dates import ONE_DAY
from lintel.leases import texts
from lintel.leases.calculations import (
    EXPIRY_THRESHOLD_DAYS,
    calculate_review_date,
    calculate_status,
    find_expiry_threshold,
)
from lintel.leases.choices import LeaseStatus
from lintel.leases.models import Lease
from lintel.leases.services.activity import publish_lease_changes
from lintel.leases.services.occupancy import move_tenants
from lintel.notifications.models import NotificationType
from lintel.notifications.services import build_notification, send_notifications
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.portfolios.selectors import list_audience_members
from lintel.properties.models import Property


def find_leases_to_review(**scope: UUID) -> QuerySet[Lease]:
    return Lease.objects.filter(build_date_condition("review_date", scope), **scope)


def run_lease_review(portfolio_id: UUID) -> None:
    def review_units(unit_ids: Sequence[UUID]) -> None:
        publish_lease_changes(review_leases(None, lock_units_and_accounts(unit_ids)))

    leases = find_leases_to_review(portfolio_id=portfolio_id)
    process_batches(sorted(set(leases.values_list("unit_id", flat=True))), review_units)


def review_property_leases(actor: Membership, property: Property) -> None:
    unit_ids = property.leases.filter(status=LeaseStatus.ACTIVE).values_list("unit_id", flat=True)
    publish_lease_changes(review_leases(actor, lock_units_and_accounts(unit_ids)))


def review_leases(actor: Membership | None, units: LockedUnits) -> list[Lease]:
    """Update and return the leases of `units` that are stored as active. `actor` is None for the job."""
    active_leases = Lease.objects.filter(unit_id__in=units, status=LeaseStatus.ACTIVE)
    leases = list(active_leases.select_related("tenant_member").defer("clauses").order_by("start_date"))
    last_leases = {lease.unit_id: lease for lease in leases if not lease.is_cancelled()}
    # A tenant whose next lease starts on the following day does not move out.
    continuations = {(lease.unit_id, lease.tenant_member_id, lease.start_date - ONE_DAY) for lease in leases}
    departures, arrivals, leases_at_new_threshold = [], [], []
    for lease in leases:
        lease.set_unit(units[lease.unit_id])
        today = lease.property.get_today()
        was_current, previous_threshold = lease.is_current, lease.alert_threshold_days
        lease.status = calculate_status(lease, today)
        lease.is_current = lease.status == LeaseStatus.ACTIVE and lease.start_date <= today
        has_successor = last_leases.get(lease.unit_id) != lease
        needs_alert = not has_successor and lease.property.archived_at is None
        lease.alert_threshold_days = find_expiry_threshold(lease, today) if needs_alert else None
        lease.review_date = calculate_review_date(lease, today)
        is_continued = (lease.unit_id, lease.tenant_member_id, lease.end_date) in continuations
        if was_current and not lease.is_current and not is_continued:
            departures.append(lease)
        if lease.is_current and not was_current:
            arrivals.append(lease)
        if previous_threshold and lease.alert_threshold_days != previous_threshold:
            leases_at_new_threshold.append(lease)
    update_instances(leases, ["status", "is_current", "alert_threshold_days", "review_date"])
    move_tenants(actor, departures, arrivals)

    # Each threshold raises an alert of its own, so the alert of the previous one is resolved first.
    sync_alerts([AlertType.LEASE_EXPIRING], [lease.id for lease in leases_at_new_threshold], [])
    expiring_leases = {lease.id: lease for lease in leases if lease.alert_threshold_days}
    alerts = map(_build_expiry_alert, expiring_leases.values())
    new_alerts = sync_alerts([AlertType.LEASE_EXPIRING], expiring_leases, alerts)
    if actor is None:
        _notify_expiry({expiring_leases[alert.record_id]: alert for alert in new_alerts})
    return leases


def _build_expiry_alert(lease: Lease) -> Alert:
    assert lease.end_date is not None
    is_last_threshold = lease.alert_threshold_days == min(EXPIRY_THRESHOLD_DAYS)
    return build_alert(
        AlertType.LEASE_EXPIRING,
        AlertSeverity.WARN if is_last_threshold else AlertSeverity.INFO,
        lease.get_reference(),
        lease.get_audience(),
        title=texts.EXPIRY_TITLE.bind_parameters(date=lease.end_date),
        detail=UNIT_AND_PAYER_DETAIL.bind_parameters(
            unit=lease.unit.get_full_label(), payer=lease.tenant_member.display_name
        ),
        due_date=lease.end_date,
    )


def _notify_expiry(alerts: dict[Lease, Alert]) -> None:
    list_managers = cache(list_audience_members)
    notifications = []
    for lease, alert in alerts.items():
        managers = list_managers(lease.property.get_audience(Permission.MANAGE_LEASES))
        notifications += [
            build_notification(
                member, NotificationType.LEASES, alert.title, alert.detail, lease.get_reference()
            )
            for member in [*managers, lease.tenant_member]
        ]
    send_notifications(notifications)
