"""Posts the lines that name exactly one account, and prepares the others for review."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from django.db import transaction

from lintel.banking.choices import BankLineStatus, ReviewReason
from lintel.banking.matching.accounts import AccountIndex
from lintel.banking.models import BankImport, BankLine, BankMatch
from lintel.banking.selectors import SIMILARITY_WINDOW, list_pending_reports, list_unmatched_payments
from lintel.banking.services.alerts import sync_unmatched_alert
from lintel.billing.choices import PaymentMethod
from lintel.billing.models import BillingAccount, Payment, PaymentReport
from lintel.billing.selectors.payment_reports import MATCH_WINDOW
from lintel.billing.services.locks import lock_accounts
from lintel.billing.services.payment_reports import confirm_payment_report
from lintel.billing.services.payments import PaymentDraft, record_payments
from lintel.core.bulk import insert_instances, update_instances
from lintel.core.dates import get_local_date
from lintel.core.models import RecordType
from lintel.core.money import round_money
from lintel.core.tabular.choices import ImportStatus
from lintel.core.tabular.jobs import IMPORT_BATCH_SIZE
from lintel.portfolios.activity import publish_change
from lintel.portfolios.models import Membership

TransferT = TypeVar("TransferT", Payment, PaymentReport)


def match_queued_lines(bank_import: BankImport) -> None:
    """Match in batches that each commit, so that a repeated or concurrent run continues the work."""
    index = AccountIndex(bank_import.portfolio_id)
    while bank_import.status == ImportStatus.RUNNING:
        bank_import = _match_next_batch(bank_import.id, index)


@transaction.atomic
def _match_next_batch(import_id: UUID, index: AccountIndex) -> BankImport:
    bank_import = lock_bank_import(import_id)
    lines = list(
        bank_import.lines.filter(status=BankLineStatus.QUEUED).order_by("date", "id")[:IMPORT_BATCH_SIZE]
    )
    _match_lines(bank_import, lines, index)
    is_complete = len(lines) < IMPORT_BATCH_SIZE
    bank_import.update_fields(
        processed_count=bank_import.processed_count + len(lines),
        status=ImportStatus.COMPLETED if is_complete else ImportStatus.RUNNING,
    )
    if is_complete:
        sync_unmatched_alert(bank_import)
        publish_change(RecordType.BANK_IMPORT, bank_import.get_audience())
    return bank_import


def _match_lines(bank_import: BankImport, lines: Sequence[BankLine], index: AccountIndex) -> None:
    matches = {line: index.find_exact_match(line) for line in lines}
    account_ids = {line: match.accounts[0].id for line, match in matches.items() if match.is_conclusive()}
    # Locked before the search for similar payments, so that none is recorded in between.
    accounts = lock_accounts(account_ids.values())
    line_accounts = {
        line: accounts[account_id] for line, account_id in account_ids.items() if account_id in accounts
    }
    if line_accounts:
        for line, reason in find_review_reasons(bank_import, line_accounts).items():
            line.review_reason = reason
    if postable_accounts := {
        line: account for line, account in line_accounts.items() if not line.review_reason
    }:
        post_lines(bank_import.created_by, postable_accounts)
    for line, match in matches.items():
        if line in postable_accounts:
            line.status, line.match_reason = BankLineStatus.MATCHED, match.reason
            line.suggestions = [{"account": str(account_ids[line]), "reason": match.reason}]
        else:
            line.status, line.suggestions = BankLineStatus.UNMATCHED, index.list_suggestions(line, match)
            if match.accounts and not match.is_conclusive():
                line.review_reason = ReviewReason.SEVERAL_ACCOUNTS
    update_instances(lines, ["status", "match_reason", "review_reason", "suggestions"])


def find_review_reasons(
    bank_import: BankImport, accounts: Mapping[BankLine, BillingAccount]
) -> dict[BankLine, ReviewReason]:
    """Return the reason for each line that must not be posted to its account."""
    payments = _group_transfers(
        list_unmatched_payments(list(accounts))
        .filter(billing_account__in=accounts.values())
        .only("billing_account_id", "amount", "date")
    )
    # Another format words the same transaction differently, so it is not recognised as a duplicate.
    other_imports = BankImport.objects.filter(portfolio_id=bank_import.portfolio_id).exclude(
        format=bank_import.format,
        layout_digest=bank_import.layout_digest,
        text_columns=bank_import.text_columns,
    )
    other_format_keys = set(
        BankMatch.objects.filter(
            line__portfolio_id=bank_import.portfolio_id, line__date__in={line.date for line in accounts}
        )
        .filter(line__bank_import__in=list(other_imports.values_list("id", flat=True)))
        .values_list("payment__billing_account_id", "line__amount", "line__date")
    )
    reasons = {}
    for line, account in accounts.items():
        if line.currency != account.currency or line.amount != round_money(line.amount, account.currency):
            reasons[line] = ReviewReason.OTHER_CURRENCY
        elif line.date > account.property.get_today():
            reasons[line] = ReviewReason.FUTURE_DATE
        elif not line.find_references() and _predates_account(line, account):
            reasons[line] = ReviewReason.BEFORE_FIRST_CHARGE
        elif line.is_reversal:
            reasons[line] = ReviewReason.BANK_REVERSAL
        elif any(
            abs(payment.date - line.date) <= SIMILARITY_WINDOW
            for payment in payments[account.id, line.amount]
        ):
            reasons[line] = ReviewReason.SIMILAR_PAYMENT
        elif (account.id, line.amount, line.date) in other_format_keys:
            reasons[line] = ReviewReason.SIMILAR_LINE
    return reasons


def post_lines(actor: Membership, accounts: Mapping[BankLine, BillingAccount]) -> None:
    reports = _group_transfers(list_pending_reports(list(accounts)).order_by("date"))
    matches, drafts = [], {}
    for line, account in accounts.items():
        account_reports = reports[account.id, line.amount]
        report = next(
            (report for report in account_reports if abs(report.date - line.date) <= MATCH_WINDOW), None
        )
        if report:
            account_reports.remove(report)
            confirm_payment_report(actor, report)
            assert report.payment is not None
            matches.append(BankMatch(line=line, payment=report.payment))
        else:
            drafts[line] = build_payment_draft(line, account, line.amount)
    payments = record_payments(actor, list(drafts.values()))
    matches += [BankMatch(line=line, payment=payment) for line, payment in zip(drafts, payments, strict=True)]
    insert_instances(matches)


def _group_transfers(transfers: Iterable[TransferT]) -> dict[tuple[UUID, Decimal], list[TransferT]]:
    groups = defaultdict(list)
    for transfer in transfers:
        groups[transfer.billing_account_id, transfer.amount].append(transfer)
    return groups


def _predates_account(line: BankLine, account: BillingAccount) -> bool:
    """Money from before the account's books began is already part of its opening balance."""
    if line.date >= get_local_date(account.property.time_zone, account.created_at):
        return False
    return not account.invoices.filter(due_date__lte=line.date).exists()


def lock_bank_import(import_id: UUID) -> BankImport:
    return BankImport.objects.select_for_update(no_key=True).get(id=import_id)


def build_payment_draft(line: BankLine, account: BillingAccount, amount: Decimal) -> PaymentDraft:
    # A payer reads the receipt, and the text of a split line can name other payers.
    is_whole_line = amount == line.amount
    return PaymentDraft(
        account=account,
        amount=amount,
        currency=line.currency,
        date=line.date,
        method=PaymentMethod.BANK,
        reference=line.description[:200] if is_whole_line else "",
        paid_by_name=line.counterparty_name[:120] if is_whole_line else "",
    )
