from datetime import date
from decimal import Decimal

import pytest

from lintel.billing.tests.factories import create_invoice, create_payment
from lintel.ledger.tasks import summarize_portfolio_entries
from lintel.ledger.tests.factories import create_expense, create_rate
from lintel.properties.tests.factories import PropertyFactory, create_limited_member
from lintel.reports.selectors.profit_and_loss import calculate_previous_period
from tests.api_client import create_api_client, get_errors, get_result_values, read_csv_rows

JULY = "start_date=2027-07-01&end_date=2027-07-31"


def get_report(client, query=JULY):
    return client.get(f"/reports/profit-and-loss?{query}").json()


def test_tax_and_fund_spending_are_not_profit(owner_client, rented_unit):
    create_invoice(rented_unit, "5000", tax_percent=Decimal(20))
    create_payment(rented_unit, "3000")
    create_expense(rented_unit.property, "700", uses_fund=True)

    report = get_report(owner_client)

    assert (report["profit"], report["tax_amount"]) == ("2500.00", "500.00")


def test_unit_report_leaves_out_the_building_expenses(owner_client, rented_unit):
    create_expense(rented_unit.property, "150", unit=rented_unit)
    create_expense(rented_unit.property, "900")

    assert get_report(owner_client, f"{JULY}&unit={rented_unit.id}")["profit"] == "-150.00"


def test_category_is_compared_with_the_previous_period(owner_client, rented_unit):
    create_expense(rented_unit.property, "80", "2027-06-30")
    create_expense(rented_unit.property, "150")

    [category] = get_report(owner_client)["categories"]

    assert (category["amount"], category["previous_amount"]) == ("150.00", "80.00")


@pytest.mark.parametrize(
    ("period", "expected_period"),
    [
        ((date(2027, 3, 1), date(2027, 3, 31)), (date(2027, 2, 1), date(2027, 2, 28))),
        ((date(2027, 3, 11), date(2027, 3, 20)), (date(2027, 3, 1), date(2027, 3, 10))),
    ],
)
def test_previous_period_has_the_same_length(period, expected_period):
    assert calculate_previous_period(*period) == expected_period


def test_pending_entry_is_left_out_and_counted_on_home_too(owner_client, rented_unit):
    create_expense(rented_unit.property, currency="USD")

    report = get_report(owner_client)

    assert (report["expense"], report["rate_pending_count"]) == ("0.00", 1)
    assert owner_client.get("/dashboard").json()["rate_pending_count"] == 1


def test_entry_converted_after_the_totals_job_is_counted(owner, owner_client, rented_unit):
    create_expense(rented_unit.property, "100", currency="USD")
    summarize_portfolio_entries(str(owner.portfolio_id))

    create_rate(owner, "USD", "2027-07-01", "0.85")

    assert get_report(owner_client)["expense"] == "85.00"


def test_limited_member_totals_cover_only_their_properties(portfolio, rented_unit):
    create_expense(rented_unit.property, "100")
    create_expense(PropertyFactory(portfolio=portfolio), "900")
    summarize_portfolio_entries(str(portfolio.id))
    client = create_api_client(create_limited_member(rented_unit.property, "coowner"))

    assert get_report(client)["expense"] == "100.00"


def test_display_currency_adds_a_rate_and_changes_no_amount(owner, owner_client, rented_unit):
    owner.user.update_fields(display_currency="USD")
    create_rate(owner, "USD", "2027-07-01", "0.85")
    create_expense(rented_unit.property, "150")

    report = get_report(owner_client)

    assert (report["expense"], report["display_currency"]) == ("150.00", {"currency": "USD", "rate": "0.85"})


def test_reversed_date_range_is_refused(owner_client):
    response = owner_client.get("/reports/profit-and-loss?start_date=2027-07-02&end_date=2027-07-01")

    assert get_errors(response) == [("end_date", "before_start")]


@pytest.mark.parametrize(
    ("query", "expected_amounts"),
    [
        ("account=expense", ["150.00"]),
        ("account=profit", ["150.00", "400.00"]),
        ("search=FACADE", ["150.00"]),
        ("is_unassigned=false", ["400.00"]),
        ("is_rate_pending=true", ["-70.00"]),
        ("category=maintenance&end_date=2027-06-30", ["-70.00"]),
    ],
)
def test_ledger_filters(owner_client, rented_unit, query, expected_amounts):
    create_payment(rented_unit, "400")
    create_expense(rented_unit.property, "150", description="Façade repair")
    create_expense(rented_unit.property, "70", "2027-06-01", currency="USD", uses_fund=True)

    assert get_result_values(owner_client.get(f"/reports/ledger?{query}"), "amount") == expected_amounts


@pytest.mark.parametrize("path", ["/reports/ledger", "/expenses"])
def test_list_query_count_does_not_grow_with_rows(
    owner_client, rented_unit, path, django_assert_max_num_queries
):
    create_expense(rented_unit.property, date="2026-07-01", unit=rented_unit, frequency="monthly")

    with django_assert_max_num_queries(5):
        assert len(owner_client.get(path).json()["results"]) == 13


def test_ledger_csv_keeps_user_text_as_text(owner_client, portfolio, rented_unit):
    create_expense(PropertyFactory(portfolio=portfolio, name="海景大厦"), description="=1+1, دهان")

    [row] = read_csv_rows(owner_client.get(f"/reports/ledger.csv?{JULY}"))

    assert (row["Property"], row["Description"]) == ("海景大厦", "'=1+1, دهان")
