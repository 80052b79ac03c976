from functools import partial
from uuid import uuid4

import pytest

from lintel.billing.models import BillingAccount, Payment
from lintel.billing.services.jobs import run_billing
from lintel.billing.tests.factories import create_schedule
from lintel.billing.tests.queries import get_ledger_totals, list_invoice_values
from tests.api_client import create_api_client
from tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def post_payments_concurrently(owner, unit, idempotency_keys):
    body = {"unit": unit.id, "amount": "300", "date": "2027-07-01", "method": "cash"}
    return run_concurrently(
        [
            partial(create_api_client(owner).post, "/payments", body, headers={"Idempotency-Key": str(key)})
            for key in idempotency_keys
        ]
    )


def test_eight_copies_of_one_request_make_one_payment(owner, unit):
    create_schedule(unit)

    responses = post_payments_concurrently(owner, unit, [uuid4()] * 8)

    assert [response.json()["id"] for response in responses] == [str(Payment.objects.get().id)] * 8


def test_eight_payments_on_one_account_are_all_allocated(owner, unit):
    create_schedule(unit, start_date="2027-06-01")

    post_payments_concurrently(owner, unit, [uuid4() for _ in range(8)])

    assert sorted(Payment.objects.values_list("number", flat=True)) == [1, 2, 3, 4, 5, 6, 7, 8]
    assert list_invoice_values("paid_amount") == [1000, 1000]
    assert BillingAccount.objects.get().credit_amount == 400
    assert get_ledger_totals() == {"income/rent": 2000, "income/prepayment": 400}


def test_concurrent_first_payments_open_one_account(owner, unit):
    post_payments_concurrently(owner, unit, [uuid4() for _ in range(8)])

    assert BillingAccount.objects.get().credit_amount == 2400


def test_six_generator_runs_make_one_invoice(unit, clock):
    create_schedule(unit, start_date="2027-08-01")
    clock.move_to("2027-07-02T12:00Z")

    run_concurrently([partial(run_billing, unit.portfolio_id)] * 6)

    assert list_invoice_values("due_date", "number") == [("2027-08-01", 1)]
