from lintel.core.models import RecordType
from lintel.core.stored_text import TextParameter, TextTemplate
from lintel.devices.models import Device
from lintel.portfolios.activity import publish_change, record_activity
from lintel.portfolios.models import Membership


def log_device_activity(
    actor: Membership | None, device: Device, template: TextTemplate, **parameters: TextParameter
) -> None:
    text = template.bind_parameters(device=device.name, **parameters)
    record_activity(actor, text, device.get_reference(), device.get_audience())


def publish_device_change(device: Device) -> None:
    publish_change(RecordType.DEVICE, device.get_audience())
