"""The worker's part: turns an announcement into one message per recipient and channel."""

from dataclasses import replace
from uuid import UUID

from django.db import transaction
from django.utils import translation
from django.utils.text import Truncator

from lintel.core.bulk import insert_instances
from lintel.core.formatting import collapse_whitespace
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.messaging import texts
from lintel.messaging.choices import MessageChannel
from lintel.messaging.models import Announcement, Delivery, InboxMessage
from lintel.messaging.rendering import MessageText
from lintel.messaging.selectors.deliveries import COUNT_COLUMNS, refresh_counts
from lintel.messaging.selectors.recipients import Recipient, build_message_text, load_recipients
from lintel.notifications.models import Notification
from lintel.notifications.selectors import APP_CHANNELS
from lintel.notifications.services import build_notification, send_notifications
from lintel.outbox.models import OutgoingMessage
from lintel.outbox.services import build_email, build_sms, enqueue_messages
from lintel.portfolios.activity import publish_change

BATCH_SIZE = 500
EXCERPT_LENGTH = 140


@transaction.atomic
def deliver_next_batch(announcement_id: UUID) -> bool:
    """Create the deliveries of up to BATCH_SIZE recipients, and return whether any recipients remain.

    It also stores the announcement's counts.
    """
    announcement = Announcement.objects.select_for_update().get(id=announcement_id)
    member_ids = announcement.queued_member_ids[:BATCH_SIZE]
    stored_pending_count = announcement.pending_count
    if member_ids:
        _create_deliveries(announcement, member_ids)
        announcement.update_fields(queued_member_ids=announcement.queued_member_ids[BATCH_SIZE:])
    refresh_counts([announcement])
    announcement.save(update_fields=COUNT_COLUMNS)
    if member_ids or announcement.pending_count != stored_pending_count:
        publish_change(
            RecordType.ANNOUNCEMENT, replace(announcement.get_team_audience(), member_ids=member_ids)
        )
    return bool(announcement.queued_member_ids)


def _create_deliveries(announcement: Announcement, member_ids: list[UUID]) -> None:
    text = build_message_text(announcement)
    # A retry queues a member again, but keeps their successful deliveries.
    existing_deliveries = Delivery.objects.filter(announcement=announcement, member__in=member_ids)
    existing_keys = set(existing_deliveries.values_list("member", "channel"))
    deliveries, inbox_messages, outgoing_messages = [], [], []
    for recipient in load_recipients(announcement, member_ids):
        with translation.override(recipient.member.get_language()):
            for channel in announcement.channels:
                if (recipient.member.id, channel) in existing_keys:
                    continue
                delivery = Delivery(
                    announcement_id=announcement.id, member_id=recipient.member.id, channel=channel
                )
                if skip_reason := recipient.find_skip_reason(channel):
                    delivery.skip_reason = skip_reason.value
                elif channel == MessageChannel.IN_APP:
                    inbox_messages.append(_build_inbox_message(announcement, text, recipient))
                else:
                    delivery.outgoing_message = _build_outgoing_message(
                        announcement, text, recipient, channel
                    )
                    outgoing_messages.append(delivery.outgoing_message)
                deliveries.append(delivery)

    enqueue_messages(outgoing_messages)
    insert_instances(inbox_messages)
    insert_instances(deliveries)
    send_notifications(
        [_build_notification(announcement, message) for message in inbox_messages], APP_CHANNELS
    )


def _build_inbox_message(announcement: Announcement, text: MessageText, recipient: Recipient) -> InboxMessage:
    return InboxMessage(
        portfolio_id=announcement.portfolio_id,
        member=recipient.member,
        sender_name=announcement.sender.display_name if announcement.sender else announcement.portfolio.name,
        is_reminder=announcement.is_reminder(),
        subject=text.render_subject(recipient.values),
        body=text.render_body(recipient.values),
    )


def _build_outgoing_message(
    announcement: Announcement, text: MessageText, recipient: Recipient, channel: str
) -> OutgoingMessage:
    values = recipient.values
    if channel == MessageChannel.SMS:
        message = build_sms(recipient.get_phone(), text.render_sms(values))
    else:
        message = build_email(
            recipient.get_email(),
            text.render_subject(values),
            text.render_body(values),
            sender_name=announcement.portfolio.name,
            recipient_name=values.name,
        )
    message.is_bulk = announcement.recipient_count > 1
    message.expires_at = announcement.expires_at
    return message


def _build_notification(announcement: Announcement, message: InboxMessage) -> Notification:
    excerpt = Truncator(collapse_whitespace(message.body)).chars(EXCERPT_LENGTH)
    return build_notification(
        message.member,
        announcement.get_notification_type(),
        texts.VERBATIM.bind_parameters(text=message.subject),
        texts.VERBATIM.bind_parameters(text=excerpt),
        RecordReference(RecordType.ANNOUNCEMENT, message.id),
    )
