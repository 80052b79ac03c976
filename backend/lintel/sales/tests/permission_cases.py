from uuid import uuid4

from lintel.sales.services.milestones import create_milestone
from lintel.sales.services.templates import create_template
from lintel.sales.tests.factories import create_sale, pay_plan
from tests.permission_matrix import MANAGERS, TEAM, UNIT_OWNER, Call, Scope, register_case

STAGES = [{"name": "Booking", "percent": 100}]


def create_scenario_sale(scenario):
    return create_sale(scenario.owner, scenario.unit, scenario.unit_owner)


@register_case("GET /payment-plans", TEAM | UNIT_OWNER)
@register_case("GET /payment-plans/{pk}", TEAM | UNIT_OWNER)
@register_case("PUT /payment-plans/{pk}", MANAGERS)
@register_case("POST /payment-plans/{pk}/confirm", MANAGERS)
@register_case("POST /payment-plans/{pk}/cancel", MANAGERS)
def access_plan(scenario):
    plan = create_scenario_sale(scenario)
    return Call(plan.id, {"stages": STAGES, "kept_amount": "0", "reason": "Withdrawn"}, marker=plan.id)


@register_case("POST /payment-plans/{pk}/handover", MANAGERS)
def hand_over_unit(scenario):
    plan = create_scenario_sale(scenario)
    pay_plan(plan, "300000")
    return Call(plan.id)


@register_case("POST /payment-plans", MANAGERS)
def sell_unit(scenario):
    parties = {"unit": scenario.unit.id, "buyer_member": scenario.unit_owner.id}
    return Call(body={**parties, "total_price": "1000", "stages": STAGES})


@register_case("GET /payment-plans/summary", TEAM, Scope.PROPERTY)
def read_summary(scenario):
    create_scenario_sale(scenario)
    return Call(query={"property": scenario.property.id}, marker="300000.00")


@register_case("POST /milestones", MANAGERS, Scope.PROPERTY)
def add_milestone(scenario):
    return Call(body={"property": scenario.property.id, "name": "Roof"})


@register_case("GET /milestones", TEAM, Scope.PROPERTY)
def list_milestones(scenario):
    return Call(marker=create_milestone(scenario.owner, property=scenario.property, name="Roof").id)


@register_case("PATCH /milestones/{pk}", MANAGERS, Scope.PROPERTY)
@register_case("DELETE /milestones/{pk}", MANAGERS, Scope.PROPERTY)
@register_case("POST /milestones/{pk}/complete", MANAGERS, Scope.PROPERTY)
def change_milestone(scenario):
    return Call(create_milestone(scenario.owner, property=scenario.property, name="Roof").id, {"name": "Top"})


@register_case("POST /plan-templates", MANAGERS)
def save_template(scenario):
    return Call(body={"name": "Standard", "payment_plan": create_scenario_sale(scenario).id})


def create_scenario_template(scenario):
    return create_template(scenario.owner, name=uuid4().hex, payment_plan=create_scenario_sale(scenario))


@register_case("GET /plan-templates", TEAM, Scope.PORTFOLIO)
def list_templates(scenario):
    return Call(marker=create_scenario_template(scenario).id)


@register_case("DELETE /plan-templates/{pk}", MANAGERS, Scope.PORTFOLIO)
def delete_template(scenario):
    return Call(create_scenario_template(scenario).id)
