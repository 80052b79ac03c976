import pytest

from lintel.alerts.models import Alert
from lintel.associations.tasks import review_portfolio_funds
from lintel.billing.tests.factories import create_invoice, create_payment
from lintel.ledger.tests.factories import create_expense


@pytest.fixture
def put_fund(owner_client, property):
    def send_request(**fields):
        body = {"opening_amount": "40000", "opening_date": "2026-12-01", **fields}
        return owner_client.put(f"/funds/{property.id}", body).json()

    return send_request


def collect_contribution(unit, amount):
    invoice = create_invoice(unit, "25200", kind="sinking")
    create_payment(unit, amount, account=invoice.billing_account)


def has_low_balance_alert():
    return Alert.objects.filter_open().filter(type="low_fund_balance").exists()


def test_balance_counts_money_collected_not_billed(owner_client, put_fund, property, unit):
    put_fund()
    collect_contribution(unit, "23940")
    create_expense(property, "18000", uses_fund=True)
    fund = owner_client.get(f"/funds/{property.id}").json()
    assert (fund["collected_amount"], fund["spent_amount"], fund["balance"]) == (
        "23940.00",
        "18000.00",
        "45940.00",
    )


def test_corrected_opening_balance_replaces_the_first(put_fund):
    put_fund()
    fund = put_fund(opening_amount="4000", opening_date="2027-01-01")
    assert [month["balance"] for month in fund["months"][-2:]] == ["0.00", "4000.00"]


def test_entry_without_a_rate_is_left_out_and_counted(put_fund, property):
    create_expense(property, "500", uses_fund=True, currency="USD")
    fund = put_fund()
    assert (fund["balance"], fund["rate_pending_count"]) == ("40000.00", 1)


def test_spending_below_the_threshold_raises_the_alert(put_fund, property):
    put_fund(alert_threshold="40000")
    assert not has_low_balance_alert()
    property.refresh_from_db()
    create_expense(property, "0.01", uses_fund=True)
    assert has_low_balance_alert()


def test_contribution_resolves_the_alert(put_fund, unit):
    put_fund(alert_threshold="40100")
    assert has_low_balance_alert()
    collect_contribution(unit, "100")
    assert not has_low_balance_alert()


def test_removing_the_threshold_resolves_the_alert(put_fund):
    put_fund(alert_threshold="50000")
    put_fund()
    assert not has_low_balance_alert()


def test_job_raises_a_missing_alert(property):
    property.update_fields(fund_alert_threshold=100)
    review_portfolio_funds(str(property.portfolio_id))
    assert has_low_balance_alert()


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")
def test_statement_runs_from_opening_to_closing_balance(owner_client, put_fund, property):
    put_fund()
    create_expense(property, "18000", uses_fund=True, description="=Roof")
    response = owner_client.get(
        f"/funds/{property.id}/statement.csv?start_date=2027-01-01&end_date=2027-12-31"
    )
    assert b"".join(response).decode().splitlines()[1:] == [
        "2027-01-01,Brought forward,,40000.00,EUR",
        "2027-01-01,'=Roof,-18000.00,22000.00,EUR",
        "2027-12-31,Closing balance,,22000.00,EUR",
    ]
