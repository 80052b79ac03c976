"""Turns a yearly budget into charge schedules."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from django.db import transaction
from django.db.models import F
from django.utils.translation import gettext as _

from lintel.associations import texts
from lintel.associations.calculations import calculate_instalments, list_weights
from lintel.associations.models import Budget, BudgetShare
from lintel.billing.calculations.late_fees import LateFeeRule
from lintel.billing.choices import ChargeKind
from lintel.billing.models import ChargeSchedule
from lintel.billing.services.locks import lock_units
from lintel.billing.services.schedule_changes import change_schedules, end_schedules
from lintel.billing.services.schedules import ScheduleDraft, create_schedules
from lintel.core.bulk import insert_instances
from lintel.core.dates import MONTHS_PER_PERIOD, ONE_DAY, add_months
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_date
from lintel.core.models import RecordType
from lintel.core.money import Money, split_amount, validate_precision
from lintel.core.records import RecordReference
from lintel.core.stored_text import StoredText
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property

# The column of Budget and BudgetShare that holds each kind's amount.
AMOUNT_FIELDS = {ChargeKind.SERVICE: "operating_amount", ChargeKind.SINKING: "sinking_amount"}


@dataclass(frozen=True)
class BudgetPreview:
    """An unsaved budget and its split."""

    budget: Budget
    shares: list[BudgetShare]
    due_dates: list[date]
    # By amount field, each unit's last instalment, in the order of `shares`.
    last_amounts: dict[str, list[Decimal]]

    def count_past_instalments(self) -> int:
        today = self.budget.property.get_today()
        return sum(due_date < today for due_date in self.due_dates)


def preview_budget(*, property: Property, start_date: date, **fields: Any) -> BudgetPreview:
    budget = Budget(
        portfolio_id=property.portfolio_id,
        property=property,
        currency=property.currency,
        start_date=start_date,
        end_date=add_months(start_date, 12) - ONE_DAY,
        **fields,
    )
    if not (budget.operating_amount or budget.sinking_amount):
        raise InvalidInputError("operating_amount", "zero_amount", _("The amount cannot be zero."))
    _require_no_overlap(budget)
    units = list(property.units.order_by("sort_text", "id"))
    weights = list_weights(units, budget.method)
    shares = [
        BudgetShare(budget=budget, unit=unit, weight=weight)
        for unit, weight in zip(units, weights, strict=True)
    ]
    due_dates = [add_months(start_date, index) for index in range(0, 12, MONTHS_PER_PERIOD[budget.frequency])]
    last_amounts = {}
    for field in AMOUNT_FIELDS.values():
        amounts, last_amounts[field] = _split_instalments(budget, field, weights, len(due_dates))
        for share, amount in zip(shares, amounts, strict=True):
            setattr(share, field, amount)
    return BudgetPreview(budget, shares, due_dates, last_amounts)


@transaction.atomic
def create_budget(
    actor: Membership, *, property: Property, late_fee_rule: LateFeeRule | None = None, **fields: Any
) -> Budget:
    _lock_budgets(property)
    preview = preview_budget(property=property, **fields)
    budget = preview.budget
    drafts, last_amounts = [], []
    for kind, field in AMOUNT_FIELDS.items():
        for share, last_amount in zip(preview.shares, preview.last_amounts[field], strict=True):
            if last_amount:
                last_amounts.append(last_amount)
                drafts.append(
                    ScheduleDraft(
                        unit=share.unit,
                        kind=kind,
                        amount=getattr(share, field),
                        frequency=budget.frequency,
                        start_date=budget.start_date,
                        day_of_period=budget.start_date.day,
                        end_date=budget.end_date,
                        late_fee_rule=late_fee_rule,
                        waive_past_fees=True,
                        currency=budget.currency,
                    )
                )
    schedules = create_schedules(actor, drafts)
    rounding_changes = {
        schedule: {"amount": amount}
        for schedule, amount in zip(schedules, last_amounts, strict=True)
        if amount != schedule.amount
    }
    if rounding_changes:
        change_schedules(actor, rounding_changes, preview.due_dates[-1])

    budget.save()
    budget.schedules.add(*schedules)
    insert_instances(preview.shares)
    amount = Money(budget.operating_amount + budget.sinking_amount, budget.currency)
    _log_budget(actor, budget, texts.BUDGET_CREATED.bind_parameters(amount=amount, name=property.name))
    return budget


@transaction.atomic
def end_budget(actor: Membership, budget: Budget, end_date: date) -> None:
    """Make `end_date` the last billed day, prorated. A date before the start withdraws every invoice."""
    _lock_budgets(budget.property)
    budget.refresh_from_db(fields=["end_date"])
    end_date = max(end_date, budget.start_date - ONE_DAY)
    if end_date >= budget.end_date:
        message = _("This budget ends on {date}. Choose an earlier day.")
        raise InvalidInputError("end_date", "after_end", message.format(date=format_date(budget.end_date)))
    schedules = [
        item for item in _list_schedules(budget) if item.end_date is None or item.end_date > end_date
    ]
    end_schedules(actor, schedules, end_date, is_prorated=True)
    budget.update_fields(end_date=end_date)
    _log_budget(actor, budget, texts.BUDGET_ENDED.bind_parameters(name=budget.property.name, date=end_date))


def _lock_budgets(property: Property) -> None:
    # Without the lock, two concurrent requests would both find the year unbudgeted.
    lock_units(property.units.values_list("id", flat=True))


def _list_schedules(budget: Budget) -> list[ChargeSchedule]:
    """Return the schedules of `budget`, and those that continue them for later owners."""
    schedules: list[ChargeSchedule] = []
    batch = list(budget.schedules.all())
    while batch:
        schedules += batch
        batch = list(ChargeSchedule.objects.filter(previous_schedule__in=batch))
    return schedules


def _split_instalments(
    budget: Budget, field: str, weights: Sequence[Decimal], instalment_count: int
) -> list[list[Decimal]]:
    """Return the units' parts of the regular instalment, and of the last one."""
    total = getattr(budget, field)
    validate_precision(total, budget.currency, field)
    splits = []
    for instalment in calculate_instalments(total, instalment_count, budget.currency):
        amounts = split_amount(instalment, weights, budget.currency)
        if total and any(weight and amount <= 0 for weight, amount in zip(weights, amounts, strict=True)):
            raise InvalidInputError(
                field, "too_small", _("This amount is too small to split between the units.")
            )
        splits.append(amounts)
    return splits


def _require_no_overlap(budget: Budget) -> None:
    budgets = budget.property.budgets.filter(start_date__lte=budget.end_date, end_date__gte=budget.start_date)
    if other := budgets.filter(end_date__gte=F("start_date")).first():
        message = _("Another budget runs from {start_date} to {end_date}. End it, or start after it.")
        dates = {"start_date": format_date(other.start_date), "end_date": format_date(other.end_date)}
        raise InvalidInputError("start_date", "overlap", message.format(**dates))


def _log_budget(actor: Membership, budget: Budget, text: StoredText) -> None:
    audience = budget.property.get_audience(Permission.VIEW_BILLING)
    record_activity(actor, text, RecordReference(RecordType.BUDGET, budget.id), audience)
