"""Settles due invoices without new money: out of the deposit, or as bad debt."""

from decimal import Decimal

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing.choices import InvoiceKind, PaymentKind
from lintel.billing.models import BillingAccount, Invoice
from lintel.billing.services.locks import lock_account
from lintel.billing.services.payments import PaymentDraft, record_payments
from lintel.billing.services.settlement import settle_accounts
from lintel.core.errors import InvalidInputError
from lintel.portfolios.models import Membership


@transaction.atomic
def write_off_debt(
    actor: Membership, account: BillingAccount, *, reason: str, invoice: Invoice | None = None
) -> None:
    """Write off what is outstanding on `invoice`, or else on every due invoice of `account`."""
    account = _lock_settled_account(account)
    _credit_due_invoices(actor, account, PaymentKind.WRITE_OFF, account.balance_due, reason, invoice)


@transaction.atomic
def apply_deposit(actor: Membership, account: BillingAccount) -> None:
    """Pay the due invoices of `account` out of its deposit, oldest first."""
    account = _lock_settled_account(account)
    _credit_due_invoices(actor, account, PaymentKind.APPLIED_DEPOSIT, account.deposit_amount)


def _lock_settled_account(account: BillingAccount) -> BillingAccount:
    account = lock_account(account.id)
    # Charges any late fee that the billing job has not reached yet.
    settle_accounts([account])
    return account


def _credit_due_invoices(
    actor: Membership,
    account: BillingAccount,
    kind: PaymentKind,
    available_amount: Decimal,
    reference: str = "",
    only_invoice: Invoice | None = None,
) -> None:
    invoices = account.invoices.filter(is_open=True).exclude(kind=InvoiceKind.DEPOSIT)
    if only_invoice:
        invoices = invoices.filter(id=only_invoice.id)
    today = account.property.get_today()
    drafts = []
    # Each credit names its invoice. An unnamed one would settle the next rent before fees and arrears.
    for invoice in invoices.order_by("due_date", "number"):
        if amount := min(invoice.outstanding_amount, available_amount):
            available_amount -= amount
            drafts.append(
                PaymentDraft(
                    account=account,
                    amount=amount,
                    date=today,
                    kind=kind,
                    invoice=invoice,
                    reference=reference,
                )
            )
    if not drafts:
        raise InvalidInputError(None, "nothing_due", _("Nothing that is due can be settled this way."))
    record_payments(actor, drafts)
