from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

DEVICE_CREATED = define_text("device.created", _("{actor} added the device {device}"))
DEVICE_UPDATED = define_text("device.updated", _("{actor} edited the device {device}"))
DEVICE_DELETED = define_text("device.deleted", _("{actor} removed the device {device}"))
KEY_REPLACED = define_text("device.key_replaced", _("{actor} replaced the key of {device}"))
DEVICE_LOCKED = define_text("device.locked", _("{actor} locked {device} for maintenance"))
DEVICE_UNLOCKED = define_text("device.unlocked", _("{actor} removed the maintenance lock of {device}"))
SCHEDULE_CREATED = define_text("device.schedule_created", _("{actor} added a {time} schedule to {device}"))
SCHEDULE_UPDATED = define_text("device.schedule_updated", _("{actor} edited the {time} schedule of {device}"))
SCHEDULE_DELETED = define_text(
    "device.schedule_deleted", _("{actor} deleted the {time} schedule of {device}")
)

COMMAND_ON = define_text("device.command_on", _("{actor} told {device} to turn on"))
COMMAND_OFF = define_text("device.command_off", _("{actor} told {device} to turn off"))
COMMAND_LEVEL = define_text("device.command_level", _("{actor} told {device} to go to {level}%"))
SCHEDULED_ON = define_text("device.scheduled_on", _("A schedule told {device} to turn on"))
SCHEDULED_OFF = define_text("device.scheduled_off", _("A schedule told {device} to turn off"))
TANK_FULL_STOP = define_text("device.tank_full_stop", _("{actor} told {device} to stop: its tank is full"))
RUN_TIME_STOP = define_text(
    "device.run_time_stop", _("{actor} told {device} to stop: it reached its longest run time")
)

OFFLINE_TITLE = define_text("device.offline", _("{device} is offline"))
LOW_TANK_TITLE = define_text("device.low_tank", _("{device} is low"))
ABNORMAL_USAGE_TITLE = define_text("device.abnormal_usage", _("{device} shows unusual use"))
STOP_NOT_CONFIRMED_TITLE = define_text(
    "device.stop_not_confirmed", _("{device} has not confirmed that it stopped")
)
PROPERTY_DETAIL = define_text("device.property", "{property}")
