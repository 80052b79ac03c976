from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from typing import Any

from lintel.assistant.understanding.classifier import FOLLOW_UP, rank_labels
from lintel.assistant.understanding.directory import Directory, NamedRecord
from lintel.assistant.understanding.lexicon import Lexicon, load_lexicon
from lintel.assistant.understanding.names import PLACEHOLDERS, mark_names
from lintel.assistant.understanding.prefixes import split_prefixes
from lintel.assistant.understanding.query import (
    Choice,
    Clarification,
    Intent,
    Query,
    Ranking,
    Understanding,
    UnknownName,
)
from lintel.assistant.understanding.tokens import Token, find_value, tokenize_text
from lintel.assistant.understanding.unit_labels import mark_numbered_units, mark_units
from lintel.assistant.understanding.unknown_names import find_possible_name, mark_unknown_names
from lintel.assistant.understanding.values import mark_values

MAX_TOKEN_COUNT = 100
# The assistant asks unless the best score is this high, and this far ahead of the second.
MIN_SCORE = -0.35
MIN_SCORE_MARGIN = 0.3
MAX_INTENT_CHOICE_COUNT = 3
MAX_NAME_CHOICE_COUNT = 8
FUTURE_INTENTS = (Intent.UPCOMING_DUES, Intent.FORECAST, Intent.EXPIRING_LEASES)
# The key, in a language's `jurisdictions` table, of the places that have no regulation records.
UNRECORDED_PLACE = "unrecorded"
# Concepts that a later "they" or "their" in the same question refers to.
ANTECEDENTS = frozenset(
    {"WHO", "TENANT", "OWNER", "UNIT", "PROPERTY", "SALE", "REPAIR", "VENDOR", "LEASE", "DEVICE"}
)
NO_SUBJECT: dict[str, Any] = dict.fromkeys(PLACEHOLDERS)
# What a name on its own asks for when no question came before it.
DEFAULT_INTENTS = {
    "{person}": Intent.BALANCE,
    "{unit}": Intent.BALANCE,
    "{property}": Intent.PROPERTY_REPORT,
    "{place}": Intent.REGULATION,
    "{period}": Intent.PORTFOLIO_HEALTH,
}


def understand_question(
    text: str, language: str, directory: Directory, today: date, previous_query: Query | None = None
) -> Understanding:
    lexicon = load_lexicon(language)
    tokens = mark_placeholders(text, lexicon, directory)
    if not tokens:
        return Query(Intent.HELP)

    concepts = tuple(token.text for token in lexicon.mark_concepts(tokens) if token.text.isupper())
    ignored_text = find_possible_name(tokens, lexicon)
    queries = [
        replace(_build_query(label, tokens, concepts, today, previous_query), ignored_text=ignored_text)
        for label in _choose_labels(tokens, lexicon)
    ]
    if queries[0].intent in (Intent.OFF_TOPIC, Intent.HELP):
        return Query(queries[0].intent)

    for token in tokens:
        if token.text == "{place}" and token.value == UNRECORDED_PLACE:
            return UnknownName(token.source, queries[0].intent)

    mentions = _list_mentions(tokens)
    if (
        "OTHER_PROPERTY" in concepts
        and previous_query
        and "{property}" not in [token.text for token in tokens]
    ):
        mentions[""] = [
            record for record in directory.properties if record.id != previous_query.property_id
        ] or directory.properties
    return _resolve_mentions(queries, mentions, directory)


def mark_placeholders(text: str, lexicon: Lexicon, directory: Directory) -> list[Token]:
    # Braces are removed so that a typed "{person}" is not read as a placeholder.
    tokens = tokenize_text(text.replace("{", " "), capitals_mark_names=lexicon.capitals_mark_names)[
        :MAX_TOKEN_COUNT
    ]
    tokens = split_prefixes(tokens, lexicon, directory)
    tokens = mark_units(mark_names(tokens, lexicon, directory), lexicon, directory)
    tokens = mark_values(list(map(lexicon.correct_spelling, tokens)), lexicon)
    return mark_unknown_names(mark_numbered_units(tokens, directory), lexicon)


def _choose_labels(tokens: Sequence[Token], lexicon: Lexicon) -> list[str]:
    """Return the one certain label, or the few to offer."""
    scores = rank_labels(tokens, lexicon)
    best, second = scores[:2]
    is_certain = best.value - second.value >= MIN_SCORE_MARGIN and best.value >= MIN_SCORE
    if is_certain or {best.label, second.label} == {Intent.OFF_TOPIC, Intent.HELP}:
        return [best.label]
    labels = [
        score.label for score in scores if score.label not in (FOLLOW_UP, Intent.OFF_TOPIC, Intent.HELP)
    ]
    return labels[:MAX_INTENT_CHOICE_COUNT]


def _build_query(
    label: str, tokens: Sequence[Token], concepts: tuple[str, ...], today: date, previous_query: Query | None
) -> Query:
    query = _start_query(label, tokens, concepts, previous_query)
    inherited_concepts = [concept for concept in query.concepts if concept != "PRONOUN"]
    fields: dict[str, Any] = {"concepts": tuple(dict.fromkeys((*concepts, *inherited_concepts)))}
    for token in tokens:
        if token.text in ("{threshold}", "{limit}"):
            fields |= token.value
    if period := find_value(tokens, "{period}"):
        fields["start_date"], fields["end_date"] = period.resolve_dates(
            today, prefers_future=query.intent in FUTURE_INTENTS
        )
    if jurisdiction := find_value(tokens, "{place}"):
        fields["jurisdiction"] = jurisdiction
    if rankings := [Ranking[concept] for concept in concepts if concept in Ranking.names]:
        fields["ranking"] = rankings[0]
    return replace(query, **fields)


def _start_query(
    label: str, tokens: Sequence[Token], concepts: tuple[str, ...], previous_query: Query | None
) -> Query:
    """Return what the question takes over from `previous_query`."""
    words = {token.text for token in tokens}
    has_own_subject = "EVERYWHERE" in concepts or not words.isdisjoint(PLACEHOLDERS.values())
    if label == FOLLOW_UP:
        if previous_query is None:
            return Query(
                next((intent for word, intent in DEFAULT_INTENTS.items() if word in words), Intent.HELP)
            )
        return (
            replace(previous_query, jurisdiction=None, **NO_SUBJECT)
            if has_own_subject or "OTHER_PROPERTY" in concepts
            else previous_query
        )
    if previous_query and _refers_to_previous_subject(concepts) and not has_own_subject:
        return Query(label, **{field: getattr(previous_query, field) for field in NO_SUBJECT})
    return Query(label)


def _refers_to_previous_subject(concepts: tuple[str, ...]) -> bool:
    if "THEY" in concepts:
        return ANTECEDENTS.isdisjoint(concepts[: concepts.index("THEY")])
    return "PRONOUN" in concepts


def _list_mentions(tokens: Sequence[Token]) -> dict[str, list[NamedRecord]]:
    """Return the candidate records per typed name. A named property narrows the units."""
    property_ids = {record.id for record in find_value(tokens, "{property}") or []}
    return {
        token.source: [
            record
            for record in token.value
            if not (property_ids and record.property_id) or record.property_id in property_ids
        ]
        for token in tokens
        if token.text in PLACEHOLDERS.values()
    }


def _resolve_mentions(
    queries: Sequence[Query], mentions: dict[str, list[NamedRecord]], directory: Directory
) -> Understanding:
    for name, records in mentions.items():
        if not records:
            return UnknownName(name, queries[0].intent)

    certain_records = [records[0] for records in mentions.values() if len(records) == 1]
    fields: dict[str, Any] = {record.field: record.id for record in certain_records}
    names_several_subjects = len(fields) < len(set(certain_records))
    if names_several_subjects and queries[0].intent in (Intent.PROPERTY_RANKING, Intent.BENCHMARK):
        return queries[0]
    queries = [replace(query, **fields) for query in queries]

    candidates = {"": certain_records} if names_several_subjects else mentions
    for name, records in candidates.items():
        if len(records) > 1:
            return Clarification(
                _build_name_choices(queries[0], records[:MAX_NAME_CHOICE_COUNT], directory), name
            )
    if len(queries) > 1:
        return Clarification([Choice(str(Intent(query.intent).label), query) for query in queries])
    return queries[0]


def _build_name_choices(query: Query, records: Sequence[NamedRecord], directory: Directory) -> list[Choice]:
    choices = []
    for label, record in zip(directory.describe_records(records), records, strict=True):
        fields: dict[str, Any] = {record.field: record.id}
        choices.append(Choice(label, replace(query, **fields)))
    return choices
