import pytest
from numpy.testing import assert_allclose, assert_array_equal

from lintel.assistant.understanding.intent_model import load_model
from lintel.assistant.understanding.lexicon import list_languages, load_lexicon
from lintel.assistant.understanding.training import train_model

STALE_MESSAGE = "model.npz is stale: run `npm run manage -- train_assistant`"


@pytest.mark.parametrize("language", list_languages())
def test_stored_model_is_trained_on_the_current_examples(language):
    model, expected_model = load_model(language), train_model(load_lexicon(language))

    assert_array_equal(model.labels, expected_model.labels, STALE_MESSAGE)
    assert_array_equal(model.features, expected_model.features, STALE_MESSAGE)
    assert_allclose(model.weights, expected_model.weights, atol=0.005, err_msg=STALE_MESSAGE)


def test_question_without_known_features_scores_the_intercepts():
    model = load_model("en")

    assert list(model.score_labels({"word": {"word:zzzz"}}).values()) == model.intercepts.tolist()
