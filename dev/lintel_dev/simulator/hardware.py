"""Plays devices over the HTTP protocol. It reads the database only to learn which hardware exists."""

import json
import logging
from dataclasses import dataclass
from typing import Any
from urllib.request import ProxyHandler, Request, build_opener
from uuid import UUID

from lintel.devices.choices import SensorType
from lintel.devices.models import Device
from lintel_dev.simulator.registry import SimulationMode, get_simulator_key, list_simulated_devices, read_mode

logger = logging.getLogger(__name__)

REPORT_INTERVAL_SECONDS = 5
FILL_CM_PER_SECOND = 0.3
DRAIN_CM_PER_SECOND = 0.01
MIN_DISTANCE_CM = 2
SECONDS_PER_DAY = 86_400


@dataclass
class Hardware:
    device: Device
    is_on: bool
    level: int | None
    value: float
    command_id: str | None = None

    def build_report(self) -> dict[str, Any]:
        if self.device.sensor_type:
            return {"reading": {"value": round(self.value, 2), "unit": self.device.reading_unit}}
        return {"state": {"on": self.is_on, "level": self.level}, "command": self.command_id}

    def run_command(self, command: dict[str, Any]) -> None:
        self.command_id = command["id"]
        self.is_on = command["on"]
        if command["level"] is not None:
            self.level = command["level"]


class Simulator:
    def __init__(self, server_url: str) -> None:
        self.server_url = server_url
        self.hardware_by_id: dict[UUID, Hardware] = {}
        self.opener = build_opener(ProxyHandler({}))

    def run_step(self, elapsed_seconds: float = REPORT_INTERVAL_SECONDS) -> None:
        for device in list_simulated_devices():
            initial_value = device.reading_value or device.empty_distance_cm or 0
            initial_hardware = Hardware(device, bool(device.is_on), device.level, initial_value)
            hardware = self.hardware_by_id.setdefault(device.id, initial_hardware)
            hardware.device = device
            self._advance_value(hardware, elapsed_seconds)
            try:
                self._exchange_reports(hardware, read_mode(device))
            except OSError as error:
                logger.warning("Report of %r failed: %s", device.name, error)

    def _advance_value(self, hardware: Hardware, elapsed_seconds: float) -> None:
        device = hardware.device
        if device.empty_distance_cm:
            is_filling = any(
                pump.is_on and pump.device.tank_id == device.id for pump in self.hardware_by_id.values()
            )
            change = (-FILL_CM_PER_SECOND if is_filling else DRAIN_CM_PER_SECOND) * elapsed_seconds
            hardware.value = min(max(hardware.value + change, MIN_DISTANCE_CM), device.empty_distance_cm)
        elif device.sensor_type == SensorType.METER:
            hardware.value += (device.usage_baseline or 1) * elapsed_seconds / SECONDS_PER_DAY

    def _exchange_reports(self, hardware: Hardware, mode: SimulationMode) -> None:
        if mode == SimulationMode.SILENT:
            return
        for command in self._send_report(hardware):
            if mode != SimulationMode.IGNORE_COMMANDS:
                hardware.run_command(command)
                self._send_report(hardware)

    def _send_report(self, hardware: Hardware) -> list[dict[str, Any]]:
        request = Request(
            f"{self.server_url}/api/v1/devices/{hardware.device.id}/readings",
            json.dumps(hardware.build_report()).encode(),
            {
                "Authorization": f"Device {get_simulator_key(hardware.device)}",
                "Content-Type": "application/json",
            },
        )
        with self.opener.open(request, timeout=15) as response:
            return list(json.load(response)["pending_commands"])
