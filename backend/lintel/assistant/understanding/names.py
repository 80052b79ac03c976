"""Replaces the names of properties, people and units with placeholders whose value lists the candidates."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from functools import cache
from itertools import groupby
from typing import NamedTuple

from rapidfuzz.distance import OSA

from lintel.assistant.understanding.directory import Directory
from lintel.assistant.understanding.lexicon import Lexicon, get_max_edit_count
from lintel.assistant.understanding.tokens import Token, is_unspaced, merge_tokens, split_words, tokenize_text
from lintel.assistant.understanding.unspaced_names import SegmentedQuestion

PLACEHOLDERS = {"property_id": "{property}", "member_id": "{person}", "unit_id": "{unit}"}
SUFFIX_PLACEHOLDERS = {"person": "{person}", "property": "{property}"}
MAX_LABEL_TOKEN_COUNT = 3


class NameMatch(NamedTuple):
    """The fields up to `start` rank a match."""

    length: int
    is_exact: bool
    is_whole_name: bool
    start: int


def mark_names(tokens: Sequence[Token], lexicon: Lexicon, directory: Directory) -> list[Token]:
    """Mark properties and people, by their whole name or a distinctive part of it."""
    words = {token.text for token in tokens if token.is_capitalized or lexicon.is_unknown(token)}
    # Alone, "May" is the month; "May Chen" is still found by its other word.
    words = {word for word in words if (word,) not in lexicon.months.keys and not is_unspaced(word)}
    fragments = SegmentedQuestion(tokens, lexicon).list_search_fragments()
    records_by_name = defaultdict(list)
    for record in (*directory.properties, *directory.find_people(words | fragments)):
        records_by_name[record.name].append(record)
    # A word that corrects to an ordinary word is a typo of that word, not of a name.
    misspelled_words = {
        token.text for token in map(lexicon.correct_spelling, tokens) if lexicon.is_unknown(token)
    }

    marked_tokens = list(tokens)
    names = {name: split_words(name) for name in records_by_name}
    while matches := _match_unspaced_names(marked_tokens, names, lexicon) + [
        (match, name)
        for name in names
        for match in _match_name(marked_tokens, names[name], words, misspelled_words)
    ]:
        best_match = max(match for match, _ in matches)
        records = [
            record for match, name in matches if match == best_match for record in records_by_name[name]
        ]
        span = slice(best_match.start, best_match.start + best_match.length)
        marked_tokens[span] = [merge_tokens(marked_tokens[span], PLACEHOLDERS[records[0].field], records)]
    return marked_tokens


def _match_unspaced_names(
    tokens: Sequence[Token], names: Iterable[str], lexicon: Lexicon
) -> list[tuple[NameMatch, str]]:
    if not any(is_unspaced(token.text) for token in tokens):
        return []
    question = SegmentedQuestion(tokens, lexicon)
    return [
        (NameMatch(span.end - span.start, True, span.is_whole_name, span.start), name)
        for name in names
        for span in question.match_name(name)
    ]


def _match_name(
    tokens: Sequence[Token],
    name_words: Sequence[str],
    distinctive_words: set[str],
    misspelled_words: set[str],
) -> Iterator[NameMatch]:
    def is_in_name(token: Token) -> bool:
        if is_unspaced(token.text):
            return False
        if token.text in misspelled_words:
            return any(
                OSA.distance(token.text, word) <= get_max_edit_count(token.text[1:]) for word in name_words
            )
        return token.text in name_words

    start = 0
    for is_match, group in groupby(tokens, is_in_name):
        words = [token.text for token in group]
        end = start + len(words)
        if is_match:
            is_whole_name = len(set(words)) >= len(set(name_words))
            is_distinctive = not distinctive_words.isdisjoint(words)
            # "Nadia Smith" is not Nadia Karim.
            continues = any(
                token.is_capitalized and token.text in misspelled_words
                for token in (*tokens[max(start - 1, 0) : start], *tokens[end : end + 1])
            )
            if (is_whole_name and len(words) > 1) or (is_distinctive and (is_whole_name or not continues)):
                yield NameMatch(len(words), set(words) <= set(name_words), is_whole_name, start)
        start = end


def mark_units(tokens: Sequence[Token], lexicon: Lexicon, directory: Directory) -> list[Token]:
    """Mark unit labels. An ordinary word or number counts only after a word such as "flat", or a property."""
    spans = [
        slice(start, start + length)
        for length in range(MAX_LABEL_TOKEN_COUNT, 0, -1)
        for start in range(len(tokens) - length + 1)
        if _may_be_label(tokens[start : start + length], lexicon)
        or _has_unit_cue(tokens[: start + length - 1], tokens[start + length :], lexicon)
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


def _has_unit_cue(before: Sequence[Token], after: Sequence[Token], lexicon: Lexicon) -> bool:
    # A suffix decides: 12号室 is a unit, and 12月 is not.
    if suffix := lexicon.suffixes.find_leading_key(after):
        return suffix == "unit"
    return bool(before) and lexicon.mark_concepts(before[-MAX_LABEL_TOKEN_COUNT:])[-1].text in (
        "UNIT",
        "{property}",
    )


def mark_unknown_names(tokens: Sequence[Token], lexicon: Lexicon) -> list[Token]:
    """Mark, with no candidates, words that look like a name or stand where the examples have one."""
    groups = _group_unknown_words(tokens, lexicon)
    marked_tokens: list[Token] = []
    for index, (is_unknown, group) in enumerate(groups):
        following_tokens = [token for _, later_group in groups[index + 1 :] for token in later_group]
        guess_placeholder = _guess_name_placeholder if is_unknown else _guess_unit_placeholder
        placeholder = guess_placeholder(group, marked_tokens, following_tokens, lexicon)
        marked_tokens += [merge_tokens(group, placeholder, [])] if placeholder else group
    return marked_tokens


def _group_unknown_words(tokens: Sequence[Token], lexicon: Lexicon) -> list[tuple[bool, list[Token]]]:
    """Return each run of unknown tokens with True, and each other token with False."""
    groups: list[tuple[bool, list[Token]]] = []
    for token, is_unknown_character in zip(
        tokens, SegmentedQuestion(tokens, lexicon).unknown_flags, strict=True
    ):
        is_unknown = is_unknown_character or lexicon.is_unknown(token)
        # A Han numeral continues a name, as in 健一.
        is_numeral = token.text == "{number}" and is_unspaced(token.source)
        if groups and groups[-1][0] and (is_unknown or is_numeral):
            groups[-1][1].append(token)
        else:
            groups.append((is_unknown, [token]))
    return groups


def _guess_unit_placeholder(
    group: Sequence[Token], before: Sequence[Token], after: Sequence[Token], lexicon: Lexicon
) -> str | None:
    word = group[0].text
    if word == "{number}":
        return "{unit}" if group[0].source.isdecimal() and _has_unit_cue(before, after, lexicon) else None
    return "{unit}" if word.isalnum() and word not in lexicon.vocabulary else None


def _guess_name_placeholder(
    group: Sequence[Token], before: Sequence[Token], after: Sequence[Token], lexicon: Lexicon
) -> str | None:
    if placeholder := SUFFIX_PLACEHOLDERS.get(lexicon.suffixes.find_leading_key(after) or ""):
        return placeholder
    # One character, or characters that all occur in known words, are more often a word than a name.
    if is_unspaced(group[0].text) and (len(group) == 1 or not any(map(lexicon.is_unknown, group))):
        return None
    placeholder = _list_name_contexts(lexicon).get(_get_context(before, after, lexicon))
    return placeholder or ("{person}" if any(token.is_capitalized for token in group) else None)


def _get_context(before: Sequence[Token], after: Sequence[Token], lexicon: Lexicon) -> tuple[str, str]:
    return (
        lexicon.mark_concepts(before)[-1].text if before else "",
        lexicon.mark_concepts(after)[0].text if after else "",
    )


@cache
def _list_name_contexts(lexicon: Lexicon) -> dict[tuple[str, str], str]:
    """Map the terms on either side of a name in the examples to its placeholder."""
    contexts = {}
    for examples in lexicon.examples.values():
        for tokens in map(tokenize_text, examples):
            for index, token in enumerate(tokens):
                if token.text in ("{person}", "{property}", "{place}") and len(tokens) > 1:
                    contexts[_get_context(tokens[:index], tokens[index + 1 :], lexicon)] = (
                        "{person}" if token.text == "{person}" else "{property}"
                    )
    return contexts
