"""Replaces numbers, thresholds, periods and jurisdictions with placeholders that carry their values."""

import re
from collections.abc import Sequence
from decimal import Decimal
from itertools import groupby

from lintel.assistant.understanding.lexicon import Lexicon
from lintel.assistant.understanding.periods import PeriodPhrase
from lintel.assistant.understanding.tokens import Token, find_value, is_unspaced, merge_tokens, tokenize_text

# A separator before exactly three digits groups thousands; any other starts the fraction.
_NUMBER_PATTERN = re.compile(
    r"(?P<whole>\d{1,3}(?:[.,]\d{3}){1,3}|\d{1,12})(?:[.,](?P<fraction>\d{1,2}))?(?P<thousands>k|mila?)?"
)
HAN_MULTIPLIERS = (10_000, 1000, 100, 10)
DAYS_PER_UNIT = {"days": 1, "weeks": 7, "months": 30}
# Keeps date arithmetic within the range of `date`.
MAX_DAY_COUNT = 36_500
# Less than any currency's minor unit, so that subtracting it makes an exclusive bound inclusive.
AMOUNT_EPSILON = Decimal("0.00001")


def mark_values(tokens: Sequence[Token], lexicon: Lexicon) -> list[Token]:
    tokens = lexicon.expanded_words.replace_phrases(tokens, lambda word, phrase: merge_tokens(phrase, word))
    tokens = _join_digit_groups([part for token in tokens for part in _expand_word(token, lexicon)])
    tokens = lexicon.jurisdictions.replace_phrases(
        tokens, lambda key, phrase: merge_tokens(phrase, "{place}", key)
    )
    marked_tokens = lexicon.numbers.replace_phrases(list(map(_mark_digits, tokens)), _mark_number_word)
    marked_tokens = lexicon.months.replace_phrases(_join_numerals(marked_tokens), _mark_month)
    marked_tokens = lexicon.thresholds.replace_phrases(marked_tokens, _mark_threshold)
    return lexicon.periods.replace_phrases(marked_tokens, _mark_period)


def _expand_word(token: Token, lexicon: Lexicon) -> list[Token]:
    return tokenize_text(lexicon.expansions[token.text]) if token.text in lexicon.expansions else [token]


def _join_digit_groups(tokens: Sequence[Token]) -> list[Token]:
    """Join a number whose thousands are separated by spaces, such as "2 500,50"."""
    joined_tokens: list[Token] = []
    for token in tokens:
        text = f"{joined_tokens[-1].text}.{token.text}" if joined_tokens else ""
        if re.match(r"\d{3}", token.text) and _NUMBER_PATTERN.fullmatch(text):
            token = merge_tokens([joined_tokens.pop(), token], text)
        joined_tokens.append(token)
    return joined_tokens


def _mark_digits(token: Token) -> Token:
    match = _NUMBER_PATTERN.fullmatch(token.text)
    if match is None:
        return token
    number = Decimal(f"{re.sub('[.,]', '', match['whole'])}.{match['fraction'] or 0}")
    return merge_tokens([token], "{number}", number * 1000 if match["thousands"] else number)


def _mark_number_word(key: str, phrase: Sequence[Token]) -> Token | None:
    return merge_tokens(phrase, "{number}", Decimal(key)) if key.isdecimal() else None


def _join_numerals(tokens: Sequence[Token]) -> list[Token]:
    """Join adjacent numbers that include a Han numeral or a count of thousands: 三十五, 1万5千, "2 mil"."""
    joined_tokens: list[Token] = []
    for is_number, group in groupby(tokens, lambda token: token.text == "{number}"):
        parts = list(group)
        counts_thousands = any(part.value == 1000 and part.source.isalpha() for part in parts)
        if is_number and (counts_thousands or any(is_unspaced(part.source) for part in parts)):
            parts = [merge_tokens(parts, "{number}", _combine_numerals([part.value for part in parts]))]
        joined_tokens += parts
    return joined_tokens


def _combine_numerals(values: Sequence[Decimal]) -> Decimal:
    """The largest multiplier in `values` scales what precedes it. Without one, `values` are digits."""
    for multiplier in HAN_MULTIPLIERS:
        if multiplier in values:
            index = values.index(multiplier)
            factor = _combine_numerals(values[:index]) or Decimal(1)
            return factor * multiplier + _combine_numerals(values[index + 1 :])
    return sum((value * 10**power for power, value in enumerate(reversed(values))), Decimal(0))


def _mark_month(key: str, phrase: Sequence[Token]) -> Token | None:
    """The key `numbered` is for months written with their number. The key `none` protects other meanings."""
    month = str(int(find_value(phrase, "{number}"))) if key == "numbered" else key
    return (
        merge_tokens(phrase, "{month}", int(month)) if month.isdecimal() and 1 <= int(month) <= 12 else None
    )


def _mark_threshold(key: str, phrase: Sequence[Token]) -> Token:
    """Return a token whose value holds Query fields."""
    number = find_value(phrase, "{number}")
    number = Decimal(1) if number is None else number
    if key == "row_limit":
        return merge_tokens(phrase, "{limit}", {"row_limit": max(int(number), 1)})
    unit, comparison = key.split("_")
    bound = "below" if comparison == "below" else "above"
    is_inclusive = comparison == "from"
    if unit == "amount":
        return merge_tokens(
            phrase, "{threshold}", {f"amount_{bound}": number - AMOUNT_EPSILON if is_inclusive else number}
        )
    day_count = min(int(number * DAYS_PER_UNIT[unit]), MAX_DAY_COUNT)
    return merge_tokens(
        phrase, "{threshold}", {f"days_{bound}": max(day_count - 1, 0) if is_inclusive else day_count}
    )


def _mark_period(key: str, phrase: Sequence[Token]) -> Token | None:
    numbers = [int(token.value) for token in phrase if token.text == "{number}"]
    period = PeriodPhrase(key, numbers, [token.value for token in phrase if token.text == "{month}"])
    return merge_tokens(phrase, "{period}", period) if period.is_valid() else None
