"""Activates leases: their tenants, rent schedules, deposits and opening balances."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from operator import attrgetter
from typing import Any
from uuid import UUID

from django.db import transaction

from lintel.billing.choices import ChargeKind, InvoiceKind, PayerRole
from lintel.billing.models import BillingAccount, Invoice
from lintel.billing.services.invoices import InvoiceDraft, create_invoices
from lintel.billing.services.locks import LockedUnits, lock_accounts, lock_units_and_accounts
from lintel.billing.services.opening_balances import OpeningBalance, enter_opening_balances
from lintel.billing.services.schedules import ScheduleDraft, create_schedules
from lintel.core.bulk import insert_instances, split_batches, update_instances
from lintel.core.money import ZERO
from lintel.leases import texts
from lintel.leases.calculations import calculate_billing_start_date, calculate_status
from lintel.leases.choices import LeaseAction, LeaseStatus
from lintel.leases.models import Lease
from lintel.leases.services.activity import log_leases
from lintel.leases.services.documents import store_agreement
from lintel.leases.services.drafts import assign_fields
from lintel.leases.services.locks import lock_lease
from lintel.leases.services.occupancy import cancel_planned_move_outs, end_replaced_schedules
from lintel.leases.services.overlaps import require_no_overlap
from lintel.leases.services.previews import discard_writes
from lintel.leases.services.review import review_leases
from lintel.portfolios.models import Membership

LEASE_BATCH_SIZE = 500


@dataclass(frozen=True)
class ActivationPreview:
    currency: str
    billing_start_date: date | None
    invoices: list[Invoice]
    # The unit's present tenant, if the lease takes the unit from them.
    replaced_tenant_name: str | None
    # What the unit was billed without a tenant, which passes to the lease's tenant.
    inherited_balance: Decimal


@transaction.atomic
def create_active_leases(actor: Membership | None, leases: Sequence[Lease]) -> None:
    """Store and activate results of `build_lease` for one portfolio, in linear time.

    These tenancies were agreed elsewhere, so no agreement is stored as a document.
    """
    units = lock_units_and_accounts(lease.unit_id for lease in leases)
    for batch in _split_by_unit(leases):
        batch_units = {lease.unit_id: units[lease.unit_id] for lease in batch}
        _prepare_leases(batch, batch_units)
        insert_instances(batch)
        _start_tenancies(actor, batch, batch_units)


@transaction.atomic
def activate_lease(actor: Membership, lease: Lease, **fields: Any) -> Lease:
    """Activate a draft and store its agreement. `fields` are opening balances and `billing_start_date`."""
    lease = lock_lease(lease, LeaseAction.ACTIVATE)
    _activate_draft(actor, lease, fields)
    lease.update_fields(document=store_agreement(lease))
    return lease


def preview_activation(actor: Membership, lease: Lease, **fields: Any) -> ActivationPreview:
    with discard_writes():
        lease = lock_lease(lease, LeaseAction.ACTIVATE)
        unit, present_tenant = lease.unit, lease.unit.tenant_member
        is_replaced = (
            present_tenant != lease.tenant_member and not unit.leases.filter(is_current=True).exists()
        )
        unassigned_account = unit.billing_accounts.filter(
            payer_role=PayerRole.TENANT, payer_member=None
        ).first()
        previous_invoice_ids = list(unit.invoices.values_list("id", flat=True))
        _activate_draft(actor, lease, fields)
        replaced_tenant = present_tenant if is_replaced and lease.status == LeaseStatus.ACTIVE else None
        invoices = unit.invoices.filter(billing_account=lease.billing_account).exclude(
            id__in=previous_invoice_ids
        )
        return ActivationPreview(
            currency=lease.currency,
            billing_start_date=lease.billing_start_date,
            invoices=list(invoices.order_by("due_date", "number")),
            replaced_tenant_name=replaced_tenant.display_name if replaced_tenant else None,
            inherited_balance=unassigned_account.balance_due if unassigned_account else ZERO,
        )


def _split_by_unit(leases: Sequence[Lease]) -> list[Sequence[Lease]]:
    """Return batches that name each unit once, since consecutive leases can share an account."""
    lease_counts: Counter[UUID] = Counter()
    leases_by_index = defaultdict(list)
    for lease in sorted(leases, key=attrgetter("unit_id", "start_date")):
        leases_by_index[lease_counts[lease.unit_id]].append(lease)
        lease_counts[lease.unit_id] += 1
    return [batch for group in leases_by_index.values() for batch in split_batches(group, LEASE_BATCH_SIZE)]


def _activate_draft(actor: Membership, lease: Lease, fields: dict[str, Any]) -> None:
    units = {lease.unit_id: lease.unit}
    assign_fields(lease, **fields)
    _prepare_leases([lease], units)
    lease.save()
    _start_tenancies(actor, [lease], units)


def _prepare_leases(leases: Sequence[Lease], units: LockedUnits) -> None:
    for lease in leases:
        lease.set_unit(units[lease.unit_id])
        today = lease.activation_date = lease.property.get_today()
        lease.billing_start_date = calculate_billing_start_date(lease, today)
        lease.status = calculate_status(lease, today)
    require_no_overlap(leases, "start_date")


def _start_tenancies(actor: Membership | None, leases: Sequence[Lease], units: LockedUnits) -> None:
    cancel_planned_move_outs(actor, leases)
    end_replaced_schedules(actor, leases)
    # Tenants move in before billing starts, so that they take over any account that has no payer.
    review_leases(actor, units)

    schedules = create_schedules(actor, [_build_schedule_draft(lease) for lease in leases])
    locked_accounts = lock_accounts(schedule.billing_account_id for schedule in schedules)
    accounts = {}
    for lease, schedule in zip(leases, schedules, strict=True):
        lease.schedule = schedule
        lease.billing_account = accounts[lease] = locked_accounts[schedule.billing_account_id]
    _bill_deposits(actor, accounts)
    _enter_opening_balances(actor, accounts)
    update_instances(leases, ["schedule_id", "billing_account_id", "deposit_invoice_id"])
    log_leases(actor, leases, texts.LEASE_ACTIVATED)


def _build_schedule_draft(lease: Lease) -> ScheduleDraft:
    assert lease.billing_start_date is not None
    return ScheduleDraft(
        unit=lease.unit,
        kind=ChargeKind.RENT,
        amount=lease.rent,
        start_date=lease.billing_start_date,
        end_date=lease.end_date,
        frequency=lease.frequency,
        day_of_period=lease.day_of_period,
        tax_percent=lease.tax_percent,
        late_fee_rule=lease.get_late_fee_rule(),
        is_prorated=lease.is_prorated,
        payer_role=PayerRole.TENANT,
        payer_member=lease.tenant_member,
        currency=lease.currency,
        is_lease_controlled=True,
    )


def _bill_deposits(actor: Membership | None, accounts: dict[Lease, BillingAccount]) -> None:
    """Bill the part of each deposit that is neither held nor billed already."""
    secured_amounts = {account.id: account.deposit_amount for account in accounts.values()}
    earlier_invoices = Invoice.objects.filter(
        billing_account_id__in=secured_amounts, kind=InvoiceKind.DEPOSIT
    )
    for account_id, amount in earlier_invoices.values_list("billing_account_id", "outstanding_amount"):
        secured_amounts[account_id] += amount
    drafts = {}
    for lease, account in accounts.items():
        amount = lease.deposit - lease.opening_deposit - secured_amounts[account.id]
        if amount > 0 and (lease.status == LeaseStatus.ACTIVE or lease.has_billed_days()):
            drafts[lease] = InvoiceDraft(account, InvoiceKind.DEPOSIT, amount, lease.billing_start_date)
    for lease, invoice in zip(drafts, create_invoices(actor, list(drafts.values())), strict=True):
        lease.deposit_invoice = invoice


def _enter_opening_balances(actor: Membership | None, accounts: dict[Lease, BillingAccount]) -> None:
    balances = []
    for lease, account in accounts.items():
        day = min(lease.property.get_today(), lease.get_schedule().start_date)
        balances.append(
            OpeningBalance(account, day, lease.opening_arrears, lease.opening_credit, lease.opening_deposit)
        )
    enter_opening_balances(actor, balances)
