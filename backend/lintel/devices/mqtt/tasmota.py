import json
from typing import Any

from lintel.devices.choices import SensorType
from lintel.devices.models import Device, DeviceCommand
from lintel.devices.mqtt.firmware import SWITCH_STATES, Message, format_switch_state


class Tasmota:
    subscriptions: tuple[str, ...] = ("stat/+/+", "tele/+/+")

    def get_availability_topic(self, device: Device) -> str:
        return f"tele/{device.mqtt_topic}/LWT"

    def parse_message(self, device: Device, message: Message) -> dict[str, Any] | None:
        message_name = message.topic.rpartition("/")[2]
        if message_name == "SENSOR":
            return _parse_reading(device, json.loads(message.payload))
        if message_name in ("RESULT", "STATE"):
            return _parse_state(device, json.loads(message.payload))
        if message_name.startswith("POWER"):
            return _parse_state(device, {message_name: message.payload})
        return None

    def build_command(self, device: Device, command: DeviceCommand) -> Message:
        if command.on and command.level is not None:
            return Message(f"cmnd/{device.mqtt_topic}/Dimmer", str(command.level))
        return Message(_get_power_topic(device), format_switch_state(command.on))

    def build_state_query(self, device: Device) -> Message | None:
        return None if device.sensor_type else Message(_get_power_topic(device), "")


def _get_power_topic(device: Device) -> str:
    return f"cmnd/{device.mqtt_topic}/POWER{device.mqtt_channel}"


def _get_channel_value(device: Device, fields: dict[str, Any], name: str, separator: str = "") -> Any:
    """Tasmota omits the number from the key when a board has only one relay or sensor."""
    channel = device.mqtt_channel or "1"
    return fields.get(f"{name}{separator}{channel}", fields.get(name) if channel == "1" else None)


def _parse_state(device: Device, fields: dict[str, Any]) -> dict[str, Any]:
    power = _get_channel_value(device, fields, "POWER")
    if power is None:
        return {}
    return {"state": {"on": SWITCH_STATES[power], "level": fields.get("Dimmer")}}


def _parse_reading(device: Device, fields: dict[str, Any]) -> dict[str, Any]:
    value, unit = None, ""
    if device.sensor_type == SensorType.TANK:
        value, unit = (_get_channel_value(device, fields, "SR04", "-") or {}).get("Distance"), "cm"
    elif device.sensor_type == SensorType.METER:
        value, unit = fields.get("ENERGY", {}).get("Total"), "kWh"
    return {} if value is None else {"reading": {"value": value, "unit": unit}}
