from datetime import date
from decimal import Decimal

from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.portfolios.models import Portfolio
from lintel.properties.models import Property


def validate_posting_date(property: Property, posting_date: date) -> None:
    if posting_date > property.get_today():
        raise InvalidInputError("date", "future_date", _("The date cannot be in the future."))


def validate_typed_rate(portfolio: Portfolio, currency: str, fx_rate: Decimal | None) -> None:
    if fx_rate not in (None, 1) and currency == portfolio.base_currency:
        message = _("Amounts in {currency} need no exchange rate.").format(currency=currency)
        raise InvalidInputError("fx_rate", "base_currency", message)
