"""Finds a sheet's header row, and the field that each heading names."""

import hashlib
import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import zip_longest
from typing import NamedTuple

from django_stubs_ext import StrOrPromise

from lintel.core.tabular.dates import parse_date
from lintel.core.tabular.files import Cell, Row, format_cell
from lintel.core.tabular.numbers import find_currency_code, parse_number
from lintel.core.tabular.vocabulary import CJK_CHARACTERS, build_vocabulary, compact_text, split_words

MAX_TITLE_ROW_COUNT = 40
MAX_HEADING_LENGTH = 80
PARTICLES = build_vocabulary("of, the, s, de, du, d, l, la, le, en, del, da, do, em, di, dell, della")
BRACKETS_PATTERN = re.compile(r"[(\[（].*?[)\]）]")
CJK_PATTERN = re.compile(f"[{CJK_CHARACTERS}]")

# The columns of each field, as headings or zero-based indexes. An empty list turns recognition off.
ColumnMapping = Mapping[str, Sequence[str | int]]


@dataclass(frozen=True)
class Field:
    name: str
    label: StrOrPromise
    # Comma-separated. When several columns match, the earlier heading wins.
    headings: str
    # Whether a heading also matches when it has further words.
    matches_partially: bool = False
    # Whether every matching column is taken, such as "Memo 1" and "Memo 2".
    is_repeatable: bool = False


class HeadingMatch(NamedTuple):
    # Lower is better.
    rank: tuple[int, int]
    field: Field


@dataclass(frozen=True)
class Schema:
    fields: Sequence[Field]
    # A header row names at least one of these fields.
    key_fields: frozenset[str]
    # Comma-separated words that rule out a partial match, as "type" does in "Unit type".
    excluded_words: str

    @cached_property
    def phrases(self) -> list[tuple[list[str], Field]]:
        return [
            (_split_heading(heading), field) for field in self.fields for heading in field.headings.split(",")
        ]

    @cached_property
    def exact_matches(self) -> dict[str, HeadingMatch]:
        return {
            "".join(words): HeadingMatch((0, index), field)
            for index, (words, field) in enumerate(self.phrases)
        }

    @cached_property
    def partial_matches(self) -> dict[str, HeadingMatch]:
        return {
            _build_search_term(words): HeadingMatch((1, index), field)
            for index, (words, field) in enumerate(self.phrases)
            if field.matches_partially and words not in (["in"], ["out"])
        }

    @cached_property
    def excluded_terms(self) -> list[str]:
        return [_build_search_term(_split_heading(word)) for word in self.excluded_words.split(",")]

    def match_heading(self, heading: str) -> HeadingMatch | None:
        bare_heading = BRACKETS_PATTERN.sub(" ", heading).upper()
        unit_pattern = rf"(\bIN )?({find_currency_code(bare_heading) or '[€$£]'})|\bIN (?=M²|M2|QM)"
        bare_key = "".join(_split_heading(re.sub(unit_pattern, "", bare_heading)))
        words = _split_heading(heading)
        if match := self.exact_matches.get("".join(words)) or self.exact_matches.get(bare_key):
            return match
        if (match := self.exact_matches.get(bare_key.rstrip("0123456789"))) and match.field.is_repeatable:
            return match
        text = f" {' '.join(words)} "
        terms = [term for term in self.partial_matches if term in text]
        if not terms or re.search(r"\d", text) or any(term in text for term in self.excluded_terms):
            return None
        return min((self.partial_matches[term] for term in terms), key=lambda match: match.rank)

    def map_columns(self, headings: Sequence[str], mapping: ColumnMapping) -> dict[str, list[int]]:
        """Return the column indexes of each field: those of `mapping`, and then the recognised ones."""
        columns = {
            name: indexes
            for name, references in mapping.items()
            if (indexes := [index for reference in references for index in find_column(headings, reference)])
        }
        mapped_indexes = {index for indexes in columns.values() for index in indexes}
        # The template's headings are the labels, in the active language.
        labels = {
            str(field.label): HeadingMatch((0, -1), field)
            for field in self.fields
            if not field.matches_partially
        }
        matches = {
            index: match
            for index, heading in enumerate(headings)
            if heading
            and index not in mapped_indexes
            and (match := self.match_heading(heading) or labels.get(heading))
        }
        for index, (_rank, field) in sorted(matches.items(), key=lambda item: item[1].rank):
            if field.name not in mapping and (field.is_repeatable or field.name not in columns):
                columns.setdefault(field.name, []).append(index)
        return {name: sorted(indexes) for name, indexes in columns.items()}


class Header(NamedTuple):
    # The number of recognised fields, and of text cells. The highest score marks the header.
    score: tuple[int, int]
    # Blank for a file without a header row.
    headings: list[str]
    first_data_index: int

    def calculate_digest(self) -> str:
        """Return a value that is equal for files with the same layout."""
        return hashlib.sha256("|".join(map(compact_text, self.headings)).encode()).hexdigest()


def find_column(headings: Sequence[str], reference: str | int) -> list[int]:
    """Return the index that `reference` names in a list, which is empty if there is no such column."""
    if isinstance(reference, int):
        return [reference] if 0 <= reference < len(headings) else []
    key = compact_text(reference)
    return [index for index, heading in enumerate(headings) if heading and compact_text(heading) == key][:1]


def find_header(rows: Sequence[Row], schema: Schema, mapping: ColumnMapping) -> Header:
    header = max(_generate_candidates(rows, schema, mapping), key=lambda candidate: candidate.score)
    if header.score[0] == 0 and any(map(_is_value, rows[header.first_data_index - 1].cells)):
        return Header((0, 0), [""] * max(len(row.cells) for row in rows), 0)
    return header


def _generate_candidates(rows: Sequence[Row], schema: Schema, mapping: ColumnMapping) -> Iterator[Header]:
    # An index fits any row, so only mapped headings help to find the header.
    named_mapping = {
        name: references
        for name, references in mapping.items()
        if any(isinstance(item, str) for item in references)
    }

    def build_header(cells: Sequence[Cell], first_data_index: int) -> Header:
        headings = [format_cell(cell)[:MAX_HEADING_LENGTH] for cell in cells]
        texts = ["" if _is_value(heading) else heading for heading in headings]
        columns = schema.map_columns(texts, named_mapping)
        # A data row can hold a word such as "Deposit", so a row with values needs more evidence.
        is_header = not schema.key_fields.isdisjoint(columns) and (texts == headings or len(columns) >= 3)
        return Header((len(columns) if is_header else 0, sum(map(bool, texts))), headings, first_data_index)

    for index, row in enumerate(rows[: MAX_TITLE_ROW_COUNT + 1]):
        header = build_header(row.cells, index + 1)
        yield header
        next_cells = rows[index + 1].cells if index + 1 < len(rows) else []
        if header.score[0] and next_cells[:1] == [""] and not any(map(_is_value, next_cells)):
            # Reports wrap headings over two rows: "Market" above "Rent".
            pairs = zip_longest(row.cells, next_cells, fillvalue="")
            wrapped_header = build_header([f"{upper} {lower}".strip() for upper, lower in pairs], index + 2)
            if wrapped_header.score[0] > header.score[0]:
                yield wrapped_header


def _is_value(cell: Cell) -> bool:
    return bool(re.search(r"\d", format_cell(cell)) and (parse_number(cell) or parse_date(cell)))


def _split_heading(heading: str) -> list[str]:
    # German exports write "Währung" or "Waehrung".
    return [re.sub("(?<=[aou])e", "", word) for word in split_words(heading) if word not in PARTICLES]


def _build_search_term(words: Sequence[str]) -> str:
    """Pad a phrase so that it matches whole words, unless its script has no spaces."""
    phrase = " ".join(words)
    return phrase if CJK_PATTERN.search(phrase) else f" {phrase} "
