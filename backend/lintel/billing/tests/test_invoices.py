from decimal import Decimal

import pytest

from lintel.billing.models import Adjustment, BillingAccount
from lintel.billing.tests.factories import (
    FIVE_PERCENT_FEE,
    advance_to_date,
    create_invoice,
    create_payment,
    create_schedule,
)
from lintel.billing.tests.queries import get_invoice, list_invoice_values
from tests.api_client import get_errors, get_result_values


def post_adjustment(client, invoice, amount, reason="Goodwill"):
    return client.post("/adjustments", {"invoice": invoice.id, "amount": amount, "reason": reason})


def post_void(client, invoice):
    return client.post(f"/invoices/{invoice.id}/void", {"reason": "Billed twice"})


def test_detail_explains_amount(owner_client, unit):
    invoice = create_invoice(
        unit, "1000", "2027-06-01", tax_percent=Decimal(20), late_fee_rule=FIVE_PERCENT_FEE
    )
    post_adjustment(owner_client, invoice, "-200")

    detail = owner_client.get(f"/invoices/{invoice.id}").json()

    fields = ["charge_amount", "tax_amount", "adjustment_amount", "late_fee_amount", "amount"]
    assert [detail[field] for field in fields] == ["1000.00", "200.00", "-200.00", "50.00", "1050.00"]


def test_reduction_to_paid_amount_leaves_no_fee(owner_client, unit, clock):
    invoice = create_invoice(unit, "905", late_fee_rule=FIVE_PERCENT_FEE)
    create_payment(unit, "900")
    advance_to_date(clock, "2027-07-10")

    post_adjustment(owner_client, invoice, "-5")

    assert list_invoice_values("status", "amount") == [("paid", 900)]


def test_reduction_below_paid_amount_becomes_credit(owner_client, unit):
    invoice = create_invoice(unit)
    create_payment(unit)

    post_adjustment(owner_client, invoice, "-150")

    assert BillingAccount.objects.get().credit_amount == 150


@pytest.mark.parametrize(
    ("amount", "reason", "expected_error"),
    [
        ("-1000.01", "Goodwill", ("amount", "below_zero")),
        ("0", "Goodwill", ("amount", "zero_amount")),
        ("0.001", "Goodwill", ("amount", "max_decimal_places")),
        ("5", " ", ("reason", "blank")),
    ],
)
def test_invalid_adjustment_is_refused(owner_client, unit, amount, reason, expected_error):
    assert get_errors(post_adjustment(owner_client, create_invoice(unit), amount, reason)) == [expected_error]
    assert not Adjustment.objects.exists()


def test_void_invoice_cannot_be_adjusted(owner_client, unit):
    invoice = create_invoice(unit)
    post_void(owner_client, invoice)

    assert get_errors(post_adjustment(owner_client, invoice, "5")) == [("invoice", "invoice_void")]


def test_voiding_paid_invoice_turns_its_money_into_credit(owner_client, unit):
    invoice = create_invoice(unit)
    create_payment(unit, "400")

    post_void(owner_client, invoice)

    assert BillingAccount.objects.values_list("credit_amount", "balance_due").get() == (400, 0)


def test_voided_period_is_not_generated_again(owner_client, unit, clock):
    create_schedule(unit)
    post_void(owner_client, get_invoice("2027-07-01"))

    advance_to_date(clock, "2027-07-02")

    assert list_invoice_values("due_date", "number") == [("2027-08-01", 2)]


@pytest.mark.parametrize(
    ("kind", "day", "expected_alerts"),
    [
        ("rent", "2027-07-12", []),
        ("rent", "2027-07-13", [("rent_upcoming", "info")]),
        ("rent", "2027-07-20", [("rent_upcoming", "warn")]),
        ("rent", "2027-07-21", [("rent_overdue", "critical")]),
        ("service", "2027-07-13", [("service_charge_upcoming", "info")]),
        ("sinking", "2027-07-21", [("service_charge_overdue", "critical")]),
    ],
)
def test_alert_follows_due_date(owner_client, unit, clock, kind, day, expected_alerts):
    create_invoice(unit, due_date="2027-07-20", kind=kind)
    advance_to_date(clock, min(day, "2027-07-14"))

    advance_to_date(clock, day)

    alerts = owner_client.get("/alerts").json()["results"]
    assert [(alert["type"], alert["severity"]) for alert in alerts] == expected_alerts


def test_alert_resolves_when_invoice_is_paid(owner_client, unit):
    create_invoice(unit, due_date="2027-06-01")

    create_payment(unit)

    assert get_result_values(owner_client.get("/alerts"), "type") == []


def test_backdated_schedule_notifies_payer_once_of_overdue_invoices(unit, tenant):
    create_schedule(unit, start_date="2027-01-15", day_of_period=15)

    assert [notification.title["key"] for notification in tenant.notifications.all()] == ["billing.overdue"]


def test_payment_notifies_payer(unit, tenant):
    payment = create_payment(unit)

    assert tenant.notifications.values_list("type", "record_id").get() == ("payments", payment.id)
