"""Changes and ends charge schedules."""

from collections.abc import Collection, Mapping, Sequence
from datetime import date
from typing import Any

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing import texts
from lintel.billing.calculations.late_fees import LateFeeRule
from lintel.billing.calculations.periods import ChargeTerms, change_terms
from lintel.billing.choices import ChargeFrequency, ChargeKind
from lintel.billing.models import ChargeSchedule, EarlierTerms
from lintel.billing.models.schedules import TermsModel, get_terms_columns
from lintel.billing.services.generation import rebill_schedules
from lintel.billing.services.locks import LockedAccounts, lock_accounts
from lintel.billing.services.schedules import log_schedules
from lintel.billing.services.validation import validate_charge
from lintel.core.bulk import insert_instances, update_instances
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_date
from lintel.portfolios.models import Membership
from lintel.properties.models import Property


@transaction.atomic
def change_schedules(
    actor: Membership | None, changes: Mapping[ChargeSchedule, dict[str, Any]], effective_date: date
) -> None:
    """Apply new `amount`, `tax_percent` or `late_fee_rule` values to the periods from `effective_date`."""
    schedules, accounts = lock_schedules(changes)
    earlier_terms: list[EarlierTerms] = []
    histories = ChargeSchedule.objects.prefetch_related("earlier_terms").in_bulk(
        [item.id for item in schedules]
    )
    for schedule in schedules:
        _require_not_ended(schedule, effective_date)
        first_date = max(effective_date, schedule.start_date)
        history = change_terms(histories[schedule.id].list_terms(), first_date, changes[schedule])
        for terms in history:
            validate_charge(terms.amount, terms.late_fee_rule, schedule.currency)
        earlier_terms += assign_terms(schedule, history)
    EarlierTerms.objects.filter(schedule__in=schedules).delete()
    insert_instances(earlier_terms)
    update_instances(schedules, [field.name for field in TermsModel._meta.fields])
    rebill_schedules(schedules, accounts)
    log_schedules(actor, texts.SCHEDULE_CHANGED, schedules, accounts, effective_date)


def set_rent_late_fee(
    actor: Membership, property: Property, *, late_fee_rule: LateFeeRule | None, effective_date: date
) -> int:
    """Apply `late_fee_rule` to each rent of `property` that has not ended, and return their count."""
    rents = ChargeSchedule.objects.filter(property=property, kind=ChargeKind.RENT)
    changes = {rent: {"late_fee_rule": late_fee_rule} for rent in rents.filter_running_from(effective_date)}
    change_schedules(actor, changes, effective_date)
    return len(changes)


@transaction.atomic
def end_schedules(
    actor: Membership | None,
    schedules: Collection[ChargeSchedule],
    end_date: date | None,
    *,
    is_prorated: bool | None = None,
) -> None:
    """Make `end_date` the last billed day. A later date, or None, extends a schedule that had an end.

    `is_prorated` overrides whether each schedule prorates its last period.
    """
    locked_schedules, accounts = lock_schedules(schedules)
    for schedule in locked_schedules:
        if schedule.is_lease_controlled:
            message = _("This rent follows a lease. End or renew the lease instead.")
            raise InvalidInputError("end_date", "lease_controlled", message)
        schedule.end_date = end_date
        if is_prorated is not None:
            schedule.prorates_last_period = is_prorated
    save_end_dates(locked_schedules, accounts)
    template = texts.SCHEDULE_ENDED if end_date else texts.SCHEDULE_EXTENDED
    log_schedules(actor, template, locked_schedules, accounts, end_date)


def lock_schedules(schedules: Collection[ChargeSchedule]) -> tuple[list[ChargeSchedule], LockedAccounts]:
    """Lock the accounts of `schedules`, and return the reloaded schedules with them."""
    accounts = lock_accounts(schedule.billing_account_id for schedule in schedules)
    schedule_ids = [schedule.id for schedule in schedules]
    return list(ChargeSchedule.objects.filter(id__in=schedule_ids).order_by("id")), accounts


def save_end_dates(schedules: Sequence[ChargeSchedule], accounts: LockedAccounts) -> None:
    update_instances(schedules, ["end_date", "prorates_last_period"])
    rebill_schedules(schedules, accounts)


def assign_terms(schedule: ChargeSchedule, history: Sequence[ChargeTerms]) -> list[EarlierTerms]:
    """Set the last of `history` on `schedule`, and return unsaved rows for the rest."""
    for column, value in get_terms_columns(history[-1]).items():
        setattr(schedule, column, value)
    return [EarlierTerms(schedule_id=schedule.id, **get_terms_columns(terms)) for terms in history[:-1]]


def _require_not_ended(schedule: ChargeSchedule, effective_date: date) -> None:
    last_date = schedule.start_date if schedule.frequency == ChargeFrequency.ONCE else schedule.end_date
    if last_date and effective_date > last_date:
        message = _("This charge ends on {date}. Choose that date or an earlier one.")
        raise InvalidInputError("effective_date", "after_end", message.format(date=format_date(last_date)))
