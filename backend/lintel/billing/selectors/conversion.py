from collections.abc import Iterable
from decimal import Decimal
from functools import cache, partial
from typing import NamedTuple

from lintel.core.money import ZERO, round_money
from lintel.ledger.selectors import find_exchange_rate
from lintel.portfolios.models import Portfolio


class Subtotal(NamedTuple):
    currency: str
    amount: Decimal
    record_count: int


class ConvertedTotal(NamedTuple):
    amount: Decimal
    # The records left out of `amount` because their currency has no rate.
    rate_pending_count: int


class CurrencyConverter:
    """Converts money that has not been received yet, at today's rates."""

    def __init__(self, portfolio: Portfolio) -> None:
        self._find_rate = cache(partial(find_exchange_rate, portfolio, rate_date=portfolio.get_today()))

    def calculate_total(self, subtotals: Iterable[Subtotal], currency: str) -> ConvertedTotal:
        total, rate_pending_count = ZERO, 0
        for subtotal in subtotals:
            if subtotal.currency == currency or not subtotal.amount:
                total += subtotal.amount
                continue
            source_rate, target_rate = self._find_rate(subtotal.currency), self._find_rate(currency)
            if source_rate and target_rate:
                total += subtotal.amount * source_rate / target_rate
            else:
                rate_pending_count += subtotal.record_count
        return ConvertedTotal(round_money(total, currency), rate_pending_count)
