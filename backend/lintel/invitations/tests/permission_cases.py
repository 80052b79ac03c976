from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory
from tests.permission_matrix import MANAGERS, PUBLIC_ENDPOINTS, USER_ENDPOINTS, Call, Scope, register_case

PUBLIC_ENDPOINTS.add("POST /invitations/preview")
USER_ENDPOINTS.add("POST /invitations/accept")


@register_case("POST /members/{pk}/invitation", MANAGERS)
@register_case("DELETE /members/{pk}/invitation", MANAGERS)
def invite_tenant(scenario):
    tenant = MembershipFactory(portfolio=scenario.portfolio, user=None)
    UnitFactory(property=scenario.property, tenant_member=tenant)
    return Call(tenant.id)


@register_case("POST /invitations/bulk", MANAGERS, Scope.PROPERTY)
@register_case("POST /invitations/bulk/preview", MANAGERS, Scope.PROPERTY)
def invite_residents(scenario):
    return Call(body={"role": "tenant", "property": scenario.property.id})
