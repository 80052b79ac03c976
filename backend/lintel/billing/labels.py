"""How billing records are named to people, in the active language."""

from datetime import date
from functools import lru_cache

from django.utils.translation import gettext as _

from lintel.billing.choices import InvoiceKind
from lintel.core.formatting import get_active_language, get_locale

MAX_DAYS_PER_MONTH = 31


def format_document_number(number: int) -> str:
    return f"{number:06}"


def format_invoice_title(kind: str, description: str, start_date: date | None, end_date: date | None) -> str:
    """Return a title such as "March rent". Only a period of at most a month is named after its month."""
    month = None
    if start_date and end_date and (end_date - start_date).days < MAX_DAYS_PER_MONTH:
        month = start_date.month
    return _format_title(get_active_language(), kind, description, month)


@lru_cache(maxsize=1024)
def _format_title(language: str, kind: str, description: str, month: int | None) -> str:
    """`language` is the active language. It is a parameter so that it is part of the cache key."""
    name = description or str(InvoiceKind(kind).label)
    if month is None:
        return name
    month_name = get_locale().months["stand-alone"]["wide"][month]
    if kind == InvoiceKind.RENT and not description:
        return _("{month} rent").format(month=month_name)
    return _("{charge}, {month}").format(charge=name, month=month_name)
