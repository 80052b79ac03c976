from datetime import date
from typing import Any, Self

from django.db import models
from django.db.models import F, Q

from lintel.billing.calculations.late_fees import LateFeeRule, build_late_fee_rule
from lintel.billing.calculations.periods import ChargeTerms, Recurrence, find_terms
from lintel.billing.choices import ChargeFrequency, ChargeKind, InvoiceKind, LateFeeType, PayerRole
from lintel.billing.models.accounts import AccountRecord, PayerQuerySet
from lintel.core.models import BaseModel, MoneyField
from lintel.core.money import ZERO

HAS_UNBILLED_PERIODS = Q(next_due_date__isnull=False) & (
    Q(end_date=None) | Q(end_date__gte=F("next_due_date"))
)
# The next period starts on a regular due date, and the schedule's own terms apply to it.
HAS_REGULAR_NEXT_PERIOD = Q(effective_date__lte=F("next_due_date"), first_due_date__lte=F("next_due_date"))


def build_running_condition(day: date) -> Q:
    """Match the schedules that cover `day` or a later day."""
    # The first alternative is redundant, but unlike the second the planner has statistics for it.
    has_any_day = Q(start_date__lte=day) | Q(end_date__gte=F("start_date"))
    has_not_ended = Q(end_date=None) | (Q(end_date__gte=day) & has_any_day)
    return has_not_ended & ~Q(frequency=ChargeFrequency.ONCE, start_date__lt=day)


def get_late_fee_columns(rule: LateFeeRule | None) -> dict[str, Any]:
    """Return the keyword arguments that store `rule` on a LateFeeModel."""
    return {
        "grace_days": rule.grace_days if rule else 0,
        "late_fee_type": rule.type if rule else "",
        "late_fee_value": rule.value if rule else ZERO,
        "late_fee_cap_percent": rule.cap_percent if rule else None,
    }


def get_terms_columns(terms: ChargeTerms) -> dict[str, Any]:
    """Return the keyword arguments that store `terms` on a TermsModel."""
    return {
        "effective_date": terms.effective_date,
        "amount": terms.amount,
        "tax_percent": terms.tax_percent,
        **get_late_fee_columns(terms.late_fee_rule),
    }


class LateFeeModel(models.Model):
    grace_days = models.PositiveSmallIntegerField(default=0)
    # Blank when there is no late-fee rule.
    late_fee_type = models.CharField(choices=LateFeeType, blank=True)
    late_fee_value = MoneyField(default=ZERO)
    late_fee_cap_percent = models.DecimalField(max_digits=7, decimal_places=4, null=True)

    class Meta:
        abstract = True

    def get_late_fee_rule(self) -> LateFeeRule | None:
        return build_late_fee_rule(
            self.grace_days, self.late_fee_type, self.late_fee_value, self.late_fee_cap_percent
        )


class TermsModel(LateFeeModel):
    effective_date = models.DateField()
    amount = MoneyField()
    tax_percent = models.DecimalField(max_digits=7, decimal_places=4, default=ZERO)

    class Meta:
        abstract = True

    def get_own_terms(self) -> ChargeTerms:
        return ChargeTerms(self.effective_date, self.amount, self.tax_percent, self.get_late_fee_rule())


class ChargeScheduleQuerySet(PayerQuerySet["ChargeSchedule"]):
    def filter_billable(self) -> Self:
        return self.filter(HAS_UNBILLED_PERIODS, property__archived_at=None)

    def filter_running_from(self, day: date) -> Self:
        return self.filter(build_running_condition(day))


class ChargeSchedule(AccountRecord, TermsModel):
    """A recurring or one-off charge. Its own terms are the latest ones, which may not be in force yet."""

    kind = models.CharField(choices=ChargeKind)
    description = models.CharField(blank=True)
    payer_role = models.CharField(choices=PayerRole)
    frequency = models.CharField(choices=ChargeFrequency)
    start_date = models.DateField()
    first_due_date = models.DateField()
    # Earlier than `start_date` when the schedule was ended before it began.
    end_date = models.DateField(null=True)
    prorates_first_period = models.BooleanField(default=False)
    prorates_last_period = models.BooleanField(default=False)
    # A lease sets the end date and the payer of this schedule.
    is_lease_controlled = models.BooleanField(default=False, db_default=False)
    # The start of the first period not generated yet. It never decreases, so it can be past `end_date`.
    # It is in no index, so that advancing it is a heap-only update.
    next_due_date = models.DateField(null=True)
    # The schedule of the former owner that this one continues.
    previous_schedule = models.ForeignKey(
        "self", models.PROTECT, null=True, related_name="continuations", db_index=False
    )

    objects = ChargeScheduleQuerySet.as_manager()

    class Meta:
        default_related_name = "charge_schedules"
        constraints = [models.CheckConstraint(name="schedule_amount_positive", condition=Q(amount__gt=0))]
        indexes = [
            models.Index(name="schedule_list", fields=["portfolio", "created_at", "id"]),
            models.Index(
                name="schedule_continuation",
                fields=["previous_schedule"],
                condition=Q(previous_schedule__isnull=False),
            ),
        ]

    def get_title(self) -> str:
        return self.description or str(InvoiceKind(self.kind).label)

    def get_recurrence(self) -> Recurrence:
        return Recurrence(
            self.frequency,
            self.first_due_date,
            self.end_date,
            self.prorates_last_period,
            self.prorates_first_period,
        )

    def list_terms(self) -> list[ChargeTerms]:
        return [*(terms.get_own_terms() for terms in self.earlier_terms.all()), self.get_own_terms()]

    def get_terms(self, day: date) -> ChargeTerms:
        """Return the terms in force on `day`. Only a day before the latest change reads `earlier_terms`."""
        if self.effective_date <= max(day, self.start_date):
            return self.get_own_terms()
        return find_terms(self.list_terms(), day)

    def find_next_terms(self, day: date) -> ChargeTerms | None:
        """Return the first change that takes effect after `day`."""
        day = max(day, self.start_date)
        if self.effective_date <= day:
            return None
        return next(terms for terms in self.list_terms() if terms.effective_date > day)


class EarlierTerms(BaseModel, TermsModel):
    """Terms that a later change to the schedule replaces."""

    schedule = models.ForeignKey(ChargeSchedule, models.CASCADE, related_name="earlier_terms", db_index=False)

    class Meta:
        ordering = ["effective_date"]
        constraints = [
            models.UniqueConstraint(name="one_terms_per_date", fields=["schedule", "effective_date"])
        ]
