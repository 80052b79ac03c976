"""Applies device reports. The HTTP endpoint and the MQTT bridge both call `record_report`."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from lintel.devices.models import Device, DeviceCommand
from lintel.devices.reports import DeviceState, Report
from lintel.devices.services.activity import publish_device_change
from lintel.devices.services.alerts import review_alerts
from lintel.devices.services.commands import deliver_pending_command, enforce_stops
from lintel.devices.services.locks import lock_device, lock_devices
from lintel.devices.services.readings import READING_FIELDS, apply_reading

STATE_FIELDS = ["is_on", "level", "switched_at", "state_measured_at"]


@transaction.atomic(savepoint=False)
def record_report(device_id: UUID, report: Report) -> Device:
    device = lock_device(device_id)
    previous_values = _get_displayed_values(device)
    now = timezone.now()
    # A device clock that runs fast would otherwise make every later report look outdated.
    measured_at = min(report.measured_at or now, now)

    device.last_seen = now
    changed_fields = ["last_seen"]
    is_acknowledged = False
    if state := _get_current_state(device, report, measured_at):
        _apply_state(device, state, measured_at)
        changed_fields += STATE_FIELDS
        is_acknowledged = _acknowledge_command(device, state, report.command_id)
    if report.reading:
        apply_reading(device, report.reading, measured_at)
        changed_fields += READING_FIELDS
    device.save(update_fields=changed_fields)

    review_alerts([device])
    enforce_stops(device)
    if device.is_tank_full():
        for pump in lock_devices().filter(tank=device):
            enforce_stops(pump)
    if is_acknowledged or _get_displayed_values(device) != previous_values:
        publish_device_change(device)
    return device


@transaction.atomic
def exchange_report(device_id: UUID, report: Report) -> list[DeviceCommand]:
    """Record the report of a device that polls, and return the commands that it must run."""
    command = deliver_pending_command(record_report(device_id, report))
    return [command] if command else []


@transaction.atomic
def record_retained_state(device_id: UUID, state: DeviceState) -> None:
    """Store a state of unknown age, which neither shows that the device is online nor confirms a command."""
    device = lock_device(device_id)
    if device.get_state() != state:
        _apply_state(device, state, timezone.now())
        device.save(update_fields=STATE_FIELDS)
        publish_device_change(device)


def _get_displayed_values(device: Device) -> tuple[object, ...]:
    return device.is_online(), device.get_state(), device.get_reading()


def _get_current_state(device: Device, report: Report, measured_at: datetime) -> DeviceState | None:
    """Return the state that `report` gives or implies, unless a newer report has already arrived."""
    if device.state_measured_at and measured_at < device.state_measured_at:
        return None
    command = device.commands.filter(id=report.command_id).first() if report.command_id else None
    if command is None:
        return report.state
    if device.commands.filter(created_at__gt=command.created_at, acknowledged_at__isnull=False).exists():
        return None
    if report.state is None and not command.acknowledged_at:
        return DeviceState(command.on, command.level)
    return report.state


def _apply_state(device: Device, state: DeviceState, measured_at: datetime) -> None:
    if state.on != device.is_on:
        device.switched_at = timezone.now()
    device.is_on = state.on
    device.state_measured_at = measured_at
    if state.level is not None:
        device.level = state.level


def _acknowledge_command(device: Device, state: DeviceState, command_id: UUID | None) -> bool:
    """Acknowledge the last command if the device has received it and is in the state that it asks for."""
    command = device.last_command
    if command is None or command.acknowledged_at:
        return False
    is_received = command.id == command_id if command_id else command.delivered_at is not None
    if not is_received or not command.matches_state(DeviceState(state.on, device.level)):
        return False
    command.update_fields(acknowledged_at=timezone.now())
    if device.pending_stop_source and not command.on:
        device.update_fields(pending_stop_source="")
    return True
