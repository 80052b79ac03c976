"""A year of rent in the rental portfolio, and the billing job for every portfolio."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal
from functools import partial
from random import Random

from lintel.billing.calculations.late_fees import LateFeeRule
from lintel.billing.calculations.periods import generate_periods
from lintel.billing.models import ChargeSchedule, Invoice
from lintel.billing.services.corrections import adjust_invoice, waive_late_fee
from lintel.billing.services.jobs import run_billing
from lintel.billing.services.payments import PaymentDraft, record_payments, reverse_payment
from lintel.billing.services.schedule_changes import change_schedules
from lintel.billing.services.schedules import ScheduleDraft, create_schedules
from lintel.core.dates import add_months
from lintel.portfolios.models import Portfolio
from lintel.properties.models import Unit
from lintel_dev.seed.portfolios import SeedPortfolios
from lintel_dev.seed.timeline import Timeline

LATE_FEE_RULE = LateFeeRule(grace_days=5, type="percent", value=Decimal(5))
COMMERCIAL_TAX_PERCENT = Decimal(23)
# The job catches up, so a few runs a month give the same invoices and fees as hourly ones.
JOB_DAYS = (4, 18)

LEASED_UNITS = ("Quay House 3A", "Quay House 3B")
TWO_MONTHS_LATE_UNIT = "Mill Court 3B"
UNDERPAID_UNIT = "Mill Court 1A"
LATE_SHOP_UNIT = "Market Row S2"
PART_PAID_UNIT = "Mill Court 4B"
DUE_TODAY_UNITS = (PART_PAID_UNIT, "Mill Court 2D", "Mill Court 2A")
LATE_MONTH_UNITS = ("Mill Court 5A", "Mill Court 5B", "Mill Court 5D", "Quay House 1B", "Market Row S3")
CREDIT_UNIT = "Quay House 1A"
BOUNCED_CHEQUE_UNIT = "Mill Court 2C"
ADJUSTED_UNIT = "Mill Court 4A"
RENT_RISE_UNIT = "Quay House 2B"

PART_PAYMENT = Decimal(400)
GOODWILL_REDUCTION = Decimal(120)
RENTS = {
    TWO_MONTHS_LATE_UNIT: 1000,
    UNDERPAID_UNIT: 1000,
    PART_PAID_UNIT: 1000,
    "Mill Court 2D": 980,
    "Market Row S1": 2400,
    LATE_SHOP_UNIT: 1400,
    "Market Row S3": 1650,
}


def plan_events(portfolios: SeedPortfolios, timeline: Timeline) -> None:
    timeline.schedule_on(
        timeline.start_date - timedelta(days=5), RentHistory(portfolios, timeline).start_billing
    )
    for day_index in range((timeline.today - timeline.start_date).days):
        day = timeline.start_date + timedelta(days=day_index)
        if day.day in JOB_DAYS:
            timeline.schedule_on(day, run_all_billing, hour=20)
    timeline.schedule_before_now(timedelta(), run_all_billing)


def run_all_billing() -> None:
    for portfolio_id in Portfolio.objects.values_list("id", flat=True):
        run_billing(portfolio_id)


class RentHistory:
    def __init__(self, portfolios: SeedPortfolios, timeline: Timeline) -> None:
        self.owner = portfolios.rental_owner
        self.manager = portfolios.rental_members["manager"]
        self.units = portfolios.rental_units
        self.timeline = timeline
        self.random = Random("billing")
        # The latest month whose rent, due on day 1, is past its grace period.
        self.overdue_month = (timeline.today - timedelta(days=LATE_FEE_RULE.grace_days)).replace(day=1)
        self.previous_month = add_months(self.overdue_month, -1)
        self.correction_month = add_months(self.overdue_month, -3)

    def start_billing(self) -> None:
        units = {
            name: unit for name, unit in self.units.items() if unit.tenant_member and name not in LEASED_UNITS
        }
        schedules = create_schedules(
            self.owner, [self._build_rent(name, unit) for name, unit in units.items()]
        )
        daily_payments = defaultdict(list)
        for name, schedule in zip(units, schedules, strict=True):
            for draft in self._generate_payments(name, schedule):
                daily_payments[draft.date].append(draft)
        for day, drafts in daily_payments.items():
            self.timeline.schedule_on(day, partial(record_payments, self.manager, drafts))

        self.timeline.schedule_on(self.correction_month - timedelta(days=6), self._reduce_rent)
        self.timeline.schedule_on(self.correction_month + timedelta(days=7), self._reverse_cheque)
        self.timeline.schedule_on(self.previous_month + timedelta(days=9), self._waive_fee)
        self.timeline.schedule_on(self.timeline.today - timedelta(days=12), self._raise_rent)

    def _build_rent(self, name: str, unit: Unit) -> ScheduleDraft:
        day_of_period = 25 if name in LATE_MONTH_UNITS else 1
        if name in DUE_TODAY_UNITS:
            day_of_period = min(self.timeline.today.day, 28)
        return ScheduleDraft(
            unit=unit,
            kind="rent",
            amount=Decimal(RENTS.get(name) or self.random.randrange(900, 1400, 20)),
            start_date=self.timeline.start_date,
            day_of_period=day_of_period,
            tax_percent=COMMERCIAL_TAX_PERCENT if unit.property.kind == "commercial" else Decimal(0),
            late_fee_rule=LATE_FEE_RULE,
        )

    def _generate_payments(self, name: str, schedule: ChargeSchedule) -> Iterator[PaymentDraft]:
        rent = schedule.amount * (100 + schedule.tax_percent) / 100
        for period in generate_periods(
            schedule.get_recurrence(), schedule.first_due_date, self.timeline.today
        ):
            for delay_days, amount, method in self._list_transfers(name, period.start_date, rent):
                prefix = {"bank": "TRF-", "other": "Cheque "}.get(method)
                yield PaymentDraft(
                    account=schedule.billing_account,
                    amount=amount,
                    date=period.start_date + timedelta(days=delay_days),
                    method=method,
                    reference=f"{prefix}{self.random.randrange(10_000, 99_999)}" if prefix else "",
                )

    def _list_transfers(self, name: str, due_date: date, rent: Decimal) -> list[tuple[int, Decimal, str]]:
        """Return the delay in days, the amount and the method of each payment for one month's rent."""
        is_current_period = add_months(due_date, 1) > self.timeline.today
        if (name, due_date) in (
            (TWO_MONTHS_LATE_UNIT, self.previous_month),
            (UNDERPAID_UNIT, self.overdue_month),
        ):
            return [(2, PART_PAYMENT, "cash")]
        if name in (TWO_MONTHS_LATE_UNIT, UNDERPAID_UNIT, LATE_SHOP_UNIT) and due_date >= self.overdue_month:
            return []
        if name in DUE_TODAY_UNITS and is_current_period:
            return [(0, PART_PAYMENT, "card")] if name == PART_PAID_UNIT else []
        if name == CREDIT_UNIT and is_current_period:
            return [(0, 3 * rent, "bank")]
        if (name, due_date) == (BOUNCED_CHEQUE_UNIT, self.correction_month):
            return [(0, rent, "other"), (10, rent * (100 + LATE_FEE_RULE.value) / 100, "bank")]
        if (name, due_date) == (ADJUSTED_UNIT, self.correction_month):
            return [(0, rent - GOODWILL_REDUCTION, "bank")]
        return [(self.random.choice([0, 0, 0, 1, 2]), rent, "bank")]

    def _get_invoice(self, name: str, due_date: date) -> Invoice:
        return self.units[name].invoices.get(kind="rent", due_date=due_date)

    def _reduce_rent(self) -> None:
        invoice = self._get_invoice(ADJUSTED_UNIT, self.correction_month)
        adjust_invoice(
            self.owner, invoice=invoice, amount=-GOODWILL_REDUCTION, reason="No hot water for four days"
        )

    def _reverse_cheque(self) -> None:
        reverse_payment(
            self.manager, self.units[BOUNCED_CHEQUE_UNIT].payments.get(method="other"), "Bounced cheque"
        )

    def _waive_fee(self) -> None:
        waive_late_fee(self.owner, self._get_invoice(TWO_MONTHS_LATE_UNIT, self.previous_month))

    def _raise_rent(self) -> None:
        effective_date = add_months(self.timeline.today.replace(day=1), 2)
        schedules = self.units[RENT_RISE_UNIT].charge_schedules.filter(kind="rent", end_date=None)
        change_schedules(
            self.owner, {item: {"amount": item.amount + 30} for item in schedules}, effective_date
        )
