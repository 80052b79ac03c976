"""Adds ledger entries to the monthly totals that reports read."""

from uuid import UUID

from django.db import transaction
from django.db.models import Sum
from django.db.models.functions import TruncMonth

from lintel.core.bulk import insert_instances, update_instances
from lintel.ledger.models import LedgerEntry, MonthlyTotal
from lintel.portfolios.services import lock_portfolio

BATCH_SIZE = 2000


def summarize_entries(portfolio_id: UUID) -> None:
    while _summarize_batch(portfolio_id) == BATCH_SIZE:
        pass


@transaction.atomic
def _summarize_batch(portfolio_id: UUID) -> int:
    # Without the lock, two workers would add the same entries twice.
    lock_portfolio(portfolio_id)
    candidates = LedgerEntry.objects.filter_summarizable().filter(portfolio_id=portfolio_id)
    entry_ids = list(candidates.order_by("date").values_list("id", flat=True)[:BATCH_SIZE])
    entries = LedgerEntry.objects.filter(id__in=entry_ids)
    rows = list(
        entries.values("property_id", "account", "category", month=TruncMonth("date")).annotate(
            total=Sum("base_amount")
        )
    )
    stored_totals = {
        (total.property_id, total.account, total.category, total.month): total
        for total in MonthlyTotal.objects.filter(
            property_id__in={row["property_id"] for row in rows}, month__in={row["month"] for row in rows}
        )
    }
    new_totals, changed_totals = [], []
    for row in rows:
        key = {column: value for column, value in row.items() if column != "total"}
        if total := stored_totals.get((row["property_id"], row["account"], row["category"], row["month"])):
            total.base_amount += row["total"]
            changed_totals.append(total)
        else:
            new_totals.append(MonthlyTotal(portfolio_id=portfolio_id, base_amount=row["total"], **key))
    insert_instances(new_totals)
    update_instances(changed_totals, ["base_amount"])
    return entries.update(is_summarized=True)
