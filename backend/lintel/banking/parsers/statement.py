"""The form to which every statement format is reduced."""

import datetime
from collections.abc import Iterable
from dataclasses import dataclass, field
from decimal import Decimal

from lintel.banking.choices import StatementFormat
from lintel.core.tabular.files import clean_text
from lintel.core.tabular.table import Table

MAX_TEXT_LENGTH = 2000
MISSING_VALUE_CODES = frozenset({"", "NONREF", "NOTPROVIDED"})


@dataclass(slots=True, kw_only=True)
class Transaction:
    # The booking date. None while a table's dates are unreadable or ambiguous.
    date: datetime.date | None
    # Positive for money received.
    amount: Decimal
    currency: str
    description: str = ""
    counterparty_name: str = ""
    # The bank's own identifiers of the transaction and of the account, where the file has them.
    transaction_identifier: str = ""
    account_identifier: str = ""
    is_reversal: bool = False


@dataclass
class Statement:
    format: StatementFormat
    transactions: list[Transaction] = field(default_factory=list)
    has_balance_mismatch: bool = False
    # Entries that the bank lists but has not booked.
    unbooked_count: int = 0
    # Rows of a table that have a date but no amount.
    missing_amount_count: int = 0
    # Whether some amounts came without a currency.
    uses_default_currency: bool = False
    table: Table | None = None

    def add_transactions(
        self,
        transactions: list[Transaction],
        opening_balance: Decimal | None,
        closing_balance: Decimal | None,
    ) -> None:
        self.transactions += transactions
        if opening_balance is not None and closing_balance is not None:
            net_amount = sum(transaction.amount for transaction in transactions)
            self.has_balance_mismatch |= opening_balance + net_amount != closing_balance


def join_texts(texts: Iterable[str | None]) -> str:
    """Join the distinct `texts`, leaving out the codes that banks write for a missing value."""
    distinct_texts = dict.fromkeys(clean_text(text) for text in texts if text)
    return " ".join(text for text in distinct_texts if text.upper() not in MISSING_VALUE_CODES)[
        :MAX_TEXT_LENGTH
    ]
