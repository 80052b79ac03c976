from collections.abc import Iterable, Sequence

from lintel.alerts.models import Alert, AlertSeverity, AlertType
from lintel.alerts.services import build_alert, sync_alerts
from lintel.core.bulk import update_instances
from lintel.core.models import RecordType
from lintel.core.stored_text import StoredText
from lintel.devices import texts
from lintel.devices.choices import DeviceKind
from lintel.devices.models import Device
from lintel.notifications.models import Notification, NotificationType
from lintel.notifications.services import build_notification, send_notifications
from lintel.portfolios.activity import publish_change
from lintel.portfolios.models import Membership
from lintel.portfolios.selectors import list_audience_members

ALERT_TITLES = {
    AlertType.DEVICE_OFFLINE: texts.OFFLINE_TITLE,
    AlertType.LOW_TANK: texts.LOW_TANK_TITLE,
    AlertType.ABNORMAL_USAGE: texts.ABNORMAL_USAGE_TITLE,
}


def review_alerts(devices: Iterable[Device]) -> None:
    """Open or resolve the alerts of one property's locked `devices`, where a cause has begun or ended."""
    if changed_devices := [device for device in devices if _list_alert_types(device) != device.alert_types]:
        sync_device_alerts(changed_devices)
        # The app refetches only device queries on a device event, and alerts show elsewhere.
        publish_change(RecordType.PROPERTY, changed_devices[0].get_audience())


def sync_device_alerts(devices: Sequence[Device]) -> None:
    """`devices` must be locked, and of one property."""
    alerts = []
    for device in devices:
        device.alert_types = alert_types = _list_alert_types(device)
        alerts += [_build_alert(device, type) for type in alert_types]
    update_instances(devices, ["alert_types"])
    devices_by_id = {device.id: device for device in devices}
    if new_alerts := sync_alerts(ALERT_TITLES, devices_by_id, alerts):
        members = list_audience_members(devices[0].get_audience())
        send_notifications(
            _build_notification(member, devices_by_id[alert.record_id], alert.title)
            for alert in new_alerts
            for member in members
        )


def resolve_device_alerts(device: Device) -> None:
    sync_alerts(ALERT_TITLES, [device.id], [])


def notify_device_audience(device: Device, title: StoredText) -> None:
    members = list_audience_members(device.get_audience())
    send_notifications(_build_notification(member, device, title) for member in members)


def _build_notification(member: Membership, device: Device, title: StoredText) -> Notification:
    return build_notification(
        member, NotificationType.DEVICES, title, _build_detail(device), device.get_reference()
    )


def _list_alert_types(device: Device) -> list[AlertType]:
    causes = {
        # A device that has never reported is still being installed.
        AlertType.DEVICE_OFFLINE: device.last_seen is not None and not device.is_online(),
        AlertType.LOW_TANK: device.is_tank_low(),
        AlertType.ABNORMAL_USAGE: device.has_abnormal_usage(),
    }
    if not any(causes.values()) or device.property.archived_at:
        return []
    return [type for type, is_present in causes.items() if is_present]


def _build_alert(device: Device, type: AlertType) -> Alert:
    is_critical = type == AlertType.LOW_TANK or device.kind in (DeviceKind.PUMP, DeviceKind.LIFT)
    return build_alert(
        type,
        AlertSeverity.CRITICAL if is_critical else AlertSeverity.WARN,
        device.get_reference(),
        device.get_audience(),
        title=ALERT_TITLES[type].bind_parameters(device=device.name),
        detail=_build_detail(device),
    )


def _build_detail(device: Device) -> StoredText:
    return texts.PROPERTY_DETAIL.bind_parameters(property=device.property.name)
