from datetime import date
from decimal import Decimal

import pytest

from lintel.billing.models import BillingAccount, ChargeSchedule
from lintel.billing.selectors.schedules import build_amount_in_force
from lintel.billing.services.corrections import adjust_invoice, void_invoices, waive_late_fee
from lintel.billing.tests.factories import FLAT_FEE, advance_to_date, create_payment, create_schedule
from lintel.billing.tests.queries import get_invoice, list_invoice_values
from tests.api_client import get_errors, get_result_values


@pytest.fixture
def schedule(unit, clock):
    """Rent of 1,000 from August. The clock is on 10 September."""
    schedule = create_schedule(unit, start_date="2027-08-01", late_fee_rule=FLAT_FEE)
    for day in ("2027-07-10", "2027-08-10", "2027-09-10"):
        advance_to_date(clock, day)
    return schedule


def post_change(client, schedule, effective_date, **changes):
    return client.post(
        f"/charge-schedules/{schedule.id}/change", {"effective_date": effective_date, **changes}
    )


def post_end(client, schedule, end_date, **fields):
    return client.post(f"/charge-schedules/{schedule.id}/end", {"end_date": end_date, **fields})


def test_rise_reissues_only_later_invoices(owner_client, schedule):
    post_change(owner_client, schedule, "2027-10-01", amount="1030")

    assert list_invoice_values("number", "charge_amount") == [(1, 1000), (2, 1000), (4, 1030)]


def test_void_original_keeps_its_number_and_links_to_replacement(owner_client, schedule):
    original = get_invoice("2027-10-01")

    post_change(owner_client, schedule, "2027-10-01", amount="1030")

    detail = owner_client.get(f"/invoices/{original.id}").json()
    assert (detail["number"], detail["replaced_by"]) == ("000003", str(get_invoice("2027-10-01").id))


@pytest.mark.parametrize(
    ("day", "expected_amount"),
    [
        (date(2027, 7, 1), 1000),
        (date(2027, 9, 30), 1000),
        (date(2027, 10, 1), 1030),
        (date(2027, 12, 1), 1060),
    ],
)
def test_amount_in_force_is_the_same_in_sql_and_python(owner_client, schedule, day, expected_amount):
    post_change(owner_client, schedule, "2027-10-01", amount="1030")
    post_change(owner_client, schedule, "2027-12-01", amount="1060")

    stored_schedule = ChargeSchedule.objects.annotate(sql_amount=build_amount_in_force(day)).get()

    assert stored_schedule.sql_amount == stored_schedule.get_terms(day).amount == expected_amount


def test_schedule_shows_present_amount_and_planned_change(owner_client, schedule):
    row = post_change(owner_client, schedule, "2027-12-01", amount="1030").json()

    assert (row["amount"], row["next_amount"], row["next_change_date"]) == (
        "1000.00",
        "1030.00",
        "2027-12-01",
    )


def test_earlier_change_keeps_a_later_planned_one(owner_client, schedule, clock):
    post_change(owner_client, schedule, "2027-12-01", amount="1100")
    post_change(owner_client, schedule, "2027-11-01", amount="1030", tax_percent="10")

    advance_to_date(clock, "2027-11-15")

    assert list_invoice_values("charge_amount", "tax_amount")[2:] == [(1000, 0), (1030, 103), (1100, 110)]


def test_reissued_invoice_keeps_adjustment_waiver_dates_and_named_payment(
    owner, owner_client, unit, schedule
):
    original = get_invoice("2027-09-01")
    adjust_invoice(owner, invoice=original, amount=Decimal(-100), reason="Repair")
    waive_late_fee(owner, original)
    create_payment(unit, "400", invoice=original)

    post_change(owner_client, schedule, "2027-09-01", amount="1030")

    invoice = get_invoice("2027-09-01")
    assert (invoice.amount, invoice.paid_amount, invoice.adjustments.get().reason) == (930, 400, "Repair")
    assert (invoice.payable_date, invoice.overdue_date) == (original.payable_date, original.overdue_date)


def test_backdated_rise_causes_no_fee(owner_client, unit, schedule):
    create_payment(unit, date="2027-08-01")
    create_payment(unit, date="2027-09-01")

    post_change(owner_client, schedule, "2027-08-01", amount="1030")

    assert list_invoice_values("late_fee_amount", "outstanding_amount") == [(0, 30), (0, 30), (0, 1030)]


def test_change_does_not_revive_invoice_voided_by_hand(owner, owner_client, schedule):
    void_invoices(owner, [get_invoice("2027-10-01")], "Rent-free month")

    post_change(owner_client, schedule, "2027-10-01", amount="1030")

    assert list_invoice_values("due_date") == ["2027-08-01", "2027-09-01"]


def test_ending_voids_later_invoices_and_stops_generation(owner_client, schedule, clock):
    post_end(owner_client, schedule, "2027-09-15")

    advance_to_date(clock, "2027-12-01")

    assert list_invoice_values("due_date", "charge_amount") == [("2027-08-01", 1000), ("2027-09-01", 1000)]


def test_prorated_last_period_turns_overpayment_into_credit(owner_client, unit, schedule):
    create_payment(unit, date="2027-08-01")

    post_end(owner_client, schedule, "2027-08-10", is_prorated=True)

    assert list_invoice_values("amount", "period_end_date") == [(Decimal("322.58"), "2027-08-10")]
    assert BillingAccount.objects.get().credit_amount == Decimal("677.42")


def test_removing_end_date_bills_every_period_again(owner_client, schedule, clock):
    post_end(owner_client, schedule, "2027-09-15", is_prorated=True)
    advance_to_date(clock, "2027-10-10")

    post_end(owner_client, schedule, None)

    assert list_invoice_values("charge_amount") == [1000, 1000, 1000, 1000]


def test_change_after_end_date_is_refused(owner_client, schedule):
    post_end(owner_client, schedule, "2027-09-30")

    response = post_change(owner_client, schedule, "2027-10-01", amount="1030")

    assert get_errors(response) == [("effective_date", "after_end")]


def test_ended_schedule_is_listed_as_inactive(owner_client, schedule):
    post_end(owner_client, schedule, "2027-08-31")

    assert get_result_values(owner_client.get("/charge-schedules?is_active=true"), "id") == []
    assert get_result_values(owner_client.get("/charge-schedules?is_active=false"), "is_active") == [False]
