from lintel.ledger.tests.factories import build_rate_file, create_expense, create_rate
from tests.permission_matrix import COOWNER, MANAGERS, OWNER, Call, Scope, register_case

READERS = MANAGERS | COOWNER


@register_case("GET /expenses", READERS, Scope.PROPERTY)
@register_case("GET /expenses/{pk}", READERS, Scope.PROPERTY)
def read_expense(scenario):
    expense = create_expense(scenario.property)
    return Call(expense.id, marker=expense.id)


@register_case("POST /expenses", MANAGERS, Scope.PROPERTY)
def record_expense(scenario):
    return Call(
        body={"property": scenario.property.id, "category": "insurance", "amount": "90", "date": "2026-01-05"}
    )


@register_case("POST /expenses/{pk}/reversal", MANAGERS, Scope.PROPERTY)
@register_case("DELETE /expenses/{pk}/recurrence", MANAGERS, Scope.PROPERTY)
def change_expense(scenario):
    return Call(create_expense(scenario.property, frequency="monthly").id, {"reason": "Mistake"})


@register_case("GET /exchange-rates", READERS, Scope.PORTFOLIO)
def list_rates(scenario):
    return Call(marker=create_rate(scenario.owner, "USD", "2026-01-05", "0.85").id)


@register_case("DELETE /exchange-rates/{pk}", MANAGERS, Scope.ALL_PROPERTIES)
def delete_rate(scenario):
    return Call(create_rate(scenario.owner, "USD", "2026-01-05", "0.85").id)


@register_case("POST /exchange-rates", MANAGERS, Scope.NONE_UNLIMITED)
def add_rate(scenario):
    return Call(body={"currency": "USD", "date": "2026-01-05", "rate": "0.85"})


@register_case("POST /exchange-rates/import", MANAGERS, Scope.NONE_UNLIMITED)
def import_rates(scenario):
    return Call(body={"file": build_rate_file(b"Date,USD\n2026-01-05,1.1750")}, format="multipart")


@register_case("GET /ledger/status", READERS, Scope.NONE)
def read_status(scenario):
    return Call()


@register_case("POST /ledger/closing", OWNER, Scope.NONE)
def close_books(scenario):
    return Call(body={"closed_through_date": "2025-12-31"})
