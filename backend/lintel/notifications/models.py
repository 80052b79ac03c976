from typing import Self

from django.db import models

from lintel.core.models import RecordType
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet


class NotificationType(models.TextChoices):
    """What a notification is about. Users choose their channels per type."""

    INVOICES = "invoices"
    PAYMENTS = "payments"
    REMINDERS = "reminders"
    MAINTENANCE = "maintenance"
    LEASES = "leases"
    ANNOUNCEMENTS = "announcements"
    DEVICES = "devices"


class NotificationQuerySet(PortfolioQuerySet["Notification"]):
    def filter_by_membership(self, membership: Membership) -> Self:
        return self.filter(member=membership)


class Notification(PortfolioModel):
    member = models.ForeignKey(Membership, models.CASCADE, related_name="notifications", db_index=False)
    type = models.CharField(choices=NotificationType)
    title = models.JSONField()
    body = models.JSONField()
    record_type = models.CharField(choices=RecordType)
    record_id = models.UUIDField()
    read_at = models.DateTimeField(null=True)

    objects = NotificationQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(name="notification_list", fields=["member", "created_at", "id"])]
