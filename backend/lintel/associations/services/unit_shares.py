from collections.abc import Sequence
from typing import Any

from django.db import transaction

from lintel.associations import texts
from lintel.billing.services.locks import lock_units
from lintel.core.bulk import update_instances
from lintel.core.errors import AccessDeniedError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property


@transaction.atomic
def update_unit_shares(actor: Membership, property: Property, shares: Sequence[dict[str, Any]]) -> None:
    """Set `area_sqm` and `ownership_share` on the `unit` id of each of `shares`."""
    units = lock_units(property.units.values_list("id", flat=True))
    for share in shares:
        unit = units.get(share["unit"])
        if unit is None:
            raise AccessDeniedError
        unit.area_sqm, unit.ownership_share = share["area_sqm"], share["ownership_share"]
    update_instances(list(units.values()), ["area_sqm", "ownership_share"])
    record_activity(
        actor,
        texts.SHARES_UPDATED.bind_parameters(name=property.name),
        RecordReference(RecordType.PROPERTY, property.id),
        property.get_audience(Permission.VIEW_PROPERTIES),
    )
