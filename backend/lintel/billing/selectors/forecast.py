"""Paid, due and forecast amounts by month of due date. Deposits are left out."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache, partial
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, OuterRef, Q, QuerySet, Subquery, Sum

from lintel.billing.calculations.periods import Recurrence, generate_periods, prorate_amount
from lintel.billing.choices import InvoiceKind, InvoiceStatus
from lintel.billing.models import Allocation, ChargeSchedule, Invoice
from lintel.billing.models.schedules import HAS_REGULAR_NEXT_PERIOD
from lintel.billing.selectors.conversion import ConvertedTotal, CurrencyConverter, Subtotal
from lintel.core.dates import generate_months
from lintel.core.money import ZERO, calculate_percentage, round_money
from lintel.ledger.models import LedgerEntry
from lintel.ledger.selectors import find_exchange_rate
from lintel.portfolios.models import Membership, Portfolio


@dataclass
class MonthSummary:
    """The invoices due in one month, in the base currency."""

    # The first day of the month.
    month: date
    paid_amount: Decimal = ZERO
    due_amount: Decimal = ZERO
    forecast_amount: Decimal = ZERO
    # The payments and invoices left out for lack of an exchange rate.
    rate_pending_count: int = 0


class DayTotal(NamedTuple):
    expected_date: date
    currency: str
    is_open: bool
    paid_amount: Decimal
    outstanding_amount: Decimal
    unpaid_count: int


def summarize_months(
    membership: Membership, start_date: date, end_date: date, **scope: UUID
) -> list[MonthSummary]:
    """Summarise each month of the range, including due dates that have not been generated yet.

    `scope` narrows it by `property_id` or `unit_id`. Paid amounts take their payment's rate, others today's.
    """
    base_currency = membership.portfolio.base_currency
    summaries = {month: MonthSummary(month) for month in generate_months(start_date, end_date)}
    invoices = list_charge_invoices(membership, scope).filter(expected_date__range=(start_date, end_date))
    due_subtotals: dict[date, list[Subtotal]] = defaultdict(list)
    forecast_subtotals: dict[date, list[Subtotal]] = defaultdict(list)
    has_foreign_payments = False
    for day, currency, is_open, paid_amount, outstanding_amount, unpaid_count in _sum_by_day(invoices):
        subtotals = due_subtotals if is_open else forecast_subtotals
        subtotals[day.replace(day=1)].append(Subtotal(currency, outstanding_amount, unpaid_count))
        if currency == base_currency:
            summaries[day.replace(day=1)].paid_amount += paid_amount
        elif paid_amount:
            has_foreign_payments = True
    if has_foreign_payments:
        _add_foreign_payments(summaries, invoices.exclude(currency=base_currency), membership.portfolio)

    schedules = ChargeSchedule.objects.filter_by_membership(membership).filter_billable().filter(**scope)
    for day, subtotal in _project_schedules(schedules.filter(next_due_date__lte=end_date), end_date):
        if day >= start_date:
            forecast_subtotals[day.replace(day=1)].append(subtotal)

    converter = CurrencyConverter(membership.portfolio)
    for month, summary in summaries.items():
        due = converter.calculate_total(due_subtotals[month], base_currency)
        forecast = converter.calculate_total(forecast_subtotals[month], base_currency)
        summary.due_amount, summary.forecast_amount = due.amount, forecast.amount
        summary.rate_pending_count += due.rate_pending_count + forecast.rate_pending_count
    return list(summaries.values())


def calculate_arrears(membership: Membership, before_date: date, **scope: UUID) -> ConvertedTotal:
    """Return what is outstanding on invoices due before `before_date`, in the base currency."""
    invoices = list_arrears_invoices(membership, before_date, **scope)
    rows = invoices.values_list("currency").annotate(Sum("outstanding_amount"), Count("id"))
    portfolio = membership.portfolio
    return CurrencyConverter(portfolio).calculate_total(map(Subtotal._make, rows), portfolio.base_currency)


def list_arrears_invoices(membership: Membership, before_date: date, **scope: UUID) -> QuerySet[Invoice]:
    return list_charge_invoices(membership, scope).filter(is_open=True, due_date__lt=before_date)


def list_charge_invoices(membership: Membership, scope: dict[str, UUID]) -> QuerySet[Invoice]:
    """Return the live invoices, except those for deposits."""
    invoices = Invoice.objects.filter_by_membership(membership).filter_live()
    return invoices.filter(~Q(kind=InvoiceKind.DEPOSIT), **scope)


def _sum_by_day(invoices: QuerySet[Invoice]) -> Iterator[DayTotal]:
    """Total the paid and the unpaid `invoices` separately, since each have a partial index."""
    paid_rows = invoices.filter(status=InvoiceStatus.PAID).values_list("expected_date", "currency")
    for day, currency, paid_amount in paid_rows.annotate(Sum("paid_amount")):
        yield DayTotal(day, currency, False, paid_amount, ZERO, 0)
    unpaid_rows = invoices.filter(outstanding_amount__gt=0).values_list(
        "expected_date", "currency", "is_open"
    )
    yield from map(
        DayTotal._make, unpaid_rows.annotate(Sum("paid_amount"), Sum("outstanding_amount"), Count("id"))
    )


def _add_foreign_payments(
    summaries: dict[date, MonthSummary], invoices: QuerySet[Invoice], portfolio: Portfolio
) -> None:
    # A write-off or opening credit has no ledger entry, so it takes its typed rate or the table's.
    find_rate = cache(partial(find_exchange_rate, portfolio))
    entries = LedgerEntry.objects.filter(source_id=OuterRef("payment_id"))
    rows = Allocation.objects.filter(invoice__in=invoices).values_list(
        "invoice__expected_date",
        "amount",
        "payment__currency",
        "payment__date",
        "payment__fx_rate",
        Subquery(entries.values("fx_rate")[:1]),
    )
    for day, amount, currency, payment_date, typed_rate, ledger_rate in rows:
        summary = summaries[day.replace(day=1)]
        if fx_rate := ledger_rate or typed_rate or find_rate(currency, payment_date):
            summary.paid_amount += round_money(amount * fx_rate, portfolio.base_currency)
        else:
            summary.rate_pending_count += 1


def _project_schedules(
    schedules: QuerySet[ChargeSchedule], end_date: date
) -> Iterator[tuple[date, Subtotal]]:
    """Yield what `schedules` have yet to bill on each due date up to `end_date`."""
    if not schedules.exists():
        return
    # These bill exactly `amount` for every remaining period, so the database can add them up.
    is_uniform = Q(HAS_REGULAR_NEXT_PERIOD, Q(prorates_last_period=False) | Q(end_date=None), tax_percent=0)
    groups = schedules.filter(is_uniform).values_list("currency", "frequency", "next_due_date", "end_date")
    for currency, frequency, due_date, last_date, amount, count in groups.annotate(
        Sum("amount"), Count("id")
    ):
        assert due_date is not None
        for period in generate_periods(Recurrence(frequency, due_date, last_date), due_date, end_date):
            yield period.start_date, Subtotal(currency, amount, count)

    for schedule in schedules.exclude(is_uniform).prefetch_related("earlier_terms"):
        for period in generate_periods(schedule.get_recurrence(), schedule.next_due_date, end_date):
            terms = schedule.get_terms(period.start_date)
            amount = prorate_amount(terms.amount, period, schedule.currency)
            amount += calculate_percentage(amount, terms.tax_percent, schedule.currency)
            yield period.start_date, Subtotal(schedule.currency, amount, 1)
