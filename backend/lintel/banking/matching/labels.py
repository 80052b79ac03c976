"""Finds whole unit labels in the text of a bank line."""

import re
from collections.abc import Mapping, Sequence

from lintel.core.search import normalize_text
from lintel.core.tabular.vocabulary import CJK_CHARACTERS, build_vocabulary

UNIT_WORDS = build_vocabulary(
    "unit, flat, apt, apartment, suite, room, appartement, appt, logement, lot, wohnung, whg, einheit, top",
    "unidad, piso, apartamento, apto, depto, vivienda, unidade, fração, unità, appartamento, interno",
    "房号, 房间, 部屋, شقة, الشقة, وحدة, الوحدة",
)
NUMBER_WORDS = build_vocabulary("no, nr, number, numero, رقم")
CONJUNCTIONS = build_vocabulary("and, et, und, y, e, و") | {"&", "+", ","}
STREET_PATTERN = re.compile(
    r".*(?:strasse|str|weg|gasse|platz|allee)|street|st|road|rd|avenue|ave|lane|rue|rua|calle"
)
UNIT_PREFIX_PATTERN = re.compile(rf"\b({'|'.join(sorted(UNIT_WORDS | NUMBER_WORDS))})(?:[-./]|(?=\d))")
ROOM_SUFFIX_PATTERN = re.compile(r"([a-z\d-]{1,12}) ?(?:号室|号房|室)")
# "A-12" and "1,200.50" are one word each, so that no part of them is taken for a label.
LETTER = rf"[^\W_{CJK_CHARACTERS}]"
WORD_PATTERN = re.compile(rf"[{CJK_CHARACTERS}]+|{LETTER}+(?:(?:[-./]|(?<=\d),(?=\d)){LETTER}+)*|[&+,]")
RUN_PATTERN = re.compile(r"\d+|[^\W\d_]+|[&+,]")
MAX_LABEL_WORD_COUNT = 4

# The runs of letters and of digits, so that "A-12", "A 12" and "a12" are equal, but not "1-12" and "11-2".
LabelKey = tuple[str, ...]


def split_label_words(text: str) -> list[str]:
    text = ROOM_SUFFIX_PATTERN.sub(r" unit \1 ", normalize_text(text))
    return [
        word
        for word in WORD_PATTERN.findall(UNIT_PREFIX_PATTERN.sub(r"\1 ", text))
        if word not in NUMBER_WORDS
    ]


def parse_label(label: str) -> tuple[LabelKey, int]:
    """Return the key and the word count of `label`, without a leading word such as "Flat"."""
    words = split_label_words(label)
    if len(words) > 1 and words[0] in UNIT_WORDS:
        words = words[1:]
    return _build_key(words), len(words)


def find_labels(text: str, word_counts: Mapping[LabelKey, int]) -> set[LabelKey]:
    """Return the keys of `word_counts` that `text` names."""
    words = split_label_words(text)
    keys = set()
    previous_end = None
    for start in range(len(words)):
        previous_word = words[start - 1] if start else ""
        is_introduced = previous_word in UNIT_WORDS or (
            previous_word in CONJUNCTIONS and previous_end == start - 1
        )
        for end in range(start + 1, min(start + MAX_LABEL_WORD_COUNT, len(words)) + 1):
            key = _build_key(words[start:end])
            if key not in word_counts:
                continue
            is_house_number = any(map(STREET_PATTERN.fullmatch, [previous_word, *words[end : end + 2]]))
            is_unmistakable = _is_distinctive(key) and end - start <= word_counts[key] and not is_house_number
            if is_introduced or is_unmistakable or end - start == len(words):
                keys.add(key)
                previous_end = end
    return keys


def _build_key(words: Sequence[str]) -> LabelKey:
    return tuple(RUN_PATTERN.findall(" ".join(words)))


def _is_distinctive(key: LabelKey) -> bool:
    """Return False for a number or a short word, which any text can contain by chance."""
    text = "".join(key)
    return not text.isdigit() and not (text.isalpha() and len(text) <= 3)
