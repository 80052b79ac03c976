"""Answers from the ledger."""

from collections import defaultdict
from decimal import Decimal

from django.db.models import Q
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from lintel.assistant.answering.answer import Answer, Chart, Figure, RecordCard, Series
from lintel.assistant.answering.charts import build_profit_chart
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.formatting import format_subtotals
from lintel.assistant.choices import AssistantActionType, AssistantChartColor, AssistantChartType
from lintel.associations.selectors.funds import summarize_fund
from lintel.billing.selectors.conversion import Subtotal
from lintel.core.formatting import format_money
from lintel.core.models import RecordType
from lintel.core.money import ZERO
from lintel.ledger.choices import ExpenseCategory
from lintel.ledger.funds import calculate_fund_balance
from lintel.ledger.models import LedgerAccount, LedgerEntry
from lintel.properties.models import Property
from lintel.reports.labels import get_category_label
from lintel.reports.selectors.profit_and_loss import ProfitAndLoss, calculate_profit_and_loss

INCOME_CATEGORIES = {"LATE_FEE": "late_fee"}
EXPENSE_CATEGORIES: dict[str, str] = {
    **dict.fromkeys(["REPAIR", "PLUMBING", "ELECTRICAL", "HEATING"], ExpenseCategory.MAINTENANCE),
    "UTILITIES": ExpenseCategory.UTILITIES,
    "CLEANING": ExpenseCategory.CLEANING,
    "INSURANCE": ExpenseCategory.INSURANCE,
    "TAX": ExpenseCategory.PROPERTY_TAX,
    "MANAGEMENT": ExpenseCategory.MANAGEMENT,
    "LOAN": ExpenseCategory.LOAN_INTEREST,
    "PROFESSIONAL_FEES": ExpenseCategory.PROFESSIONAL_FEES,
    "BANK_FEES": ExpenseCategory.BANK_FEES,
}


def answer_income(context: Context) -> Answer:
    categories = context.match_concepts(INCOME_CATEGORIES)
    return _answer_account(context, LedgerAccount.INCOME, categories, _("Income was {amount}."))


def answer_expenses(context: Context) -> Answer:
    categories = context.match_concepts(EXPENSE_CATEGORIES)
    return _answer_account(context, LedgerAccount.EXPENSE, categories, _("Expenses were {amount}."))


def answer_profit(context: Context) -> Answer:
    return build_profit_answer(context, calculate_report(context))


def calculate_report(context: Context) -> ProfitAndLoss:
    start_date, end_date = context.get_period_or_year()
    return calculate_profit_and_loss(context.membership, start_date, end_date, **context.get_scope())


def build_profit_answer(context: Context, report: ProfitAndLoss) -> Answer:
    period = (report.start_date, report.end_date)
    amount, income, expenses = (
        format_money(value, report.currency) for value in (abs(report.profit), report.income, report.expense)
    )
    summary = (
        _("The loss was {amount}: {income} of income less {expenses} of expenses.")
        if report.profit < 0
        else _("The profit was {amount}: {income} of income less {expenses} of expenses.")
    )
    return Answer(
        [summary.format(amount=amount, income=income, expenses=expenses)],
        amount,
        chart=build_profit_chart(report),
        actions=[context.build_action(AssistantActionType.OPEN_PROFIT_AND_LOSS, period)],
        period=period,
        rate_pending_count=report.rate_pending_count,
    )


def _answer_account(context: Context, account: str, categories: list[str], summary: str) -> Answer:
    """Total `categories` of `account`, or all of them if the list is empty."""
    report = calculate_report(context)
    rows = [
        row
        for row in report.categories
        if row.account == account and row.amount and (not categories or row.category in categories)
    ]
    answer = build_profit_answer(context, report)
    answer.highlight = format_money(sum((row.amount for row in rows), ZERO), report.currency)
    answer.sentences = [summary.format(amount=answer.highlight)]
    answer.figures = [Figure(row.name, format_money(row.amount, row.currency)) for row in rows]
    if categories:
        answer.filter_names = [get_category_label(account, category) for category in categories]
        answer.chart = None
    return answer


def answer_fund_balance(context: Context) -> Answer:
    properties = Property.objects.filter_by_membership(context.membership).select_related("portfolio")
    if context.property:
        properties = properties.filter(id=context.property.id)
    entries = LedgerEntry.objects.filter_by_membership(context.membership).filter(
        account=LedgerAccount.FUND, **context.get_scope()
    )
    has_fund = Q(id__in=entries.values("property_id")) | Q(fund_alert_threshold__isnull=False)
    funded_properties = list(properties.filter(has_fund).order_by("search_text", "id"))
    if not funded_properties:
        return Answer([_("No money has been paid into a sinking fund.")])
    if len(funded_properties) == 1:
        return _answer_single_fund(funded_properties[0])

    cards = []
    totals: dict[str, Decimal] = defaultdict(Decimal)
    for property in funded_properties:
        balance = calculate_fund_balance(property)
        totals[property.currency] += balance
        cards.append(_build_fund_card(property, balance))
    total = format_subtotals(Subtotal(*item, 1) for item in totals.items()) or cards[0].value
    summary = ngettext(
        "{count} sinking fund holds {amount}.", "{count} sinking funds hold {amount}.", len(cards)
    ).format(count=len(cards), amount=total)
    return Answer([summary], total, cards[context.get_page()], len(cards))


def _answer_single_fund(property: Property) -> Answer:
    fund = summarize_fund(property)
    card = _build_fund_card(property, fund.balance)
    sentences = [
        _("The sinking fund of {name} holds {amount}.").format(name=property.name, amount=card.value),
        _("That is below its alert threshold.") if fund.is_low() else "",
    ]
    balances = [float(month.balance) for month in fund.months]
    series = Series(_("Balance"), AssistantChartColor.PRIMARY, balances, card.value)
    chart = Chart(AssistantChartType.GROUPED_BARS, [series], [month.month for month in fund.months])
    return Answer(sentences, card.value, [card], 1, chart=chart, rate_pending_count=fund.rate_pending_count)


def _build_fund_card(property: Property, balance: Decimal) -> RecordCard:
    return RecordCard(
        RecordType.FUND, property.id, property.name, value=format_money(balance, property.currency)
    )
