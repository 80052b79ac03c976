from collections import defaultdict
from collections.abc import Sequence
from datetime import date

from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_date
from lintel.leases.models import Lease


def require_no_overlap(leases: Sequence[Lease], field: str) -> None:
    """Explain an overlap before the exclusion constraint refuses it. The caller holds the units' locks."""
    stored_leases = Lease.objects.filter_activated().filter(unit_id__in={lease.unit_id for lease in leases})
    unit_leases = defaultdict(list)
    for lease in stored_leases.defer("clauses"):
        unit_leases[lease.unit_id].append(lease)
    for lease in leases:
        for other in unit_leases[lease.unit_id]:
            last_shared_date = min(lease.end_date or date.max, other.end_date or date.max)
            if other != lease and max(lease.start_date, other.start_date) <= last_shared_date:
                raise InvalidInputError(field, "lease_overlap", _describe_overlap(other))
        unit_leases[lease.unit_id].append(lease)


def _describe_overlap(lease: Lease) -> str:
    if lease.end_date:
        message = _("{tenant} has a lease of {unit} from {start_date} to {end_date}. Leases cannot overlap.")
    else:
        message = _("{tenant} has a lease of {unit} from {start_date} with no end date. End that one first.")
    return message.format(
        tenant=lease.tenant_member.display_name,
        unit=lease.unit.get_full_label(),
        start_date=format_date(lease.start_date),
        end_date=lease.end_date and format_date(lease.end_date),
    )
