from datetime import timedelta
from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from lintel.core.models import BaseModel, MoneyField, RecordType
from lintel.core.records import RecordReference
from lintel.core.search import build_search_index, normalize_text
from lintel.ledger.models import LedgerEntry
from lintel.maintenance.choices import (
    ACTIVE_STATUSES,
    OPEN_STATUSES,
    QuoteStatus,
    WorkOrderAction,
    WorkOrderCategory,
    WorkOrderStatus,
    WorkOrderUrgency,
)
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property, Unit

MAX_PHOTO_COUNT = 6
MAX_TITLE_LENGTH = 80
STALL_INTERVAL = timedelta(hours=72)


def build_late_condition() -> Q:
    return Q(status__in=OPEN_STATUSES, sla_due_at__lt=timezone.now())


class WorkOrderQuerySet(PortfolioQuerySet["WorkOrder"]):
    def filter_for_resident(self, membership: Membership) -> Self:
        return self.filter(resident_member=membership)

    def filter_for_vendor(self, membership: Membership) -> Self:
        return self.filter(vendor_ids__contains=[membership.id])

    def filter_open(self) -> Self:
        return self.filter(status__in=OPEN_STATUSES)

    def filter_stalled(self) -> Self:
        return self.filter_open().filter(status_changed_at__lte=timezone.now() - STALL_INTERVAL)

    def filter_late(self) -> Self:
        return self.filter(build_late_condition())

    def annotate_names(self) -> Self:
        return self.annotate(
            property_name=F("property__name"),
            currency=F("property__currency"),
            unit_label=F("unit__label"),
            vendor_name=F("vendor_member__display_name"),
        )


class WorkOrder(PortfolioModel):
    """A repair. Its amounts are in the currency of `property`."""

    property = models.ForeignKey(Property, models.PROTECT, related_name="work_orders", db_index=False)
    # Null for a common area.
    unit = models.ForeignKey(Unit, models.PROTECT, null=True, related_name="work_orders")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    category = models.CharField(choices=WorkOrderCategory)
    urgency = models.CharField(choices=WorkOrderUrgency)
    description = models.TextField()
    access_notes = models.TextField(blank=True)
    photo_ids = ArrayField(models.UUIDField(), default=list)
    completion_photo_ids = ArrayField(models.UUIDField(), default=list)
    status = models.CharField(choices=WorkOrderStatus, default=WorkOrderStatus.SUBMITTED)
    status_changed_at = models.DateTimeField(default=timezone.now)
    sla_hours = models.PositiveSmallIntegerField()
    sla_due_at = models.DateTimeField()
    completed_at = models.DateTimeField(null=True)
    # The one tenant or unit owner who follows the order. A later resident of the unit never sees it.
    resident_member = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+")
    vendor_member = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+")
    # The vendors who may see the order: those asked to quote, and later only `vendor_member`.
    vendor_ids = ArrayField(models.UUIDField(), default=list)
    # The total posted to the ledger. It is kept when the order is reopened.
    cost = MoneyField(null=True)
    search_text = models.TextField()

    objects = WorkOrderQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(name="work_order_cost_not_negative", condition=Q(cost__gte=0)),
            models.CheckConstraint(
                name="closed_work_order_has_cost",
                condition=~Q(status=WorkOrderStatus.CLOSED) | Q(cost__isnull=False),
            ),
            models.CheckConstraint(
                name="work_order_photo_limit", condition=Q(photo_ids__len__lte=MAX_PHOTO_COUNT)
            ),
        ]
        indexes = [
            models.Index(name="work_order_list", fields=["portfolio", "created_at", "id"]),
            models.Index(name="work_order_by_status", fields=["portfolio", "status", "created_at", "id"]),
            models.Index(name="work_order_by_property", fields=["property", "created_at", "id"]),
            models.Index(
                name="work_order_active_list",
                fields=["portfolio", "created_at", "id"],
                condition=Q(status__in=ACTIVE_STATUSES),
            ),
            GinIndex(name="work_order_by_vendor", fields=["vendor_ids"]),
            build_search_index("work_order_search"),
        ]

    def set_status(self, status: str) -> None:
        if status != self.status:
            self.status = status
            self.status_changed_at = timezone.now()

    def set_sla_hours(self, sla_hours: int) -> None:
        self.sla_hours = sla_hours
        self.sla_due_at = self.created_at + timedelta(hours=sla_hours)

    def is_stalled(self) -> bool:
        return self.status in OPEN_STATUSES and self.status_changed_at <= timezone.now() - STALL_INTERVAL

    def is_late(self) -> bool:
        return self.status in OPEN_STATUSES and self.sla_due_at < timezone.now()

    def is_completed_late(self) -> bool:
        return self.completed_at is not None and self.sla_due_at < self.completed_at

    def get_location_name(self) -> str:
        return f"{self.property.name} {self.unit.label}" if self.unit else self.property.name

    def get_reference(self) -> RecordReference:
        return RecordReference(RecordType.WORK_ORDER, self.id)

    def get_audience(self) -> Audience:
        return self.property.get_audience(
            Permission.VIEW_MAINTENANCE, self.resident_member_id, *self.vendor_ids
        )

    def build_search_text(self) -> str:
        names = [member.display_name for member in (self.resident_member, self.vendor_member) if member]
        return normalize_text(self.title, self.description, self.category, self.get_location_name(), *names)


class QuoteQuerySet(PortfolioQuerySet["Quote"]):
    property_path = "work_order__property_id"

    def filter_for_vendor(self, membership: Membership) -> Self:
        return self.filter(vendor_member=membership)


class Quote(PortfolioModel):
    """One vendor's latest offer for an order. Earlier amounts stay in the order's timeline."""

    work_order = models.ForeignKey(WorkOrder, models.PROTECT, related_name="quotes", db_index=False)
    vendor_member = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    # Null until the vendor answers.
    amount = MoneyField(null=True)
    note = models.TextField(blank=True)
    status = models.CharField(choices=QuoteStatus)

    objects = QuoteQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_quote_per_vendor", fields=["work_order", "vendor_member"]),
            models.UniqueConstraint(
                name="one_approved_quote", fields=["work_order"], condition=Q(status=QuoteStatus.APPROVED)
            ),
            models.CheckConstraint(name="quote_amount_not_negative", condition=Q(amount__gte=0)),
            models.CheckConstraint(
                name="answered_quote_has_amount",
                condition=Q(status__in=[QuoteStatus.REQUESTED, QuoteStatus.DECLINED])
                | Q(amount__isnull=False),
            ),
        ]


class WorkOrderEvent(BaseModel):
    """An append-only step in the timeline of an order. The team sees every event in full."""

    work_order = models.ForeignKey(WorkOrder, models.PROTECT, related_name="events")
    action = models.CharField(choices=WorkOrderAction)
    actor = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    # A StoredText that never contains a price.
    title = models.JSONField()
    note = models.TextField(blank=True)
    amount = MoneyField(null=True)
    # Whether the resident and the assigned vendor see the event, without `amount`.
    is_shared = models.BooleanField()
    # The vendors who see the event with `amount`.
    vendor_ids = ArrayField(models.UUIDField(), default=list)
    # Whether only the team sees `note`.
    is_note_private = models.BooleanField(default=False)


class VendorCost(BaseModel):
    """Attributes a ledger entry to its vendor, since a reopened order can pass to another one."""

    ledger_entry = models.OneToOneField(LedgerEntry, models.PROTECT, related_name="vendor_cost")
    vendor_member = models.ForeignKey(Membership, models.PROTECT, related_name="+")
