from datetime import date
from typing import Self
from uuid import UUID

from django.db import models
from django.db.models import Q

from lintel.core.dates import get_local_date
from lintel.core.models import BaseModel, MoneyField
from lintel.core.search import build_search_index
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership, PortfolioModel
from lintel.portfolios.querysets import PortfolioQuerySet
from lintel.portfolios.roles import Permission
from lintel.regulations.choices import Jurisdiction

IS_VACANT = Q(tenant_member=None, owner_member=None, sale_status="")


class PropertyKind(models.TextChoices):
    RESIDENTIAL = "residential"
    COMMERCIAL = "commercial"
    MIXED = "mixed"


class UnitStatus(models.TextChoices):
    VACANT = "vacant"
    OCCUPIED = "occupied"
    SOLD = "sold"
    RESERVED = "reserved"


class PropertyQuerySet(PortfolioQuerySet["Property"]):
    property_path = "id"

    def filter_for_resident(self, membership: Membership) -> Self:
        return self.filter(id__in=Unit.objects.filter_for_resident(membership).values("property_id"))


class Property(PortfolioModel):
    name = models.CharField(max_length=120)
    kind = models.CharField(choices=PropertyKind)
    currency = models.CharField(max_length=3)
    address_text = models.CharField(max_length=300, blank=True)
    time_zone = models.CharField()
    jurisdiction = models.CharField(choices=Jurisdiction, blank=True, default="", db_default="")
    payment_instructions = models.TextField(blank=True)
    # The sinking fund balance below which an alert is raised.
    fund_alert_threshold = MoneyField(null=True)
    archived_at = models.DateTimeField(null=True)
    search_text = models.TextField()

    objects = PropertyQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(name="property_list", fields=["portfolio", "search_text", "id"])]

    def get_today(self) -> date:
        return get_local_date(self.time_zone)

    def get_audience(self, permission: Permission, *member_ids: UUID | None) -> Audience:
        """Return those who hold `permission` on this property, plus `member_ids` other than None."""
        return Audience(self.portfolio_id, permission, self.id, tuple(filter(None, member_ids)))


class PropertyAccess(BaseModel):
    """One property that a membership with `is_property_limited` may reach."""

    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="property_accesses", db_index=False
    )
    property = models.ForeignKey(Property, models.CASCADE, related_name="accesses")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="property_access_unique", fields=["membership", "property"])
        ]


class UnitQuerySet(PortfolioQuerySet["Unit"]):
    def filter_for_resident(self, membership: Membership) -> Self:
        return self.filter(Q(tenant_member=membership) | Q(owner_member=membership))


class Unit(PortfolioModel):
    property = models.ForeignKey(Property, models.CASCADE, related_name="units", db_index=False)
    label = models.CharField(max_length=40)
    floor = models.SmallIntegerField(null=True)
    area_sqm = models.DecimalField(max_digits=10, decimal_places=2, null=True)
    ownership_share = models.DecimalField(max_digits=14, decimal_places=6, null=True)
    tenant_member = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="rented_units")
    owner_member = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="owned_units")
    # "sold" or "reserved" while the unit has a payment plan.
    sale_status = models.CharField(choices=UnitStatus, blank=True)
    sort_text = models.TextField()
    search_text = models.TextField()

    objects = UnitQuerySet.as_manager()

    class Meta:
        constraints = [models.UniqueConstraint(name="unit_label_per_property", fields=["property", "label"])]
        indexes = [
            # The included columns let occupancy be counted from the index alone.
            models.Index(
                name="unit_list",
                fields=["portfolio", "property", "sort_text", "id"],
                include=["tenant_member", "owner_member", "sale_status"],
            ),
            build_search_index("unit_search"),
        ]

    def get_status(self) -> str:
        if self.tenant_member_id:
            return UnitStatus.OCCUPIED
        return self.sale_status or (UnitStatus.OCCUPIED if self.owner_member_id else UnitStatus.VACANT)

    def get_full_label(self) -> str:
        return f"{self.property.name} {self.label}"
