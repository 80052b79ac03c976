from lintel.billing.tests.factories import create_account, create_invoice, create_payment, create_schedule
from lintel.ledger.tests.factories import create_expense
from tests.permission_matrix import COOWNER, MANAGERS, TEAM, TENANT, Call, Scope, register_case

PERIOD = {"start_date": "2026-01-01", "end_date": "2026-12-31"}


@register_case("GET /dashboard", TEAM, Scope.NONE)
def read_dashboard(scenario):
    return Call()


@register_case("GET /properties/{pk}/overview", TEAM, Scope.PROPERTY)
@register_case("GET /properties/{pk}/unit-grid", TEAM, Scope.PROPERTY)
def read_property_overview(scenario):
    return Call(scenario.property.id)


@register_case("GET /reports/profit-and-loss", MANAGERS | COOWNER, Scope.PROPERTY)
@register_case("GET /reports/ledger", MANAGERS | COOWNER, Scope.PROPERTY)
@register_case("GET /reports/ledger.csv", MANAGERS | COOWNER, Scope.PROPERTY)
@register_case("GET /reports/statement", MANAGERS | COOWNER, Scope.PROPERTY)
def read_ledger(scenario):
    create_expense(scenario.property, "123.45", "2026-03-01")
    return Call(query={**PERIOD, "property": scenario.property.id}, marker="123.45")


@register_case("GET /reports/arrears", TEAM, Scope.PROPERTY)
@register_case("GET /reports/arrears/payers", TEAM, Scope.PROPERTY)
@register_case("GET /reports/arrears.csv", TEAM, Scope.PROPERTY)
@register_case("GET /reports/collections", TEAM, Scope.PROPERTY)
def read_receivables(scenario):
    create_invoice(scenario.unit, "123.45", "2026-03-01")
    return Call(query={**PERIOD, "property": scenario.property.id}, marker="123.45")


@register_case("GET /reports/rent-roll", TEAM, Scope.PROPERTY)
@register_case("GET /reports/rent-roll/units", TEAM, Scope.PROPERTY)
@register_case("GET /reports/rent-roll.csv", TEAM, Scope.PROPERTY)
def read_rent_roll(scenario):
    create_schedule(scenario.unit, "123.45")
    return Call(query={"unit": scenario.unit.id}, marker="123.45")


@register_case("GET /reports/deposits", TEAM, Scope.PROPERTY)
@register_case("GET /reports/deposits/payers", TEAM, Scope.PROPERTY)
def read_deposits(scenario):
    create_invoice(scenario.unit, kind="deposit")
    create_payment(scenario.unit, "123.45")
    return Call(query={"property": scenario.property.id}, marker="123.45")


@register_case("GET /billing-accounts/{pk}/statement", TEAM | TENANT)
@register_case("GET /billing-accounts/{pk}/statement.csv", TEAM | TENANT)
def read_statement(scenario):
    return Call(create_account(scenario.unit).id, query=PERIOD)


@register_case("GET /search", TEAM, Scope.PROPERTY)
def search_records(scenario):
    create_invoice(scenario.unit)
    return Call(query={"query": scenario.property.name}, marker=scenario.property.name)
