from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal
from functools import lru_cache
from typing import Any, NamedTuple

from lintel.billing.calculations.late_fees import LateFeeRule
from lintel.billing.choices import ChargeFrequency
from lintel.core.dates import MONTHS_PER_PERIOD, ONE_DAY, add_months
from lintel.core.money import round_money

GENERATION_HORIZON = timedelta(days=30)
MAX_DAY_OF_PERIOD = 28


class Recurrence(NamedTuple):
    frequency: str
    # The first regular due date. Only a shorter first period starts before it.
    first_due_date: date
    end_date: date | None = None
    prorates_last_period: bool = False
    prorates_first_period: bool = True


class Period(NamedTuple):
    """The days that one invoice covers. It is due on `start_date`; a one-off charge has no other date."""

    start_date: date
    end_date: date | None = None
    next_start_date: date | None = None
    # For a prorated period: the zero-based days billed, out of the `full_day_count` of the regular period.
    billed_days: range | None = None
    full_day_count: int | None = None


@dataclass(frozen=True)
class ChargeTerms:
    """What a schedule bills for periods that start on or after `effective_date`."""

    effective_date: date
    amount: Decimal
    tax_percent: Decimal
    late_fee_rule: LateFeeRule | None


def calculate_first_due_date(frequency: str, day_of_period: int, start_date: date) -> date:
    if frequency == ChargeFrequency.ONCE:
        return start_date
    due_date = start_date.replace(day=day_of_period)
    return due_date if due_date >= start_date else add_months(due_date, 1)


@lru_cache(maxsize=4096)
def calculate_period(recurrence: Recurrence, start_date: date) -> Period:
    if recurrence.frequency == ChargeFrequency.ONCE:
        return Period(start_date)
    month_count = MONTHS_PER_PERIOD[recurrence.frequency]
    full_start_date = start_date
    if start_date < recurrence.first_due_date:
        full_start_date = add_months(recurrence.first_due_date, -month_count)
    next_start_date = add_months(full_start_date, month_count)
    end_date = next_start_date - ONE_DAY
    if recurrence.prorates_last_period and recurrence.end_date and recurrence.end_date >= start_date:
        end_date = min(end_date, recurrence.end_date)

    first_day_index = (start_date - full_start_date).days if recurrence.prorates_first_period else 0
    billed_days = range(first_day_index, (end_date - full_start_date).days + 1)
    full_day_count = (next_start_date - full_start_date).days
    if len(billed_days) == full_day_count:
        return Period(start_date, end_date, next_start_date)
    return Period(start_date, end_date, next_start_date, billed_days, full_day_count)


def generate_periods(recurrence: Recurrence, start_date: date | None, last_date: date) -> Iterator[Period]:
    """Yield the period that starts on `start_date`, and the later ones that start by `last_date`."""
    last_date = min(last_date, recurrence.end_date or last_date)
    while start_date and start_date <= last_date:
        period = calculate_period(recurrence, start_date)
        yield period
        start_date = period.next_start_date


def find_regular_due_date(recurrence: Recurrence, earliest_date: date) -> date | None:
    """Return the first regular due date on or after `earliest_date`, ignoring the end date."""
    due_date: date | None = recurrence.first_due_date
    while due_date and due_date < earliest_date:
        due_date = calculate_period(recurrence, due_date).next_start_date
    return due_date


def prorate_amount(amount: Decimal, period: Period, currency: str) -> Decimal:
    """Round the running total, so that the parts of one period billed to two payers sum to `amount`."""
    if period.billed_days is None or period.full_day_count is None:
        return amount
    amount_before = round_money(amount * period.billed_days.start / period.full_day_count, currency)
    return round_money(amount * period.billed_days.stop / period.full_day_count, currency) - amount_before


def find_terms(history: list[ChargeTerms], day: date) -> ChargeTerms:
    """Return the terms in force on `day`. `history` is in date order."""
    return next((terms for terms in reversed(history) if terms.effective_date <= day), history[0])


def change_terms(
    history: list[ChargeTerms], effective_date: date, changes: dict[str, Any]
) -> list[ChargeTerms]:
    """Apply `changes` from `effective_date`. Each lasts until a later entry changes the same field."""
    base_terms = replace(find_terms(history, effective_date), effective_date=effective_date)
    new_history = [terms for terms in history if terms.effective_date < effective_date]
    for terms in [base_terms, *(terms for terms in history if terms.effective_date > effective_date)]:
        changes = {
            name: value
            for name, value in changes.items()
            if getattr(terms, name) == getattr(base_terms, name)
        }
        new_history.append(replace(terms, **changes))
    return new_history
