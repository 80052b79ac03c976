"""Splits invoices and refunds into the ordered receivables that payments settle."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import IntEnum, auto
from typing import NamedTuple
from uuid import UUID

from lintel.billing.calculations.late_fees import LateFeeRule
from lintel.billing.choices import InvoiceKind
from lintel.core.money import ZERO


class Increase(NamedTuple):
    """A rise, by adjustment or re-issue, that was entered after the invoice's payable date."""

    entry_date: date
    amount: Decimal


class InvoiceInput(NamedTuple):
    id: UUID
    number: int
    kind: str
    # All three are date.max for a stage that has not been issued.
    due_date: date
    payable_date: date
    overdue_date: date
    charge_amount: Decimal
    tax_amount: Decimal = ZERO
    adjustment_amount: Decimal = ZERO
    # Oldest first. The three amounts above include them.
    increases: Sequence[Increase] = ()
    # None when the invoice has no rule or its fee is waived.
    late_fee_rule: LateFeeRule | None = None
    stage_index: int | None = None

    def get_amount_before_fee(self) -> Decimal:
        return self.charge_amount + self.tax_amount + self.adjustment_amount


class RefundInput(NamedTuple):
    date: date
    amount: Decimal


class ReceivableType(IntEnum):
    """Declared in the order in which receivables with equal dates are settled."""

    DEPOSIT = auto()
    RENT = auto()
    OTHER_INVOICE = auto()
    REFUND = auto()
    INCREASE = auto()
    LATE_FEE = auto()


INVOICE_RECEIVABLE_TYPES: dict[str, ReceivableType] = {
    InvoiceKind.DEPOSIT: ReceivableType.DEPOSIT,
    InvoiceKind.RENT: ReceivableType.RENT,
}


@dataclass(eq=False, slots=True)
class Receivable:
    type: ReceivableType
    # None for a refund.
    invoice: InvoiceInput | None
    amount: Decimal
    due_date: date
    payable_date: date
    # A deferred receivable attracts no fee. Every other receivable is a principal.
    is_deferred: bool = False
    paid_amount: Decimal = ZERO

    def get_outstanding_amount(self) -> Decimal:
        return self.amount - self.paid_amount


def split_invoice(invoice: InvoiceInput) -> Iterator[Receivable]:
    """Yield the receivable for the invoice's own amount, then one for each increase. Any may be zero."""
    own_amount = invoice.get_amount_before_fee() - sum(increase.amount for increase in invoice.increases)
    yield Receivable(
        INVOICE_RECEIVABLE_TYPES.get(invoice.kind, ReceivableType.OTHER_INVOICE),
        invoice,
        max(own_amount, ZERO),
        invoice.due_date,
        invoice.payable_date,
        is_deferred=invoice.kind == InvoiceKind.OPENING_ARREARS,
    )
    excess_reduction = max(-own_amount, ZERO)
    for entry_date, amount in invoice.increases:
        reduction = min(excess_reduction, amount)
        excess_reduction -= reduction
        yield Receivable(
            ReceivableType.INCREASE, invoice, amount - reduction, entry_date, entry_date, is_deferred=True
        )


def build_refund_receivable(refund: RefundInput) -> Receivable:
    return Receivable(ReceivableType.REFUND, None, refund.amount, refund.date, refund.date)


def build_fee_receivable(invoice: InvoiceInput, amount: Decimal) -> Receivable:
    payable_date = max(invoice.overdue_date, invoice.payable_date)
    return Receivable(
        ReceivableType.LATE_FEE, invoice, amount, invoice.overdue_date, payable_date, is_deferred=True
    )


def get_sort_key(stages: Sequence[InvoiceInput], receivable: Receivable) -> tuple[int | date, ...]:
    """Order by dates, except that a sale's `stages` keep their own order.

    Any other receivable of a sale follows the last stage that was payable by its own payable date.
    """
    invoice = receivable.invoice
    if invoice and invoice.stage_index is not None and not receivable.is_deferred:
        return (invoice.stage_index,)
    stage_indexes = [
        stage.stage_index or 0 for stage in stages if stage.payable_date <= receivable.payable_date
    ]
    return (
        max(stage_indexes, default=-1),
        receivable.payable_date,
        receivable.due_date,
        receivable.type,
        invoice.number if invoice else 0,
    )
