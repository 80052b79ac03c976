"""Keeps a plan's stages and their invoices in step. The caller holds the milestone and account locks."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from django.utils.translation import gettext as _

from lintel.billing.choices import InvoiceKind
from lintel.billing.models import Invoice
from lintel.billing.services.corrections import adjust_invoice, void_invoices, waive_late_fee
from lintel.billing.services.invoices import InvoiceDraft, create_invoices, issue_invoices, set_expected_dates
from lintel.billing.services.settlement import settle_accounts
from lintel.core.bulk import insert_instances, update_instances
from lintel.core.errors import InvalidInputError
from lintel.portfolios.models import Membership
from lintel.sales.calculations import StageDraft, calculate_stage_amounts
from lintel.sales.choices import StageStatus
from lintel.sales.models import Milestone, PaymentPlan, Stage


def save_stages(
    actor: Membership, plan: PaymentPlan, drafts: Sequence[StageDraft], milestones: Mapping[UUID, Milestone]
) -> None:
    """Replace the stages of `plan`. A stage keeps its invoice unless something that it prints changes."""
    stored_stages = plan.stages.select_related("invoice").in_bulk()
    stages = _build_stages(plan, drafts, milestones)
    _require_known_ids(drafts, stored_stages)
    _require_unchanged_paid_stages(stages, stored_stages)

    kept_stages, unbilled_stages = [], []
    for stage in stages:
        if stage.id in stored_stages and _can_keep_invoice(stage, stored_stages[stage.id]):
            stage.invoice = stored_stages.pop(stage.id).invoice
            stage.invoice.stage_index = stage.index
            kept_stages.append(stage)
        else:
            unbilled_stages.append(stage)
    stale_invoices = {stage.id: stage.invoice for stage in stored_stages.values()}

    update_instances([stage.invoice for stage in kept_stages], ["stage_index"])
    if stale_invoices:
        void_invoices(actor, list(stale_invoices.values()), _("The payment plan was changed."))
    invoices = create_invoices(actor, [_build_invoice_draft(stage) for stage in unbilled_stages])
    for stage, invoice in zip(unbilled_stages, invoices, strict=True):
        stage.invoice = invoice
        if stage.id in stale_invoices:
            _copy_corrections(actor, stale_invoices[stage.id], invoice)
    if kept_stages:
        schedule_waiting_stages(actor, kept_stages)
        settle_accounts([plan.billing_account])
    plan.stages.all().delete()
    insert_instances(stages)


def schedule_waiting_stages(actor: Membership, stages: Sequence[Stage]) -> None:
    """Issue the waiting invoices of `stages` whose due date is known, and forecast the others."""
    due_dates, expected_dates = {}, {}
    for stage in stages:
        if due_date := stage.calculate_due_date():
            due_dates[stage.invoice] = due_date
        else:
            expected_dates[stage.invoice] = stage.calculate_expected_date()
    issue_invoices(actor, due_dates)
    set_expected_dates(expected_dates)


def _build_stages(
    plan: PaymentPlan, drafts: Sequence[StageDraft], milestones: Mapping[UUID, Milestone]
) -> list[Stage]:
    amounts = calculate_stage_amounts(plan.total_price, drafts, plan.currency)
    stages = []
    for index, (draft, amount) in enumerate(zip(drafts, amounts, strict=True)):
        if draft.milestone and draft.milestone.id not in milestones:
            message = _("This milestone belongs to another property.")
            raise InvalidInputError(f"stages.{index}.milestone", "other_property", message)
        stage = Stage(
            plan=plan,
            index=index,
            name=draft.name,
            percent=draft.percent,
            amount=amount,
            due_date=draft.due_date,
            milestone=milestones[draft.milestone.id] if draft.milestone else None,
            days_after_milestone=draft.days_after_milestone if draft.milestone else 0,
        )
        stage.id = draft.id or stage.id
        stages.append(stage)
    return stages


def _require_known_ids(drafts: Sequence[StageDraft], stored_stages: Mapping[UUID, Stage]) -> None:
    stage_ids = [draft.id for draft in drafts if draft.id]
    if len(stored_stages.keys() & stage_ids) != len(stage_ids):
        message = _("This plan has changed since you opened it. Start over and try again.")
        raise InvalidInputError("stages", "unknown_stage", message)


def _require_unchanged_paid_stages(stages: Sequence[Stage], stored_stages: Mapping[UUID, Stage]) -> None:
    new_terms = {stage.id: _get_terms(stage) for stage in stages}
    for stage in stored_stages.values():
        if stage.get_status() == StageStatus.PAID and new_terms.get(stage.id) != _get_terms(stage):
            message = _("{name} is paid, so its amount, date and position cannot change.")
            raise InvalidInputError("stages", "stage_paid", message.format(name=stage.name))


def _get_terms(stage: Stage) -> tuple[object, ...]:
    return (
        stage.index,
        stage.name,
        stage.amount,
        stage.due_date,
        stage.milestone_id,
        stage.days_after_milestone,
    )


def _can_keep_invoice(stage: Stage, stored_stage: Stage) -> bool:
    has_same_charge = (stage.name, stage.amount) == (stored_stage.name, stored_stage.amount)
    return has_same_charge and stored_stage.invoice.due_date in (None, stage.calculate_due_date())


def _build_invoice_draft(stage: Stage) -> InvoiceDraft:
    return InvoiceDraft(
        stage.plan.billing_account,
        InvoiceKind.STAGE,
        stage.amount,
        stage.calculate_due_date(),
        description=stage.name,
        late_fee_rule=stage.plan.get_late_fee_rule(),
        stage_index=stage.index,
        expected_date=stage.calculate_expected_date(),
    )


def _copy_corrections(actor: Membership, stale_invoice: Invoice, invoice: Invoice) -> None:
    if stale_invoice.adjustment_amount:
        reason = "; ".join(stale_invoice.adjustments.values_list("reason", flat=True))
        amount = max(stale_invoice.adjustment_amount, -invoice.charge_amount)
        adjust_invoice(actor, invoice=invoice, amount=amount, reason=reason)
    if stale_invoice.is_fee_waived:
        waive_late_fee(actor, invoice)
