from dataclasses import replace
from datetime import date

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from lintel.assistant.answering.answer import Answer, Citation, build_clarification
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.formatting import join_details
from lintel.assistant.choices import AssistantActionType
from lintel.assistant.selectors.metrics import list_active_properties
from lintel.assistant.understanding.query import Choice
from lintel.core.formatting import format_date, get_active_language
from lintel.portfolios.roles import Permission
from lintel.regulations.choices import Jurisdiction, RegulationTopic
from lintel.regulations.selectors import Regulation, list_regulations

SUMMARY_LANGUAGE = "en"
# The first concept that the question contains selects the topic, since most topics involve a notice.
TOPICS = {
    "DEPOSIT": RegulationTopic.SECURITY_DEPOSIT,
    "ADVANCE": RegulationTopic.ADVANCE_PAYMENT,
    "LATE_FEE": RegulationTopic.LATE_FEE,
    "INCREASE": RegulationTopic.RENT_INCREASE,
    **dict.fromkeys(
        ["ENTRY", "REPAIR", "PLUMBING", "ELECTRICAL", "HEATING"], RegulationTopic.REPAIRS_AND_ENTRY
    ),
    **dict.fromkeys(["NOTICE", "EXPIRE"], RegulationTopic.TERMINATION_NOTICE),
    **dict.fromkeys(["LATE", "OVERDUE"], RegulationTopic.LATE_FEE),
}
TOPIC_NAMES = {
    RegulationTopic.SECURITY_DEPOSIT: gettext_lazy("Deposits"),
    RegulationTopic.ADVANCE_PAYMENT: gettext_lazy("Advance payments"),
    RegulationTopic.LATE_FEE: gettext_lazy("Late fees"),
    RegulationTopic.RENT_INCREASE: gettext_lazy("Rent increases"),
    RegulationTopic.REPAIRS_AND_ENTRY: gettext_lazy("Repairs and entry"),
    RegulationTopic.TERMINATION_NOTICE: gettext_lazy("Ending a tenancy"),
}


def answer_regulation(context: Context) -> Answer:
    jurisdictions = _list_jurisdictions(context)
    if len(jurisdictions) == 1:
        answer = _cite_regulations(context, jurisdictions[0])
    else:
        answer = _choose_jurisdiction(context, jurisdictions or list(Jurisdiction))
    answer.has_legal_notice = True
    return answer


def answer_unrecorded_place(name: str) -> Answer:
    return Answer([_("I have no record of the rules for {place}.").format(place=name)], has_legal_notice=True)


def _list_jurisdictions(context: Context) -> list[Jurisdiction]:
    if context.query.jurisdiction:
        codes = {context.query.jurisdiction}
    elif not context.membership.has_permission(Permission.VIEW_PROPERTIES):
        codes = set()
    elif context.property:
        codes = {context.property.jurisdiction}
    else:
        codes = set(list_active_properties(context.membership).values_list("jurisdiction", flat=True))
    return [jurisdiction for jurisdiction in Jurisdiction if jurisdiction in codes]


def _choose_jurisdiction(context: Context, jurisdictions: list[Jurisdiction]) -> Answer:
    answer = build_clarification(
        _("Which place do you mean? I have records for these."),
        [Choice(str(item.label), replace(context.query, jurisdiction=item)) for item in jurisdictions],
    )
    if context.property and context.membership.has_permission(Permission.MANAGE_PROPERTIES):
        answer.sentences.insert(0, _("{name} has no local rules set.").format(name=context.property.name))
        answer.actions.append(context.build_action(AssistantActionType.EDIT_PROPERTY))
    return answer


def _cite_regulations(context: Context, jurisdiction: Jurisdiction) -> Answer:
    topic = next(iter(context.match_concepts(TOPICS)), None)
    regulations = [
        item for item in list_regulations(jurisdiction, context.today) if topic in (None, item.topic)
    ]
    if not regulations:
        summary = _("I have no record on this subject for {place}.")
    elif topic:
        summary = _("This is the rule that I have on record for homes in {place}.")
    else:
        summary = _("These are all the rules that I have on record for homes in {place}.")
    needs_language_note = regulations and get_active_language() != SUMMARY_LANGUAGE
    return Answer(
        [
            summary.format(place=jurisdiction.label),
            _("The summaries are only in English.") if needs_language_note else "",
        ],
        str(jurisdiction.label),
        citations=list(map(_build_citation, regulations)),
        scope=join_details(str(jurisdiction.label), str(TOPIC_NAMES[topic]) if topic else ""),
    )


def _build_citation(regulation: Regulation) -> Citation:
    source_date = _("Undated source")
    if regulation.source_date:
        source_date = _("Source dated {date}").format(
            date=format_date(date.fromisoformat(regulation.source_date))
        )
    return Citation(
        str(TOPIC_NAMES[RegulationTopic(regulation.topic)]),
        regulation.summary,
        join_details(regulation.legal_citation, source_date),
        regulation.source,
    )
