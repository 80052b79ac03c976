from typing import Self

from django.db import models
from django.db.models import Q

from lintel.core.models import MoneyField, RecordType
from lintel.portfolios.models import AudienceModel
from lintel.portfolios.querysets import AudienceQuerySet


class AlertType(models.TextChoices):
    RENT_UPCOMING = "rent_upcoming"
    RENT_OVERDUE = "rent_overdue"
    SERVICE_CHARGE_UPCOMING = "service_charge_upcoming"
    SERVICE_CHARGE_OVERDUE = "service_charge_overdue"
    STAGE_UPCOMING = "stage_upcoming"
    STAGE_OVERDUE = "stage_overdue"
    PAYMENT_REPORTED = "payment_reported"
    BANK_LINES_UNMATCHED = "bank_lines_unmatched"
    LEASE_EXPIRING = "lease_expiring"
    LOW_FUND_BALANCE = "low_fund_balance"
    WORK_ORDER_SUBMITTED = "work_order_submitted"
    QUOTE_PENDING = "quote_pending"
    WORK_ORDER_STALLED = "work_order_stalled"
    SLA_MISSED = "sla_missed"
    DEVICE_OFFLINE = "device_offline"
    ABNORMAL_USAGE = "abnormal_usage"
    LOW_TANK = "low_tank"


class AlertSeverity(models.TextChoices):
    """Declared in descending order of severity."""

    CRITICAL = "critical"
    WARN = "warn"
    INFO = "info"


class AlertQuerySet(AudienceQuerySet["Alert"]):
    def filter_open(self) -> Self:
        return self.filter(resolved_at=None)


class Alert(AudienceModel):
    """A cause that needs attention. `type` and `record_id` identify the cause."""

    type = models.CharField(choices=AlertType)
    severity = models.CharField(choices=AlertSeverity)
    # The index of `severity` in AlertSeverity, for ordering.
    severity_rank = models.PositiveSmallIntegerField()
    record_type = models.CharField(choices=RecordType)
    record_id = models.UUIDField()
    # What a group of alerts counts: the unit for overdue invoices, otherwise the record.
    subject_id = models.UUIDField()
    title = models.JSONField()
    detail = models.JSONField()
    amount = MoneyField(null=True)
    currency = models.CharField(max_length=3, blank=True)
    # The due date or other deadline behind the alert.
    due_date = models.DateField(null=True)
    resolved_at = models.DateTimeField(null=True)

    objects = AlertQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_open_alert_per_cause", fields=["record_id", "type"], condition=Q(resolved_at=None)
            )
        ]
        indexes = [
            models.Index(
                name="alert_open_list",
                fields=["portfolio", "severity_rank", "id"],
                condition=Q(resolved_at=None),
            ),
            models.Index(
                name="alert_resolved_list",
                fields=["portfolio", "severity_rank", "id"],
                condition=~Q(resolved_at=None),
            ),
        ]
