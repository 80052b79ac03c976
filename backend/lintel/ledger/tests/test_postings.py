from dataclasses import replace
from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest

from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.ledger.models import ExchangeRate
from lintel.ledger.services.postings import Posting, post_to_ledger
from lintel.properties.tests.factories import PropertyFactory


@pytest.fixture
def posting(portfolio):
    return Posting(
        source=RecordReference(RecordType.PAYMENT, uuid4()),
        property=PropertyFactory(portfolio=portfolio, currency="GBP"),
        unit_id=None,
        date=date(2026, 3, 7),
        currency="GBP",
        totals={("income", "rent"): Decimal(900)},
    )


def create_rate(portfolio, rate_date, rate="1.17"):
    ExchangeRate.objects.create(portfolio=portfolio, currency="GBP", date=rate_date, rate=rate)


def test_entry_uses_latest_rate_on_or_before_its_date(portfolio, posting):
    create_rate(portfolio, date(2026, 3, 6))

    [entry] = post_to_ledger(portfolio, [posting])

    assert entry.base_amount == Decimal("1053.00")


def test_entry_is_rate_pending_when_rate_is_older_than_31_days(portfolio, posting):
    create_rate(portfolio, date(2026, 2, 3))

    [entry] = post_to_ledger(portfolio, [posting])

    assert entry.base_amount is None


def test_repeated_posting_appends_nothing(portfolio, posting):
    post_to_ledger(portfolio, [posting])

    assert post_to_ledger(portfolio, [posting]) == []


def test_reversal_keeps_the_original_rate(portfolio, posting):
    create_rate(portfolio, date(2026, 3, 6))
    post_to_ledger(portfolio, [posting])
    create_rate(portfolio, date(2026, 3, 7), "1.30")

    [entry] = post_to_ledger(portfolio, [replace(posting, totals={})])

    assert entry.base_amount == Decimal("-1053.00")


def test_entry_in_closed_period_takes_the_posting_day(portfolio, posting, clock):
    clock.move_to("2026-05-10T12:00Z")
    portfolio.closed_through_date = date(2026, 3, 31)

    [entry] = post_to_ledger(portfolio, [posting])

    assert entry.date == date(2026, 5, 10)
