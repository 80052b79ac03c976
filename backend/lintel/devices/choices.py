from django.db import models


class DeviceKind(models.TextChoices):
    PUMP = "pump"
    LIGHT = "light"
    LIFT = "lift"
    SENSOR = "sensor"


class SensorType(models.TextChoices):
    # Reports the distance from the sensor down to the water.
    TANK = "tank"
    # Reports a running total.
    METER = "meter"
    GENERIC = "generic"


class DeviceProtocol(models.TextChoices):
    HTTP = "http"
    TASMOTA = "tasmota"
    ESPHOME = "esphome"


class CommandSource(models.TextChoices):
    MANUAL = "manual"
    SCHEDULE = "schedule"
    TANK_FULL = "tank_full"
    RUN_TIME = "run_time"


class CommandStatus(models.TextChoices):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    NOT_CONFIRMED = "not_confirmed"
    CANCELLED = "cancelled"


class DeviceAction(models.TextChoices):
    ON = "on"
    OFF = "off"


class HistoryPeriod(models.TextChoices):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
