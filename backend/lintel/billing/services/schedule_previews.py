from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import count

from lintel.billing.account_state import load_account_states
from lintel.billing.calculations.late_fees import calculate_overdue_date
from lintel.billing.models import BillingAccount, Invoice
from lintel.billing.services.accounts import resolve_accounts
from lintel.billing.services.generation import build_next_invoices
from lintel.billing.services.invoices import needs_settlement
from lintel.billing.services.schedules import ScheduleDraft, build_schedule
from lintel.billing.services.settlement import ACCOUNT_BATCH_SIZE
from lintel.core.bulk import split_batches
from lintel.core.money import ZERO

# Above every stored invoice number, so that previewed invoices sort as new ones do.
FIRST_PREVIEW_NUMBER = 2**31


@dataclass(frozen=True)
class SchedulePreview:
    currency: str
    first_due_date: date
    first_overdue_date: date
    # These two describe the first unit. The counts and totals cover every unit.
    payer_name: str | None
    invoices: list[Invoice]
    invoice_count: int
    past_invoice_count: int
    total_amount: Decimal
    late_fee_amount: Decimal


def preview_schedules(drafts: Sequence[ScheduleDraft]) -> SchedulePreview:
    """Return what `create_schedules` would bill for `drafts` on distinct units. Nothing is saved."""
    accounts = resolve_accounts([draft.get_account_request() for draft in drafts])
    new_invoices = {
        account: build_next_invoices(
            build_schedule(draft, account), account, waive_past_fees=draft.waive_past_fees
        )
        for draft, account in zip(drafts, accounts, strict=True)
    }
    _settle_in_memory(new_invoices)
    invoices = [invoice for account_invoices in new_invoices.values() for invoice in account_invoices]
    first_due_date = build_schedule(drafts[0], accounts[0]).next_due_date
    assert first_due_date is not None
    return SchedulePreview(
        currency=accounts[0].currency,
        first_due_date=first_due_date,
        first_overdue_date=calculate_overdue_date(first_due_date, drafts[0].late_fee_rule),
        payer_name=accounts[0].get_payer_name() or None,
        invoices=new_invoices[accounts[0]],
        invoice_count=len(invoices),
        past_invoice_count=sum(invoice.expected_date < invoice.issue_date for invoice in invoices),
        total_amount=sum((invoice.amount for invoice in invoices), ZERO),
        late_fee_amount=sum((invoice.late_fee_amount for invoice in invoices), ZERO),
    )


def _settle_in_memory(new_invoices: dict[BillingAccount, list[Invoice]]) -> None:
    numbers = count(FIRST_PREVIEW_NUMBER)
    accounts = [
        account
        for account, invoices in new_invoices.items()
        if invoices and needs_settlement(invoices[0], account)
    ]
    for batch in split_batches(accounts, ACCOUNT_BATCH_SIZE):
        for state in load_account_states(batch).values():
            for invoice in new_invoices[state.account]:
                invoice.number = next(numbers)
                state.invoices[invoice.id] = invoice
            state.recalculate_allocations()
