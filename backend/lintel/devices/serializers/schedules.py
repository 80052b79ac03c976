from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from lintel.devices.choices import DeviceAction
from lintel.devices.models import Device
from lintel.portfolios.fields import RecordField


# OpenAPI's "time" format requires seconds and an offset.
@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class LocalTimeField(serializers.TimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)


class DeviceScheduleInputSerializer(serializers.Serializer[Any]):
    days = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=7),
        allow_empty=False,
        max_length=7,
        help_text="ISO weekdays: Monday is 1.",
    )
    time = LocalTimeField(help_text="HH:mm in the property's time zone.")
    action = serializers.ChoiceField(DeviceAction.choices)


class CreateDeviceScheduleSerializer(DeviceScheduleInputSerializer):
    device = RecordField(Device.objects.all())


class DeviceScheduleSerializer(DeviceScheduleInputSerializer):
    id = serializers.UUIDField()
    device = serializers.UUIDField(source="device_id")
    device_name = serializers.CharField(source="device.name")
    is_paused = serializers.BooleanField(source="device.is_locked")
    time_zone = serializers.CharField()
    next_run_at = serializers.DateTimeField()
