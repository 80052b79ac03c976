from datetime import timedelta

from lintel.leases.services.changes import end_lease
from lintel.leases.services.clauses import save_clause
from lintel.leases.tests.factories import create_active_lease, create_draft_lease
from tests.permission_matrix import MANAGERS, TEAM, TENANT, Call, Scope, register_case

CLAUSE_BODY = {"title": "Pets", "body": "One cat is allowed."}


def get_future_date(scenario, day_count):
    return scenario.property.get_today() + timedelta(days=day_count)


@register_case("GET /leases", TEAM | TENANT)
@register_case("GET /leases/{pk}", TEAM | TENANT)
def read_lease(scenario):
    lease = create_active_lease(scenario.unit)
    return Call(lease.id, marker=lease.id)


@register_case("GET /leases/{pk}/agreement", TEAM | TENANT)
def read_agreement(scenario):
    return Call(create_active_lease(scenario.unit).id)


@register_case("POST /leases", MANAGERS)
@register_case("POST /leases/regulation-warnings", MANAGERS)
@register_case("PUT /leases/{pk}", MANAGERS)
@register_case("DELETE /leases/{pk}", MANAGERS)
@register_case("POST /leases/{pk}/activate", MANAGERS)
@register_case("POST /leases/{pk}/activate/preview", MANAGERS)
def write_draft(scenario):
    parties = {"unit": scenario.unit.id, "tenant_member": scenario.tenant.id}
    return Call(create_draft_lease(scenario.unit).id, {**parties, "start_date": "2027-07-01", "rent": "900"})


@register_case("POST /leases/{pk}/rent", MANAGERS)
@register_case("POST /leases/{pk}/renew", MANAGERS)
@register_case("POST /leases/{pk}/end", MANAGERS)
@register_case("POST /leases/{pk}/end/preview", MANAGERS)
@register_case("POST /leases/{pk}/cancel", MANAGERS)
def change_lease(scenario):
    start_date = get_future_date(scenario, 40)
    lease = create_active_lease(scenario.unit, start_date=start_date, end_date=get_future_date(scenario, 200))
    return Call(
        lease.id, {"rent": "1030", "effective_date": start_date, "end_date": get_future_date(scenario, 300)}
    )


@register_case("POST /leases/{pk}/settlement", MANAGERS)
@register_case("POST /leases/{pk}/settlement/preview", MANAGERS)
def settle_deposit(scenario):
    lease = create_active_lease(scenario.unit)
    end_lease(scenario.owner, lease, end_date=lease.start_date)
    return Call(lease.id, {})


@register_case("GET /clauses", MANAGERS, Scope.PORTFOLIO)
def list_clauses(scenario):
    return Call(marker=save_clause(scenario.owner, **CLAUSE_BODY).id)


@register_case("POST /clauses", MANAGERS, Scope.NONE)
@register_case("POST /clauses/starter-set", MANAGERS, Scope.NONE)
@register_case("PUT /clauses/{pk}", MANAGERS, Scope.PORTFOLIO)
@register_case("DELETE /clauses/{pk}", MANAGERS, Scope.PORTFOLIO)
def write_clause(scenario):
    return Call(save_clause(scenario.owner, **CLAUSE_BODY).id, CLAUSE_BODY)
