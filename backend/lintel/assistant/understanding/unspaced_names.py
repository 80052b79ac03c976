"""Finds names in Chinese and Japanese, where no space or capital letter marks them."""

from collections.abc import Iterator, Sequence
from itertools import accumulate, pairwise
from typing import NamedTuple

from lintel.assistant.understanding.lexicon import Lexicon
from lintel.assistant.understanding.tokens import Token, is_kana, is_unspaced, split_words

MIN_PART_LENGTH = 2
MAX_NAME_LENGTH = 6
# Shorter runs of kana occur by chance in inflections.
MIN_KANA_PART_LENGTH = 3


class NameSpan(NamedTuple):
    start: int
    end: int
    is_whole_name: bool


class SegmentedQuestion:
    """A question's tokens, grouped into the lexicon's words. Any other token is a segment of its own."""

    def __init__(self, tokens: Sequence[Token], lexicon: Lexicon) -> None:
        self._tokens = tokens
        self._texts = tuple(token.text for token in tokens)
        self._lexicon = lexicon
        segments = list(lexicon.words.split_phrases(tokens))
        self._boundaries = set(accumulate((len(phrase) for _, phrase in segments), initial=0))
        # Per token: whether it is an unspaced character outside every known word.
        self.unknown_flags = [
            key is None and is_unspaced(token.text) for key, phrase in segments for token in phrase
        ]

    def list_search_fragments(self) -> set[str]:
        """Return substrings, one of which every stored name that `match_name` accepts contains."""
        fragments = set()
        for index, pair in enumerate(pairwise(self._texts), start=1):
            if index in self._boundaries and all(map(is_unspaced, pair)):
                fragments |= {pair[0]} if self._has_title_at(index) else {"".join(pair), " ".join(pair)}
        return fragments

    def match_name(self, name: str) -> Iterator[NameSpan]:
        """Yield each occurrence of `name`, or of the start or end of one of its parts, such as a surname."""
        characters = split_words(name)
        if not any(is_unspaced(character) and character in self._texts for character in characters):
            return
        for start, end in self._find_occurrences(characters):
            if self._is_whole_name(start, end):
                yield NameSpan(start, end, is_whole_name=True)
        for part in map(split_words, name.split()):
            for length in range(1, len(part) + 1):
                for fragment in {part[:length], part[-length:]}:
                    for start, end in self._find_occurrences(fragment):
                        if self._is_name_part(start, end):
                            yield NameSpan(start, end, is_whole_name=False)

    def generate_unknown_spans(self) -> Iterator[tuple[int, int]]:
        """Yield each span that could be a name around a whole run of unknown characters, shortest first."""
        for length in range(MIN_PART_LENGTH, MAX_NAME_LENGTH + 1):
            for start in range(len(self._tokens) - length + 1):
                end = start + length
                has_whole_run = any(self.unknown_flags[start:end]) and not self._continues(start, end)
                if has_whole_run and all(map(self._may_be_in_name, range(start, end))):
                    yield start, end

    def _may_be_in_name(self, index: int) -> bool:
        """Return True for an unknown character, and for a Han character outside every longer word."""
        source = self._tokens[index].source
        is_han_character = len(source) == 1 and is_unspaced(source) and not is_kana(source)
        return self.unknown_flags[index] or (
            is_han_character and self._has_single_character(index, index + 1)
        )

    def _find_occurrences(self, characters: tuple[str, ...]) -> Iterator[tuple[int, int]]:
        for start in range(len(self._texts) - len(characters) + 1):
            if self._texts[start : start + len(characters)] == characters:
                yield start, start + len(characters)

    def _is_whole_name(self, start: int, end: int) -> bool:
        if end - start == 1:
            return (self.unknown_flags[start] or self._has_title_at(end)) and not self._continues(start, end)
        has_several_words = {start, end} < self._boundaries.intersection(range(start, end + 1))
        return has_several_words or self._has_single_character(start, end)

    def _is_name_part(self, start: int, end: int) -> bool:
        texts = self._texts[start:end]
        if not any(map(is_unspaced, texts)) or not {start, end} <= self._boundaries:
            return False
        if self._continues(start, end):
            return False
        if all(map(is_kana, texts)):
            return len(texts) >= MIN_KANA_PART_LENGTH and self._has_single_character(start, end)
        if self._has_title_at(end):
            return self._has_single_character(start, end)
        return len(texts) >= MIN_PART_LENGTH and any(self.unknown_flags[start:end])

    def _has_single_character(self, start: int, end: int) -> bool:
        """Return True if a token from `start` to `end` is not part of a longer known word."""
        return any({index, index + 1} <= self._boundaries for index in range(start, end))

    def _continues(self, start: int, end: int) -> bool:
        """Return True if the typed name is longer than the span: 田中花子 is not 田中太郎."""
        return any((*self.unknown_flags[max(start - 1, 0) : start], *self.unknown_flags[end : end + 1]))

    def _has_title_at(self, index: int) -> bool:
        return self._lexicon.suffixes.find_leading_key(self._tokens[index:]) == "person"
