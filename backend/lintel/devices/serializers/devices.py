from typing import Any

from django.conf import settings
from rest_framework import serializers

from lintel.core.serializers import AttributeSerializer
from lintel.devices.choices import (
    CommandSource,
    CommandStatus,
    DeviceKind,
    DeviceProtocol,
    HistoryPeriod,
    SensorType,
)
from lintel.devices.history import History, HistoryPoint
from lintel.devices.models import Device
from lintel.devices.selectors import DeviceCounts
from lintel.devices.serializers.reports import (
    MAX_READING_VALUE,
    DeviceReadingSerializer,
    DeviceStateSerializer,
    FiniteFloatField,
)
from lintel.portfolios.fields import RecordField
from lintel.properties.models import Property

MAX_DISTANCE_CM = 10_000
OPTIONAL: dict[str, Any] = {"required": False, "allow_null": True}


class DeviceCommandSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    on = serializers.BooleanField()
    level = serializers.IntegerField(allow_null=True)
    status = serializers.ChoiceField(CommandStatus.choices, source="get_status")


class DeviceCommandLogSerializer(DeviceCommandSerializer):
    source = serializers.ChoiceField(CommandSource.choices)  # type: ignore[assignment]
    member_name = serializers.CharField(source="member.display_name", allow_null=True)
    created_at = serializers.DateTimeField()


class CommandQuerySerializer(serializers.Serializer[Any]):
    age_seconds = serializers.IntegerField(
        min_value=0,
        max_value=10**9,
        default=0,
        help_text="For a retry: the time since the user gave the command, which counts against its timeout.",
    )


class DeviceRowSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    kind = serializers.ChoiceField(DeviceKind.choices)
    sensor_type = serializers.ChoiceField(SensorType.choices, allow_null=True)
    property = serializers.UUIDField(source="property_id")
    property_name = serializers.CharField(source="property.name")
    online = serializers.SerializerMethodField()
    last_seen = serializers.DateTimeField(allow_null=True)
    state = DeviceStateSerializer(source="get_state", allow_null=True)
    switched_at = serializers.DateTimeField(allow_null=True)
    is_locked = serializers.BooleanField()
    last_command = DeviceCommandSerializer(allow_null=True)
    reading = DeviceReadingSerializer(source="get_reading", allow_null=True)
    level_percent = serializers.SerializerMethodField()
    volume_litres = serializers.SerializerMethodField()
    capacity_litres = serializers.IntegerField(allow_null=True)
    recent_levels = serializers.SerializerMethodField()
    is_low = serializers.SerializerMethodField()
    daily_usage = serializers.FloatField(allow_null=True)
    has_abnormal_usage = serializers.SerializerMethodField()

    def get_online(self, device: Device) -> bool:
        return device.is_online()

    def get_level_percent(self, device: Device) -> float | None:
        return device.get_tank_level()

    def get_volume_litres(self, device: Device) -> int | None:
        return device.get_tank_volume()

    def get_recent_levels(self, device: Device) -> list[float]:
        return [device.convert_distance(distance) for distance in device.recent_distances]

    def get_is_low(self, device: Device) -> bool:
        return device.is_tank_low()

    def get_has_abnormal_usage(self, device: Device) -> bool:
        return device.has_abnormal_usage()


class DeviceSettingsSerializer(serializers.Serializer[Any]):
    """The settings that a request and a response give in the same form."""

    name = serializers.CharField(max_length=80)
    protocol = serializers.ChoiceField(DeviceProtocol.choices, required=False)
    mqtt_channel = serializers.SlugField(max_length=64, required=False, allow_blank=True)
    max_run_minutes = serializers.IntegerField(min_value=1, max_value=7 * 24 * 60, **OPTIONAL)
    reading_unit = serializers.CharField(max_length=16, required=False, allow_blank=True)
    empty_distance_cm = FiniteFloatField(min_value=0.1, max_value=MAX_DISTANCE_CM, **OPTIONAL)
    full_distance_cm = FiniteFloatField(min_value=0.1, max_value=MAX_DISTANCE_CM, **OPTIONAL)
    capacity_litres = serializers.IntegerField(min_value=1, max_value=10**9, **OPTIONAL)
    low_level_percent = serializers.IntegerField(min_value=0, max_value=99, **OPTIONAL)
    usage_baseline = FiniteFloatField(min_value=0.001, max_value=MAX_READING_VALUE, **OPTIONAL)


class DeviceSerializer(DeviceRowSerializer, DeviceSettingsSerializer):
    time_zone = serializers.CharField(source="property.time_zone")
    mqtt_topic = serializers.CharField()
    report_url = serializers.SerializerMethodField()
    tank = serializers.UUIDField(source="tank_id", allow_null=True)
    tank_device = DeviceRowSerializer(source="tank", allow_null=True)
    has_unconfirmed_stop = serializers.BooleanField()

    def get_report_url(self, device: Device) -> str:
        return f"{settings.PUBLIC_URL}/api/v1/devices/{device.id}/readings"


class DeviceKeySerializer(serializers.Serializer[Any]):
    device_key = serializers.CharField(allow_null=True, help_text="Null when the request is a replay.")


class RegisteredDeviceSerializer(DeviceSerializer, DeviceKeySerializer):
    pass


class UpdateDeviceSerializer(DeviceSettingsSerializer):
    tank = RecordField(Device.objects.all(), **OPTIONAL)


class RegisterDeviceSerializer(UpdateDeviceSerializer):
    property = RecordField(Property.objects.all())
    kind = serializers.ChoiceField(DeviceKind.choices)
    sensor_type = serializers.ChoiceField(SensorType.choices, **OPTIONAL)


class DeviceScopeSerializer(serializers.Serializer[Any]):
    property = serializers.UUIDField(source="property_id", required=False)


class DeviceSummarySerializer(serializers.Serializer[DeviceCounts]):
    device_count = serializers.IntegerField()
    online_count = serializers.IntegerField()
    is_mqtt_available = serializers.SerializerMethodField()

    def get_is_mqtt_available(self, counts: DeviceCounts) -> bool:
        return bool(settings.MQTT_URL)


class HistoryQuerySerializer(serializers.Serializer[Any]):
    period = serializers.ChoiceField(HistoryPeriod.choices, default=HistoryPeriod.DAY.value)


class DeviceHistoryPointSerializer(serializers.Serializer[HistoryPoint]):
    start_at = serializers.DateTimeField()
    value = serializers.FloatField()


class DeviceHistorySerializer(serializers.Serializer[History]):
    start_at = serializers.DateTimeField()
    end_at = serializers.DateTimeField()
    interval_seconds = serializers.SerializerMethodField()
    points = DeviceHistoryPointSerializer(many=True)

    def get_interval_seconds(self, history: History) -> int:
        return int(history.interval.total_seconds())
