"""Builds, edits and deletes draft leases."""

from typing import Any

from django.db import transaction
from django.db.models import QuerySet
from django.utils.translation import gettext as _

from lintel.billing.models.schedules import get_late_fee_columns
from lintel.billing.services.validation import require_active_property, validate_charge
from lintel.core.bulk import update_instances
from lintel.core.dates import validate_end_date
from lintel.core.errors import InvalidInputError
from lintel.core.money import validate_precision
from lintel.leases import texts
from lintel.leases.choices import LeaseAction
from lintel.leases.models import Lease
from lintel.leases.services.activity import log_leases
from lintel.leases.services.locks import lock_lease
from lintel.portfolios.models import Membership

AMOUNT_FIELDS = ("rent", "deposit", "opening_arrears", "opening_credit", "opening_deposit")


def build_lease(**fields: Any) -> Lease:
    """Build an unsaved draft, or raise InvalidInputError. It runs no query if `unit.property` is loaded.

    `fields` are `unit`, `tenant_member`, `start_date` and `rent`, and optionally `late_fee_rule` and any
    other term or opening balance of Lease.
    """
    lease = Lease()
    assign_fields(lease, **fields)
    return lease


def assign_fields(lease: Lease, **fields: Any) -> None:
    """Set `fields` on the draft `lease`, and validate it as a whole."""
    if "late_fee_rule" in fields:
        fields |= get_late_fee_columns(fields.pop("late_fee_rule"))
    for name, value in fields.items():
        setattr(lease, Lease._meta.get_field(name).name, value)
    lease.set_unit(lease.unit)
    lease.currency = lease.property.currency
    lease.search_text = lease.build_search_text()
    _validate_draft(lease)


@transaction.atomic
def create_lease(actor: Membership, **fields: Any) -> Lease:
    lease = build_lease(**fields)
    lease.save()
    log_leases(actor, [lease], texts.LEASE_DRAFTED)
    return lease


@transaction.atomic
def update_lease(actor: Membership, lease: Lease, **changes: Any) -> None:
    lease = lock_lease(lease, LeaseAction.EDIT)
    assign_fields(lease, **changes)
    lease.save()
    log_leases(actor, [lease], texts.LEASE_EDITED)


@transaction.atomic
def delete_lease(actor: Membership, lease: Lease) -> None:
    lease = lock_lease(lease, LeaseAction.EDIT)
    log_leases(actor, [lease], texts.LEASE_DELETED)
    lease.delete()


def reindex_leases(leases: QuerySet[Lease]) -> None:
    """Rebuild the search column of `leases` after a name or label in them has changed."""
    loaded_leases = list(leases.select_related("property", "unit", "tenant_member"))
    for lease in loaded_leases:
        lease.search_text = lease.build_search_text()
        if lease.alert_threshold_days:
            # The next review rewrites the names in the open alert.
            lease.review_date = lease.property.get_today()
    update_instances(loaded_leases, ["search_text"])
    update_instances([lease for lease in loaded_leases if lease.alert_threshold_days], ["review_date"])


def _validate_draft(lease: Lease) -> None:
    require_active_property(lease.property)
    for field in AMOUNT_FIELDS:
        if getattr(lease, field) < 0:
            raise InvalidInputError(field, "min_value", _("The amount cannot be negative."))
        validate_precision(getattr(lease, field), lease.currency, field)
    validate_charge(lease.rent, lease.get_late_fee_rule(), lease.currency)
    validate_end_date(lease.start_date, lease.end_date)
    billing_date = lease.billing_start_date
    if billing_date and not lease.start_date <= billing_date <= (lease.end_date or billing_date):
        message = _("Choose a date between the start and the end of the lease.")
        raise InvalidInputError("billing_start_date", "outside_term", message)
    if lease.tenant_member.removed_at:
        message = _("{name} is no longer a member.").format(name=lease.tenant_member.display_name)
        raise InvalidInputError("tenant_member", "member_removed", message)
