from collections.abc import Iterable

from lintel.core.records import RecordReference
from lintel.core.stored_text import StoredText
from lintel.notifications.models import Notification, NotificationType
from lintel.portfolios.models import Membership


def notify_members(
    members: Iterable[Membership],
    type: NotificationType,
    title: StoredText,
    body: StoredText,
    record: RecordReference,
) -> None:
    """Notify those of `members` who have a login."""
    Notification.objects.bulk_create(
        Notification(
            portfolio_id=member.portfolio_id,
            member=member,
            type=type,
            title=title,
            body=body,
            record_type=record.type,
            record_id=record.id,
        )
        for member in members
        if member.user_id and not member.removed_at
    )
