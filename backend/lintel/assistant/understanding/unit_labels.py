"""Replaces unit labels with placeholders whose value lists the candidates."""

from collections import defaultdict
from collections.abc import Sequence

from lintel.assistant.understanding.directory import Directory
from lintel.assistant.understanding.lexicon import Lexicon
from lintel.assistant.understanding.tokens import Token, merge_tokens, split_words

MAX_LABEL_TOKEN_COUNT = 3


def mark_units(tokens: Sequence[Token], lexicon: Lexicon, directory: Directory) -> list[Token]:
    """Mark unit labels. An ordinary word or number counts only after a word such as "flat", or a property."""
    spans = [
        slice(start, start + length)
        for length in range(MAX_LABEL_TOKEN_COUNT, 0, -1)
        for start in range(len(tokens) - length + 1)
        if _may_be_label(tokens[start : start + length], lexicon)
        or has_unit_cue(tokens[: start + length - 1], tokens[start + length :], lexicon)
    ]
    spellings = {
        separator.join(words)
        for span in spans
        # A label may be stored with non-ASCII digits, which only `source` keeps.
        for words in ([token.text for token in tokens[span]], [token.source for token in tokens[span]])
        for separator in ("", " ", "-", "/", ".")
    }
    units_by_label = defaultdict(list)
    for unit in directory.find_units(spellings):
        units_by_label["".join(split_words(unit.name))].append(unit)

    marked_tokens = list(tokens)
    for span in spans:
        if units := units_by_label.get("".join(token.text for token in tokens[span])):
            marked_tokens[span] = [merge_tokens(tokens[span], "{unit}", units)]
            return mark_units(marked_tokens, lexicon, directory)
    return marked_tokens


def mark_numbered_units(tokens: Sequence[Token], directory: Directory) -> list[Token]:
    """Mark the unit in "who lives in 204", once periods and thresholds have taken their numbers."""
    return [
        merge_tokens([token], "{unit}", units)
        if token.text == "{number}"
        and len(token.source) > 2
        and token.source.isdecimal()
        and (units := directory.find_units([token.source]))
        else token
        for token in tokens
    ]


def _may_be_label(tokens: Sequence[Token], lexicon: Lexicon) -> bool:
    words = [token.text for token in tokens if not token.text.isdecimal()]
    has_number = len(words) < len(tokens)
    return bool(words) and all(
        word not in lexicon.vocabulary or (has_number and len(word) == 1) for word in words
    )


def has_unit_cue(before: Sequence[Token], after: Sequence[Token], lexicon: Lexicon) -> bool:
    # A suffix decides: 12号室 is a unit, and 12月 is not.
    if suffix := lexicon.suffixes.find_leading_key(after):
        return suffix == "unit"
    return bool(before) and lexicon.mark_concepts(before[-MAX_LABEL_TOKEN_COUNT:])[-1].text in (
        "UNIT",
        "{property}",
    )
