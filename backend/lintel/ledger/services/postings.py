"""The only writer of ledger entries."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache, partial
from uuid import UUID

from lintel.core.bulk import insert_instances
from lintel.core.money import ZERO, round_money
from lintel.core.records import RecordReference
from lintel.core.search import normalize_text
from lintel.ledger.funds import sync_fund_alerts
from lintel.ledger.models import LedgerAccount, LedgerEntry
from lintel.ledger.selectors import find_exchange_rate
from lintel.portfolios.models import Portfolio
from lintel.properties.models import Property


@dataclass(frozen=True)
class Posting:
    """What the entries of one source, such as a payment or an expense, must add up to."""

    source: RecordReference
    property: Property
    unit_id: UUID | None
    date: date
    currency: str
    # The total per (LedgerAccount, category). Empty for a reversed source.
    totals: Mapping[tuple[str, str], Decimal]
    description: str = ""
    # A rate typed on the source. Without it, the portfolio's table is used.
    fx_rate: Decimal | None = None
    # True for a source that was created in this transaction, and so has no entries to look up.
    is_new_source: bool = False


def post_to_ledger(portfolio: Portfolio, postings: Sequence[Posting]) -> list[LedgerEntry]:
    """Append the entries that bring each source to its totals.

    One call therefore posts, reclassifies or reverses a source, and repeating it appends nothing.
    The caller must hold a lock that serialises writes to each source.
    """
    stored_entries = defaultdict(list)
    if source_ids := [posting.source.id for posting in postings if not posting.is_new_source]:
        for entry in LedgerEntry.objects.filter(source_id__in_ids=source_ids).order_by("id"):
            stored_entries[entry.source_id].append(entry)

    find_rate = cache(partial(find_exchange_rate, portfolio))
    new_entries = []
    for posting in postings:
        earlier_entries = stored_entries[posting.source.id]
        entries = _build_difference_entries(portfolio, posting, earlier_entries)
        if earlier_entries:
            fx_rate = earlier_entries[0].fx_rate
        else:
            fx_rate = posting.fx_rate or find_rate(posting.currency, posting.date)
        if fx_rate is not None:
            convert_entries([*earlier_entries, *entries], fx_rate, portfolio.base_currency)
        new_entries += entries
    insert_instances(new_entries)
    fund_properties = {entry.property for entry in new_entries if entry.account == LedgerAccount.FUND}
    if monitored_properties := [item for item in fund_properties if item.fund_alert_threshold is not None]:
        sync_fund_alerts(monitored_properties)
    return new_entries


def convert_entries(entries: Sequence[LedgerEntry], fx_rate: Decimal, base_currency: str) -> None:
    """Set the rate and base amount on all `entries` of one source, given in posting order.

    The running total is rounded, not each entry, so that the base amounts sum to the converted total.
    """
    total = base_total = ZERO
    for entry in entries:
        total += entry.amount
        entry.fx_rate = fx_rate
        entry.base_amount = round_money(total * fx_rate, base_currency) - base_total
        base_total += entry.base_amount


def _build_difference_entries(
    portfolio: Portfolio, posting: Posting, earlier_entries: Sequence[LedgerEntry]
) -> list[LedgerEntry]:
    # Undoing the latest entry first returns the rounded running total along the path that it took.
    differences: dict[tuple[str, str], Decimal] = defaultdict(Decimal)
    for entry in reversed(earlier_entries):
        differences[entry.account, entry.category] -= entry.amount
    for key, total in posting.totals.items():
        differences[key] += total

    is_closed = portfolio.closed_through_date is not None and posting.date <= portfolio.closed_through_date
    return [
        LedgerEntry(
            portfolio=portfolio,
            property=posting.property,
            unit_id=posting.unit_id,
            date=portfolio.get_today() if is_closed else posting.date,
            rate_date=posting.date,
            account=account,
            category=category,
            amount=amount,
            currency=posting.currency,
            source_type=posting.source.type,
            source_id=posting.source.id,
            description=posting.description,
            search_text=normalize_text(posting.description),
        )
        for (account, category), amount in differences.items()
        if amount
    ]
