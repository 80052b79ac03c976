from uuid import UUID

from celery import shared_task

from lintel.ledger.models import LedgerEntry
from lintel.ledger.selectors import find_due_expenses
from lintel.ledger.services.expenses import repeat_expense
from lintel.ledger.services.rates import convert_pending_entries
from lintel.ledger.services.totals import summarize_entries
from lintel.portfolios.jobs import enqueue_per_portfolio


@shared_task
def repeat_due_expenses() -> None:
    enqueue_per_portfolio(repeat_portfolio_expenses, find_due_expenses())


@shared_task
def repeat_portfolio_expenses(portfolio_id: str) -> None:
    for expense in find_due_expenses().filter(portfolio_id=portfolio_id):
        repeat_expense(expense)


@shared_task
def summarize_new_entries() -> None:
    enqueue_per_portfolio(summarize_portfolio_entries, LedgerEntry.objects.filter(is_summarized=False))


@shared_task
def summarize_portfolio_entries(portfolio_id: str) -> None:
    # An entry that commits together with its rate is seen by neither transaction, and stays pending.
    convert_pending_entries(UUID(portfolio_id))
    summarize_entries(UUID(portfolio_id))
