from decimal import Decimal

import pytest

from lintel.core.stored_text import render_text
from lintel.documents.tests.factories import upload_photo
from lintel.maintenance.services.comments import add_comment
from lintel.maintenance.services.vendors import approve_quote, request_quotes, submit_quote
from lintel.maintenance.services.work_orders import close_work_order
from lintel.maintenance.tests.factories import submit_order
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import PropertyFactory, create_limited_member
from tests.api_client import create_api_client, get_errors, get_result_values


def get_detail(member, order):
    return create_api_client(member).get(f"/work-orders/{order.id}")


def list_notification_titles(member):
    return [render_text(notification.title) for notification in member.notifications.order_by("id")]


def test_tenant_sees_no_prices(unit, owner, tenant, vendor):
    order = submit_order(unit)
    amount = Decimal("8641.25")
    approve_quote(
        owner, submit_quote(owner, order.id, vendor_member=vendor, amount=amount, note="8641.25 net")
    )
    close_work_order(owner, order.id, cost=amount, note="Paid 8641.25")

    response = get_detail(tenant, order)

    assert response.json()["status"] == "closed"
    assert "8641.25" not in response.text


def test_vendor_sees_nothing_of_competitor(create_order, owner, vendor, other_vendor):
    order = create_order("quoting")
    request_quotes(owner, order.id, vendor_members=[vendor, other_vendor])
    add_comment(vendor, order.id, text="Brook can come today.")

    response = get_detail(other_vendor, order)

    assert [quote["vendor_name"] for quote in response.json()["quotes"]] == ["City Drains"]
    assert "Brook" not in response.text


@pytest.mark.parametrize(
    ("status", "expected_values"),
    [("quoting", [None] * 4), ("approved", ["14 Mill Lane", "3B", "Code 4471", "+447700900123"])],
)
def test_vendor_sees_address_only_once_assigned(status, expected_values, create_order, vendor):
    detail = get_detail(vendor, create_order(status, access_notes="Code 4471")).json()

    fields = ["address_text", "unit_label", "access_notes", "resident_phone"]
    assert [detail[field] for field in fields] == expected_values


def test_unassigned_vendor_cannot_search_by_resident(create_order, vendor_client):
    create_order("quoting")
    create_order("approved")

    assert get_result_values(vendor_client.get("/work-orders?search=nadia"), "status") == ["approved"]


def test_next_tenant_cannot_see_earlier_request(create_order, unit, portfolio):
    order = create_order("closed")
    unit.update_fields(tenant_member=MembershipFactory(portfolio=portfolio))

    assert get_detail(unit.tenant_member, order).status_code == 403


@pytest.mark.parametrize(("is_shared", "expected_status_code"), [(True, 200), (False, 403)])
def test_team_chooses_whether_tenant_sees_its_order(is_shared, expected_status_code, unit, owner, tenant):
    order = submit_order(unit, owner, is_shared_with_resident=is_shared)

    assert get_detail(tenant, order).status_code == expected_status_code


@pytest.mark.parametrize(
    ("is_approved", "expected_names"),
    [
        (False, ["Olivia Owner", "Nadia Karim", "Brook Plumbing", "City Drains"]),
        (True, ["Olivia Owner", "Nadia Karim", "Brook Plumbing"]),
    ],
)
def test_photo_is_private_to_members_who_see_order(
    is_approved, expected_names, create_order, portfolio, owner, tenant, vendor, other_vendor
):
    photo = upload_photo(tenant)
    order = create_order("quoting", photos=[photo])
    request_quotes(owner, order.id, vendor_members=[other_vendor])
    if is_approved:
        approve_quote(owner, order.quotes.get(vendor_member=vendor))
    unrelated_members = [
        MembershipFactory(portfolio=portfolio),
        MembershipFactory(portfolio=portfolio, role="vendor"),
        create_limited_member(PropertyFactory(portfolio=portfolio)),
    ]
    members = [owner, tenant, vendor, other_vendor, *unrelated_members]

    for url in (f"/media/{photo.id}", f"/work-orders/{order.id}"):
        readers = [member for member in members if create_api_client(member).get(url).status_code == 200]
        assert [member.display_name for member in readers] == expected_names


@pytest.mark.parametrize(
    ("audience", "expected_roles"),
    [("", ["owner"]), ("vendors", ["owner", "vendor"]), ("shared", ["owner", "tenant", "vendor"])],
)
def test_team_comment_reaches_its_audience(audience, expected_roles, create_order, owner, tenant, vendor):
    order = create_order("approved")

    add_comment(owner, order.id, text="Come at noon", audience=audience)

    readers = [member for member in (owner, tenant, vendor) if "at noon" in get_detail(member, order).text]
    assert [member.role for member in readers] == expected_roles


def test_unassigned_vendor_cannot_write_to_tenant(create_order, vendor_client):
    url = f"/work-orders/{create_order('quoting').id}/comments"

    response = vendor_client.post(url, {"text": "Hello", "audience": "shared"})

    assert get_errors(response) == [("audience", "invalid_choice")]


def test_each_party_is_notified_of_what_concerns_them(unit, portfolio, owner, tenant, vendor, other_vendor):
    coowner = MembershipFactory(portfolio=portfolio, role="coowner")
    order = submit_order(unit)
    request_quotes(owner, order.id, vendor_members=[vendor, other_vendor])
    approve_quote(owner, submit_quote(vendor, order.id, amount=Decimal(140)))
    add_comment(owner, order.id, text="Internal note")

    titles = [list_notification_titles(member) for member in (owner, coowner, tenant, vendor, other_vendor)]

    assert titles == [
        ["Request submitted", "Quote received from Brook Plumbing"],
        ["Quote received from Brook Plumbing"],
        ["Quotes requested", "Quote from Brook Plumbing approved"],
        ["Quotes requested", "Quote from Brook Plumbing approved"],
        ["Quotes requested", "You are no longer needed for this job"],
    ]
