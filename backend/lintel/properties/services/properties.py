from typing import Any

from django.db import transaction
from django.db.models import ProtectedError
from django.utils import timezone
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.search import normalize_text
from lintel.core.stored_text import TextTemplate
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties import texts
from lintel.properties.models import Property, PropertyAccess
from lintel.properties.services.units import reindex_units


@transaction.atomic
def create_property(
    actor: Membership, *, name: str, kind: str, currency: str = "", time_zone: str = "", **details: Any
) -> Property:
    property = Property(
        portfolio=actor.portfolio,
        name=name,
        kind=kind,
        currency=currency or actor.portfolio.base_currency,
        time_zone=time_zone or actor.portfolio.time_zone,
        **details,
    )
    property.search_text = normalize_text(property.name, property.address_text)
    property.save()
    if actor.is_property_limited:
        PropertyAccess.objects.create(membership=actor, property=property)
    _log_change(actor, property, texts.PROPERTY_CREATED)
    return property


@transaction.atomic
def update_property(actor: Membership, property: Property, **changes: Any) -> None:
    property.update_fields(**changes)
    property.update_fields(search_text=normalize_text(property.name, property.address_text))
    if "name" in changes:
        reindex_units(property.units.all())
    _log_change(actor, property, texts.PROPERTY_UPDATED)


@transaction.atomic
def set_property_archived(actor: Membership, property: Property, *, is_archived: bool) -> None:
    property.update_fields(archived_at=timezone.now() if is_archived else None)
    _log_change(actor, property, texts.PROPERTY_ARCHIVED if is_archived else texts.PROPERTY_RESTORED)


@transaction.atomic
def delete_property(actor: Membership, property: Property) -> None:
    _log_change(actor, property, texts.PROPERTY_DELETED)
    try:
        property.delete()
    except ProtectedError as error:
        message = _("This property has invoices, payments or other records. Archive it instead.")
        raise InvalidInputError(None, "has_records", message) from error


def _log_change(actor: Membership, property: Property, template: TextTemplate) -> None:
    record_activity(
        actor,
        template.bind_parameters(name=property.name),
        RecordReference(RecordType.PROPERTY, property.id),
        property.get_audience(Permission.VIEW_PROPERTIES),
    )
