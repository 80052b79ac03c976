from collections.abc import Iterator
from datetime import date, datetime
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from django.utils import timezone

MIN_DATE = date(1970, 1, 1)
MAX_DATE = date(2199, 12, 31)


def get_local_date(time_zone: str, instant: datetime | None = None) -> date:
    """Return the calendar date in `time_zone` at `instant`, which defaults to now."""
    return timezone.localdate(instant, ZoneInfo(time_zone))


def add_months(start_date: date, month_count: int) -> date:
    """Add `month_count` months, clamping the day to the length of the resulting month."""
    return start_date + relativedelta(months=month_count)


def get_month_range(day: date) -> tuple[date, date]:
    """Return the first and last date of the month that contains `day`."""
    return day.replace(day=1), day + relativedelta(day=31)


def generate_months(start_date: date, end_date: date) -> Iterator[date]:
    """Yield the first day of each month that the range touches."""
    month = start_date.replace(day=1)
    while month <= end_date:
        yield month
        month = add_months(month, 1)
