"""What has been paid, and what is expected."""

from dataclasses import replace

from django.db.models import Count, Q
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from lintel.assistant.answering.answer import Answer
from lintel.assistant.answering.charts import build_collections_chart
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.formatting import format_ratio, format_subtotals
from lintel.assistant.answering.handlers.dues import (
    build_payer_card,
    list_collections_actions,
    list_payer_rows,
    summarize_balance,
)
from lintel.assistant.answering.totals import PAYER_PATH, group_by_unit, sum_by_currency, sum_by_unit
from lintel.assistant.understanding.periods import DateRange
from lintel.billing.choices import InvoiceStatus, PaymentKind
from lintel.billing.models import BillingAccount, Payment
from lintel.billing.models.payments import PaymentQuerySet
from lintel.billing.selectors.forecast import list_charge_invoices
from lintel.core.dates import add_months, get_month_range
from lintel.core.formatting import format_date, format_money
from lintel.core.models import RecordType
from lintel.reports.selectors.collections import Collections, summarize_collections

RECENT_PAYMENT_COUNT = 5


def answer_last_payment(context: Context) -> Answer:
    period = context.get_period()
    payments = _list_payments(context, period)
    row_limit = context.query.row_limit or (None if period else RECENT_PAYMENT_COUNT)
    page_context = replace(context, query=replace(context.query, row_limit=row_limit))
    rows = list_payer_rows(page_context, payments.order_by("-date", "-id"), "amount", "date")
    cards = [build_payer_card(RecordType.PAYMENT, row, "amount", format_date(row["date"])) for row in rows]

    answer = Answer([], records=cards, record_count=payments[:row_limit].count(), period=period)
    if period or not cards:
        answer.sentences.append(_describe_payments(payments))
    if cards:
        answer.highlight = cards[0].value
        answer.sentences.append(
            _("The latest payment was {amount} from {name}, on {date}.").format(
                amount=cards[0].value, name=cards[0].title, date=format_date(rows[0]["date"])
            )
        )
    if context.has_payer():
        answer.sentences += summarize_balance(context).sentences
    return answer


def answer_paid_units(context: Context) -> Answer:
    period = context.get_period_or_month()
    invoices = list_charge_invoices(context.membership, {}).filter(
        context.build_subject_condition(PAYER_PATH), expected_date__range=period
    )
    if context.has_concept("UP_TO_DATE") and not context.get_period():
        overdue_accounts = BillingAccount.objects.filter_by_membership(context.membership).filter_overdue()
        invoices = invoices.exclude(unit_id__in=overdue_accounts.values("unit_id"))
    groups = group_by_unit(invoices).annotate(
        open_count=Count("id", filter=Q(is_open=True)),
        paid_count=Count("id", filter=Q(status=InvoiceStatus.PAID)),
    )
    count, total, cards = sum_by_unit(
        context, invoices, "paid_amount", groups.filter(open_count=0, paid_count__gt=0)
    )
    summary = ngettext(
        "{count} unit has paid what was due in this period, {amount} in total.",
        "{count} units have paid what was due in this period, {amount} in total.",
        count,
    ).format(count=count, amount=total)
    sentences = [
        summary if count else _("No unit has paid in full for this period."),
        _("This includes payments that were made late.") if count and context.has_concept("ON_TIME") else "",
    ]
    return Answer(sentences, total, cards, count, period=period)


def answer_collections(context: Context) -> Answer:
    period = context.get_period_or_month()
    collections = _summarize_period(context, period)
    answer = _build_collections_answer(context, collections, period)
    answer.highlight = format_money(collections.paid_amount, collections.currency)
    answer.sentences = [
        describe_collections(collections),
        _describe_payments(_list_payments(context, period)),
    ]
    return answer


def answer_forecast(context: Context) -> Answer:
    period = context.get_period() or (context.today, get_month_range(add_months(context.today, 11))[1])
    collections = _summarize_period(context, period)
    answer = _build_collections_answer(context, collections, period)
    answer.highlight = format_money(collections.forecast_amount, collections.currency)
    answer.sentences = [
        _("{amount} is expected from charges that are not due yet.").format(amount=answer.highlight),
        describe_collections(collections) if collections.paid_amount or collections.due_amount else "",
    ]
    return answer


def describe_collections(collections: Collections) -> str:
    if not collections.total_amount:
        return _("No charges fall due in this period.")
    return _("{paid} of the {total} charged for this period is collected ({percent}).").format(
        paid=format_money(collections.paid_amount, collections.currency),
        total=format_money(collections.total_amount, collections.currency),
        percent=format_ratio(collections.paid_amount / collections.total_amount),
    )


def _summarize_period(context: Context, period: DateRange) -> Collections:
    start_date, end_date = period
    return summarize_collections(context.membership, start_date, end_date, **context.get_scope())


def _build_collections_answer(context: Context, collections: Collections, period: DateRange) -> Answer:
    return Answer(
        [],
        chart=build_collections_chart(collections),
        actions=list_collections_actions(context),
        period=period,
        rate_pending_count=collections.rate_pending_count,
    )


def _list_payments(context: Context, period: DateRange | None) -> PaymentQuerySet:
    payments = Payment.objects.filter_by_membership(context.membership).filter(
        context.build_subject_condition(PAYER_PATH), kind=PaymentKind.MONEY, reversal_date=None
    )
    return payments.filter(date__range=period) if period else payments


def _describe_payments(payments: PaymentQuerySet) -> str:
    subtotals = sum_by_currency(payments, "amount")
    if not subtotals:
        return _("No payments were received.")
    count = sum(item.record_count for item in subtotals)
    return ngettext(
        "{count} payment was received in this period, {amount} in total.",
        "{count} payments were received in this period, {amount} in total.",
        count,
    ).format(count=count, amount=format_subtotals(subtotals))
