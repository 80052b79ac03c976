"""Creates charge schedules."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.billing import texts
from lintel.billing.calculations.late_fees import LateFeeRule
from lintel.billing.calculations.periods import (
    GENERATION_HORIZON,
    ChargeTerms,
    Recurrence,
    calculate_first_due_date,
    generate_periods,
)
from lintel.billing.choices import ChargeFrequency
from lintel.billing.models import BillingAccount, ChargeSchedule, Invoice
from lintel.billing.models.schedules import get_terms_columns
from lintel.billing.services.accounts import AccountRequest, get_default_payer_role, open_accounts
from lintel.billing.services.activity import AccountActivity, record_account_activities
from lintel.billing.services.generation import build_next_invoices
from lintel.billing.services.invoices import insert_invoices
from lintel.billing.services.locks import LockedAccounts, lock_accounts
from lintel.billing.services.settlement import settle_accounts
from lintel.billing.services.validation import require_active_property, validate_charge
from lintel.core.bulk import insert_instances
from lintel.core.dates import validate_end_date
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_number
from lintel.core.models import RecordType
from lintel.core.money import ZERO, Money
from lintel.core.stored_text import TextTemplate
from lintel.portfolios.models import Membership
from lintel.properties.models import Unit

MAX_INVOICES_PER_REQUEST = 10_000


@dataclass(frozen=True, kw_only=True)
class ScheduleDraft:
    unit: Unit
    kind: str
    amount: Decimal
    start_date: date
    frequency: str = ChargeFrequency.MONTHLY
    day_of_period: int = 1
    end_date: date | None = None
    description: str = ""
    tax_percent: Decimal = ZERO
    late_fee_rule: LateFeeRule | None = None
    # Bills the days before the first due date, and those of the last period, by actual days.
    is_prorated: bool = False
    # Waives the fees of invoices that are already overdue when they are created.
    waive_past_fees: bool = False
    # A lease bills the days before the first due date, prorated or not, and may end before billing starts.
    is_lease_controlled: bool = False
    # These three have the defaults of AccountRequest.
    payer_role: str = ""
    payer_member: Membership | None = None
    currency: str = ""

    def get_account_request(self) -> AccountRequest:
        return AccountRequest(
            self.unit, self.kind, self.payer_role, self.payer_member, self.start_date, self.currency
        )


def build_schedule_drafts(units: Sequence[Unit], **fields: Any) -> list[ScheduleDraft]:
    """Describe one charge on each of `units`, if a single request can bill it."""
    if not fields.get("currency"):
        fields["currency"], *other_currencies = {unit.property.currency for unit in units}
        if other_currencies:
            raise InvalidInputError(
                "units", "currency_mismatch", _("Choose units that use the same currency.")
            )
    drafts = [ScheduleDraft(unit=unit, **fields) for unit in units]
    draft = drafts[0]
    first_due_date = calculate_first_due_date(draft.frequency, draft.day_of_period, draft.start_date)
    recurrence = Recurrence(draft.frequency, first_due_date, draft.end_date)
    periods = generate_periods(
        recurrence, first_due_date, draft.unit.property.get_today() + GENERATION_HORIZON
    )
    if len(list(periods)) * len(units) > MAX_INVOICES_PER_REQUEST:
        message = _("This would create over {limit} invoices. Choose fewer units or a later start date.")
        raise InvalidInputError(
            "start_date", "too_many_invoices", message.format(limit=format_number(MAX_INVOICES_PER_REQUEST))
        )
    return drafts


@transaction.atomic
def create_schedules(actor: Membership | None, drafts: Sequence[ScheduleDraft]) -> list[ChargeSchedule]:
    """Create a schedule for each of `drafts`, with its account and its invoices so far."""
    draft_accounts = open_accounts([draft.get_account_request() for draft in drafts])
    accounts = lock_accounts(account.id for account in draft_accounts)
    schedules = []
    invoices: list[Invoice] = []
    for draft, account in zip(drafts, draft_accounts, strict=True):
        schedule = build_schedule(draft, account)
        schedules.append(schedule)
        invoices += build_next_invoices(schedule, account, waive_past_fees=draft.waive_past_fees)
    insert_instances(schedules)
    settle_accounts(insert_invoices(invoices, accounts))
    log_schedules(actor, texts.SCHEDULE_CREATED, schedules, accounts)
    return schedules


def build_schedule(draft: ScheduleDraft, account: BillingAccount) -> ChargeSchedule:
    require_active_property(account.property)
    validate_charge(draft.amount, draft.late_fee_rule, account.currency)
    if not draft.is_lease_controlled:
        validate_end_date(draft.start_date, draft.end_date)
    first_due_date = calculate_first_due_date(draft.frequency, draft.day_of_period, draft.start_date)
    return ChargeSchedule(
        kind=draft.kind,
        description=draft.description,
        payer_role=draft.payer_role or get_default_payer_role(account.unit, draft.kind),
        frequency=draft.frequency,
        start_date=draft.start_date,
        first_due_date=first_due_date,
        end_date=draft.end_date,
        prorates_first_period=draft.is_prorated,
        prorates_last_period=draft.is_prorated,
        is_lease_controlled=draft.is_lease_controlled,
        next_due_date=draft.start_date if draft.is_prorated or draft.is_lease_controlled else first_due_date,
        **account.get_record_columns(),
        **get_terms_columns(
            ChargeTerms(draft.start_date, draft.amount, draft.tax_percent, draft.late_fee_rule)
        ),
    )


def log_schedules(
    actor: Membership | None,
    template: TextTemplate,
    schedules: Sequence[ChargeSchedule],
    accounts: LockedAccounts,
    effective_date: date | None = None,
) -> None:
    activities = []
    for schedule in schedules:
        day = effective_date or schedule.start_date
        activities.append(
            AccountActivity(
                accounts[schedule.billing_account_id],
                schedule.id,
                template,
                {
                    "charge": texts.get_charge_name(schedule.kind, schedule.description),
                    "amount": Money(schedule.get_terms(day).amount, schedule.currency),
                    "date": day,
                },
            )
        )
    record_account_activities(actor, RecordType.CHARGE_SCHEDULE, activities)
