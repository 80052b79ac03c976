from lintel.billing.tests.factories import create_invoice, create_payment
from lintel.ledger.tests.factories import create_expense

PERIOD = {"start_date": "2027-06-01", "end_date": "2027-07-31"}


def test_answer_charts_income_and_expenses_by_month(ask_question, unit):
    create_invoice(unit, "1000", "2027-06-01")
    create_payment(unit, "1000", "2027-06-01")
    create_expense(unit.property, "250")

    chart = ask_question("Report on Mill Court from June to July")["chart"]

    assert [series["values"] for series in chart["series"]] == [[1000, 0], [0, 250]]


def test_document_scales_its_bars_to_the_largest_amount(owner_client, unit):
    create_expense(unit.property, "1000", "2027-06-01")
    create_expense(unit.property, "250")

    html = owner_client.get(f"/properties/{unit.property_id}/performance-report", PERIOD).json()["html"]

    assert 'class="bar expense" style="height: 25pt"' in html


def test_document_escapes_the_property_name(owner_client, unit):
    unit.property.update_fields(name="<b>Mill</b>")

    html = owner_client.get(f"/properties/{unit.property_id}/performance-report", PERIOD).json()["html"]

    assert "&lt;b&gt;Mill" in html
