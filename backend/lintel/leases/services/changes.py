"""Changes to an activated lease: its rent and its end date."""

from datetime import date
from decimal import Decimal

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing.choices import ChargeKind, PayerRole
from lintel.billing.models import ChargeSchedule, Invoice
from lintel.billing.services.corrections import waive_late_fee
from lintel.billing.services.schedule_changes import change_schedules, lock_schedules, save_end_dates
from lintel.core.dates import ONE_DAY, validate_end_date
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_date
from lintel.core.money import Money, validate_precision
from lintel.leases import texts
from lintel.leases.choices import LeaseAction, LeaseStatus
from lintel.leases.models import Lease
from lintel.leases.selectors import find_rent_start_date
from lintel.leases.services.activity import log_leases
from lintel.leases.services.documents import RENEWAL, store_lease_document
from lintel.leases.services.locks import lock_lease
from lintel.leases.services.occupancy import cancel_planned_move_outs, end_tenant_schedules, move_tenants
from lintel.leases.services.overlaps import require_no_overlap
from lintel.leases.services.replaced_schedules import restore_replaced_schedules
from lintel.leases.services.review import review_leases
from lintel.leases.services.settlement import cancel_unpaid_deposit
from lintel.portfolios.models import Membership

EndDates = dict[ChargeSchedule, date | None]


@transaction.atomic
def change_rent(actor: Membership, lease: Lease, *, rent: Decimal, effective_date: date) -> None:
    """Bill `rent` for the periods that start on or after `effective_date`."""
    lease = lock_lease(lease, LeaseAction.CHANGE_RENT)
    start_date = find_rent_start_date(lease, effective_date)
    if lease.end_date and start_date > lease.end_date:
        message = _("No rent falls due between this date and the end of the lease. Renew the lease instead.")
        raise InvalidInputError("effective_date", "after_end", message)
    _set_rent(actor, lease, rent, start_date)
    log_leases(actor, [lease], texts.RENT_CHANGED, amount=Money(rent, lease.currency), date=start_date)


@transaction.atomic
def renew_lease(
    actor: Membership, lease: Lease, *, end_date: date | None, rent: Decimal | None = None
) -> None:
    """Extend `lease` to `end_date`, or without end. `rent` applies from the first period of the new term."""
    lease = lock_lease(lease, LeaseAction.RENEW)
    assert lease.end_date is not None
    if end_date and end_date <= lease.end_date:
        message = _("Choose a date after {date}.").format(date=format_date(lease.end_date))
        raise InvalidInputError("end_date", "not_extended", message)
    rent_start_date = find_rent_start_date(lease, lease.end_date + ONE_DAY)
    _move_end_date(actor, lease, end_date, is_terminated=False)
    if rent is not None and rent != lease.get_terms(rent_start_date).amount:
        _set_rent(actor, lease, rent, rent_start_date)
    store_lease_document(
        lease, RENEWAL, terms=lease.get_terms(rent_start_date), rent_start_date=rent_start_date
    )
    if end_date:
        log_leases(actor, [lease], texts.LEASE_RENEWED, date=end_date)
    else:
        log_leases(actor, [lease], texts.LEASE_RENEWED_OPEN_ENDED)


@transaction.atomic
def end_lease(actor: Membership, lease: Lease, *, end_date: date) -> None:
    """Record the move-out. `end_date` is the last billed day, and may be past the end of the term."""
    lease = lock_lease(lease, LeaseAction.END)
    validate_end_date(lease.start_date, end_date)
    _move_end_date(actor, lease, end_date, is_terminated=True)
    later_leases = lease.unit.leases.filter(tenant_member=lease.tenant_member, start_date__gt=end_date)
    if all(later_lease.is_cancelled() for later_lease in later_leases.exclude(status=LeaseStatus.DRAFT)):
        end_tenant_schedules(actor, [lease])
        # A lease that was entered after its expiry was never current, so the review leaves its tenant.
        if end_date <= lease.property.get_today() and lease.unit.tenant_member == lease.tenant_member:
            move_tenants(actor, departures=[lease], arrivals=[])
    log_leases(actor, [lease], texts.LEASE_ENDED, date=end_date)


@transaction.atomic
def cancel_lease(actor: Membership, lease: Lease) -> None:
    """End a lease that has not started, so that it bills nothing. A deposit paid stays to be settled."""
    lease = lock_lease(lease, LeaseAction.CANCEL)
    restore_replaced_schedules(actor, lease)
    _move_end_date(
        actor, lease, min(lease.property.get_today(), lease.start_date - ONE_DAY), is_terminated=True
    )
    if lease.deposit_invoice_id:
        cancel_unpaid_deposit(actor, Invoice.objects.filter(id=lease.deposit_invoice_id))
    log_leases(actor, [lease], texts.LEASE_CANCELLED)


def _set_rent(actor: Membership, lease: Lease, rent: Decimal, start_date: date) -> None:
    validate_precision(rent, lease.currency, "rent")
    change_schedules(actor, {lease.get_schedule(): {"amount": rent}}, start_date)
    lease.get_schedule().refresh_from_db()


def _move_end_date(actor: Membership, lease: Lease, end_date: date | None, *, is_terminated: bool) -> None:
    """Make `end_date` the last billed day. One before the start leaves the lease an empty term."""
    previous_end_date = lease.end_date
    is_extended = (end_date or date.max) > (previous_end_date or date.max)
    is_reopened = is_extended and lease.status != LeaseStatus.ACTIVE
    # The tenant's other charges were ended with the lease, so they follow it.
    has_ended_charges = is_reopened or (is_extended and lease.is_terminated)
    lease.end_date = end_date and max(end_date, lease.start_date - ONE_DAY)
    require_no_overlap([lease], "end_date")
    if is_reopened:
        _require_vacancy(lease)
    lease.update_fields(end_date=lease.end_date, is_terminated=is_terminated, status=LeaseStatus.ACTIVE)
    if is_extended:
        cancel_planned_move_outs(actor, [lease])

    end_dates = {lease.get_schedule(): end_date}
    if has_ended_charges:
        end_dates |= _find_extended_charges(lease, previous_end_date)
    _set_schedule_end_dates(actor, end_dates)
    review_leases(actor, {lease.unit_id: lease.unit})


def _find_extended_charges(lease: Lease, previous_end_date: date | None) -> EndDates:
    """Return the new end date of each other charge that ended with `lease` on `previous_end_date`."""
    rent_schedule = lease.get_schedule()
    end_dates: EndDates = {}
    for schedule in rent_schedule.billing_account.charge_schedules.filter(
        payer_role=PayerRole.TENANT, is_lease_controlled=False, end_date=previous_end_date
    ):
        end_dates[schedule] = lease.end_date
        # A rent that the lease replaced still stops before the lease bills.
        if schedule.kind == ChargeKind.RENT and schedule.id < rent_schedule.id:
            end_dates[schedule] = min(lease.end_date or date.max, rent_schedule.start_date - ONE_DAY)
    return end_dates


def _set_schedule_end_dates(actor: Membership, end_dates: EndDates) -> None:
    schedules, accounts = lock_schedules(end_dates)
    invoices = Invoice.objects.filter_live().filter(schedule__in=schedules)
    billed_periods = set(invoices.values_list("schedule_id", "period_start_date"))
    for schedule in schedules:
        schedule.end_date = end_dates[schedule]
    save_end_dates(schedules, accounts)
    # The tenant could not have paid an invoice that a late extension creates already overdue.
    for invoice in invoices.filter(late_fee_amount__gt=0):
        if (invoice.schedule_id, invoice.period_start_date) not in billed_periods:
            waive_late_fee(actor, invoice)


def _require_vacancy(lease: Lease) -> None:
    tenant = lease.unit.tenant_member
    if tenant and tenant != lease.tenant_member:
        message = _("{name} is now the tenant of this unit.").format(name=tenant.display_name)
        raise InvalidInputError("end_date", "unit_occupied", message)
