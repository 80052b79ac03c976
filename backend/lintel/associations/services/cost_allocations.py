"""Splits a shared bill or a special levy into invoices."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.associations import texts
from lintel.associations.calculations import format_labels, list_weights
from lintel.associations.choices import SplitMethod
from lintel.associations.models import CostAllocation, CostShare
from lintel.billing.models import Invoice
from lintel.billing.services.accounts import AccountRequest, open_accounts
from lintel.billing.services.corrections import void_invoices
from lintel.billing.services.invoices import InvoiceDraft, create_invoices
from lintel.core.bulk import insert_instances
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_number
from lintel.core.models import RecordType
from lintel.core.money import ZERO, Money, round_money, split_amount, validate_precision
from lintel.core.records import RecordReference
from lintel.core.stored_text import TextTemplate
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property, Unit


@dataclass(frozen=True)
class MeterReading:
    unit_id: UUID
    current_reading: Decimal
    previous_reading: Decimal = ZERO


def split_cost(
    *, property: Property, units: Sequence[Unit] = (), readings: Sequence[MeterReading] = (), **fields: Any
) -> tuple[CostAllocation, list[CostShare]]:
    """Return an unsaved allocation and its shares. `units` defaults to every unit of `property`."""
    allocation = CostAllocation(
        portfolio_id=property.portfolio_id, property=property, currency=property.currency, **fields
    )
    validate_precision(allocation.amount, allocation.currency)
    if any(unit.property_id != property.id for unit in units):
        raise InvalidInputError("units", "wrong_property", _("This unit is in another property."))
    units = sorted(units or property.units.all(), key=lambda unit: (unit.sort_text, unit.id))
    shares = [
        CostShare(allocation=allocation, unit=unit, currency=allocation.currency, metered_amount=ZERO)
        for unit in units
    ]
    if allocation.method == SplitMethod.METER:
        _split_metered_amount(allocation, shares, readings)
    else:
        allocation.total_consumption = None

    allocation.shared_amount = allocation.amount - sum(share.metered_amount for share in shares)
    # A fully metered bill needs no areas.
    weights = list_weights(units, allocation.method if allocation.shared_amount else SplitMethod.EQUAL)
    allocation.total_weight = sum(weights, ZERO)
    amounts = split_amount(allocation.shared_amount, weights, allocation.currency)
    for share, weight, amount in zip(shares, weights, amounts, strict=True):
        share.weight, share.shared_amount = weight, amount
    return allocation, shares


@transaction.atomic
def allocate_cost(actor: Membership, *, payer_role: str = "", **fields: Any) -> CostAllocation:
    allocation, shares = split_cost(**fields)
    accounts = open_accounts(
        [
            AccountRequest(share.unit, allocation.kind, payer_role, currency=allocation.currency)
            for share in shares
        ]
    )
    for share, account in zip(shares, accounts, strict=True):
        share.billing_account, share.portfolio, share.property = account, account.portfolio, account.property
    billed_shares = [share for share in shares if share.get_amount()]
    drafts = [
        InvoiceDraft(
            share.billing_account,
            allocation.kind,
            share.get_amount(),
            allocation.due_date,
            allocation.description,
        )
        for share in billed_shares
    ]
    for share, invoice in zip(billed_shares, create_invoices(actor, drafts), strict=True):
        share.invoice = invoice
    allocation.save()
    insert_instances(shares)
    _log_allocation(actor, allocation, texts.COST_ALLOCATED)
    return allocation


@transaction.atomic
def cancel_allocation(actor: Membership, allocation: CostAllocation, reason: str) -> None:
    """Void every invoice of `allocation`. Money on them moves to other invoices or becomes credit."""
    if allocation.cancellation_reason:
        return
    void_invoices(actor, list(Invoice.objects.filter(cost_share__allocation=allocation)), reason)
    allocation.update_fields(cancellation_reason=reason)
    _log_allocation(actor, allocation, texts.ALLOCATION_CANCELLED)


def _split_metered_amount(
    allocation: CostAllocation, shares: Sequence[CostShare], readings: Sequence[MeterReading]
) -> None:
    _assign_readings(shares, readings)
    consumptions = [share.get_consumption() or ZERO for share in shares]
    metered_consumption = sum(consumptions, ZERO)
    if not metered_consumption:
        raise InvalidInputError(
            "readings", "no_consumption", _("The meters show no use. Split the bill another way.")
        )
    total_consumption = allocation.total_consumption = allocation.total_consumption or metered_consumption
    if metered_consumption > total_consumption:
        message = _("The units' meters add up to {quantity}, which is more than the bill shows.")
        raise InvalidInputError(
            "total_consumption", "below_metered", message.format(quantity=format_number(metered_consumption))
        )
    total = round_money(allocation.amount * metered_consumption / total_consumption, allocation.currency)
    for share, amount in zip(shares, split_amount(total, consumptions, allocation.currency), strict=True):
        share.metered_amount = amount


def _assign_readings(shares: Sequence[CostShare], readings: Sequence[MeterReading]) -> None:
    readings_by_unit = {reading.unit_id: reading for reading in readings}
    if unread_units := [share.unit for share in shares if share.unit_id not in readings_by_unit]:
        message = _("These units have no meter reading: {labels}.").format(labels=format_labels(unread_units))
        raise InvalidInputError("readings", "missing_reading", message)
    if len(readings) != len(shares):
        raise InvalidInputError(
            "readings", "extra_reading", _("Enter one reading for each of the chosen units.")
        )
    for share in shares:
        reading = readings_by_unit[share.unit_id]
        if reading.current_reading < reading.previous_reading:
            message = _("The new reading of {unit} is lower than the last one.").format(unit=share.unit.label)
            raise InvalidInputError("readings", "below_previous", message)
        share.previous_reading, share.current_reading = reading.previous_reading, reading.current_reading


def _log_allocation(actor: Membership, allocation: CostAllocation, template: TextTemplate) -> None:
    property, amount = allocation.property, Money(allocation.amount, allocation.currency)
    record_activity(
        actor,
        template.bind_parameters(amount=amount, description=allocation.description, name=property.name),
        RecordReference(RecordType.COST_ALLOCATION, allocation.id),
        property.get_audience(Permission.VIEW_BILLING),
    )
