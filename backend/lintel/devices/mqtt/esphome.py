import json
from typing import Any

from lintel.devices.choices import DeviceKind, SensorType
from lintel.devices.models import Device, DeviceCommand
from lintel.devices.mqtt.firmware import SWITCH_STATES, Message, format_switch_state

MAX_BRIGHTNESS = 255
COMPONENTS: dict[str, str] = {
    DeviceKind.PUMP: "switch",
    DeviceKind.LIFT: "switch",
    DeviceKind.LIGHT: "light",
    DeviceKind.SENSOR: "sensor",
}


class EspHome:
    subscriptions: tuple[str, ...] = ("+/status", "+/+/+/state")

    def get_availability_topic(self, device: Device) -> str:
        return f"{device.mqtt_topic}/status"

    def parse_message(self, device: Device, message: Message) -> dict[str, Any] | None:
        if message.topic != f"{_get_entity_topic(device)}/state":
            return None
        if device.kind == DeviceKind.SENSOR:
            unit = "m" if device.sensor_type == SensorType.TANK else ""
            return {"reading": {"value": message.payload, "unit": unit}}
        if device.kind == DeviceKind.LIGHT:
            fields = json.loads(message.payload)
            level = round(fields["brightness"] / MAX_BRIGHTNESS * 100) if "brightness" in fields else None
            return {"state": {"on": SWITCH_STATES[fields["state"]], "level": level}}
        return {"state": {"on": SWITCH_STATES[message.payload]}}

    def build_command(self, device: Device, command: DeviceCommand) -> Message:
        topic = f"{_get_entity_topic(device)}/command"
        if device.kind != DeviceKind.LIGHT:
            return Message(topic, format_switch_state(command.on))
        fields: dict[str, Any] = {"state": format_switch_state(command.on)}
        if command.on and command.level is not None:
            fields["brightness"] = round(command.level / 100 * MAX_BRIGHTNESS)
        return Message(topic, json.dumps(fields))

    def build_state_query(self, device: Device) -> Message | None:
        """ESPHome publishes its state, retained, whenever it connects."""
        return None


def _get_entity_topic(device: Device) -> str:
    return f"{device.mqtt_topic}/{COMPONENTS[device.kind]}/{device.mqtt_channel}"
