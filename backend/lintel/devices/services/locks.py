from uuid import UUID

from lintel.core.errors import AccessDeniedError
from lintel.devices.models import Device, DeviceQuerySet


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
