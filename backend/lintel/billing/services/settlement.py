"""Stores what follows from an account's records: allocations, fees, statuses, ledger entries and alerts.

The caller holds the lock of every account, and all accounts of one call belong to one portfolio.
"""

from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from uuid import UUID

from django.utils.translation import gettext as _

from lintel.billing.account_state import (
    DERIVED_ACCOUNT_COLUMNS,
    DERIVED_INVOICE_COLUMNS,
    UNPAID_INVOICES,
    AccountState,
    fetch_invoice_rows,
    load_account_states,
)
from lintel.billing.models import Allocation, BillingAccount, Invoice, Payment
from lintel.billing.models.invoice_rows import AnyInvoice
from lintel.billing.services.alerts import sync_invoice_alerts
from lintel.billing.services.postings import build_posting, calculate_payment_totals
from lintel.core.bulk import insert_instances, split_batches, update_instances, update_rows
from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.ledger.services.postings import Posting, post_to_ledger

# Bounds the account history that is in memory at once.
ACCOUNT_BATCH_SIZE = 200


def settle_accounts(accounts: Iterable[BillingAccount]) -> None:
    """Replay each of `accounts` and store the difference."""
    for batch in split_batches(list(accounts), ACCOUNT_BATCH_SIZE):
        states = load_account_states(batch).values()
        for state in states:
            state.recalculate_allocations()
        save_account_states(states)


def refresh_accounts(accounts: Iterable[BillingAccount]) -> None:
    """Bring statuses, fees, balances and alerts up to today, for `accounts` whose records are unchanged.

    Only an account with a late fee to charge needs a replay of its history.
    """
    states = {account.id: AccountState(account) for account in accounts}
    for invoice in fetch_invoice_rows(UNPAID_INVOICES, states):
        states[invoice.billing_account_id].invoices[invoice.id] = invoice
    fee_accounts = {state.account for state in states.values() if state.has_unassessed_fee()}
    settle_accounts(fee_accounts)

    other_states = [state for state in states.values() if state.account not in fee_accounts]
    for state in other_states:
        state.recalculate_statuses()
    invoices = [invoice for state in other_states for invoice in state.invoices.values()]
    _save_derived_columns(other_states, invoices)


def save_account_states(states: Collection[AccountState], new_payments: Iterable[Payment] = ()) -> None:
    """Store recalculated `states`. `new_payments` are those in them that have not been posted yet."""
    unposted_payments = {payment.id: payment for payment in new_payments}
    stale_allocation_ids: list[UUID] = []
    new_allocations: list[Allocation] = []
    postings: list[Posting] = []
    for state in states:
        if state.account.deposit_amount < 0:
            message = _("This would take the deposit held for {unit} below zero.")
            raise InvalidInputError(
                None, "deposit_exceeded", message.format(unit=state.account.get_unit_name())
            )
        stale_values = state.stored_allocations.keys() - state.allocations
        new_values = [values for values in state.allocations if values not in state.stored_allocations]
        stale_allocation_ids += (state.stored_allocations[values] for values in stale_values)
        new_allocations += (Allocation(**values._asdict()) for values in new_values)
        reallocated_ids = {values.payment_id for values in (*stale_values, *new_values)}
        postings += _build_payment_postings(state, reallocated_ids, unposted_payments)

    if stale_allocation_ids:
        Allocation.objects.filter(id__in=stale_allocation_ids).delete()
    insert_instances(new_allocations)
    if postings:
        post_to_ledger(next(iter(states)).account.portfolio, postings)
    _save_derived_columns(states, [invoice for state in states for invoice in state.changed_invoices])


def _build_payment_postings(
    state: AccountState, reallocated_ids: Collection[UUID], unposted_payments: Mapping[UUID, Payment]
) -> Iterator[Posting]:
    for payment in state.payments.values():
        unposted_payment = unposted_payments.get(payment.id)
        if unposted_payment or payment.id in reallocated_ids:
            yield build_posting(
                state.account,
                RecordReference(RecordType.PAYMENT, payment.id),
                payment.date,
                calculate_payment_totals(payment, state.payment_allocations[payment.id], state.invoices),
                # A reclassification takes the rate of the payment's first entries.
                unposted_payment.fx_rate if unposted_payment else None,
                is_new_source=unposted_payment is not None,
            )


def _save_derived_columns(states: Collection[AccountState], alert_invoices: Sequence[AnyInvoice]) -> None:
    accounts = {state.account.id: state.account for state in states}
    changed_invoices = [invoice for state in states for invoice in state.changed_invoices]
    update_rows(Invoice, changed_invoices, DERIVED_INVOICE_COLUMNS)
    update_instances(list(accounts.values()), DERIVED_ACCOUNT_COLUMNS)
    sync_invoice_alerts(alert_invoices, accounts)
