from datetime import date
from decimal import Decimal

import pytest

from lintel.billing.selectors.forecast import summarize_months
from lintel.billing.services.accounts import open_sale_account
from lintel.billing.services.invoices import InvoiceDraft, create_invoices, issue_invoices, set_expected_dates
from lintel.billing.services.refunds import record_refund
from lintel.billing.tests.factories import advance_to_date, create_payment
from lintel.billing.tests.queries import list_invoice_values
from tests.api_client import get_errors, get_result_values


@pytest.fixture
def account(unit, tenant):
    return open_sale_account(unit, tenant)


@pytest.fixture
def stages(account):
    """Stages of 100, 400 and 500. The second waits for a milestone."""
    amounts_and_dates = [(100, date(2027, 7, 1)), (400, None), (500, date(2027, 7, 25))]
    drafts = [
        InvoiceDraft(account, "stage", Decimal(amount), due_date, stage_index=index)
        for index, (amount, due_date) in enumerate(amounts_and_dates)
    ]
    return create_invoices(None, drafts)


def test_sale_account_allocates_in_stage_order(unit, account, stages):
    create_payment(unit, "600", account=account)

    assert dict(list_invoice_values("stage_index", "paid_amount")) == {0: 100, 1: 400, 2: 100}


def test_refund_takes_money_back_from_stages_not_yet_due(unit, account, stages):
    create_payment(unit, "600", account=account)

    record_refund(None, billing_account=account, amount=Decimal(500))

    assert dict(list_invoice_values("stage_index", "paid_amount")) == {0: 100, 1: 0, 2: 0}


def test_issuing_twice_keeps_first_due_date(stages):
    issue_invoices(None, {stages[1]: date(2027, 7, 1)})
    issue_invoices(None, {stages[1]: date(2027, 7, 15)})

    assert list_invoice_values("due_date", "status", stage_index=1) == [("2027-07-01", "due")]


def test_expected_date_moves_waiting_stage_in_forecast(owner, stages):
    set_expected_dates({stages[1]: date(2027, 8, 10)})

    months = summarize_months(owner, date(2027, 7, 1), date(2027, 8, 31))

    assert [month.forecast_amount for month in months] == [500, 400]


def test_stages_raise_stage_alerts(owner_client, stages, clock):
    advance_to_date(clock, "2027-07-20")

    assert get_result_values(owner_client.get("/alerts"), "type") == ["stage_overdue", "stage_upcoming"]


def test_waiting_stage_is_listed_last(owner_client, stages):
    assert get_result_values(owner_client.get("/invoices"), "due_date") == ["2027-07-01", "2027-07-25", None]


def test_stage_cannot_be_voided_outside_its_plan(owner_client, stages):
    response = owner_client.post(f"/invoices/{stages[0].id}/void", {"reason": "Mistake"})

    assert get_errors(response) == [(None, "stage_invoice")]
