from typing import Any, TypeVar

from django.db import models
from django.utils import timezone
from uuid_utils.compat import uuid7

SetT = TypeVar("SetT")
GetT = TypeVar("GetT")


class RecordType(models.TextChoices):
    """The kinds of record that an alert, notification, log row or search result can open."""

    PORTFOLIO = "portfolio"
    MEMBER = "member"
    PROPERTY = "property"
    UNIT = "unit"
    BILLING_ACCOUNT = "billing_account"
    CHARGE_SCHEDULE = "charge_schedule"
    INVOICE = "invoice"
    PAYMENT = "payment"
    PAYMENT_REPORT = "payment_report"
    REFUND = "refund"
    EXPENSE = "expense"
    EXCHANGE_RATE = "exchange_rate"
    LEASE = "lease"
    DOCUMENT = "document"
    WORK_ORDER = "work_order"
    PAYMENT_PLAN = "payment_plan"
    FUND = "fund"
    BUDGET = "budget"
    COST_ALLOCATION = "cost_allocation"
    ANNOUNCEMENT = "announcement"
    BANK_IMPORT = "bank_import"
    DEVICE = "device"


class MoneyField(models.DecimalField[SetT, GetT]):
    """An amount column. Four places hold every ISO 4217 currency."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{**kwargs, "max_digits": 20, "decimal_places": 4})


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid7, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True

    def update_fields(self, **values: Any) -> None:
        """Assign `values` and save only those columns."""
        for field_name, value in values.items():
            setattr(self, field_name, value)
        self.save(update_fields=values.keys())
