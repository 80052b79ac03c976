from tests.permission_matrix import TEAM, Call, Scope, register_case


@register_case("GET /dashboard", TEAM, Scope.NONE)
def read_dashboard(scenario):
    return Call()


@register_case("GET /properties/{pk}/overview", TEAM, Scope.PROPERTY)
@register_case("GET /properties/{pk}/unit-grid", TEAM, Scope.PROPERTY)
def read_property_overview(scenario):
    return Call(scenario.property.id)
