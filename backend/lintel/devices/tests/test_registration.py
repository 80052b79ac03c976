from uuid import uuid4

import pytest

from lintel.devices.models import Device
from lintel.devices.selectors import list_devices
from lintel.devices.tests.factories import (
    TANK_SETTINGS,
    create_device,
    create_device_client,
    send_command,
    send_reading,
    send_report,
)
from lintel.portfolios.models import IdempotencyRecord
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import PropertyFactory
from tests.api_client import get_errors, get_result_values


def register_device(client, property, idempotency_key=None, **fields):
    body = {"property": property.id, "kind": "pump", "name": "Roof pump", **fields}
    return client.post("/devices", body, HTTP_IDEMPOTENCY_KEY=idempotency_key or str(uuid4()))


def test_registered_device_reports_with_its_key(owner_client, property):
    device = register_device(owner_client, property).json()

    create_device_client(device["device_key"]).post(
        f"/devices/{device['id']}/readings", {"state": {"on": True}}
    )

    [row] = owner_client.get("/devices").json()["results"]
    assert (row["online"], row["state"]) == (True, {"on": True, "level": None})


def test_key_is_not_stored(owner_client, property):
    device_key = register_device(owner_client, property).json()["device_key"]

    assert device_key not in str([*Device.objects.values(), *IdempotencyRecord.objects.values()])


def test_replayed_registration_omits_the_key(owner_client, property):
    idempotency_key = str(uuid4())
    register_device(owner_client, property, idempotency_key)

    assert register_device(owner_client, property, idempotency_key).json()["device_key"] is None


def test_replacing_a_key_accepts_only_the_new_one(owner_client, pump):
    new_key = owner_client.post(f"/devices/{pump.id}/key").json()["device_key"]

    assert send_report(pump).status_code == 401
    assert create_device_client(new_key).post(f"/devices/{pump.id}/readings", {}).status_code == 200


def test_key_cannot_report_for_another_device(pump, tank):
    response = create_device_client(tank.device_key).post(
        f"/devices/{pump.id}/readings", {"state": {"on": True}}
    )

    assert response.status_code == 403
    assert Device.objects.get(id=pump.id).is_on is False


def test_session_token_cannot_report(owner_client, pump):
    assert owner_client.post(f"/devices/{pump.id}/readings", {}).status_code == 401


def test_device_key_cannot_send_a_command(pump):
    assert send_command(create_device_client(pump.device_key), pump, on=True).status_code == 401


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({**TANK_SETTINGS, "full_distance_cm": 200}, ("full_distance_cm", "invalid_calibration")),
        ({**TANK_SETTINGS, "empty_distance_cm": None}, ("empty_distance_cm", "required")),
        ({"kind": "light", "max_run_minutes": 30}, ("max_run_minutes", "not_applicable")),
        ({"protocol": "tasmota"}, ("protocol", "mqtt_unavailable")),
        ({"mqtt_channel": "relay/#"}, ("mqtt_channel", "invalid")),
    ],
)
def test_register_device_refuses_invalid_settings(owner_client, property, fields, expected_error):
    assert get_errors(register_device(owner_client, property, **fields)) == [expected_error]


def test_client_cannot_choose_the_mqtt_topic(owner_client, property):
    assert register_device(owner_client, property, mqtt_topic="chosen").json()["mqtt_topic"] != "chosen"


def test_pump_cannot_use_the_tank_of_another_property(owner_client, portfolio, tank):
    response = register_device(owner_client, PropertyFactory(portfolio=portfolio), tank=tank.id)

    assert get_errors(response) == [("tank", "invalid_tank")]


def test_tank_that_stops_a_pump_cannot_be_deleted(owner_client, property, tank):
    create_device(property, tank=tank)

    assert get_errors(owner_client.delete(f"/devices/{tank.id}")) == [(None, "tank_in_use")]


def test_deleting_a_device_resolves_its_alerts(owner_client, tank):
    send_reading(tank, 190)

    assert owner_client.delete(f"/devices/{tank.id}").status_code == 204
    assert get_result_values(owner_client.get("/alerts"), "type") == []


def test_device_with_commands_can_be_deleted(owner_client, pump):
    send_command(owner_client, pump, on=True)

    assert owner_client.delete(f"/devices/{pump.id}").status_code == 204


def test_list_orders_tanks_then_controls_then_sensors(owner_client, meter, pump, tank):
    names = get_result_values(owner_client.get("/devices"), "name")

    assert names == ["Roof tank", "Basement pump", "Water meter"]


def test_list_query_count_is_constant(owner_client, property, django_assert_max_num_queries):
    for _ in range(5):
        send_command(owner_client, create_device(property), on=True)
        send_reading(create_device(property, **TANK_SETTINGS), 115)

    with django_assert_max_num_queries(3):
        owner_client.get("/devices")


def test_selectors_return_nothing_without_the_view_permission(portfolio, tank):
    assert list(list_devices(MembershipFactory(portfolio=portfolio, role="coowner"))) == []
