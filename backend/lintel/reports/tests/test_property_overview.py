import pytest

from lintel.billing.tests.factories import create_invoice, create_payment
from lintel.ledger.tests.factories import create_expense
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import PropertyFactory, UnitFactory
from tests.api_client import create_api_client, get_result_values


@pytest.fixture
def property(portfolio, clock):
    clock.move_to("2027-07-10T12:00Z")
    return PropertyFactory(portfolio=portfolio)


def create_rented_unit(property, **fields):
    return UnitFactory(
        property=property, tenant_member=MembershipFactory(portfolio=property.portfolio), **fields
    )


def test_list_and_overview_show_occupancy_and_overdue_amount(owner_client, property):
    create_invoice(create_rented_unit(property), "630", "2027-07-01")
    UnitFactory(property=property)

    [row] = owner_client.get("/properties").json()["results"]
    overview = owner_client.get(f"/properties/{property.id}/overview").json()

    for figures in (row, overview):
        assert (figures["unit_count"], figures["occupied_unit_count"], figures["overdue_amount"]) == (
            2,
            1,
            "630.00",
        )


def test_profit_is_rent_received_less_expenses_without_deposit(owner_client, property):
    unit = create_rented_unit(property)
    create_invoice(unit, kind="deposit")
    create_invoice(unit)
    create_payment(unit, "1400")
    create_expense(property, "150")

    assert owner_client.get(f"/properties/{property.id}/overview").json()["profit_amount"] == "250.00"


def test_grid_lists_unit_states_from_top_floor(owner_client, property):
    create_invoice(create_rented_unit(property, floor=1), due_date="2027-07-01")
    create_invoice(create_rented_unit(property, floor=2))
    create_invoice(create_rented_unit(property, floor=3), due_date="2027-08-01")
    UnitFactory(property=property)

    response = owner_client.get(f"/properties/{property.id}/unit-grid")

    assert get_result_values(response, "state") == ["paid", "due", "overdue", "vacant"]


def test_member_without_billing_permission_sees_no_money(portfolio, property):
    create_invoice(create_rented_unit(property), due_date="2027-07-01")
    client = create_api_client(
        MembershipFactory(portfolio=portfolio, role="staff", permissions=["view_properties"])
    )

    overview = client.get(f"/properties/{property.id}/overview").json()

    assert (overview["overdue_amount"], overview["profit_amount"]) == (None, None)
    assert get_result_values(client.get(f"/properties/{property.id}/unit-grid"), "state") == ["occupied"]
