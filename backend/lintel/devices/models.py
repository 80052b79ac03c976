from datetime import datetime, timedelta
from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from lintel.core.models import BaseModel, RecordType
from lintel.core.records import RecordReference
from lintel.devices.calculations import (
    calculate_tank_level,
    generate_occurrences,
    is_usage_abnormal,
)
from lintel.devices.choices import (
    CommandSource,
    CommandStatus,
    DeviceAction,
    DeviceKind,
    DeviceProtocol,
    SensorType,
)
from lintel.devices.reports import DeviceState, Reading
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property

OFFLINE_TIMEOUT = timedelta(minutes=10)
COMMAND_TIMEOUT = timedelta(seconds=30)


def build_online_condition() -> Q:
    return Q(last_seen__gte=timezone.now() - OFFLINE_TIMEOUT)


class DeviceQuerySet(PortfolioQuerySet["Device"]):
    def filter_active(self) -> Self:
        return self.filter(property__archived_at=None)


class Device(PortfolioModel):
    property = models.ForeignKey(Property, models.PROTECT, related_name="devices")
    kind = models.CharField(choices=DeviceKind)
    name = models.CharField(max_length=80)
    sort_text = models.TextField()
    search_text = models.TextField()

    protocol = models.CharField(choices=DeviceProtocol, default=DeviceProtocol.HTTP)
    key_digest = models.CharField(unique=True)
    mqtt_topic = models.CharField(unique=True)
    # Tasmota's relay or sensor number, or ESPHome's object id.
    mqtt_channel = models.CharField(max_length=64, blank=True)
    last_seen = models.DateTimeField(null=True)
    # The types of this device's open alerts, so that a report that changes none reads no alert.
    alert_types = ArrayField(models.CharField(), default=list)

    is_on = models.BooleanField(null=True)
    level = models.PositiveSmallIntegerField(null=True)
    switched_at = models.DateTimeField(null=True)
    state_measured_at = models.DateTimeField(null=True)
    is_locked = models.BooleanField(default=False)
    # The only command that can still be pending.
    last_command = models.ForeignKey("DeviceCommand", models.SET_NULL, null=True, related_name="+")
    # The source of an automatic stop that the device has not acknowledged yet.
    pending_stop_source = models.CharField(choices=CommandSource, blank=True)
    max_run_minutes = models.PositiveIntegerField(null=True)
    tank = models.ForeignKey("self", models.PROTECT, null=True, related_name="pumps")

    sensor_type = models.CharField(choices=SensorType, null=True)  # noqa: DJ001
    # A tank's value is a distance in centimetres.
    reading_value = models.FloatField(null=True)
    reading_unit = models.CharField(max_length=16, blank=True)
    reading_measured_at = models.DateTimeField(null=True)
    first_reading_at = models.DateTimeField(null=True)
    # A tank's last distance in each of its latest hours, so that a list row needs no history query.
    recent_distances = ArrayField(models.FloatField(), default=list)
    empty_distance_cm = models.FloatField(null=True)
    full_distance_cm = models.FloatField(null=True)
    capacity_litres = models.PositiveIntegerField(null=True)
    low_level_percent = models.PositiveSmallIntegerField(null=True)
    usage_baseline = models.FloatField(null=True)
    # A meter's consumption since its first reading. Unlike `reading_value`, it survives a meter reset.
    total_usage = models.FloatField(default=0)
    daily_usage = models.FloatField(null=True)

    objects = DeviceQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="device_tank_calibration", condition=Q(empty_distance_cm__gt=F("full_distance_cm"))
            ),
            models.CheckConstraint(
                name="device_pump_settings",
                condition=Q(kind=DeviceKind.PUMP) | Q(tank=None, max_run_minutes=None),
            ),
        ]
        indexes = [models.Index(name="device_list", fields=["portfolio", "sort_text", "id"])]

    def get_reference(self) -> RecordReference:
        return RecordReference(RecordType.DEVICE, self.id)

    def get_audience(self) -> Audience:
        return Audience(self.portfolio_id, Permission.VIEW_DEVICES, self.property_id)

    def is_online(self) -> bool:
        return self.last_seen is not None and self.last_seen >= timezone.now() - OFFLINE_TIMEOUT

    def get_state(self) -> DeviceState | None:
        return None if self.is_on is None else DeviceState(self.is_on, self.level)

    def get_reading(self) -> Reading | None:
        return None if self.reading_value is None else Reading(self.reading_value, self.reading_unit)

    def get_pending_command(self) -> "DeviceCommand | None":
        command = self.last_command
        return command if command and command.get_status() == CommandStatus.PENDING else None

    def has_unconfirmed_stop(self) -> bool:
        """True when an automatic stop could not be sent, or its first command has expired."""
        command = self.get_pending_command()
        return bool(self.pending_stop_source) and (command is None or command.is_retry)

    def convert_distance(self, distance_cm: float) -> float:
        """Return the level of this tank, in percent, at `distance_cm`."""
        assert self.empty_distance_cm is not None
        assert self.full_distance_cm is not None
        return calculate_tank_level(distance_cm, self.empty_distance_cm, self.full_distance_cm)

    def get_tank_level(self) -> float | None:
        if self.sensor_type != SensorType.TANK or self.reading_value is None:
            return None
        return self.convert_distance(self.reading_value)

    def get_tank_volume(self) -> int | None:
        level = self.get_tank_level()
        if level is None or self.capacity_litres is None:
            return None
        return round(self.capacity_litres * level / 100)

    def is_tank_low(self) -> bool:
        level = self.get_tank_level()
        return level is not None and self.low_level_percent is not None and level <= self.low_level_percent

    def is_tank_full(self) -> bool:
        return self.get_tank_level() == 100

    def has_abnormal_usage(self) -> bool:
        if self.daily_usage is None or self.usage_baseline is None:
            return False
        return is_usage_abnormal(self.daily_usage, self.usage_baseline)


class DeviceCommand(BaseModel):
    device = models.ForeignKey(Device, models.CASCADE, related_name="commands", db_index=False)
    on = models.BooleanField()
    level = models.PositiveSmallIntegerField(null=True)
    source = models.CharField(choices=CommandSource)
    member = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+")
    # True when it repeats an automatic stop that was not confirmed.
    is_retry = models.BooleanField(default=False)
    expires_at = models.DateTimeField(db_index=True)
    delivered_at = models.DateTimeField(null=True)
    # When the device reported that it ran the command, which can be after `expires_at`.
    acknowledged_at = models.DateTimeField(null=True)
    cancelled_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(name="device_command_list", fields=["device", "created_at", "id"])]

    def get_status(self) -> CommandStatus:
        if self.acknowledged_at and self.acknowledged_at < self.expires_at:
            return CommandStatus.CONFIRMED
        if self.cancelled_at:
            return CommandStatus.CANCELLED
        return CommandStatus.PENDING if timezone.now() < self.expires_at else CommandStatus.NOT_CONFIRMED

    def matches_state(self, state: DeviceState) -> bool:
        has_level = not self.on or self.level is None or state.level in (None, self.level)
        return state.on == self.on and has_level


class DeviceScheduleQuerySet(PortfolioQuerySet["DeviceSchedule"]):
    property_path = "device__property_id"


class DeviceSchedule(PortfolioModel):
    device = models.ForeignKey(Device, models.CASCADE, related_name="schedules")
    # ISO weekdays: Monday is 1.
    days = ArrayField(models.PositiveSmallIntegerField())
    time = models.TimeField()
    action = models.CharField(choices=DeviceAction)
    next_run_at = models.DateTimeField(db_index=True)
    # The property's time zone when `next_run_at` was calculated.
    time_zone = models.CharField()

    objects = DeviceScheduleQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="device_schedule_days",
                condition=Q(days__len__gt=0, days__contained_by=[1, 2, 3, 4, 5, 6, 7]),
            )
        ]
        indexes = [models.Index(name="device_schedule_list", fields=["portfolio", "time", "id"])]

    def find_last_run(self, now: datetime) -> datetime:
        return max(
            run for run in generate_occurrences(self.days, self.time, self.time_zone, now) if run <= now
        )

    def find_next_run(self, now: datetime) -> datetime:
        return min(
            run for run in generate_occurrences(self.days, self.time, self.time_zone, now) if run > now
        )


class ReadingSample(models.Model):
    """A sensor's last reading in one sampling interval."""

    pk = models.CompositePrimaryKey("device", "interval_start")
    device = models.ForeignKey(Device, models.CASCADE, related_name="samples", db_index=False)
    interval_start = models.DateTimeField(db_index=True)
    measured_at = models.DateTimeField()
    value = models.FloatField()
    total_usage = models.FloatField()
