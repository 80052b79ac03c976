import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Any

from lintel.core.search import normalize_text

# Kana and Han, which are written without spaces. Each character is a token.
_KANA = r"\u3040-\u30fa\u30fc-\u30ff"
_UNSPACED = rf"{_KANA}\u3005\u3400-\u9fff\uf900-\ufaff\U00020000-\U0003ffff"
# Arabic letters are a token of their own, since a preposition can be attached to a Latin name or a number.
_ARABIC = r"\u0620-\u064a\u066e-\u06d3"
_TOKEN_PATTERN = re.compile(
    rf"\{{\w+\}}|[{_UNSPACED}]|[{_ARABIC}]+|\d+(?:[.,]\d+)+k?|[^\W_{_UNSPACED}{_ARABIC}]+"
)
_UNSPACED_PATTERN = re.compile(f"[{_UNSPACED}]")
_ARABIC_PUNCTUATION = str.maketrans(
    "\N{ARABIC DECIMAL SEPARATOR}\N{ARABIC THOUSANDS SEPARATOR}", ".,", "\N{ARABIC TATWEEL}"
)


@dataclass(frozen=True)
class Token:
    # A normalised word, an upper-case concept, or a placeholder such as {number}.
    text: str
    # What the user typed.
    source: str = ""
    # Whether its capital letter suggests a name.
    is_capitalized: bool = False
    # What a placeholder stands for.
    value: Any = None


def is_unspaced(text: str) -> bool:
    return _UNSPACED_PATTERN.match(text) is not None


def is_kana(text: str) -> bool:
    return re.match(f"[{_KANA}]", text) is not None


def tokenize_text(text: str, *, capitals_mark_names: bool = False) -> list[Token]:
    text = "".join(
        character for character in unicodedata.normalize("NFKC", text) if not unicodedata.combining(character)
    ).translate(_ARABIC_PUNCTUATION)
    matches = list(_TOKEN_PATTERN.finditer(text))
    # In a question typed in capitals or title case, a capital says nothing.
    capitals_mark_names = capitals_mark_names and any(match.group().islower() for match in matches)
    tokens = []
    for match in matches:
        word = match.group()
        starts_sentence = text[: match.start()].rstrip(" \n¿¡\"'“")[-1:] in ".?!:"
        is_capitalized = capitals_mark_names and not starts_sentence and len(word) > 1 and word.istitle()
        tokens.append(Token(word if is_unspaced(word) else _normalize_word(word), word, is_capitalized))
    return tokens


def _normalize_word(word: str) -> str:
    """Normalise `word` and convert the digits of any script to ASCII."""
    return re.sub(r"\d", lambda match: str(int(match.group())), normalize_text(word))


# Every question splits the name of every property.
@lru_cache(maxsize=4096)
def split_words(text: str) -> tuple[str, ...]:
    return tuple(token.text for token in tokenize_text(text))


def merge_tokens(tokens: Iterable[Token], text: str, value: Any = None) -> Token:
    source = "".join(token.source if is_unspaced(token.source) else f" {token.source}" for token in tokens)
    return Token(text, source.strip(), value=value)


def find_value(tokens: Sequence[Token], placeholder: str) -> Any:
    return next((token.value for token in tokens if token.text == placeholder), None)
