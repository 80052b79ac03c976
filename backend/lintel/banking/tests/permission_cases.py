from uuid import uuid4

from lintel.banking.services.review import ignore_line
from lintel.banking.tests.factories import build_row, build_statement, import_line
from lintel.billing.tests.factories import create_account
from lintel.core.tests.files import build_upload
from tests.permission_matrix import MANAGERS, Call, Scope, register_case


def create_line(scenario, amount=1000):
    return import_line(
        scenario.owner, amount=amount, date=scenario.property.get_today(), identifier=uuid4().hex
    )


@register_case("POST /bank-imports", MANAGERS, Scope.NONE_UNLIMITED)
@register_case("POST /bank-imports/preview", MANAGERS, Scope.NONE_UNLIMITED)
def upload_statement(scenario):
    return Call(body={"file": build_upload(build_statement(build_row("Rent")))}, format="multipart")


@register_case("GET /bank-imports", MANAGERS, Scope.ALL_PROPERTIES)
@register_case("GET /bank-imports/{pk}", MANAGERS, Scope.ALL_PROPERTIES)
@register_case("POST /bank-imports/{pk}/ignore-debits", MANAGERS, Scope.ALL_PROPERTIES)
def access_import(scenario):
    import_id = create_line(scenario).bank_import_id
    return Call(import_id, marker=import_id, format="multipart")


@register_case("GET /bank-imports/{pk}/likely-matches", MANAGERS, Scope.ALL_PROPERTIES)
@register_case("POST /bank-imports/{pk}/likely-matches", MANAGERS, Scope.ALL_PROPERTIES)
def access_likely_matches(scenario):
    line = create_line(scenario)
    return Call(line.bank_import_id, {"lines": [line.id]})


@register_case("GET /bank-lines", MANAGERS, Scope.ALL_PROPERTIES)
@register_case("GET /bank-lines/{pk}", MANAGERS, Scope.ALL_PROPERTIES)
@register_case("POST /bank-lines/{pk}/ignore", MANAGERS, Scope.ALL_PROPERTIES)
def access_line(scenario):
    line = create_line(scenario)
    return Call(line.id, marker=line.id)


@register_case("POST /bank-lines/{pk}/match", MANAGERS, Scope.ALL_PROPERTIES)
def match_line(scenario):
    part = {"billing_account": create_account(scenario.unit).id, "amount": "1000"}
    return Call(create_line(scenario).id, {"parts": [part]})


@register_case("POST /bank-lines/{pk}/expense", MANAGERS, Scope.ALL_PROPERTIES)
def book_line(scenario):
    return Call(create_line(scenario, -20).id, {"property": scenario.property.id, "category": "bank_fees"})


@register_case("POST /bank-lines/{pk}/undo", MANAGERS, Scope.ALL_PROPERTIES)
def reopen_line(scenario):
    line = create_line(scenario)
    ignore_line(scenario.owner, line)
    return Call(line.id)
