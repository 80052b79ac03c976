import pytest

from lintel.maintenance.services.vendors import request_quotes
from lintel.workflows.services.members import edit_member, leave_portfolio, remove_member
from tests.api_client import get_result_values


def get_assignment(order):
    order.refresh_from_db()
    return order.status, order.vendor_member


@pytest.mark.parametrize("status", ["quoting", "approved", "in_progress"])
def test_removing_the_only_vendor_returns_an_open_order_to_submitted(status, create_order, owner, vendor):
    order = create_order(status)

    remove_member(owner, vendor)

    assert get_assignment(order) == ("submitted", None)


@pytest.mark.parametrize("status", ["done", "closed"])
def test_finished_order_keeps_its_removed_vendor(status, create_order, owner, vendor):
    order = create_order(status)

    remove_member(owner, vendor)

    assert get_assignment(order) == (status, vendor)


def test_removal_declines_only_the_quote_of_that_vendor(create_order, owner, vendor, other_vendor):
    order = create_order("quoting")
    request_quotes(owner, order.id, vendor_members=[other_vendor])

    remove_member(owner, vendor)

    assert dict(order.quotes.values_list("vendor_member", "status")) == {
        vendor.id: "declined",
        other_vendor.id: "requested",
    }


def test_released_order_raises_an_alert(create_order, owner, owner_client, vendor):
    create_order("in_progress")

    remove_member(owner, vendor)

    assert get_result_values(owner_client.get("/alerts"), "type") == ["work_order_submitted"]


def test_timeline_tells_the_team_why_the_order_is_unassigned(create_order, owner, owner_client, vendor):
    order = create_order("approved")

    remove_member(owner, vendor)

    timeline = owner_client.get(f"/work-orders/{order.id}").json()["timeline"]
    assert timeline[-1]["note"] == "Brook Plumbing is no longer in this portfolio."


def test_team_is_notified_when_an_assigned_vendor_leaves(create_order, owner, vendor):
    create_order("approved")

    leave_portfolio(vendor)

    assert owner.notifications.latest("id").title["key"] == "work_order.unassigned"


def test_changing_the_role_of_a_vendor_unassigns_them(create_order, owner, vendor):
    order = create_order("approved")

    edit_member(owner, vendor, role="tenant")

    assert get_assignment(order) == ("submitted", None)


def test_reopened_order_does_not_return_to_a_removed_vendor(create_order, owner, tenant_client, vendor):
    order = create_order("done")
    remove_member(owner, vendor)

    tenant_client.post(f"/work-orders/{order.id}/reopen", {"reason": "It still drips."})

    assert get_assignment(order) == ("submitted", None)
