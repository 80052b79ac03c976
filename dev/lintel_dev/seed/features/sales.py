"""A year of off-plan sales in the developer portfolio: one finished tower and one under construction."""

from datetime import date, timedelta
from decimal import Decimal
from functools import partial
from itertools import islice

from lintel.billing.calculations.late_fees import LateFeeRule
from lintel.billing.services.payments import PaymentDraft, record_payments
from lintel.properties.models import Property, Unit
from lintel.properties.services.properties import create_property
from lintel.properties.services.units import create_unit
from lintel.sales.calculations import StageDraft
from lintel.sales.models import Milestone, PaymentPlan
from lintel.sales.services.milestones import complete_milestone, create_milestone
from lintel.sales.services.plans import cancel_sale, create_plan, hand_over_unit
from lintel.sales.services.templates import create_template
from lintel.workflows.services.members import create_member
from lintel_dev.seed.logins import attach_login
from lintel_dev.seed.names import generate_names
from lintel_dev.seed.portfolios import SeedPortfolios
from lintel_dev.seed.timeline import Timeline

PAYMENT_INSTRUCTIONS = "Bank transfer to the Marina Towers escrow account\nIBAN AE07 0331 2345 6789 0123 456"
PRICE_PER_SQM = 10_000
BUYER_LOGIN_UNIT = "1204"
UNIT_LABELS = {
    "Tower A": ["301", "302", "303", "304"],
    "Tower B": ["1101", "1102", "1103", "1104", "1201", "1202", "1203", "1204"],
}
# The days from today to each tower's structure and completion milestones.
MILESTONE_OFFSETS = {"Tower A": (-250, -70), "Tower B": (-25, 210)}
# Per unit: the age of the sale in days, then the age and the percentage of the price of each payment.
SALES = {
    "301": (340, [(339, 10), (240, 40), (60, 50)]),
    "302": (320, [(319, 10), (240, 40), (60, 50)]),
    "303": (310, [(309, 10), (240, 40), (60, 35)]),
    "1101": (280, [(279, 10), (15, 40)]),
    "1102": (230, [(229, 10)]),
    "1103": (200, [(199, 10), (15, 40)]),
    "1201": (150, [(149, 10), (15, 55)]),
    BUYER_LOGIN_UNIT: (14, [(14, 10), (2, 25)]),
    "1202": (3, [(2, 10)]),
}
RESERVED_UNIT = "1202"
CANCELLED_UNIT = "1102"
HANDED_OVER_UNIT = "301"


def plan_events(portfolios: SeedPortfolios, timeline: Timeline) -> None:
    timeline.schedule_on(timeline.start_date, SalesHistory(portfolios, timeline).launch_project)


class SalesHistory:
    def __init__(self, portfolios: SeedPortfolios, timeline: Timeline) -> None:
        self.owner = portfolios.developer_owner
        self.timeline = timeline
        self.names = islice(generate_names(), 100, None)
        self.plans: dict[str, PaymentPlan] = {}

    def launch_project(self) -> None:
        for name, labels in UNIT_LABELS.items():
            property = create_property(
                self.owner,
                name=name,
                kind="residential",
                address_text="Marina Walk, Dubai",
                payment_instructions=PAYMENT_INSTRUCTIONS,
            )
            milestones = self._create_milestones(property)
            for label in labels:
                unit = create_unit(
                    self.owner,
                    property=property,
                    label=label,
                    floor=int(label[:-2]),
                    area_sqm=50 + 10 * int(label[-1]),
                )
                if label in SALES:
                    self.timeline.schedule_on(
                        self._get_date(SALES[label][0]), partial(self._sell_unit, unit, milestones)
                    )
        self.timeline.schedule_on(self._get_date(300), self._save_template)
        self.timeline.schedule_on(self._get_date(120), self._cancel_sale)
        self.timeline.schedule_on(
            self._get_date(45), lambda: hand_over_unit(self.owner, self.plans[HANDED_OVER_UNIT])
        )

    def _get_date(self, age_days: int) -> date:
        return self.timeline.today - timedelta(days=age_days)

    def _create_milestones(self, property: Property) -> list[Milestone]:
        milestones = []
        for name, offset in zip(("Topping out", "Completion"), MILESTONE_OFFSETS[property.name], strict=True):
            day = self._get_date(-offset)
            milestones.append(create_milestone(self.owner, property=property, name=name, expected_date=day))
            self.timeline.schedule_on(day, partial(complete_milestone, self.owner, milestones[-1]))
        return milestones

    def _sell_unit(self, unit: Unit, milestones: list[Milestone]) -> None:
        has_login = unit.label == BUYER_LOGIN_UNIT
        buyer = create_member(
            self.owner, display_name="Leila Haddad" if has_login else next(self.names), role="unit_owner"
        )
        if has_login:
            attach_login(buyer, "buyer")
        plan = self.plans[unit.label] = create_plan(
            self.owner,
            unit=unit,
            buyer_member=buyer,
            total_price=Decimal(unit.area_sqm or 0) * PRICE_PER_SQM,
            is_reservation=unit.label == RESERVED_UNIT,
            stages=[
                StageDraft(
                    name="Booking",
                    percent=Decimal(10),
                    due_date=unit.property.get_today() + timedelta(days=7),
                ),
                StageDraft(
                    name="Structure", percent=Decimal(40), milestone=milestones[0], days_after_milestone=14
                ),
                StageDraft(
                    name="Handover", percent=Decimal(50), milestone=milestones[1], days_after_milestone=14
                ),
            ],
            late_fee_rule=LateFeeRule(grace_days=10, type="flat", value=Decimal(500)),
        )
        for age_days, percent in SALES[unit.label][1]:
            draft = PaymentDraft(
                account=plan.billing_account,
                amount=plan.total_price * percent / 100,
                date=self._get_date(age_days),
                method="bank",
                reference=unit.get_full_label(),
            )
            self.timeline.schedule_on(draft.date, partial(record_payments, self.owner, [draft]), hour=11)

    def _save_template(self) -> None:
        create_template(self.owner, name="Off-plan 10/40/50", payment_plan=self.plans[HANDED_OVER_UNIT])

    def _cancel_sale(self) -> None:
        cancel_sale(
            self.owner, self.plans[CANCELLED_UNIT], kept_amount=Decimal(20_000), reason="Mortgage declined"
        )
