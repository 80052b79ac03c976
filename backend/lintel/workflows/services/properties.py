"""Changes to a property or unit that also affect its billing and work orders."""

from datetime import date
from typing import Any

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.alerts.models import AlertType
from lintel.alerts.services import sync_alerts
from lintel.associations.models import Budget
from lintel.billing.services.accounts import reindex_accounts
from lintel.billing.services.payers import UNIT_PAYER_FIELDS, replace_payer
from lintel.billing.services.properties import change_billing_currency, resume_billing, suspend_billing
from lintel.core.errors import InvalidInputError
from lintel.documents.services.documents import reindex_documents
from lintel.leases.services.drafts import reindex_leases
from lintel.leases.services.review import review_property_leases
from lintel.ledger.funds import sync_fund_alerts
from lintel.maintenance.services.references import reindex_work_orders, require_no_quotes
from lintel.portfolios.models import Membership
from lintel.properties.models import Property, Unit
from lintel.properties.services.properties import delete_property, set_property_archived, update_property
from lintel.properties.services.units import update_unit


@transaction.atomic
def edit_property(actor: Membership, property: Property, **changes: Any) -> None:
    previous_name = property.name
    if changes.get("currency", property.currency) != property.currency:
        require_no_quotes(property)
        _require_no_budgets(property)
        change_billing_currency(property, changes["currency"])
        property.leases.update(currency=changes["currency"])
    update_property(actor, property, **changes)
    if property.name != previous_name:
        reindex_accounts(property.billing_accounts.all())
        reindex_work_orders(property.work_orders.all())
        reindex_leases(property.leases.all())
        reindex_documents(property.documents.all())
        sync_fund_alerts([property])


@transaction.atomic
def archive_property(actor: Membership, property: Property) -> None:
    if property.archived_at is None:
        _set_archived(actor, property, is_archived=True)
        suspend_billing(property)


@transaction.atomic
def restore_property(actor: Membership, property: Property) -> None:
    if property.archived_at is not None:
        _set_archived(actor, property, is_archived=False)
        resume_billing(property)


@transaction.atomic
def remove_property(actor: Membership, property: Property) -> None:
    # Every other alert belongs to a record that blocks the deletion.
    sync_alerts([AlertType.LOW_FUND_BALANCE], [property.id], [])
    delete_property(actor, property)


@transaction.atomic
def edit_unit(actor: Membership, unit: Unit, *, effective_date: date | None = None, **changes: Any) -> None:
    """Change `unit`. A new `tenant_member` or `owner_member` takes over on `effective_date`."""
    payers = {role: changes.pop(field) for role, field in UNIT_PAYER_FIELDS.items() if field in changes}
    if changes:
        update_unit(actor, unit, **changes)
    if "label" in changes:
        reindex_accounts(unit.billing_accounts.all())
        reindex_work_orders(unit.work_orders.all())
        reindex_leases(unit.leases.all())
        reindex_documents(unit.documents.all())
    for role, member in payers.items():
        replace_payer(actor, unit, role, member, effective_date)


def _set_archived(actor: Membership, property: Property, *, is_archived: bool) -> None:
    set_property_archived(actor, property, is_archived=is_archived)
    review_property_leases(actor, property)
    sync_fund_alerts([property])


def _require_no_budgets(property: Property) -> None:
    if Budget.objects.filter(property=property).exists():
        message = _("The currency cannot change once the property has a budget.")
        raise InvalidInputError("currency", "currency_locked", message)
