import pytest

from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.models import Unit
from lintel.properties.tests.factories import PropertyFactory, UnitFactory
from tests.api_client import get_errors, get_result_values


@pytest.fixture
def property(portfolio):
    return PropertyFactory(portfolio=portfolio)


def create_units(client, property, **layout):
    return client.post(
        "/units/bulk",
        {"property": property.id, "first_floor": 1, "last_floor": 2, "units_per_floor": 2, **layout},
    )


@pytest.mark.parametrize(
    ("label_style", "expected_labels"),
    [
        ("floor_letter", ["1A", "1B", "2A", "2B"]),
        ("floor_number", ["101", "102", "201", "202"]),
        ("sequential", ["1", "2", "3", "4"]),
    ],
)
def test_create_units_labels_each_floor(owner_client, property, label_style, expected_labels):
    assert create_units(owner_client, property, label_style=label_style).json()["labels"] == expected_labels


def test_create_units_refuses_a_million_units(owner_client, property):
    response = create_units(owner_client, property, last_floor=100, units_per_floor=10_000)

    assert get_errors(response) == [("units_per_floor", "too_many_units")]
    assert not Unit.objects.exists()


def test_create_units_creates_none_when_a_label_is_used(owner_client, property):
    UnitFactory(property=property, label="2b")

    assert get_errors(create_units(owner_client, property)) == [("prefix", "duplicate_label")]
    assert Unit.objects.count() == 1


def test_list_units_sorts_numbers_by_value(owner_client, property):
    create_units(owner_client, property, first_floor=9, last_floor=10, units_per_floor=1)

    assert get_result_values(owner_client.get("/units"), "label") == ["9A", "10A"]


def test_search_finds_unit_by_tenant_name_without_accents(owner_client, property):
    tenant = MembershipFactory(portfolio=property.portfolio, display_name="Tomás Ferreira")
    owner_client.post("/units", {"property": property.id, "label": "1A", "tenant_member": tenant.id})
    owner_client.post("/units", {"property": property.id, "label": "1B"})

    assert get_result_values(owner_client.get("/units?search=TOMAS"), "label") == ["1A"]


def test_create_unit_refuses_tenant_of_another_portfolio(owner_client, property):
    body = {"property": property.id, "label": "1A", "tenant_member": MembershipFactory().id}

    assert owner_client.post("/units", body).status_code == 403


def test_list_units_query_count_is_constant(owner_client, property, django_assert_num_queries):
    UnitFactory.create_batch(
        5, property=property, tenant_member=MembershipFactory(portfolio=property.portfolio)
    )

    with django_assert_num_queries(3):
        owner_client.get("/units")
