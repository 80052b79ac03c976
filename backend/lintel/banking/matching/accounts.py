"""Decides which billing account a bank line names, and which accounts it only resembles."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q
from rapidfuzz import process
from rapidfuzz.distance import OSA

from lintel.banking.choices import MatchReason
from lintel.banking.matching.labels import LabelKey, find_labels, parse_label
from lintel.banking.matching.references import find_reference_candidates, find_references
from lintel.banking.models import BankLine
from lintel.billing.models import BillingAccount, Invoice
from lintel.core.tabular.vocabulary import split_words
from lintel.properties.models import Unit

MAX_SUGGESTION_COUNT = 4
MAX_REFERENCE_DISTANCE = 2
# A word in more names than this identifies nobody.
MAX_NAME_FREQUENCY = 200


@dataclass(eq=False, slots=True)
class Candidate:
    id: UUID
    name_words: frozenset[str]
    currency: str
    balance_due: Decimal
    # False for a former payer who owes nothing.
    is_active: bool


class ExactMatch(NamedTuple):
    reason: MatchReason
    accounts: Sequence[Candidate]
    names_several_units: bool = False

    def is_conclusive(self) -> bool:
        return len(self.accounts) == 1 and not self.names_several_units


class AccountIndex:
    """A portfolio's accounts, indexed so that matching a line runs no query."""

    def __init__(self, portfolio_id: UUID) -> None:
        self.by_reference: dict[str, Candidate] = {}
        self.by_unit: dict[UUID, list[Candidate]] = defaultdict(list)
        self.by_name: dict[frozenset[str], list[Candidate]] = defaultdict(list)
        self.by_name_word: dict[str, list[Candidate]] = defaultdict(list)
        self.by_balance: dict[Decimal, list[Candidate]] = defaultdict(list)
        self.label_word_counts: dict[LabelKey, int] = {}
        # Units without an account count too, since they make a label ambiguous.
        self.units_by_label: dict[LabelKey, dict[UUID, str]] = defaultdict(dict)
        self.property_names: set[str] = set()
        self._add_units(portfolio_id)
        unpaid_invoices = Invoice.objects.filter(billing_account=OuterRef("id"), outstanding_amount__gt=0)
        is_active = (
            Q(payer_member=None)
            | Q(payer_member=F("unit__tenant_member"))
            | Q(payer_member=F("unit__owner_member"))
            | Q(balance_due__gt=0)
            # Buyers and incoming tenants pay before they hold the unit.
            | Q(Exists(unpaid_invoices))
        )
        accounts = BillingAccount.objects.filter(portfolio_id=portfolio_id)
        for row in accounts.order_by("id").values(
            "id",
            "unit_id",
            "payer_member__display_name",
            "payment_reference",
            "currency",
            "balance_due",
            is_active=is_active,
        ):
            account = Candidate(
                id=row["id"],
                name_words=frozenset(split_words(row["payer_member__display_name"] or "")),
                currency=row["currency"],
                balance_due=row["balance_due"],
                is_active=bool(row["is_active"]),
            )
            self._add_account(account, row["payment_reference"], row["unit_id"])
        self.references = list(self.by_reference)

    def find_exact_match(self, line: BankLine) -> ExactMatch:
        """Return the accounts that `line` names."""
        if references := line.find_references():
            # An unknown reference belongs to another portfolio that shares the bank account.
            return ExactMatch(
                MatchReason.REFERENCE,
                [self.by_reference[item] for item in sorted(references) if item in self.by_reference],
            )
        unit_ids = self._find_unit_ids(line.description)
        accounts = self._list_unit_accounts(unit_ids)
        if accounts and len(unit_ids) == 1:
            sender_words = frozenset(split_words(line.counterparty_name))
            text_words = sender_words.union(split_words(line.description))
            named_accounts = [
                account for account in accounts if account.name_words and account.name_words <= text_words
            ]
            likely_accounts = [
                account for account in accounts if account.is_active or account.name_words & sender_words
            ]
            # A sender who pays for another unit may have mistyped the label.
            accounts = named_accounts or [*(likely_accounts or accounts), *self.by_name.get(sender_words, [])]
            accounts = list(dict.fromkeys([*accounts, *self._find_by_similar_reference(line.description)]))
        return ExactMatch(MatchReason.UNIT_LABEL, accounts, names_several_units=len(unit_ids) > 1)

    def list_suggestions(self, line: BankLine, match: ExactMatch) -> list[dict[str, str]]:
        """Return the likeliest accounts for `line`, each with its strongest MatchReason."""
        scores: dict[Candidate, float] = defaultdict(float)
        reasons: dict[Candidate, MatchReason] = {}

        def add_evidence(accounts: Iterable[Candidate], reason: MatchReason, score: float) -> None:
            for account in accounts:
                if account.currency == line.currency:
                    scores[account] += score
                    reasons.setdefault(account, reason)

        if match.reason == MatchReason.REFERENCE:
            add_evidence(match.accounts, MatchReason.REFERENCE, 10)
        add_evidence(self._find_by_similar_reference(line.description), MatchReason.SIMILAR_REFERENCE, 5)
        add_evidence(
            self._list_unit_accounts(self._find_unit_ids(line.description)), MatchReason.UNIT_LABEL, 2
        )
        add_evidence(
            self._find_by_name(line.counterparty_name or line.description), MatchReason.PAYER_NAME, 2
        )
        if len(owing_accounts := self.by_balance.get(line.amount, [])) <= MAX_SUGGESTION_COUNT:
            add_evidence(owing_accounts, MatchReason.AMOUNT, 0)
        ranking = sorted(scores, key=lambda account: -scores[account] - (account.balance_due == line.amount))
        return [
            {"account": str(account.id), "reason": reasons[account]}
            for account in ranking[:MAX_SUGGESTION_COUNT]
        ]

    def _add_units(self, portfolio_id: UUID) -> None:
        units = Unit.objects.filter(portfolio_id=portfolio_id)
        for unit_id, label, property_name in units.values_list("id", "label", "property__name"):
            key, word_count = parse_label(label)
            self.label_word_counts[key] = max(word_count, self.label_word_counts.get(key, 0))
            self.units_by_label[key][unit_id] = _pad_words(property_name)
            self.property_names.add(self.units_by_label[key][unit_id])

    def _add_account(self, account: Candidate, reference: str, unit_id: UUID) -> None:
        self.by_reference[reference] = account
        self.by_unit[unit_id].append(account)
        self.by_balance[account.balance_due].append(account)
        if account.name_words:
            self.by_name[account.name_words].append(account)
        for word in account.name_words:
            self.by_name_word[word].append(account)

    def _find_unit_ids(self, text: str) -> list[UUID]:
        """Return the units whose label is in `text`, within the properties that it names, if any."""
        keys = sorted(find_labels(text, self.label_word_counts))
        padded_text = _pad_words(text)
        names = {name for name in self.property_names if name in padded_text} if keys else set()
        return [
            unit_id
            for key in keys
            for unit_id, name in self.units_by_label[key].items()
            if not names or name in names
        ]

    def _list_unit_accounts(self, unit_ids: Iterable[UUID]) -> list[Candidate]:
        return [account for unit_id in unit_ids for account in self.by_unit[unit_id]]

    def _find_by_similar_reference(self, text: str) -> list[Candidate]:
        return [
            self.by_reference[reference]
            for candidate in set(find_reference_candidates(text)) - find_references(text)
            for reference, _distance, _index in process.extract(
                candidate, self.references, scorer=OSA.distance, score_cutoff=MAX_REFERENCE_DISTANCE
            )
        ]

    def _find_by_name(self, text: str) -> list[Candidate]:
        """Return the accounts whose payer's name has the most words in `text`, and at least half."""
        words = frozenset(split_words(text))
        if words in self.by_name:
            return self.by_name[words]
        groups = (self.by_name_word.get(word, []) for word in sorted(words) if len(word) > 1)
        counts = Counter(account for group in groups if len(group) <= MAX_NAME_FREQUENCY for account in group)
        best_count = max(counts.values(), default=0)
        return [
            account
            for account, count in counts.items()
            if count == best_count and 2 * count >= len(account.name_words)
        ]


def _pad_words(text: str) -> str:
    return f" {' '.join(split_words(text))} "
