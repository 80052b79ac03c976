from lintel.maintenance.tests.factories import create_order
from tests.permission_matrix import (
    COOWNER,
    MANAGERS,
    RESIDENTS,
    STAFF,
    TEAM,
    TENANT,
    VENDOR,
    Call,
    register_case,
)

MAINTAINERS = MANAGERS | STAFF
APPROVERS = MANAGERS | COOWNER
PARTICIPANTS = TEAM | TENANT | VENDOR


def create_scenario_order(scenario, status):
    return create_order(scenario.unit, scenario.owner, scenario.vendor, status)


@register_case("GET /work-orders", PARTICIPANTS)
@register_case("GET /work-orders/{pk}", PARTICIPANTS)
def read_order(scenario):
    order = create_scenario_order(scenario, "approved")
    return Call(order.id, marker=order.id)


@register_case("GET /work-orders/counts", PARTICIPANTS)
def count_orders(scenario):
    create_scenario_order(scenario, "approved")
    return Call(query={"unit": scenario.unit.id}, marker='"active_count":1')


@register_case("POST /work-orders", MAINTAINERS | RESIDENTS)
def submit_order(scenario):
    return Call(body={"unit": scenario.unit.id, "category": "plumbing", "description": "The tap drips."})


@register_case("POST /work-orders/{pk}/quote-requests", MAINTAINERS)
@register_case("POST /work-orders/{pk}/assign", MAINTAINERS)
def choose_vendor(scenario):
    body = {"vendor_member": scenario.vendor.id, "vendor_members": [scenario.vendor.id]}
    return Call(create_scenario_order(scenario, "submitted").id, body)


@register_case("POST /work-orders/{pk}/quotes", MAINTAINERS | VENDOR)
@register_case("POST /work-orders/{pk}/cancel", TENANT)
def change_quoting_order(scenario):
    body = {"vendor_member": scenario.vendor.id, "amount": "120", "reason": "It stopped."}
    return Call(create_scenario_order(scenario, "quoting").id, body)


@register_case("POST /quotes/{pk}/approve", APPROVERS)
@register_case("POST /quotes/{pk}/decline", APPROVERS | VENDOR)
def answer_quote(scenario):
    return Call(create_scenario_order(scenario, "quoting").quotes.get().id)


@register_case("PATCH /work-orders/{pk}", MAINTAINERS)
@register_case("POST /work-orders/{pk}/unassign", MAINTAINERS | VENDOR)
@register_case("POST /work-orders/{pk}/start", MAINTAINERS | VENDOR)
@register_case("POST /work-orders/{pk}/complete", MAINTAINERS | VENDOR)
@register_case("POST /work-orders/{pk}/close", MAINTAINERS)
@register_case("POST /work-orders/{pk}/reject", MAINTAINERS)
@register_case("POST /work-orders/{pk}/comments", PARTICIPANTS)
def change_approved_order(scenario):
    body = {"sla_hours": 8, "reason": "Duplicate", "cost": "150", "text": "Any news?"}
    return Call(create_scenario_order(scenario, "approved").id, body)


@register_case("POST /work-orders/{pk}/reopen", MAINTAINERS | TENANT)
def reopen_order(scenario):
    return Call(create_scenario_order(scenario, "done").id, {"reason": "It still drips."})
