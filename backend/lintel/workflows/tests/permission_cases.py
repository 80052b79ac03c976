from lintel.portfolios.tests.factories import MembershipFactory
from tests.permission_matrix import (
    MANAGERS,
    OWNER,
    RESIDENTS,
    STAFF,
    TEAM,
    USER_ENDPOINTS,
    Call,
    Scope,
    register_case,
)

USER_ENDPOINTS.update({"DELETE /memberships/{pk}", "POST /auth/me/deletion"})


@register_case("GET /properties", TEAM | RESIDENTS, Scope.PROPERTY)
@register_case("GET /properties/{pk}", TEAM | RESIDENTS, Scope.PROPERTY)
def read_property(scenario):
    return Call(scenario.property.id, marker=scenario.property.id)


@register_case("POST /properties", MANAGERS, Scope.NONE)
def create_property(scenario):
    return Call(body={"name": "Quay House", "kind": "mixed"})


@register_case("PATCH /properties/{pk}", MANAGERS, Scope.PROPERTY)
@register_case("DELETE /properties/{pk}", MANAGERS, Scope.PROPERTY)
@register_case("POST /properties/{pk}/archive", MANAGERS, Scope.PROPERTY)
@register_case("POST /properties/{pk}/restore", MANAGERS, Scope.PROPERTY)
def change_property(scenario):
    return Call(scenario.property.id, {"name": "Quay House"})


@register_case("GET /units", TEAM | RESIDENTS)
@register_case("GET /units/{pk}", TEAM | RESIDENTS)
def read_unit(scenario):
    return Call(scenario.unit.id, marker=scenario.unit.id)


@register_case("POST /units", MANAGERS)
def create_unit(scenario):
    return Call(body={"property": scenario.property.id, "label": "9Z", "tenant_member": scenario.tenant.id})


@register_case("PATCH /units/{pk}", MANAGERS)
@register_case("DELETE /units/{pk}", MANAGERS)
def change_unit(scenario):
    return Call(scenario.unit.id, {"label": "9Z"})


@register_case("POST /units/bulk", MANAGERS, Scope.PROPERTY)
@register_case("POST /units/bulk/preview", MANAGERS, Scope.PROPERTY)
def create_units(scenario):
    layout = {"first_floor": 1, "last_floor": 2, "units_per_floor": 2, "prefix": "N-"}
    return Call(body={"property": scenario.property.id, **layout})


@register_case("GET /members", MANAGERS | STAFF)
@register_case("GET /members/{pk}", MANAGERS | STAFF)
def read_member(scenario):
    return Call(scenario.tenant.id, marker=scenario.tenant.id)


@register_case("POST /members", MANAGERS)
def add_member_to_unit(scenario):
    return Call(body={"display_name": "Mei Lin", "role": "tenant", "unit": scenario.unit.id})


@register_case("PATCH /members/{pk}", MANAGERS)
def limit_member_to_property(scenario):
    staff = MembershipFactory(portfolio=scenario.portfolio, role="staff", is_property_limited=True)
    return Call(staff.id, {"properties": [scenario.property.id]})


@register_case("DELETE /members/{pk}", MANAGERS)
def remove_member(scenario):
    return Call(scenario.tenant.id)


@register_case("POST /members/{pk}/ownership", OWNER, Scope.PORTFOLIO)
def transfer_ownership(scenario):
    return Call(MembershipFactory(portfolio=scenario.portfolio, role="manager").id)


@register_case("GET /portfolios/{pk}", OWNER, Scope.ALL_PROPERTIES)
@register_case("PATCH /portfolios/{pk}", OWNER, Scope.ALL_PROPERTIES)
def use_portfolio_settings(scenario):
    return Call(scenario.portfolio.id, {"name": "Renamed"})
