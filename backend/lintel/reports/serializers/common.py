from datetime import date
from typing import Any

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from lintel.billing.serializers.common import PeriodQuerySerializer
from lintel.core.dates import add_months
from lintel.core.fields import ExchangeRateField
from lintel.reports.selectors.display_currency import DisplayCurrency, find_display_currency

MAX_FORECAST_YEARS = 5


class ScopeQuerySerializer(serializers.Serializer[Any]):
    property = serializers.UUIDField(source="property_id", required=False)
    unit = serializers.UUIDField(source="unit_id", required=False)


class ReportQuerySerializer(PeriodQuerySerializer, ScopeQuerySerializer):
    pass


class ForecastQuerySerializer(ReportQuerySerializer):
    def validate_end_date(self, end_date: date) -> date:
        today = self.context["request"].membership.portfolio.get_today()
        if end_date > add_months(today, MAX_FORECAST_YEARS * 12):
            message = _("A forecast reaches at most {count} years ahead.").format(count=MAX_FORECAST_YEARS)
            raise serializers.ValidationError(message, "date_out_of_range")
        return end_date


class DisplayCurrencySerializer(serializers.Serializer[DisplayCurrency]):
    currency = serializers.CharField()
    rate = ExchangeRateField(
        allow_null=True, help_text="Divide a base amount by it. Null without a current rate."
    )


class ConvertedReportSerializer(serializers.Serializer[Any]):
    # Serializers of this class need the request in their context.
    currency = serializers.CharField(help_text="The base currency, in which the amounts are given.")
    rate_pending_count = serializers.IntegerField(help_text="Records left out for lack of an exchange rate.")
    display_currency = serializers.SerializerMethodField()

    @extend_schema_field(DisplayCurrencySerializer(allow_null=True))
    def get_display_currency(self, report: Any) -> dict[str, Any] | None:
        display_currency = find_display_currency(self.context["request"].membership)
        return DisplayCurrencySerializer(display_currency).data if display_currency else None
