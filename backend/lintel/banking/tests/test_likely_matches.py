import pytest

from lintel.banking.tests.factories import build_row, import_line, import_rows
from lintel.billing.models import Payment
from lintel.billing.tests.factories import create_invoice, create_payment
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import get_result_values


def list_likely_payers(client, line):
    response = client.get(f"/bank-imports/{line.bank_import_id}/likely-matches")
    return [match["account"]["payer_name"] for match in response.json()["matches"]]


def confirm_line(client, line):
    return client.post(f"/bank-imports/{line.bank_import_id}/likely-matches", {"lines": [line.id]})


def create_neighbour_invoice(unit, name):
    tenant = MembershipFactory(portfolio=unit.portfolio, display_name=name)
    return create_invoice(UnitFactory(property=unit.property, label="4A", tenant_member=tenant))


@pytest.mark.parametrize("fields", [{"payer": "KARIM NADIA"}, {"description": "NADIA KARIM RENT"}])
def test_whole_name_with_the_amount_owed_is_likely(owner, owner_client, account, fields):
    assert list_likely_payers(owner_client, import_line(owner, **fields)) == ["Nadia Karim"]


def test_amount_of_one_of_several_invoices_is_likely(owner, owner_client, unit, account):
    create_invoice(unit, "80")

    assert list_likely_payers(owner_client, import_line(owner, "Nadia Karim")) == ["Nadia Karim"]


@pytest.mark.parametrize(
    "fields",
    [
        {"payer": "N KARIM"},
        {"payer": "Nadia Karim", "amount": 999},
        {"payer": "Nadia Karim", "date": "2027-07-02"},
    ],
    ids=["part_of_name", "other_amount", "future_date"],
)
def test_weaker_suggestion_is_not_likely(owner, owner_client, account, fields):
    assert list_likely_payers(owner_client, import_line(owner, **fields)) == []


def test_name_of_two_payers_is_not_likely(owner, owner_client, unit, account):
    create_neighbour_invoice(unit, "Nadia Karim")

    assert list_likely_payers(owner_client, import_line(owner, payer="Nadia Karim")) == []


def test_line_that_names_another_unit_is_not_likely(owner, owner_client, unit, account):
    create_neighbour_invoice(unit, "Mei Tan")

    assert list_likely_payers(owner_client, import_line(owner, "Flat 4A", payer="Nadia Karim")) == []


def test_confirming_records_only_the_chosen_lines(owner, owner_client, unit, account):
    create_neighbour_invoice(unit, "Mei Tan")
    lines = import_rows(owner, build_row("Nadia Karim"), build_row("Mei Tan")).lines

    confirm_line(owner_client, lines.get(description="Nadia Karim"))

    assert Payment.objects.values_list("billing_account_id", "amount").get() == (account.id, 1000)


def test_confirming_twice_records_one_payment(owner, owner_client, unit, account):
    create_invoice(unit)
    line = import_line(owner, "Nadia Karim")
    confirm_line(owner_client, line)

    confirm_line(owner_client, line)

    assert Payment.objects.count() == 1


def test_confirming_skips_a_line_whose_payment_was_recorded_meanwhile(owner, owner_client, unit, account):
    create_invoice(unit)
    line = import_line(owner, "Nadia Karim")
    create_payment(unit)

    assert confirm_line(owner_client, line).json()["review_count"] == 1


def test_confirming_the_last_line_resolves_the_alerts(owner, owner_client, account):
    confirm_line(owner_client, import_line(owner, "Nadia Karim"))

    assert get_result_values(owner_client.get("/alerts"), "type") == []
