from datetime import date

import pytest
from django.utils import timezone

from lintel.ledger.services.expenses import repeat_expense, reverse_expense
from lintel.ledger.tests.factories import create_expense


def list_entries(property, *columns):
    return list(property.ledger_entries.order_by("id").values_list(*columns, flat=len(columns) == 1))


@pytest.mark.parametrize(
    ("category", "uses_fund", "expected_entry"),
    [
        ("maintenance", False, ("expense", 150)),
        ("other_income", False, ("income", 150)),
        ("maintenance", True, ("fund", -150)),
        ("interest_earned", True, ("fund", 150)),
    ],
)
def test_category_and_fund_decide_the_account(property, category, uses_fund, expected_entry):
    create_expense(property, "150", category=category, uses_fund=uses_fund)

    assert list_entries(property, "account", "amount") == [expected_entry]


def test_reversal_appends_the_opposite_entry_on_the_same_date(owner, property):
    expense = create_expense(property, "150", "2027-06-10")

    reverse_expense(owner, expense, "Entered twice")

    assert list_entries(property, "date", "amount") == [(date(2027, 6, 10), 150), (date(2027, 6, 10), -150)]


def test_monthly_series_returns_to_its_day_after_a_short_month(property):
    create_expense(property, date="2027-01-31", frequency="monthly", end_date=date(2027, 4, 15))

    assert list_entries(property, "date") == [date(2027, 1, 31), date(2027, 2, 28), date(2027, 3, 31)]


def test_series_posts_nothing_while_its_property_is_archived(property, clock):
    expense = create_expense(property, frequency="monthly")
    property.update_fields(archived_at=timezone.now())
    clock.move_to("2027-09-01T12:00Z")

    repeat_expense(expense)

    assert list_entries(property, "date") == [date(2027, 7, 1)]
