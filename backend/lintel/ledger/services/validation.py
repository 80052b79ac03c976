from datetime import date
from decimal import Decimal

from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.portfolios.models import Portfolio
from lintel.properties.models import Property


def validate_past_date(property: Property, day: date, field: str = "date") -> None:
    """Refuse a `day` after today in the time zone of `property`."""
    if day > property.get_today():
        raise InvalidInputError(field, "future_date", _("The date cannot be in the future."))


def validate_typed_rate(portfolio: Portfolio, currency: str, fx_rate: Decimal | None) -> None:
    if fx_rate not in (None, 1) and currency == portfolio.base_currency:
        message = _("Amounts in {currency} need no exchange rate.").format(currency=currency)
        raise InvalidInputError("fx_rate", "base_currency", message)
