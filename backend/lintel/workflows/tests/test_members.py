from functools import partial

import pytest

from lintel.billing.tests.factories import create_invoice
from lintel.portfolios.models import Membership
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import PropertyFactory, UnitFactory, create_limited_member
from tests.api_client import create_api_client, get_errors, get_result_values
from tests.concurrency import run_concurrently


@pytest.fixture
def staff(portfolio):
    return MembershipFactory(portfolio=portfolio, role="staff", display_name="Sam")


@pytest.fixture
def unit(portfolio):
    return UnitFactory(property__portfolio=portfolio, tenant_member=MembershipFactory(portfolio=portfolio))


def test_removal_takes_effect_on_the_next_request(owner_client, staff):
    staff_client = create_api_client(staff)
    owner_client.delete(f"/members/{staff.id}")

    assert staff_client.get("/properties").status_code == 403


def test_removed_tenant_loses_access_but_stays_on_the_unit(owner_client, unit):
    tenant_client = create_api_client(unit.tenant_member)
    owner_client.delete(f"/members/{unit.tenant_member_id}")

    assert tenant_client.get("/invoices").status_code == 403
    assert owner_client.get(f"/members/{unit.tenant_member_id}").json()["units"][0]["id"] == str(unit.id)


def test_withdrawn_permission_takes_effect(owner_client, staff):
    owner_client.patch(f"/members/{staff.id}", {"permissions": ["view_properties"]})

    assert create_api_client(staff).get("/invoices").status_code == 403


def test_property_limit_hides_other_properties(owner_client, staff):
    property, _ = PropertyFactory.create_batch(2, portfolio=staff.portfolio)
    owner_client.patch(f"/members/{staff.id}", {"properties": [property.id]})

    assert get_result_values(create_api_client(staff).get("/properties"), "id") == [str(property.id)]


@pytest.mark.parametrize("permissions", [["record_payments"], ["view_maintenance", "manage_maintenance"]])
def test_permission_needs_its_prerequisites(owner_client, staff, permissions):
    response = owner_client.patch(f"/members/{staff.id}", {"permissions": permissions})

    assert get_errors(response) == [("permissions", "missing_prerequisite")]


def test_tenant_cannot_hold_team_permissions(owner_client, unit):
    response = owner_client.patch(f"/members/{unit.tenant_member_id}", {"permissions": ["view_billing"]})

    assert get_errors(response) == [("permissions", "wrong_role")]


@pytest.mark.parametrize(
    "changes", [{"role": "owner"}, {"permissions": ["manage_portfolio"]}, {"properties": None}]
)
def test_member_cannot_extend_their_own_access(portfolio, changes):
    manager = create_limited_member(PropertyFactory(portfolio=portfolio), "manager")

    assert create_api_client(manager).patch(f"/members/{manager.id}", changes).status_code == 403


@pytest.mark.parametrize(("role", "expected_status"), [("tenant", 201), ("staff", 403)])
def test_staff_add_contacts_but_no_team_members(staff, role, expected_status):
    response = create_api_client(staff).post("/members", {"display_name": "Mei", "role": role})

    assert response.status_code == expected_status


def test_manager_cannot_remove_an_owner(owner):
    manager = MembershipFactory(portfolio=owner.portfolio, role="manager")

    assert create_api_client(manager).delete(f"/members/{owner.id}").status_code == 403


@pytest.mark.parametrize(
    ("method", "path"), [("patch", "members"), ("delete", "members"), ("delete", "memberships")]
)
def test_last_owner_with_a_login_cannot_be_demoted_or_leave(owner, owner_client, method, path):
    MembershipFactory(portfolio=owner.portfolio, role="owner", user=None)

    response = getattr(owner_client, method)(f"/{path}/{owner.id}", {"role": "manager"})

    assert get_errors(response) == [(None, "last_owner")]


@pytest.mark.django_db(transaction=True)
def test_owners_who_leave_concurrently_keep_one_owner(owner):
    owners = [owner, MembershipFactory(portfolio=owner.portfolio, role="owner")]

    run_concurrently([partial(create_api_client(row).delete, f"/memberships/{row.id}") for row in owners])

    assert Membership.objects.filter_active().count() == 1


def test_user_cannot_end_the_membership_of_another_user(owner_client, staff):
    assert owner_client.delete(f"/memberships/{staff.id}").status_code == 403


def test_transfer_makes_the_former_owner_a_manager(owner_client, staff):
    owner_client.post(f"/members/{staff.id}/ownership")

    assert dict(Membership.objects.values_list("display_name", "role")) == {
        "Olivia Owner": "manager",
        "Sam": "owner",
    }


@pytest.mark.parametrize(("role", "field"), [("tenant", "tenant_name"), ("unit_owner", "owner_name")])
def test_new_member_is_assigned_to_the_unit(owner_client, unit, role, field):
    owner_client.post("/members", {"display_name": "Mei Lin", "role": role, "unit": unit.id})

    assert owner_client.get(f"/units/{unit.id}").json()[field] == "Mei Lin"


def test_renamed_payer_is_found_in_billing(owner_client, unit):
    invoice = create_invoice(unit)
    owner_client.patch(f"/members/{unit.tenant_member_id}", {"display_name": "Zoë Quinn"})

    assert get_result_values(owner_client.get("/invoices?search=zoe"), "id") == [str(invoice.id)]


def test_unit_is_found_by_its_renamed_tenant(owner_client, unit):
    owner_client.patch(f"/members/{unit.tenant_member_id}", {"display_name": "Zoë Quinn"})

    assert get_result_values(owner_client.get("/units?search=zoe"), "id") == [str(unit.id)]


@pytest.mark.parametrize("path", ["/members", "/activity"])
def test_list_query_count_is_constant(owner_client, portfolio, django_assert_num_queries, path):
    for unit in UnitFactory.create_batch(3, property__portfolio=portfolio):
        owner_client.post("/members", {"display_name": "Mei Lin", "role": "tenant", "unit": unit.id})

    with django_assert_num_queries(3):
        owner_client.get(path)


def test_removed_buyer_with_an_open_plan_can_be_invited_again(owner_client, portfolio, unit):
    buyer = MembershipFactory(portfolio=portfolio, role="unit_owner")
    stages = [{"name": "Booking", "percent": "100"}]
    owner_client.post(
        "/payment-plans", {"unit": unit.id, "buyer_member": buyer.id, "total_price": "1000", "stages": stages}
    )

    owner_client.delete(f"/members/{buyer.id}")

    assert "invitation_token" in owner_client.post(f"/members/{buyer.id}/invitation").json()
