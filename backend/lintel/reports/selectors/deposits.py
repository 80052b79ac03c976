"""Deposits held now. `scope` is a `property_id` or a `unit_id`."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Count, Sum

from lintel.billing.models import BillingAccount
from lintel.billing.models.accounts import BillingAccountQuerySet
from lintel.billing.selectors.conversion import CurrencyConverter, Subtotal
from lintel.portfolios.models import Membership


@dataclass(frozen=True)
class DepositSummary:
    currency: str
    amount: Decimal
    account_count: int
    rate_pending_count: int


def list_deposit_accounts(membership: Membership, **scope: UUID) -> BillingAccountQuerySet:
    return BillingAccount.objects.filter_by_membership(membership).filter(deposit_amount__gt=0, **scope)


def summarize_deposits(membership: Membership, **scope: UUID) -> DepositSummary:
    """Return what it would cost to refund every deposit, in the base currency at today's rates."""
    accounts = list_deposit_accounts(membership, **scope)
    subtotals = [
        Subtotal(*row)
        for row in accounts.values_list("currency").annotate(Sum("deposit_amount"), Count("id"))
    ]
    currency = membership.portfolio.base_currency
    total = CurrencyConverter(membership.portfolio).calculate_total(subtotals, currency)
    account_count = sum(subtotal.record_count for subtotal in subtotals)
    return DepositSummary(currency, total.amount, account_count, total.rate_pending_count)
