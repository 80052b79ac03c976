from typing import Literal, Protocol

import phonenumbers
from django.conf import settings
from django.utils.module_loading import import_string

from lintel.outbox.errors import DeliveryError
from lintel.outbox.models import DeliveryStatus, FailureReason, OutgoingMessage

SendResult = Literal[DeliveryStatus.SENT, DeliveryStatus.FAILED]

GSM_BASIC_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
GSM_EXTENSION_CHARACTERS = frozenset("\f^{}\\[~]|€")


class SmsBackend(Protocol):
    def send(self, to: str, body: str) -> SendResult:
        """Send `body` to the E.164 number `to`. A failure is final; raise OSError to have it retried."""


def send_sms(message: OutgoingMessage) -> None:
    if not is_sms_region_supported(message.recipient_address):
        raise DeliveryError(FailureReason.REGION_UNSUPPORTED)
    backend: SmsBackend = import_string(settings.SMS_BACKEND)()
    if backend.send(message.recipient_address, message.body) == DeliveryStatus.FAILED:
        raise DeliveryError(FailureReason.RECIPIENT_REFUSED)


def is_sms_region_supported(phone: str) -> bool:
    """Return whether the E.164 number `phone` is in SMS_REGIONS. An empty setting allows every region."""
    try:
        number = phonenumbers.parse(phone)
    except phonenumbers.NumberParseException:
        return False
    main_region = phonenumbers.region_code_for_country_code(number.country_code or 0)
    region = phonenumbers.region_code_for_number(number) or main_region
    return not settings.SMS_REGIONS or region in settings.SMS_REGIONS


def replace_no_break_spaces(body: str) -> str:
    """The no-break spaces of formatted amounts are outside the GSM alphabet, which doubles the cost."""
    return body.replace("\u00a0", " ").replace("\u202f", " ")


def count_sms_segments(body: str) -> int:
    """Return the number of messages that a carrier bills for `body`."""
    if set(body) <= GSM_BASIC_CHARACTERS | GSM_EXTENSION_CHARACTERS:
        widths = [2 if character in GSM_EXTENSION_CHARACTERS else 1 for character in body]
        single_capacity, multipart_capacity = 160, 153
    else:
        widths = [2 if ord(character) > 0xFFFF else 1 for character in body]
        single_capacity, multipart_capacity = 70, 67
    capacity = single_capacity if sum(widths) <= single_capacity else multipart_capacity

    segment_count = free_width = 0
    for width in widths:
        # A character of two code units is never split between segments.
        if width > free_width:
            segment_count += 1
            free_width = capacity
        free_width -= width
    return segment_count
