from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Sequence
from uuid import UUID

from django.db.models import QuerySet, prefetch_related_objects
from django.utils import timezone, translation

from lintel.core.bulk import insert_instances
from lintel.core.id_query import IdQuery
from lintel.core.records import RecordReference
from lintel.core.stored_text import StoredText, render_text
from lintel.notifications.models import (
    Notification,
    NotificationChannel,
    NotificationPreference,
    NotificationType,
)
from lintel.notifications.selectors import ALL_CHANNELS, get_enabled_channels
from lintel.outbox.models import DeliveryChannel, OutgoingMessage
from lintel.outbox.selectors import is_channel_available
from lintel.outbox.services import build_email, build_push, build_sms, enqueue_messages
from lintel.portfolios.models import Membership
from lintel.users.models import SessionToken, User

PUSH_SESSIONS = IdQuery(
    SessionToken.objects.exclude(push_address="").values_list(
        "user_id", "push_address", "user__language", "expires_at"
    ),
    "user_id",
)


def notify_members(
    members: Iterable[Membership],
    type: NotificationType,
    title: StoredText,
    body: StoredText,
    record: RecordReference,
    channels: Collection[str] = ALL_CHANNELS,
) -> None:
    """Notify those of `members` who have a login, on those of `channels` that they accept for `type`."""
    send_notifications(
        [build_notification(member, type, title, body, record) for member in members], channels
    )


def build_notification(
    member: Membership, type: NotificationType, title: StoredText, body: StoredText, record: RecordReference
) -> Notification:
    return Notification(
        portfolio_id=member.portfolio_id,
        member=member,
        type=type,
        title=title,
        body=body,
        record_type=record.type,
        record_id=record.id,
    )


def send_notifications(
    notifications: Iterable[Notification], channels: Collection[str] = ALL_CHANNELS
) -> None:
    """Deliver unsaved `notifications` with a number of queries that does not depend on their count."""
    notifications_by_type = defaultdict(list)
    for notification in notifications:
        if notification.member.user_id and not notification.member.removed_at:
            notifications_by_type[notification.type].append(notification)

    notifications_by_channel = defaultdict(list)
    for type, group in notifications_by_type.items():
        enabled_channels = get_enabled_channels((notification.member for notification in group), type)
        for notification in group:
            for channel in enabled_channels[notification.member_id].intersection(channels):
                notifications_by_channel[channel].append(notification)

    insert_instances(notifications_by_channel.pop(NotificationChannel.IN_APP, []))
    messages: list[OutgoingMessage] = []
    for channel, group in notifications_by_channel.items():
        if is_channel_available(channel):
            messages.extend(_build_messages(channel, group))
    enqueue_messages(messages)


def _build_messages(channel: str, notifications: Sequence[Notification]) -> Iterator[OutgoingMessage]:
    recipients: dict[UUID | None, list[tuple[str, str]]] = defaultdict(list)
    user_ids = {row.member.user_id for row in notifications if row.member.user_id}
    for user_id, address, language in _list_recipients(channel, user_ids):
        recipients[user_id].append((address, language))
    deliverable_notifications = [row for row in notifications if row.member.user_id in recipients]
    prefetch_related_objects([row.member for row in deliverable_notifications], "portfolio")
    for notification in deliverable_notifications:
        for address, language in recipients[notification.member.user_id]:
            with translation.override(language):
                message = _build_message(channel, address, notification)
            yield message


def _list_recipients(channel: str, user_ids: Collection[UUID]) -> Iterable[tuple[UUID, str, str]]:
    """Return (user id, address, language) for each verified address of `user_ids` on `channel`."""
    if channel == DeliveryChannel.PUSH:
        now = timezone.now()
        return [
            (user_id, address, language)
            for user_id, address, language, expires_at in PUSH_SESSIONS.fetch_rows(user_ids)
            if expires_at > now
        ]
    users = User.objects.filter(id__in=user_ids)
    if channel == DeliveryChannel.SMS:
        return users.exclude(phone="").values_list("id", "phone", "language")
    return users.filter(is_email_verified=True).values_list("id", "email", "language")


def _build_message(channel: str, address: str, notification: Notification) -> OutgoingMessage:
    title, body = render_text(notification.title), render_text(notification.body)
    portfolio_name = notification.member.portfolio.name
    if channel == DeliveryChannel.EMAIL:
        return build_email(address, title, body, sender_name=portfolio_name)
    if channel == DeliveryChannel.SMS:
        return build_sms(address, f"{portfolio_name}\n{title}\n{body}")
    data = {
        "membership": str(notification.member_id),
        "record_type": str(notification.record_type),
        "record_id": str(notification.record_id),
    }
    return build_push(address, title, body, data)


def mark_notifications_read(notifications: QuerySet[Notification]) -> None:
    notifications.filter(read_at=None).update(read_at=timezone.now())


def set_preference(user: User, *, type: str, channels: Collection[str]) -> None:
    NotificationPreference.objects.update_or_create(
        user=user, type=type, defaults={"channels": sorted(set(channels))}
    )
