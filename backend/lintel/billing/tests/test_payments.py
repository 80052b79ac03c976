import pytest

from lintel.billing.models import BillingAccount, Payment
from lintel.billing.tests.factories import (
    FIVE_PERCENT_FEE,
    advance_to_date,
    create_account,
    create_invoice,
    create_payment,
    create_schedule,
)
from lintel.billing.tests.queries import get_invoice, get_ledger_totals, list_invoice_values
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import get_errors, get_result_values


def post_payment(client, unit, path="/payments", **fields):
    return client.post(
        path, {"unit": unit.id, "amount": "400", "date": "2027-07-01", "method": "cash", **fields}
    )


def post_refund(client, unit, amount):
    return client.post("/refunds", {"billing_account": create_account(unit).id, "amount": amount})


def post_reversal(client, payment):
    return client.post(f"/payments/{payment.id}/reversal", {"reason": "Bounced cheque"})


def test_part_payment_leaves_invoice_partial(owner_client, unit):
    create_invoice(unit)

    post_payment(owner_client, unit)

    [row] = owner_client.get("/invoices").json()["results"]
    assert (row["status"], row["paid_amount"], row["outstanding_amount"]) == ("partial", "400.00", "600.00")


def test_payment_settles_oldest_invoice_first(owner_client, unit):
    create_schedule(unit, "300", "2027-06-01")

    allocations = post_payment(owner_client, unit).json()["allocations"]

    assert [(row["title"], row["amount"]) for row in allocations] == [
        ("June rent", "300.00"),
        ("July rent", "100.00"),
    ]


def test_recorded_payment_response_equals_its_detail(owner_client, unit):
    create_schedule(unit, "150", "2027-06-01")

    payment = post_payment(owner_client, unit, reference="TRF-1", paid_by_name="Housing office").json()

    assert owner_client.get(f"/payments/{payment['id']}").json() == payment


def test_payment_settles_named_invoice_first(owner_client, unit):
    create_schedule(unit, "400", "2027-06-01")

    post_payment(owner_client, unit, invoice=get_invoice("2027-07-01").id)

    assert list_invoice_values("status") == ["overdue", "paid"]


def test_payment_naming_void_invoice_is_still_recorded(owner_client, unit):
    invoice = create_invoice(unit)
    owner_client.post(f"/invoices/{invoice.id}/void", {"reason": "Billed twice"})

    assert post_payment(owner_client, unit, invoice=invoice.id).json()["unallocated_amount"] == "400.00"


def test_credit_settles_new_invoices(unit, clock):
    advance_to_date(clock, "2027-01-01")
    create_schedule(unit, "600")
    create_payment(unit, "1500")

    advance_to_date(clock, "2027-02-01")

    assert list_invoice_values("outstanding_amount") == [0, 0, 300]
    assert BillingAccount.objects.get().credit_amount == 0


def test_preview_shows_allocation_without_saving(owner_client, unit):
    create_schedule(unit, start_date="2027-06-01", late_fee_rule=FIVE_PERCENT_FEE)

    preview = post_payment(owner_client, unit, "/payments/preview", amount="1400").json()

    assert [(row["amount"], row["outstanding_amount"]) for row in preview["allocations"]] == [
        ("1000.00", "50.00"),
        ("400.00", "600.00"),
    ]
    assert preview["balance_due"] == "650.00"
    assert not Payment.objects.exists()


@pytest.mark.parametrize(("amount", "expected"), [("400", True), ("401", False)])
def test_preview_warns_about_same_date_and_amount(owner_client, unit, amount, expected):
    create_payment(unit, "400")

    assert (
        post_payment(owner_client, unit, "/payments/preview", amount=amount).json()["is_duplicate"]
        is expected
    )


def test_receipt_numbers_stay_sequential_after_refusal_and_reversal(owner_client, unit):
    post_reversal(owner_client, create_payment(unit))
    post_payment(owner_client, unit, amount="0.001")
    post_payment(owner_client, unit)

    assert get_result_values(owner_client.get("/payments"), "number") == ["000002", "000001"]


def test_reversal_leaves_invoices_as_if_payment_was_never_entered(owner_client, unit, clock):
    create_invoice(unit, late_fee_rule=FIVE_PERCENT_FEE)
    payment = create_payment(unit)
    advance_to_date(clock, "2027-07-10")

    post_reversal(owner_client, payment)

    assert list_invoice_values("status", "outstanding_amount") == [("overdue", 1050)]
    assert get_ledger_totals() == {}


def test_reversed_payment_has_no_allocations(owner_client, unit):
    create_invoice(unit)

    assert post_reversal(owner_client, create_payment(unit)).json()["allocations"] == []


def test_second_reversal_is_refused(owner_client, unit):
    payment = create_payment(unit)
    post_reversal(owner_client, payment)

    assert get_errors(post_reversal(owner_client, payment)) == [(None, "already_reversed")]


def test_refund_reopens_invoice_paid_ahead(owner_client, unit, clock):
    advance_to_date(clock, "2027-03-01")
    create_schedule(unit)
    create_payment(unit)
    create_payment(unit)
    advance_to_date(clock, "2027-03-10")
    assert list_invoice_values("status") == ["paid", "paid"]

    post_refund(owner_client, unit, "1000")

    assert list_invoice_values("status") == ["paid", "scheduled"]
    assert get_ledger_totals() == {"income/rent": 1000}


def test_refund_of_money_on_due_invoice_is_refused(owner_client, unit):
    create_invoice(unit)
    create_payment(unit, "1100")

    assert get_errors(post_refund(owner_client, unit, "100.01")) == [("amount", "not_refundable")]


def test_reversing_refunded_payment_leaves_refund_debt(owner_client, unit):
    payment = create_payment(unit, "300")
    post_refund(owner_client, unit, "200")

    post_reversal(owner_client, payment)

    account = BillingAccount.objects.get()
    assert (account.refund_debt, account.balance_due, account.credit_amount) == (200, 200, 0)


def test_payment_date_follows_property_time_zone(owner_client, portfolio, clock):
    unit = UnitFactory(property__portfolio=portfolio, property__time_zone="Australia/Sydney")
    clock.move_to("2027-09-30T14:30Z")
    assert create_invoice(unit, due_date="2027-10-01").status == "due"

    post_payment(owner_client, unit, date="2027-10-01")

    assert get_ledger_totals(date__month=10) == {"income/rent": 400}


def test_huf_amount_may_have_two_decimal_places(owner_client, portfolio, unit):
    huf_unit = UnitFactory(property__portfolio=portfolio, property__currency="HUF")

    assert post_payment(owner_client, huf_unit, amount="1500.50").json()["amount"] == "1500.50"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("amount", "0", "zero_amount"),
        ("amount", "-5", "min_value"),
        ("amount", "1000000000000", "max_value"),
        ("amount", "1e40", "max_digits"),
        ("amount", "10.001", "max_decimal_places"),
        ("amount", "NaN", "invalid"),
        ("date", "2027-02-30", "invalid"),
        ("date", "0001-01-01", "date_out_of_range"),
        ("date", "2027-07-02", "future_date"),
        ("currency", "USD", "currency_mismatch"),
        ("fx_rate", "0", "min_value"),
        ("fx_rate", "1.2", "base_currency"),
        ("method", "barter", "invalid_choice"),
    ],
)
def test_invalid_payment_is_refused_and_changes_nothing(owner_client, unit, field, value, expected_code):
    response = post_payment(owner_client, unit, **{field: value})

    assert get_errors(response) == [(field, expected_code)]
    assert not Payment.objects.exists()
    assert not BillingAccount.objects.exists()


def test_payment_needs_account_when_unit_has_several(owner_client, unit):
    create_invoice(unit)
    create_invoice(unit, kind="service")

    assert get_errors(post_payment(owner_client, unit)) == [("billing_account", "required")]


def test_payment_naming_invoice_of_another_unit_is_refused(owner_client, unit):
    invoice = create_invoice(UnitFactory(property=unit.property))

    assert get_errors(post_payment(owner_client, unit, invoice=invoice.id)) == [("invoice", "other_unit")]


def test_payment_naming_account_of_another_portfolio_is_denied(owner_client, unit):
    assert (
        post_payment(owner_client, unit, billing_account=create_account(UnitFactory()).id).status_code == 403
    )
