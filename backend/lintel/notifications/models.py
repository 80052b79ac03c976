from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models

from lintel.core.models import BaseModel, RecordType
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.users.models import User


class NotificationType(models.TextChoices):
    """What a notification is about. Users choose their channels per type."""

    INVOICES = "invoices"
    PAYMENTS = "payments"
    REMINDERS = "reminders"
    MAINTENANCE = "maintenance"
    LEASES = "leases"
    ANNOUNCEMENTS = "announcements"
    DEVICES = "devices"


class NotificationChannel(models.TextChoices):
    IN_APP = "in_app"
    PUSH = "push"
    EMAIL = "email"
    SMS = "sms"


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
        indexes = [
            models.Index(name="notification_list", fields=["member", "created_at", "id"]),
            models.Index(name="notification_unread", fields=["member"], condition=models.Q(read_at=None)),
        ]


class NotificationPreference(BaseModel):
    """The channels that a user has chosen for one type, in every portfolio."""

    user = models.ForeignKey(User, models.CASCADE, related_name="notification_preferences", db_index=False)
    type = models.CharField()
    channels = ArrayField(models.CharField(choices=NotificationChannel))

    class Meta:
        constraints = [models.UniqueConstraint(name="one_preference_per_type", fields=["user", "type"])]
