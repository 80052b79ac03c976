from django.db import models


class SaleStatus(models.TextChoices):
    RESERVED = "reserved"
    SOLD = "sold"
    HANDED_OVER = "handed_over"
    CANCELLED = "cancelled"


class StageStatus(models.TextChoices):
    PENDING = "pending"
    DUE = "due"
    PARTIAL = "partial"
    PAID = "paid"
    CANCELLED = "cancelled"
