from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.db.models import Count, QuerySet, Sum

from lintel.billing.choices import InvoiceStatusFilter
from lintel.billing.models import Invoice
from lintel.billing.models.invoices import STATUS_CONDITIONS
from lintel.billing.selectors.conversion import CurrencyConverter, Subtotal
from lintel.core.money import ZERO
from lintel.portfolios.models import Portfolio

SUMMARIZED_FILTERS = (
    InvoiceStatusFilter.OPEN,
    InvoiceStatusFilter.OVERDUE,
    InvoiceStatusFilter.IN_GRACE,
    InvoiceStatusFilter.DUE,
    InvoiceStatusFilter.PARTIAL,
    InvoiceStatusFilter.SCHEDULED,
)


@dataclass(frozen=True)
class InvoiceTotal:
    invoice_count: int
    outstanding_amount: Decimal
    currency: str
    rate_pending_count: int


def summarize_invoices(portfolio: Portfolio, invoices: QuerySet[Invoice]) -> dict[str, InvoiceTotal]:
    """Total the unpaid `invoices` per status filter, in their one currency or else in the base currency."""
    aggregates: dict[str, Count | Sum] = {}
    for name in SUMMARIZED_FILTERS:
        aggregates[f"{name}_count"] = Count("id", filter=STATUS_CONDITIONS[name])
        aggregates[f"{name}_total"] = Sum("outstanding_amount", filter=STATUS_CONDITIONS[name])
    unpaid_invoices = invoices.filter(STATUS_CONDITIONS[InvoiceStatusFilter.UNPAID])
    rows: list[Any] = list(unpaid_invoices.order_by().values("currency").annotate(**aggregates))
    currency = rows[0]["currency"] if len(rows) == 1 else portfolio.base_currency

    converter = CurrencyConverter(portfolio)
    totals: dict[str, InvoiceTotal] = {}
    for name in SUMMARIZED_FILTERS:
        subtotals = [
            Subtotal(row["currency"], row[f"{name}_total"] or ZERO, row[f"{name}_count"]) for row in rows
        ]
        amount, rate_pending_count = converter.calculate_total(subtotals, currency)
        invoice_count = sum(subtotal.record_count for subtotal in subtotals)
        totals[name] = InvoiceTotal(invoice_count, amount, currency, rate_pending_count)
    return totals
