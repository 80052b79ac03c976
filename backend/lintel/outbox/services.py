from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from django.template.loader import render_to_string
from django.utils.translation import gettext as _

from lintel.core.after_commit import enqueue_task
from lintel.core.bulk import insert_instances
from lintel.core.errors import InvalidInputError
from lintel.outbox.models import DeliveryChannel, FailureReason, OutgoingMessage
from lintel.outbox.selectors import is_channel_available
from lintel.outbox.sms import is_sms_region_supported, replace_no_break_spaces
from lintel.outbox.tasks import send_due_messages


@dataclass(frozen=True)
class EmailLink:
    label: str
    url: str


def build_email(
    recipient_address: str,
    subject: str,
    body: str,
    *,
    sender_name: str = "Lintel",
    link: EmailLink | None = None,
    **message_fields: Any,
) -> OutgoingMessage:
    """Build an unsaved e-mail, in the active language, with a text and an HTML part from plain `body`."""
    context = {"subject": subject, "body": body, "sender_name": sender_name, "link": link}
    return OutgoingMessage(
        channel=DeliveryChannel.EMAIL,
        recipient_address=recipient_address,
        subject=subject,
        body=f"{body}\n\n{link.label}: {link.url}" if link else body,
        html_body=render_to_string("outbox/email.html", context),
        **message_fields,
    )


def build_sms(phone: str, body: str, **message_fields: Any) -> OutgoingMessage:
    body = replace_no_break_spaces(body)
    return OutgoingMessage(channel=DeliveryChannel.SMS, recipient_address=phone, body=body, **message_fields)


def build_push(push_address: str, title: str, body: str, data: dict[str, str]) -> OutgoingMessage:
    return OutgoingMessage(
        channel=DeliveryChannel.PUSH, recipient_address=push_address, subject=title, body=body, push_data=data
    )


def enqueue_messages(messages: Sequence[OutgoingMessage]) -> None:
    """Store `messages` in the current transaction, for a worker to send after commit."""
    if messages:
        insert_instances(messages)
        enqueue_task(send_due_messages)


def require_email_channel(field: str | None = None) -> None:
    if not is_channel_available(DeliveryChannel.EMAIL):
        raise InvalidInputError(field, "channel_unavailable", _("E-mail is not set up on this server."))


def require_sms_channel(phone: str, field: str | None = None) -> None:
    if not is_channel_available(DeliveryChannel.SMS):
        raise InvalidInputError(
            field, "channel_unavailable", _("Text messages are not set up on this server.")
        )
    if not is_sms_region_supported(phone):
        raise InvalidInputError(field, "region_unsupported", FailureReason.REGION_UNSUPPORTED.label)
