"""Stores an ImportPlan through the services of each domain. The caller opens the transaction."""

from collections.abc import Callable, Sequence
from datetime import date

from lintel.billing.choices import ChargeKind, PayerRole
from lintel.billing.services.accounts import AccountRequest, get_role_holder, open_accounts
from lintel.billing.services.opening_balances import OpeningBalance, enter_opening_balances
from lintel.billing.services.payers import assign_payers
from lintel.billing.services.schedules import ScheduleDraft, create_schedules
from lintel.core.bulk import insert_instances, split_batches
from lintel.core.money import ZERO
from lintel.core.tabular.jobs import IMPORT_BATCH_SIZE
from lintel.imports.planning import ImportPlan, UnitPlan
from lintel.leases.models import Lease
from lintel.leases.services.activation import create_active_leases
from lintel.leases.services.drafts import build_lease
from lintel.portfolios.models import Membership
from lintel.properties.models import PropertyKind
from lintel.properties.services.properties import create_property


def execute_plan(
    actor: Membership, plan: ImportPlan, report_progress: Callable[[int], None] | None = None
) -> None:
    for property in plan.new_properties:
        create_property(
            actor,
            id=property.id,
            name=property.name,
            kind=PropertyKind.RESIDENTIAL,
            currency=property.currency,
            address_text=property.address_text,
        )
    for member in plan.new_members:
        member.created_by = actor
    insert_instances(plan.new_members)
    processed_count = 0
    for batch in split_batches(plan.list_changed_units(), IMPORT_BATCH_SIZE):
        insert_instances([item.unit for item in batch if item.is_new])
        create_active_leases(actor, [_build_lease(item) for item in batch if item.has_lease()])
        for role in PayerRole:
            # A lease assigns its tenant and enters their balances itself.
            items = [item for item in batch if role == PayerRole.OWNER or not item.has_lease()]
            _assign_members(actor, items, role)
            _enter_balances(actor, items, role)
        _bill_rent(actor, [item for item in batch if not item.has_lease()])
        processed_count += len(batch)
        if report_progress:
            report_progress(processed_count)


def _build_lease(item: UnitPlan) -> Lease:
    lease = build_lease(
        unit=item.unit,
        tenant_member=item.members[PayerRole.TENANT],
        start_date=item.row.lease_start,
        end_date=item.row.lease_end,
        rent=item.rent,
        day_of_period=item.row.due_day,
        deposit=item.deposit,
        opening_deposit=item.deposit,
        opening_arrears=max(item.balance, ZERO),
        opening_credit=max(-item.balance, ZERO),
    )
    # Set after validation: it is after `end_date` when the opening balance covers the whole term.
    lease.billing_start_date = item.billing_start_date
    return lease


def _assign_members(actor: Membership, items: Sequence[UnitPlan], role: PayerRole) -> None:
    members = {
        item.unit: item.members[role]
        for item in items
        if role in item.members and not get_role_holder(item.unit, role)
    }
    if members:
        assign_payers(actor, role, members)


def _enter_balances(actor: Membership, items: Sequence[UnitPlan], role: PayerRole) -> None:
    requests, amounts = [], []
    for item in items:
        balance = item.balance if role == item.balance_role else ZERO
        deposit = item.deposit if role == PayerRole.TENANT else ZERO
        if balance or deposit:
            requests.append(AccountRequest(item.unit, payer_role=role))
            amounts.append((max(balance, ZERO), max(-balance, ZERO), deposit))
    if requests:
        pairs = zip(open_accounts(requests), amounts, strict=True)
        enter_opening_balances(
            actor,
            [OpeningBalance(account, account.property.get_today(), *values) for account, values in pairs],
        )


def _bill_rent(actor: Membership, items: Sequence[UnitPlan]) -> None:
    drafts = [
        ScheduleDraft(
            unit=item.unit,
            kind=ChargeKind.RENT,
            amount=item.rent,
            start_date=start_date,
            end_date=item.row.lease_end,
            day_of_period=item.row.due_day,
            is_prorated=True,
        )
        for item in items
        if (start_date := _find_billing_start_date(item))
    ]
    if drafts:
        create_schedules(actor, drafts)


def _find_billing_start_date(item: UnitPlan) -> date | None:
    """Return None for a unit without rent, and for a tenancy that ends before its next due date."""
    start_date = item.billing_start_date
    return start_date if start_date and start_date <= (item.row.lease_end or start_date) else None
