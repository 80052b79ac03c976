from uuid import uuid4

from lintel.devices.services.devices import build_device
from tests.api_client import LintelClient

TANK_SETTINGS = {"kind": "sensor", "sensor_type": "tank", "empty_distance_cm": 200, "full_distance_cm": 30}


def create_device(property, kind="pump", name="Basement pump", **fields):
    """Return a saved device with its plain key in `device_key`."""
    device_key = uuid4().hex
    device = build_device(property, device_key, kind=kind, name=name, **fields)
    device.save()
    device.device_key = device_key
    return device


def create_device_client(device_key):
    client = LintelClient()
    client.credentials(HTTP_AUTHORIZATION=f"Device {device_key}")
    return client


def send_report(device, **body):
    return create_device_client(device.device_key).post(f"/devices/{device.id}/readings", body)


def send_reading(device, value, unit="", **body):
    return send_report(device, reading={"value": value, "unit": unit}, **body)


def report_state(device, on, **body):
    """Report a state and return the pending commands."""
    return send_report(device, state={"on": on}, **body).json()["pending_commands"]


def collect_actions(device, on):
    """Report a state and return "on" or "off" for each pending command."""
    return ["on" if command["on"] else "off" for command in report_state(device, on)]


def send_command(client, device, on, **body):
    return client.post(f"/devices/{device.id}/command", {"on": on, **body})


def get_device(client, device):
    return client.get(f"/devices/{device.id}").json()


def get_command_status(client, device):
    return get_device(client, device)["last_command"]["status"]
