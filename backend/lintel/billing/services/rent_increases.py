"""Raises many rents by one percentage."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.db import transaction
from django.db.models import prefetch_related_objects

from lintel.billing.choices import ChargeKind
from lintel.billing.models import ChargeSchedule
from lintel.billing.models.schedules import ChargeScheduleQuerySet
from lintel.billing.services.schedule_changes import change_schedules, lock_schedules
from lintel.core.dates import ONE_DAY
from lintel.core.money import calculate_percentage
from lintel.portfolios.models import Membership
from lintel.properties.models import Property


@dataclass(frozen=True)
class RentIncrease:
    schedule: ChargeSchedule
    currency: str
    amount: Decimal
    new_amount: Decimal
    has_planned_change: bool


def preview_rent_increases(
    *, property: Property, percent: Decimal, effective_date: date
) -> list[RentIncrease]:
    schedules = (
        _list_raisable_schedules(effective_date)
        .filter(property=property)
        .annotate_names()
        .prefetch_related("earlier_terms")
        .order_by("unit__sort_text", "id")
    )
    previous_date = effective_date - ONE_DAY
    last_settled_date = min(previous_date, property.get_today())
    return [
        RentIncrease(
            schedule=schedule,
            currency=schedule.currency,
            amount=schedule.get_terms(previous_date).amount,
            new_amount=_calculate_new_amount(schedule, percent, effective_date),
            has_planned_change=_has_amount_change_after(schedule, last_settled_date),
        )
        for schedule in schedules
    ]


@transaction.atomic
def increase_rents(
    actor: Membership, *, schedules: Collection[ChargeSchedule], percent: Decimal, effective_date: date
) -> list[ChargeSchedule]:
    """Raise those of `schedules` that are rents running across `effective_date`, and return them."""
    lock_schedules(schedules)
    rents = list(_list_raisable_schedules(effective_date).filter(id__in=[item.id for item in schedules]))
    prefetch_related_objects(rents, "earlier_terms")
    changes = {rent: {"amount": _calculate_new_amount(rent, percent, effective_date)} for rent in rents}
    change_schedules(actor, changes, effective_date)
    return rents


def _list_raisable_schedules(effective_date: date) -> ChargeScheduleQuerySet:
    rents = ChargeSchedule.objects.filter(kind=ChargeKind.RENT, start_date__lt=effective_date)
    return rents.filter_running_from(effective_date)


def _calculate_new_amount(schedule: ChargeSchedule, percent: Decimal, effective_date: date) -> Decimal:
    """The base is the rent before `effective_date`, so a second increase on that date replaces the first."""
    amount = schedule.get_terms(effective_date - ONE_DAY).amount
    return amount + calculate_percentage(amount, percent, schedule.currency)


def _has_amount_change_after(schedule: ChargeSchedule, day: date) -> bool:
    amount = schedule.get_terms(day).amount
    return any(terms.effective_date > day and terms.amount != amount for terms in schedule.list_terms())
