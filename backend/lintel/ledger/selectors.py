from datetime import date, timedelta
from decimal import Decimal

from lintel.ledger.models import ExchangeRate
from lintel.portfolios.models import Portfolio

MAX_RATE_AGE = timedelta(days=31)


def find_exchange_rate(portfolio: Portfolio, currency: str, rate_date: date) -> Decimal | None:
    """Return the latest rate on or before `rate_date` that is at most MAX_RATE_AGE old."""
    if currency == portfolio.base_currency:
        return Decimal(1)
    rates = ExchangeRate.objects.filter(
        portfolio=portfolio, currency=currency, date__range=(rate_date - MAX_RATE_AGE, rate_date)
    )
    return rates.order_by("-date").values_list("rate", flat=True).first()
