"""A sale from booking to handover or cancellation."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from django.db import transaction
from django.db.models import Sum
from django.utils.translation import gettext as _

from lintel.billing.account_state import calculate_account_state
from lintel.billing.calculations.late_fees import LateFeeRule
from lintel.billing.choices import InvoiceKind, PayerRole
from lintel.billing.models.schedules import get_late_fee_columns
from lintel.billing.services.accounts import open_sale_account
from lintel.billing.services.activity import AccountActivity, record_account_activities
from lintel.billing.services.corrections import void_invoices
from lintel.billing.services.invoices import InvoiceDraft, create_invoices
from lintel.billing.services.locks import lock_account, lock_units, lock_units_and_accounts
from lintel.billing.services.payers import replace_payer
from lintel.billing.services.refunds import record_refund
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_money
from lintel.core.models import RecordType
from lintel.core.money import validate_precision
from lintel.core.records import RecordReference
from lintel.core.stored_text import TextTemplate
from lintel.notifications.models import NotificationType
from lintel.notifications.services import notify_members
from lintel.portfolios.models import Membership
from lintel.properties.models import Unit, UnitStatus
from lintel.sales import texts
from lintel.sales.calculations import StageDraft
from lintel.sales.choices import SaleStatus
from lintel.sales.models import PaymentPlan
from lintel.sales.services.milestones import lock_milestones
from lintel.sales.services.stages import save_stages


@transaction.atomic
def create_plan(
    actor: Membership,
    *,
    unit: Unit,
    buyer_member: Membership,
    total_price: Decimal,
    stages: Sequence[StageDraft],
    is_reservation: bool = False,
    late_fee_rule: LateFeeRule | None = None,
) -> PaymentPlan:
    milestones = lock_milestones(unit.property_id)
    unit = lock_units([unit.id])[unit.id]
    if PaymentPlan.objects.filter_live().filter(unit=unit).exists():
        message = _("{unit} already has a payment plan.").format(unit=unit.get_full_label())
        raise InvalidInputError("unit", "already_sold", message)
    validate_precision(total_price, unit.property.currency, "total_price")

    account = open_sale_account(unit, buyer_member)
    plan = PaymentPlan.objects.create(
        total_price=total_price,
        status=SaleStatus.RESERVED if is_reservation else SaleStatus.SOLD,
        booking_date=unit.property.get_today(),
        **account.get_record_columns(),
        **get_late_fee_columns(late_fee_rule),
    )
    plan.billing_account = account
    save_stages(actor, plan, stages, milestones)
    unit.update_fields(sale_status=UnitStatus.RESERVED if is_reservation else UnitStatus.SOLD)
    _announce_change(actor, plan, texts.PLAN_CREATED, texts.PLAN_CREATED_TITLE)
    return plan


@transaction.atomic
def update_plan(
    actor: Membership, plan: PaymentPlan, *, stages: Sequence[StageDraft], total_price: Decimal | None = None
) -> None:
    milestones = lock_milestones(plan.property_id)
    _lock_open_plan(plan)
    if total_price:
        validate_precision(total_price, plan.currency, "total_price")
        plan.update_fields(total_price=total_price)
    save_stages(actor, plan, stages, milestones)
    _announce_change(actor, plan, texts.PLAN_UPDATED, texts.PLAN_UPDATED_TITLE)


@transaction.atomic
def confirm_sale(actor: Membership, plan: PaymentPlan) -> None:
    """Turn a reservation into a sale."""
    _lock_open_plan(plan)
    if plan.status == SaleStatus.RESERVED:
        plan.update_fields(status=SaleStatus.SOLD)
        plan.unit.update_fields(sale_status=UnitStatus.SOLD)
        _announce_change(actor, plan, texts.SALE_CONFIRMED, texts.SALE_CONFIRMED_TITLE)


@transaction.atomic
def cancel_sale(
    actor: Membership,
    plan: PaymentPlan,
    *,
    kept_amount: Decimal,
    reason: str,
    is_refund_paid: bool = True,
    **refund_fields: Any,
) -> None:
    """Void the stages, bill `kept_amount`, and refund the rest or leave it as the buyer's credit."""
    _lock_open_plan(plan)
    account = plan.billing_account
    today = account.property.get_today()
    validate_precision(kept_amount, plan.currency, "kept_amount")
    void_invoices(actor, list(account.invoices.all()), reason)

    received_amount = calculate_account_state(account).refundable_amount
    if kept_amount > received_amount:
        message = _("The buyer has paid {amount}. You cannot keep more than that.")
        raise InvalidInputError(
            "kept_amount", "max_value", message.format(amount=format_money(received_amount, plan.currency))
        )
    if kept_amount:
        draft = InvoiceDraft(account, InvoiceKind.OTHER, kept_amount, today, _("Kept on cancellation"))
        create_invoices(actor, [draft])
    refund_amount = received_amount - kept_amount
    if refund_amount and is_refund_paid:
        record_refund(actor, billing_account=account, amount=refund_amount, reason=reason, **refund_fields)

    plan.update_fields(
        status=SaleStatus.CANCELLED,
        end_date=today,
        cancellation_reason=reason,
        kept_amount=kept_amount,
        refund_amount=refund_amount,
    )
    plan.unit.update_fields(sale_status="")
    _announce_change(actor, plan, texts.SALE_CANCELLED, texts.SALE_CANCELLED_TITLE)


@transaction.atomic
def hand_over_unit(actor: Membership, plan: PaymentPlan) -> None:
    """Make the buyer the unit's owner. Every stage must be paid."""
    _lock_open_plan(plan)
    account = plan.billing_account
    if outstanding_amount := account.invoices.aggregate(total=Sum("outstanding_amount"))["total"]:
        message = _("{amount} is still to be paid before the handover.")
        raise InvalidInputError(
            None, "price_unpaid", message.format(amount=format_money(outstanding_amount, plan.currency))
        )
    plan.update_fields(status=SaleStatus.HANDED_OVER, end_date=account.property.get_today())
    plan.unit.update_fields(sale_status=UnitStatus.SOLD)
    replace_payer(actor, plan.unit, PayerRole.OWNER, account.payer_member)
    _announce_change(actor, plan, texts.HANDED_OVER, texts.HANDED_OVER_TITLE)


def _lock_open_plan(plan: PaymentPlan) -> None:
    unit = lock_units_and_accounts([plan.unit_id])[plan.unit_id]
    plan.refresh_from_db()
    plan.unit, plan.billing_account = unit, lock_account(plan.billing_account_id)
    if plan.end_date:
        raise InvalidInputError(None, "sale_ended", _("This sale has already been handed over or cancelled."))


def _announce_change(
    actor: Membership, plan: PaymentPlan, template: TextTemplate, title: TextTemplate
) -> None:
    account = plan.billing_account
    record_account_activities(
        actor, RecordType.PAYMENT_PLAN, [AccountActivity(account, plan.id, template, {})]
    )
    notify_members(
        filter(None, [account.payer_member]),
        NotificationType.INVOICES,
        title.bind_parameters(),
        texts.UNIT_DETAIL.bind_parameters(unit=account.get_unit_name()),
        RecordReference(RecordType.PAYMENT_PLAN, plan.id),
    )
