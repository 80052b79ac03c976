"""Formats values for people, in the active language."""

import re
from collections.abc import Iterable
from copy import copy
from datetime import date
from decimal import Decimal
from functools import cache, lru_cache

from babel import Locale, dates, numbers
from django.conf import settings
from django.utils.translation import get_language

from lintel.core.currencies import DECIMAL_PLACES
from lintel.core.money import round_money

# In a right-to-left amount, "US$" displays as "$US" unless direction marks enclose it.
RIGHT_TO_LEFT_LATIN_SYMBOL = re.compile(r"^(\u200f.*\s)([A-Z]+\S?)$")
# The last dot of an Arabic currency symbol would double the full stop of a sentence.
ARABIC_SYMBOL_FINAL_DOT = re.compile(r"\.(?=\u200f$)")
# Babel omits the space that CLDR puts between a currency code and the digits.
CURRENCY_CODE_END = re.compile(r"(?<=[A-Za-z])(?=\d)")
LIST_SEPARATORS = {"ar": "، ", "ja": "、", "zh": "、"}


@cache
def _parse_locale(language: str) -> Locale:
    return Locale.parse(language, sep="-")


def get_active_language() -> str:
    return get_language() or settings.LANGUAGE_CODE


def get_locale() -> Locale:
    return _parse_locale(get_active_language())


def format_money(amount: Decimal, currency: str) -> str:
    return _format_money(get_active_language(), amount, currency)


# Rents repeat from row to row and from month to month.
@lru_cache(maxsize=4096)
def _format_money(language: str, amount: Decimal, currency: str) -> str:
    # Babel's own decimal places differ from ISO 4217 for some currencies.
    pattern = copy(_parse_locale(language).currency_formats["standard"])
    pattern.frac_prec = (DECIMAL_PLACES[currency], DECIMAL_PLACES[currency])
    text = numbers.format_currency(
        round_money(amount, currency), currency, pattern, _parse_locale(language), currency_digits=False
    )
    text = CURRENCY_CODE_END.sub("\u00a0", text)
    text = ARABIC_SYMBOL_FINAL_DOT.sub("", text)
    return RIGHT_TO_LEFT_LATIN_SYMBOL.sub("\\1\u200f\\2\u200e\u200f", text)


def format_number(value: Decimal | float) -> str:
    return numbers.format_decimal(value, locale=get_locale())


def format_date(value: date) -> str:
    # Plain "en" has the US order; day first is what most English speakers use.
    locale = "en_001" if get_active_language() == "en" else get_locale()
    # The medium Arabic format is numeric, and its parts are reordered beside Latin text.
    return dates.format_date(value, "long" if get_active_language() == "ar" else "medium", locale)


def format_month(value: date) -> str:
    return dates.format_skeleton("yMMMM", value, locale=get_locale())


def join_list(items: Iterable[str]) -> str:
    return LIST_SEPARATORS.get(get_locale().language, ", ").join(items)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())
