from decimal import Decimal

from lintel.associations.services.budgets import create_budget
from lintel.associations.services.cost_allocations import allocate_cost
from tests.permission_matrix import COOWNER, MANAGERS, TEAM, TENANT, Call, Scope, register_case

FINANCE_READERS = MANAGERS | COOWNER


def build_budget_fields(scenario):
    return {
        "start_date": scenario.property.get_today().replace(day=1),
        "operating_amount": Decimal(1200),
        "sinking_amount": Decimal(0),
        "method": "equal",
        "frequency": "yearly",
    }


def build_bill_fields(scenario):
    return {
        "kind": "utility",
        "description": "Water",
        "amount": Decimal(30),
        "method": "equal",
        "due_date": scenario.property.get_today(),
    }


def create_bill(scenario):
    return allocate_cost(
        scenario.owner, property=scenario.property, units=[scenario.unit], **build_bill_fields(scenario)
    )


@register_case("POST /budgets", MANAGERS, Scope.PROPERTY)
@register_case("POST /budgets/preview", MANAGERS, Scope.PROPERTY)
def add_budget(scenario):
    return Call(body={"property": scenario.property.id, **build_budget_fields(scenario)})


@register_case("GET /budgets/{pk}", TEAM, Scope.PROPERTY)
@register_case("POST /budgets/{pk}/end", MANAGERS, Scope.PROPERTY)
@register_case("GET /budgets/{pk}/actuals", FINANCE_READERS, Scope.PROPERTY)
@register_case("GET /budgets/{pk}/statement", FINANCE_READERS, Scope.PROPERTY)
@register_case("GET /budgets/{pk}/statement.pdf", FINANCE_READERS, Scope.PROPERTY)
@register_case("GET /budgets/{pk}/statement.csv", FINANCE_READERS, Scope.PROPERTY)
def access_budget(scenario):
    budget = create_budget(scenario.owner, property=scenario.property, **build_budget_fields(scenario))
    return Call(budget.id, {"end_date": budget.start_date})


@register_case("GET /budgets", TEAM, Scope.PROPERTY)
def list_budgets(scenario):
    return Call(marker=access_budget(scenario).pk)


@register_case("POST /cost-allocations", MANAGERS, Scope.PROPERTY)
@register_case("POST /cost-allocations/preview", MANAGERS, Scope.PROPERTY)
def split_bill(scenario):
    return Call(body={"property": scenario.property.id, **build_bill_fields(scenario)})


@register_case("GET /cost-allocations", TEAM, Scope.PROPERTY)
@register_case("GET /cost-allocations/{pk}", TEAM, Scope.PROPERTY)
@register_case("POST /cost-allocations/{pk}/cancel", MANAGERS, Scope.PROPERTY)
def access_bill(scenario):
    allocation = create_bill(scenario)
    return Call(allocation.id, {"reason": "Wrong amount"}, marker=allocation.id)


@register_case("GET /cost-shares", TEAM | TENANT)
def list_shares(scenario):
    return Call(marker=create_bill(scenario).id)


@register_case("GET /funds/{pk}", FINANCE_READERS, Scope.PROPERTY)
@register_case("PUT /funds/{pk}", MANAGERS, Scope.PROPERTY)
@register_case("GET /funds/{pk}/recent-movements", FINANCE_READERS, Scope.PROPERTY)
@register_case("GET /funds/{pk}/statement", FINANCE_READERS, Scope.PROPERTY)
@register_case("GET /funds/{pk}/statement.pdf", FINANCE_READERS, Scope.PROPERTY)
@register_case("GET /funds/{pk}/statement.csv", FINANCE_READERS, Scope.PROPERTY)
def access_fund(scenario):
    today = scenario.property.get_today()
    body = {"opening_amount": "100", "opening_date": today}
    return Call(scenario.property.id, body, {"start_date": today, "end_date": today})


@register_case("POST /properties/{pk}/unit-shares", MANAGERS, Scope.PROPERTY)
def set_shares(scenario):
    share = {"unit": scenario.unit.id, "area_sqm": "60", "ownership_share": None}
    return Call(scenario.property.id, {"shares": [share]})
