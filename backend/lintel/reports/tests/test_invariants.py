from datetime import date, timedelta
from decimal import Decimal

from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from lintel.billing.services.payments import reverse_payment
from lintel.billing.tests.factories import create_account, create_invoice, create_payment
from lintel.ledger.models import LedgerEntry
from lintel.ledger.services.totals import summarize_entries
from lintel.ledger.tests.factories import create_expense
from lintel.properties.tests.factories import UnitFactory
from lintel.reports.selectors.profit_and_loss import (
    calculate_profit_and_loss,
    list_property_profits,
    list_unit_profits,
)
from lintel.reports.selectors.statements import build_account_statement

TODAY = date(2027, 7, 1)
MONTH_EDGES = [date(2027, 3, 31), date(2027, 4, 1), date(2027, 5, 31), date(2027, 6, 1)]
DATES = st.dates(date(2027, 3, 1), TODAY) | st.sampled_from(MONTH_EDGES)
PERIODS = st.lists(DATES, min_size=2, max_size=2).map(sorted)
AMOUNTS = st.decimals("0.01", "5000", places=2)
EXPENSES = st.fixed_dictionaries(
    {"amount": AMOUNTS, "date": DATES, "category": st.sampled_from(["maintenance", "other_income"])}
)
SETTINGS = settings(
    max_examples=25,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)


@SETTINGS
@given(
    st.lists(st.tuples(EXPENSES, st.integers(0, 2), st.booleans(), st.booleans()), min_size=3, max_size=8),
    PERIODS,
)
def test_units_sum_to_their_property_and_properties_to_the_portfolio(owner, rented_unit, expenses, period):
    with transaction.atomic():
        pound_unit = UnitFactory(property__portfolio=owner.portfolio, property__currency="GBP")
        units = [rented_unit, pound_unit, UnitFactory(property=pound_unit.property)]
        for fields, unit_index, has_unit, runs_job in expenses:
            unit, fx_rate = units[unit_index], Decimal("1.1537") if unit_index else None
            create_expense(unit.property, unit=unit if has_unit else None, fx_rate=fx_rate, **fields)
            if runs_job:
                summarize_entries(owner.portfolio_id)
        expected_profit = sum(
            entry.get_base_cash_amount() for entry in LedgerEntry.objects.filter(date__range=period)
        )

        properties = list_property_profits(owner, *period)

        assert calculate_profit_and_loss(owner, *period).profit == expected_profit
        assert sum(row.profit for row in properties) == expected_profit
        for row in properties:
            assert sum(item.profit for item in list_unit_profits(owner, *period, row.id)) == row.profit
        transaction.set_rollback(True)


@SETTINGS
@given(
    st.lists(st.tuples(st.sampled_from(["invoice", "payment", "reversal"]), AMOUNTS, DATES), max_size=5),
    PERIODS,
)
def test_opening_balance_plus_movements_is_the_closing_balance(owner, rented_unit, events, period):
    with transaction.atomic():
        account = create_account(rented_unit)
        for kind, amount, day in events:
            record = (create_invoice if kind == "invoice" else create_payment)(rented_unit, amount, day)
            if kind == "reversal":
                reverse_payment(owner, record, "Bounced")
        account.refresh_from_db()

        statement = build_account_statement(account, *period)
        next_statement = build_account_statement(account, period[1] + timedelta(days=1), date(2027, 12, 31))

        change = sum(movement.amount for movement in statement.movements)
        assert (
            statement.opening_balance + change == statement.closing_balance == next_statement.opening_balance
        )
        assert next_statement.closing_balance == account.balance_due - account.credit_amount
        transaction.set_rollback(True)
