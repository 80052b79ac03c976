import logging
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from lintel.outbox.email import SharedEmailConnection, send_email
from lintel.outbox.errors import DeliveryError
from lintel.outbox.models import DeliveryChannel, DeliveryStatus, FailureReason, OutgoingMessage
from lintel.outbox.push import send_push
from lintel.outbox.selectors import is_channel_available
from lintel.outbox.sms import send_sms

logger = logging.getLogger(__name__)

# These values retry a message for about a day.
MAX_ATTEMPT_COUNT = 30
FIRST_RETRY_SECONDS = 30
MAX_RETRY_SECONDS = 3600


@transaction.atomic
def deliver_next_message(email_connection: SharedEmailConnection) -> bool:
    """Attempt one due message, in the order: single secrets, other single messages, bulk messages.

    Return False when none is due.
    """
    message = (
        OutgoingMessage.objects.filter(status=DeliveryStatus.PENDING, next_attempt_at__lte=timezone.now())
        .order_by("is_bulk", "-has_secret", "next_attempt_at")
        .select_for_update(skip_locked=True)
        .first()
    )
    if message is None:
        return False
    message.attempt_count += 1
    try:
        _send_message(message, email_connection)
    except DeliveryError as error:
        _record_failure(message, error.reason)
    except OSError as error:
        logger.warning("Sending message %s failed: %r", message.id, error)
        _record_failure(message, FailureReason.SERVER_UNREACHABLE)
    except Exception:
        # An unexpected error must not leave this message at the head of the queue.
        logger.exception("Sending message %s failed", message.id)
        _record_failure(message, FailureReason.SERVER_UNREACHABLE)
    else:
        message.status = DeliveryStatus.SENT
        message.failure_reason = ""
    if message.has_secret and message.status != DeliveryStatus.PENDING:
        message.body = message.html_body = ""
    message.save()
    return True


def _send_message(message: OutgoingMessage, email_connection: SharedEmailConnection) -> None:
    if message.expires_at and message.expires_at <= timezone.now():
        raise DeliveryError(FailureReason.EXPIRED)
    if not is_channel_available(message.channel):
        raise DeliveryError(FailureReason.CHANNEL_UNAVAILABLE)
    if message.channel == DeliveryChannel.EMAIL:
        send_email(message, email_connection)
    elif message.channel == DeliveryChannel.SMS:
        send_sms(message)
    else:
        send_push(message)


def _record_failure(message: OutgoingMessage, reason: FailureReason) -> None:
    message.failure_reason = reason
    if reason != FailureReason.SERVER_UNREACHABLE or message.attempt_count >= MAX_ATTEMPT_COUNT:
        message.status = DeliveryStatus.FAILED
        return
    delay_seconds = min(FIRST_RETRY_SECONDS * 2 ** (message.attempt_count - 1), MAX_RETRY_SECONDS)
    retry_time = timezone.now() + timedelta(seconds=delay_seconds)
    message.next_attempt_at = min(retry_time, message.expires_at or retry_time)
