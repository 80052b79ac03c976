"""The devices of two rental buildings, with a month of readings and one alert of each type."""

import math
from collections.abc import Callable
from datetime import time, timedelta
from functools import partial
from typing import Any

from lintel.core.bulk import insert_instances
from lintel.devices.models import Device
from lintel.devices.reports import DeviceState, Reading, Report
from lintel.devices.services.commands import send_command, set_maintenance_lock
from lintel.devices.services.devices import register_device
from lintel.devices.services.jobs import review_due_devices
from lintel.devices.services.readings import RECENT_DISTANCE_COUNT, build_sample
from lintel.devices.services.reports import record_report
from lintel.devices.services.schedules import create_schedule
from lintel.properties.models import Property
from lintel_dev.seed.portfolios import SeedPortfolios
from lintel_dev.seed.timeline import Timeline
from lintel_dev.simulator.registry import assign_simulator_key

HISTORY_HOURS = 31 * 24
WEEKDAYS = [1, 2, 3, 4, 5]
EVERY_DAY = [*WEEKDAYS, 6, 7]
TANK_SETTINGS = {
    "sensor_type": "tank",
    "empty_distance_cm": 200,
    "full_distance_cm": 30,
    "low_level_percent": 20,
}


def plan_events(portfolios: SeedPortfolios, timeline: Timeline) -> None:
    history = DeviceHistory(portfolios, timeline)
    timeline.schedule_before_now(timedelta(hours=HISTORY_HOURS), history.install_devices)
    timeline.schedule_before_now(timedelta(), history.add_schedules)


def get_roof_tank_distance(age_hours: int) -> float:
    return 84.4 - ((age_hours + 5) % 11 - 5) * 9 + 4 * math.sin(age_hours / 7)


def get_cistern_distance(age_hours: int) -> float:
    return max(176 - age_hours * 4, 70 + 20 * math.sin(age_hours / 4))


def get_water_total(age_hours: int) -> float:
    """About 10 m³ a day, plus a leak that began 14 hours ago."""
    daily_pattern = 0.9 * math.sin(age_hours * math.tau / 24) + 1.5 * math.sin(age_hours / 19)
    return 1216 - age_hours * 0.41 - daily_pattern - min(age_hours, 14) * 0.45


def get_temperature(age_hours: int) -> float:
    return 21.5 + 2.5 * math.sin(age_hours * math.tau / 24) + math.sin(age_hours / 40)


class DeviceHistory:
    def __init__(self, portfolios: SeedPortfolios, timeline: Timeline) -> None:
        self.timeline = timeline
        self.owner = portfolios.rental_owner
        self.caretaker = portfolios.rental_members["staff"]
        self.mill_court = portfolios.rental_units["Mill Court 1A"].property
        self.quay_house = portfolios.rental_units["Quay House 1A"].property
        self.devices: dict[str, Device] = {}

    def install_devices(self) -> None:
        mill_court, quay_house = self.mill_court, self.quay_house
        self.add_sensor(
            mill_court, "Roof tank", get_roof_tank_distance, capacity_litres=5000, **TANK_SETTINGS
        )
        self.add_sensor(
            quay_house, "Yard cistern", get_cistern_distance, capacity_litres=2000, **TANK_SETTINGS
        )
        self.add_sensor(quay_house, "Main water meter", get_water_total, reading_unit="m³", usage_baseline=10)
        self.add_sensor(quay_house, "Boiler room", get_temperature, reading_unit="°C")
        self.add_device(
            mill_court, "pump", "Basement pump", tank=self.devices["Roof tank"], max_run_minutes=90
        )
        self.add_device(mill_court, "light", "Stair lights")
        self.add_device(mill_court, "lift", "Lift A")
        locked_lift = self.add_device(quay_house, "lift", "Goods lift")
        for device in self.devices.values():
            self.timeline.schedule_before_now(timedelta(), partial(record_report, device.id, Report()))
        # It has no simulator key, so it stays offline.
        self.devices["Roof pump"], _ = register_device(
            self.owner, property=mill_court, kind="pump", name="Roof pump"
        )

        commands = [
            (3000, "Lift A", DeviceState(on=True)),
            (700, "Basement pump", DeviceState(on=True)),
            (655, "Basement pump", DeviceState(on=False)),
            (180, "Goods lift", DeviceState(on=False)),
            (95, "Stair lights", DeviceState(on=True, level=60)),
            (24, "Roof pump", DeviceState(on=False)),
            (3, "Basement pump", DeviceState(on=True)),
        ]
        for age_minutes, name, state in commands:
            self.timeline.schedule_before_now(
                timedelta(minutes=age_minutes), partial(self.run_command, name, state)
            )
        self.timeline.schedule_before_now(
            timedelta(minutes=175),
            partial(set_maintenance_lock, self.caretaker, locked_lift.id, is_locked=True),
        )
        self.timeline.schedule_before_now(timedelta(), review_due_devices)

    def add_device(self, property: Property, kind: str, name: str, **settings: Any) -> Device:
        device, _ = register_device(self.owner, property=property, kind=kind, name=name, **settings)
        assign_simulator_key(device)
        self.devices[name] = device
        return device

    def add_sensor(
        self, property: Property, name: str, get_value: Callable[[int], float], **settings: Any
    ) -> None:
        """Insert the history in bulk, then report the present value."""
        device = self.add_device(property, "sensor", name, **settings)
        samples = []
        for age_hours in range(HISTORY_HOURS, 0, -1):
            device.reading_value = round(get_value(age_hours), 2)
            device.reading_measured_at = self.timeline.now - timedelta(hours=age_hours)
            if device.usage_baseline:
                device.total_usage = device.reading_value - get_value(HISTORY_HOURS)
            samples.append(build_sample(device, device.reading_value, device.reading_measured_at))
        insert_instances(samples)
        if device.empty_distance_cm:
            device.recent_distances = [sample.value for sample in samples[-RECENT_DISTANCE_COUNT:]]
        device.save()
        report = Report(reading=Reading(round(get_value(0), 2)))
        self.timeline.schedule_before_now(timedelta(), partial(record_report, device.id, report))

    def run_command(self, name: str, state: DeviceState) -> None:
        device_id = self.devices[name].id
        command = send_command(self.caretaker, device_id, on=state.on, level=state.level)
        record_report(device_id, Report(state, command_id=command.id))

    def add_schedules(self) -> None:
        schedules = [
            ("Stair lights", WEEKDAYS, time(17, 30), "on"),
            ("Stair lights", EVERY_DAY, time(23, 30), "off"),
            ("Basement pump", EVERY_DAY, time(6), "on"),
        ]
        for name, days, local_time, action in schedules:
            create_schedule(self.owner, device=self.devices[name], days=days, time=local_time, action=action)
