from datetime import datetime, timedelta

from django.utils import timezone

from lintel.core.errors import InvalidInputError
from lintel.devices.calculations import calculate_daily_usage
from lintel.devices.choices import SensorType
from lintel.devices.models import Device, ReadingSample
from lintel.devices.reports import Reading

SAMPLE_INTERVAL = timedelta(minutes=15)
SAMPLE_RETENTION = timedelta(days=35)
RECENT_DISTANCE_COUNT = 24
# A meter total that stays lower for this long is a reset. Until then it counts as a late report.
METER_RESET_TIMEOUT = timedelta(minutes=10)
CENTIMETRES_PER_UNIT = {"": 1, "mm": 0.1, "cm": 1, "m": 100}
READING_FIELDS = [
    "reading_value",
    "reading_unit",
    "reading_measured_at",
    "first_reading_at",
    "recent_distances",
    "total_usage",
    "daily_usage",
]


def apply_reading(device: Device, reading: Reading, measured_at: datetime) -> None:
    """Assign READING_FIELDS, which the caller saves, and store a sample. An outdated reading is ignored."""
    if device.sensor_type == SensorType.TANK:
        reading = _convert_to_centimetres(reading)
    if _is_outdated(device, reading.value, measured_at):
        return
    if device.sensor_type == SensorType.TANK:
        _update_recent_distances(device, reading.value, measured_at)
    elif device.sensor_type == SensorType.METER:
        _update_usage(device, reading.value, measured_at)
    device.reading_value = reading.value
    device.reading_unit = reading.unit or device.reading_unit
    device.reading_measured_at = measured_at
    device.first_reading_at = device.first_reading_at or measured_at
    ReadingSample.objects.bulk_create(
        [build_sample(device, reading.value, measured_at)],
        update_conflicts=True,
        unique_fields=["device", "interval_start"],
        update_fields=["measured_at", "value", "total_usage"],
    )


def build_sample(device: Device, value: float, measured_at: datetime) -> ReadingSample:
    return ReadingSample(
        device=device,
        interval_start=_floor_instant(measured_at, SAMPLE_INTERVAL),
        measured_at=measured_at,
        value=value,
        total_usage=device.total_usage,
    )


def delete_expired_samples() -> None:
    ReadingSample.objects.filter(interval_start__lt=timezone.now() - SAMPLE_RETENTION).delete()


def _floor_instant(instant: datetime, interval: timedelta) -> datetime:
    return instant.replace(microsecond=0) - timedelta(seconds=int(instant.timestamp())) % interval


def _convert_to_centimetres(reading: Reading) -> Reading:
    if reading.unit not in CENTIMETRES_PER_UNIT:
        message = f"reading.unit must be mm, cm or m for a tank, got {reading.unit!r}."
        raise InvalidInputError("reading.unit", "invalid", message)
    # Ultrasonic sensors give 0 when they hear no echo, which would otherwise read as a full tank.
    if reading.value <= 0:
        message = f"reading.value must be a positive distance for a tank, got {reading.value}."
        raise InvalidInputError("reading.value", "min_value", message)
    return Reading(round(reading.value * CENTIMETRES_PER_UNIT[reading.unit], 2), "cm")


def _is_outdated(device: Device, value: float, measured_at: datetime) -> bool:
    if device.reading_value is None or device.reading_measured_at is None:
        return False
    if device.sensor_type == SensorType.METER and value < device.reading_value:
        return measured_at < device.reading_measured_at + METER_RESET_TIMEOUT
    return measured_at < device.reading_measured_at


def _update_recent_distances(device: Device, distance: float, measured_at: datetime) -> None:
    distances = device.recent_distances
    hour_start = _floor_instant(measured_at, timedelta(hours=1))
    if device.reading_measured_at and device.reading_measured_at >= hour_start:
        distances = distances[:-1]
    device.recent_distances = [*distances, distance][-RECENT_DISTANCE_COUNT:]


def _update_usage(device: Device, meter_total: float, measured_at: datetime) -> None:
    if device.reading_value is None or device.reading_measured_at is None:
        return
    start_instant, start_usage = _find_usage_start(device, measured_at - timedelta(days=1))
    device.total_usage += max(meter_total - device.reading_value, 0)
    device.daily_usage = calculate_daily_usage(device.total_usage - start_usage, measured_at - start_instant)


def _find_usage_start(device: Device, day_start: datetime) -> tuple[datetime, float]:
    """Return the instant and `total_usage` of the meter's last reading up to `day_start`, or its first."""
    if device.reading_measured_at and device.reading_measured_at <= day_start:
        return device.reading_measured_at, device.total_usage
    samples = device.samples.order_by("interval_start").values_list("measured_at", "total_usage")
    sample = samples.filter(interval_start__lte=day_start, measured_at__lte=day_start).last()
    return sample or (device.first_reading_at or day_start, 0)
