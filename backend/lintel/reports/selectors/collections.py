from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from lintel.billing.selectors.forecast import summarize_months
from lintel.core.money import ZERO
from lintel.portfolios.models import Membership


@dataclass(frozen=True)
class CollectionTotals:
    currency: str
    paid_amount: Decimal
    due_amount: Decimal
    forecast_amount: Decimal
    rate_pending_count: int

    @property
    def total_amount(self) -> Decimal:
        return self.paid_amount + self.due_amount + self.forecast_amount


@dataclass(frozen=True)
class MonthCollections(CollectionTotals):
    month: date


@dataclass(frozen=True)
class Collections(CollectionTotals):
    months: list[MonthCollections]


def summarize_collections(
    membership: Membership, start_date: date, end_date: date, **scope: UUID
) -> Collections:
    """Return paid, due and forecast for the range and each of its months, in the base currency."""
    currency = membership.portfolio.base_currency
    months = [
        MonthCollections(currency=currency, **vars(summary))
        for summary in summarize_months(membership, start_date, end_date, **scope)
    ]
    return Collections(
        currency=currency,
        paid_amount=sum((month.paid_amount for month in months), ZERO),
        due_amount=sum((month.due_amount for month in months), ZERO),
        forecast_amount=sum((month.forecast_amount for month in months), ZERO),
        rate_pending_count=sum(month.rate_pending_count for month in months),
        months=months,
    )
