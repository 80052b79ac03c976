import time
from concurrent.futures import ThreadPoolExecutor
from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest
from django.db import connection, transaction

from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.ledger.models import LedgerEntry
from lintel.ledger.services.books import close_books
from lintel.ledger.services.postings import Posting, post_to_ledger
from lintel.properties.tests.factories import PropertyFactory
from tests.concurrency import run_concurrently

YEAR_END = date(2025, 12, 31)


def post_at_year_end(portfolio, currency="EUR"):
    posting = Posting(
        source=RecordReference(RecordType.PAYMENT, uuid4()),
        property=PropertyFactory(portfolio=portfolio, currency=currency),
        unit_id=None,
        date=YEAR_END,
        currency=currency,
        totals={("income", "rent"): Decimal(900)},
    )
    post_to_ledger(portfolio, [posting])


def is_blocking_another_session():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.rowcount > 0


def overlap_transactions(first_call, second_call):
    """Commit `first_call` only after `second_call` has finished or is waiting for one of its locks."""
    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        first_call()
        future = executor.submit(run_concurrently, [transaction.atomic(second_call)])
        while not future.done() and not is_blocking_another_session():
            time.sleep(0.01)
    future.result()


def test_posting_that_read_the_portfolio_before_closing_is_dated_today(owner, portfolio):
    close_books(owner, YEAR_END)
    portfolio.closed_through_date = None

    post_at_year_end(portfolio)

    assert LedgerEntry.objects.get().date == portfolio.get_today()


@pytest.mark.django_db(transaction=True)
def test_posting_during_uncommitted_closing_is_dated_today(owner, portfolio):
    overlap_transactions(lambda: close_books(owner, YEAR_END), lambda: post_at_year_end(portfolio))

    assert LedgerEntry.objects.get().date == portfolio.get_today()


@pytest.mark.django_db(transaction=True)
def test_closing_waits_for_uncommitted_rate_pending_entry(owner, portfolio):
    with pytest.raises(InvalidInputError, match="rate_pending"):
        overlap_transactions(lambda: post_at_year_end(portfolio, "GBP"), lambda: close_books(owner, YEAR_END))
