from pathlib import Path

import pytest
from django.conf import settings
from django.utils import translation

from lintel.assistant.answering.handlers.guidance import SUGGESTIONS
from lintel.assistant.tests.evaluation import create_named_records, grade_questions, grade_understanding
from lintel.assistant.understanding.directory import Directory
from lintel.assistant.understanding.lexicon import load_lexicon
from lintel.assistant.understanding.parser import understand_question

# One file per language, in the format of evaluation_questions.toml.
QUESTION_DIRECTORY = Path(__file__).parent / "questions"

pytestmark = pytest.mark.parametrize("language", [code for code, _ in settings.LANGUAGES if code != "en"])


def test_language_has_examples_for_every_intent(language):
    assert load_lexicon(language).examples.keys() == load_lexicon("en").examples.keys()


def test_most_questions_are_understood(language, owner):
    create_named_records(owner.portfolio)

    grades = grade_questions(owner, QUESTION_DIRECTORY / f"{language}.toml", language)

    question_count = sum(map(len, grades.values()))
    assert len(grades.pop("right")) >= 0.85 * question_count, dict(grades)


def test_suggested_questions_are_understood(language, owner):
    with translation.override(language):
        intents = {str(question): intent for question, intent, *_ in SUGGESTIONS}

    grades = {
        question: grade_understanding(
            understand_question(question, language, Directory(owner), owner.portfolio.get_today()), intent
        )
        for question, intent in intents.items()
    }

    assert grades == dict.fromkeys(intents, "right")
