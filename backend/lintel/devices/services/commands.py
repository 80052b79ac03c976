"""Commands and automatic stops. A function that opens no transaction expects a locked `device`."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.stored_text import TextTemplate
from lintel.devices import texts
from lintel.devices.choices import CommandSource
from lintel.devices.models import COMMAND_TIMEOUT, Device, DeviceCommand
from lintel.devices.services.activity import log_device_activity
from lintel.devices.services.alerts import notify_device_audience
from lintel.devices.services.locks import lock_device
from lintel.devices.services.validation import validate_controllable
from lintel.portfolios.models import Membership

STOP_TEXTS: dict[str, TextTemplate] = {
    CommandSource.MANUAL: texts.COMMAND_OFF,
    CommandSource.SCHEDULE: texts.SCHEDULED_OFF,
    CommandSource.TANK_FULL: texts.TANK_FULL_STOP,
    CommandSource.RUN_TIME: texts.RUN_TIME_STOP,
}


@transaction.atomic
def send_command(
    actor: Membership, device_id: UUID, *, on: bool, level: int | None = None, age_seconds: int = 0
) -> DeviceCommand:
    """Issue a member's command. `age_seconds` is how much of its timeout passed before it arrived."""
    device = lock_device(device_id)
    validate_controllable(device)
    timeout = COMMAND_TIMEOUT - timedelta(seconds=age_seconds)
    if timeout <= timedelta():
        raise InvalidInputError(
            None, "command_expired", _("This took too long to send, so nothing was done.")
        )
    if on and (error := find_start_error(device)):
        raise error
    if on:
        device.update_fields(pending_stop_source="")
    return issue_command(device, CommandSource.MANUAL, on=on, level=level, member=actor, timeout=timeout)


@transaction.atomic
def set_maintenance_lock(actor: Membership, device_id: UUID, *, is_locked: bool) -> Device:
    device = lock_device(device_id)
    if device.is_locked == is_locked:
        return device
    device.update_fields(is_locked=is_locked)
    if is_locked:
        command = device.get_pending_command()
        if command and (command.on or command.source == CommandSource.SCHEDULE):
            command.update_fields(cancelled_at=timezone.now())
        if device.pending_stop_source == CommandSource.SCHEDULE:
            device.update_fields(pending_stop_source="")
    log_device_activity(actor, device, texts.DEVICE_LOCKED if is_locked else texts.DEVICE_UNLOCKED)
    return device


def find_start_error(device: Device) -> InvalidInputError | None:
    """Return why `device` must not be turned on now, or None if it may be."""
    if device.is_locked:
        return InvalidInputError(None, "device_locked", _("This device is locked for maintenance."))
    match _find_exceeded_limit(device):
        case CommandSource.TANK_FULL:
            return InvalidInputError(None, "tank_full", _("The tank is full, so the pump cannot start."))
        case CommandSource.RUN_TIME:
            return InvalidInputError(None, "run_time", _("The pump has run too long and must stop first."))
    return None


def issue_command(
    device: Device,
    source: str,
    *,
    on: bool,
    level: int | None = None,
    member: Membership | None = None,
    is_retry: bool = False,
    timeout: timedelta = COMMAND_TIMEOUT,
) -> DeviceCommand:
    """Create a command that replaces any pending one."""
    now = timezone.now()
    if previous_command := device.get_pending_command():
        previous_command.update_fields(cancelled_at=now)
    command = device.commands.create(
        on=on, level=level, source=source, member=member, is_retry=is_retry, expires_at=now + timeout
    )
    device.update_fields(last_command=command)
    if not on:
        log_device_activity(member, device, STOP_TEXTS[source])
    elif level is not None:
        log_device_activity(member, device, texts.COMMAND_LEVEL, level=level)
    else:
        log_device_activity(member, device, texts.COMMAND_ON if member else texts.SCHEDULED_ON)
    return command


def deliver_pending_command(device: Device) -> DeviceCommand | None:
    """Return the command that `device` must run now. This is the only way out for a command."""
    command = device.get_pending_command()
    if command:
        command.update_fields(delivered_at=timezone.now())
    return command


def request_stop(device: Device, source: CommandSource) -> None:
    """Start an automatic stop, which `enforce_stops` repeats until the device acknowledges it."""
    device.update_fields(pending_stop_source=source)
    if device.is_online():
        issue_command(device, source, on=False)


def enforce_stops(device: Device) -> None:
    """Stop a pump that is past a limit, and issue an automatic stop again once its command has expired."""
    exceeded_limit = _find_exceeded_limit(device)
    if exceeded_limit and not device.pending_stop_source and _may_be_running(device):
        request_stop(device, exceeded_limit)
    elif device.pending_stop_source and device.is_online() and not device.get_pending_command():
        _repeat_stop(device)


def _repeat_stop(device: Device) -> None:
    previous = device.last_command
    is_retry = previous is not None and not previous.on and previous.acknowledged_at is None
    issue_command(device, device.pending_stop_source, on=False, is_retry=is_retry)
    if previous and is_retry and not previous.is_retry:
        notify_device_audience(device, texts.STOP_NOT_CONFIRMED_TITLE.bind_parameters(device=device.name))


def _may_be_running(device: Device) -> bool:
    command = device.get_pending_command()
    return bool(device.is_on or (command and command.on))


def _find_exceeded_limit(device: Device) -> CommandSource | None:
    if device.tank and device.tank.is_tank_full():
        return CommandSource.TANK_FULL
    if device.is_on and device.switched_at and device.max_run_minutes:
        run_time = timezone.now() - device.switched_at
        if run_time >= timedelta(minutes=device.max_run_minutes):
            return CommandSource.RUN_TIME
    return None
