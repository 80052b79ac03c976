from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.services.units import update_unit
from tests.permission_matrix import MANAGERS, OWNER, STAFF, USER_ENDPOINTS, Call, Scope, register_case

USER_ENDPOINTS.update(
    {
        "GET /memberships",
        "DELETE /memberships/{pk}",
        "POST /portfolios",
        "GET /roles",
        "POST /auth/me/deletion",
    }
)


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


@register_case("GET /activity", MANAGERS)
def list_activity(scenario):
    update_unit(scenario.owner, scenario.unit, floor=2)
    return Call(marker=scenario.unit.id)
