"""Names for the app's pickers, since Hermes has no Intl.DisplayNames."""

from functools import cache
from zoneinfo import available_timezones

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location
from babel.numbers import get_currency_name

from lintel.core.currencies import DECIMAL_PLACES


@cache
def list_currencies(locale: Locale) -> list[dict[str, str]]:
    return [{"code": code, "name": get_currency_name(code, locale=locale)} for code in DECIMAL_PLACES]


@cache
def list_time_zones(locale: Locale) -> list[dict[str, str]]:
    time_zones = [{"code": "UTC", "name": "UTC"}]
    known_codes = available_timezones()
    for code, territory in get_global("zone_territories").items():
        if code in known_codes and "/" in code and not code.startswith("Etc/"):
            city = get_timezone_location(code, locale, return_city=True)
            time_zones.append({"code": code, "name": f"{city}, {locale.territories[territory]}"})
    return sorted(time_zones, key=lambda time_zone: time_zone["name"])
