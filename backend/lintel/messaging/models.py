from typing import Self
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Case, Count, OuterRef, Q, Subquery, Value, When
from django.db.models.functions import Coalesce

from lintel.billing.models import Invoice
from lintel.core.formatting import get_active_language
from lintel.core.models import BaseModel, RecordType
from lintel.core.records import RecordReference
from lintel.messaging.choices import (
    AudienceType,
    MessageChannel,
    RecipientStatus,
    ReminderKind,
    SkipReason,
    TemplateChannel,
)
from lintel.notifications.models import NotificationType
from lintel.outbox.models import OutgoingMessage
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.portfolios.roles import Permission


class MessageTemplate(PortfolioModel):
    """A portfolio's own template, or its edit of a default one. An unedited default has no row."""

    # The key in DEFAULT_TEMPLATES. Blank for a portfolio's own template.
    default_key = models.CharField(blank=True)
    name = models.CharField(max_length=120)
    channel = models.CharField(choices=TemplateChannel)
    subject = models.CharField(blank=True)
    body = models.TextField()

    class Meta:
        indexes = [models.Index(name="message_template_list", fields=["portfolio", "id"])]

    def is_built_in(self) -> bool:
        return bool(self.default_key)

    def is_edited(self) -> bool:
        return self.is_built_in() and not self._state.adding


class ReminderRule(PortfolioModel):
    kind = models.CharField(choices=ReminderKind)
    is_enabled = models.BooleanField(default=False)
    # The days before or after the due date, according to `kind`.
    day_count = models.PositiveSmallIntegerField()
    channels = ArrayField(models.CharField(choices=MessageChannel))

    class Meta:
        constraints = [models.UniqueConstraint(name="one_rule_per_kind", fields=["portfolio", "kind"])]


class AnnouncementQuerySet(PortfolioQuerySet["Announcement"]):
    def filter_by_membership(self, membership: Membership) -> Self:
        rows = super().filter_by_membership(membership)
        if membership.has_permission(Permission.VIEW_BILLING):
            return rows
        return rows.exclude(audience=AudienceType.ARREARS)

    def filter_for_limited_member(self, membership: Membership) -> Self:
        return self.filter(property_ids__contained_by=list(membership.permitted_property_ids))


class Announcement(PortfolioModel):
    """One text for many recipients. A reminder has a `reminder_kind` and the audience `arrears`."""

    sender = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+")
    reminder_kind = models.CharField(choices=ReminderKind, blank=True)
    audience = models.CharField(choices=AudienceType)
    # Null in either array means no restriction.
    property_ids = ArrayField(models.UUIDField(), null=True)
    unit_ids = ArrayField(models.UUIDField(), null=True)
    # The name of the one property, unit or payer addressed, if any.
    target_name = models.CharField(blank=True)
    channels = ArrayField(models.CharField(choices=MessageChannel))
    subject = models.CharField()
    body = models.TextField()
    sms_body = models.TextField(blank=True)
    # The language in which the texts are compared with the default templates.
    language = models.CharField(default=get_active_language)
    expires_at = models.DateTimeField(null=True)

    recipient_count = models.PositiveIntegerField(default=0)
    # The recipients whose deliveries a worker has yet to create.
    queued_member_ids = ArrayField(models.UUIDField(), default=list)
    # These count deliveries, one per recipient and channel. They are final once `pending_count` is 0.
    pending_count = models.PositiveIntegerField(default=0)
    sent_count = models.PositiveIntegerField(default=0)
    failed_count = models.PositiveIntegerField(default=0)
    skipped_count = models.PositiveIntegerField(default=0)

    objects = AnnouncementQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="announcement_list", fields=["portfolio", "created_at", "id"]),
            models.Index(name="announcement_pending", fields=["id"], condition=Q(pending_count__gt=0)),
        ]

    def is_reminder(self) -> bool:
        return bool(self.reminder_kind)

    def get_notification_type(self) -> NotificationType:
        return NotificationType.REMINDERS if self.is_reminder() else NotificationType.ANNOUNCEMENTS

    def get_reference(self) -> RecordReference:
        return RecordReference(RecordType.ANNOUNCEMENT, self.id)

    def get_team_audience(self) -> Audience:
        property_id = self.property_ids[0] if self.property_ids and len(self.property_ids) == 1 else None
        return Audience(self.portfolio_id, Permission.SEND_MESSAGES, property_id)


STATUS_WITHOUT_OUTBOX = Case(
    When(skip_reason="", then=Value(RecipientStatus.SENT)), default=Value(RecipientStatus.SKIPPED)
)


def _select_outbox_column(column: str) -> Subquery:
    # A new announcement has no planner statistics, so a join would read all its rows to return one page.
    return Subquery(OutgoingMessage.objects.filter(id=OuterRef("outgoing_message")).values(column))


class DeliveryQuerySet(models.QuerySet["Delivery"]):
    def annotate_status(self) -> Self:
        return self.annotate(status=Coalesce(_select_outbox_column("status"), STATUS_WITHOUT_OUTBOX))

    def count_by_status(self) -> models.QuerySet["Delivery", tuple[UUID, str, int]]:
        """Return (announcement id, status, count) rows. Every row is read, so the outbox is joined."""
        status = Coalesce("outgoing_message__status", STATUS_WITHOUT_OUTBOX)
        return self.annotate(status=status).values_list("announcement", "status").annotate(count=Count("*"))

    def annotate_details(self) -> Self:
        return self.annotate(
            member_name=Subquery(Membership.objects.filter(id=OuterRef("member")).values("display_name")),
            failure_reason=_select_outbox_column("failure_reason"),
        )

    def filter_by_status(self, *statuses: str) -> Self:
        return self.annotate_status().filter(Q(status__in=statuses))


class Delivery(BaseModel):
    """The result of an announcement for one recipient on one channel."""

    announcement = models.ForeignKey(Announcement, models.CASCADE, related_name="+", db_index=False)
    member = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    channel = models.CharField(choices=MessageChannel)
    skip_reason = models.CharField(choices=SkipReason, blank=True)
    # Null for a skipped or in-app delivery.
    outgoing_message = models.ForeignKey(OutgoingMessage, models.PROTECT, null=True, related_name="+")

    objects = DeliveryQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_delivery_per_channel", fields=["announcement", "member", "channel"]
            )
        ]
        indexes = [models.Index(name="delivery_list", fields=["announcement", "id"])]


class InboxMessageQuerySet(PortfolioQuerySet["InboxMessage"]):
    def filter_by_membership(self, membership: Membership) -> Self:
        return self.filter(member=membership)


class InboxMessage(PortfolioModel):
    """One recipient's in-app copy of an announcement, with its variables filled."""

    member = models.ForeignKey(Membership, models.CASCADE, related_name="+", db_index=False)
    sender_name = models.CharField()
    is_reminder = models.BooleanField(default=False)
    subject = models.TextField()
    body = models.TextField()
    read_at = models.DateTimeField(null=True)

    objects = InboxMessageQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="inbox_message_list", fields=["member", "created_at", "id"]),
            models.Index(name="inbox_message_unread", fields=["member"], condition=Q(read_at=None)),
        ]


class InvoiceReminder(BaseModel):
    """An invoice that a reminder covers. The unique constraint allows one reminder per local `date`."""

    announcement = models.ForeignKey(Announcement, models.CASCADE, related_name="+")
    invoice = models.ForeignKey(Invoice, models.CASCADE, related_name="reminders", db_index=False)
    date = models.DateField()

    class Meta:
        constraints = [models.UniqueConstraint(name="one_reminder_per_day", fields=["invoice", "date"])]
