from django.db import models
from django.utils.translation import gettext_lazy as _


class AudienceType(models.TextChoices):
    ALL = "all"
    PROPERTY = "property"
    UNITS = "units"
    TENANTS = "tenants"
    OWNERS = "owners"
    ARREARS = "arrears"
    VENDORS = "vendors"


class MessageChannel(models.TextChoices):
    IN_APP = "in_app"
    EMAIL = "email"
    SMS = "sms"


class TemplateChannel(models.TextChoices):
    EMAIL = "email"
    SMS = "sms"


class ReminderKind(models.TextChoices):
    """Declared in ascending order of urgency."""

    BEFORE_DUE = "before_due", _("Before the due date")
    ON_DUE = "on_due", _("On the due date")
    AFTER_DUE = "after_due", _("After the due date")
    SECOND_NOTICE = "second_notice", _("Second notice")


class RecipientStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    SKIPPED = "skipped"


class SkipReason(models.TextChoices):
    NO_LOGIN = "no_login", _("Not using the app")
    NO_EMAIL = "no_email", _("No e-mail address")
    NO_PHONE = "no_phone", _("No phone number")
    REGION_UNSUPPORTED = "region_unsupported", _("SMS cannot be sent to their country")
    OPTED_OUT = "opted_out", _("Turned off in their settings")
    NOT_APPLICABLE = "not_applicable", _("No longer applied when it was sent")
