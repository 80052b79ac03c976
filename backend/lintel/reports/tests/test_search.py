import pytest

from lintel.billing.services.stored_receipts import store_receipt
from lintel.billing.tests.factories import create_invoice, create_payment
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import create_api_client


def search_titles(client, query):
    groups = client.get("/search", {"query": query}).json()["groups"]
    return {group["type"]: [result["title"] for result in group["results"]] for group in groups}


@pytest.fixture
def unit_records(owner_client, rented_unit):
    create_invoice(rented_unit)
    owner_client.post("/work-orders", {"unit": rented_unit.id, "category": "plumbing", "description": "Leak"})


def test_search_finds_each_type_of_record_of_a_unit(owner_client, rented_unit, unit_records):
    store_receipt(create_payment(rented_unit))

    assert search_titles(owner_client, "mill 3b") == {
        "unit": ["Mill Court 3B"],
        "invoice": ["Rent"],
        "work_order": ["Leak"],
        "document": ["Receipt 000001"],
    }


def test_search_ignores_case_and_accents(owner_client, portfolio):
    MembershipFactory(portfolio=portfolio, display_name="Tomás Ferreira")

    assert search_titles(owner_client, "TOMAS") == {"member": ["Tomás Ferreira"]}


def test_search_leaves_out_the_types_that_a_member_may_not_open(portfolio, unit_records):
    member = MembershipFactory(portfolio=portfolio, role="staff", permissions=["view_maintenance"])

    assert search_titles(create_api_client(member), "mill") == {"work_order": ["Leak"]}


@pytest.mark.parametrize(("type_query", "expected_result"), [("", (4, True)), ("&type=unit", (6, False))])
def test_naming_a_type_lists_more_of_it(owner_client, rented_unit, type_query, expected_result):
    UnitFactory.create_batch(5, property=rented_unit.property)

    group = owner_client.get(f"/search?query=mill{type_query}").json()["groups"][-1]

    assert (len(group["results"]), group["has_more"]) == expected_result
