"""Checks permissions, runs the handler, and states what the answer does and does not cover."""

from dataclasses import replace
from typing import Any

from django.core.exceptions import ObjectDoesNotExist
from django.utils.translation import gettext as _

from lintel.assistant.answering import registry
from lintel.assistant.answering.answer import Answer, build_clarification, build_refusal
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.handlers.guidance import build_suggesting_answer
from lintel.assistant.answering.handlers.regulations import answer_unrecorded_place
from lintel.assistant.answering.scope import describe_pending_rates, describe_scope, list_caveats
from lintel.assistant.selectors.metrics import list_active_properties, list_active_units
from lintel.assistant.understanding.parser import MAX_NAME_CHOICE_COUNT, NO_SUBJECT
from lintel.assistant.understanding.query import Choice, Clarification, Intent, Understanding, UnknownName
from lintel.core.dates import MIN_DATE, add_months
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission, Role
from lintel.regulations.choices import Jurisdiction
from lintel.reports.serializers.common import MAX_FORECAST_YEARS

CONVERSATIONAL_INTENTS = (Intent.HELP, Intent.OFF_TOPIC)


def answer_understanding(membership: Membership, understanding: Understanding) -> Answer:
    if isinstance(understanding, UnknownName):
        return _answer_unknown_name(membership, understanding)
    if isinstance(understanding, Clarification):
        return _answer_clarification(membership, understanding)
    context = Context(membership, understanding)
    if _has_unresolved_pronoun(context):
        return build_clarification(_("Which person, unit or property do you mean?"), [])
    return answer_query(context)


def answer_query(context: Context) -> Answer:
    try:
        context.get_subject_name()
    except ObjectDoesNotExist:
        # A follow-up or a choice can refer to a record that has been deleted since.
        return Answer([_("That record no longer exists.")])
    if not registry.is_intent_permitted(context.membership, context.query.intent):
        return build_refusal()
    context.query = replace(context.query, intent=_choose_intent(context), **_clamp_period(context))
    if not registry.is_intent_permitted(context.membership, context.query.intent):
        return build_refusal()

    handler = registry.HANDLERS[context.query.intent]
    if any(getattr(context.query, slot) for slot in (registry.SUBJECT | registry.PLACE) - handler.slots):
        return _offer_wider_subjects(context, handler)
    answer = handler.build_answer(context)
    answer.record_count = min(answer.record_count, context.query.row_limit or answer.record_count)
    if not (answer.scope or answer.needs_clarification or context.query.intent in CONVERSATIONAL_INTENTS):
        answer.sentences = [
            *list_caveats(context, handler, answer),
            *answer.sentences,
            describe_pending_rates(answer.rate_pending_count),
        ]
        answer.scope = describe_scope(context, handler, answer)
    return answer


def _has_unresolved_pronoun(context: Context) -> bool:
    has_subject = context.has_payer() or context.query.property_id
    # In a question about rules, "he" is any tenant.
    return context.has_concept("PRONOUN") and not has_subject and context.query.intent != Intent.REGULATION


def _answer_unknown_name(membership: Membership, unknown_name: UnknownName) -> Answer:
    if not registry.is_intent_permitted(membership, unknown_name.intent):
        return build_refusal()
    if unknown_name.intent == Intent.REGULATION:
        return answer_unrecorded_place(unknown_name.name)
    sentence = _("I could not find “{name}” among your properties, units and people.")
    return build_suggesting_answer(membership, sentence.format(name=unknown_name.name))


def _answer_clarification(membership: Membership, clarification: Clarification) -> Answer:
    choices = [
        choice
        for choice in clarification.choices
        if registry.is_intent_permitted(membership, choice.query.intent)
    ]
    if not choices:
        return build_refusal()
    if clarification.name:
        return build_clarification(_("Which “{name}” do you mean?").format(name=clarification.name), choices)
    return build_clarification(_("I am not sure what you mean. Is it one of these?"), choices)


def _choose_intent(context: Context) -> str:
    intents: dict[str, str] = {}
    if context.person:
        intents = registry.VENDOR_INTENTS if context.person.role == Role.VENDOR else registry.RESIDENT_INTENTS
    elif context.unit:
        intents = registry.UNIT_INTENTS
    elif context.property:
        intents = registry.PROPERTY_INTENTS
    return intents.get(context.query.intent, context.query.intent)


def _clamp_period(context: Context) -> dict[str, Any]:
    """Return the Query fields that keep the period within the range that the reports accept."""
    last_date = add_months(context.today, MAX_FORECAST_YEARS * 12)
    dates = [min(max(day, MIN_DATE), last_date) for day in context.get_period() or ()]
    return dict(zip(("start_date", "end_date"), dates, strict=False))


def _offer_wider_subjects(context: Context, handler: registry.Handler) -> Answer:
    """Ask before answering for more than the named subject, which `handler` cannot apply."""
    membership, query = context.membership, context.query
    subjects: list[dict[str, Any]] = []
    if membership.has_permission(Permission.VIEW_PROPERTIES) and context.has_payer():
        condition = context.build_subject_condition("tenant_member", "owner_member", unit_path="id")
        units = list_active_units(membership).filter(condition).order_by("id")[:MAX_NAME_CHOICE_COUNT]
        subjects = [{"unit_id": unit.id} for unit in units] + [
            {"property_id": unit.property_id} for unit in units
        ]
    elif membership.has_permission(Permission.VIEW_PROPERTIES) and query.jurisdiction:
        properties = list_active_properties(membership).filter(jurisdiction=query.jurisdiction)
        subjects = [{"property_id": property.id} for property in properties[:MAX_NAME_CHOICE_COUNT]]

    place = query.jurisdiction if "jurisdiction" in handler.slots else None
    queries = dict.fromkeys(
        replace(query, jurisdiction=place, **(NO_SUBJECT | subject))
        for subject in [*subjects, {}]
        if handler.slots.issuperset(subject)
    )
    name = (
        Jurisdiction(query.jurisdiction).label
        if query.jurisdiction and not place
        else context.get_subject_name()
    )
    return build_clarification(
        _("I cannot answer that for {name} alone. Shall I answer for one of these?").format(name=name),
        [Choice(Context(membership, item).get_subject_name(), item) for item in queries],
    )
