from lintel.assistant.services.conversation import ask_question
from lintel.billing.tests.factories import create_invoice
from tests.permission_matrix import COOWNER, MANAGERS, TEAM, Call, Scope, register_case

USERS = MANAGERS | COOWNER


@register_case("POST /assistant/messages", USERS, Scope.PROPERTY)
def ask_for_overdue_units(scenario):
    create_invoice(scenario.unit, "123.45", "2026-03-01")
    return Call(body={"text": "Which units are overdue?"}, marker=scenario.unit.id)


@register_case("GET /assistant/messages", USERS, Scope.MEMBER)
def read_history(scenario):
    return Call(marker=ask_question(scenario.member, text="Which units are vacant?").id)


@register_case("GET /assistant/messages/{pk}/records", USERS, Scope.MEMBER)
def read_records(scenario):
    return Call(ask_question(scenario.member, text="Which units are vacant?").id)


@register_case("DELETE /assistant/messages", USERS, Scope.NONE)
@register_case("GET /assistant/suggestions", USERS, Scope.NONE)
def call_without_records(scenario):
    return Call()


@register_case("GET /properties/{pk}/market-rent", TEAM, Scope.PROPERTY)
@register_case("PUT /properties/{pk}/market-rent", MANAGERS, Scope.PROPERTY)
def access_market_rent(scenario):
    return Call(scenario.property.id, {"amount": "18.50"})


@register_case("GET /properties/{pk}/performance-report", USERS, Scope.PROPERTY)
@register_case("GET /properties/{pk}/performance-report.pdf", USERS, Scope.PROPERTY)
def read_performance_report(scenario):
    return Call(scenario.property.id, query={"start_date": "2026-01-01", "end_date": "2026-12-31"})
