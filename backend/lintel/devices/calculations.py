from collections.abc import Collection, Iterator
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.tz import datetime_exists

from lintel.core.dates import get_local_date

ABNORMAL_USAGE_FACTOR = 1.5
# Rounding to these places keeps floating-point error from crossing a threshold.
USAGE_DECIMAL_PLACES = 6


def calculate_tank_level(distance: float, empty_distance: float, full_distance: float) -> float:
    """Return the level in percent, from 0 to 100."""
    level = (empty_distance - distance) / (empty_distance - full_distance) * 100
    return round(min(max(level, 0.0), 100.0), 1)


def calculate_daily_usage(usage: float, interval: timedelta) -> float:
    """Average `usage` over an `interval` longer than a day. A shorter one is not extrapolated."""
    return round(usage / max(interval / timedelta(days=1), 1), USAGE_DECIMAL_PLACES)


def is_usage_abnormal(daily_usage: float, baseline: float) -> bool:
    return daily_usage > round(baseline * ABNORMAL_USAGE_FACTOR, USAGE_DECIMAL_PLACES)


def generate_occurrences(
    days: Collection[int], local_time: time, time_zone: str, instant: datetime
) -> Iterator[datetime]:
    """Yield a schedule's instants from a week before `instant` to a week after. `days` are ISO weekdays."""
    today = get_local_date(time_zone, instant)
    for day_offset in range(-7, 8):
        day = today + timedelta(days=day_offset)
        if day.isoweekday() in days:
            yield _resolve_local_time(day, local_time, time_zone)


def _resolve_local_time(day: date, local_time: time, time_zone: str) -> datetime:
    """A repeated local time resolves to its first instant, and a skipped one to the end of the gap.

    Adding the gap's length instead would run a skipped 02:30 "on" after a 03:00 "off".
    """
    local_instant = datetime.combine(day, local_time, ZoneInfo(time_zone))
    while not datetime_exists(local_instant):
        local_instant += timedelta(minutes=1)
    return local_instant.astimezone(UTC)
