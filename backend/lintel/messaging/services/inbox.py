from django.db.models import QuerySet
from django.utils import timezone

from lintel.messaging.models import InboxMessage
from lintel.notifications.services import mark_notifications_read
from lintel.portfolios.models import Membership


def mark_messages_read(member: Membership, messages: QuerySet[InboxMessage]) -> None:
    """Mark `messages` of `member` as read, together with the notifications that announce them."""
    mark_notifications_read(member.notifications.filter(record_id__in=messages.values("id")))
    messages.filter(read_at=None).update(read_at=timezone.now())
