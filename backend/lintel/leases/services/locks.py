from django.utils.translation import gettext as _

from lintel.billing.services.locks import lock_units_and_accounts
from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.leases.choices import LeaseAction
from lintel.leases.models import Lease
from lintel.leases.selectors import list_available_actions


def lock_lease(lease: Lease, action: LeaseAction) -> Lease:
    """Lock the unit of `lease`, and return the reloaded lease if its state allows `action`."""
    unit = lock_units_and_accounts([lease.unit_id])[lease.unit_id]
    locked_lease = Lease.objects.select_related("tenant_member").filter(id=lease.id, unit=unit).first()
    if locked_lease is None:
        raise AccessDeniedError
    locked_lease.set_unit(unit)
    if action not in list_available_actions(locked_lease):
        raise InvalidInputError(None, "invalid_status", _("This cannot be done to the lease as it is now."))
    return locked_lease
