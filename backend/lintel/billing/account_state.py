"""An account's records in memory, and the columns that follow from them. Previews use it without saving."""

import json
from collections.abc import Iterable
from dataclasses import dataclass, field, fields
from datetime import date
from decimal import Decimal
from operator import attrgetter
from uuid import UUID

from lintel.billing.calculations.allocation import AllocationValues, PaymentInput, allocate_payments
from lintel.billing.calculations.late_fees import build_late_fee_rule
from lintel.billing.calculations.receivables import Increase, InvoiceInput, RefundInput
from lintel.billing.calculations.statuses import calculate_review_date, calculate_status
from lintel.billing.choices import InvoiceKind, InvoiceStatus, InvoiceStatusFilter, PaymentKind
from lintel.billing.models import BillingAccount, Invoice, Payment, Refund
from lintel.billing.models.invoice_rows import AnyInvoice, InvoiceRow
from lintel.core.id_query import IdQuery
from lintel.core.money import ZERO

DERIVED_INVOICE_COLUMNS = (
    "late_fee_amount",
    "amount",
    "paid_amount",
    "outstanding_amount",
    "status",
    "is_open",
    "review_date",
)
DERIVED_ACCOUNT_COLUMNS = (
    "balance_due",
    "overdue_amount",
    "oldest_due_date",
    "credit_amount",
    "refund_debt",
    "deposit_amount",
    "reallocation_date",
)
INVOICE_COLUMNS = [column.name for column in fields(InvoiceRow)]
LIVE_INVOICES = IdQuery(Invoice.objects.filter_live().values_list(*INVOICE_COLUMNS), "billing_account_id")
UNPAID_INVOICES = IdQuery(
    Invoice.objects.filter_by_status(InvoiceStatusFilter.UNPAID).values_list(*INVOICE_COLUMNS),
    "billing_account_id",
)
REPLAYED_PAYMENTS = IdQuery(
    Payment.objects.filter(reversal_date=None).values_list(
        "billing_account_id",
        "allocations__id",
        *PaymentInput._fields,
        *(f"allocations__{column}" for column in AllocationValues._fields[1:]),
    ),
    "billing_account_id",
)
_get_derived_values = attrgetter(*DERIVED_INVOICE_COLUMNS)


@dataclass
class AccountState:
    account: BillingAccount
    # Void invoices and reversed payments are left out.
    invoices: dict[UUID, AnyInvoice] = field(default_factory=dict)
    payments: dict[UUID, PaymentInput] = field(default_factory=dict)
    refunds: list[Refund] = field(default_factory=list)
    # The id of each Allocation row, keyed by its values.
    stored_allocations: dict[AllocationValues, UUID] = field(default_factory=dict)

    # The results of `recalculate_allocations`.
    allocations: list[AllocationValues] = field(default_factory=list)
    payment_allocations: dict[UUID, list[AllocationValues]] = field(default_factory=dict)
    changed_invoices: list[AnyInvoice] = field(default_factory=list)
    refundable_amount: Decimal = ZERO

    def add_payment(self, payment: Payment) -> None:
        self.payments[payment.id] = PaymentInput._make(attrgetter(*PaymentInput._fields)(payment))

    def recalculate_allocations(self) -> None:
        """Replay the whole account, and set every derived column on it and on its invoices."""
        account = self.account
        today = account.property.get_today()
        result = allocate_payments(
            [_build_invoice_input(invoice) for invoice in self.invoices.values()],
            list(self.payments.values()),
            [RefundInput(refund.date, refund.amount) for refund in self.refunds if not refund.is_deposit],
            account.currency,
            today,
        )
        for invoice in self.invoices.values():
            paid_amount = result.paid_amounts.get(invoice.id, ZERO)
            self._update_invoice(invoice, result.late_fees.get(invoice.id, ZERO), paid_amount, today)
        self.allocations = result.allocations
        self.payment_allocations = {payment_id: [] for payment_id in self.payments}
        for allocation in result.allocations:
            self.payment_allocations[allocation.payment_id].append(allocation)
        self.refundable_amount = result.refundable_amount
        account.credit_amount = result.credit_amount
        account.refund_debt = result.refund_debt
        account.reallocation_date = result.reallocation_date
        account.deposit_amount = self._calculate_deposit()
        self._update_balances()

    def recalculate_statuses(self) -> None:
        """Bring statuses and balances up to today. It needs only the unpaid invoices, and charges no fee."""
        today = self.account.property.get_today()
        for invoice in self.invoices.values():
            self._update_invoice(invoice, invoice.late_fee_amount, invoice.paid_amount, today)
        self._update_balances()

    def has_unassessed_fee(self) -> bool:
        """Return whether an invoice with a late-fee rule has become overdue since it was last settled."""
        today = self.account.property.get_today()
        return any(
            invoice.late_fee_type and invoice.review_date and (invoice.overdue_date or date.max) <= today
            for invoice in self.invoices.values()
        )

    def _update_invoice(
        self, invoice: AnyInvoice, late_fee: Decimal, paid_amount: Decimal, today: date
    ) -> None:
        stored_values = _get_derived_values(invoice)
        due_date, overdue_date = invoice.due_date, invoice.overdue_date
        invoice.amount += late_fee - invoice.late_fee_amount
        invoice.late_fee_amount = late_fee
        invoice.paid_amount = paid_amount
        invoice.outstanding_amount = invoice.amount - paid_amount
        invoice.status = calculate_status(invoice.amount, paid_amount, due_date, overdue_date, today)
        is_unpaid = invoice.outstanding_amount > 0
        invoice.is_open = is_unpaid and due_date is not None and due_date <= today
        invoice.review_date = calculate_review_date(due_date, overdue_date, today) if is_unpaid else None
        if _get_derived_values(invoice) != stored_values:
            self.changed_invoices.append(invoice)

    def _update_balances(self) -> None:
        account = self.account
        open_invoices = [invoice for invoice in self.invoices.values() if invoice.is_open]
        overdue_invoices = [invoice for invoice in open_invoices if invoice.status == InvoiceStatus.OVERDUE]
        account.balance_due = sum(
            (invoice.outstanding_amount for invoice in open_invoices), account.refund_debt
        )
        account.overdue_amount = sum((invoice.outstanding_amount for invoice in overdue_invoices), ZERO)
        account.oldest_due_date = min(
            filter(None, (invoice.due_date for invoice in open_invoices)), default=None
        )

    def _calculate_deposit(self) -> Decimal:
        amounts = [
            self.account.opening_deposit_amount,
            *(item.paid_amount for item in self.invoices.values() if item.kind == InvoiceKind.DEPOSIT),
            *(-item.amount for item in self.payments.values() if item.kind == PaymentKind.APPLIED_DEPOSIT),
            *(-refund.amount for refund in self.refunds if refund.is_deposit),
        ]
        return sum(amounts, ZERO)


def load_account_states(accounts: Iterable[BillingAccount]) -> dict[UUID, AccountState]:
    """Load the history of `accounts`, keyed by account id, with at most three queries."""
    states = {account.id: AccountState(account) for account in accounts}
    for invoice in fetch_invoice_rows(LIVE_INVOICES, states):
        states[invoice.billing_account_id].invoices[invoice.id] = invoice

    payment_column_count = len(PaymentInput._fields)
    for account_id, allocation_id, *values in REPLAYED_PAYMENTS.fetch_rows(states):
        state, payment = states[account_id], PaymentInput._make(values[:payment_column_count])
        state.payments[payment.id] = payment
        if allocation_id:
            state.stored_allocations[AllocationValues(payment.id, *values[payment_column_count:])] = (
                allocation_id
            )

    if refunded_ids := [state.account.id for state in states.values() if state.account.has_refunds]:
        for refund in Refund.objects.filter(billing_account_id__in=refunded_ids):
            states[refund.billing_account_id].refunds.append(refund)
    return states


def fetch_invoice_rows(query: IdQuery, account_ids: Iterable[UUID]) -> list[InvoiceRow]:
    return [
        InvoiceRow(json.loads(increases), *values) for increases, *values in query.fetch_rows(account_ids)
    ]


def calculate_account_state(account: BillingAccount) -> AccountState:
    state = load_account_states([account])[account.id]
    state.recalculate_allocations()
    return state


def _build_invoice_input(invoice: AnyInvoice) -> InvoiceInput:
    late_fee_rule = build_late_fee_rule(
        invoice.grace_days, invoice.late_fee_type, invoice.late_fee_value, invoice.late_fee_cap_percent
    )
    return InvoiceInput(
        id=invoice.id,
        number=invoice.number,
        kind=invoice.kind,
        due_date=invoice.due_date or date.max,
        payable_date=invoice.payable_date or date.max,
        overdue_date=invoice.overdue_date or date.max,
        charge_amount=invoice.charge_amount,
        tax_amount=invoice.tax_amount,
        adjustment_amount=invoice.adjustment_amount,
        increases=[
            Increase(date.fromisoformat(day), Decimal(amount)) for day, amount in invoice.deferred_increases
        ],
        late_fee_rule=None if invoice.is_fee_waived else late_fee_rule,
        stage_index=invoice.stage_index,
    )
