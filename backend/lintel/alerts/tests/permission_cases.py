from lintel.alerts.tests.factories import build_unit_alert
from tests.permission_matrix import TEAM, TENANT, Call, register_case


@register_case("GET /alerts", TEAM | TENANT)
def list_alerts(scenario):
    alert = build_unit_alert(scenario.unit)
    alert.save()
    return Call(marker=alert.id)
