"""Restarts the charges that a lease ended, when it is cancelled. The caller holds the unit's lock."""

from datetime import date

from django.db.models import F

from lintel.billing.models import ChargeSchedule
from lintel.billing.services.payers import add_rollback_values
from lintel.billing.services.schedule_changes import end_schedules
from lintel.leases.models import Lease, ReplacedSchedule
from lintel.leases.services.occupancy import TENANT_CHANGES, find_replaced_end_date
from lintel.portfolios.models import Membership


def restore_replaced_schedules(actor: Membership, lease: Lease) -> None:
    """Give each schedule that the still active `lease` shortened the end date it would have without it."""
    rows = ReplacedSchedule.objects.filter(
        schedule__unit=lease.unit, shortened_end_date=F("schedule__end_date")
    ).select_related("schedule__billing_account")
    planned_change = TENANT_CHANGES.filter(unit=lease.unit).first()
    for row in rows:
        schedule, payer_id = row.schedule, row.schedule.billing_account.payer_member_id
        has_payer_left = payer_id not in (None, lease.unit.tenant_member_id)
        if has_payer_left or find_replaced_end_date(lease, schedule) != schedule.end_date:
            continue
        limits = [row.original_end_date, *_list_other_lease_limits(lease, schedule)]
        end_date = min((day for day in limits if day and day >= row.shortened_end_date), default=None)
        if planned_change and payer_id and planned_change.effective_date < (end_date or date.max):
            add_rollback_values(planned_change, schedule, end_date)
            planned_change.save()
            end_date = planned_change.effective_date
        if end_date != schedule.end_date:
            end_schedules(actor, [schedule], end_date)
        if end_date:
            row.update_fields(shortened_end_date=end_date)
        else:
            row.delete()


def _list_other_lease_limits(lease: Lease, schedule: ChargeSchedule) -> list[date | None]:
    limits = []
    for other in lease.unit.leases.filter_activated().exclude(id=lease.id):
        if other.is_cancelled():
            continue
        limits.append(find_replaced_end_date(other, schedule))
        if other.is_terminated and other.billing_account_id == schedule.billing_account_id:
            limits.append(other.end_date)
    return limits
