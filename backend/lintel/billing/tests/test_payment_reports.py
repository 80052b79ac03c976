from functools import partial

import pytest

from lintel.billing.models import Payment
from lintel.billing.tests.factories import (
    FIVE_PERCENT_FEE,
    advance_to_date,
    create_account,
    create_payment,
    create_schedule,
)
from lintel.documents.tests.factories import upload_photo
from lintel.portfolios.tests.factories import MembershipFactory
from tests.api_client import create_api_client, get_errors, get_result_values
from tests.concurrency import run_concurrently


@pytest.fixture
def account(unit):
    return create_schedule(unit, late_fee_rule=FIVE_PERCENT_FEE).billing_account


def send_report(account, **fields):
    body = {"billing_account": account.id, "amount": "1000", "date": "2027-07-01", "method": "bank", **fields}
    return create_api_client(account.payer_member).post("/payment-reports", body)


@pytest.fixture
def report_path(account):
    return f"/payment-reports/{send_report(account).json()['id']}"


def get_balance(account):
    account.refresh_from_db()
    return account.balance_due


def test_report_changes_no_balance(account, report_path):
    assert get_balance(account) == 1000


def test_report_raises_an_alert(owner_client, report_path):
    assert "payment_reported" in get_result_values(owner_client.get("/alerts"), "type")


def test_alert_detail_does_not_repeat_the_amount(owner_client, report_path):
    assert get_result_values(owner_client.get("/alerts?type=payment_reported"), "detail") == ["Mill Court 3B"]


@pytest.mark.parametrize("action", ["confirm", "decline"])
def test_review_resolves_the_alert(owner_client, report_path, action):
    owner_client.post(f"{report_path}/{action}", {"reason": "Not received"})

    assert "payment_reported" not in get_result_values(owner_client.get("/alerts"), "type")


def test_late_confirmation_keeps_the_reported_date_and_removes_the_fee(
    owner_client, account, report_path, clock
):
    advance_to_date(clock, "2027-07-09")

    response = owner_client.post(f"{report_path}/confirm")

    assert (response.json()["payment"]["date"], get_balance(account)) == ("2027-07-01", 0)


def test_confirmation_can_correct_the_amount(owner_client, account, report_path):
    owner_client.post(f"{report_path}/confirm", {"amount": "985"})

    assert get_balance(account) == 15


@pytest.mark.django_db(transaction=True)
def test_concurrent_confirmations_record_one_payment(owner, report_path):
    run_concurrently([partial(create_api_client(owner).post, f"{report_path}/confirm") for _ in range(4)])

    assert Payment.objects.count() == 1


def test_linking_a_matching_payment_records_no_second_one(owner_client, unit, report_path):
    create_payment(unit)
    payment_id = owner_client.get(report_path).json()["matching_payment"]["id"]

    response = owner_client.post(f"{report_path}/confirm", {"payment": payment_id})

    assert (response.json()["status"], Payment.objects.count()) == ("confirmed", 1)


def test_declining_tells_the_payer_why(owner_client, tenant, report_path):
    owner_client.post(f"{report_path}/decline", {"reason": "Not received"})

    assert "Reason: Not received" in get_result_values(
        create_api_client(tenant).get("/notifications"), "body"
    )


def test_withdrawn_report_cannot_be_confirmed(owner_client, tenant, report_path):
    create_api_client(tenant).post(f"{report_path}/withdraw")

    assert get_errors(owner_client.post(f"{report_path}/confirm")) == [(None, "already_closed")]


def test_report_refuses_future_date(account):
    assert get_errors(send_report(account, date="2027-07-02")) == [("date", "future_date")]


@pytest.mark.parametrize(("role", "expected_status"), [("staff", 200), ("tenant", 403)])
def test_proof_is_shown_to_staff_but_not_to_other_tenants(account, tenant, role, expected_status):
    proof = upload_photo(tenant)
    send_report(account, proof=proof.id)
    client = create_api_client(MembershipFactory(portfolio=tenant.portfolio, role=role))

    assert client.get(f"/media/{proof.id}").status_code == expected_status


def test_reported_payment_locks_the_currency(owner_client, unit):
    send_report(create_account(unit))

    response = owner_client.patch(f"/properties/{unit.property_id}", {"currency": "JPY"})

    assert get_errors(response) == [("currency", "currency_locked")]
