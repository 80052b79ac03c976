from collections.abc import Iterable
from decimal import Decimal

from babel import numbers
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from lintel.assistant.understanding.periods import DateRange
from lintel.billing.selectors.conversion import Subtotal
from lintel.core.dates import get_month_range
from lintel.core.formatting import format_date, format_money, format_month, get_locale

MISSING_VALUE = "\N{EN DASH}"


def join_details(*parts: str | None) -> str:
    return " · ".join(filter(None, parts))


def format_subtotals(subtotals: Iterable[Subtotal]) -> str:
    """Write one amount per currency, so that no exchange rate is involved."""
    return " + ".join(format_money(item.amount, item.currency) for item in subtotals if item.amount)


def format_ratio(ratio: Decimal | None) -> str:
    if ratio is None:
        return MISSING_VALUE
    return numbers.format_percent(
        round(ratio, 3).normalize(), locale=get_locale(), decimal_quantization=False
    )


def format_area_rent(amount: Decimal | None, currency: str) -> str:
    return _("{amount} per m²").format(amount=format_money(amount, currency)) if amount else MISSING_VALUE


def format_day_count(count: int) -> str:
    return ngettext("{count} day", "{count} days", count).format(count=count)


def format_period(period: DateRange) -> str:
    if period == get_month_range(period[0]):
        return format_month(period[0])
    return " \N{EN DASH} ".join(map(format_date, dict.fromkeys(period)))
