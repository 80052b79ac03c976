import pytest
from django.db import transaction

from lintel.maintenance.choices import WorkOrderStatus
from lintel.portfolios.tests.factories import MembershipFactory
from tests.api_client import create_api_client, get_errors

ORDER_PATHS = [
    *("quote-requests", "quotes", "assign", "unassign", "start"),
    *("complete", "close", "reject", "cancel", "reopen"),
]
UNASSIGNED_TARGETS = {
    "quote-requests": "quoting",
    "quotes": "quoting",
    "assign": "approved",
    "start": "in_progress",
    "reject": "rejected",
}
JOB_TARGETS = {"unassign": "submitted", "complete": "done"}
ASSIGNED_TARGETS = {**JOB_TARGETS, "close": "closed", "reject": "rejected"}
# The resulting status by source status, role and path. Every other combination must be refused.
EXPECTED_TARGETS = {
    "submitted": {"staff": UNASSIGNED_TARGETS, "tenant": {"cancel": "rejected"}},
    "quoting": {
        "staff": UNASSIGNED_TARGETS,
        "coowner": {"approve": "approved", "decline": "quoting"},
        "tenant": {"cancel": "rejected"},
        "vendor": {"quotes": "quoting", "decline": "quoting"},
    },
    "approved": {
        "staff": {**ASSIGNED_TARGETS, "start": "in_progress"},
        "vendor": {**JOB_TARGETS, "start": "in_progress"},
    },
    "in_progress": {"staff": ASSIGNED_TARGETS, "vendor": JOB_TARGETS},
    "done": {"staff": {"close": "closed", "reopen": "in_progress"}, "tenant": {"reopen": "in_progress"}},
    "closed": {"staff": {"reopen": "in_progress"}},
    "rejected": {"staff": {"reopen": "submitted"}},
}


@pytest.mark.parametrize("status", WorkOrderStatus.values)
def test_only_listed_transitions_are_accepted(status, create_order, portfolio, tenant, vendor, other_vendor):
    order = create_order(status)
    urls = {path: f"/work-orders/{order.id}/{path}" for path in ORDER_PATHS}
    for quote in order.quotes.all():
        urls |= {path: f"/quotes/{quote.id}/{path}" for path in ("approve", "decline")}
    body = {"vendor_members": [other_vendor.id], "amount": "90", "cost": "90", "reason": "A reason"}
    team = [MembershipFactory(portfolio=portfolio, role=role) for role in ("staff", "coowner")]

    targets = {}
    for member in [*team, tenant, vendor]:
        client = create_api_client(member)
        body["vendor_member"] = vendor.id if member == vendor else other_vendor.id
        for path, url in urls.items():
            with transaction.atomic():
                status_code = client.post(url, body).status_code
                order.refresh_from_db()
                transaction.set_rollback(True)
            if status_code not in (403, 409) or order.status != status:
                targets.setdefault(member.role, {})[path] = order.status

    assert targets == EXPECTED_TARGETS[status]


def test_rejection_needs_reason(create_order, owner_client):
    response = owner_client.post(f"/work-orders/{create_order('submitted').id}/reject", {"reason": " "})

    assert get_errors(response) == [("reason", "blank")]


def test_detail_lists_allowed_actions_of_member(create_order, vendor_client):
    order = vendor_client.get(f"/work-orders/{create_order('approved').id}").json()

    assert order["allowed_actions"] == ["unassign", "start", "complete", "comment"]


def test_timeline_lists_every_step_with_its_actor(create_order, owner_client):
    timeline = owner_client.get(f"/work-orders/{create_order('closed').id}").json()["timeline"]

    assert [(event["action"], event["actor_name"], event["amount"]) for event in timeline] == [
        ("submit", "Nadia Karim", None),
        ("submit_quote", "Olivia Owner", "140.00"),
        ("approve_quote", "Olivia Owner", "140.00"),
        ("start", "Brook Plumbing", None),
        ("complete", "Brook Plumbing", None),
        ("close", "Olivia Owner", "150.00"),
    ]
