from collections.abc import Collection
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from lintel.core.search import build_sort_text, normalize_text
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import RESIDENT_ROLES, Permission, Role
from lintel.properties.models import Property, Unit

# Any one permission of a group shows names of that kind on some screen.
RESIDENT_PERMISSIONS = (Permission.VIEW_PROPERTIES, Permission.VIEW_BILLING, Permission.VIEW_LEASES)
UNIT_PERMISSIONS = (*RESIDENT_PERMISSIONS, Permission.VIEW_MAINTENANCE, Permission.VIEW_FINANCES)
PROPERTY_PERMISSIONS = (*UNIT_PERMISSIONS, Permission.VIEW_DEVICES)


class NamedRecord(NamedTuple):
    # The Query field that takes `id`.
    field: str
    id: UUID
    name: str
    property_id: UUID | None = None


class Directory:
    """Looks up the names of the properties, units and people that one member may see."""

    def __init__(self, membership: Membership) -> None:
        self._membership = membership

    @cached_property
    def properties(self) -> list[NamedRecord]:
        if not self._has_any_permission(PROPERTY_PERMISSIONS):
            return []
        rows = Property.objects.filter_by_membership(self._membership).order_by("search_text")
        return [NamedRecord("property_id", *row) for row in rows.values_list("id", "name")]

    def find_people(self, words: Collection[str]) -> list[NamedRecord]:
        """Return the residents and vendors whose name holds one of `words`, or else starts like one."""
        people = self._filter_people(words)
        return people or self._filter_people([word[:2] for word in words if len(word) > 3])

    def find_units(self, labels: Collection[str]) -> list[NamedRecord]:
        if not self._has_any_permission(UNIT_PERMISSIONS):
            return []
        units = Unit.objects.filter_by_membership(self._membership).filter(
            sort_text__in=list(map(build_sort_text, labels))
        )
        return [
            NamedRecord("unit_id", *row)
            for row in units.order_by("id").values_list("id", "label", "property_id")
        ]

    def describe_records(self, records: Collection[NamedRecord]) -> list[str]:
        """Return a label for each of `records` that tells apart those of one name."""
        record_ids = [record.id for record in records]
        units = Unit.objects.filter_by_membership(self._membership).filter(
            Q(id__in=record_ids) | Q(tenant_member__in=record_ids) | Q(owner_member__in=record_ids)
        )
        unit_labels = {
            record_id: unit.get_full_label()
            for unit in units.select_related("property")
            for record_id in (unit.id, unit.tenant_member_id, unit.owner_member_id)
        }
        return [
            unit_labels[record.id]
            if record.field == "unit_id"
            else " · ".join(filter(None, [record.name, unit_labels.get(record.id)]))
            for record in records
        ]

    def _has_any_permission(self, permissions: Collection[Permission]) -> bool:
        return any(map(self._membership.has_permission, permissions))

    def _filter_people(self, fragments: Collection[str]) -> list[NamedRecord]:
        if not fragments:
            return []
        condition = Q(
            *[("search_text__contains", normalize_text(fragment)) for fragment in fragments], _connector=Q.OR
        )
        roles = set(RESIDENT_ROLES) if self._has_any_permission(RESIDENT_PERMISSIONS) else set()
        if self._membership.has_permission(Permission.VIEW_MAINTENANCE):
            roles.add(Role.VENDOR)
        people = Membership.objects.filter_by_membership(self._membership).filter(condition, role__in=roles)
        return [
            NamedRecord("member_id", *row) for row in people.order_by("id").values_list("id", "display_name")
        ]
