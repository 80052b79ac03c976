"""Names for the app's pickers, since Hermes has no Intl.DisplayNames."""

from functools import cache
from typing import Any
from zoneinfo import available_timezones

from babel import Locale
from babel.core import get_global
from babel.dates import get_timezone_location
from babel.numbers import get_currency_name
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from lintel.core.currencies import DECIMAL_PLACES
from lintel.core.formatting import get_locale, join_list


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
            time_zones.append({"code": code, "name": join_list([city, locale.territories[territory]])})
    return sorted(time_zones, key=lambda time_zone: time_zone["name"])


class NamedCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    name = serializers.CharField()


class ReferenceDataSerializer(serializers.Serializer[Any]):
    currencies = NamedCodeSerializer(many=True)
    time_zones = NamedCodeSerializer(many=True)


class ReferenceDataView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getReferenceData", responses=ReferenceDataSerializer)
    def get(self, request: Request) -> Response:
        locale = get_locale()
        return Response({"currencies": list_currencies(locale), "time_zones": list_time_zones(locale)})
