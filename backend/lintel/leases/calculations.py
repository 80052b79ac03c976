"""What follows from a lease's dates on a given day."""

from datetime import date, timedelta

from lintel.billing.calculations.periods import Recurrence, calculate_first_due_date, find_regular_due_date
from lintel.core.dates import ONE_DAY
from lintel.leases.choices import LeaseStatus
from lintel.leases.models import Lease

EXPIRY_THRESHOLD_DAYS = (60, 30)
# A lease that began longer ago than this was billed outside Lintel so far.
MAX_BACK_BILLING_INTERVAL = timedelta(days=31)


def calculate_billing_start_date(lease: Lease, today: date) -> date:
    if lease.billing_start_date:
        return lease.billing_start_date
    if today - lease.start_date <= MAX_BACK_BILLING_INTERVAL:
        return lease.start_date
    first_due_date = calculate_first_due_date(lease.frequency, lease.day_of_period, lease.start_date)
    return find_regular_due_date(Recurrence(lease.frequency, first_due_date), today) or today


def calculate_vacancy_date(lease: Lease) -> date | None:
    """Return the first day on which the lease is no longer active. A move-out counts from its own day."""
    if lease.end_date is None or lease.is_terminated:
        return lease.end_date
    return lease.end_date + ONE_DAY


def calculate_status(lease: Lease, today: date) -> LeaseStatus:
    """Return the status of an activated `lease`."""
    vacancy_date = calculate_vacancy_date(lease)
    if not lease.is_cancelled() and (vacancy_date is None or today < vacancy_date):
        return LeaseStatus.ACTIVE
    return LeaseStatus.ENDED if lease.is_terminated else LeaseStatus.EXPIRED


def find_expiry_threshold(lease: Lease, today: date) -> int | None:
    """Return the lowest of EXPIRY_THRESHOLD_DAYS that a lease without a planned move-out has reached."""
    if lease.status != LeaseStatus.ACTIVE or lease.end_date is None or lease.is_terminated:
        return None
    remaining_days = (lease.end_date - today).days
    return min((days for days in EXPIRY_THRESHOLD_DAYS if remaining_days <= days), default=None)


def calculate_review_date(lease: Lease, today: date) -> date | None:
    if lease.status != LeaseStatus.ACTIVE:
        return None
    dates = [lease.start_date, calculate_vacancy_date(lease)]
    if lease.end_date:
        dates += [lease.end_date - timedelta(days=days) for days in EXPIRY_THRESHOLD_DAYS]
    return min((day for day in dates if day and day > today), default=None)
