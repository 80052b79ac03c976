"""Device status, limited to what a member may see."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count

from lintel.devices.models import Device, DeviceQuerySet, build_online_condition
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission


@dataclass(frozen=True)
class DeviceCounts:
    device_count: int
    online_count: int


def list_devices(membership: Membership, property_id: UUID | None = None) -> DeviceQuerySet:
    """Return the devices of `property_id`, or of every property that is not archived."""
    if not membership.has_permission(Permission.VIEW_DEVICES):
        return Device.objects.none()
    devices = Device.objects.filter_by_membership(membership).select_related("property")
    devices = devices.filter(property_id=property_id) if property_id else devices.filter_active()
    return devices.order_by("sort_text", "id")


def count_devices(membership: Membership, property_id: UUID | None = None) -> DeviceCounts:
    counts = list_devices(membership, property_id).aggregate(
        device_count=Count("id"), online_count=Count("id", filter=build_online_condition())
    )
    return DeviceCounts(**counts)
