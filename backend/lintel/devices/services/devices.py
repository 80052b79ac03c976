import secrets
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.search import build_sort_text, normalize_text
from lintel.core.tokens import generate_token, hash_token
from lintel.devices import texts
from lintel.devices.choices import DeviceKind, SensorType
from lintel.devices.models import Device
from lintel.devices.services.activity import log_device_activity
from lintel.devices.services.alerts import resolve_device_alerts, sync_device_alerts
from lintel.devices.services.commands import enforce_stops
from lintel.devices.services.locks import lock_device
from lintel.devices.services.validation import validate_settings
from lintel.portfolios.models import Membership
from lintel.properties.models import Property


@transaction.atomic
def register_device(
    actor: Membership, *, property: Property, kind: str, name: str, **settings: Any
) -> tuple[Device, str]:
    """Return the new device and its key, of which only the digest is stored."""
    if property.archived_at:
        raise InvalidInputError("property", "property_archived", _("This property is archived."))
    device_key = generate_token()
    device = build_device(property, device_key, kind=kind, name=name, **settings)
    validate_settings(device)
    device.save()
    log_device_activity(actor, device, texts.DEVICE_CREATED)
    return device, device_key


def build_device(property: Property, device_key: str, **fields: Any) -> Device:
    device = Device(
        portfolio_id=property.portfolio_id,
        property=property,
        key_digest=hash_token(device_key),
        mqtt_topic=f"lintel-{secrets.token_hex(8)}",
        **fields,
    )
    if device.kind == DeviceKind.SENSOR and device.sensor_type is None:
        device.sensor_type = SensorType.METER if device.usage_baseline else SensorType.GENERIC
    _index_device(device)
    return device


@transaction.atomic
def update_device(actor: Membership, device_id: UUID, **changes: Any) -> Device:
    device = lock_device(device_id)
    for field_name, value in changes.items():
        setattr(device, field_name, value)
    validate_settings(device)
    _index_device(device)
    device.save()
    sync_device_alerts([device])
    enforce_stops(device)
    log_device_activity(actor, device, texts.DEVICE_UPDATED)
    return device


@transaction.atomic
def replace_device_key(actor: Membership, device_id: UUID) -> str:
    device = lock_device(device_id)
    device_key = generate_token()
    device.update_fields(key_digest=hash_token(device_key))
    log_device_activity(actor, device, texts.KEY_REPLACED)
    return device_key


@transaction.atomic
def delete_device(actor: Membership, device_id: UUID) -> None:
    device = lock_device(device_id)
    if pump := device.pumps.first():
        message = _("This tank stops {pump} when it is full. Change that pump’s settings first.")
        raise InvalidInputError(None, "tank_in_use", message.format(pump=pump.name))
    resolve_device_alerts(device)
    log_device_activity(actor, device, texts.DEVICE_DELETED)
    device.delete()


def _index_device(device: Device) -> None:
    """Lists show tanks, then controllable devices, then the other sensors."""
    section_index = {SensorType.TANK.value: 0, None: 1}.get(device.sensor_type, 2)
    device.sort_text = f"{section_index}{build_sort_text(device.name)}"
    device.search_text = normalize_text(device.name)
