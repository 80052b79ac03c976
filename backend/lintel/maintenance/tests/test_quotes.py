from decimal import Decimal
from functools import partial

import pytest
from django.utils import timezone

from lintel.maintenance.services.vendors import request_quotes, submit_quote
from lintel.portfolios.tests.factories import MembershipFactory
from tests.api_client import create_api_client, get_errors, get_result_values
from tests.concurrency import run_concurrently


@pytest.fixture
def order(create_order):
    return create_order("quoting")


@pytest.fixture
def quote(order):
    return order.quotes.get()


def list_quotes(response):
    return [(quote["vendor_name"], quote["amount"], quote["status"]) for quote in response.json()["quotes"]]


def test_quote_request_keeps_pending_quote(order, owner_client, vendor, other_vendor):
    body = {"vendor_members": [vendor.id, other_vendor.id]}

    response = owner_client.post(f"/work-orders/{order.id}/quote-requests", body)

    assert list_quotes(response) == [
        ("Brook Plumbing", "140.00", "pending"),
        ("City Drains", None, "requested"),
    ]


def test_quote_request_refuses_member_who_is_not_vendor(order, owner_client, tenant):
    response = owner_client.post(f"/work-orders/{order.id}/quote-requests", {"vendor_members": [tenant.id]})

    assert get_errors(response) == [("vendor_members", "invalid_role")]


def test_team_enters_quote_for_vendor_without_login(order, owner_client, portfolio):
    vendor = MembershipFactory(portfolio=portfolio, role="vendor", user=None, display_name="Pat Byrne")

    response = owner_client.post(
        f"/work-orders/{order.id}/quotes", {"vendor_member": vendor.id, "amount": "95"}
    )

    assert list_quotes(response)[0] == ("Pat Byrne", "95.00", "pending")


def test_vendor_list_shows_status_of_own_quote(order, owner, other_vendor):
    request_quotes(owner, order.id, vendor_members=[other_vendor])

    response = create_api_client(other_vendor).get("/work-orders")

    assert get_result_values(response, "own_quote_status") == ["requested"]


def test_revision_keeps_earlier_amount_in_timeline(order, vendor_client):
    response = vendor_client.post(f"/work-orders/{order.id}/quotes", {"amount": "120"})

    assert [event["amount"] for event in response.json()["timeline"]] == ["140.00", "120.00"]


def test_declined_quote_can_be_revised(order, quote, owner_client, vendor_client):
    owner_client.post(f"/quotes/{quote.id}/decline", {"reason": "Too high"})

    response = vendor_client.post(f"/work-orders/{order.id}/quotes", {"amount": "120"})

    assert list_quotes(response) == [("Brook Plumbing", "120.00", "pending")]


def test_quote_refuses_excess_decimal_places(order, vendor_client):
    response = vendor_client.post(f"/work-orders/{order.id}/quotes", {"amount": "120.005"})

    assert get_errors(response) == [("amount", "max_decimal_places")]


def test_approval_declines_other_quotes(order, quote, owner, owner_client, other_vendor):
    submit_quote(owner, order.id, vendor_member=other_vendor, amount=Decimal(185))

    response = owner_client.post(f"/quotes/{quote.id}/approve")

    assert list_quotes(response) == [
        ("Brook Plumbing", "140.00", "approved"),
        ("City Drains", "185.00", "declined"),
    ]


def test_approval_refuses_amount_revised_since_it_was_read(order, quote, owner_client, vendor):
    submit_quote(vendor, order.id, amount=Decimal(400))

    response = owner_client.post(f"/quotes/{quote.id}/approve", {"expected_amount": "140.00"})

    assert get_errors(response) == [(None, "quote_changed")]


def test_approval_refuses_removed_vendor(quote, owner_client, vendor):
    vendor.update_fields(removed_at=timezone.now())

    assert get_errors(owner_client.post(f"/quotes/{quote.id}/approve")) == [(None, "vendor_removed")]


def test_assignment_cannot_bypass_approval(order, owner_client, vendor):
    response = owner_client.post(f"/work-orders/{order.id}/assign", {"vendor_member": vendor.id})

    assert get_errors(response) == [("vendor_member", "quote_pending")]


def test_quote_locks_property_currency(order, owner_client):
    response = owner_client.patch(f"/properties/{order.property_id}", {"currency": "JPY"})

    assert get_errors(response) == [("currency", "currency_locked")]


@pytest.mark.django_db(transaction=True)
def test_concurrent_approvals_of_different_quotes_approve_one(order, quote, owner, other_vendor):
    other_quote = submit_quote(owner, order.id, vendor_member=other_vendor, amount=Decimal(185))
    coowner = MembershipFactory(portfolio=owner.portfolio, role="coowner")

    responses = run_concurrently(
        [
            partial(create_api_client(owner).post, f"/quotes/{quote.id}/approve"),
            partial(create_api_client(coowner).post, f"/quotes/{other_quote.id}/approve"),
        ]
    )

    order.refresh_from_db()
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert order.quotes.get(status="approved").vendor_member == order.vendor_member
