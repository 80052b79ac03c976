from decimal import Decimal

import pytest

from lintel.billing.models import BillingAccount, Payment
from lintel.billing.services.opening_deposits import OpeningDeposit, record_opening_deposits
from lintel.billing.tests.factories import FLAT_FEE, create_account, create_invoice, create_payment
from lintel.billing.tests.queries import get_ledger_totals, list_invoice_values
from tests.api_client import get_errors

REASON = {"reason": "Left without an address"}


@pytest.fixture
def account_path(unit):
    return f"/billing-accounts/{create_account(unit).id}"


@pytest.fixture
def imported_deposit(unit):
    deposit = OpeningDeposit(create_account(unit), Decimal(800), unit.property.get_today())
    record_opening_deposits(None, [deposit])


def test_write_off_clears_due_invoices_and_posts_no_income(owner_client, unit, account_path):
    create_invoice(unit, "1000")
    create_invoice(unit, "80", kind="utility")
    create_payment(unit, "400")

    response = owner_client.post(f"{account_path}/write-off", REASON)

    assert response.json()["balance_due"] == "0.00"
    assert get_ledger_totals() == {"income/rent": 400}


def test_write_off_of_opening_arrears_leaves_the_next_rent(owner_client, unit, account_path):
    create_invoice(unit, "1000", kind="opening_arrears")
    create_invoice(unit, "1000", "2027-07-20")

    owner_client.post(f"{account_path}/write-off", REASON)

    assert list_invoice_values("kind", "outstanding_amount") == [("opening_arrears", 0), ("rent", 1000)]


def test_write_off_includes_a_fee_that_the_job_has_not_charged(owner_client, unit, account_path, clock):
    create_invoice(unit, "1000", late_fee_rule=FLAT_FEE)
    clock.move_to("2027-07-10T12:00Z")

    owner_client.post(f"{account_path}/write-off", REASON)

    assert list_invoice_values("amount", "outstanding_amount") == [(1050, 0)]


def test_write_off_of_one_invoice_leaves_the_others(owner_client, unit, account_path):
    create_invoice(unit, "1000")
    utility = create_invoice(unit, "80", kind="utility")

    owner_client.post(f"{account_path}/write-off", {**REASON, "invoice": utility.id})

    assert list_invoice_values("outstanding_amount") == [1000, 0]


def test_deposit_invoice_cannot_be_written_off(owner_client, unit, account_path):
    create_invoice(unit, "1000", kind="deposit")

    response = owner_client.post(f"{account_path}/write-off", REASON)

    assert [code for _, code in get_errors(response)] == ["nothing_due"]


def test_reversed_write_off_is_owed_again(owner_client, unit, account_path):
    create_invoice(unit, "1000")
    owner_client.post(f"{account_path}/write-off", REASON)

    owner_client.post(f"/payments/{Payment.objects.get().id}/reversal", {"reason": "Tenant traced"})

    assert list_invoice_values("outstanding_amount") == [1000]


@pytest.mark.usefixtures("imported_deposit")
@pytest.mark.parametrize(("debt", "expected_amounts"), [("600", (200, 0)), ("1000", (0, 200))])
def test_deposit_without_a_lease_pays_what_is_due(owner_client, unit, account_path, debt, expected_amounts):
    create_invoice(unit, debt)

    owner_client.post(f"{account_path}/deposit-application")

    assert BillingAccount.objects.values_list("deposit_amount", "balance_due").get() == expected_amounts


@pytest.mark.usefixtures("imported_deposit")
def test_deposit_without_a_lease_can_be_refunded(owner_client, unit):
    body = {"billing_account": create_account(unit).id, "amount": "800"}

    owner_client.post("/refunds/deposit", body)

    assert BillingAccount.objects.get().deposit_amount == 0
