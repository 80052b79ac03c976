from datetime import date
from functools import cached_property
from typing import Self
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import Q

from lintel.core.dates import get_local_date
from lintel.core.models import BaseModel, RecordType
from lintel.core.search import build_search_index, normalize_text
from lintel.core.stored_text import StoredText
from lintel.portfolios.querysets import AudienceQuerySet, PortfolioQuerySet
from lintel.portfolios.roles import RESIDENT_ROLES, Permission, Role
from lintel.users.models import User


class PortfolioType(models.TextChoices):
    RENTAL = "rental"
    ASSOCIATION = "association"
    DEVELOPER = "developer"


class Portfolio(BaseModel):
    name = models.CharField(max_length=120)
    type = models.CharField(choices=PortfolioType)
    base_currency = models.CharField(max_length=3)
    time_zone = models.CharField(default="UTC")
    # The language of documents and messages for members who have no login.
    language = models.CharField(default="en")
    closed_through_date = models.DateField(null=True)
    created_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")

    def get_today(self) -> date:
        return get_local_date(self.time_zone)


class PortfolioModel(BaseModel):
    """A row of one portfolio. Each subclass indexes `portfolio` together with its list order."""

    portfolio = models.ForeignKey(Portfolio, models.PROTECT, related_name="+", db_index=False)

    class Meta:
        abstract = True


class AudienceModel(PortfolioModel):
    """A row that stores its own Audience."""

    audience_permission = models.CharField(blank=True)
    audience_property_id = models.UUIDField(null=True)
    audience_member_ids = ArrayField(models.UUIDField(), default=list)

    class Meta:
        abstract = True


class MembershipQuerySet(PortfolioQuerySet["Membership"]):
    def filter_active(self) -> Self:
        return self.filter(removed_at=None)

    def filter_for_resident(self, membership: "Membership") -> Self:
        return self.filter(id=membership.id)

    def filter_for_vendor(self, membership: "Membership") -> Self:
        return self.filter(id=membership.id)

    def filter_for_limited_member(self, membership: "Membership") -> Self:
        """Hide the present and former residents of other properties."""
        property_ids = membership.permitted_property_ids
        tenants = Membership.objects.filter(rented_units__property__in=property_ids)
        unit_owners = Membership.objects.filter(owned_units__property__in=property_ids)
        payers = Membership.objects.filter(billing_accounts__property__in=property_ids)
        is_resident = Q(id__in=tenants) | Q(id__in=unit_owners) | Q(id__in=payers)
        return self.filter(~Q(role__in=RESIDENT_ROLES) | Q(created_by=membership) | is_resident)


class Membership(PortfolioModel):
    """A person's role in a portfolio. `user` is null until they accept an invitation."""

    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="memberships")
    display_name = models.CharField(max_length=120)
    email = models.EmailField(blank=True)
    phone = models.CharField(blank=True)
    role = models.CharField(choices=Role)
    permissions = ArrayField(models.CharField(choices=Permission))
    is_property_limited = models.BooleanField(default=False)
    created_by = models.ForeignKey("self", models.PROTECT, null=True, related_name="+")
    removed_at = models.DateTimeField(null=True)
    search_text = models.TextField()

    objects = MembershipQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="membership_list", fields=["portfolio", "search_text", "id"]),
            models.Index(name="membership_role", fields=["portfolio", "role"]),
            build_search_index("membership_search"),
        ]

    @cached_property
    def permitted_property_ids(self) -> frozenset[UUID]:
        """The properties that this member is limited to, when `is_property_limited` is set."""
        return frozenset(self.property_accesses.values_list("property_id", flat=True))

    def build_search_text(self) -> str:
        return normalize_text(self.display_name, self.email, self.phone)

    def has_permission(self, permission: str) -> bool:
        return permission in self.permissions

    def can_access_property(self, property_id: UUID | None) -> bool:
        return not self.is_property_limited or property_id in self.permitted_property_ids

    def get_language(self) -> str:
        return self.user.language if self.user else self.portfolio.language


class ActivityLogQuerySet(AudienceQuerySet["ActivityLog"]):
    pass


class ActivityLog(AudienceModel):
    """An append-only record of one write. `member` is null for a write made by a job."""

    member = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+")
    action = models.CharField()
    parameters = models.JSONField()
    target_type = models.CharField(choices=RecordType)
    target_id = models.UUIDField()

    objects = ActivityLogQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="activity_log_list", fields=["portfolio", "created_at", "id"]),
            models.Index(
                name="activity_log_property_list", fields=["audience_property_id", "created_at", "id"]
            ),
            models.Index(
                name="activity_log_type_list", fields=["portfolio", "target_type", "created_at", "id"]
            ),
        ]

    def get_text(self) -> StoredText:
        return {"key": self.action, "parameters": self.parameters}


class IdempotencyRecord(BaseModel):
    """The response to a write, committed in the same transaction as the write."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    key = models.UUIDField()
    request_digest = models.CharField()
    response_status = models.PositiveSmallIntegerField(null=True)
    response_body = models.JSONField(null=True, encoder=DjangoJSONEncoder)
    # Null for a write that moves money: its key never expires.
    expires_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(name="idempotency_key_per_user", fields=["user", "key"])]
        indexes = [
            models.Index(
                name="idempotency_expiry", fields=["expires_at"], condition=Q(expires_at__isnull=False)
            )
        ]
