"""Creates ledger records through the real services. Amounts and dates may be given as strings."""

import datetime
from decimal import Decimal

from django.core.files.uploadedfile import SimpleUploadedFile

from lintel.ledger.services.expenses import record_expense
from lintel.ledger.services.rates import add_exchange_rate


def create_expense(property, amount="150", date=None, category="maintenance", **fields):
    """Record an expense, by default today."""
    day = datetime.date.fromisoformat(str(date)) if date else property.get_today()
    return record_expense(
        None, property=property, category=category, amount=Decimal(amount), date=day, **fields
    )


def create_rate(actor, currency, date, rate):
    return add_exchange_rate(
        actor, currency=currency, date=datetime.date.fromisoformat(date), rate=Decimal(rate)
    )


def build_rate_file(content):
    return SimpleUploadedFile("eurofxref", content)
