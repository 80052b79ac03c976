from datetime import date, timedelta
from decimal import Decimal

import pytest

from lintel.billing.calculations.late_fees import LateFeeRule, calculate_late_fee, calculate_overdue_date
from lintel.billing.services.corrections import adjust_invoice
from lintel.billing.tests.factories import (
    FIVE_PERCENT_FEE,
    FLAT_FEE,
    advance_to_date,
    create_invoice,
    create_payment,
    create_schedule,
)
from lintel.billing.tests.queries import get_invoice, list_invoice_values
from lintel.core.dates import add_months

JULY = date(2027, 7, 1)


@pytest.mark.parametrize(
    ("principal", "currency", "expected_fee"), [("325.435", "BHD", "16.272"), ("85333", "JPY", "4267")]
)
def test_percent_fee_is_rounded_to_currency_places(principal, currency, expected_fee):
    assert (
        str(calculate_late_fee(FIVE_PERCENT_FEE, Decimal(principal), Decimal(principal), currency))
        == expected_fee
    )


def test_cap_limits_flat_fee():
    rule = LateFeeRule(5, "flat", Decimal(75), cap_percent=Decimal(5))

    assert calculate_late_fee(rule, Decimal(1000), Decimal(1000), "EUR") == 50


def test_invoice_without_grace_is_overdue_the_next_day():
    assert calculate_overdue_date(JULY, None) == date(2027, 7, 2)


@pytest.mark.parametrize(
    ("day", "expected"), [("2027-07-05", ("due", 1000)), ("2027-07-06", ("overdue", 1050))]
)
def test_due_date_is_first_day_of_grace(unit, clock, day, expected):
    create_invoice(unit, late_fee_rule=FIVE_PERCENT_FEE)

    advance_to_date(clock, day)

    assert list_invoice_values("status", "amount") == [expected]


def test_fee_is_off_by_default(unit, clock):
    create_invoice(unit)

    advance_to_date(clock, "2027-07-20")

    assert list_invoice_values("status", "amount") == [("overdue", 1000)]


def test_fee_is_charged_once(unit, clock):
    create_schedule(unit, late_fee_rule=FIVE_PERCENT_FEE)

    advance_to_date(clock, "2027-07-06")
    advance_to_date(clock, "2027-09-06")

    assert get_invoice(JULY).amount == 1050


def test_fee_is_based_on_outstanding_principal(unit, clock):
    create_invoice(unit, late_fee_rule=FIVE_PERCENT_FEE)
    advance_to_date(clock, "2027-07-03")
    create_payment(unit, "400")

    advance_to_date(clock, "2027-07-06")

    assert list_invoice_values("late_fee_amount", "outstanding_amount") == [(30, 630)]


def test_payment_dated_within_grace_removes_fee(unit, clock):
    create_invoice(unit, late_fee_rule=FIVE_PERCENT_FEE)
    advance_to_date(clock, "2027-07-08")

    create_payment(unit, "1000", "2027-07-04")

    assert list_invoice_values("status", "amount") == [("paid", 1000)]


def test_one_late_payment_causes_one_fee(unit, clock):
    create_schedule(unit, late_fee_rule=FLAT_FEE)
    advance_to_date(clock, "2027-07-10")
    create_payment(unit)

    for month_index in range(1, 6):
        advance_to_date(clock, add_months(JULY, month_index))
        create_payment(unit)
    advance_to_date(clock, "2027-12-20")

    assert list_invoice_values("due_date", late_fee_amount__gt=0) == ["2027-07-01"]
    assert list_invoice_values("due_date", status="overdue") == ["2027-07-01"]


def test_paying_late_with_fee_for_36_months_causes_36_fees(unit, clock):
    create_schedule(unit, late_fee_rule=FLAT_FEE)

    for month_index in range(36):
        advance_to_date(clock, add_months(JULY, month_index) + timedelta(days=9))
        create_payment(unit, "1050")

    assert list_invoice_values("late_fee_amount", status="paid") == [50] * 36


def test_shortfall_caused_by_paying_a_fee_attracts_no_fee(unit, clock):
    create_schedule(unit, late_fee_rule=FLAT_FEE)
    advance_to_date(clock, "2027-08-01")
    create_payment(unit, "1000", "2027-07-10")
    create_payment(unit, "500", "2027-07-25")
    create_payment(unit, "500", "2027-08-01")

    advance_to_date(clock, "2027-08-10")

    assert list_invoice_values("outstanding_amount", "late_fee_amount", due_date="2027-08-01") == [(50, 0)]


def test_waived_fee_stays_waived(owner_client, unit, clock):
    invoice = create_invoice(unit, late_fee_rule=FLAT_FEE)
    advance_to_date(clock, "2027-07-10")

    owner_client.post(f"/invoices/{invoice.id}/waive-fee")
    create_payment(unit, "400")

    assert list_invoice_values("amount", "outstanding_amount") == [(1000, 600)]


def pay_on_time(unit, clock, months):
    for month in months:
        advance_to_date(clock, date(2027, month, 1))
        create_payment(unit)
        advance_to_date(clock, date(2027, month, 15))


def test_increase_to_old_invoice_causes_no_fee(owner, unit, clock):
    advance_to_date(clock, "2027-01-01")
    create_schedule(unit, late_fee_rule=FLAT_FEE)
    pay_on_time(unit, clock, range(1, 7))

    adjust_invoice(owner, invoice=get_invoice("2027-01-01"), amount=Decimal(10), reason="Key")
    pay_on_time(unit, clock, [7])

    assert list_invoice_values("due_date", late_fee_amount__gt=0) == []
    assert list_invoice_values("due_date", "outstanding_amount", is_open=True) == [("2027-01-01", 10)]


def test_opening_arrears_cause_no_fee(unit, clock):
    create_schedule(unit, late_fee_rule=FLAT_FEE)
    pay_on_time(unit, clock, [7, 8])

    create_invoice(unit, "600", "2027-06-01", "opening_arrears", late_fee_rule=FLAT_FEE)
    pay_on_time(unit, clock, [9])

    assert list_invoice_values("kind", "outstanding_amount", is_open=True) == [("opening_arrears", 600)]


def test_rename_before_the_job_runs_does_not_skip_the_fee(owner_client, unit, clock):
    create_invoice(unit, late_fee_rule=FLAT_FEE)
    clock.move_to("2027-07-06T00:01Z")

    owner_client.patch(f"/units/{unit.id}", {"label": "3C"})
    advance_to_date(clock, "2027-07-06")

    assert list_invoice_values("late_fee_amount") == [50]
