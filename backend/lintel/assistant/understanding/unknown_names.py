"""Finds the names that match no record, so that a question about one is not answered for everyone."""

from collections.abc import Sequence
from functools import cache

from lintel.assistant.understanding.lexicon import Lexicon
from lintel.assistant.understanding.tokens import Token, is_unspaced, merge_tokens, tokenize_text
from lintel.assistant.understanding.unit_labels import has_unit_cue
from lintel.assistant.understanding.unspaced_names import SegmentedQuestion

SUFFIX_PLACEHOLDERS = {"person": "{person}", "property": "{property}"}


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


def find_possible_name(tokens: Sequence[Token], lexicon: Lexicon) -> str:
    """Return Chinese or Japanese text that is no known word and stands where the examples have a name.

    `mark_unknown_names` leaves such text alone, since it is as likely an ordinary word that is not listed.
    """
    for start, end in SegmentedQuestion(tokens, lexicon).generate_unknown_spans():
        previous_term, next_term = _get_context(tokens[:start], tokens[end:], lexicon)
        # Most examples start with the name, where a question may first say "please tell me".
        if {(previous_term, next_term), ("", next_term)} & _list_name_contexts(lexicon).keys():
            return merge_tokens(tokens[start:end], "").source
    return ""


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
        return "{unit}" if group[0].source.isdecimal() and has_unit_cue(before, after, lexicon) else None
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
