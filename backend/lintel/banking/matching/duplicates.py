"""Finds the transactions of a file that earlier imports already hold."""

from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Sequence
from dataclasses import fields
from uuid import UUID

from lintel.banking.matching.references import find_references
from lintel.banking.models import BankLine
from lintel.banking.parsers.statement import Transaction
from lintel.core.tabular.vocabulary import compact_text

TRANSACTION_FIELDS = [field.name for field in fields(Transaction)]


def exclude_duplicates(portfolio_id: UUID, transactions: Sequence[Transaction]) -> list[Transaction]:
    """Return the new `transactions`. A stored line cancels only one, so a real second payment stays."""
    lines = BankLine.objects.filter(
        portfolio_id=portfolio_id, date__in={item.date for item in transactions if item.date}
    )
    stored = [Transaction(**values) for values in lines.values(*TRANSACTION_FIELDS)]
    identifier_counts = Counter(item.transaction_identifier for item in transactions)

    def has_unique_identifier(new: Transaction, _stored: Transaction) -> bool:
        return bool(new.transaction_identifier) and identifier_counts[new.transaction_identifier] == 1

    def lacks_identifier(new: Transaction, stored: Transaction) -> bool:
        return not (new.transaction_identifier and stored.transaction_identifier)

    remaining, stored = _cancel_pairs(
        transactions, stored, lambda item: (item.transaction_identifier, _get_content(item))
    )
    # Some banks number each file from 1, so an identifier does not outweigh another payment reference.
    remaining, stored = _cancel_pairs(
        remaining,
        stored,
        lambda item: (item.transaction_identifier, find_references(item.description)),
        has_unique_identifier,
    )
    return _cancel_pairs(remaining, stored, _get_content, lacks_identifier)[0]


def _cancel_pairs(
    transactions: Sequence[Transaction],
    stored: Sequence[Transaction],
    get_key: Callable[[Transaction], Hashable],
    is_pair: Callable[[Transaction, Transaction], bool] = lambda _new, _stored: True,
) -> tuple[list[Transaction], list[Transaction]]:
    """Remove pairs with equal date, amount and key, and return what remains on each side."""
    if not stored or not transactions:
        return list(transactions), list(stored)
    groups = defaultdict(list)
    for item in stored:
        groups[item.date, item.amount, item.currency, get_key(item)].append(item)
    remaining = []
    for item in transactions:
        group = groups[item.date, item.amount, item.currency, get_key(item)]
        index = next(
            (
                index
                for index, other in enumerate(group)
                if _may_share_account(item, other) and is_pair(item, other)
            ),
            None,
        )
        if index is None:
            remaining.append(item)
        else:
            del group[index]
    return remaining, [item for group in groups.values() for item in group]


def _may_share_account(first: Transaction, second: Transaction) -> bool:
    return len({first.account_identifier, second.account_identifier} - {""}) < 2


def _get_content(transaction: Transaction) -> str:
    return compact_text(transaction.counterparty_name + transaction.description)
