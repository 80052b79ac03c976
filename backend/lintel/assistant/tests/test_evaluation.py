from pathlib import Path

from lintel.assistant.tests.evaluation import create_named_records, exclude_examples, grade_questions

QUESTIONS_PATH = Path(__file__).parent / "evaluation_questions.toml"


def test_unseen_questions_meet_the_accuracy_targets(owner):
    create_named_records(owner.portfolio)

    counts = {
        grade: len(exclude_examples(owner, questions))
        for grade, questions in grade_questions(owner, QUESTIONS_PATH).items()
    }

    question_count = sum(counts.values())
    assert question_count >= 200, counts
    assert counts["right"] >= 0.9 * question_count, counts
    assert counts.get("wrong", 0) <= 0.02 * question_count, counts
