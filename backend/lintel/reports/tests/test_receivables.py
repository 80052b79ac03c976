from datetime import date
from decimal import Decimal

from lintel.billing.services.schedule_changes import change_schedules
from lintel.billing.tests.factories import create_account, create_invoice, create_payment, create_schedule
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import create_api_client, get_errors, get_result_values, read_csv_rows


def list_rents(client):
    return get_result_values(client.get("/reports/rent-roll/units"), "monthly_rent")


def test_arrears_are_aged_from_the_day_after_the_due_date(owner_client, rented_unit):
    due_dates = {"1": "2027-07-01", "20": "2027-06-01", "300": "2027-05-31", "4000": "2027-04-01"}
    for amount, due_date in due_dates.items():
        create_invoice(rented_unit, amount, due_date)

    arrears = owner_client.get("/reports/arrears").json()

    assert arrears["amount"] == "4320.00"
    assert [bucket["amount"] for bucket in arrears["buckets"]] == ["20.00", "300.00", "0.00", "4000.00"]


def test_payers_page_from_the_oldest_debt(owner_client, rented_unit):
    create_invoice(rented_unit, "100", "2027-04-01")
    create_invoice(rented_unit, "200", "2027-06-01")
    create_invoice(UnitFactory(property=rented_unit.property), "50", "2027-05-01")

    first_page = owner_client.get("/reports/arrears/payers?page_size=1")
    second_page = owner_client.get(first_page.json()["next"])

    assert [get_result_values(page, "amount") for page in (first_page, second_page)] == [
        ["300.00"],
        ["50.00"],
    ]
    assert second_page.json()["next"] is None


def test_rent_roll_gives_occupancy_and_rent_per_month(owner_client, rented_unit):
    create_schedule(rented_unit, "3000", frequency="quarterly")
    create_schedule(rented_unit, "80", kind="utility")
    UnitFactory(property=rented_unit.property)

    summary = owner_client.get("/reports/rent-roll").json()

    assert (summary["monthly_rent"], summary["occupied_unit_count"], summary["unit_count"]) == (
        "1000.00",
        1,
        2,
    )


def test_rent_roll_ignores_a_rise_that_is_not_in_force(owner, owner_client, rented_unit):
    schedule = create_schedule(rented_unit, "1000")
    change_schedules(owner, {schedule: {"amount": Decimal(1100)}}, date(2027, 10, 1))

    assert list_rents(owner_client) == ["1000.00"]


def test_rent_roll_counts_only_the_first_future_rent_of_a_sitting_tenant(owner_client, rented_unit):
    create_schedule(rented_unit, "1000", "2027-08-01", end_date=date(2027, 12, 31))
    create_schedule(rented_unit, "1100", "2028-01-01")

    assert list_rents(owner_client) == ["1000.00"]


def test_deposits_held_count_what_was_paid(owner_client, rented_unit):
    create_invoice(rented_unit, "2000", kind="deposit")
    create_payment(rented_unit, "1500")

    assert owner_client.get("/reports/deposits").json()["amount"] == "1500.00"


def test_collections_project_twelve_months(owner_client, rented_unit):
    create_schedule(rented_unit, "1000")
    create_payment(rented_unit, "400")

    report = owner_client.get("/reports/collections?start_date=2027-07-01&end_date=2028-06-30").json()

    assert (report["paid_amount"], report["due_amount"], report["forecast_amount"]) == (
        "400.00",
        "600.00",
        "11000.00",
    )


def test_forecast_beyond_five_years_is_refused(owner_client, rented_unit):
    response = owner_client.get("/reports/collections?start_date=2027-07-01&end_date=2199-01-01")

    assert get_errors(response) == [("end_date", "date_out_of_range")]


def test_tenant_downloads_their_statement(rented_unit):
    create_schedule(rented_unit, "1000", "2027-05-01")
    create_payment(rented_unit, "400", "2027-06-03")
    path = f"/billing-accounts/{create_account(rented_unit).id}/statement.csv"

    response = create_api_client(rented_unit.tenant_member).get(
        f"{path}?start_date=2027-06-01&end_date=2027-06-30"
    )

    assert [(row["Description"], row["Amount"], row["Balance"]) for row in read_csv_rows(response)] == [
        ("Opening balance", "", "1000.00"),
        ("June rent", "1000.00", "2000.00"),
        ("Payment", "-400.00", "1600.00"),
        ("Closing balance", "", "1600.00"),
    ]
