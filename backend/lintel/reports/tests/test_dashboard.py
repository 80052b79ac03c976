from datetime import date
from decimal import Decimal

import pytest

from lintel.billing.selectors.forecast import summarize_months
from lintel.billing.services.schedule_changes import change_schedules
from lintel.billing.tests.factories import create_invoice, create_payment, create_schedule
from lintel.ledger.models import ExchangeRate
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory, create_limited_member
from tests.api_client import create_api_client


@pytest.fixture
def unit(portfolio, clock):
    clock.move_to("2027-07-10T12:00Z")
    return UnitFactory(property__portfolio=portfolio)


def get_amounts(client, *names):
    dashboard = client.get("/dashboard").json()
    return [dashboard[f"{name}_amount"] for name in names or ("paid", "due", "forecast")]


def test_new_portfolio_has_no_properties_and_zero_amounts(owner_client):
    assert owner_client.get("/dashboard").json()["property_count"] == 0
    assert get_amounts(owner_client) == ["0.00", "0.00", "0.00"]


def test_month_splits_into_paid_due_and_forecast(owner_client, unit):
    create_schedule(unit, "1000", "2027-07-01")
    create_schedule(unit, "80", kind="utility", day_of_period=20)
    create_payment(unit, "400")

    assert get_amounts(owner_client) == ["400.00", "600.00", "80.00"]


def test_older_arrears_are_shown_beside_the_month(owner_client, unit):
    create_schedule(unit, "1000", "2027-06-01")
    create_payment(unit, "400")

    assert get_amounts(owner_client, "paid", "due", "arrears") == ["0.00", "1000.00", "600.00"]


def test_deposits_are_left_out(owner_client, unit):
    create_invoice(unit, kind="deposit")
    create_payment(unit, "400")

    assert get_amounts(owner_client) == ["0.00", "0.00", "0.00"]


def test_forecast_includes_due_dates_not_generated_yet(owner_client, unit, clock):
    create_schedule(unit, "1000", "2027-09-01", day_of_period=20)

    clock.move_to("2027-09-02T12:00Z")

    assert get_amounts(owner_client, "forecast") == ["1000.00"]


def test_forecast_follows_tax_proration_and_planned_changes(owner, unit):
    schedule = create_schedule(
        unit, "300", "2027-09-21", end_date=date(2027, 12, 10), tax_percent=Decimal(10), is_prorated=True
    )
    change_schedules(owner, {schedule: {"amount": Decimal(310)}}, date(2027, 11, 1))

    months = summarize_months(owner, date(2027, 9, 1), date(2028, 1, 31))

    assert [month.forecast_amount for month in months] == [110, 330, 341, 110, 0]


def test_foreign_amounts_use_payment_rate_and_latest_rate(owner_client, portfolio, unit):
    unit.property.update_fields(currency="GBP")
    ExchangeRate.objects.create(portfolio=portfolio, currency="GBP", date="2027-07-09", rate="1.2")
    create_invoice(unit)
    create_payment(unit, "900", fx_rate=Decimal("1.17"))

    assert get_amounts(owner_client, "paid", "due") == ["1053.00", "120.00"]


def test_amounts_without_rate_are_left_out_and_counted(owner_client, unit):
    unit.property.update_fields(currency="GBP")
    create_invoice(unit)
    create_payment(unit, "900")

    assert get_amounts(owner_client, "paid", "due") == ["0.00", "0.00"]
    assert owner_client.get("/dashboard").json()["rate_pending_count"] == 2


def test_limited_member_sees_only_their_properties(portfolio, unit):
    create_invoice(unit, "100")
    create_invoice(UnitFactory(property__portfolio=portfolio), "200")
    create_invoice(UnitFactory(), "400")

    assert get_amounts(create_api_client(create_limited_member(unit.property)), "due") == ["100.00"]


def test_member_without_billing_permission_gets_null_amounts(portfolio, unit):
    create_invoice(unit)
    member = MembershipFactory(portfolio=portfolio, role="staff", permissions=["view_maintenance"])

    assert get_amounts(create_api_client(member)) == [None, None, None]


def test_overdue_alerts_are_grouped_by_unit(owner_client, unit):
    create_schedule(unit, "1000", "2027-06-01")
    create_invoice(UnitFactory(property=unit.property), "500", "2027-07-01")

    [group] = owner_client.get("/dashboard").json()["alert_groups"]

    assert (group["title"], group["amount"]) == ("2 units are overdue", "2500.00")
