from decimal import Decimal

from django.db.models import Q
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy, ngettext

from lintel.assistant.answering.answer import Answer, RecordCard
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.formatting import format_ratio, join_details
from lintel.core.formatting import format_number
from lintel.core.models import RecordType
from lintel.devices.choices import DeviceKind, SensorType
from lintel.devices.models import Device, build_online_condition
from lintel.devices.selectors import list_devices

KINDS = {
    "PUMP": (gettext_lazy("Pumps"), Q(kind=DeviceKind.PUMP)),
    "LIGHT": (gettext_lazy("Lights"), Q(kind=DeviceKind.LIGHT)),
    "LIFT": (gettext_lazy("Lifts"), Q(kind=DeviceKind.LIFT)),
    "TANK": (gettext_lazy("Tanks"), Q(sensor_type=SensorType.TANK)),
    "METER": (gettext_lazy("Meters"), Q(sensor_type=SensorType.METER)),
}


def answer_device_status(context: Context) -> Answer:
    kinds = context.match_concepts(KINDS)
    filter_names = [str(name) for name, _condition in kinds]
    devices = list_devices(context.membership, context.query.property_id).filter(
        Q(*(condition for _name, condition in kinds), _connector=Q.OR)
    )
    offline_devices = devices.exclude(build_online_condition())
    count, offline_count = devices.count(), offline_devices.count()
    if not count:
        return Answer([_("There are no matching devices.")], filter_names=filter_names)

    online_count = count - offline_count
    offline = ngettext("{count} device is offline.", "{count} devices are offline.", offline_count)
    online = ngettext("{count} device is online.", "{count} devices are online.", online_count)
    sentences = [
        offline.format(count=offline_count) if offline_count else _("No devices are offline."),
        online.format(count=online_count) if online_count else "",
    ]
    if context.has_concept("OFFLINE"):
        devices, count = offline_devices, offline_count
    cards = list(map(_build_card, devices[context.get_page()]))
    if count == len(cards) == 1:
        sentences.insert(0, f"{cards[0].title}: {cards[0].value}.")
    return Answer(sentences, records=cards, record_count=count, filter_names=filter_names)


def _build_card(device: Device) -> RecordCard:
    subtitle = join_details(
        device.property.name,
        _("Low level") if device.is_tank_low() else "",
        _("Unusual use") if device.has_abnormal_usage() else "",
    )
    return RecordCard(RecordType.DEVICE, device.id, device.name, subtitle, _describe_state(device))


def _describe_state(device: Device) -> str:
    if not device.is_online():
        return _("Offline")
    if (level := device.get_tank_level()) is not None:
        return _("{percent} full").format(percent=format_ratio(Decimal(round(level)) / 100))
    if device.reading_value is not None:
        return f"{format_number(device.reading_value)} {device.reading_unit}".strip()
    if device.is_on is None:
        return _("Online")
    return _("Switched on") if device.is_on else _("Switched off")
