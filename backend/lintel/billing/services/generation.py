"""Turns the periods of schedules into invoices. The caller holds the lock of every schedule's account."""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import QuerySet, prefetch_related_objects

from lintel.billing.calculations.periods import (
    GENERATION_HORIZON,
    Period,
    calculate_period,
    generate_periods,
    prorate_amount,
)
from lintel.billing.choices import InvoiceStatus, VoidCause
from lintel.billing.models import Adjustment, BillingAccount, ChargeSchedule, Invoice, Payment
from lintel.billing.services.corrections import mark_invoices_void, track_increase
from lintel.billing.services.invoices import InvoiceDraft, build_invoice, insert_invoices
from lintel.billing.services.locks import LockedAccounts
from lintel.billing.services.settlement import settle_accounts
from lintel.core.bulk import update_instances
from lintel.core.money import ZERO


def list_due_periods(schedule: ChargeSchedule, today: date) -> list[Period]:
    return list(
        generate_periods(schedule.get_recurrence(), schedule.next_due_date, today + GENERATION_HORIZON)
    )


def build_next_invoices(
    schedule: ChargeSchedule, account: BillingAccount, *, waive_past_fees: bool = False
) -> list[Invoice]:
    """Build the unsaved invoices due within GENERATION_HORIZON, and advance `next_due_date` past them."""
    if account.property.archived_at:
        return []
    today = account.property.get_today()
    invoices = []
    for period in list_due_periods(schedule, today):
        invoice = _build_period_invoice(schedule, account, period, today)
        if waive_past_fees and invoice.late_fee_type and invoice.overdue_date:
            invoice.is_fee_waived = invoice.overdue_date <= today
        # A tiny charge can be prorated to nothing.
        if invoice.amount:
            invoices.append(invoice)
        schedule.next_due_date = period.next_start_date
    return invoices


def bill_schedules(schedules: Sequence[ChargeSchedule], accounts: LockedAccounts) -> None:
    """Generate the invoices that the stored `schedules` have not generated yet."""
    changed_schedules = [
        item for item in schedules if item.next_due_date and item.effective_date > item.next_due_date
    ]
    prefetch_related_objects(changed_schedules, "earlier_terms")
    invoices = [
        invoice
        for schedule in schedules
        for invoice in build_next_invoices(schedule, accounts[schedule.billing_account_id])
    ]
    update_instances(schedules, ["next_due_date"])
    settle_accounts(insert_invoices(invoices, accounts))


def rebill_schedules(schedules: Sequence[ChargeSchedule], accounts: LockedAccounts) -> None:
    """Void and issue again the invoices that no longer agree with the changed `schedules`."""
    prefetch_related_objects(schedules, "earlier_terms")
    schedules_by_id = {schedule.id: schedule for schedule in schedules}
    outdated_invoices = []
    replacements = {}
    for original in _list_replaceable_invoices(schedules):
        assert original.schedule_id is not None
        account = accounts[original.billing_account_id]
        replacement = _build_replacement(original, schedules_by_id[original.schedule_id], account)
        if original.status != InvoiceStatus.VOID:
            if _get_billed_terms(replacement) == _get_billed_terms(original):
                continue
            outdated_invoices.append(original)
        elif account.property.archived_at:
            continue
        if replacement.amount > 0:
            replacements[original.id] = replacement

    mark_invoices_void(outdated_invoices, accounts, VoidCause.SCHEDULE_CHANGE)
    insert_invoices(list(replacements.values()), accounts)
    _move_records(Adjustment.objects.all(), replacements)
    _move_records(Payment.objects.all(), replacements)
    settle_accounts(accounts.values())
    bill_schedules(schedules, accounts)


def _build_period_invoice(
    schedule: ChargeSchedule, account: BillingAccount, period: Period, today: date
) -> Invoice:
    terms = schedule.get_terms(period.start_date)
    has_ended = schedule.end_date is not None and schedule.end_date < period.start_date
    draft = InvoiceDraft(
        account=account,
        kind=schedule.kind,
        amount=ZERO if has_ended else prorate_amount(terms.amount, period, account.currency),
        due_date=period.start_date,
        description=schedule.description,
        tax_percent=terms.tax_percent,
        late_fee_rule=terms.late_fee_rule,
    )
    return build_invoice(
        draft,
        today,
        parties=account.get_parties(),
        schedule_id=schedule.id,
        period_start_date=period.start_date,
        period_end_date=period.end_date,
        full_day_count=period.full_day_count,
    )


def _list_replaceable_invoices(schedules: Sequence[ChargeSchedule]) -> list[Invoice]:
    """Return each period's latest invoice, unless it was voided by hand or by archiving."""
    invoices = Invoice.objects.filter(schedule__in=schedules).defer("parties").order_by("number")
    latest_invoices = {(invoice.schedule_id, invoice.period_start_date): invoice for invoice in invoices}
    return [item for item in latest_invoices.values() if item.void_cause in ("", VoidCause.SCHEDULE_CHANGE)]


def _build_replacement(original: Invoice, schedule: ChargeSchedule, account: BillingAccount) -> Invoice:
    assert original.period_start_date is not None
    today = account.property.get_today()
    period = calculate_period(schedule.get_recurrence(), original.period_start_date)
    invoice = _build_period_invoice(schedule, account, period, today)
    for column in (
        "adjustment_amount",
        "deferred_increases",
        "is_fee_waived",
        "overdue_date",
        "payable_date",
    ):
        setattr(invoice, column, getattr(original, column))
    invoice.amount = invoice.outstanding_amount = invoice.get_amount_before_fee()
    track_increase(invoice, invoice.amount - original.get_amount_before_fee(), today)
    return invoice


def _get_billed_terms(invoice: Invoice) -> tuple[object, ...]:
    return invoice.charge_amount, invoice.tax_amount, invoice.get_late_fee_rule()


def _move_records(records: QuerySet[Any], replacements: Mapping[UUID, Invoice]) -> None:
    moved_records = list(records.filter(invoice_id__in=replacements).only("invoice_id"))
    for record in moved_records:
        record.invoice_id = replacements[record.invoice_id].id
    update_instances(moved_records, ["invoice_id"])
