"""Creates ledger records through the real services. Amounts and dates may be given as strings."""

import datetime
from decimal import Decimal

from lintel.ledger.services.expenses import record_expense


def create_expense(property, amount="150", date=None, category="maintenance", **fields):
    """Record an expense, by default today."""
    day = datetime.date.fromisoformat(str(date)) if date else property.get_today()
    return record_expense(
        None, property=property, category=category, amount=Decimal(amount), date=day, **fields
    )
