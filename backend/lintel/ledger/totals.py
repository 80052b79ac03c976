"""Sums ledger entries in the base currency, from the monthly totals wherever they cover the entries."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import QuerySet, Sum

from lintel.core.dates import ONE_DAY, get_month_range
from lintel.core.money import ZERO
from lintel.ledger.models import LedgerEntry, MonthlyTotal
from lintel.portfolios.models import Membership


def sum_entries(
    membership: Membership, start_date: date, end_date: date, columns: Sequence[str], **scope: UUID
) -> dict[tuple[Any, ...], Decimal]:
    """Return the base amount for each combination of `columns`. Rate-pending entries count as zero.

    `columns` are among `account`, `category`, `property_id`, `unit_id` and `month`.
    `scope` narrows the entries by `property_id` or `unit_id`.
    """
    entries = LedgerEntry.objects.filter_by_membership(membership).filter(**scope).annotate_month()
    first_whole_month = get_month_range(start_date - ONE_DAY)[1] + ONE_DAY
    whole_months = (first_whole_month, (end_date + ONE_DAY).replace(day=1) - ONE_DAY)

    sources: list[QuerySet[Any]]
    if "unit_id" in (*columns, *scope) or whole_months[0] > whole_months[1]:
        sources = [entries.filter(date__range=(start_date, end_date))]
    else:
        sources = [
            MonthlyTotal.objects.filter_by_membership(membership).filter(month__range=whole_months, **scope),
            entries.filter(date__range=whole_months, is_summarized=False),
        ]
        partial_months = [(start_date, whole_months[0] - ONE_DAY), (whole_months[1] + ONE_DAY, end_date)]
        sources += [
            entries.filter(date__range=(first, last)) for first, last in partial_months if first <= last
        ]

    # One statement reads one snapshot, so an entry that is being summarised counts exactly once.
    first_query, *other_queries = (
        source.values_list(*columns).annotate(Sum("base_amount")) for source in sources
    )
    totals: dict[tuple[Any, ...], Decimal] = defaultdict(Decimal)
    for row in first_query.union(*other_queries, all=True):
        totals[row[:-1]] += row[-1] or ZERO
    return totals
