from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from lintel.core.models import BaseModel


class DeliveryChannel(models.TextChoices):
    EMAIL = "email"
    SMS = "sms"
    PUSH = "push"


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class FailureReason(models.TextChoices):
    CHANNEL_UNAVAILABLE = "channel_unavailable", _("This way of sending is not set up on the server.")
    RECIPIENT_REFUSED = "recipient_refused", _("The address was refused.")
    REGION_UNSUPPORTED = "region_unsupported", _("Text messages cannot be sent to this country.")
    SERVER_UNREACHABLE = "server_unreachable", _("The delivery service could not be reached.")
    EXPIRED = "expired", _("It could not be sent in time.")


class OutgoingMessage(BaseModel):
    """One message to one recipient, written in the transaction that causes it."""

    channel = models.CharField(choices=DeliveryChannel)
    recipient_address = models.CharField()
    recipient_name = models.CharField(blank=True)
    subject = models.TextField(blank=True)
    body = models.TextField()
    html_body = models.TextField(blank=True)
    push_data = models.JSONField(default=dict)
    # The worker renders attachment_html to a PDF called attachment_name.
    attachment_name = models.CharField(blank=True)
    attachment_html = models.TextField(blank=True)
    # The bodies of a message with a code or token are erased once it is sent or has failed.
    has_secret = models.BooleanField(default=False)
    # A message of a mailing is sent after all others that are due.
    is_bulk = models.BooleanField(default=False, db_default=False)
    expires_at = models.DateTimeField(null=True)

    status = models.CharField(choices=DeliveryStatus, default=DeliveryStatus.PENDING)
    failure_reason = models.CharField(choices=FailureReason, blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(
                name="outbox_pending",
                fields=["is_bulk", "-has_secret", "next_attempt_at"],
                condition=models.Q(status="pending"),
            )
        ]
