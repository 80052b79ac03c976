from django.conf import settings
from rest_framework import serializers

from lintel.core.fields import CurrencyField, TimeZoneField
from lintel.portfolios.models import Portfolio
from lintel.workflows.services.portfolios import is_base_currency_locked


class PortfolioSettingsSerializer(serializers.ModelSerializer[Portfolio]):
    base_currency = CurrencyField()
    time_zone = TimeZoneField()
    language = serializers.ChoiceField(settings.LANGUAGES)
    is_base_currency_locked = serializers.SerializerMethodField()

    class Meta:
        model = Portfolio
        fields = ["id", "name", "base_currency", "time_zone", "language", "is_base_currency_locked"]

    def get_is_base_currency_locked(self, portfolio: Portfolio) -> bool:
        return is_base_currency_locked(portfolio)
