import pytest

from lintel.assistant.tests.factories import send_question
from lintel.regulations.selectors import find_regulation


def test_rule_of_the_property_is_cited_with_its_date_and_the_notice(ask_question, unit):
    unit.property.update_fields(jurisdiction="DE")
    regulation = find_regulation("DE", "security_deposit", unit.property.get_today())

    reply = ask_question("How much deposit can I ask for?")

    assert reply["has_legal_notice"]
    assert f"{regulation.summary} ({regulation.legal_citation} · Source dated" in reply["text"]
    assert "This is not legal advice." in reply["text"]


@pytest.mark.parametrize(
    ("language", "question", "expected_ending"),
    [
        ("de", "Wie hoch darf die Kaution in Deutschland sein?", "liegen nur auf Englisch vor."),
        ("en", "What is the maximum deposit in Germany?", "for homes in Germany."),
    ],
)
def test_summary_is_marked_as_english_in_other_languages(owner_client, language, question, expected_ending):
    reply = send_question(owner_client, question, headers={"Accept-Language": language})

    assert reply["body"].endswith(expected_ending)


def test_named_place_overrides_that_of_the_property(ask_question, unit):
    unit.property.update_fields(jurisdiction="DE")

    assert ask_question("Is a late fee legal in Texas?")["scope"] == "Texas, United States · Late fees"


@pytest.mark.parametrize("place", ["Portugal", "scotland", "Narnia", "narnia"])
def test_place_without_records_says_so(ask_question, unit, place):
    unit.property.update_fields(jurisdiction="DE")

    reply = ask_question(f"What is the maximum deposit in {place}?")

    assert (reply["body"], reply["citations"]) == (f"I have no record of the rules for {place}.", [])


def test_properties_in_several_places_get_choices(ask_question, unit, other_unit):
    unit.property.update_fields(jurisdiction="DE")
    other_unit.property.update_fields(jurisdiction="FR")

    assert ask_question("Can I raise the rent?")["choices"] == ["France", "Germany"]
