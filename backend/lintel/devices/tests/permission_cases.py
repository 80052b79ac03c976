from datetime import time

from lintel.devices.services.schedules import create_schedule
from lintel.devices.tests.factories import create_device
from tests.permission_matrix import MANAGERS, PUBLIC_ENDPOINTS, STAFF, Call, Scope, register_case

OPERATORS = MANAGERS | STAFF

# It takes a device key instead of a session token.
PUBLIC_ENDPOINTS.add("POST /devices/{pk}/readings")


@register_case("GET /devices", OPERATORS, Scope.PROPERTY)
@register_case("GET /devices/{pk}", OPERATORS, Scope.PROPERTY)
def read_device(scenario):
    device = create_device(scenario.property)
    return Call(device.id, marker=device.id)


@register_case("GET /devices/summary", OPERATORS, Scope.PROPERTY)
def read_summary(scenario):
    create_device(scenario.property)
    return Call(query={"property": scenario.property.id}, marker='"device_count":1')


@register_case("POST /devices", MANAGERS, Scope.PROPERTY)
def register_device(scenario):
    return Call(body={"property": scenario.property.id, "kind": "pump", "name": "Roof pump"})


@register_case("GET /devices/{pk}/commands", OPERATORS, Scope.PROPERTY)
@register_case("GET /devices/{pk}/history", OPERATORS, Scope.PROPERTY)
@register_case("POST /devices/{pk}/command", OPERATORS, Scope.PROPERTY)
@register_case("POST /devices/{pk}/lock", OPERATORS, Scope.PROPERTY)
@register_case("POST /devices/{pk}/unlock", OPERATORS, Scope.PROPERTY)
def operate_device(scenario):
    return Call(create_device(scenario.property).id, {"on": True})


@register_case("PATCH /devices/{pk}", MANAGERS, Scope.PROPERTY)
@register_case("DELETE /devices/{pk}", MANAGERS, Scope.PROPERTY)
@register_case("POST /devices/{pk}/key", MANAGERS, Scope.PROPERTY)
def change_device(scenario):
    return Call(create_device(scenario.property).id, {"name": "Roof pump"})


@register_case("POST /device-schedules", MANAGERS, Scope.PROPERTY)
def add_schedule(scenario):
    device = create_device(scenario.property)
    return Call(body={"device": device.id, "days": [1], "time": "17:30", "action": "on"})


@register_case("PATCH /device-schedules/{pk}", MANAGERS, Scope.PROPERTY)
@register_case("DELETE /device-schedules/{pk}", MANAGERS, Scope.PROPERTY)
def change_schedule(scenario):
    device = create_device(scenario.property)
    schedule = create_schedule(scenario.owner, device=device, days=[1], time=time(17, 30), action="on")
    return Call(schedule.id, {"action": "off"})


@register_case("GET /device-schedules", OPERATORS, Scope.PROPERTY)
@register_case("GET /device-schedules/{pk}", OPERATORS, Scope.PROPERTY)
def read_schedule(scenario):
    schedule_id = change_schedule(scenario).pk
    return Call(schedule_id, marker=schedule_id)
