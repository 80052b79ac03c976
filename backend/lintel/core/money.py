from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from fractions import Fraction
from functools import cache

from django.utils.translation import gettext as _

from lintel.core.currencies import DECIMAL_PLACES
from lintel.core.errors import InvalidInputError

ZERO = Decimal(0)
MAX_AMOUNT = Decimal("999999999999")


@dataclass(frozen=True)
class Money:
    amount: Decimal
    currency: str


@cache
def get_minor_unit(currency: str) -> Decimal:
    """Return the smallest amount of `currency`, such as 0.01 for EUR."""
    return Decimal(1).scaleb(-DECIMAL_PLACES[currency])


def round_money(amount: Decimal, currency: str) -> Decimal:
    # Adding zero turns -0.00 into 0.00.
    return amount.quantize(get_minor_unit(currency), ROUND_HALF_UP) + ZERO


def serialize_money(amount: Decimal, currency: str) -> str:
    return f"{round_money(amount, currency):f}"


def calculate_percentage(amount: Decimal, percent: Decimal, currency: str) -> Decimal:
    return round_money(amount * percent / 100, currency)


def validate_precision(amount: Decimal, currency: str, field: str = "amount") -> None:
    """Refuse an input `amount` that has more decimal places than `currency`."""
    if amount == round_money(amount, currency):
        return
    if DECIMAL_PLACES[currency] == 0:
        message = _("Amounts in {currency} are whole numbers.")
    else:
        message = _("Amounts in {currency} have at most {places} decimal places.")
    raise InvalidInputError(
        field, "max_decimal_places", message.format(currency=currency, places=DECIMAL_PLACES[currency])
    )


def split_amount(total: Decimal, weights: Sequence[Decimal], currency: str) -> list[Decimal]:
    """Split `total` in proportion to `weights` by the largest remainder method.

    The shares sum to `total`. Equal remainders favour the lower index.
    """
    weight_total = sum(weights, ZERO)
    if weight_total <= 0:
        raise ValueError(f"weights must have a positive sum, got {weight_total}")
    minor_unit = get_minor_unit(currency)
    unit_count = int(total / minor_unit)
    exact_shares = [unit_count * Fraction(weight) / Fraction(weight_total) for weight in weights]
    shares = [share // 1 for share in exact_shares]
    indexes = sorted(range(len(shares)), key=lambda index: shares[index] - exact_shares[index])
    for index in indexes[: unit_count - sum(shares)]:
        shares[index] += 1
    return [share * minor_unit for share in shares]
