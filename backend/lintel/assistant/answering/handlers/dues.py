"""What payers owe, will owe and have deposited."""

from datetime import timedelta
from typing import Any

from django.db.models import Min, QuerySet
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from lintel.assistant.answering.answer import Action, Answer, RecordCard
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.formatting import format_day_count, format_subtotals, join_details
from lintel.assistant.answering.totals import PAYER_PATH, group_by_unit, sum_by_currency, sum_by_unit
from lintel.assistant.choices import AssistantActionType
from lintel.billing.calculations.periods import GENERATION_HORIZON
from lintel.billing.choices import InvoiceStatusFilter
from lintel.billing.models import BillingAccount, Invoice
from lintel.billing.models.accounts import BillingAccountQuerySet
from lintel.billing.models.invoices import InvoiceQuerySet
from lintel.core.formatting import format_date, format_money
from lintel.core.models import RecordType
from lintel.portfolios.roles import Permission
from lintel.reports.selectors.deposits import list_deposit_accounts


def answer_overdue_units(context: Context) -> Answer:
    query, period = context.query, context.get_noncurrent_period()
    invoices = _list_invoices(context)
    if period:
        invoices = invoices.filter(due_date__range=period)
    overdue_invoices = invoices.filter_by_status(InvoiceStatusFilter.OVERDUE)
    groups = group_by_unit(overdue_invoices).annotate(oldest_date=Min("due_date"))
    if query.days_above is not None:
        groups = groups.filter(oldest_date__lt=context.today - timedelta(query.days_above))
    if query.days_below is not None:
        groups = groups.filter(oldest_date__gt=context.today - timedelta(query.days_below))
    count, total, cards = sum_by_unit(
        context,
        overdue_invoices,
        "outstanding_amount",
        groups.order_by("oldest_date", "unit_id"),
        lambda group: format_day_count((context.today - group["oldest_date"]).days),
    )

    summary = ngettext(
        "{count} unit is overdue, {amount} in total.", "{count} units are overdue, {amount} in total.", count
    ).format(count=count, amount=total)
    sentences = [summary if count else _("No units are overdue.")]
    answer = Answer(sentences, total, cards, count, period=period)
    if context.needs_text and not query.has_threshold():
        sentences.append(_describe_grace(invoices))
    # The composer addresses everyone in arrears, in the portfolio or in one property.
    matches_audience = not (context.has_payer() or period or query.has_threshold() or query.row_limit)
    if count and matches_audience and context.membership.has_permission(Permission.SEND_MESSAGES):
        answer.actions.append(context.build_action(AssistantActionType.COMPOSE_REMINDER))
    return answer


def _describe_grace(invoices: InvoiceQuerySet) -> str:
    subtotals = sum_by_currency(invoices.filter_by_status(InvoiceStatusFilter.IN_GRACE), "outstanding_amount")
    amount = format_subtotals(subtotals)
    return _("{amount} is due but not overdue yet.").format(amount=amount) if amount else ""


def answer_balance(context: Context) -> Answer:
    accounts = _list_accounts(context)
    answer = summarize_balance(context)
    if not context.has_payer():
        accounts = accounts.filter(balance_due__gt=0)
    answer.records = _build_account_cards(context, accounts, "balance_due")
    answer.record_count = accounts.count()
    return answer


def summarize_balance(context: Context) -> Answer:
    accounts = _list_accounts(context)
    due, overdue, credit = (
        format_subtotals(sum_by_currency(accounts.filter(**{f"{column}__gt": 0}), column))
        for column in ("balance_due", "overdue_amount", "credit_amount")
    )
    if context.has_payer():
        summary = _("{name} owes {amount}.") if due else _("{name} owes nothing.")
    else:
        summary = _("{amount} is owed in total.") if due else _("Nothing is owed.")
    sentences = [
        summary.format(name=context.get_subject_name(), amount=due),
        _("Of that, {amount} is overdue.").format(amount=overdue) if overdue else "",
        _("There is a credit of {amount}.").format(amount=credit) if credit else "",
    ]
    return Answer(sentences, due)


def answer_upcoming_dues(context: Context) -> Answer:
    last_invoiced_date = context.today + GENERATION_HORIZON
    period = context.get_period() or (context.today, last_invoiced_date)
    invoices = _list_invoices(context).filter_by_status(InvoiceStatusFilter.UNPAID)
    invoices = invoices.filter(expected_date__range=period, due_date__isnull=False)
    subtotals = sum_by_currency(invoices, "outstanding_amount")
    count, total = sum(item.record_count for item in subtotals), format_subtotals(subtotals)
    rows = list_payer_rows(
        context, invoices.order_by("expected_date", "id"), "outstanding_amount", "due_date"
    )

    sentences = [_("No unpaid invoices fall due in this period.")]
    if rows:
        sentences = [
            ngettext(
                "{count} unpaid invoice falls due, {amount} in total.",
                "{count} unpaid invoices fall due, {amount} in total.",
                count,
            ).format(count=count, amount=total),
            _("The first due date is {date}.").format(date=format_date(rows[0]["due_date"])),
        ]
    answer = Answer(sentences, total, record_count=count, period=period)
    answer.records = [
        build_payer_card(RecordType.INVOICE, row, "outstanding_amount", format_date(row["due_date"]))
        for row in rows
    ]
    if period[1] > last_invoiced_date:
        note = _("Regular charges due after {date} are not invoiced yet. The forecast includes them.")
        sentences.append(note.format(date=format_date(last_invoiced_date)))
        answer.actions = list_collections_actions(context)
    return answer


def list_collections_actions(context: Context) -> list[Action]:
    # The collections screen cannot be narrowed to a unit or a person.
    return [] if context.has_payer() else [context.build_action(AssistantActionType.OPEN_COLLECTIONS)]


def answer_deposits(context: Context) -> Answer:
    accounts = list_deposit_accounts(context.membership).filter(
        context.build_subject_condition("payer_member")
    )
    subtotals = sum_by_currency(accounts, "deposit_amount")
    if not subtotals:
        return Answer([_("No deposit is held.")])
    count, total = sum(item.record_count for item in subtotals), format_subtotals(subtotals)
    summary = ngettext(
        "You hold {count} deposit, {amount} in total.", "You hold {count} deposits, {amount} in total.", count
    ).format(count=count, amount=total)
    return Answer([summary], total, _build_account_cards(context, accounts, "deposit_amount"), count)


def list_payer_rows(context: Context, records: Any, *columns: str) -> list[dict[str, Any]]:
    """Return the context's page of an ordered PayerQuerySet, with `columns` and the names for a card."""
    # Selecting the ids first joins the names to one page, not to every row that is sorted.
    page_ids = list(records.values_list("id", flat=True)[context.get_page()])
    rows = records.filter(id__in=page_ids).annotate_names()
    return list(rows.values("id", "payer_name", "property_name", "unit_label", "currency", *columns))


def build_payer_card(
    record_type: RecordType, row: dict[str, Any], amount_column: str, detail: str = ""
) -> RecordCard:
    return RecordCard(
        record_type,
        row["id"],
        title=row["payer_name"] or row["unit_label"],
        subtitle=join_details(row["property_name"], detail),
        value=format_money(row[amount_column], row["currency"]),
        unit_label=row["unit_label"],
    )


def _build_account_cards(context: Context, accounts: QuerySet[Any], column: str) -> list[RecordCard]:
    ordering = column if context.has_concept("LOWEST") else f"-{column}"
    rows = list_payer_rows(context, accounts.order_by(ordering, "id"), column)
    return [build_payer_card(RecordType.BILLING_ACCOUNT, row, column) for row in rows]


def _list_invoices(context: Context) -> InvoiceQuerySet:
    invoices = Invoice.objects.filter_by_membership(context.membership)
    return invoices.filter(context.build_subject_condition(PAYER_PATH))


def _list_accounts(context: Context) -> BillingAccountQuerySet:
    accounts = BillingAccount.objects.filter_by_membership(context.membership)
    return accounts.filter(context.build_subject_condition("payer_member"))
