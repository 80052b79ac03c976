from datetime import datetime, timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.core.stored_text import TextTemplate
from lintel.devices import texts
from lintel.devices.choices import CommandSource, DeviceAction
from lintel.devices.models import Device, DeviceSchedule
from lintel.devices.services.activity import log_device_activity
from lintel.devices.services.commands import find_start_error, issue_command, request_stop
from lintel.devices.services.locks import lock_device
from lintel.devices.services.validation import validate_controllable
from lintel.portfolios.models import Membership

# An "on" that the job reaches later than this is missed.
MAX_START_DELAY = timedelta(minutes=1)


@transaction.atomic
def create_schedule(actor: Membership, *, device: Device, **fields: Any) -> DeviceSchedule:
    validate_controllable(device)
    schedule = DeviceSchedule(portfolio_id=device.portfolio_id, device=lock_device(device.id), **fields)
    _save_schedule(actor, schedule, texts.SCHEDULE_CREATED)
    return schedule


@transaction.atomic
def update_schedule(actor: Membership, schedule: DeviceSchedule, **changes: Any) -> DeviceSchedule:
    device = lock_device(schedule.device_id)
    # Saving moves `next_run_at` on, which would drop an occurrence that is due but has not run.
    run_due_schedules(device)
    stored_schedule = device.schedules.filter(id=schedule.id).first()
    if stored_schedule is None:
        raise AccessDeniedError
    for field_name, value in changes.items():
        setattr(stored_schedule, field_name, value)
    _save_schedule(actor, stored_schedule, texts.SCHEDULE_UPDATED)
    return stored_schedule


@transaction.atomic
def delete_schedule(actor: Membership, schedule: DeviceSchedule) -> None:
    lock_device(schedule.device_id)
    _log_change(actor, schedule, texts.SCHEDULE_DELETED)
    schedule.delete()


def run_due_schedules(device: Device) -> None:
    """Run the due occurrences of the locked `device`, and move each schedule to its next one."""
    now = timezone.now()
    schedules = list(device.schedules.all())
    due_schedules = [schedule for schedule in schedules if schedule.next_run_at <= now]
    if due_schedules and not device.is_locked:
        latest = max(due_schedules, key=lambda schedule: (schedule.find_last_run(now), schedule.time))
        if latest.action == DeviceAction.ON and _can_start(device, now - latest.find_last_run(now)):
            device.update_fields(pending_stop_source="")
            issue_command(device, CommandSource.SCHEDULE, on=True)
        elif any(schedule.action == DeviceAction.OFF for schedule in due_schedules):
            request_stop(device, CommandSource.SCHEDULE)
    for schedule in schedules:
        if schedule in due_schedules or schedule.time_zone != device.property.time_zone:
            _plan_next_run(schedule, now)


def _can_start(device: Device, delay: timedelta) -> bool:
    is_available = device.is_online() and device.property.archived_at is None
    return delay <= MAX_START_DELAY and is_available and find_start_error(device) is None


def _save_schedule(actor: Membership, schedule: DeviceSchedule, template: TextTemplate) -> None:
    schedule.days = sorted(set(schedule.days))
    other_schedules = schedule.device.schedules.exclude(id=schedule.id)
    if other_schedules.filter(time=schedule.time, days__overlap=schedule.days).exists():
        raise InvalidInputError("time", "schedule_conflict", _("This device already has a schedule then."))
    _plan_next_run(schedule, timezone.now())
    _log_change(actor, schedule, template)


def _plan_next_run(schedule: DeviceSchedule, now: datetime) -> None:
    schedule.time_zone = schedule.device.property.time_zone
    schedule.next_run_at = schedule.find_next_run(now)
    schedule.save()


def _log_change(actor: Membership, schedule: DeviceSchedule, template: TextTemplate) -> None:
    log_device_activity(actor, schedule.device, template, time=f"{schedule.time:%H:%M}")
