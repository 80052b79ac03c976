"""Reads a sensor's samples at the resolution of a chart."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.db.models import Avg, DateTimeField, F, Func, Max, Value
from django.db.models.functions import TruncDay
from django.utils import timezone

from lintel.devices.choices import HistoryPeriod, SensorType
from lintel.devices.models import Device

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
DAY_COUNTS: dict[str, int] = {HistoryPeriod.DAY: 1, HistoryPeriod.WEEK: 7, HistoryPeriod.MONTH: 30}
AVERAGE_INTERVALS: dict[str, timedelta] = {
    HistoryPeriod.DAY: HOUR / 4,
    HistoryPeriod.WEEK: 2 * HOUR,
    HistoryPeriod.MONTH: 6 * HOUR,
}


@dataclass(frozen=True)
class HistoryPoint:
    start_at: datetime
    value: float


@dataclass(frozen=True)
class History:
    start_at: datetime
    end_at: datetime
    interval: timedelta
    # An interval without readings has no point.
    points: list[HistoryPoint]


def get_history(device: Device, period: str) -> History:
    """Return a meter's usage, a tank's average level or another sensor's average value, per interval."""
    if device.sensor_type == SensorType.METER:
        return _get_usage_history(device, period)
    return _get_average_history(device, period)


def _get_average_history(device: Device, period: str) -> History:
    end_at = _get_hour_end(timezone.now())
    start_at = end_at - DAY_COUNTS[period] * DAY
    interval = AVERAGE_INTERVALS[period]
    averages = _aggregate_samples(device, start_at, _build_bin(interval, start_at), Avg("value"))
    is_tank = device.sensor_type == SensorType.TANK
    points = [
        HistoryPoint(bin_start, device.convert_distance(value) if is_tank else round(value, 3))
        for bin_start, value in averages
    ]
    return History(start_at, end_at, interval, points)


def _get_usage_history(device: Device, period: str) -> History:
    if period == HistoryPeriod.DAY:
        interval, end_at = HOUR, _get_hour_end(timezone.now())
        bin_expression = _build_bin(HOUR, end_at - DAY)
    else:
        zone = ZoneInfo(device.property.time_zone)
        interval, end_at = DAY, datetime.combine(device.property.get_today() + DAY, time(), zone)
        bin_expression = TruncDay("interval_start", tzinfo=zone)
    start_at = end_at - DAY_COUNTS[period] * DAY

    totals = device.samples.order_by("interval_start").values_list("total_usage", flat=True)
    previous_total = totals.filter(interval_start__lt=start_at).last()
    if previous_total is None:
        previous_total = totals.first() or 0
    points = []
    for bin_start, total in _aggregate_samples(device, start_at, bin_expression, Max("total_usage")):
        points.append(HistoryPoint(bin_start, round(total - previous_total, 3)))
        previous_total = total
    return History(start_at, end_at, interval, points)


def _aggregate_samples(
    device: Device, start_at: datetime, bin_expression: Func, aggregate: Func
) -> list[tuple[datetime, float]]:
    samples = device.samples.filter(interval_start__gte=start_at).values(bin_start=bin_expression)
    return list(samples.annotate(result=aggregate).order_by("bin_start").values_list("bin_start", "result"))


def _build_bin(interval: timedelta, origin: datetime) -> Func:
    return Func(
        Value(interval), F("interval_start"), Value(origin), function="date_bin", output_field=DateTimeField()
    )


def _get_hour_end(instant: datetime) -> datetime:
    return instant.astimezone(UTC).replace(minute=0, second=0, microsecond=0) + HOUR
