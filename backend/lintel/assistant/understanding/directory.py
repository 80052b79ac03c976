from collections.abc import Collection
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet

from lintel.core.search import build_search_condition, build_sort_text, normalize_text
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

    def find_names(self, words: Collection[str]) -> set[str]:
        """Return the property names, and people's names that hold one of `words` or else start like one."""
        person_names = self._find_person_names(words) or self._find_person_names(
            [word[:2] for word in words if len(word) > 3]
        )
        return {record.name for record in self.properties} | person_names

    def find_records(self, names: Collection[str]) -> list[NamedRecord]:
        """Return the properties, residents and vendors that have one of `names`."""
        # The search condition follows from the names, and selects the trigram index.
        conditions = (build_search_condition(name, "search_text") for name in names)
        people = self._list_people().filter(Q(*conditions, _connector=Q.OR), display_name__in=names)
        return [
            *(record for record in self.properties if record.name in names),
            *(
                NamedRecord("member_id", *row)
                for row in people.order_by("id").values_list("id", "display_name")
            ),
        ]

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

    def _find_person_names(self, fragments: Collection[str]) -> set[str]:
        if not fragments:
            return set()
        condition = Q(
            *[("search_text__contains", normalize_text(fragment)) for fragment in fragments], _connector=Q.OR
        )
        return set(self._list_people().filter(condition).values_list("display_name", flat=True))

    def _list_people(self) -> QuerySet[Membership]:
        roles = set(RESIDENT_ROLES) if self._has_any_permission(RESIDENT_PERMISSIONS) else set()
        if self._membership.has_permission(Permission.VIEW_MAINTENANCE):
            roles.add(Role.VENDOR)
        return Membership.objects.filter_by_membership(self._membership).filter(role__in=roles)
