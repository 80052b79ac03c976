"""A year of expenses in the rental portfolio, and a small property that it lets in pounds."""

from datetime import timedelta
from decimal import Decimal
from functools import partial
from random import Random

from lintel.billing.services.payments import PaymentDraft, record_payments
from lintel.billing.services.schedules import ScheduleDraft, create_schedules
from lintel.core.dates import add_months, generate_months
from lintel.ledger.services.expenses import record_expense, reverse_expense
from lintel.ledger.services.rates import add_exchange_rate
from lintel.ledger.tasks import repeat_portfolio_expenses
from lintel.portfolios.models import Membership
from lintel.properties.models import Property
from lintel.properties.services.properties import create_property
from lintel.properties.services.units import create_units, update_unit
from lintel.properties.unit_labels import UnitLabel
from lintel.workflows.services.members import create_member
from lintel_dev.seed.portfolios import SeedPortfolios
from lintel_dev.seed.timeline import Timeline

POUND_TENANCIES = {"1": ("Harriet Cole", 900), "2": ("Idris Bello", 950)}
# The property, days after the start of the history, category, amount, description and frequency.
EXPENSES = [
    ("Mill Court", 1, "loan_interest", 4350, "Mortgage interest", "monthly"),
    ("Mill Court", 2, "cleaning", 780, "Brightside Cleaning", "monthly"),
    ("Mill Court", 3, "facilities", 360, "Parking permits", "monthly"),
    ("Mill Court", 14, "insurance", 1840, "Buildings insurance", "quarterly"),
    ("Mill Court", 45, "utilities", 1265, "Electricity, common areas", "quarterly"),
    ("Quay House", 4, "management", 640, "Harbour estate charge", "monthly"),
    ("Market Row", 76, "property_tax", 2150, "Commercial rates", "quarterly"),
    ("Kings Mews", 5, "management", 185, "Letting agent", "monthly"),
    ("Quay House", 130, "maintenance", 3900, "Exterior painting", ""),
    ("Mill Court", 255, "maintenance", 5200, "Lift overhaul", ""),
    ("Mill Court", 320, "professional_fees", 1750, "Year-end accounts", ""),
]


def plan_events(portfolios: SeedPortfolios, timeline: Timeline) -> None:
    timeline.schedule_on(timeline.start_date - timedelta(days=4), partial(_plan_year, portfolios, timeline))


def _plan_year(portfolios: SeedPortfolios, timeline: Timeline) -> None:
    owner, random = portfolios.rental_owner, Random("accounts")
    properties = {unit.property.name: unit.property for unit in portfolios.rental_units.values()}
    properties["Kings Mews"] = _create_pound_property(owner, timeline)
    repeat_expenses = partial(repeat_portfolio_expenses, str(owner.portfolio_id))

    for month in generate_months(timeline.start_date, timeline.today):
        rate = Decimal(random.randrange(11400, 11900)) / 10000
        timeline.schedule_on(
            month, partial(add_exchange_rate, owner, currency="GBP", date=month, rate=rate), hour=0
        )
        timeline.schedule_on(month + timedelta(days=19), repeat_expenses)
    timeline.schedule_before_now(timedelta(hours=12), repeat_expenses)

    for property_name, day_count, category, amount, description, frequency in EXPENSES:
        day = timeline.start_date + timedelta(days=day_count)
        event = partial(
            record_expense,
            owner,
            property=properties[property_name],
            category=category,
            amount=Decimal(amount),
            date=day,
            description=description,
            frequency=frequency,
        )
        timeline.schedule_on(day, event)
    timeline.schedule_on(
        add_months(timeline.today, -1), partial(_record_exceptions, owner, properties["Quay House"])
    )


def _create_pound_property(owner: Membership, timeline: Timeline) -> Property:
    property = create_property(
        owner, name="Kings Mews", kind="residential", currency="GBP", address_text="7 Kings Mews, Belfast"
    )
    drafts = []
    for unit in create_units(owner, property, [UnitLabel(label, 0) for label in POUND_TENANCIES]):
        name, rent = POUND_TENANCIES[unit.label]
        email = f"{name.lower().replace(' ', '.')}@example.com"
        update_unit(
            owner, unit, tenant_member=create_member(owner, display_name=name, role="tenant", email=email)
        )
        drafts.append(
            ScheduleDraft(unit=unit, kind="rent", amount=Decimal(rent), start_date=timeline.start_date)
        )
    schedules = create_schedules(owner, drafts)
    for month in generate_months(timeline.start_date, timeline.today):
        payments = [
            PaymentDraft(account=schedule.billing_account, amount=schedule.amount, date=month, method="bank")
            for schedule in schedules
        ]
        timeline.schedule_on(month, partial(record_payments, owner, payments))
    return property


def _record_exceptions(owner: Membership, property: Property) -> None:
    """Record one expense whose rate is pending, and one that is reversed."""
    record = partial(record_expense, owner, property=property, date=property.get_today())
    record(category="other", amount=Decimal(129), currency="USD", description="Door entry software")
    duplicate = record(category="cleaning", amount=Decimal(240), description="Window cleaning")
    reverse_expense(owner, duplicate, "Covered by the estate charge")
