"""The periodic scan: schedules, pump limits, repeated stops and offline alerts."""

import logging
from uuid import UUID

from django.db import transaction
from django.db.models import F, Q
from django.utils import timezone

from lintel.alerts.models import AlertType
from lintel.devices.models import (
    OFFLINE_TIMEOUT,
    Device,
    DeviceQuerySet,
    DeviceSchedule,
    build_online_condition,
)
from lintel.devices.services.alerts import review_alerts
from lintel.devices.services.commands import enforce_stops
from lintel.devices.services.locks import lock_devices
from lintel.devices.services.schedules import run_due_schedules
from lintel.properties.models import Property

logger = logging.getLogger(__name__)


def review_due_devices() -> None:
    """Commit each controllable device, and each property's sensors, so that one failure stops no other."""
    devices = _find_due_devices()
    # Controllable devices come first, so that many sensors going offline cannot delay a stop.
    for device_id in devices.filter(sensor_type=None).values_list("id", flat=True):
        try:
            review_device(device_id)
        except Exception:
            logger.exception("Review failed for device_id=%s", device_id)
    for property in Property.objects.filter(id__in=devices.exclude(sensor_type=None).values("property_id")):
        try:
            review_sensors(property)
        except Exception:
            logger.exception("Sensor review failed for property_id=%s", property.id)


@transaction.atomic
def review_device(device_id: UUID) -> None:
    if device := lock_devices().filter(id=device_id).first():
        run_due_schedules(device)
        enforce_stops(device)
        review_alerts([device])


@transaction.atomic
def review_sensors(property: Property) -> None:
    sensors = property.devices.exclude(sensor_type=None).filter(id__in=_find_due_devices())
    # Waiting for one sensor while holding others could deadlock. The next scan finds a skipped one.
    review_alerts(sensors.select_for_update(no_key=True, skip_locked=True))


def _find_due_devices() -> DeviceQuerySet:
    now = timezone.now()
    due_schedules = DeviceSchedule.objects.filter(
        Q(next_run_at__lte=now) | ~Q(time_zone=F("device__property__time_zone"))
    )
    has_due_schedule = Q(id__in=due_schedules.values("device_id"))
    is_running_with_limit = Q(is_on=True) & ~Q(max_run_minutes=None, tank=None)
    has_pending_stop = build_online_condition() & ~Q(pending_stop_source="")
    lacks_offline_alert = Q(last_seen__lt=now - OFFLINE_TIMEOUT, property__archived_at=None) & ~Q(
        alert_types__contains=[AlertType.DEVICE_OFFLINE]
    )
    has_archived_alert = Q(property__archived_at__isnull=False) & ~Q(alert_types=[])
    return Device.objects.filter(
        has_due_schedule | is_running_with_limit | has_pending_stop | lacks_offline_alert | has_archived_alert
    )
