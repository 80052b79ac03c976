from typing import Any, NamedTuple, Protocol

from lintel.devices.models import Device, DeviceCommand

SWITCH_STATES = {"ON": True, "OFF": False}


class Message(NamedTuple):
    topic: str
    payload: str


class Firmware(Protocol):
    """The topics and payloads of one device firmware."""

    subscriptions: tuple[str, ...]

    def get_availability_topic(self, device: Device) -> str: ...

    def parse_message(self, device: Device, message: Message) -> dict[str, Any] | None:
        """Return `message` as the body of an HTTP report, or None if it is not a report."""

    def build_command(self, device: Device, command: DeviceCommand) -> Message: ...

    def build_state_query(self, device: Device) -> Message | None: ...


def format_switch_state(is_on: bool) -> str:
    return "ON" if is_on else "OFF"
