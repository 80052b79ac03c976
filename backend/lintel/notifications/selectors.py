from collections.abc import Iterable
from uuid import UUID

from lintel.core.id_query import IdQuery
from lintel.notifications.models import (
    Notification,
    NotificationChannel,
    NotificationPreference,
    NotificationType,
)
from lintel.portfolios.models import Membership
from lintel.users.models import User

ALL_CHANNELS = frozenset(NotificationChannel.values)
APP_CHANNELS: frozenset[str] = frozenset({NotificationChannel.IN_APP, NotificationChannel.PUSH})
# The app shows any larger count as "99+".
MAX_UNREAD_COUNT = 100
PREFERENCES = IdQuery(NotificationPreference.objects.values_list("user_id", "type", "channels"), "user_id")


def get_default_channels(type: str) -> frozenset[str]:
    if type in (NotificationType.REMINDERS, NotificationType.ANNOUNCEMENTS):
        return ALL_CHANNELS
    if type in (NotificationType.INVOICES, NotificationType.LEASES):
        return APP_CHANNELS | {NotificationChannel.EMAIL}
    return APP_CHANNELS


def get_enabled_channels(members: Iterable[Membership], type: str) -> dict[UUID, frozenset[str]]:
    """Return the channels on which each of `members` accepts `type`, by member id, with one query.

    A member without a login has the defaults.
    """
    user_ids = {member.id: member.user_id for member in members}
    rows = PREFERENCES.fetch_rows(filter(None, user_ids.values()))
    chosen_channels = {user_id: channels for user_id, row_type, channels in rows if row_type == type}
    default_channels = get_default_channels(type)
    return {
        member_id: frozenset(chosen_channels.get(user_id, default_channels))
        for member_id, user_id in user_ids.items()
    }


def list_preferences(user: User) -> list[NotificationPreference]:
    """Return a preference for every type. Those that `user` has not changed are unsaved defaults."""
    stored_preferences = {preference.type: preference for preference in user.notification_preferences.all()}
    return [
        stored_preferences.get(type)
        or NotificationPreference(type=type, channels=sorted(get_default_channels(type)))
        for type in NotificationType.values
    ]


def count_unread_notifications(member: Membership) -> int:
    return Notification.objects.filter(member=member, read_at=None)[:MAX_UNREAD_COUNT].count()
