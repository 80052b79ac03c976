"""Reads one property's sinking fund. The caller checks that the member may view its finances."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from django.db.models import Count, Max, Q, QuerySet, Sum
from django.db.models.functions import TruncMonth
from django.utils.translation import gettext as _

from lintel.billing.choices import InvoiceKind
from lintel.core.dates import add_months
from lintel.core.formatting import format_month
from lintel.core.models import RecordType
from lintel.core.money import ZERO
from lintel.core.records import RecordReference
from lintel.ledger.choices import INCOME_CATEGORIES, ExpenseCategory
from lintel.ledger.funds import build_local_amount
from lintel.ledger.models import LedgerAccount, LedgerEntry
from lintel.properties.models import Property

OPENING_CATEGORY = "opening"
COLLECTED_CATEGORIES = frozenset({InvoiceKind.SINKING, *INCOME_CATEGORIES})
CHART_MONTH_COUNT = 12


@dataclass(frozen=True)
class MonthBalance:
    month: date
    currency: str
    balance: Decimal


@dataclass(frozen=True)
class FundSummary:
    property: Property
    balance: Decimal
    opening_amount: Decimal
    opening_date: date | None
    collected_amount: Decimal
    spent_amount: Decimal
    # The entries in another currency that the amounts leave out.
    rate_pending_count: int
    # The closing balance of each recent month, oldest first.
    months: list[MonthBalance]

    def is_low(self) -> bool:
        threshold = self.property.fund_alert_threshold
        return threshold is not None and self.balance < threshold


@dataclass
class FundMovement:
    date: date
    title: str
    amount: Decimal
    currency: str
    # None for a month's contributions.
    record: RecordReference | None = None
    balance: Decimal = ZERO


def get_opening_balance(property: Property) -> tuple[Decimal, date | None]:
    entries = list(
        LedgerEntry.objects.filter(source_id=property.id, category=OPENING_CATEGORY).order_by("id")
    )
    return sum((entry.amount for entry in entries), ZERO), entries[-1].rate_date if entries else None


def summarize_fund(property: Property) -> FundSummary:
    rows = list(
        property.ledger_entries.filter(account=LedgerAccount.FUND)
        .annotate(local_amount=build_local_amount(property))
        .values("category", month=TruncMonth("date"))
        .annotate(
            total=Sum("local_amount", default=ZERO), pending_count=Count("id", filter=Q(local_amount=None))
        )
    )
    balance = sum((row["total"] for row in rows), ZERO)
    collected_amount = sum((row["total"] for row in rows if row["category"] in COLLECTED_CATEGORIES), ZERO)
    opening_amount, opening_date = get_opening_balance(property)
    current_month = property.get_today().replace(day=1)
    months = [add_months(current_month, -index) for index in reversed(range(CHART_MONTH_COUNT))]
    return FundSummary(
        property=property,
        balance=balance,
        opening_amount=opening_amount,
        opening_date=opening_date,
        collected_amount=collected_amount,
        spent_amount=opening_amount + collected_amount - balance,
        rate_pending_count=sum(row["pending_count"] for row in rows),
        months=[
            MonthBalance(
                month, property.currency, sum((row["total"] for row in rows if row["month"] <= month), ZERO)
            )
            for month in months
        ],
    )


def list_fund_movements(
    property: Property, start_date: date, end_date: date
) -> tuple[Decimal, list[FundMovement]]:
    """Return the balance before `start_date`, and the movements since, with contributions summed by month."""
    entries = property.ledger_entries.filter(account=LedgerAccount.FUND)
    annotated_entries: QuerySet[Any] = entries.annotate(local_amount=build_local_amount(property))
    converted_entries = annotated_entries.exclude(local_amount=None)
    total = Sum("local_amount", default=ZERO)
    start_balance = converted_entries.filter(date__lt=start_date).aggregate(total=total)["total"]

    period_entries = converted_entries.filter(date__range=(start_date, end_date))
    labels = {**dict(ExpenseCategory.choices), OPENING_CATEGORY: _("Opening balance")}
    movements = [
        FundMovement(
            entry.date,
            entry.description or str(labels[entry.category]),
            entry.local_amount,
            property.currency,
            RecordReference(RecordType(entry.source_type), entry.source_id),
        )
        for entry in period_entries.exclude(category=InvoiceKind.SINKING).order_by("id")
    ]
    contributions = period_entries.filter(category=InvoiceKind.SINKING).values(month=TruncMonth("date"))
    for row in contributions.annotate(total=total, last_date=Max("date")):
        title = _("Contributions, {month}").format(month=format_month(row["month"]))
        movements.append(FundMovement(row["last_date"], title, row["total"], property.currency))

    movements.sort(key=lambda movement: movement.date)
    balance = start_balance
    for movement in movements:
        balance += movement.amount
        movement.balance = balance
    return start_balance, movements
