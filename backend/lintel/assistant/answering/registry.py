"""The handler of each intent, the permissions that it needs and the Query fields that it applies."""

from collections.abc import Callable
from dataclasses import dataclass

from lintel.assistant.answering.answer import Answer
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.handlers import (
    benchmarks,
    devices,
    dues,
    finances,
    guidance,
    payments,
    ranking,
    regulations,
    repairs,
    sales,
    summaries,
    units,
)
from lintel.assistant.understanding.query import Intent
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission

PROPERTY = frozenset({"property_id"})
LOCATION = PROPERTY | {"unit_id"}
SUBJECT = LOCATION | {"member_id"}
PLACE = frozenset({"jurisdiction"})
AMOUNT = frozenset({"amount_above", "amount_below"})
DAYS = frozenset({"days_above", "days_below"})

BILLING = (Permission.VIEW_BILLING,)
FINANCES = (Permission.VIEW_FINANCES,)
MAINTENANCE = (Permission.VIEW_MAINTENANCE,)
PROPERTIES = (Permission.VIEW_PROPERTIES,)


@dataclass(frozen=True)
class Handler:
    build_answer: Callable[[Context], Answer]
    # All are required. A handler that combines domains checks each further permission itself.
    permissions: tuple[Permission, ...] = ()
    # A period needs no entry: `Answer.period` says which one was applied.
    slots: frozenset[str] = frozenset()


HANDLERS: dict[str, Handler] = {
    Intent.OVERDUE_UNITS: Handler(dues.answer_overdue_units, BILLING, SUBJECT | AMOUNT | DAYS),
    Intent.BALANCE: Handler(dues.answer_balance, BILLING, SUBJECT),
    Intent.UPCOMING_DUES: Handler(dues.answer_upcoming_dues, BILLING, SUBJECT),
    Intent.DEPOSITS: Handler(dues.answer_deposits, BILLING, SUBJECT),
    Intent.LAST_PAYMENT: Handler(payments.answer_last_payment, BILLING, SUBJECT),
    Intent.PAID_UNITS: Handler(payments.answer_paid_units, BILLING, SUBJECT | AMOUNT),
    Intent.COLLECTIONS: Handler(payments.answer_collections, BILLING, LOCATION),
    Intent.FORECAST: Handler(payments.answer_forecast, BILLING, LOCATION),
    Intent.SALES_COLLECTIONS: Handler(sales.answer_sales_collections, BILLING, SUBJECT),
    Intent.INCOME: Handler(finances.answer_income, FINANCES, LOCATION),
    Intent.EXPENSES: Handler(finances.answer_expenses, FINANCES, LOCATION),
    Intent.PROFIT: Handler(finances.answer_profit, FINANCES, LOCATION),
    Intent.FUND_BALANCE: Handler(finances.answer_fund_balance, FINANCES, PROPERTY),
    Intent.RENT_AMOUNT: Handler(units.answer_rent_amount, BILLING, SUBJECT | AMOUNT),
    Intent.OCCUPANCY: Handler(units.answer_occupancy, PROPERTIES, PROPERTY),
    Intent.VACANCIES: Handler(units.answer_vacancies, PROPERTIES, PROPERTY),
    Intent.RESIDENTS: Handler(units.answer_residents, PROPERTIES, SUBJECT),
    Intent.EXPIRING_LEASES: Handler(units.answer_expiring_leases, (Permission.VIEW_LEASES,), SUBJECT),
    Intent.OPEN_REPAIRS: Handler(repairs.answer_open_repairs, MAINTENANCE, SUBJECT | DAYS),
    Intent.STALLED_REPAIRS: Handler(repairs.answer_stalled_repairs, MAINTENANCE, SUBJECT | DAYS),
    Intent.LATE_REPAIRS: Handler(repairs.answer_late_repairs, MAINTENANCE, SUBJECT | DAYS),
    Intent.VENDOR_SPEND: Handler(
        repairs.answer_vendor_spend, FINANCES + MAINTENANCE, PROPERTY | {"member_id"}
    ),
    Intent.DEVICE_STATUS: Handler(devices.answer_device_status, (Permission.VIEW_DEVICES,), PROPERTY),
    Intent.PROPERTY_RANKING: Handler(ranking.answer_property_ranking, PROPERTIES),
    Intent.PORTFOLIO_HEALTH: Handler(summaries.answer_portfolio_health),
    Intent.PROPERTY_REPORT: Handler(summaries.answer_property_report, FINANCES, PROPERTY),
    Intent.BENCHMARK: Handler(benchmarks.answer_benchmark, BILLING + PROPERTIES, LOCATION),
    Intent.REGULATION: Handler(regulations.answer_regulation, slots=LOCATION | PLACE),
    Intent.HELP: Handler(guidance.answer_help),
    Intent.OFF_TOPIC: Handler(guidance.answer_off_topic),
}

# The intent that answers the same question about a subject that the original handler cannot apply.
PROPERTY_INTENTS: dict[str, str] = {Intent.PORTFOLIO_HEALTH: Intent.PROPERTY_REPORT}
UNIT_INTENTS: dict[str, str] = dict.fromkeys([Intent.VACANCIES, Intent.OCCUPANCY], Intent.RESIDENTS)
RESIDENT_INTENTS: dict[str, str] = dict.fromkeys(
    [Intent.COLLECTIONS, Intent.VENDOR_SPEND], Intent.LAST_PAYMENT
)
VENDOR_INTENTS: dict[str, str] = dict.fromkeys(
    [Intent.EXPENSES, Intent.LAST_PAYMENT, Intent.BALANCE, Intent.RENT_AMOUNT], Intent.VENDOR_SPEND
)


def is_intent_permitted(membership: Membership, intent: str) -> bool:
    return all(map(membership.has_permission, HANDLERS[intent].permissions))
