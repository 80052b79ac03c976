"""What billing's money movements post to the ledger."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import date
from decimal import Decimal
from uuid import UUID

from lintel.billing.calculations.allocation import AllocationValues, PaymentInput
from lintel.billing.choices import InvoiceKind, PaymentKind
from lintel.billing.models import BillingAccount
from lintel.billing.models.invoice_rows import AnyInvoice
from lintel.core.records import RecordReference
from lintel.ledger.models import LedgerAccount
from lintel.ledger.services.postings import Posting

# A (LedgerAccount, category) pair.
LedgerKey = tuple[str, str]

PREPAYMENT: LedgerKey = (LedgerAccount.INCOME, "prepayment")
LATE_FEE: LedgerKey = (LedgerAccount.INCOME, "late_fee")
TAX: LedgerKey = (LedgerAccount.TAX, "tax")
DEPOSIT: LedgerKey = (LedgerAccount.DEPOSIT, InvoiceKind.DEPOSIT)
OPENING_DEPOSIT: LedgerKey = (LedgerAccount.DEPOSIT, "opening")

# A charge posts under its invoice kind as the category, and to income unless it is listed here.
LEDGER_ACCOUNTS: dict[str, str] = {
    InvoiceKind.SINKING: LedgerAccount.FUND,
    InvoiceKind.DEPOSIT: LedgerAccount.DEPOSIT,
}


def calculate_payment_totals(
    payment: PaymentInput, allocations: Iterable[AllocationValues], invoices: Mapping[UUID, AnyInvoice]
) -> dict[LedgerKey, Decimal]:
    if payment.kind in (PaymentKind.OPENING_CREDIT, PaymentKind.WRITE_OFF):
        return {}
    totals: dict[LedgerKey, Decimal] = defaultdict(Decimal)
    unallocated_amount = payment.amount
    for allocation in allocations:
        kind = invoices[allocation.invoice_id].kind
        charge_amount = allocation.amount - allocation.tax_amount - allocation.late_fee_amount
        totals[LEDGER_ACCOUNTS.get(kind, LedgerAccount.INCOME), kind] += charge_amount
        totals[TAX] += allocation.tax_amount
        totals[LATE_FEE] += allocation.late_fee_amount
        unallocated_amount -= allocation.amount
    totals[PREPAYMENT] = unallocated_amount
    if payment.kind == PaymentKind.APPLIED_DEPOSIT:
        totals[DEPOSIT] -= payment.amount
    return totals


def build_posting(
    account: BillingAccount,
    source: RecordReference,
    posting_date: date,
    totals: Mapping[LedgerKey, Decimal],
    fx_rate: Decimal | None = None,
    *,
    is_new_source: bool = False,
) -> Posting:
    return Posting(
        source=source,
        property=account.property,
        unit_id=account.unit_id,
        date=posting_date,
        currency=account.currency,
        totals=totals,
        description=account.get_payer_name(),
        fx_rate=fx_rate,
        is_new_source=is_new_source,
    )
