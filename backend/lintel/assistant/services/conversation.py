from collections import Counter
from collections.abc import Sequence
from dataclasses import asdict, replace
from typing import Any

from lintel.assistant.answering.answer import Answer
from lintel.assistant.answering.dispatcher import CONVERSATIONAL_INTENTS, answer_understanding
from lintel.assistant.answering.handlers.guidance import list_suggestions
from lintel.assistant.choices import AssistantRole
from lintel.assistant.models import AssistantMessage
from lintel.assistant.understanding.directory import Directory
from lintel.assistant.understanding.lexicon import choose_language
from lintel.assistant.understanding.parser import understand_question
from lintel.assistant.understanding.query import Choice, Query, Understanding, decode_query
from lintel.assistant.understanding.tokens import split_words
from lintel.core.formatting import get_active_language
from lintel.portfolios.models import Membership

# The history keeps this many of an answer's records. The rest are read again on request.
STORED_RECORD_COUNT = 5


def ask_question(membership: Membership, *, text: str) -> AssistantMessage:
    """Store the question and its reply. The returned reply holds the whole first page of records."""
    previous_reply = AssistantMessage.objects.filter_by_membership(membership).order_by("id").last()
    previous_query = decode_query(previous_reply.query) if previous_reply and previous_reply.query else None
    understanding = _find_chosen_query(membership, text, previous_reply) or understand_question(
        text,
        choose_language(get_active_language()),
        Directory(membership),
        membership.portfolio.get_today(),
        previous_query,
    )
    answer = answer_understanding(membership, understanding)
    answer.choices = _number_equal_labels(answer.choices)

    question = _build_message(membership, AssistantRole.USER, Answer([text]))
    reply = _build_message(membership, AssistantRole.ASSISTANT, answer)
    if query := _get_continued_query(understanding, previous_query):
        reply.query = asdict(query)
    AssistantMessage.objects.bulk_create([question, reply])
    reply.content["records"] = list(map(vars, answer.records))
    return reply


def clear_history(membership: Membership) -> None:
    AssistantMessage.objects.filter_by_author(membership).delete()


def _find_chosen_query(membership: Membership, text: str, reply: AssistantMessage | None) -> Query | None:
    """Return the query of the suggestion, or of the choice in `reply`, that `text` names."""
    choices = []
    if reply:
        choices = list(map(Choice, reply.content["choices"], map(decode_query, reply.choice_queries)))
    for choice in (*choices, *list_suggestions(membership)):
        if choice.label == text:
            return choice.query
    if reply and reply.content["needs_clarification"] and (words := set(split_words(text))):
        matches = [choice for choice in choices if words.issubset(split_words(choice.label))]
        return matches[0].query if len(matches) == 1 else None
    return None


def _get_continued_query(understanding: Understanding, previous_query: Query | None) -> Query | None:
    """Return the query that the next follow-up refers to."""
    if not isinstance(understanding, Query):
        return None
    return previous_query if understanding.intent in CONVERSATIONAL_INTENTS else understanding


def _number_equal_labels(choices: Sequence[Choice]) -> list[Choice]:
    """Make the labels unique, since a choice is made by sending its label."""
    counts: Counter[str] = Counter()
    numbered_choices = []
    for choice in choices:
        counts[choice.label] += 1
        count = counts[choice.label]
        numbered_choices.append(replace(choice, label=f"{choice.label} ({count})") if count > 1 else choice)
    return numbered_choices


def _build_message(membership: Membership, role: AssistantRole, answer: Answer) -> AssistantMessage:
    assert membership.user_id is not None
    content: dict[str, Any] = {
        "body": answer.get_body(),
        "highlight": answer.highlight,
        "scope": answer.scope,
        "records": list(map(vars, answer.records[:STORED_RECORD_COUNT])),
        "record_count": answer.record_count,
        "figures": list(map(vars, answer.figures)),
        "chart": asdict(answer.chart) if answer.chart else None,
        "actions": list(map(vars, answer.actions)),
        "citations": list(map(vars, answer.citations)),
        "choices": [choice.label for choice in answer.choices],
        "needs_clarification": answer.needs_clarification,
        "has_legal_notice": answer.has_legal_notice,
    }
    return AssistantMessage(
        portfolio_id=membership.portfolio_id,
        user_id=membership.user_id,
        role=role,
        text=answer.get_text(),
        content=content,
        choice_queries=[asdict(choice.query) for choice in answer.choices],
        permissions=membership.permissions,
        property_ids=list(membership.permitted_property_ids) if membership.is_property_limited else None,
    )
