from django.conf import settings
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.devices.choices import DeviceKind, DeviceProtocol, SensorType
from lintel.devices.models import Device

# The kind or sensor type to which each optional setting applies.
SETTING_SCOPES = {
    "sensor_type": DeviceKind.SENSOR,
    "max_run_minutes": DeviceKind.PUMP,
    "tank": DeviceKind.PUMP,
    "empty_distance_cm": SensorType.TANK,
    "full_distance_cm": SensorType.TANK,
    "capacity_litres": SensorType.TANK,
    "low_level_percent": SensorType.TANK,
    "usage_baseline": SensorType.METER,
}


def validate_settings(device: Device) -> None:
    for field_name, scope in SETTING_SCOPES.items():
        if getattr(device, field_name) is not None and scope not in (device.kind, device.sensor_type):
            raise InvalidInputError(
                field_name, "not_applicable", _("This kind of device has no such setting.")
            )
    if device.sensor_type == SensorType.TANK:
        _validate_calibration(device)
    tank = device.tank
    if tank and (tank.sensor_type != SensorType.TANK or tank.property_id != device.property_id):
        raise InvalidInputError("tank", "invalid_tank", _("Choose a tank sensor in the same property."))
    if device.protocol != DeviceProtocol.HTTP:
        _validate_mqtt_settings(device)


def _validate_calibration(device: Device) -> None:
    if device.empty_distance_cm is None or device.full_distance_cm is None:
        field_name = "empty_distance_cm" if device.empty_distance_cm is None else "full_distance_cm"
        raise InvalidInputError(field_name, "required", _("A tank needs its empty and its full distance."))
    if device.full_distance_cm >= device.empty_distance_cm:
        message = _("The water is closer to the sensor when the tank is full, so enter a shorter distance.")
        raise InvalidInputError("full_distance_cm", "invalid_calibration", message)


def _validate_mqtt_settings(device: Device) -> None:
    if not settings.MQTT_URL:
        raise InvalidInputError("protocol", "mqtt_unavailable", _("This server has no MQTT broker set up."))
    if device.protocol == DeviceProtocol.ESPHOME:
        if not device.mqtt_channel:
            raise InvalidInputError("mqtt_channel", "required", _("Enter the object ID from ESPHome."))
    elif device.mqtt_channel and not device.mqtt_channel.isdigit():
        raise InvalidInputError("mqtt_channel", "invalid", _("Enter the number of the relay or sensor."))
    elif device.sensor_type == SensorType.GENERIC:
        message = _("With Tasmota, a sensor must be a tank sensor or an energy meter.")
        raise InvalidInputError("protocol", "unsupported_sensor", message)


def validate_controllable(device: Device) -> None:
    if device.kind == DeviceKind.SENSOR:
        raise InvalidInputError(None, "not_controllable", _("A sensor cannot be turned on or off."))
