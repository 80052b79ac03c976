import unicodedata
from datetime import date
from decimal import Decimal

from django import template
from django.utils.html import format_html_join
from django.utils.safestring import SafeString

from lintel.core import formatting

register = template.Library()


@register.filter
def isolate_text(text: object) -> SafeString:
    """Escape user text and give each line an explicit direction, since WeasyPrint ignores dir="auto"."""
    lines = str(text).splitlines()
    return format_html_join("\n", '<bdi dir="{}">{}</bdi>', ((_get_direction(line), line) for line in lines))


def _get_direction(text: str) -> str:
    directions = map(unicodedata.bidirectional, text)
    first_direction = next((direction for direction in directions if direction in ("L", "R", "AL")), "L")
    return "ltr" if first_direction == "L" else "rtl"


@register.filter
def format_money(amount: Decimal | str, currency: str) -> str:
    return formatting.format_money(Decimal(amount), currency)


@register.filter
def format_date(value: date | str) -> str:
    return formatting.format_date(date.fromisoformat(str(value)))


@register.filter
def format_number(value: Decimal | str) -> str:
    return formatting.format_number(Decimal(value))
