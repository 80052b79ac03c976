import math
from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from lintel.devices.models import DeviceCommand
from lintel.devices.reports import DeviceState, Reading, Report

MAX_READING_VALUE = 1e15
MAX_REPORT_AGE = timedelta(hours=24)


class FiniteFloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if isinstance(data, bool) or not math.isfinite(value):
            self.fail("invalid")
        return value


class DeviceStateSerializer(serializers.Serializer[Any]):
    on = serializers.BooleanField()
    level = serializers.IntegerField(min_value=0, max_value=100, required=False, allow_null=True)


class DeviceReadingSerializer(serializers.Serializer[Any]):
    value = FiniteFloatField(min_value=-MAX_READING_VALUE, max_value=MAX_READING_VALUE)
    unit = serializers.CharField(max_length=16, required=False, allow_blank=True)


class DeviceReportSerializer(serializers.Serializer[Any]):
    state = DeviceStateSerializer(required=False, allow_null=True)
    reading = DeviceReadingSerializer(required=False, allow_null=True)
    command = serializers.UUIDField(
        required=False, allow_null=True, help_text="The last command that it ran."
    )
    measured_at = serializers.DateTimeField(required=False)

    def validate_measured_at(self, measured_at: datetime) -> datetime:
        # With an unset clock, a device would look online while all its reports were ignored as outdated.
        if measured_at < timezone.now() - MAX_REPORT_AGE:
            raise serializers.ValidationError(
                f"measured_at must be within the last 24 hours, got {measured_at.isoformat()}.", "too_old"
            )
        return measured_at


def parse_report(body: Any) -> Report:
    """Validate a report in the form of the HTTP protocol, or raise ValidationError."""
    serializer = DeviceReportSerializer(data=body)
    serializer.is_valid(raise_exception=True)
    fields = serializer.validated_data
    return Report(
        state=DeviceState(**fields["state"]) if fields.get("state") else None,
        reading=Reading(**fields["reading"]) if fields.get("reading") else None,
        command_id=fields.get("command"),
        measured_at=fields.get("measured_at"),
    )


class PendingCommandSerializer(serializers.ModelSerializer[DeviceCommand]):
    class Meta:
        model = DeviceCommand
        fields = ["id", "on", "level", "expires_at"]


class DeviceReportResultSerializer(serializers.Serializer[Any]):
    pending_commands = PendingCommandSerializer(many=True)
