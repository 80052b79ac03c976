"""Search that ignores case and accents in any script.

A searchable model stores `normalize_text(...)` in a `search_text` column with a trigram index.
"""

import re
import unicodedata
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db.models import Func, Q, QuerySet, TextField, Value
from django.db.models.functions import StrIndex
from django.db.models.lookups import Exact
from django_filters import rest_framework as filters

TRIGRAM_LENGTH = 3
# Every substring of one or two characters: the characters, then the pairs at even and at odd offsets.
SHORT_SUBSTRINGS = Func(
    "search_text",
    template=(
        "(string_to_array(%(expressions)s, NULL)"
        r" || string_to_array(regexp_replace(%(expressions)s, '..', '\& ', 'g'), ' ')"
        r" || string_to_array(regexp_replace(substr(%(expressions)s, 2), '..', '\& ', 'g'), ' '))"
    ),
    output_field=ArrayField(TextField()),
)


def normalize_text(*parts: str) -> str:
    decomposed = unicodedata.normalize("NFKD", " ".join(parts).casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def build_sort_text(text: str) -> str:
    """Return a key that sorts the numbers inside `text` by value, so that 2A precedes 10A."""
    return re.sub(r"\d+", lambda match: match.group().zfill(8), normalize_text(text))


def build_search_index(name: str) -> GinIndex:
    return GinIndex(name=name, fields=["search_text"], opclasses=["gin_trgm_ops"])


def build_short_word_index(name: str) -> GinIndex:
    return GinIndex(SHORT_SUBSTRINGS, name=name)


def build_search_condition(query: str, *columns: str) -> Q:
    """Match rows in which every word of `query` occurs in one of the normalised `columns`."""
    condition = Q()
    for word in normalize_text(query).split():
        condition &= Q(*[(f"{column}__contains", word) for column in columns], _connector=Q.OR)
    return condition


class SearchFilter(filters.CharFilter):
    def __init__(self, *columns: str) -> None:
        self.columns = columns or ("search_text",)
        super().__init__(max_length=200)

    def filter(self, qs: QuerySet[Any], value: str | None) -> QuerySet[Any]:
        return qs.filter(build_search_condition(value or "", *self.columns))


class ShortWordSearchFilter(SearchFilter):
    """Also uses `build_short_word_index`, for words without a trigram, as most Chinese words are."""

    def filter(self, qs: QuerySet[Any], value: str | None) -> QuerySet[Any]:
        words = normalize_text(value or "").split()
        if not words or max(map(len, words)) >= TRIGRAM_LENGTH:
            return super().filter(qs, value)
        # This repeats the condition below, which is slow to evaluate in a scan. Unlike LIKE, it leaves the
        # planner's row estimate unchanged.
        qs = qs.filter(*(~Q(Exact(StrIndex("search_text", Value(word)), 0)) for word in words))
        qs = qs.alias(substrings=SHORT_SUBSTRINGS)
        return qs.filter(substrings__contains=words)
