from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.utils import timezone

from lintel.messaging.choices import MessageChannel, SkipReason
from lintel.messaging.models import Announcement
from lintel.messaging.rendering import MessageText, TemplateValues
from lintel.messaging.selectors.audiences import load_audience_values
from lintel.notifications.selectors import APP_CHANNELS, get_enabled_channels
from lintel.outbox.sms import is_sms_region_supported
from lintel.portfolios.models import Membership

MEMBER_COLUMNS = (
    "portfolio",
    "display_name",
    "email",
    "phone",
    "removed_at",
    "user__email",
    "user__is_email_verified",
    "user__phone",
    "user__language",
)


@dataclass(frozen=True)
class Recipient:
    member: Membership
    values: TemplateValues
    enabled_channels: frozenset[str]
    # False once the member has paid, moved out or been removed, or the announcement has expired.
    is_addressed: bool

    def get_email(self) -> str:
        user = self.member.user
        return user.email if user and user.is_email_verified else self.member.email

    def get_phone(self) -> str:
        user = self.member.user
        return user.phone if user and user.phone else self.member.phone

    def find_skip_reason(self, channel: str) -> SkipReason | None:
        if not self.is_addressed:
            return SkipReason.NOT_APPLICABLE
        # A push notification opens the in-app copy, so either preference needs that copy.
        if self.enabled_channels.isdisjoint(APP_CHANNELS if channel == MessageChannel.IN_APP else {channel}):
            return SkipReason.OPTED_OUT
        if channel == MessageChannel.IN_APP:
            return None if self.member.user_id else SkipReason.NO_LOGIN
        if channel == MessageChannel.EMAIL:
            return None if self.get_email() else SkipReason.NO_EMAIL
        if not self.get_phone():
            return SkipReason.NO_PHONE
        return None if is_sms_region_supported(self.get_phone()) else SkipReason.REGION_UNSUPPORTED


def build_message_text(announcement: Announcement) -> MessageText:
    sms_body = announcement.sms_body if MessageChannel.SMS in announcement.channels else ""
    return MessageText(announcement.subject, announcement.body, sms_body, announcement.language)


def load_recipients(announcement: Announcement, member_ids: Collection[UUID]) -> list[Recipient]:
    """Return a recipient for each of `member_ids`, by name, with a constant number of queries."""
    members = (
        Membership.objects.filter(id__in=member_ids)
        .select_related("user")
        .only(*MEMBER_COLUMNS)
        .order_by("search_text")
    )
    values_by_member = load_audience_values(
        announcement, member_ids, build_message_text(announcement).variables
    )
    enabled_channels = get_enabled_channels(members, announcement.get_notification_type())
    is_expired = announcement.expires_at is not None and announcement.expires_at <= timezone.now()
    recipients = []
    for member in members:
        member.portfolio = announcement.portfolio
        values = values_by_member.get(member.id) or TemplateValues()
        values.name = member.display_name
        is_addressed = member.id in values_by_member and not member.removed_at and not is_expired
        recipients.append(Recipient(member, values, enabled_channels[member.id], is_addressed))
    return recipients
