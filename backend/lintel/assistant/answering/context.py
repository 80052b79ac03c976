from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date
from functools import cached_property
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Q
from django.utils.translation import gettext as _

from lintel.assistant.answering.answer import Action
from lintel.assistant.answering.formatting import join_details
from lintel.assistant.choices import AssistantActionType
from lintel.assistant.understanding.parser import MAX_NAME_CHOICE_COUNT
from lintel.assistant.understanding.periods import DateRange
from lintel.assistant.understanding.query import Choice, Query
from lintel.core.dates import add_months, get_month_range
from lintel.core.pagination import DEFAULT_PAGE_SIZE
from lintel.portfolios.models import Membership
from lintel.properties.models import Property, Unit

ValueT = TypeVar("ValueT")


@dataclass
class Context:
    """One query, the member who asks it, and the page of records to return."""

    membership: Membership
    query: Query
    offset: int = 0
    # False when only the records are read, so a handler may skip a query that only its text needs.
    needs_text: bool = True

    @cached_property
    def today(self) -> date:
        return self.membership.portfolio.get_today()

    @cached_property
    def unit(self) -> Unit | None:
        units = Unit.objects.filter_by_membership(self.membership).select_related("property")
        return units.get(id=self.query.unit_id) if self.query.unit_id else None

    @cached_property
    def property(self) -> Property | None:
        """The named property, or that of the named unit."""
        if self.query.property_id:
            return Property.objects.filter_by_membership(self.membership).get(id=self.query.property_id)
        return self.unit.property if self.unit else None

    @cached_property
    def person(self) -> Membership | None:
        people = Membership.objects.filter_by_membership(self.membership)
        return people.get(id=self.query.member_id) if self.query.member_id else None

    def has_concept(self, *concepts: str) -> bool:
        return any(concept in self.query.concepts for concept in concepts)

    def match_concepts(self, table: Mapping[str, ValueT]) -> list[ValueT]:
        """Return the distinct values of `table` whose concept is in the query, in the table's order."""
        return list(dict.fromkeys(value for concept, value in table.items() if self.has_concept(concept)))

    def has_payer(self) -> bool:
        return bool(self.query.unit_id or self.query.member_id)

    def get_scope(self) -> dict[str, UUID]:
        """Return the `scope` keyword arguments of the report selectors."""
        scope = {"property_id": self.query.property_id, "unit_id": self.query.unit_id}
        return {column: value for column, value in scope.items() if value}

    def build_subject_condition(self, *member_paths: str, unit_path: str = "unit_id") -> Q:
        """Match the rows of the named property and unit that have the named person at any `member_paths`."""
        lookups = {"property_id": self.query.property_id, unit_path: self.query.unit_id}
        condition = Q(*[lookup for lookup in lookups.items() if lookup[1]])
        if self.query.member_id:
            condition &= Q(*[(path, self.query.member_id) for path in member_paths], _connector=Q.OR)
        return condition

    def get_period(self) -> DateRange | None:
        start_date, end_date = self.query.start_date, self.query.end_date
        return (start_date, end_date) if start_date and end_date else None

    def get_noncurrent_period(self) -> DateRange | None:
        """Return the named period unless it includes today, when the present state answers for it."""
        period = self.get_period()
        return period if period and not period[0] <= self.today <= period[1] else None

    def get_period_or_month(self) -> DateRange:
        return self.get_period() or get_month_range(self.today)

    def get_period_or_year(self) -> DateRange:
        """Return the named period, or the twelve months that end with the current one."""
        start_date, end_date = get_month_range(self.today)
        return self.get_period() or (add_months(start_date, -11), end_date)

    def get_page(self) -> "slice[int, int, Any]":
        end = self.offset + DEFAULT_PAGE_SIZE
        return slice(self.offset, max(self.offset, min(end, self.query.row_limit or end)))

    def get_subject_name(self) -> str:
        location_name = self.property.name if self.property else ""
        name = join_details(
            self.person.display_name if self.person else "",
            self.unit.get_full_label() if self.unit else location_name,
        )
        return name or (
            _("Selected properties") if self.membership.is_property_limited else _("All properties")
        )

    def build_property_choices(self, properties: Sequence[Property]) -> list[Choice]:
        return [
            Choice(item.name, replace(self.query, property_id=item.id))
            for item in properties[:MAX_NAME_CHOICE_COUNT]
        ]

    def build_action(self, action_type: AssistantActionType, period: DateRange | None = None) -> Action:
        property_id = self.property.id if self.property else None
        start_date, end_date = period or (None, None)
        return Action(
            action_type, self.get_subject_name(), property_id, self.query.unit_id, start_date, end_date
        )
