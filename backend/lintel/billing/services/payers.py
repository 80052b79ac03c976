"""Replaces a unit's tenant or owner."""

from collections.abc import Mapping, Sequence
from datetime import date

from django.db import transaction
from django.db.models import Q
from django.utils.translation import gettext as _

from lintel.billing import texts
from lintel.billing.calculations.periods import find_regular_due_date
from lintel.billing.choices import PayerRole
from lintel.billing.models import BillingAccount, ChargeSchedule, EarlierTerms, Invoice, PayerChange
from lintel.billing.services.accounts import AccountRequest, get_role_holder, open_accounts, reindex_accounts
from lintel.billing.services.generation import build_next_invoices
from lintel.billing.services.invoices import insert_invoices
from lintel.billing.services.locks import lock_units_and_accounts
from lintel.billing.services.schedule_changes import (
    assign_terms,
    end_schedules,
    lock_schedules,
    save_end_dates,
)
from lintel.billing.services.settlement import settle_accounts
from lintel.core.bulk import insert_instances, update_instances
from lintel.core.dates import ONE_DAY
from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.stored_text import TextTemplate
from lintel.documents.models import Document
from lintel.documents.services.documents import set_document_audience
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import Unit
from lintel.properties.services.units import set_unit_members

UNIT_PAYER_FIELDS: dict[str, str] = {PayerRole.TENANT: "tenant_member", PayerRole.OWNER: "owner_member"}


@transaction.atomic
def replace_payer(
    actor: Membership | None,
    unit: Unit,
    payer_role: str,
    member: Membership | None,
    effective_date: date | None = None,
) -> None:
    """End the former payer's schedules on `effective_date`, and give the role to `member` on that day.

    An owner's schedules continue for `member` from the next day. `effective_date` defaults to today.
    """
    unit = _lock_unit(unit)
    former_payer = get_role_holder(unit, payer_role)
    if member == former_payer:
        return
    today = unit.property.get_today()
    if former_payer and payer_role == PayerRole.TENANT:
        _require_no_lease(unit, former_payer, effective_date or today)
    if planned_change := unit.payer_changes.filter(payer_role=payer_role).first():
        cancel_payer_change(actor, planned_change)
    # Stored first, so that open_accounts bills `member` for the days after the change.
    change = PayerChange.objects.create(
        portfolio_id=unit.portfolio_id,
        property=unit.property,
        unit=unit,
        payer_role=payer_role,
        member=member,
        effective_date=effective_date or today,
    )
    if former_payer:
        _end_former_schedules(actor, change, former_payer)
    if change.effective_date <= today:
        change.delete()
        assign_payer(actor, unit, payer_role, member)
    else:
        change.save()
        _log_change(actor, change, texts.PAYER_CHANGE_PLANNED)


def assign_payer(actor: Membership | None, unit: Unit, payer_role: str, member: Membership | None) -> None:
    assign_payers(actor, payer_role, {unit: member})


@transaction.atomic
def assign_payers(
    actor: Membership | None, payer_role: str, members: Mapping[Unit, Membership | None]
) -> None:
    """Give each member the role now, with any account billed without a payer. No schedule changes."""
    field = UNIT_PAYER_FIELDS[payer_role]
    units = lock_units_and_accounts(unit.id for unit in members)
    set_unit_members(actor, field, {units[unit.id]: member for unit, member in members.items()})
    for unit, member in members.items():
        setattr(unit, field, member)
    accounts = BillingAccount.objects.filter(unit_id__in=units, payer_role=payer_role, payer_member=None)
    for account in accounts.select_parties():
        if member := members[account.unit]:
            _transfer_account(account, member)


@transaction.atomic
def apply_payer_change(change: PayerChange) -> None:
    """Complete a planned change whose effective date has come."""
    if not _lock_change(change):
        return
    # Schedules that were added after the change was planned end too.
    former_payer = get_role_holder(change.unit, change.payer_role)
    if former_payer and former_payer != change.member:
        _end_former_schedules(None, change, former_payer)
    change.delete()
    is_removed = change.member is not None and change.member.removed_at is not None
    assign_payer(None, change.unit, change.payer_role, None if is_removed else change.member)


@transaction.atomic
def cancel_payer_change(actor: Membership | None, change: PayerChange) -> None:
    """Drop a planned change, and bill the present payer as before."""
    if not _lock_change(change):
        return
    change.delete()
    schedules, accounts = lock_schedules(list(ChargeSchedule.objects.filter(id__in=change.rollback_values)))
    for schedule in schedules:
        end_date, schedule.prorates_last_period = change.rollback_values[str(schedule.id)]
        schedule.end_date = date.fromisoformat(end_date) if end_date else None
    save_end_dates(schedules, accounts)
    _log_change(actor, change, texts.PAYER_CHANGE_CANCELLED)


def _transfer_account(account: BillingAccount, member: Membership) -> None:
    account.update_fields(payer_member=member)
    invoices = list(account.invoices.all())
    for invoice in invoices:
        invoice.parties["payer_name"] = member.display_name
    update_instances(invoices, ["parties"])
    receipts = Document.objects.filter(record_id__in=account.payments.values("id"))
    set_document_audience(receipts, account.get_audience())
    reindex_accounts(BillingAccount.objects.filter(id=account.id))


def _require_no_lease(unit: Unit, tenant: Membership, effective_date: date) -> None:
    schedules = unit.charge_schedules.filter(is_lease_controlled=True, billing_account__payer_member=tenant)
    if schedules.filter(Q(end_date=None) | Q(end_date__gt=effective_date)).exists():
        message = _("{name} has a lease of this unit. End the lease to change the tenant.")
        raise InvalidInputError(None, "lease_controlled", message.format(name=tenant.display_name))


def _lock_unit(unit: Unit) -> Unit:
    return lock_units_and_accounts([unit.id])[unit.id]


def _lock_change(change: PayerChange) -> bool:
    """Return False when a concurrent transaction has already applied or cancelled `change`."""
    change.unit = _lock_unit(change.unit)
    return PayerChange.objects.filter(id=change.id).exists()


def _end_former_schedules(actor: Membership | None, change: PayerChange, former_payer: Membership) -> None:
    running_schedules = ChargeSchedule.objects.filter_running_from(change.effective_date + ONE_DAY)
    schedules = list(
        running_schedules.filter(
            unit=change.unit, payer_role=change.payer_role, billing_account__payer_member=former_payer
        ).order_by("id")
    )
    if not schedules:
        return
    for schedule in schedules:
        add_rollback_values(change, schedule, schedule.end_date)
    if change.payer_role == PayerRole.TENANT:
        end_schedules(actor, schedules, change.effective_date)
    else:
        end_schedules(actor, schedules, change.effective_date, is_prorated=True)
        _continue_schedules(change, schedules)


def _continue_schedules(change: PayerChange, former_schedules: Sequence[ChargeSchedule]) -> None:
    request = AccountRequest(
        change.unit,
        payer_role=change.payer_role,
        start_date=change.effective_date,
        currency=former_schedules[0].currency,
    )
    [account] = open_accounts([request])
    schedules = []
    earlier_terms: list[EarlierTerms] = []
    for former in former_schedules:
        schedule = _build_continuation(
            former, account, max(former.start_date, change.effective_date + ONE_DAY)
        )
        schedules.append(schedule)
        earlier_terms += assign_terms(schedule, former.list_terms())
        add_rollback_values(change, schedule, schedule.start_date - ONE_DAY)
    insert_instances(earlier_terms)
    # The new owner could not have paid invoices that a back-dated change creates already overdue.
    invoices: list[Invoice] = []
    for schedule in schedules:
        invoices += build_next_invoices(schedule, account, waive_past_fees=True)
    insert_instances(schedules)
    settle_accounts(insert_invoices(invoices, {account.id: account}))


def _build_continuation(former: ChargeSchedule, account: BillingAccount, start_date: date) -> ChargeSchedule:
    first_due_date = find_regular_due_date(former.get_recurrence(), start_date) or start_date
    prorates_first_period = former.prorates_first_period or start_date > former.first_due_date
    return ChargeSchedule(
        previous_schedule=former,
        kind=former.kind,
        description=former.description,
        payer_role=former.payer_role,
        frequency=former.frequency,
        start_date=start_date,
        first_due_date=first_due_date,
        end_date=former.end_date,
        prorates_first_period=prorates_first_period,
        prorates_last_period=former.prorates_last_period,
        next_due_date=start_date if prorates_first_period else first_due_date,
        **account.get_record_columns(),
    )


def add_rollback_values(change: PayerChange, schedule: ChargeSchedule, end_date: date | None) -> None:
    iso_date = end_date.isoformat() if end_date else None
    change.rollback_values[str(schedule.id)] = [iso_date, schedule.prorates_last_period]


def _log_change(actor: Membership | None, change: PayerChange, template: TextTemplate) -> None:
    record_activity(
        actor,
        template.bind_parameters(unit=change.unit.get_full_label(), date=change.effective_date),
        RecordReference(RecordType.UNIT, change.unit_id),
        change.property.get_audience(Permission.VIEW_PROPERTIES),
    )
