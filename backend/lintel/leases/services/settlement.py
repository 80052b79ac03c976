"""Settles the deposit after a move-out."""

import datetime
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, TypedDict

from django.db import transaction
from django.db.models import QuerySet
from django.utils.functional import lazy
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from lintel.billing.account_state import calculate_account_state
from lintel.billing.choices import InvoiceKind, PaymentKind, PaymentMethod
from lintel.billing.models import BillingAccount, Invoice
from lintel.billing.services.corrections import adjust_invoice, void_invoices
from lintel.billing.services.invoices import InvoiceDraft, create_invoices
from lintel.billing.services.locks import lock_account
from lintel.billing.services.payments import PaymentDraft, record_payments
from lintel.billing.services.refunds import record_refund
from lintel.billing.services.settlement import settle_accounts
from lintel.core.money import ZERO, Money, validate_precision
from lintel.leases import texts
from lintel.leases.choices import LeaseAction, LeaseStatus
from lintel.leases.models import DepositSettlement, Lease
from lintel.leases.services.activity import log_leases
from lintel.leases.services.documents import STATEMENT, store_lease_document
from lintel.leases.services.locks import lock_lease
from lintel.leases.services.previews import discard_writes
from lintel.portfolios.models import Membership

StatementLine = tuple[StrOrPromise, Decimal]


class Deduction(TypedDict):
    description: str
    amount: Decimal


@dataclass(frozen=True, kw_only=True)
class SettlementRequest:
    deductions: Sequence[Deduction] = ()
    # Writes off what the deposit does not cover.
    writes_off_debt: bool = False
    # These three describe the refund. `date` defaults to today.
    method: str = PaymentMethod.BANK
    reference: str = ""
    date: datetime.date | None = None


@transaction.atomic
def settle_deposit(actor: Membership, lease: Lease, request: SettlementRequest) -> DepositSettlement:
    """Bill the deductions, pay what is owed out of the deposit, and refund the rest with any credit."""
    lease = lock_lease(lease, LeaseAction.SETTLE)
    account_id, today = lease.get_schedule().billing_account_id, lease.property.get_today()
    # Charges any late fee that the billing job has not reached yet.
    settle_accounts([lock_account(account_id)])
    cancel_unpaid_deposit(actor, Invoice.objects.filter(billing_account_id=account_id))
    account = lock_account(account_id)
    arrears_amount, arrears_lines = account.balance_due, _list_arrears(account)

    deduction_amount = _bill_deductions(actor, account, request.deductions)
    account = lock_account(account_id)
    applied_amount = min(account.deposit_amount, account.balance_due)
    debt = account.balance_due - applied_amount
    written_off_amount = debt if request.writes_off_debt else ZERO
    credits = {PaymentKind.APPLIED_DEPOSIT: applied_amount, PaymentKind.WRITE_OFF: written_off_amount}
    drafts = [
        PaymentDraft(account=account, amount=amount, date=today, kind=kind)
        for kind, amount in credits.items()
    ]
    record_payments(actor, [draft for draft in drafts if draft.amount])
    refund_amount = _refund_balances(actor, lock_account(account_id), request)

    settlement = DepositSettlement(
        lease=lease,
        date=today,
        deposit_amount=account.deposit_amount,
        # The credit that paid a deduction or was refunded.
        credit_amount=refund_amount - debt + arrears_amount + deduction_amount - account.deposit_amount,
        arrears_amount=arrears_amount,
        deductions=list(request.deductions),
        refund_amount=refund_amount,
        written_off_amount=written_off_amount,
        remaining_amount=debt - written_off_amount,
    )
    settlement.document = store_lease_document(
        lease, STATEMENT, **_build_statement(settlement, arrears_lines, request)
    )
    settlement.save()
    lease.update_fields(status=LeaseStatus.ENDED, is_terminated=True)
    log_leases(actor, [lease], texts.DEPOSIT_SETTLED, amount=Money(refund_amount, lease.currency))
    return settlement


def preview_settlement(actor: Membership, lease: Lease, request: SettlementRequest) -> DepositSettlement:
    with discard_writes():
        return settle_deposit(actor, lease, request)


def cancel_unpaid_deposit(actor: Membership, invoices: QuerySet[Invoice]) -> None:
    """Stop claiming the unpaid part of the deposit invoices among `invoices`."""
    reason = str(_("The lease has ended."))
    for invoice in invoices.filter(kind=InvoiceKind.DEPOSIT, outstanding_amount__gt=0):
        if invoice.paid_amount:
            adjust_invoice(actor, invoice=invoice, amount=-invoice.outstanding_amount, reason=reason)
        else:
            void_invoices(actor, [invoice], reason)


def _list_arrears(account: BillingAccount) -> list[StatementLine]:
    # Titles are lazy because the statement is rendered in the tenant's language.
    invoices = account.invoices.filter(is_open=True).order_by("due_date", "number")
    lines: list[StatementLine] = [
        (lazy(item.get_title, str)(), -item.outstanding_amount) for item in invoices
    ]
    return [*lines, (_("Refund to pay back"), -account.refund_debt)]


def _bill_deductions(actor: Membership, account: BillingAccount, deductions: Sequence[Deduction]) -> Decimal:
    today = account.property.get_today()
    drafts = [
        InvoiceDraft(account, InvoiceKind.OTHER, item["amount"], today, item["description"])
        for item in deductions
    ]
    for index, draft in enumerate(drafts):
        validate_precision(draft.amount, account.currency, f"deductions.{index}.amount")
    return sum((invoice.amount for invoice in create_invoices(actor, drafts)), ZERO)


def _refund_balances(actor: Membership, account: BillingAccount, request: SettlementRequest) -> Decimal:
    credit_amount = min(calculate_account_state(account).refundable_amount, account.credit_amount)
    for is_deposit, amount in ((False, credit_amount), (True, account.deposit_amount)):
        if amount:
            record_refund(
                actor,
                billing_account=account,
                amount=amount,
                date=request.date,
                method=request.method,
                reference=request.reference,
                is_deposit=is_deposit,
            )
    return Decimal(credit_amount + account.deposit_amount)


def _build_statement(
    settlement: DepositSettlement, arrears_lines: Sequence[StatementLine], request: SettlementRequest
) -> dict[str, Any]:
    lines = [
        (_("Paid in advance"), settlement.credit_amount),
        *arrears_lines,
        *((deduction["description"], -deduction["amount"]) for deduction in request.deductions),
        (PaymentKind.WRITE_OFF.label, settlement.written_off_amount),
    ]
    return {
        "settlement": settlement,
        "lines": [(_("Deposit held"), settlement.deposit_amount), *(line for line in lines if line[1])],
        "method": PaymentMethod(request.method).label,
        "reference": request.reference,
    }
