"""Expenses, and income that no invoice bills."""

import datetime
from decimal import Decimal

from django.db import transaction
from django.utils.translation import gettext as _

from lintel.core.dates import validate_end_date
from lintel.core.errors import InvalidInputError
from lintel.core.money import Money, validate_precision
from lintel.core.stored_text import TextTemplate
from lintel.documents.models import Media
from lintel.documents.services.media import attach_media
from lintel.ledger import texts
from lintel.ledger.models import Expense, LedgerAccount
from lintel.ledger.services.postings import Posting, post_to_ledger
from lintel.ledger.services.validation import validate_past_date, validate_typed_rate
from lintel.portfolios.activity import record_activity
from lintel.portfolios.models import Membership
from lintel.properties.models import Property, Unit

# A typed rate and a bill belong to one payment, so a repeat takes neither.
REPEATED_FIELDS = (
    "portfolio",
    "property",
    "unit",
    "category",
    "description",
    "amount",
    "currency",
    "uses_fund",
)


@transaction.atomic
def record_expense(
    actor: Membership | None,
    *,
    property: Property,
    category: str,
    amount: Decimal,
    date: datetime.date,
    unit: Unit | None = None,
    description: str = "",
    currency: str = "",
    fx_rate: Decimal | None = None,
    uses_fund: bool = False,
    bill: Media | None = None,
    frequency: str = "",
    end_date: datetime.date | None = None,
) -> Expense:
    """Record and post money paid, or money received if `category` is in INCOME_CATEGORIES.

    With `uses_fund` it moves the property's sinking fund, and leaves profit unchanged.
    With `frequency` it repeats until `end_date`, and the repeats up to today are posted at once.
    """
    expense = Expense(
        portfolio=actor.portfolio if actor else property.portfolio,
        property=property,
        unit=unit,
        category=category,
        description=description,
        amount=amount,
        currency=currency or property.currency,
        fx_rate=fx_rate,
        date=date,
        uses_fund=uses_fund,
        bill=bill,
        frequency=frequency,
        end_date=end_date if frequency else None,
        recorded_by=actor,
    )
    _validate_expense(expense)
    if bill:
        attach_media([bill], expense.get_audience(), "bill")
    expense.next_date = expense.calculate_next_date(date)
    _insert_expense(actor, expense)
    _insert_due_repeats(expense)
    return expense


@transaction.atomic
def reverse_expense(actor: Membership | None, expense: Expense, reason: str) -> Expense:
    """Post the opposite entry. Reversing the first expense of a series also stops the series."""
    expense = _lock_expense(expense)
    if expense.reversal_date:
        raise InvalidInputError(None, "already_reversed", _("This has already been reversed."))
    expense.update_fields(reversal_date=expense.property.get_today(), reversal_reason=reason, next_date=None)
    _post_expense(expense)
    _record_expense_activity(actor, expense, texts.EXPENSE_REVERSED, reason=reason)
    return expense


@transaction.atomic
def stop_recurrence(actor: Membership, expense: Expense) -> None:
    """Stop the series to which `expense` belongs. What it has posted stays."""
    first_expense = _lock_expense(expense.first_expense or expense)
    if first_expense.next_date:
        first_expense.update_fields(next_date=None)
        _record_expense_activity(actor, first_expense, texts.RECURRENCE_STOPPED)


@transaction.atomic
def repeat_expense(first_expense: Expense) -> None:
    _insert_due_repeats(_lock_expense(first_expense))


def _insert_due_repeats(first_expense: Expense) -> None:
    values = {name: getattr(first_expense, name) for name in REPEATED_FIELDS}
    while (due_date := first_expense.next_date) and due_date <= first_expense.property.get_today():
        if first_expense.property.archived_at is None:
            _insert_expense(None, Expense(**values, date=due_date, first_expense=first_expense))
        first_expense.update_fields(next_date=first_expense.calculate_next_date(due_date))


def _lock_expense(expense: Expense) -> Expense:
    expenses = Expense.objects.select_related("portfolio", "property", "unit")
    return expenses.select_for_update(of=["self"], no_key=True).get(id=expense.id)


def _validate_expense(expense: Expense) -> None:
    validate_precision(expense.amount, expense.currency)
    validate_past_date(expense.property, expense.date)
    validate_typed_rate(expense.portfolio, expense.currency, expense.fx_rate)
    if expense.unit and expense.unit.property_id != expense.property_id:
        raise InvalidInputError("unit", "wrong_property", _("This unit is in another property."))
    validate_end_date(expense.date, expense.end_date)


def _insert_expense(actor: Membership | None, expense: Expense) -> None:
    expense.save()
    _post_expense(expense)
    template = texts.INCOME_RECORDED if expense.is_income() else texts.EXPENSE_RECORDED
    _record_expense_activity(actor, expense, template)


def _post_expense(expense: Expense) -> None:
    if expense.uses_fund:
        account = LedgerAccount.FUND
        amount = expense.amount if expense.is_income() else -expense.amount
    else:
        account = LedgerAccount.INCOME if expense.is_income() else LedgerAccount.EXPENSE
        amount = expense.amount
    posting = Posting(
        source=expense.get_reference(),
        property=expense.property,
        unit_id=expense.unit_id,
        date=expense.date,
        currency=expense.currency,
        totals={} if expense.reversal_date else {(account, expense.category): amount},
        description=expense.description,
        fx_rate=expense.fx_rate,
    )
    post_to_ledger(expense.portfolio, [posting])


def _record_expense_activity(
    actor: Membership | None, expense: Expense, template: TextTemplate, **parameters: str
) -> None:
    amount = Money(expense.amount, expense.currency)
    text = template.bind_parameters(amount=amount, name=expense.property.name, **parameters)
    record_activity(actor, text, expense.get_reference(), expense.get_audience())
