from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import models
from django.utils.translation import gettext_lazy as _


class Intent(models.TextChoices):
    """What a question asks for. The label is offered as a choice when the intent is uncertain."""

    OVERDUE_UNITS = "overdue_units", _("Overdue units")
    BALANCE = "balance", _("Balance owed")
    LAST_PAYMENT = "last_payment", _("Latest payments")
    PAID_UNITS = "paid_units", _("Who has paid")
    COLLECTIONS = "collections", _("Collections")
    UPCOMING_DUES = "upcoming_dues", _("What is due next")
    FORECAST = "forecast", _("Forecast")
    RENT_AMOUNT = "rent_amount", _("Rent amounts")
    INCOME = "income", _("Income")
    EXPENSES = "expenses", _("Expenses")
    PROFIT = "profit", _("Profit")
    PROPERTY_RANKING = "property_ranking", _("Best and worst properties")
    OCCUPANCY = "occupancy", _("Occupancy")
    VACANCIES = "vacancies", _("Vacant units")
    RESIDENTS = "residents", _("Who lives where")
    EXPIRING_LEASES = "expiring_leases", _("Leases ending soon")
    DEPOSITS = "deposits", _("Deposits held")
    OPEN_REPAIRS = "open_repairs", _("Open repairs")
    STALLED_REPAIRS = "stalled_repairs", _("Stalled repairs")
    LATE_REPAIRS = "late_repairs", _("Late repairs")
    VENDOR_SPEND = "vendor_spend", _("Spending by vendor")
    FUND_BALANCE = "fund_balance", _("Sinking fund balance")
    SALES_COLLECTIONS = "sales_collections", _("Sales collections")
    DEVICE_STATUS = "device_status", _("Device status")
    PORTFOLIO_HEALTH = "portfolio_health", _("Portfolio summary")
    PROPERTY_REPORT = "property_report", _("Property report")
    BENCHMARK = "benchmark", _("Benchmarks")
    REGULATION = "regulation", _("Local rules")
    HELP = "help", _("What I can answer")
    OFF_TOPIC = "off_topic", _("Something else")


class Ranking(models.TextChoices):
    """Best and worst depend on the metric; highest and lowest do not."""

    BEST = "best"
    WORST = "worst"
    HIGHEST = "highest"
    LOWEST = "lowest"


@dataclass(frozen=True)
class Query:
    intent: str
    property_id: UUID | None = None
    unit_id: UUID | None = None
    member_id: UUID | None = None
    jurisdiction: str | None = None
    start_date: date | None = None
    end_date: date | None = None
    # Exclusive bounds, as in "owes more than 500" and "over 30 days late".
    amount_above: Decimal | None = None
    amount_below: Decimal | None = None
    days_above: int | None = None
    days_below: int | None = None
    ranking: str | None = None
    row_limit: int | None = None
    # The lexicon's concepts in the question, such as TANK or NOTICE, with which a handler narrows its answer.
    concepts: tuple[str, ...] = ()
    # Part of the question that may be a name but matches no record. The answer says that it ignores it.
    ignored_text: str = ""

    def has_threshold(self) -> bool:
        bounds = (self.amount_above, self.amount_below, self.days_above, self.days_below)
        return any(bound is not None for bound in bounds)


_FIELD_DECODERS: dict[str, Callable[[Any], Any]] = {
    **dict.fromkeys(["property_id", "unit_id", "member_id"], UUID),
    **dict.fromkeys(["start_date", "end_date"], date.fromisoformat),
    **dict.fromkeys(["amount_above", "amount_below"], Decimal),
    "concepts": tuple,
}


def decode_query(fields: Any) -> Query:
    """Rebuild a Query from the JSON form of its fields."""
    decoded_fields = {
        name: decode_value(fields[name])
        for name, decode_value in _FIELD_DECODERS.items()
        if fields[name] is not None
    }
    return Query(**(fields | decoded_fields))


@dataclass(frozen=True)
class Choice:
    label: str
    query: Query


@dataclass(frozen=True)
class Clarification:
    """The question has several readings. `name` is the ambiguous name, or empty for an uncertain intent."""

    choices: list[Choice]
    name: str = ""


@dataclass(frozen=True)
class UnknownName:
    """The question names something that is not among the member's records."""

    name: str
    intent: str


Understanding = Query | Clarification | UnknownName
