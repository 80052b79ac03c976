"""The locking, checks and logging that lease writes share."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from datetime import date

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing.services.locks import lock_units_and_accounts
from lintel.core.bulk import insert_instances
from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.core.formatting import format_date
from lintel.core.models import RecordType
from lintel.core.stored_text import TextParameter, TextTemplate
from lintel.leases import texts
from lintel.leases.choices import LeaseAction, LeaseStatus
from lintel.leases.models import Lease
from lintel.leases.selectors import list_available_actions
from lintel.notifications.models import NotificationType
from lintel.notifications.services import build_notification, send_notifications
from lintel.portfolios.activity import build_activity, publish_changes
from lintel.portfolios.models import Membership
from lintel.properties.models import Unit


def lock_lease(lease: Lease, action: LeaseAction) -> Lease:
    """Lock the unit of `lease`, and return the reloaded lease if its state allows `action`."""
    unit = lock_units_and_accounts([lease.unit_id])[lease.unit_id]
    locked_lease = Lease.objects.select_related("tenant_member").filter(id=lease.id, unit=unit).first()
    if locked_lease is None:
        raise AccessDeniedError
    set_unit(locked_lease, unit)
    if action not in list_available_actions(locked_lease):
        raise InvalidInputError(None, "invalid_status", _("This cannot be done to the lease as it is now."))
    return locked_lease


def set_unit(lease: Lease, unit: Unit) -> None:
    lease.portfolio_id = unit.portfolio_id
    lease.property = unit.property
    lease.unit = unit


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


def log_leases(
    actor: Membership | None, leases: Sequence[Lease], template: TextTemplate, **parameters: TextParameter
) -> None:
    """Log and publish a change to each of `leases`, and notify the tenants of those that are not drafts."""
    activities, notifications = [], []
    title = texts.TENANT_NOTICE_TITLE.bind_parameters()
    for lease in leases:
        tenant, record = lease.tenant_member, lease.get_reference()
        text = template.bind_parameters(
            unit=lease.unit.get_full_label(), tenant=tenant.display_name, **parameters
        )
        activity = build_activity(actor, text, record, lease.get_audience())
        activities.append(activity)
        if lease.status != LeaseStatus.DRAFT and tenant.user_id:
            body = activity.get_text()
            notifications.append(build_notification(tenant, NotificationType.LEASES, title, body, record))
    insert_instances(activities)
    send_notifications(notifications)
    publish_lease_changes(leases)


def publish_lease_changes(leases: Iterable[Lease]) -> None:
    publish_changes(RecordType.LEASE, (lease.get_audience() for lease in leases))


@contextmanager
def discard_writes() -> Iterator[None]:
    """Roll back the block and its on-commit calls, so that a preview can run the real write."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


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
