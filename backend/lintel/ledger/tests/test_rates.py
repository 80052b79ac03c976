from datetime import date, timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest

from lintel.billing.tests.factories import create_invoice, create_payment
from lintel.ledger.services.expenses import reverse_expense
from lintel.ledger.tests.factories import build_rate_file, create_expense, create_rate
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import get_errors, get_result_values

HISTORY_CSV = b"Date,USD,CYP,GBP,\n2025-12-31,1.175,N/A,0.8726,\n"
DAILY_CSV = b"Date, USD, GBP, \n31 December 2025, 1.175, 0.8726, \n"
DAILY_XML = b"""<?xml version="1.0"?>
<Envelope xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref"><Cube><Cube time="2025-12-31">
<Cube currency="USD" rate="1.175"/><Cube currency="GBP" rate="0.8726"/></Cube></Cube></Envelope>"""


def build_archive(content):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("eurofxref-hist.csv", content)
    return output.getvalue()


def import_rates(client, content):
    return client.post("/exchange-rates/import", {"file": build_rate_file(content)}, format="multipart")


def list_base_amounts(client):
    return get_result_values(client.get("/reports/ledger"), "base_amount")


@pytest.fixture
def dollar_payment(portfolio):
    return create_payment(
        UnitFactory(property__portfolio=portfolio, property__currency="USD"), "1000", "2025-12-31"
    )


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(HISTORY_CSV, id="history"),
        pytest.param(DAILY_CSV, id="daily"),
        pytest.param(b"Date;USD;GBP\r\n31.12.2025;1,175;0,8726\r\n", id="spreadsheet"),
        pytest.param(DAILY_XML, id="xml"),
        pytest.param(build_archive(HISTORY_CSV), id="zip"),
    ],
)
def test_imported_rate_converts_a_pending_payment(owner_client, dollar_payment, content):
    response = import_rates(owner_client, content)

    assert response.json() == {"added_count": 2, "skipped_count": 0, "converted_entry_count": 1}
    assert list_base_amounts(owner_client) == ["851.06"]


def test_converted_payment_keeps_its_amount_when_later_rates_arrive(owner_client, dollar_payment):
    import_rates(owner_client, HISTORY_CSV)

    response = import_rates(owner_client, b"Date,USD\n2026-01-02,1.3\n2025-12-31,1.2\n")

    assert response.json() == {"added_count": 1, "skipped_count": 1, "converted_entry_count": 0}
    assert list_base_amounts(owner_client) == ["851.06"]


def test_import_crosses_rates_for_another_base_currency(owner_client, portfolio):
    portfolio.update_fields(base_currency="GBP")

    import_rates(owner_client, HISTORY_CSV)

    rates = {row["currency"]: row["rate"] for row in owner_client.get("/exchange-rates").json()["results"]}
    assert rates == {"EUR": "0.8726", "USD": "0.7426382978723404"}


def test_long_history_is_imported_whole_only_for_currencies_in_use(owner_client, dollar_payment):
    rows = [f"{date(2026, 1, 1) - timedelta(days=index)},1.1751,0.8726" for index in range(300)]

    response = import_rates(owner_client, "\n".join(["Date,USD,GBP", *rows]).encode())

    assert response.json()["added_count"] == 300 + 260


def test_import_without_the_base_currency_is_refused(owner_client, portfolio):
    portfolio.update_fields(base_currency="AED")

    assert get_errors(import_rates(owner_client, HISTORY_CSV)) == [("file", "base_currency_missing")]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"Unit,Rent\n3B,1000\n", "unknown_format"),
        (DAILY_XML[:-20], "damaged_file"),
        (b"Date,USD\n2025-12-31,1.17\n2025-12-30,high\n", "invalid_value"),
        (b"Date,USD\n01/02/2026,1.17\n", "ambiguous_value"),
        (b"Date,USD\n2025-12-31,1.17\n2025-12-30,0\n", "invalid_rate"),
    ],
)
def test_unreadable_file_adds_no_rate(owner_client, content, expected_code):
    assert get_errors(import_rates(owner_client, content)) == [("file", expected_code)]
    assert get_result_values(owner_client.get("/exchange-rates"), "id") == []


@pytest.mark.parametrize(
    ("rate_date", "expected_amount"), [("2025-11-30", "850.00"), ("2025-11-29", None), ("2026-01-01", None)]
)
def test_typed_rate_converts_entries_of_the_next_31_days(
    owner_client, dollar_payment, rate_date, expected_amount
):
    owner_client.post("/exchange-rates", {"currency": "USD", "date": rate_date, "rate": "0.85"})

    assert list_base_amounts(owner_client) == [expected_amount]


def test_expense_reversed_while_pending_converts_to_zero(owner, owner_client, property):
    reverse_expense(owner, create_expense(property, "0.05", currency="USD"), "Mistake")

    create_rate(owner, "USD", "2027-07-01", "0.9")

    assert list_base_amounts(owner_client) == ["-0.05", "0.05"]


@pytest.mark.parametrize(
    ("currency", "expected_error"), [("USD", ("date", "rate_exists")), ("EUR", ("currency", "base_currency"))]
)
def test_conflicting_rate_is_refused(owner, owner_client, currency, expected_error):
    create_rate(owner, "USD", "2025-12-31", "0.85")

    response = owner_client.post(
        "/exchange-rates", {"currency": currency, "date": "2025-12-31", "rate": "0.9"}
    )

    assert get_errors(response) == [expected_error]


def test_write_off_on_home_takes_the_rate_of_its_date(owner, owner_client, portfolio, property):
    unit = UnitFactory(property__portfolio=portfolio, property__currency="USD")
    create_invoice(unit, "100")
    create_payment(unit, "100", kind="write_off")

    create_rate(owner, "USD", "2027-07-01", "0.85")

    dashboard = owner_client.get("/dashboard").json()
    assert (dashboard["paid_amount"], dashboard["rate_pending_count"]) == ("85.00", 0)


def test_deleting_a_rate_changes_no_entry(owner, owner_client, dollar_payment):
    rate = create_rate(owner, "USD", "2025-12-31", "0.85")

    assert owner_client.delete(f"/exchange-rates/{rate.id}").status_code == 204
    assert list_base_amounts(owner_client) == ["850.00"]


def test_status_names_the_earliest_missing_rate(owner_client, dollar_payment):
    assert owner_client.get("/ledger/status").json() == {
        "closed_through_date": None,
        "currencies": ["USD"],
        "missing_rates": [{"currency": "USD", "date": "2025-12-31", "entry_count": 1}],
    }
