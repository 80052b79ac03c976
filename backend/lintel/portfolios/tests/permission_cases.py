from lintel.properties.services.units import update_unit
from tests.permission_matrix import MANAGERS, USER_ENDPOINTS, Call, register_case

USER_ENDPOINTS.update({"GET /memberships", "POST /portfolios", "GET /roles"})


@register_case("GET /activity", MANAGERS)
def list_activity(scenario):
    update_unit(scenario.owner, scenario.unit, floor=2)
    return Call(marker=scenario.unit.id)
