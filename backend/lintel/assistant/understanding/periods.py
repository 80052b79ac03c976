from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from lintel.core.dates import ONE_DAY, add_months

YEARS = range(1990, 2101)
MAX_UNIT_COUNT = 1000
MONTHS_PER_UNIT = {"month": 1, "quarter": 3, "year": 12}
DAYS_PER_UNIT = {"day": 1, "week": 7}
OFFSETS = {"last": -1, "this": 0, "next": 1}

DateRange = tuple[date, date]


@dataclass(frozen=True)
class PeriodPhrase:
    # A key of the language's `periods` table, such as last_month or coming_days.
    key: str
    numbers: Sequence[int]
    months: Sequence[int]

    def is_valid(self) -> bool:
        if self.key.startswith(("past_", "coming_")):
            return all(0 < number <= MAX_UNIT_COUNT for number in self.numbers)
        return all(number in YEARS for number in self.numbers)

    def resolve_dates(self, today: date, *, prefers_future: bool) -> DateRange:
        """`prefers_future` reads a month without a year as its next occurrence, not its latest."""
        match self.key.split("_"):
            case ["last" | "this" | "next" as position, unit]:
                return _get_calendar_range(_shift_date(today, unit, OFFSETS[position]), unit)
            case ["last" | "this" | "next" as position, "year", "month"]:
                return _get_calendar_range(date(today.year + OFFSETS[position], self.months[0], 1), "month")
            case ["past", units]:
                return _shift_date(today, units.removesuffix("s"), -self.numbers[0]) + ONE_DAY, today
            case ["coming", units]:
                return today, _shift_date(today, units.removesuffix("s"), self.numbers[0])
            case ["year"]:
                return _get_calendar_range(date(self.numbers[0], 1, 1), "year")
            case ["quarter", number]:
                return _get_calendar_range(
                    self._find_month(3 * int(number) - 2, today, prefers_future=False), "quarter"
                )
            case ["since", "month"]:
                return min(self._find_month(self.months[0], today, prefers_future=False), today), today
            case _:
                last_month = self._find_month(self.months[-1], today, prefers_future=prefers_future)
                first_month = add_months(last_month, -((self.months[-1] - self.months[0]) % 12))
                return first_month, add_months(last_month, 1) - ONE_DAY

    def _find_month(self, month: int, today: date, *, prefers_future: bool) -> date:
        if self.numbers:
            return date(self.numbers[-1], month, 1)
        offset = (month - today.month) % 12 if prefers_future else -((today.month - month) % 12)
        return add_months(today.replace(day=1), offset)


def _shift_date(day: date, unit: str, count: int) -> date:
    if unit in DAYS_PER_UNIT:
        return day + timedelta(days=count * DAYS_PER_UNIT[unit])
    return add_months(day, count * MONTHS_PER_UNIT[unit])


def _get_calendar_range(day: date, unit: str) -> DateRange:
    if unit in MONTHS_PER_UNIT:
        start_date = day.replace(day=1, month=day.month - (day.month - 1) % MONTHS_PER_UNIT[unit])
    else:
        start_date = day - timedelta(days=day.weekday() if unit == "week" else 0)
    return start_date, _shift_date(start_date, unit, 1) - ONE_DAY
