from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from operator import attrgetter

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing import texts
from lintel.billing.account_state import AccountState, load_account_states
from lintel.billing.choices import PaymentKind, PaymentMethod
from lintel.billing.models import BillingAccount, Invoice, Payment
from lintel.billing.models.payments import AllocationLine
from lintel.billing.services.accounts import require_account_currency
from lintel.billing.services.activity import AccountActivity, record_account_activities
from lintel.billing.services.locks import LockedAccounts, lock_account, lock_accounts
from lintel.billing.services.notifications import PayerMessage, notify_payers
from lintel.billing.services.numbers import reserve_numbers
from lintel.billing.services.postings import build_posting
from lintel.billing.services.settlement import ACCOUNT_BATCH_SIZE, save_account_states, settle_accounts
from lintel.billing.services.stored_receipts import void_receipt_document
from lintel.billing.services.validation import validate_transfer
from lintel.billing.tasks import store_portfolio_receipts
from lintel.core.after_commit import enqueue_task
from lintel.core.bulk import insert_instances, split_batches
from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.core.money import Money
from lintel.core.records import RecordReference
from lintel.core.search import normalize_text
from lintel.core.stored_text import TextTemplate
from lintel.ledger.services.postings import post_to_ledger
from lintel.portfolios.models import Membership

RECORDED_TEXTS: dict[str, TextTemplate] = {
    PaymentKind.MONEY: texts.PAYMENT_RECORDED,
    PaymentKind.APPLIED_DEPOSIT: texts.DEPOSIT_APPLIED,
    PaymentKind.OPENING_CREDIT: texts.OPENING_CREDIT_ENTERED,
    PaymentKind.WRITE_OFF: texts.DEBT_WRITTEN_OFF,
}


@dataclass(frozen=True, kw_only=True)
class PaymentDraft:
    account: BillingAccount
    amount: Decimal
    date: date
    kind: str = PaymentKind.MONEY
    method: str = PaymentMethod.OTHER
    reference: str = ""
    paid_by_name: str = ""
    # The invoice to settle first.
    invoice: Invoice | None = None
    # When given, it must be the account's currency.
    currency: str = ""
    fx_rate: Decimal | None = None


@transaction.atomic
def record_payments(actor: Membership | None, drafts: Sequence[PaymentDraft]) -> list[Payment]:
    """Record and allocate a payment for each of `drafts`, and return them in the same order."""
    if not drafts:
        return []
    return record_locked_payments(actor, drafts, lock_accounts(draft.account.id for draft in drafts))


def record_locked_payments(
    actor: Membership | None, drafts: Sequence[PaymentDraft], accounts: LockedAccounts
) -> list[Payment]:
    payments = [build_payment(actor, draft, accounts[draft.account.id]) for draft in drafts]
    receipts = [payment for payment in payments if payment.kind == PaymentKind.MONEY]
    numbers = reserve_numbers(payments[0].portfolio_id, "receipt", len(receipts))
    for payment, number in zip(receipts, numbers, strict=True):
        payment.number = number

    account_payments = defaultdict(list)
    for payment in payments:
        account_payments[payment.billing_account_id].append(payment)
    for batch in split_batches(list(accounts.values()), ACCOUNT_BATCH_SIZE):
        states = load_account_states(batch).values()
        for state in states:
            allocate_new_payments(state, account_payments[state.account.id])
        batch_payments = [payment for account in batch for payment in account_payments[account.id]]
        insert_instances(batch_payments)
        save_account_states(states, batch_payments)

    activities = [_build_activity(payment, RECORDED_TEXTS[payment.kind]) for payment in payments]
    record_account_activities(actor, RecordType.PAYMENT, activities)
    _dispatch_receipts(receipts, texts.PAYMENT_RECEIVED_TITLE)
    return payments


@transaction.atomic
def reverse_payment(actor: Membership | None, payment: Payment, reason: str) -> None:
    """Leave the account as if `payment` had never been entered, and mark its receipt void."""
    account = lock_account(payment.billing_account_id)
    payment.refresh_from_db()
    payment.billing_account = account
    if payment.reversal_date:
        raise InvalidInputError(None, "already_reversed", _("This payment has already been reversed."))
    payment.update_fields(
        reversal_date=account.property.get_today(), reversal_reason=reason, receipt_media=None
    )
    payment.allocations.all().delete()
    source = RecordReference(RecordType.PAYMENT, payment.id)
    post_to_ledger(account.portfolio, [build_posting(account, source, payment.date, totals={})])
    settle_accounts([account])
    activity = _build_activity(payment, texts.PAYMENT_REVERSED, reason=reason)
    record_account_activities(actor, RecordType.PAYMENT, [activity])
    if payment.kind == PaymentKind.MONEY:
        void_receipt_document(payment)
        _dispatch_receipts([payment], texts.PAYMENT_REVERSED_TITLE)


def build_payment(actor: Membership | None, draft: PaymentDraft, account: BillingAccount) -> Payment:
    require_account_currency(account, draft.currency)
    validate_transfer(account, draft.amount, draft.date, draft.fx_rate)
    if draft.invoice and draft.invoice.billing_account_id != account.id:
        raise InvalidInputError("invoice", "other_account", _("This invoice belongs to another account."))
    payment = Payment(
        kind=draft.kind,
        amount=draft.amount,
        fx_rate=draft.fx_rate,
        date=draft.date,
        method=draft.method,
        reference=draft.reference,
        paid_by_name=draft.paid_by_name,
        invoice=draft.invoice,
        recorded_by=actor,
        search_text=normalize_text(draft.reference, draft.paid_by_name),
        **account.get_record_columns(),
    )
    payment.billing_account = account
    return payment


def allocate_new_payments(state: AccountState, payments: Sequence[Payment]) -> None:
    """Add the unsaved `payments` to `state`, and freeze what their receipts print."""
    for payment in payments:
        # A payment queued offline can name an invoice that was voided meanwhile. It must still be recorded.
        if payment.invoice and payment.invoice.id not in state.invoices:
            payment.invoice_id = payment.invoice.find_replacement_id()
        state.add_payment(payment)
    state.recalculate_allocations()

    for payment in payments:
        allocations = [
            AllocationLine(state.invoices[values.invoice_id], values.amount, values.tax_amount)
            for values in state.payment_allocations[payment.id]
        ]
        payment.allocation_list = sorted(
            allocations, key=attrgetter("invoice.expected_date", "invoice.number")
        )
        payment.receipt_data = {
            "parties": state.account.get_parties(),
            "balance_due": str(state.account.balance_due),
            "lines": [
                {
                    "invoice_id": str(line.invoice.id),
                    "amount": str(line.amount),
                    "tax_amount": str(line.tax_amount),
                }
                for line in payment.allocation_list
            ],
        }


def _build_activity(payment: Payment, template: TextTemplate, **parameters: str) -> AccountActivity:
    amount = Money(payment.amount, payment.currency)
    return AccountActivity(payment.billing_account, payment.id, template, {"amount": amount, **parameters})


def _dispatch_receipts(payments: Sequence[Payment], title: TextTemplate) -> None:
    """Notify the payers of `payments`, and queue the rendering of their receipts."""
    notify_payers(
        PayerMessage(
            payment.billing_account,
            title.bind_parameters(),
            Money(payment.amount, payment.currency),
            RecordReference(RecordType.PAYMENT, payment.id),
        )
        for payment in payments
    )
    if payments:
        enqueue_task(store_portfolio_receipts, str(payments[0].portfolio_id), payments[0].number)
