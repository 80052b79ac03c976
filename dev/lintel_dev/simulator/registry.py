"""Which devices the simulator plays, and how each behaves."""

from enum import StrEnum
from pathlib import Path

from django.conf import settings

from lintel.core.tokens import hash_token
from lintel.devices.models import Device

MODE_DIRECTORY = settings.VAR_DIR / "simulator" / str(settings.DATABASES["default"]["NAME"])


class SimulationMode(StrEnum):
    NORMAL = "normal"
    SILENT = "silent"
    IGNORE_COMMANDS = "ignore-commands"


def get_simulator_key(device: Device) -> str:
    return f"simulated-{device.id}"


def assign_simulator_key(device: Device) -> None:
    device.update_fields(key_digest=hash_token(get_simulator_key(device)))


def list_simulated_devices() -> list[Device]:
    devices = Device.objects.order_by("id")
    return [device for device in devices if device.key_digest == hash_token(get_simulator_key(device))]


def read_mode(device: Device) -> SimulationMode:
    return next(
        (mode for mode in SimulationMode if _get_marker_path(device, mode).exists()), SimulationMode.NORMAL
    )


def write_mode(device: Device, mode: SimulationMode) -> None:
    MODE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    _get_marker_path(device, read_mode(device)).unlink(missing_ok=True)
    _get_marker_path(device, mode).touch()


def _get_marker_path(device: Device, mode: SimulationMode) -> Path:
    return MODE_DIRECTORY / f"{device.id}.{mode}"
