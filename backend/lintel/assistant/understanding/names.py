"""Replaces the names of properties and people with placeholders whose value lists the candidates."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import groupby
from typing import NamedTuple

from rapidfuzz.distance import OSA

from lintel.assistant.understanding.directory import Directory
from lintel.assistant.understanding.lexicon import Lexicon, get_max_edit_count
from lintel.assistant.understanding.tokens import Token, is_unspaced, merge_tokens, split_words
from lintel.assistant.understanding.unspaced_names import SegmentedQuestion

PLACEHOLDERS = {"property_id": "{property}", "member_id": "{person}", "unit_id": "{unit}"}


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
    # A word that corrects to an ordinary word is a typo of that word, not of a name.
    misspelled_words = {
        token.text for token in map(lexicon.correct_spelling, tokens) if lexicon.is_unknown(token)
    }

    marked_tokens = list(tokens)
    names = {name: split_words(name) for name in directory.find_names(words | fragments)}
    while matches := _match_unspaced_names(marked_tokens, names, lexicon) + [
        (match, name)
        for name in names
        for match in _match_name(marked_tokens, names[name], words, misspelled_words)
    ]:
        best_match = max(match for match, _ in matches)
        records = directory.find_records({name for match, name in matches if match == best_match})
        if not records:
            # The person was renamed between the two queries.
            break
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
