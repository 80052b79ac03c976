"""Grades the understanding of a file of questions that are labelled by intent."""

import tomllib
from collections import defaultdict
from datetime import date

from lintel.assistant.tests.factories import create_rented_unit
from lintel.assistant.understanding.directory import Directory
from lintel.assistant.understanding.lexicon import load_lexicon
from lintel.assistant.understanding.parser import mark_placeholders, understand_question
from lintel.assistant.understanding.query import Clarification, Intent, UnknownName
from lintel.assistant.understanding.tokens import split_words
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import PropertyFactory

TENANT_NAMES = {
    "Mill Court": {"3B": "Nadia Karim", "1A": "Tomás Ferreira"},
    "Quay House": {"S2": "Quay Bakery", "12": "Peter Novak"},
    "Market Row": {"A-14": "Grace Okafor", "1204": "Leila Haddad"},
}
VENDOR_NAMES = ["Brook Plumbing", "City Drains"]


def create_named_records(portfolio):
    """Create the properties, units and people that the questions name."""
    for property_name, tenant_names in TENANT_NAMES.items():
        property = PropertyFactory(portfolio=portfolio, name=property_name)
        for label, name in tenant_names.items():
            create_rented_unit(property, label, name)
    for name in VENDOR_NAMES:
        MembershipFactory(portfolio=portfolio, display_name=name, role="vendor", user=None)


def grade_understanding(understanding, expected_intent):
    """Return "right", "asked", "declined" (no figure is given) or "wrong" (another question is answered)."""
    if isinstance(understanding, Clarification):
        return "asked"
    intent = Intent.OFF_TOPIC if isinstance(understanding, UnknownName) else understanding.intent
    if intent == expected_intent:
        return "right"
    return "declined" if intent in (Intent.OFF_TOPIC, Intent.HELP) else "wrong"


def grade_questions(membership, path, language="en"):
    """Return the questions of the TOML file at `path` by grade."""
    directory = Directory(membership)
    questions_by_grade = defaultdict(list)
    for intent, questions in tomllib.loads(path.read_text(encoding="utf-8")).items():
        for question in questions:
            understanding = understand_question(question, language, directory, date(2027, 1, 8))
            questions_by_grade[grade_understanding(understanding, intent)].append(question)
    return questions_by_grade


def exclude_examples(membership, questions, language="en"):
    """Return the `questions` that differ from every example, once names and values are placeholders."""
    directory, lexicon = Directory(membership), load_lexicon(language)
    examples = {split_words(text) for texts in lexicon.examples.values() for text in texts}
    return [
        question
        for question in questions
        if tuple(token.text for token in mark_placeholders(question, lexicon, directory)) not in examples
    ]
