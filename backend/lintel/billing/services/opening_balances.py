from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from lintel.billing.choices import InvoiceKind, PaymentKind
from lintel.billing.models import BillingAccount
from lintel.billing.services.invoices import InvoiceDraft, create_invoices
from lintel.billing.services.opening_deposits import OpeningDeposit, record_opening_deposits
from lintel.billing.services.payments import PaymentDraft, record_payments
from lintel.portfolios.models import Membership


class OpeningBalance(NamedTuple):
    """What a payer owed, had paid ahead and had paid as a deposit before `day`."""

    account: BillingAccount
    day: date
    arrears: Decimal
    credit: Decimal
    deposit: Decimal


def enter_opening_balances(actor: Membership | None, balances: Iterable[OpeningBalance]) -> None:
    invoices, payments, deposits = [], [], []
    for account, day, arrears, credit, deposit in balances:
        if arrears:
            invoices.append(InvoiceDraft(account, InvoiceKind.OPENING_ARREARS, arrears, day))
        if credit:
            payments.append(
                PaymentDraft(account=account, amount=credit, date=day, kind=PaymentKind.OPENING_CREDIT)
            )
        if deposit:
            deposits.append(OpeningDeposit(account, account.opening_deposit_amount + deposit, day))
    create_invoices(actor, invoices)
    record_payments(actor, payments)
    record_opening_deposits(actor, deposits)
