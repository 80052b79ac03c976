from django.conf import settings

from lintel.outbox.models import DeliveryChannel


def is_channel_available(channel: str) -> bool:
    backends: dict[str, str] = {
        DeliveryChannel.EMAIL: settings.EMAIL_BACKEND,
        DeliveryChannel.SMS: settings.SMS_BACKEND,
        DeliveryChannel.PUSH: settings.PUSH_BACKEND,
    }
    return bool(backends[channel])
