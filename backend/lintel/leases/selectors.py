from collections import defaultdict
from collections.abc import Iterable
from datetime import date, timedelta
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from lintel.billing.calculations.late_fees import LateFeeRule, calculate_late_fee
from lintel.billing.calculations.periods import (
    ChargeTerms,
    find_regular_due_date,
    generate_periods,
    prorate_amount,
)
from lintel.billing.models import ChargeSchedule
from lintel.billing.selectors.schedules import build_amount_in_force
from lintel.core.dates import MONTHS_PER_PERIOD, get_local_date
from lintel.core.money import ZERO
from lintel.leases.calculations import EXPIRY_THRESHOLD_DAYS
from lintel.leases.choices import LeaseAction, LeaseStatus, RentFrequency
from lintel.leases.models import Lease, LeaseQuerySet
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import PropertyKind, Unit
from lintel.regulations.limits import LimitWarning, TenancyTerms, list_limit_warnings


class LastRent(NamedTuple):
    currency: str
    due_date: date | None = None
    amount: Decimal | None = None


def find_current_rents(leases: Iterable[Any]) -> dict[UUID, Decimal]:
    """Return today's rent by schedule id, for `leases` that have the annotations of `annotate_names`."""
    schedule_ids = defaultdict(list)
    for lease in leases:
        schedule_ids[get_local_date(lease.time_zone)].append(lease.schedule_id)
    rents: dict[UUID, Decimal] = {}
    for today, ids in schedule_ids.items():
        rents.update(
            ChargeSchedule.objects.filter(id__in_ids=ids).values_list("id", build_amount_in_force(today))
        )
    return rents


def list_expiring_leases(membership: Membership) -> LeaseQuerySet:
    """Return the member's active leases that end within 60 days, soonest first."""
    leases = Lease.objects.filter_by_membership(membership)
    leases = leases.select_related("property", "unit__property", "tenant_member")
    return filter_expiring(leases, membership.portfolio.get_today())


def filter_expiring(leases: LeaseQuerySet, today: date, last_date: date | None = None) -> LeaseQuerySet:
    last_date = last_date or today + timedelta(days=max(EXPIRY_THRESHOLD_DAYS))
    return leases.filter(status=LeaseStatus.ACTIVE, end_date__lte=last_date).order_by("end_date", "id")


def list_available_actions(lease: Lease) -> list[LeaseAction]:
    """Return what the state of `lease` allows, whatever a member's permissions."""
    if lease.status == LeaseStatus.DRAFT:
        return [LeaseAction.EDIT, LeaseAction.ACTIVATE]
    if lease.status == LeaseStatus.ACTIVE:
        availability = {
            LeaseAction.CHANGE_RENT: True,
            LeaseAction.RENEW: lease.end_date is not None,
            LeaseAction.END: True,
            LeaseAction.CANCEL: not lease.is_current,
        }
    else:
        account = lease.billing_account
        assert account is not None
        is_settled = lease.settlements.exists()
        # The tenant's next lease of the unit shares the account, and so takes over the deposit.
        later_leases = account.leases.filter(start_date__gte=lease.start_date).exclude(id=lease.id)
        is_account_in_use = account.leases.filter(status=LeaseStatus.ACTIVE).exists() or any(
            not later_lease.is_cancelled() for later_lease in later_leases
        )
        availability = {
            LeaseAction.RENEW: lease.status == LeaseStatus.EXPIRED and not is_account_in_use,
            LeaseAction.END: not is_settled and not lease.is_cancelled(),
            # Reversing an applied deposit leaves a deposit to settle again.
            LeaseAction.SETTLE: not is_account_in_use and (not is_settled or account.deposit_amount > 0),
        }
    return [action for action, is_available in availability.items() if is_available]


def list_permitted_actions(lease: Lease, membership: Membership) -> list[LeaseAction]:
    if not membership.has_permission(Permission.MANAGE_LEASES):
        return []
    can_settle = membership.has_permission(Permission.MANAGE_BILLING)
    return [action for action in list_available_actions(lease) if can_settle or action != LeaseAction.SETTLE]


def calculate_last_rent(lease: Lease, end_date: date) -> LastRent:
    """Return what the last period would cost if `lease` ended on `end_date`."""
    schedule, periods = lease.schedule, []
    if schedule:
        recurrence = schedule.get_recurrence()._replace(end_date=end_date)
        periods = list(generate_periods(recurrence, schedule.start_date, end_date))
    if not schedule or not periods:
        return LastRent(lease.currency)
    due_date = periods[-1].start_date
    amount = prorate_amount(schedule.get_terms(due_date).amount, periods[-1], lease.currency)
    return LastRent(lease.currency, due_date, amount)


def find_rent_start_date(lease: Lease, effective_date: date) -> date:
    """Return the due date of the first period that a rent changed on `effective_date` applies to."""
    schedule = lease.get_schedule()
    if effective_date <= schedule.start_date:
        return schedule.start_date
    return find_regular_due_date(schedule.get_recurrence(), effective_date) or effective_date


def list_rent_history(lease: Lease) -> list[ChargeTerms]:
    """Return the first terms of `lease`, and each later entry within its term that changes the rent."""
    history = [lease.get_initial_terms()]
    for terms in lease.schedule.list_terms() if lease.schedule else []:
        if terms.amount != history[-1].amount and terms.effective_date <= (lease.end_date or date.max):
            history.append(terms)
    return history


def list_regulation_warnings(
    *,
    unit: Unit,
    rent: Decimal,
    frequency: str = RentFrequency.MONTHLY,
    deposit: Decimal = ZERO,
    late_fee_rule: LateFeeRule | None = None,
) -> list[LimitWarning]:
    """Compare the terms with the local limits for homes. Any unit of a mixed property may be a home."""
    property = unit.property
    if not property.jurisdiction or property.kind == PropertyKind.COMMERCIAL:
        return []
    terms = TenancyTerms(
        currency=property.currency,
        annual_rent=rent * 12 / MONTHS_PER_PERIOD[frequency],
        building_unit_count=property.units.count(),
        deposit=deposit,
        late_fee=calculate_late_fee(late_fee_rule, rent, rent, property.currency) if late_fee_rule else ZERO,
        grace_days=late_fee_rule.grace_days if late_fee_rule else 0,
    )
    return list_limit_warnings(property.jurisdiction, terms, property.get_today())
