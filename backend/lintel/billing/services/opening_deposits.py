"""Deposits that were held before their account was opened."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.db import transaction

from lintel.billing import texts
from lintel.billing.models import BillingAccount
from lintel.billing.services.activity import AccountActivity, record_account_activities
from lintel.billing.services.locks import lock_accounts
from lintel.billing.services.postings import OPENING_DEPOSIT, build_posting
from lintel.billing.services.settlement import settle_accounts
from lintel.billing.services.validation import validate_transfer
from lintel.core.bulk import update_instances
from lintel.core.models import RecordType
from lintel.core.money import Money
from lintel.core.records import RecordReference
from lintel.ledger.services.postings import post_to_ledger
from lintel.portfolios.models import Membership


@dataclass(frozen=True)
class OpeningDeposit:
    account: BillingAccount
    amount: Decimal
    date: date


@transaction.atomic
def record_opening_deposits(actor: Membership | None, deposits: Sequence[OpeningDeposit]) -> None:
    """Set the deposit that each account held from the start. `deposits` name distinct accounts."""
    if not deposits:
        return
    accounts = lock_accounts(deposit.account.id for deposit in deposits)
    postings, activities = [], []
    for deposit in deposits:
        account = accounts[deposit.account.id]
        validate_transfer(account, deposit.amount, deposit.date)
        account.opening_deposit_amount = deposit.amount
        source = RecordReference(RecordType.BILLING_ACCOUNT, account.id)
        postings.append(build_posting(account, source, deposit.date, {OPENING_DEPOSIT: deposit.amount}))
        parameters = {"amount": Money(deposit.amount, account.currency)}
        activities.append(AccountActivity(account, account.id, texts.OPENING_DEPOSIT_ENTERED, parameters))
    update_instances(list(accounts.values()), ["opening_deposit_amount"])
    settle_accounts(accounts.values())
    post_to_ledger(deposits[0].account.portfolio, postings)
    record_account_activities(actor, RecordType.BILLING_ACCOUNT, activities)
