from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from babel.numbers import format_percent
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_money, get_locale
from lintel.core.money import ZERO, round_money, validate_precision
from lintel.sales.models import Milestone

PERCENT_STEP = Decimal("0.0001")


@dataclass(frozen=True, kw_only=True)
class StageDraft:
    """A stage as it was entered, with either `percent` or `amount`."""

    name: str
    percent: Decimal | None = None
    amount: Decimal | None = None
    due_date: date | None = None
    milestone: Milestone | None = None
    days_after_milestone: int = 0
    # The stored stage that this one edits.
    id: UUID | None = None


def calculate_stage_amounts(
    total_price: Decimal, drafts: Sequence[StageDraft], currency: str
) -> list[Decimal]:
    """Return amounts that sum to `total_price`. The last stage with a `percent` takes the rounding."""
    exact_amounts = [draft.amount or total_price * (draft.percent or ZERO) / 100 for draft in drafts]
    percent_indexes = [index for index, draft in enumerate(drafts) if draft.amount is None]
    for index, draft in enumerate(drafts):
        validate_precision(draft.amount or ZERO, currency, f"stages.{index}.amount")

    total = sum(exact_amounts, ZERO)
    if total != total_price:
        if len(percent_indexes) == len(drafts):
            actual, expected = _format_ratio(total / total_price), _format_ratio(Decimal(1))
        else:
            actual, expected = format_money(total, currency), format_money(total_price, currency)
        message = _("The stages add up to {actual}. They need to add up to {expected}.")
        raise InvalidInputError("stages", "invalid_total", message.format(actual=actual, expected=expected))

    amounts = [round_money(amount, currency) for amount in exact_amounts]
    if percent_indexes:
        amounts[percent_indexes[-1]] += total_price - sum(amounts)
    if min(amounts) <= 0:
        raise InvalidInputError("stages", "zero_amount", _("Every stage must come to more than zero."))
    return amounts


def calculate_percent(amount: Decimal, total_price: Decimal) -> Decimal:
    return (amount * 100 / total_price).quantize(PERCENT_STEP)


def _format_ratio(ratio: Decimal) -> str:
    return format_percent(ratio.normalize(), locale=get_locale(), decimal_quantization=False)
