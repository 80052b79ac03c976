import tomllib
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from functools import cache
from pathlib import Path
from typing import Any

from rapidfuzz import process
from rapidfuzz.distance import OSA

from lintel.assistant.understanding.phrase_table import PhraseTable
from lintel.assistant.understanding.tokens import Token, merge_tokens, split_words

DATA_DIRECTORY = Path(__file__).parent / "languages"
DEFAULT_LANGUAGE = "en"
NEGATION = "NOT"
# How many tokens a negation reaches.
NEGATION_RANGE = 4
MIN_CORRECTED_LENGTH = 4
MIN_SUBSTITUTED_LENGTH = 5
MIN_TWO_EDIT_LENGTH = 8


def get_max_edit_count(word: str) -> int:
    return (len(word) >= MIN_CORRECTED_LENGTH) + (len(word) >= MIN_TWO_EDIT_LENGTH)


class Lexicon:
    """One language's words: its concepts, its phrases for values, and its example questions."""

    def __init__(self, language: str) -> None:
        concepts, phrases, examples = (
            _read_table(language, name) for name in ("concepts", "phrases", "examples")
        )
        self.language = language
        self.capitals_mark_names: bool = phrases["capitals_mark_names"]
        self.prefixes: list[str] = phrases.get("prefixes", [])
        self.expansions: dict[str, str] = phrases.get("expansions", {})
        self.concepts = PhraseTable(concepts["concepts"])
        self.opposites: dict[str, str] = concepts["opposites"]
        self.numbers = PhraseTable(phrases["numbers"])
        self.months = PhraseTable(phrases["months"])
        self.periods = PhraseTable(phrases["periods"])
        self.thresholds = PhraseTable(phrases["thresholds"])
        self.jurisdictions = PhraseTable(phrases["jurisdictions"])
        self.suffixes = PhraseTable(phrases.get("suffixes", {}))
        self.expanded_words = PhraseTable({word: word for word in self.expansions})
        # Segments text that has no spaces.
        self.words = PhraseTable(
            {
                "common": ",".join(concepts["common_words"].split()),
                **concepts["concepts"],
                **phrases["periods"],
                **phrases["jurisdictions"],
                **phrases.get("suffixes", {}),
            }
        )
        self.examples: dict[str, list[str]] = {
            label: lines.strip().splitlines() for label, lines in examples.items()
        }

        word_counts = Counter(split_words(" ".join([concepts["common_words"], *examples.values()])))
        for table in (
            self.concepts,
            self.numbers,
            self.months,
            self.periods,
            self.thresholds,
            self.jurisdictions,
        ):
            word_counts.update(word for words in table.keys for word in words)
        word_counts.update(self.expansions.keys())
        self.vocabulary = frozenset(word_counts)
        self._words_by_frequency = [word for word, _ in word_counts.most_common()]

    def is_unknown(self, token: Token) -> bool:
        return token.text.isalpha() and not token.text.isupper() and token.text not in self.vocabulary

    def correct_spelling(self, token: Token) -> Token:
        """Replace an unknown word with the nearest known one, the most frequent on a tie."""
        if not self.is_unknown(token) or (token.is_capitalized and len(token.text) < MIN_TWO_EDIT_LENGTH - 1):
            return token
        max_edit_count = get_max_edit_count(token.text)
        match = process.extractOne(
            token.text, self._words_by_frequency, scorer=OSA.distance, score_cutoff=max_edit_count
        )
        if match is None or _is_other_word(token.text, match[0]):
            return token
        return replace(token, text=match[0])

    def mark_concepts(self, tokens: Sequence[Token]) -> list[Token]:
        """Replace phrases with concepts, and a negated concept with its opposite."""
        marked_tokens: list[Token] = []
        for token in self.concepts.replace_phrases(tokens, lambda key, phrase: merge_tokens(phrase, key)):
            negations = [other for other in marked_tokens[-NEGATION_RANGE:] if other.text == NEGATION]
            if negations and token.text in self.opposites:
                marked_tokens.remove(negations[-1])
                token = replace(token, text=self.opposites[token.text])
            marked_tokens.append(token)
        return marked_tokens


def _is_other_word(word: str, known_word: str) -> bool:
    """Return True for the edits that turn one short word into another, such as "love" and "live"."""
    if len(word) == len(known_word) < MIN_SUBSTITUTED_LENGTH and sorted(word) != sorted(known_word):
        return True
    return len(word) < MIN_TWO_EDIT_LENGTH and word[0] not in known_word[:2]


def _read_table(language: str, name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / language / f"{name}.toml").read_text(encoding="utf-8"))


@cache
def list_languages() -> list[str]:
    return sorted(path.parent.name for path in DATA_DIRECTORY.glob("*/examples.toml"))


def choose_language(language: str) -> str:
    """Return the Django language code `language` if it has a lexicon, or else DEFAULT_LANGUAGE."""
    return language if language in list_languages() else DEFAULT_LANGUAGE


@cache
def load_lexicon(language: str) -> Lexicon:
    return Lexicon(language)
