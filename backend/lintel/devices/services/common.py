from uuid import UUID

from django.utils.translation import gettext as _

from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.core.models import RecordType
from lintel.core.stored_text import TextParameter, TextTemplate
from lintel.devices.choices import DeviceKind
from lintel.devices.models import Device, DeviceQuerySet
from lintel.portfolios.activity import publish_change, record_activity
from lintel.portfolios.models import Membership


def lock_devices() -> DeviceQuerySet:
    """Every write to a device, its commands or its schedules holds the device's row lock.

    Do not join to this query: after waiting for the lock, PostgreSQL does not read joined rows again.
    """
    return Device.objects.select_for_update(no_key=True).order_by("id")


def lock_device(device_id: UUID) -> Device:
    device = lock_devices().filter(id=device_id).first()
    if device is None:
        raise AccessDeniedError
    return device


def validate_controllable(device: Device) -> None:
    if device.kind == DeviceKind.SENSOR:
        raise InvalidInputError(None, "not_controllable", _("A sensor cannot be turned on or off."))


def log_device_activity(
    actor: Membership | None, device: Device, template: TextTemplate, **parameters: TextParameter
) -> None:
    text = template.bind_parameters(device=device.name, **parameters)
    record_activity(actor, text, device.get_reference(), device.get_audience())


def publish_device_change(device: Device) -> None:
    publish_change(RecordType.DEVICE, device.get_audience())
