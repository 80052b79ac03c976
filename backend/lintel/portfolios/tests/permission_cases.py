from tests.permission_matrix import MANAGERS, STAFF, USER_ENDPOINTS, Call, Scope, register_case

USER_ENDPOINTS.update({"GET /memberships", "POST /portfolios"})


@register_case("GET /members", MANAGERS | STAFF)
@register_case("GET /members/{pk}", MANAGERS | STAFF)
def read_member(scenario):
    return Call(scenario.tenant.id, marker=scenario.tenant.id)


@register_case("POST /members", MANAGERS | STAFF, Scope.NONE)
def add_member(scenario):
    return Call(body={"display_name": "Mei Lin", "role": "tenant"})
