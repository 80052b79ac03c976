from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from lintel.billing.models import BillingAccount
from lintel.billing.selectors.statements import Movement, list_movements
from lintel.core.dates import MIN_DATE
from lintel.core.money import ZERO
from lintel.ledger.models import LedgerAccount
from lintel.ledger.totals import sum_entries
from lintel.portfolios.models import Membership
from lintel.reports.labels import ACCOUNT_LABELS

BALANCE_ACCOUNTS = (LedgerAccount.DEPOSIT, LedgerAccount.FUND, LedgerAccount.TAX)


@dataclass(frozen=True)
class AccountStatement:
    """A positive balance is owed by the payer."""

    opening_balance: Decimal
    movements: list[Movement]
    closing_balance: Decimal


@dataclass(frozen=True)
class LedgerBalance:
    name: str
    opening_balance: Decimal
    change: Decimal
    closing_balance: Decimal


def build_account_statement(account: BillingAccount, start_date: date, end_date: date) -> AccountStatement:
    movements = list_movements(BillingAccount.objects.filter(id=account.id))
    opening_balance = sum((movement.amount for movement in movements if movement.date < start_date), ZERO)
    movements = [movement for movement in movements if start_date <= movement.date <= end_date]
    return AccountStatement(
        opening_balance, movements, movements[-1].balance if movements else opening_balance
    )


def list_ledger_balances(
    membership: Membership, start_date: date, end_date: date, **scope: UUID
) -> list[LedgerBalance]:
    """Return the accounts outside profit and loss that hold or moved money, in the base currency."""
    openings = sum_entries(membership, MIN_DATE, start_date - timedelta(days=1), ["account"], **scope)
    changes = sum_entries(membership, start_date, end_date, ["account"], **scope)
    balances = []
    for account in BALANCE_ACCOUNTS:
        opening, change = openings.get((account,), ZERO), changes.get((account,), ZERO)
        if opening or change:
            balances.append(LedgerBalance(str(ACCOUNT_LABELS[account]), opening, change, opening + change))
    return balances
