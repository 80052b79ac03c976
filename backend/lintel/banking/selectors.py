from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Count, Q

from lintel.banking.choices import BankLineGroup, BankLineStatus
from lintel.banking.models import BankImport, BankLine
from lintel.billing.choices import PaymentKind
from lintel.billing.models import BillingAccount, Payment, PaymentReport
from lintel.billing.models.payment_reports import PaymentReportQuerySet, PaymentReportStatus
from lintel.billing.models.payments import PaymentQuerySet

# Long enough for a cheque to clear, and too short to reach the previous month's rent.
SIMILARITY_WINDOW = timedelta(days=14)
MAX_SIMILAR_COUNT = 5
PAYER_COLUMNS = ("id", "payer_name", "property_name", "unit_label", "currency")
TRANSFER_COLUMNS = (*PAYER_COLUMNS, "amount", "date")


def list_unmatched_payments(lines: Sequence[BankLine]) -> PaymentQuerySet:
    """Return the payments near the dates of `lines` for which no bank line accounts."""
    return Payment.objects.filter(
        portfolio_id=lines[0].portfolio_id,
        date__range=_get_date_range(lines),
        kind=PaymentKind.MONEY,
        reversal_date=None,
        bank_match=None,
    )


def list_pending_reports(lines: Sequence[BankLine]) -> PaymentReportQuerySet:
    return PaymentReport.objects.filter(
        portfolio_id=lines[0].portfolio_id,
        date__range=_get_date_range(lines),
        status=PaymentReportStatus.PENDING,
    )


def describe_lines(lines: Sequence[BankLine]) -> list[dict[str, Any]]:
    """Return the columns of each line with its payments, and with the status that follows from them."""
    rows: dict[UUID, dict[str, Any]] = {
        line.id: {**vars(line), "expense": line.expense, "payments": []} for line in lines
    }
    matched_ids = [line.id for line in lines if line.status == BankLineStatus.MATCHED]
    payments: Any = (
        Payment.objects.filter(bank_match__line_id__in_ids=matched_ids).annotate_names().order_by("id")
    )
    for payment in payments.values(
        *TRANSFER_COLUMNS, "reversal_date", "bank_match__line_id", "bank_match__is_linked"
    ):
        row = rows[payment["bank_match__line_id"]]
        row["payments"].append(payment)
        if payment["reversal_date"]:
            row["status"] = BankLineStatus.REVERSED
    for line in lines:
        rows[line.id].update(match_reason=line.match_reason or None, review_reason=line.review_reason or None)
        if line.expense and line.expense.reversal_date:
            rows[line.id]["status"] = BankLineStatus.REVERSED
    return list(rows.values())


def describe_line_choices(line: BankLine) -> dict[str, list[Any]]:
    """Return the accounts, recorded payments and reported payments to which `line` could belong."""
    if line.status != BankLineStatus.UNMATCHED or line.amount < 0:
        return {"suggestions": [], "similar_payments": [], "similar_reports": []}
    reasons = {UUID(suggestion["account"]): suggestion["reason"] for suggestion in line.suggestions}
    account_rows: Any = BillingAccount.objects.filter(id__in=reasons).annotate_names()
    accounts = {account["id"]: account for account in account_rows.values(*PAYER_COLUMNS, "balance_due")}

    def list_similar(transfers: Any) -> list[Any]:
        transfers = transfers.filter(amount=line.amount, currency=line.currency)
        if accounts:
            transfers = transfers.filter(billing_account_id__in=accounts)
        return list(
            transfers.annotate_names().order_by("-date", "-id").values(*TRANSFER_COLUMNS)[:MAX_SIMILAR_COUNT]
        )

    return {
        "suggestions": [
            {**accounts[key], "reason": reason} for key, reason in reasons.items() if key in accounts
        ],
        "similar_payments": list_similar(list_unmatched_payments([line])),
        "similar_reports": list_similar(list_pending_reports([line])),
    }


def count_lines(bank_import: BankImport) -> dict[str, int]:
    lines = BankLine.objects.filter(bank_import=bank_import)
    counts = lines.aggregate(
        processed_count=Count("id", filter=~Q(status=BankLineStatus.QUEUED)),
        ignored_count=Count("id", filter=Q(status=BankLineStatus.IGNORED)),
        unmatched_debit_count=Count("id", filter=Q(status=BankLineStatus.UNMATCHED, amount__lt=0)),
    )
    review_count = lines.filter_by_group(bank_import.portfolio_id, BankLineGroup.TO_REVIEW).count()
    reconciled_count = counts["processed_count"] - counts["ignored_count"] - review_count
    return {**counts, "review_count": review_count, "reconciled_count": reconciled_count}


def _get_date_range(lines: Sequence[BankLine]) -> tuple[date, date]:
    dates = [line.date for line in lines]
    return min(dates) - SIMILARITY_WINDOW, max(dates) + SIMILARITY_WINDOW
