"""Splits amounts between units."""

from collections.abc import Sequence
from decimal import Decimal

from django.utils.translation import gettext as _

from lintel.associations.choices import SplitMethod
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import join_list
from lintel.core.money import round_money
from lintel.properties.models import Unit

MAX_NAMED_UNIT_COUNT = 30


def list_weights(units: Sequence[Unit], method: str) -> list[Decimal]:
    """Return each unit's weight. The meter method splits its unmetered remainder by area."""
    if not units:
        raise InvalidInputError("property", "no_units", _("This property has no units yet."))
    if method == SplitMethod.EQUAL:
        return [Decimal(1)] * len(units)
    if method == SplitMethod.OWNERSHIP_SHARE:
        # A share of zero exempts a unit, unless no unit has more.
        has_total = any(unit.ownership_share for unit in units)
        weights = [unit.ownership_share if has_total else None for unit in units]
        code, message = "missing_share", _("These units have no ownership share: {labels}.")
    else:
        weights = [unit.area_sqm or None for unit in units]
        code, message = "missing_area", _("These units have no area: {labels}.")
    if incomplete_units := [unit for unit, weight in zip(units, weights, strict=True) if weight is None]:
        raise InvalidInputError("method", code, message.format(labels=format_labels(incomplete_units)))
    return [weight for weight in weights if weight is not None]


def calculate_instalments(total: Decimal, instalment_count: int, currency: str) -> tuple[Decimal, Decimal]:
    """Return the regular instalment and the last one, which takes the rounding."""
    regular_amount = round_money(total / instalment_count, currency)
    return regular_amount, total - regular_amount * (instalment_count - 1)


def format_labels(units: Sequence[Unit]) -> str:
    labels = join_list(unit.label for unit in units[:MAX_NAMED_UNIT_COUNT])
    remaining_count = len(units) - MAX_NAMED_UNIT_COUNT
    return f"{labels} (+{remaining_count})" if remaining_count > 0 else labels
