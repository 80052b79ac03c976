from collections.abc import Iterator
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from django.utils import timezone
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError

MIN_DATE = date(1970, 1, 1)
MAX_DATE = date(2199, 12, 31)
ONE_DAY = timedelta(days=1)
# Keyed by the values that every frequency enum shares.
MONTHS_PER_PERIOD = {"monthly": 1, "quarterly": 3, "yearly": 12}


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


def validate_end_date(start_date: date, end_date: date | None) -> None:
    if end_date and end_date < start_date:
        raise InvalidInputError(
            "end_date", "before_start", _("The end date cannot be before the start date.")
        )
