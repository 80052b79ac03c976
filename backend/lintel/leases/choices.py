from django.db import models


class LeaseStatus(models.TextChoices):
    DRAFT = "draft"
    ACTIVE = "active"  # Includes a lease whose start date has not come yet.
    EXPIRED = "expired"  # Its end date passed without a move-out or a renewal.
    ENDED = "ended"


class LeaseStatusFilter(models.TextChoices):
    DRAFT = "draft"
    ACTIVE = "active"
    UPCOMING = "upcoming"  # Active, and not started yet.
    EXPIRING = "expiring"  # Active, and ending within 60 days.
    EXPIRED = "expired"
    ENDED = "ended"


class RentFrequency(models.TextChoices):
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"


class LeaseAction(models.TextChoices):
    EDIT = "edit"
    ACTIVATE = "activate"
    CHANGE_RENT = "change_rent"
    RENEW = "renew"
    END = "end"
    CANCEL = "cancel"
    SETTLE = "settle"
