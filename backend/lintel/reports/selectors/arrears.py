"""Invoices that are unpaid after their due date. `scope` is a `property_id` or a `unit_id`."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import Count, F, Min, QuerySet, Sum

from lintel.billing.selectors.forecast import calculate_arrears, list_arrears_invoices
from lintel.core.money import ZERO
from lintel.portfolios.models import Membership

# The first and last day after the due date that each bucket covers.
AGE_RANGES = ((1, 30), (31, 60), (61, 90), (91, None))


@dataclass(frozen=True)
class AgeBucket:
    min_days: int
    max_days: int | None
    amount: Decimal
    currency: str


@dataclass(frozen=True)
class ArrearsSummary:
    currency: str
    amount: Decimal
    buckets: list[AgeBucket]
    rate_pending_count: int


def summarize_arrears(membership: Membership, **scope: UUID) -> ArrearsSummary:
    """Return the arrears by age, in the base currency at today's rates."""
    today, currency = membership.portfolio.get_today(), membership.portfolio.base_currency
    # Each total includes every older bucket, so that the rounded buckets sum to the first total.
    totals = [
        calculate_arrears(membership, today - timedelta(days=min_days - 1), **scope)
        for min_days, _ in AGE_RANGES
    ]
    amounts = [*(total.amount for total in totals), ZERO]
    buckets = [
        AgeBucket(min_days, max_days, amounts[index] - amounts[index + 1], currency)
        for index, (min_days, max_days) in enumerate(AGE_RANGES)
    ]
    return ArrearsSummary(currency, totals[0].amount, buckets, totals[0].rate_pending_count)


def list_payer_arrears(membership: Membership, **scope: UUID) -> QuerySet[Any, dict[str, Any]]:
    """Return a row for each billing account in arrears, oldest debt first, in the account's currency."""
    invoices: QuerySet[Any] = list_arrears_invoices(membership, membership.portfolio.get_today(), **scope)
    accounts = invoices.values(
        "billing_account_id",
        "unit_id",
        "currency",
        unit_label=F("unit__label"),
        property_name=F("property__name"),
        payer_name=F("billing_account__payer_member__display_name"),
    )
    rows: QuerySet[Any, Any] = accounts.annotate(
        arrears_amount=Sum("outstanding_amount"), oldest_due_date=Min("due_date"), invoice_count=Count("*")
    )
    return rows.order_by("oldest_due_date", "billing_account_id")
