from collections.abc import Sequence
from functools import lru_cache
from itertools import combinations, pairwise
from typing import NamedTuple

from lintel.assistant.understanding.lexicon import Lexicon
from lintel.assistant.understanding.query import Intent
from lintel.assistant.understanding.tokens import Token, tokenize_text

# The class of questions that only change the previous one, such as "and last month?".
FOLLOW_UP = "follow_up"
UNKNOWN_WORD_WEIGHT = 2
# Bounds the memory of a process that serves many languages.
MAX_LOADED_CLASSIFIER_COUNT = 4


class Score(NamedTuple):
    value: float
    label: str


class Sentence(NamedTuple):
    words: list[str]
    # The same sentence with its phrases replaced by concepts.
    terms: list[str]


def _list_concept_features(sentence: Sentence) -> list[str]:
    return sorted({term for term in sentence.terms if term.isupper() or term.startswith("{")})


def _list_pair_features(sentence: Sentence) -> list[str]:
    return [" ".join(pair) for pair in combinations(_list_concept_features(sentence), 2)]


def _list_word_features(sentence: Sentence) -> list[str]:
    return [*sentence.words, *map(" ".join, pairwise(["^", *sentence.terms, "$"]))]


def _list_character_features(sentence: Sentence) -> list[str]:
    text = f" {' '.join(word for word in sentence.words if not word.startswith('{'))} "
    return [text[index : index + 4] for index in range(len(text) - 3)]


FEATURE_WEIGHTS = {
    _list_concept_features: 1.3,
    _list_pair_features: 0.7,
    _list_word_features: 0.6,
    _list_character_features: 0.5,
}


class IntentClassifier:
    """A linear model, trained on the lexicon's example questions."""

    def __init__(self, lexicon: Lexicon) -> None:
        # scikit-learn is imported on first use because of its load time and memory.
        from sklearn.feature_extraction.text import TfidfVectorizer
        from sklearn.pipeline import FeatureUnion, make_pipeline
        from sklearn.svm import LinearSVC

        self._lexicon = lexicon
        features = FeatureUnion(
            [
                (str(index), TfidfVectorizer(analyzer=analyzer, binary=True))
                for index, analyzer in enumerate(FEATURE_WEIGHTS)
            ],
            transformer_weights={str(index): weight for index, weight in enumerate(FEATURE_WEIGHTS.values())},
        )
        examples = [(text, label) for label, texts in lexicon.examples.items() for text in texts]
        self._model = make_pipeline(features, LinearSVC(C=0.7, random_state=0)).fit(
            [self._build_sentence(tokenize_text(text)) for text, _ in examples],
            [label for _, label in examples],
        )

    def rank_labels(self, tokens: Sequence[Token]) -> list[Score]:
        """Score every intent, and FOLLOW_UP, for `tokens`, best first."""
        [values] = self._model.decision_function([self._build_sentence(tokens)])
        scores = dict(zip(map(str, self._model.classes_), map(float, values), strict=True))
        scores[Intent.OFF_TOPIC] += (
            UNKNOWN_WORD_WEIGHT * sum(map(self._lexicon.is_unknown, tokens)) / len(tokens)
        )
        return sorted((Score(value, label) for label, value in scores.items()), reverse=True)

    def _build_sentence(self, tokens: Sequence[Token]) -> Sentence:
        return Sentence(
            [token.text for token in tokens], [token.text for token in self._lexicon.mark_concepts(tokens)]
        )


@lru_cache(MAX_LOADED_CLASSIFIER_COUNT)
def load_classifier(lexicon: Lexicon) -> IntentClassifier:
    return IntentClassifier(lexicon)
