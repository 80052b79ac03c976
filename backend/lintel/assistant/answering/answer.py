from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from django.utils.translation import gettext as _

from lintel.assistant.choices import AssistantActionType, AssistantChartColor, AssistantChartType
from lintel.assistant.understanding.periods import DateRange
from lintel.assistant.understanding.query import Choice


@dataclass(frozen=True)
class RecordCard:
    type: str
    id: UUID
    title: str
    subtitle: str = ""
    value: str = ""
    unit_label: str = ""
    # Set when the card stands for all open alerts of this type.
    alert_type: str | None = None


@dataclass(frozen=True)
class Figure:
    name: str
    value: str


@dataclass(frozen=True)
class Series:
    name: str
    color: AssistantChartColor
    values: list[float]
    total: str


@dataclass(frozen=True)
class Chart:
    type: AssistantChartType
    series: list[Series]
    months: list[date] = field(default_factory=list)


@dataclass(frozen=True)
class Action:
    type: AssistantActionType
    subject: str
    property: UUID | None
    unit: UUID | None
    start_date: date | None
    end_date: date | None


@dataclass(frozen=True)
class Citation:
    title: str
    summary: str
    # The legal citation and the date of its source.
    reference: str
    url: str


@dataclass
class Answer:
    # Empty strings are left out, so that a conditional sentence can be written inline.
    sentences: list[str]
    # The main figure, as it appears in `sentences`.
    highlight: str = ""
    # One page of `record_count` records.
    records: list[RecordCard] = field(default_factory=list)
    record_count: int = 0
    figures: list[Figure] = field(default_factory=list)
    chart: Chart | None = None
    actions: list[Action] = field(default_factory=list)
    citations: list[Citation] = field(default_factory=list)
    choices: list[Choice] = field(default_factory=list)
    needs_clarification: bool = False
    has_legal_notice: bool = False
    # The period that the figures cover, or None for the present state.
    period: DateRange | None = None
    # The names of the filters that the handler derived from `Query.concepts`.
    filter_names: list[str] = field(default_factory=list)
    rate_pending_count: int = 0
    # The subject, period and filters in words. Set by `answer_query`.
    scope: str = ""

    def get_body(self) -> str:
        return " ".join(filter(None, self.sentences))

    def get_text(self) -> str:
        """Return everything but the records and the chart as plain text."""
        lines = [
            self.get_body(),
            *(f"{figure.name}: {figure.value}" for figure in self.figures),
            *(f"{item.title}: {item.summary} ({item.reference})" for item in self.citations),
            _("This is not legal advice.") if self.has_legal_notice else "",
            self.scope,
        ]
        return "\n".join(filter(None, lines))


def build_refusal() -> Answer:
    return Answer([_("Your permissions do not include this. The portfolio's owner can change them.")])


def build_clarification(question: str, choices: list[Choice]) -> Answer:
    return Answer([question], choices=choices, needs_clarification=True)
