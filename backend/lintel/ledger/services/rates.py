"""The portfolio's table of exchange rates. An entry keeps the rate that first converted it."""

import datetime
from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal
from functools import cache, partial
from itertools import islice
from typing import NamedTuple
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.bulk import insert_instances, update_instances
from lintel.core.errors import InvalidInputError
from lintel.core.fields import MAX_EXCHANGE_RATE, MIN_EXCHANGE_RATE
from lintel.core.formatting import format_date
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.stored_text import StoredText
from lintel.ledger import texts
from lintel.ledger.ecb import EuroQuotes, parse_ecb_file
from lintel.ledger.models import ExchangeRate, LedgerEntry
from lintel.ledger.selectors import find_exchange_rate, get_ledger_status
from lintel.ledger.services.books import lock_books
from lintel.ledger.services.postings import convert_entries
from lintel.portfolios.activity import publish_changes, record_activity
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership, Portfolio
from lintel.portfolios.roles import Permission
from lintel.portfolios.services import lock_portfolio

INSERT_BATCH_SIZE = 5000


class RateImport(NamedTuple):
    added_count: int
    # Quotes for a currency and date that already had a rate.
    skipped_count: int
    converted_entry_count: int


@transaction.atomic
def add_exchange_rate(
    actor: Membership, *, currency: str, date: datetime.date, rate: Decimal
) -> ExchangeRate:
    portfolio = lock_books(actor)
    if currency == portfolio.base_currency:
        message = _("Amounts in {currency} need no exchange rate.").format(currency=currency)
        raise InvalidInputError("currency", "base_currency", message)
    stored_rate, is_new = ExchangeRate.objects.get_or_create(
        portfolio=portfolio, currency=currency, date=date, defaults={"rate": rate}
    )
    if stored_rate.rate != rate:
        message = _("{currency} already has another rate on this date. Delete that one first.")
        raise InvalidInputError("date", "rate_exists", message.format(currency=currency))
    if is_new:
        convert_pending_entries(portfolio.id)
        text = texts.RATE_ADDED.bind_parameters(currency=currency, date=date, rate=f"{rate.normalize():f}")
        _record_rate_activity(actor, text, stored_rate.id)
    return stored_rate


@transaction.atomic
def delete_exchange_rate(actor: Membership, rate: ExchangeRate) -> None:
    lock_books(actor)
    _record_rate_activity(
        actor, texts.RATE_DELETED.bind_parameters(currency=rate.currency, date=rate.date), rate.id
    )
    rate.delete()


@transaction.atomic
def import_exchange_rates(actor: Membership, content: bytes) -> RateImport:
    """Add the rates of a European Central Bank file, except where the table already has one."""
    quotes = parse_ecb_file(content, {actor.portfolio.base_currency, *get_ledger_status(actor).currencies})
    portfolio = lock_books(actor)
    rates = _generate_cross_rates(portfolio, quotes)
    added_count = skipped_count = 0
    while batch := list(islice(rates, INSERT_BATCH_SIZE)):
        stored_rates = ExchangeRate.objects.filter(
            portfolio=portfolio, date__in={rate.date for rate in batch}
        )
        stored_keys = set(stored_rates.values_list("currency", "date"))
        new_rates = [rate for rate in batch if (rate.currency, rate.date) not in stored_keys]
        insert_instances(new_rates)
        added_count += len(new_rates)
        skipped_count += len(batch) - len(new_rates)
    if added_count + skipped_count == 0:
        message = _("This file has no rates for your base currency, {currency}. Type the rates instead.")
        raise InvalidInputError(
            "file", "base_currency_missing", message.format(currency=portfolio.base_currency)
        )
    _record_rate_activity(actor, texts.RATES_IMPORTED.bind_parameters(count=added_count), portfolio.id)
    return RateImport(added_count, skipped_count, convert_pending_entries(portfolio.id))


@transaction.atomic
def convert_pending_entries(portfolio_id: UUID) -> int:
    """Convert the rate-pending entries whose rate has arrived, and return their count."""
    portfolio = lock_portfolio(portfolio_id)
    find_rate = cache(partial(find_exchange_rate, portfolio))
    pending_entries = LedgerEntry.objects.filter(portfolio=portfolio).filter_rate_pending()
    source_rates = {
        source_id: rate
        for source_id, currency, rate_date in pending_entries.values_list(
            "source_id", "currency", "rate_date"
        )
        if (rate := find_rate(currency, rate_date))
    }
    source_entries = defaultdict(list)
    for entry in LedgerEntry.objects.filter(source_id__in=source_rates).order_by("id"):
        source_entries[entry.source_id].append(entry)

    converted_entries = []
    for source_id, entries in source_entries.items():
        converted_entries += [entry for entry in entries if entry.base_amount is None]
        # An entry that was posted while its source was being converted takes the source's rate.
        convert_entries(entries, entries[0].fx_rate or source_rates[source_id], portfolio.base_currency)
    update_instances(converted_entries, ["fx_rate", "base_amount"])
    audiences = (
        Audience(portfolio.id, Permission.VIEW_BILLING, entry.property_id) for entry in converted_entries
    )
    publish_changes(RecordType.EXCHANGE_RATE, audiences)
    return len(converted_entries)


def _generate_cross_rates(portfolio: Portfolio, quotes: EuroQuotes) -> Iterator[ExchangeRate]:
    for day, file_quotes in quotes.items():
        day_quotes = {**file_quotes, "EUR": Decimal(1)}
        base_quote = day_quotes.pop(portfolio.base_currency, None)
        if base_quote is None:
            continue
        for currency, quote in day_quotes.items():
            if not quote or not MIN_EXCHANGE_RATE <= base_quote / quote <= MAX_EXCHANGE_RATE:
                message = _("The {currency} rate for {date} is out of range.")
                raise InvalidInputError(
                    "file", "invalid_rate", message.format(currency=currency, date=format_date(day))
                )
            yield ExchangeRate(
                portfolio_id=portfolio.id, currency=currency, date=day, rate=base_quote / quote
            )


def _record_rate_activity(actor: Membership, text: StoredText, record_id: UUID) -> None:
    audience = Audience(actor.portfolio_id, Permission.VIEW_FINANCES)
    record_activity(actor, text, RecordReference(RecordType.EXCHANGE_RATE, record_id), audience)
