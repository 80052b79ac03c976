import pytest

from lintel.devices.models import Device, DeviceCommand
from lintel.devices.mqtt.esphome import EspHome
from lintel.devices.mqtt.firmware import Message
from lintel.devices.mqtt.tasmota import Tasmota

STATE_ON = {"state": {"on": True, "level": None}}
STATE_DIMMED = {"state": {"on": True, "level": 60}}
DISTANCE = {"reading": {"value": 84.2, "unit": "cm"}}


@pytest.mark.parametrize(
    ("channel", "topic", "payload", "expected_body"),
    [
        ("", "stat/t/POWER", "ON", STATE_ON),
        ("", "stat/t/POWER1", "ON", STATE_ON),
        ("", "stat/t/RESULT", '{"POWER":"ON","Dimmer":60}', STATE_DIMMED),
        ("2", "tele/t/STATE", '{"POWER1":"OFF","POWER2":"ON"}', STATE_ON),
        ("2", "stat/t/POWER1", "ON", {}),
        ("", "tele/t/SENSOR", '{"SR04":{"Distance":84.2}}', DISTANCE),
        ("", "tele/t/SENSOR", '{"SR04-1":{"Distance":84.2}}', DISTANCE),
        ("", "tele/t/SENSOR", '{"Time":"2027-03-01T09:00:00"}', {}),
    ],
)
def test_tasmota_parses_messages(channel, topic, payload, expected_body):
    device = Device(mqtt_topic="t", mqtt_channel=channel, sensor_type="tank")

    assert Tasmota().parse_message(device, Message(topic, payload)) == expected_body


@pytest.mark.parametrize(
    ("kind", "topic", "payload", "expected_body"),
    [
        ("pump", "t/switch/main/state", "ON", {"state": {"on": True}}),
        ("pump", "t/switch/restart/state", "OFF", None),
        ("light", "t/light/main/state", '{"state":"ON","brightness":153}', STATE_DIMMED),
        ("sensor", "t/sensor/main/state", "0.84", {"reading": {"value": "0.84", "unit": "m"}}),
    ],
)
def test_esphome_parses_messages(kind, topic, payload, expected_body):
    device = Device(mqtt_topic="t", mqtt_channel="main", kind=kind, sensor_type="tank")

    assert EspHome().parse_message(device, Message(topic, payload)) == expected_body


@pytest.mark.parametrize(
    ("firmware", "kind", "on", "expected_message"),
    [
        (Tasmota(), "light", True, ("cmnd/t/Dimmer", "60")),
        (Tasmota(), "pump", False, ("cmnd/t/POWER2", "OFF")),
        (EspHome(), "light", True, ("t/light/2/command", '{"state": "ON", "brightness": 153}')),
        (EspHome(), "pump", False, ("t/switch/2/command", "OFF")),
    ],
)
def test_firmware_builds_commands(firmware, kind, on, expected_message):
    device = Device(mqtt_topic="t", mqtt_channel="2", kind=kind)

    assert firmware.build_command(device, DeviceCommand(on=on, level=60)) == expected_message
