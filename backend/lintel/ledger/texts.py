from django.utils.translation import gettext_lazy as _

from lintel.core.stored_text import define_text

EXPENSE_RECORDED = define_text("expense.recorded", _("{actor} recorded an expense of {amount} for {name}"))
INCOME_RECORDED = define_text("expense.income_recorded", _("{actor} recorded income of {amount} for {name}"))
EXPENSE_REVERSED = define_text(
    "expense.reversed", _("{actor} reversed an entry of {amount} for {name}: {reason}")
)
RECURRENCE_STOPPED = define_text(
    "expense.recurrence_stopped", _("{actor} stopped a repeating entry of {amount} for {name}")
)
RATE_ADDED = define_text("exchange_rate.added", _("{actor} set the {currency} rate for {date} to {rate}"))
RATE_DELETED = define_text("exchange_rate.deleted", _("{actor} deleted the {currency} rate for {date}"))
RATES_IMPORTED = define_text("exchange_rate.imported", _("{actor} imported exchange rates: {count}"))
BOOKS_CLOSED = define_text("ledger.closed", _("{actor} closed the books through {date}"))
BOOKS_REOPENED = define_text("ledger.reopened", _("{actor} reopened the books"))

LOW_FUND_TITLE = define_text("fund.low_title", _("Sinking fund is low"))
LOW_FUND_DETAIL = define_text("fund.low_detail", _("{name} has less than {threshold}"))
