from decimal import Decimal
from functools import partial

import pytest

from lintel.ledger.models import LedgerEntry
from lintel.maintenance.selectors import list_vendor_spend
from lintel.maintenance.services.vendors import assign_vendor, unassign_vendor
from lintel.maintenance.services.work_orders import close_work_order, reopen_work_order
from tests.api_client import create_api_client
from tests.concurrency import run_concurrently


def list_ledger_amounts():
    return list(LedgerEntry.objects.order_by("id").values_list("amount", flat=True))


def test_closing_posts_one_expense(create_order, unit):
    order = create_order("closed")

    entries = LedgerEntry.objects.values_list("source_id", "unit_id", "account", "category", "amount")

    assert list(entries) == [(order.id, unit.id, "expense", "maintenance", 150)]


def test_closing_at_no_cost_posts_nothing(create_order, owner):
    close_work_order(owner, create_order("done").id, cost=Decimal(0))

    assert list_ledger_amounts() == []


@pytest.mark.django_db(transaction=True)
def test_closing_twice_posts_once(create_order, owner):
    url = f"/work-orders/{create_order('done').id}/close"

    run_concurrently([partial(create_api_client(owner).post, url, {"cost": "150"}) for _ in range(2)])

    assert list_ledger_amounts() == [150]


@pytest.mark.parametrize(("cost", "expected_amounts"), [(150, [150]), (180, [150, 30]), (100, [150, -50])])
def test_closing_after_reopening_posts_only_difference(cost, expected_amounts, create_order, owner):
    order = create_order("closed")
    reopen_work_order(owner, order.id, reason="It drips again.")

    close_work_order(owner, order.id, cost=Decimal(cost))

    assert list_ledger_amounts() == expected_amounts


def test_vendor_spend_stays_with_vendor_of_each_closing(create_order, owner, other_vendor):
    order = create_order("closed")
    reopen_work_order(owner, order.id, reason="It drips again.")
    unassign_vendor(owner, order.id, reason="Unavailable")
    assign_vendor(owner, order.id, vendor_member=other_vendor)
    close_work_order(owner, order.id, cost=Decimal(210))
    today = owner.portfolio.get_today()

    rows = list_vendor_spend(owner, today, today)

    assert [(row.vendor_name, row.amount) for row in rows] == [("Brook Plumbing", 150), ("City Drains", 60)]
