"""Moves tenants in and out, and ends the charges of those who leave. The caller holds the units' locks."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import date

from lintel.billing.choices import ChargeFrequency, ChargeKind, PayerRole
from lintel.billing.models import ChargeSchedule, PayerChange
from lintel.billing.services.payers import assign_payers, cancel_payer_change
from lintel.billing.services.schedule_changes import end_schedules
from lintel.core.dates import ONE_DAY
from lintel.leases.choices import LeaseStatus
from lintel.leases.models import Lease, ReplacedSchedule
from lintel.portfolios.models import Membership
from lintel.properties.models import Unit

TENANT_CHANGES = PayerChange.objects.filter(payer_role=PayerRole.TENANT)


def move_tenants(actor: Membership | None, departures: Sequence[Lease], arrivals: Sequence[Lease]) -> None:
    tenants: dict[Unit, Membership | None] = {
        lease.unit: None for lease in departures if lease.unit.tenant_member_id == lease.tenant_member_id
    }
    tenants |= {lease.unit: lease.tenant_member for lease in arrivals}
    # A tenant whose next lease starts at once keeps their other charges.
    end_tenant_schedules(actor, [item for item in departures if tenants.get(item.unit) != item.tenant_member])
    _end_unit_schedules(actor, arrivals, _find_former_tenant_end_date)
    TENANT_CHANGES.filter(unit_id__in=[lease.unit_id for lease in arrivals]).delete()
    changes = {unit: tenant for unit, tenant in tenants.items() if unit.tenant_member != tenant}
    assign_payers(actor, PayerRole.TENANT, changes)


def cancel_planned_move_outs(actor: Membership | None, leases: Sequence[Lease]) -> None:
    """Drop the planned replacement of each present tenant who has an active lease among `leases`."""
    unit_ids = [
        lease.unit_id
        for lease in leases
        if lease.status == LeaseStatus.ACTIVE and lease.unit.tenant_member_id == lease.tenant_member_id
    ]
    for change in TENANT_CHANGES.filter(unit_id__in=unit_ids):
        cancel_payer_change(actor, change)


def end_replaced_schedules(actor: Membership | None, leases: Sequence[Lease]) -> None:
    """End the other rent schedules, and the former tenants' charges, on the units of new `leases`."""
    end_dates = _end_unit_schedules(actor, leases, find_replaced_end_date)
    cancellable_unit_ids = {item.unit_id for item in leases if item.start_date > item.property.get_today()}
    _save_original_end_dates(
        {schedule: day for schedule, day in end_dates.items() if schedule.unit_id in cancellable_unit_ids}
    )


def find_replaced_end_date(lease: Lease, schedule: ChargeSchedule) -> date | None:
    """Return the last day that `lease` lets `schedule` bill, or None if it sets no limit."""
    if schedule.billing_account.payer_member_id not in (None, lease.tenant_member_id):
        return _find_former_tenant_end_date(lease, schedule)
    is_billing = lease.status == LeaseStatus.ACTIVE or lease.has_billed_days()
    if is_billing and schedule.kind == ChargeKind.RENT and not _starts_after(schedule, lease):
        return (lease.billing_start_date or lease.start_date) - ONE_DAY
    return None


def end_tenant_schedules(actor: Membership | None, leases: Sequence[Lease]) -> None:
    """End the tenants' other charges, such as utilities, together with their `leases`."""

    def find_end_date(lease: Lease, schedule: ChargeSchedule) -> date | None:
        return lease.end_date if schedule.billing_account.payer_member_id == lease.tenant_member_id else None

    _end_unit_schedules(actor, leases, find_end_date)


def _find_former_tenant_end_date(lease: Lease, schedule: ChargeSchedule) -> date | None:
    is_former_tenant = schedule.billing_account.payer_member_id not in (None, lease.tenant_member_id)
    if not is_former_tenant or lease.status != LeaseStatus.ACTIVE or _starts_after(schedule, lease):
        return None
    assert lease.activation_date is not None
    assert lease.billing_start_date is not None
    # A lease entered after its start voids nothing that was due before it bills.
    has_late_entry = lease.start_date < lease.activation_date
    return (lease.billing_start_date if has_late_entry else lease.start_date) - ONE_DAY


def _starts_after(schedule: ChargeSchedule, lease: Lease) -> bool:
    return lease.end_date is not None and schedule.start_date > lease.end_date


def _end_unit_schedules(
    actor: Membership | None,
    leases: Sequence[Lease],
    find_end_date: Callable[[Lease, ChargeSchedule], date | None],
) -> dict[ChargeSchedule, date]:
    """Shorten the tenant-paid schedules that no lease controls. `leases` are on distinct units.

    Return the new end date of each shortened schedule. The instances keep their previous `end_date`.
    """
    unit_leases = {lease.unit_id: lease for lease in leases}
    schedules = ChargeSchedule.objects.filter(
        unit_id__in=unit_leases, payer_role=PayerRole.TENANT, is_lease_controlled=False
    )
    schedules_by_end_date = defaultdict(list)
    for schedule in schedules.select_related("billing_account"):
        end_date = find_end_date(unit_leases[schedule.unit_id], schedule)
        last_date = schedule.end_date or date.max
        if schedule.frequency == ChargeFrequency.ONCE:
            last_date = min(last_date, schedule.start_date)
        if end_date and end_date < last_date:
            schedules_by_end_date[end_date].append(schedule)
    for end_date, ending_schedules in schedules_by_end_date.items():
        end_schedules(actor, ending_schedules, end_date)
    return {item: end_date for end_date, items in schedules_by_end_date.items() for item in items}


def _save_original_end_dates(end_dates: dict[ChargeSchedule, date]) -> None:
    if not end_dates:
        return
    stored_rows = ReplacedSchedule.objects.filter(schedule__in=end_dates)
    # A schedule that a later lease already shortened keeps the date from before that lease.
    stored_dates = stored_rows.values_list("schedule_id", "shortened_end_date", "original_end_date")
    original_dates = {(schedule_id, shortened): original for schedule_id, shortened, original in stored_dates}
    stored_rows.delete()
    ReplacedSchedule.objects.bulk_create(
        ReplacedSchedule(
            schedule=schedule,
            original_end_date=original_dates.get(
                (schedule.id, schedule.end_date or date.max), schedule.end_date
            ),
            shortened_end_date=end_date,
        )
        for schedule, end_date in end_dates.items()
    )
