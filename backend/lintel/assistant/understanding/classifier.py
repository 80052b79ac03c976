from collections.abc import Sequence
from typing import NamedTuple

from lintel.assistant.understanding.features import extract_features
from lintel.assistant.understanding.lexicon import Lexicon
from lintel.assistant.understanding.query import Intent
from lintel.assistant.understanding.tokens import Token

# The class of questions that only change the previous one, such as "and last month?".
FOLLOW_UP = "follow_up"
UNKNOWN_WORD_WEIGHT = 2


class Score(NamedTuple):
    value: float
    label: str


def rank_labels(tokens: Sequence[Token], lexicon: Lexicon) -> list[Score]:
    """Score every intent, and FOLLOW_UP, for `tokens`, best first."""
    # Imported on first use because of NumPy's memory.
    from lintel.assistant.understanding.intent_model import load_model

    scores = load_model(lexicon.language).score_labels(extract_features(tokens, lexicon))
    scores[Intent.OFF_TOPIC] += UNKNOWN_WORD_WEIGHT * sum(map(lexicon.is_unknown, tokens)) / len(tokens)
    return sorted((Score(value, label) for label, value in scores.items()), reverse=True)
