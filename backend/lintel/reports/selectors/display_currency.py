from decimal import Decimal
from typing import NamedTuple

from lintel.ledger.selectors import find_exchange_rate
from lintel.portfolios.models import Membership


class DisplayCurrency(NamedTuple):
    currency: str
    # Units of the base currency per unit of `currency` today, or None without a rate.
    rate: Decimal | None


def find_display_currency(membership: Membership) -> DisplayCurrency | None:
    """Return the user's display currency, unless it is the portfolio's base currency."""
    portfolio = membership.portfolio
    currency = membership.user.display_currency if membership.user else ""
    if currency in ("", portfolio.base_currency):
        return None
    return DisplayCurrency(currency, find_exchange_rate(portfolio, currency, portfolio.get_today()))
