from datetime import date, timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from lintel.assistant.answering.context import Context
from lintel.assistant.answering.dispatcher import CONVERSATIONAL_INTENTS, answer_query
from lintel.assistant.understanding.query import Intent, Query
from lintel.billing.tests.factories import create_account, create_invoice, create_payment, create_schedule
from lintel.devices.tests.factories import create_device
from lintel.leases.tests.factories import create_active_lease
from lintel.ledger.tests.factories import create_expense
from lintel.maintenance.tests.factories import create_order, submit_order
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory
from lintel.sales.tests.factories import create_sale, pay_plan

DATA_INTENTS = [intent for intent in Intent if intent not in CONVERSATIONAL_INTENTS]


@pytest.fixture
def populated_portfolio(owner, unit, other_unit):
    """Nadia has paid July's 1,000 and a deposit of 2,000. Peter has paid 300 of July's 1,500."""
    create_active_lease(unit, start_date="2027-07-01", end_date="2027-08-31", deposit="2000")
    create_payment(unit, "3000", "2027-07-02")
    create_schedule(other_unit, "1500", "2027-07-01")
    create_payment(other_unit, "300", "2027-07-05")
    UnitFactory(property=other_unit.property, label="S3")
    create_expense(unit.property, "80", category="insurance")
    vendor = MembershipFactory(portfolio=owner.portfolio, role="vendor", display_name="Brook Plumbing")
    create_order(unit, owner, vendor, "closed")
    past_instant = timezone.now() - timedelta(days=4)
    submit_order(unit).update_fields(status_changed_at=past_instant)
    submit_order(other_unit, category="electrical").update_fields(sla_due_at=past_instant)
    create_device(unit.property, last_seen=timezone.now(), is_on=True)
    create_device(unit.property, "lift", "Lift A")


EXPECTED_SENTENCES = {
    "How much does Peter owe?": "Peter Novak owes €1,200.00. Of that, €1,200.00 is overdue.",
    "Balance of 3B": "Mill Court 3B owes nothing.",
    "When did Nadia last pay?": "The latest payment was €3,000.00 from Nadia Karim, on 2 Jul 2027.",
    "Who has paid?": "1 unit has paid what was due in this period, €1,000.00 in total.",
    "How much have we collected?": "€1,300.00 of the €2,500.00 charged for this period is collected (52%).",
    "What is due next?": "2 unpaid invoices fall due, €2,500.00 in total. The first due date is 1 Aug 2027.",
    "Forecast for September": "€1,500.00 is expected from charges that are not due yet.",
    "What is the rent for S2?": "The rent of Quay House S2 is €1,500.00 a month.",
    "What is the average rent?": "The average is €1,250.00.",
    "Which flat is the cheapest?": "The rent of Mill Court 3B is €1,000.00 a month.",
    "Income this month": "Income was €1,300.00.",
    "Expenses this month": "Expenses were €230.00.",
    "How much went on insurance?": "Expenses were €80.00.",
    "Profit for Mill Court": "The profit was €770.00: €1,000.00 of income less €230.00 of expenses.",
    "Which property is the worst?": "Profit: Quay House is lowest, at €300.00.",
    "Which building has the most arrears?": "Overdue: Quay House is highest, at €1,200.00.",
    "Which building has the highest vacancy rate?": "Vacant units: Quay House is highest, at 50%.",
    "Which property has the best collection rate?": "Collection rate: Mill Court is highest, at 100%.",
    "Which building has the most repairs?": "Open repairs: several properties are level, at 1.",
    "What is the occupancy?": "Occupancy is 66.7%: 2 of 3 units.",
    "Any empty flats?": "1 unit is vacant.",
    "Is S3 vacant?": "Quay House S3 is vacant.",
    "Who lives in 3B?": "Nadia Karim rents Mill Court 3B.",
    "Which leases are expiring?": "1 lease ends in this period.",
    "When does Nadia's lease end?": "for Mill Court 3B is 31 Aug 2027.",
    "Deposits held": "You hold 1 deposit, €2,000.00 in total.",
    "Open work orders": "2 repairs are open.",
    "Open plumbing repairs": "1 repair is open.",
    "Which repairs are stalled?": "1 open repair has stalled.",
    "Which repairs are late?": "1 open repair has missed its SLA.",
    "How much have we paid Brook Plumbing?": "Repairs by Brook Plumbing cost €150.00.",
    "Is the pump running?": "Basement pump: Switched on.",
    "Which devices are offline?": "1 device is offline. 1 device is online.",
    "Give me a summary": "Profit: €1,070.00\nOverdue now: €1,200.00\nOccupancy now: 66.7%",
    "Report on Quay House": "Collection rate: 20%\nOverdue now: €1,200.00\nOccupancy now: 50%",
}


@pytest.mark.parametrize("question", EXPECTED_SENTENCES)
def test_answer_has_the_exact_figure(ask_question, populated_portfolio, question):
    assert EXPECTED_SENTENCES[question] in ask_question(question)["text"]


def test_fund_balance_counts_money_collected(ask_question, unit):
    create_invoice(unit, "500", kind="sinking")
    create_payment(unit, "200", account=create_account(unit, "sinking"))

    assert ask_question("Sinking fund balance")["body"] == "The sinking fund of Mill Court holds €200.00."


def test_sales_collections_count_stage_payments(ask_question, owner, unit):
    buyer = MembershipFactory(portfolio=owner.portfolio, role="unit_owner")
    pay_plan(create_sale(owner, UnitFactory(property=unit.property), buyer), "30000")

    assert ask_question("Sales collections")["body"].startswith(
        "€30,000.00 of €300,000.00 in sales is collected"
    )


def test_entries_without_a_rate_are_reported(ask_question, unit):
    create_expense(unit.property, "80", currency="USD")

    assert "1 entry has no exchange rate yet and is left out." in ask_question("Expenses this month")["body"]


@pytest.mark.parametrize("intent", Intent)
def test_empty_portfolio_gets_a_reply(owner, intent):
    assert answer_query(Context(owner, Query(intent))).get_body()


@pytest.mark.parametrize("intent", DATA_INTENTS)
def test_no_slot_is_dropped_silently(owner, unit, populated_portfolio, intent):
    fields_by_expected_text = {
        "Mill Court": {"property_id": unit.property_id},
        "3B": {"unit_id": unit.id},
        "Nadia Karim": {"member_id": unit.tenant_member_id},
        "Germany": {"jurisdiction": "DE"},
        "March 2027": {"start_date": date(2027, 3, 1), "end_date": date(2027, 3, 31)},
        "More than 500": {"amount_above": Decimal(500)},
        "Less than 500": {"amount_below": Decimal(500)},
        "More than 30 days": {"days_above": 30},
        "Less than 30 days": {"days_below": 30},
    }

    for expected_text, fields in fields_by_expected_text.items():
        answer = answer_query(Context(owner, Query(intent, **fields)))

        assert answer.needs_clarification or expected_text in answer.get_text()


def test_period_that_cannot_be_applied_is_named(ask_question, unit):
    body = ask_question("Occupancy in March")["body"]

    assert body.startswith("I can only answer this for today, not for March 2027.")


def test_person_that_cannot_be_applied_gets_wider_choices(ask_question, unit):
    assert ask_question("Profit on Nadia")["choices"] == ["Mill Court 3B", "Mill Court", "All properties"]


@pytest.mark.parametrize(
    "question",
    [
        "profit for the last 1000 years",
        "forecast for the next 1000 years",
        "who is over 999999999999 months late",
        "top 999999999999 debtors",
        "{name} %s {0} <b>",
        "💸",
    ],
)
def test_extreme_question_gets_a_reply(ask_question, unit, question):
    assert ask_question(question)["text"]
