from collections import Counter
from decimal import Decimal

import pytest

from lintel.billing.models import Invoice
from lintel.billing.tests.factories import create_account, create_invoice, create_payment
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import create_api_client, get_errors


@pytest.fixture
def post_bill(owner_client, property):
    def send_request(**fields):
        body = {"property": property.id, "kind": "utility", "description": "Water", "due_date": "2027-01-15"}
        return owner_client.post("/cost-allocations", {**body, "amount": "3000", "method": "equal", **fields})

    return send_request


def build_reading(unit, consumption):
    return {"unit": unit.id, "previous_reading": 100, "current_reading": 100 + consumption}


def test_equal_split_sums_to_the_total(post_bill, units):
    post_bill(amount="1000")
    assert Counter(Invoice.objects.values_list("amount", flat=True)) == {
        Decimal("8.34"): 40,
        Decimal("8.33"): 80,
    }


def test_meter_split_divides_the_unmetered_remainder_by_area(post_bill, units):
    # 48 units use 8 m³ and 72 use 9 m³, which is 1,032 m³.
    readings = [build_reading(unit, 8 if index < 48 else 9) for index, unit in enumerate(units)]
    post_bill(method="meter", total_consumption=1200, readings=readings)
    assert units[0].invoices.get().amount == Decimal("23.00")
    assert sum(Invoice.objects.values_list("amount", flat=True)) == 3000


def test_fully_metered_bill_needs_no_areas(post_bill, property):
    unit = UnitFactory(property=property)
    assert (
        post_bill(method="meter", readings=[build_reading(unit, 5)]).json()["shares"][0]["amount"]
        == "3000.00"
    )


def test_meter_split_needs_a_reading_for_every_unit(post_bill, unit):
    assert get_errors(post_bill(method="meter")) == [("readings", "missing_reading")]


def test_meters_cannot_exceed_the_bill(post_bill, unit):
    response = post_bill(method="meter", total_consumption=4, readings=[build_reading(unit, 5)])
    assert get_errors(response) == [("total_consumption", "below_metered")]


def test_reading_cannot_decrease(post_bill, unit):
    response = post_bill(method="meter", readings=[build_reading(unit, -1)])
    assert get_errors(response) == [("readings", "below_previous")]


def test_only_the_chosen_units_are_billed(post_bill, property, unit):
    UnitFactory(property=property)
    post_bill(units=[unit.id])
    assert Invoice.objects.get().unit == unit


def test_unit_with_a_zero_share_gets_no_invoice(owner_client, post_bill, property, unit):
    shares = [
        {"unit": unit.id, "area_sqm": None, "ownership_share": 10},
        {"unit": UnitFactory(property=property).id, "area_sqm": None, "ownership_share": 0},
    ]
    owner_client.post(f"/properties/{property.id}/unit-shares", {"shares": shares})
    post_bill(method="ownership_share")
    assert Invoice.objects.get().unit == unit


def test_utilities_go_to_the_owner_without_a_tenant(post_bill, unit):
    unit.update_fields(tenant_member=None)
    post_bill()
    assert Invoice.objects.get().billing_account.payer_member == unit.owner_member


def test_tenant_payment_for_water_never_settles_the_service_charge(post_bill, unit):
    create_invoice(unit, "75", "2026-12-01", kind="service")
    post_bill(amount="23")
    create_payment(unit, "100", account=create_account(unit, payer_role="tenant"))
    assert dict(Invoice.objects.values_list("kind", "paid_amount")) == {"utility": 23, "service": 0}


def test_payer_sees_the_figures_as_they_were_billed(post_bill, unit):
    post_bill(method="area")
    unit.update_fields(area_sqm=75)
    response = create_api_client(unit.tenant_member).get(f"/cost-shares?invoice={Invoice.objects.get().id}")
    [share] = response.json()["results"]
    assert (share["weight"], share["allocation"]["total_weight"]) == ("60", "60")


def test_cancelling_voids_the_invoices(owner_client, post_bill, unit):
    owner_client.post(f"/cost-allocations/{post_bill().json()['id']}/cancel", {"reason": "Wrong amount"})
    assert Invoice.objects.get().status == "void"
