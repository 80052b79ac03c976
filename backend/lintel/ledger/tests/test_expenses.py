import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from lintel.ledger.tasks import repeat_portfolio_expenses
from lintel.ledger.tests.factories import create_expense
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import create_api_client, get_errors, get_result_values


def post_expense(client, property, **fields):
    body = {"property": property.id, "category": "maintenance", "amount": "150", "date": "2027-07-01"}
    return client.post("/expenses", {**body, **fields})


def list_ledger_values(client, field):
    return get_result_values(client.get("/reports/ledger"), field)


def test_expense_appears_in_the_ledger(owner_client, property):
    response = post_expense(owner_client, property)

    assert list_ledger_values(owner_client, "source_id") == [response.json()["id"]]


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"amount": "1.005"}, ("amount", "max_decimal_places")),
        ({"amount": "-1"}, ("amount", "min_value")),
        ({"date": "2027-07-02"}, ("date", "future_date")),
        ({"category": "rent"}, ("category", "invalid_choice")),
        ({"fx_rate": "2"}, ("fx_rate", "base_currency")),
        ({"frequency": "monthly", "end_date": "2027-06-30"}, ("end_date", "before_start")),
    ],
)
def test_invalid_expense_is_refused(owner_client, property, fields, expected_error):
    assert get_errors(post_expense(owner_client, property, **fields)) == [expected_error]


def test_unit_of_another_property_is_refused(owner_client, property, portfolio):
    unit = UnitFactory(property__portfolio=portfolio)

    assert get_errors(post_expense(owner_client, property, unit=unit.id)) == [("unit", "wrong_property")]


@pytest.mark.parametrize(("role", "expected_status"), [("coowner", 200), ("staff", 403)])
def test_bill_is_readable_by_those_who_view_finances(
    owner_client, property, portfolio, role, expected_status
):
    upload = owner_client.post(
        "/media", {"file": SimpleUploadedFile("bill.pdf", b"%PDF")}, format="multipart"
    )
    post_expense(owner_client, property, bill=upload.json()["id"])
    client = create_api_client(MembershipFactory(portfolio=portfolio, role=role))

    assert client.get(f"/media/{upload.json()['id']}").status_code == expected_status


def test_second_reversal_is_refused(owner_client, property):
    path = f"/expenses/{create_expense(property).id}/reversal"
    owner_client.post(path, {"reason": "Mistake"})

    assert get_errors(owner_client.post(path, {"reason": "Mistake"})) == [(None, "already_reversed")]


def test_job_posts_each_missed_repeat_once(owner_client, property, portfolio, clock):
    create_expense(property, frequency="quarterly")
    clock.move_to("2028-01-01T12:00Z")

    repeat_portfolio_expenses(portfolio.id)
    repeat_portfolio_expenses(portfolio.id)

    assert list_ledger_values(owner_client, "date") == ["2028-01-01", "2027-10-01", "2027-07-01"]


def test_stopping_a_repeat_stops_its_series(owner_client, property):
    repeat = create_expense(property, date="2027-06-01", frequency="monthly").repeats.get()

    owner_client.delete(f"/expenses/{repeat.id}/recurrence")

    assert get_result_values(owner_client.get("/expenses"), "recurrence") == [None, None]


def test_recurring_filter_lists_each_running_series_once(owner_client, property):
    create_expense(property)
    expense = create_expense(property, date="2027-05-01", frequency="monthly")

    assert get_result_values(owner_client.get("/expenses?is_recurring=true"), "id") == [str(expense.id)]


def test_reversal_in_a_closed_period_is_posted_today(owner_client, property):
    expense = create_expense(property, date="2026-12-01")
    owner_client.post("/ledger/closing", {"closed_through_date": "2026-12-31"})

    owner_client.post(f"/expenses/{expense.id}/reversal", {"reason": "Mistake"})

    assert list_ledger_values(owner_client, "date") == ["2027-07-01", "2026-12-01"]


@pytest.mark.parametrize(
    ("day", "expected_code"), [("2027-07-01", "not_past"), ("2026-12-31", "rate_pending")]
)
def test_closing_needs_a_past_period_without_pending_rates(owner_client, property, day, expected_code):
    create_expense(property, date="2026-12-31", currency="USD")

    response = owner_client.post("/ledger/closing", {"closed_through_date": day})

    assert get_errors(response) == [("closed_through_date", expected_code)]
