from datetime import date

import pytest

from lintel.billing.models import ChargeSchedule
from lintel.billing.services.payers import assign_payer, cancel_payer_change, replace_payer
from lintel.billing.services.schedule_changes import end_schedules
from lintel.billing.tests.factories import create_schedule
from lintel.billing.tests.queries import list_invoice_values
from lintel.leases.services.changes import cancel_lease, end_lease
from lintel.leases.tests.factories import advance_to_date, create_active_lease


@pytest.fixture
def rent(unit, tenant):
    """The present tenant's rent, which no lease controls."""
    assign_payer(None, unit, "tenant", tenant)
    return create_schedule(unit)


def get_end_date(schedule):
    return ChargeSchedule.objects.get(id=schedule.id).end_date


def test_cancelling_bills_the_present_tenant_as_before(owner, unit, rent, next_tenant, clock):
    lease = create_active_lease(unit, next_tenant, "2027-07-20")

    cancel_lease(owner, lease)
    advance_to_date(clock, "2027-08-15")

    assert list_invoice_values("amount", schedule=rent) == [1000, 1000, 1000]


def test_cancelling_restarts_the_same_tenants_earlier_rent(owner, unit, rent, tenant):
    cancel_lease(owner, create_active_lease(unit, tenant, "2027-09-01"))

    assert get_end_date(rent) is None


def test_cancelling_keeps_an_end_date_that_was_set_afterwards(owner, unit, rent, next_tenant):
    lease = create_active_lease(unit, next_tenant, "2027-09-01")
    end_schedules(owner, [rent], date(2027, 8, 15))

    cancel_lease(owner, lease)

    assert get_end_date(rent) == date(2027, 8, 15)


def test_restarted_rent_stops_before_a_later_lease(owner, unit, rent, next_tenant):
    lease = create_active_lease(unit, next_tenant, "2027-09-01", end_date="2027-10-31")
    create_active_lease(unit, next_tenant, "2027-12-01")

    cancel_lease(owner, lease)

    assert get_end_date(rent) == date(2027, 11, 30)


@pytest.mark.parametrize("activation_order", [(0, 1), (1, 0)])
@pytest.mark.parametrize("cancellation_order", [(0, 1), (1, 0)])
def test_cancelling_every_future_lease_restarts_the_rent(
    owner, unit, rent, next_tenant, activation_order, cancellation_order
):
    terms = [("2027-09-01", "2027-10-31"), ("2027-12-01", "2027-12-31")]
    leases = {
        index: create_active_lease(unit, next_tenant, terms[index][0], end_date=terms[index][1])
        for index in activation_order
    }

    for index in cancellation_order:
        cancel_lease(owner, leases[index])

    assert get_end_date(rent) is None


def test_restarted_rent_stops_at_a_planned_move_out(owner, unit, rent, next_tenant):
    lease = create_active_lease(unit, next_tenant, "2027-09-01")
    replace_payer(owner, unit, "tenant", None, date(2027, 8, 31))

    cancel_lease(owner, lease)

    assert get_end_date(rent) == date(2027, 8, 31)


def test_rent_restarts_when_the_planned_move_out_is_cancelled_too(owner, unit, rent, next_tenant):
    lease = create_active_lease(unit, next_tenant, "2027-09-01")
    replace_payer(owner, unit, "tenant", None, date(2027, 8, 31))
    cancel_lease(owner, lease)

    cancel_payer_change(owner, unit.payer_changes.get())

    assert get_end_date(rent) is None


def test_cancelling_leaves_the_charges_of_a_tenant_who_moves_out(owner, unit, tenant, next_tenant):
    present_lease = create_active_lease(unit, tenant, end_date="2027-08-31")
    utility = create_schedule(unit, "50", kind="utility")
    lease = create_active_lease(unit, next_tenant, "2027-09-01")
    end_lease(owner, present_lease, end_date=date(2027, 8, 31))

    cancel_lease(owner, lease)

    assert get_end_date(utility) == date(2027, 8, 31)
