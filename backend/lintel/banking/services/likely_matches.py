"""Suggestions that fit by both name and amount, which a member confirms together."""

from collections.abc import Collection
from decimal import Decimal
from itertools import islice
from uuid import UUID

from django.db import transaction

from lintel.banking import texts
from lintel.banking.choices import BankLineStatus, MatchReason
from lintel.banking.models import BankImport, BankLine
from lintel.banking.services.alerts import sync_unmatched_alert
from lintel.banking.services.posting import find_review_reasons, lock_bank_import, post_lines
from lintel.billing.models import BillingAccount, Invoice
from lintel.billing.services.locks import lock_accounts
from lintel.core.bulk import insert_instances
from lintel.core.models import RecordType
from lintel.core.money import Money
from lintel.core.tabular.jobs import IMPORT_BATCH_SIZE
from lintel.core.tabular.vocabulary import split_words
from lintel.portfolios.activity import build_activity, publish_change
from lintel.portfolios.models import Membership

MAX_CANDIDATE_COUNT = 2000


def find_likely_matches(
    bank_import: BankImport, line_ids: Collection[UUID] | None = None
) -> dict[BankLine, BillingAccount]:
    """Return up to IMPORT_BATCH_SIZE unmatched credits that hold a payer's whole name and an amount owed."""
    lines = bank_import.lines.filter(status=BankLineStatus.UNMATCHED, amount__gt=0).exclude(suggestions=[])
    if line_ids is not None:
        lines = lines.filter(id__in=line_ids)
    candidates = list(lines.order_by("date", "id")[:MAX_CANDIDATE_COUNT])
    accounts = (
        BillingAccount.objects.annotate_names()
        .select_related("property", "payer_member")
        .in_bulk({item["account"] for line in candidates for item in line.suggestions})
    )
    named_accounts = {
        line: account for line in candidates if (account := _find_named_account(line, accounts))
    }
    owed_amounts = _list_owed_amounts(named_accounts.values())
    matches = {
        line: account for line, account in named_accounts.items() if (account.id, line.amount) in owed_amounts
    }
    if not matches:
        return {}
    review_reasons = find_review_reasons(bank_import, matches)
    postable_lines = (line for line in matches if line not in review_reasons)
    return {line: matches[line] for line in islice(postable_lines, IMPORT_BATCH_SIZE)}


@transaction.atomic
def confirm_likely_matches(actor: Membership, bank_import: BankImport, *, lines: Collection[UUID]) -> None:
    """Record a payment for each of `lines` that is still a likely match. The others stay in review."""
    bank_import = lock_bank_import(bank_import.id)
    matches = find_likely_matches(bank_import, lines)
    accounts = lock_accounts(account.id for account in matches.values())
    # Search again under the lock: a concurrent request can have recorded one of these payments.
    matches = find_likely_matches(bank_import, [line.id for line in matches])
    if not matches:
        return
    post_lines(actor, {line: accounts[account.id] for line, account in matches.items()})
    bank_import.lines.filter(id__in=[line.id for line in matches]).update(status=BankLineStatus.MATCHED)
    sync_unmatched_alert(bank_import)
    _log_matches(actor, bank_import, matches)


def _find_named_account(line: BankLine, accounts: dict[UUID, BillingAccount]) -> BillingAccount | None:
    """Return the only suggested account whose payer `line` names in full, unless other evidence disagrees."""
    words = set(split_words(f"{line.counterparty_name} {line.description}"))
    reasons = {
        account: item["reason"]
        for item in line.suggestions
        if (account := accounts.get(UUID(item["account"])))
    }
    named_accounts = [account for account in reasons if _has_whole_name(words, account)]
    if len(named_accounts) != 1 or line.find_references():
        return None
    [account] = named_accounts
    strongest_reason = min(reasons.values(), key=MatchReason.values.index)
    return account if reasons[account] == strongest_reason else None


def _has_whole_name(words: set[str], account: BillingAccount) -> bool:
    name_words = set(split_words(account.payer_member.display_name)) if account.payer_member else set()
    return bool(name_words) and name_words <= words


def _list_owed_amounts(accounts: Collection[BillingAccount]) -> set[tuple[UUID, Decimal]]:
    """Pair each account's id with its balance due, and with what is left on each of its invoices."""
    invoices = Invoice.objects.filter(billing_account__in=accounts, outstanding_amount__gt=0)
    return {
        *((account.id, account.balance_due) for account in accounts),
        *invoices.values_list("billing_account_id", "outstanding_amount"),
    }


def _log_matches(actor: Membership, bank_import: BankImport, lines: Collection[BankLine]) -> None:
    reference, audience = bank_import.get_reference(), bank_import.get_audience()
    line_texts = [
        texts.LINE_MATCHED.bind_parameters(amount=Money(line.amount, line.currency), date=line.date)
        for line in lines
    ]
    insert_instances([build_activity(actor, text, reference, audience) for text in line_texts])
    publish_change(RecordType.BANK_IMPORT, audience)
