from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple

from django.db.models import Count, Min, QuerySet
from django.utils import timezone

from lintel.ledger.models import ExchangeRate, Expense, LedgerEntry
from lintel.portfolios.models import Membership, Portfolio
from lintel.properties.models import Property

MAX_RATE_AGE = timedelta(days=31)
MAX_UTC_OFFSET = timedelta(hours=14)


class MissingRate(NamedTuple):
    currency: str
    date: date
    entry_count: int


class LedgerStatus(NamedTuple):
    closed_through_date: date | None
    currencies: list[str]
    missing_rates: list[MissingRate]


def find_exchange_rate(portfolio: Portfolio, currency: str, rate_date: date) -> Decimal | None:
    """Return the latest rate on or before `rate_date` that is at most MAX_RATE_AGE old."""
    if currency == portfolio.base_currency:
        return Decimal(1)
    rates = ExchangeRate.objects.filter(
        portfolio=portfolio, currency=currency, date__range=(rate_date - MAX_RATE_AGE, rate_date)
    )
    return rates.order_by("-date").values_list("rate", flat=True).first()


def get_ledger_status(membership: Membership) -> LedgerStatus:
    portfolio, today = membership.portfolio, membership.portfolio.get_today()
    pending_entries = LedgerEntry.objects.filter_by_membership(membership).filter_rate_pending()
    rows = pending_entries.values_list("currency").annotate(Min("rate_date"), Count("id"))
    missing_rates = {row[0]: MissingRate(*row) for row in rows}

    properties = Property.objects.filter_by_membership(membership).filter(archived_at=None)
    display_currency = membership.user.display_currency if membership.user else ""
    currencies = {*properties.values_list("currency", flat=True), *missing_rates, display_currency}
    currencies -= {portfolio.base_currency, ""}
    for currency in currencies - missing_rates.keys():
        if find_exchange_rate(portfolio, currency, today) is None:
            missing_rates[currency] = MissingRate(currency, today, 0)
    return LedgerStatus(portfolio.closed_through_date, sorted(currencies), sorted(missing_rates.values()))


def find_due_expenses() -> QuerySet[Expense]:
    """Return the series whose next repeat is due in any time zone."""
    return Expense.objects.filter(next_date__lte=(timezone.now() + MAX_UTC_OFFSET).date())
