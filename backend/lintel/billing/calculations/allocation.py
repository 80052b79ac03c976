"""Derives an account's allocations and late fees by replaying its history in date order."""

from bisect import insort
from collections import defaultdict, deque
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from functools import partial
from typing import NamedTuple
from uuid import UUID

from lintel.billing.calculations.late_fees import calculate_late_fee
from lintel.billing.calculations.receivables import (
    InvoiceInput,
    Receivable,
    ReceivableType,
    RefundInput,
    build_fee_receivable,
    build_refund_receivable,
    get_sort_key,
    split_invoice,
)
from lintel.billing.choices import InvoiceKind, PaymentKind
from lintel.core.dates import MAX_DATE
from lintel.core.money import ZERO, round_money

# A payment that clears a principal due this soon settles it ahead of deferred receivables.
EARLY_PAYMENT_INTERVAL = timedelta(days=30)
PAYMENT_KIND_RANKS = {kind: rank for rank, kind in enumerate(PaymentKind.values)}


class PaymentInput(NamedTuple):
    id: UUID
    date: date
    amount: Decimal
    kind: str = PaymentKind.MONEY
    # The invoice that the payer named.
    invoice_id: UUID | None = None


class AllocationValues(NamedTuple):
    payment_id: UUID
    invoice_id: UUID
    amount: Decimal
    # The parts of `amount` that are tax and late fee.
    tax_amount: Decimal
    late_fee_amount: Decimal


@dataclass(frozen=True)
class AllocationResult:
    allocations: list[AllocationValues]
    # Both are keyed by invoice id, and omit zero amounts.
    paid_amounts: dict[UUID, Decimal]
    late_fees: dict[UUID, Decimal]
    credit_amount: Decimal
    refundable_amount: Decimal
    refund_debt: Decimal
    # Adding an invoice that is due after this date changes no allocation.
    reallocation_date: date | None


def allocate_payments(
    invoices: Sequence[InvoiceInput],
    payments: Sequence[PaymentInput],
    refunds: Sequence[RefundInput],
    currency: str,
    today: date,
) -> AllocationResult:
    """Allocate one account's unreversed `payments` to its live `invoices`. No argument's order matters."""
    replay = _Replay(invoices, refunds, currency)
    for payment in sorted(payments, key=replay.get_payment_sort_key):
        replay.charge_late_fees(payment.date)
        replay.apply_payment(payment)
    replay.charge_late_fees(today)
    return replay.build_result(today)


def _can_settle(payment: PaymentInput, receivable: Receivable) -> bool:
    if receivable.type == ReceivableType.DEPOSIT:
        return payment.kind == PaymentKind.MONEY
    return receivable.type != ReceivableType.REFUND or payment.kind != PaymentKind.WRITE_OFF


def _split_paid_amount(invoice: InvoiceInput, paid_amount: Decimal, currency: str) -> tuple[Decimal, Decimal]:
    """Return the tax and the late fee within the first `paid_amount` paid on `invoice`."""
    amount_before_fee = min(paid_amount, invoice.get_amount_before_fee())
    tax_amount = ZERO
    if invoice.tax_amount:
        taxed_amount = invoice.charge_amount + invoice.tax_amount
        tax_amount = round_money(amount_before_fee * invoice.tax_amount / taxed_amount, currency)
    return tax_amount, paid_amount - amount_before_fee


class _Replay:
    def __init__(
        self, invoices: Sequence[InvoiceInput], refunds: Sequence[RefundInput], currency: str
    ) -> None:
        self.currency = currency
        self.invoices = {invoice.id: invoice for invoice in invoices}
        self.invoice_receivables = {invoice.id: list(split_invoice(invoice)) for invoice in invoices}
        stages = [invoice for invoice in invoices if invoice.stage_index is not None]
        self.get_sort_key = partial(get_sort_key, stages)
        receivables = [receivable for group in self.invoice_receivables.values() for receivable in group]
        receivables += map(build_refund_receivable, sorted(refunds))
        self.open_receivables = sorted((item for item in receivables if item.amount), key=self.get_sort_key)
        self.fee_queue = deque(sorted(invoices, key=lambda invoice: invoice.overdue_date))

        self.late_fees: dict[UUID, Decimal] = {}
        self.allocated_amounts: dict[tuple[PaymentInput, UUID], Decimal] = defaultdict(Decimal)
        self.unused_amounts: dict[PaymentInput, Decimal] = {}
        self.deferred_paid_amount = ZERO
        self.reallocation_dates: list[date] = []

    def get_payment_sort_key(self, payment: PaymentInput) -> tuple[date, Decimal, int, int, UUID]:
        named_invoice = self.invoices.get(payment.invoice_id) if payment.invoice_id else None
        invoice_number = named_invoice.number if named_invoice else 0
        return payment.date, payment.amount, invoice_number, PAYMENT_KIND_RANKS[payment.kind], payment.id

    def charge_late_fees(self, last_date: date) -> None:
        while self.fee_queue and self.fee_queue[0].overdue_date <= last_date:
            invoice = self.fee_queue.popleft()
            principal = self.invoice_receivables[invoice.id][0]
            if invoice.late_fee_rule is None or not self._attracts_fee(principal):
                continue
            amount = calculate_late_fee(
                invoice.late_fee_rule,
                principal.get_outstanding_amount(),
                invoice.charge_amount,
                self.currency,
            )
            if amount:
                fee = build_fee_receivable(invoice, amount)
                self.late_fees[invoice.id] = amount
                self.invoice_receivables[invoice.id].append(fee)
                insort(self.open_receivables, fee, key=self.get_sort_key)

    def _attracts_fee(self, principal: Receivable) -> bool:
        if principal.is_deferred or not principal.get_outstanding_amount():
            return False
        # A shortfall that exists only because money went to deferred receivables attracts no fee.
        receivables = self.open_receivables[: self.open_receivables.index(principal) + 1]
        principals = [receivable for receivable in receivables if not receivable.is_deferred]
        shortfall = sum(receivable.get_outstanding_amount() for receivable in principals)
        has_part_paid_principal = any(receivable.paid_amount for receivable in principals)
        return not has_part_paid_principal or shortfall > self.deferred_paid_amount

    def apply_payment(self, payment: PaymentInput) -> None:
        remaining_amount = payment.amount
        named_receivables = self.invoice_receivables.get(payment.invoice_id, []) if payment.invoice_id else []
        for receivable in sorted(named_receivables, key=self.get_sort_key):
            is_payable = not receivable.is_deferred or receivable.due_date <= payment.date
            if is_payable and _can_settle(payment, receivable):
                remaining_amount -= self._settle_receivable(payment, receivable, remaining_amount)

        for receivable in self._iterate_receivables(payment):
            if receivable.is_deferred:
                continue
            is_cleared_early = (
                receivable.due_date <= payment.date + EARLY_PAYMENT_INTERVAL
                and receivable.get_outstanding_amount() <= remaining_amount
            )
            if not remaining_amount or not (receivable.due_date <= payment.date or is_cleared_early):
                break
            remaining_amount -= self._settle_receivable(payment, receivable, remaining_amount)
        if not remaining_amount:
            return

        self.reallocation_dates.append(payment.date + EARLY_PAYMENT_INTERVAL)
        for receivable in self._iterate_receivables(payment):
            remaining_amount -= self._settle_receivable(payment, receivable, remaining_amount)
            if not remaining_amount:
                return
        self.reallocation_dates.append(MAX_DATE)
        self.unused_amounts[payment] = remaining_amount

    def _iterate_receivables(self, payment: PaymentInput) -> Iterator[Receivable]:
        # Iterate over a copy, since settling a receivable removes it.
        return (item for item in self.open_receivables.copy() if _can_settle(payment, item))

    def _settle_receivable(
        self, payment: PaymentInput, receivable: Receivable, max_amount: Decimal
    ) -> Decimal:
        """Put up to `max_amount` of `payment` on `receivable`, and return the amount used."""
        amount = min(max_amount, receivable.get_outstanding_amount())
        if not amount:
            return ZERO
        receivable.paid_amount += amount
        self.reallocation_dates.append(min(receivable.payable_date, MAX_DATE))
        if receivable.invoice:
            self.allocated_amounts[payment, receivable.invoice.id] += amount
        if receivable.is_deferred:
            self.deferred_paid_amount += amount
        if not receivable.get_outstanding_amount():
            self.open_receivables.remove(receivable)
        return amount

    def build_result(self, today: date) -> AllocationResult:
        allocations = []
        paid_amounts: dict[UUID, Decimal] = {}
        for (payment, invoice_id), amount in self.allocated_amounts.items():
            invoice = self.invoices[invoice_id]
            paid_before = paid_amounts.get(invoice_id, ZERO)
            paid_amounts[invoice_id] = paid_before + amount
            tax_before, fee_before = _split_paid_amount(invoice, paid_before, self.currency)
            tax_after, fee_after = _split_paid_amount(invoice, paid_before + amount, self.currency)
            allocations.append(
                AllocationValues(
                    payment.id, invoice_id, amount, tax_after - tax_before, fee_after - fee_before
                )
            )
        open_refunds = [item for item in self.open_receivables if item.type == ReceivableType.REFUND]
        return AllocationResult(
            allocations=allocations,
            paid_amounts=paid_amounts,
            late_fees=self.late_fees,
            credit_amount=sum(self.unused_amounts.values(), ZERO),
            refundable_amount=self._calculate_refundable_amount(today),
            refund_debt=sum((refund.get_outstanding_amount() for refund in open_refunds), ZERO),
            reallocation_date=max(self.reallocation_dates, default=None),
        )

    def _calculate_refundable_amount(self, today: date) -> Decimal:
        """Add up credit and the money on invoices not yet due that a refund would take back."""
        amounts = list(self.unused_amounts.items())
        for (payment, invoice_id), amount in self.allocated_amounts.items():
            invoice = self.invoices[invoice_id]
            if (
                invoice.due_date > today
                and invoice.kind != InvoiceKind.DEPOSIT
                and payment.invoice_id != invoice_id
            ):
                amounts.append((payment, amount))
        return sum((amount for payment, amount in amounts if payment.kind != PaymentKind.WRITE_OFF), ZERO)
