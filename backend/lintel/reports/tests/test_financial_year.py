"""One year of two properties, checked against figures that are worked out here.

Mill Court (EUR): 1,000 of rent a month, with only 400 paid in December, is 11,400.00 of income.
Its repair of 150.00 and four insurance premiums of 210.50 are 992.00 of expenses.

Kings Mews (GBP): 875.55 of rent a month. At 1.17 that is 1,024.39, and from July, at 1.1525, 1,009.07.
Six of each are 12,200.76 of income. Its repair of 333.33 in August is 384.16.
"""

from decimal import Decimal
from io import BytesIO

import pytest
from pypdf import PdfReader

from lintel.billing.tests.factories import create_invoice, create_payment, create_schedule
from lintel.core.pdf import render_pdf
from lintel.ledger.services.totals import summarize_entries
from lintel.ledger.tests.factories import create_expense, create_rate
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import read_csv_rows

YEAR = "start_date=2026-01-01&end_date=2026-12-31"


@pytest.fixture(autouse=True)
def financial_year(owner, portfolio, clock):
    clock.move_to("2026-12-20T12:00Z")
    euro_unit = UnitFactory(property__portfolio=portfolio)
    pound_unit = UnitFactory(
        property__portfolio=portfolio, property__name="Kings Mews", property__currency="GBP"
    )
    deposit = create_invoice(euro_unit, "2000", "2026-01-01", kind="deposit")
    create_payment(euro_unit, "2000", "2026-01-01", invoice=deposit)
    create_schedule(euro_unit, "1000", "2026-01-01")
    create_schedule(pound_unit, "875.55", "2026-01-01")
    for month in range(1, 13):
        create_rate(owner, "GBP", f"2026-{month:02}-01", "1.17" if month <= 6 else "1.1525")
        create_payment(euro_unit, "400" if month == 12 else "1000", f"2026-{month:02}-02")
        create_payment(pound_unit, "875.55", f"2026-{month:02}-03")
    summarize_entries(portfolio.id)
    create_expense(euro_unit.property, "150", "2026-03-10", unit=euro_unit)
    create_expense(euro_unit.property, "210.50", "2026-01-15", "insurance", frequency="quarterly")
    create_expense(pound_unit.property, "333.33", "2026-08-10")


def test_profit_and_loss_matches(owner_client):
    report = owner_client.get(f"/reports/profit-and-loss?{YEAR}").json()

    assert (report["income"], report["expense"], report["profit"]) == ("23600.76", "1376.16", "22224.60")
    assert [(row["name"], row["profit"]) for row in report["properties"]] == [
        ("Kings Mews", "11816.60"),
        ("Mill Court", "10408.00"),
    ]


def test_home_matches_the_last_month(owner_client):
    dashboard = owner_client.get("/dashboard").json()
    december = owner_client.get(f"/reports/profit-and-loss?{YEAR}").json()["months"][-1]

    assert (dashboard["paid_amount"], december["income"], dashboard["due_amount"]) == (
        "1409.07",
        "1409.07",
        "600.00",
    )


def test_collections_match(owner_client):
    collections = owner_client.get(f"/reports/collections?{YEAR}").json()

    assert (collections["paid_amount"], collections["due_amount"]) == ("23600.76", "600.00")


def test_csv_matches(owner_client):
    totals = dict.fromkeys(["Income", "Expenses", "Deposits"], 0)
    for row in read_csv_rows(owner_client.get(f"/reports/ledger.csv?{YEAR}")):
        totals[row["Account"]] += Decimal(row["Money in (EUR)"] or 0) - Decimal(row["Money out (EUR)"] or 0)

    assert totals == {"Income": Decimal("23600.76"), "Expenses": Decimal("-1376.16"), "Deposits": 2000}


def test_pdf_matches(owner_client):
    html = owner_client.get(f"/reports/statement?{YEAR}").json()["html"]

    text = PdfReader(BytesIO(render_pdf(html))).pages[0].extract_text()

    assert "Total income €23,600.76" in text
    assert "Total expenses €1,376.16" in text
    assert "€22,224.60" in text
