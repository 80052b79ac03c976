"""The read rules. Lists, details, writable foreign keys, exports and search all use them."""

from typing import TYPE_CHECKING, ClassVar, Self, TypeVar
from uuid import UUID

from django.core.exceptions import ObjectDoesNotExist
from django.db import models
from django.db.models import Q

from lintel.core.errors import AccessDeniedError
from lintel.portfolios.roles import RESIDENT_ROLES, TEAM_PERMISSIONS, Role

if TYPE_CHECKING:
    from lintel.portfolios.models import Membership

ModelT = TypeVar("ModelT", bound=models.Model)


class PortfolioQuerySet(models.QuerySet[ModelT]):
    """Rows with a `portfolio` column. Residents and vendors see none unless a subclass says so."""

    # The lookup path to the row's property id, or None for rows that belong to the whole portfolio.
    property_path: ClassVar[str | None] = "property_id"

    def filter_by_membership(self, membership: "Membership") -> Self:
        rows = self.filter(portfolio_id=membership.portfolio_id)
        if membership.role in RESIDENT_ROLES:
            return rows.filter_for_resident(membership)
        if membership.role == Role.VENDOR:
            return rows.filter_for_vendor(membership)
        if membership.is_property_limited:
            return rows.filter_for_limited_member(membership)
        return rows

    def get_readable(self, membership: "Membership", record_id: UUID) -> ModelT:
        """Return the row with `record_id`, or raise AccessDeniedError if `membership` may not read it."""
        try:
            return self.filter_by_membership(membership).get(id=record_id)
        except ObjectDoesNotExist as error:
            raise AccessDeniedError from error

    def filter_for_resident(self, membership: "Membership") -> Self:
        return self.none()

    def filter_for_vendor(self, membership: "Membership") -> Self:
        return self.none()

    def filter_for_limited_member(self, membership: "Membership") -> Self:
        if self.property_path is None:
            return self
        return self.filter(**{f"{self.property_path}__in": membership.permitted_property_ids})


class AudienceQuerySet(PortfolioQuerySet[ModelT]):
    """Rows of an AudienceModel. This is `Audience.includes_member` as a row filter."""

    def filter_by_membership(self, membership: "Membership") -> Self:
        # An audience names only team permissions. Without any, the index of named members applies.
        has_permission = Q(
            audience_permission__in=sorted(TEAM_PERMISSIONS.intersection(membership.permissions))
        )
        if membership.is_property_limited:
            has_permission &= Q(audience_property_id__in=membership.permitted_property_ids)
        is_named = Q(audience_member_ids__contains=[membership.id])
        return self.filter(has_permission | is_named, portfolio_id=membership.portfolio_id)
