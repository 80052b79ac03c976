from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from lintel.outbox.errors import DeliveryError
from lintel.outbox.models import DeliveryStatus, FailureReason, OutgoingMessage
from lintel.outbox.sms import SendResult


class PushBackend(Protocol):
    def register(self, device_token: str) -> str:
        """Return the address under which `send` reaches the phone that holds `device_token`."""

    def send(self, to: str, title: str, body: str, data: dict[str, str]) -> SendResult:
        """A failure is final; raise OSError to have it retried."""


def get_push_backend() -> PushBackend:
    backend: PushBackend = import_string(settings.PUSH_BACKEND)()
    return backend


def send_push(message: OutgoingMessage) -> None:
    backend = get_push_backend()
    result = backend.send(message.recipient_address, message.subject, message.body, message.push_data)
    if result == DeliveryStatus.FAILED:
        raise DeliveryError(FailureReason.RECIPIENT_REFUSED)
