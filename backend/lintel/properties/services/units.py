from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from django.db import transaction
from django.db.models import ProtectedError, QuerySet
from django.utils.translation import gettext as _

from lintel.core.bulk import insert_instances, update_instances
from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.search import build_sort_text, normalize_text
from lintel.core.stored_text import TextTemplate
from lintel.portfolios.activity import build_activity, publish_changes, record_activity
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties import texts
from lintel.properties.models import Property, Unit
from lintel.properties.unit_labels import UnitLabel


def build_unit(property: Property, *, label: str, **details: Any) -> Unit:
    """Build an unsaved unit with its search and sort columns."""
    unit = Unit(portfolio_id=property.portfolio_id, property=property, label=label, **details)
    _index_unit(unit)
    return unit


@transaction.atomic
def create_unit(actor: Membership, *, property: Property, label: str, **details: Any) -> Unit:
    _lock_labels(property)
    require_unused_labels(property.units.all(), [label], "label")
    unit = build_unit(property, label=label, **details)
    unit.save()
    _log_changes(actor, [unit], texts.UNIT_CREATED)
    return unit


@transaction.atomic
def create_units(actor: Membership, property: Property, labels: list[UnitLabel]) -> list[Unit]:
    _lock_labels(property)
    require_unused_labels(property.units.all(), [label for label, _floor in labels], "prefix")
    units = Unit.objects.bulk_create(
        build_unit(property, label=label, floor=floor) for label, floor in labels
    )
    record_activity(
        actor,
        texts.UNITS_CREATED.bind_parameters(
            name=property.name, first_label=units[0].label, last_label=units[-1].label
        ),
        RecordReference(RecordType.PROPERTY, property.id),
        property.get_audience(Permission.VIEW_PROPERTIES),
    )
    return units


@transaction.atomic
def update_unit(actor: Membership | None, unit: Unit, **changes: Any) -> None:
    """Change the unit's own columns. A change of tenant or owner starts in billing."""
    if "label" in changes:
        _lock_labels(unit.property)
        require_unused_labels(unit.property.units.exclude(id=unit.id), [changes["label"]], "label")
    unit.update_fields(**changes)
    reindex_units(Unit.objects.filter(id=unit.id))
    _log_changes(actor, [unit], texts.UNIT_UPDATED)


def set_unit_members(actor: Membership | None, field: str, members: Mapping[Unit, Membership | None]) -> None:
    """Set `field`, `tenant_member` or `owner_member`, on units that the caller has locked and reloaded."""
    for unit, member in members.items():
        setattr(unit, field, member)
        _index_unit(unit)
    update_instances(list(members), [f"{field}_id", "search_text"])
    _log_changes(actor, list(members), texts.UNIT_UPDATED)


@transaction.atomic
def delete_unit(actor: Membership, unit: Unit) -> None:
    _log_changes(actor, [unit], texts.UNIT_DELETED)
    try:
        unit.delete()
    except ProtectedError as error:
        message = _("This unit has invoices, payments or other records, so it cannot be deleted.")
        raise InvalidInputError(None, "has_records", message) from error


def reindex_units(units: QuerySet[Unit]) -> None:
    """Rebuild the search and sort columns of `units` after a label or a name in them has changed."""
    loaded_units = list(units.select_related("property", "tenant_member", "owner_member"))
    for unit in loaded_units:
        _index_unit(unit)
    Unit.objects.bulk_update(loaded_units, ["sort_text", "search_text"], batch_size=500)


def require_unused_labels(other_units: QuerySet[Unit], labels: Iterable[str], field: str) -> None:
    used_labels = {label.casefold() for label in other_units.values_list("label", flat=True)}
    for label in labels:
        if label.casefold() in used_labels:
            message = _("This property already has a unit called {label}.").format(label=label)
            raise InvalidInputError(field, "duplicate_label", message)


def _lock_labels(property: Property) -> None:
    # Without the lock, two concurrent requests would both find a label unused.
    Property.objects.select_for_update(no_key=True).filter(id=property.id).first()


def _index_unit(unit: Unit) -> None:
    member_names = [member.display_name for member in (unit.tenant_member, unit.owner_member) if member]
    unit.sort_text = build_sort_text(unit.label)
    unit.search_text = normalize_text(unit.get_full_label(), *member_names)


def _log_changes(actor: Membership | None, units: Sequence[Unit], template: TextTemplate) -> None:
    audiences = {
        unit: unit.property.get_audience(
            Permission.VIEW_PROPERTIES, unit.tenant_member_id, unit.owner_member_id
        )
        for unit in units
    }
    activities = [
        build_activity(
            actor,
            template.bind_parameters(unit=unit.get_full_label()),
            RecordReference(RecordType.UNIT, unit.id),
            audience,
        )
        for unit, audience in audiences.items()
    ]
    insert_instances(activities)
    publish_changes(RecordType.UNIT, audiences.values())
