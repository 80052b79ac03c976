from datetime import date
from unittest.mock import ANY

import pytest

from lintel.assistant.understanding.directory import Directory
from lintel.assistant.understanding.parser import understand_question
from lintel.assistant.understanding.query import UnknownName
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import PropertyFactory, UnitFactory

TENANT_NAMES = {
    "Mill Court": {"3B": "Nadia Karim", "1A": "Tomás Ferreira", "204": "May Chen", "A-12": "Jonas Weber"},
    "Quay House": {"1A": "Jonas Berg", "7": "Quay Bakery"},
}


@pytest.fixture
def units(portfolio):
    units = {}
    for property_name, tenant_names in TENANT_NAMES.items():
        property = PropertyFactory(portfolio=portfolio, name=property_name)
        for label, name in tenant_names.items():
            tenant = MembershipFactory(portfolio=portfolio, display_name=name, user=None)
            units[f"{property_name} {label}"] = UnitFactory(
                property=property, label=label, tenant_member=tenant
            )
    return units


@pytest.fixture
def parse_question(owner, units):
    return lambda text, previous_query=None: understand_question(
        text, "en", Directory(owner), date(2027, 3, 10), previous_query
    )


@pytest.mark.parametrize(
    ("text", "expected_intent"),
    [
        ("Which units are overdue?", "overdue_units"),
        ("wich tennants are in arears", "overdue_units"),
        ("Who has not paid yet?", "overdue_units"),
        ("Who has paid so far?", "paid_units"),
        ("When did Nadia last pay?", "last_payment"),
        ("Evict Nadia Karim", "off_topic"),
        ("How do volcanoes erupt?", "off_topic"),
        ("?", "help"),
    ],
)
def test_intent_is_recognised(parse_question, text, expected_intent):
    assert parse_question(text).intent == expected_intent


@pytest.mark.parametrize(
    ("text", "expected_unit"),
    [
        ("How much does Nadia owe?", "Mill Court 3B"),
        ("tomas fereira's balance", "Mill Court 1A"),
        ("What does May Chen owe?", "Mill Court 204"),
        ("does quay bakery owe anything", "Quay House 7"),
    ],
)
def test_person_is_found(parse_question, units, text, expected_unit):
    assert parse_question(text).member_id == units[expected_unit].tenant_member_id


@pytest.mark.parametrize(
    ("text", "expected_unit"),
    [
        ("who lives in 3b", "Mill Court 3B"),
        ("who lives in 204", "Mill Court 204"),
        ("balance of A-12", "Mill Court A-12"),
        ("balance of shop 7", "Quay House 7"),
        ("who lives in Quay House 1A", "Quay House 1A"),
    ],
)
def test_unit_is_found(parse_question, units, text, expected_unit):
    assert parse_question(text).unit_id == units[expected_unit].id


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("How much does Jonas owe?", ["Jonas Weber · Mill Court A-12", "Jonas Berg · Quay House 1A"]),
        ("Who lives in 1A?", ["Mill Court 1A", "Quay House 1A"]),
    ],
)
def test_ambiguous_name_gets_choices(parse_question, text, expected_labels):
    assert [choice.label for choice in parse_question(text).choices] == expected_labels


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("How much does Zebulon owe?", "Zebulon"),
        ("how much does zebulon owe", "zebulon"),
        ("How much does Nadia Smith owe?", "Nadia Smith"),
        ("Profit for Sunset Plaza last year", "Sunset Plaza"),
        ("Balance of 9Z", "9Z"),
        ("Balance of unit 999", "999"),
    ],
)
def test_unknown_name_is_reported(parse_question, text, expected_name):
    assert parse_question(text) == UnknownName(expected_name, ANY)


@pytest.mark.parametrize(
    ("text", "expected_dates"),
    [
        ("income last month", ("2027-02-01", "2027-02-28")),
        ("income in May", ("2026-05-01", "2026-05-31")),
        ("forecast for May", ("2027-05-01", "2027-05-31")),
        ("profit in Q4 2025", ("2025-10-01", "2025-12-31")),
        ("expenses in 2026", ("2026-01-01", "2026-12-31")),
        ("expenses from November to February", ("2026-11-01", "2027-02-28")),
        ("leases ending in the next sixty days", ("2027-03-10", "2027-05-09")),
        ("what is due this week", ("2027-03-08", "2027-03-14")),
    ],
)
def test_period_is_resolved(parse_question, text, expected_dates):
    query = parse_question(text)

    assert (str(query.start_date), str(query.end_date)) == expected_dates


def test_amount_threshold_is_read(parse_question):
    assert parse_question("Who owes more than €1,500?").amount_above == 1500


def test_day_threshold_is_read(parse_question):
    assert parse_question("Who is over 30 days late?").days_above == 30


def test_follow_up_moves_to_the_other_building(parse_question, units):
    query = parse_question("and in the other building?", parse_question("Who is overdue in Mill Court?"))

    assert (query.intent, query.property_id) == ("overdue_units", units["Quay House 7"].property_id)


def test_pronoun_keeps_the_previous_person(parse_question, units):
    query = parse_question("When did she last pay?", parse_question("How much does Nadia owe?"))

    assert (query.intent, query.member_id) == ("last_payment", units["Mill Court 3B"].tenant_member_id)
