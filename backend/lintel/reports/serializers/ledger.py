from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from lintel.core.fields import ExchangeRateField, MoneyOutputField
from lintel.core.models import RecordType
from lintel.core.money import serialize_money
from lintel.core.serializers import AttributeSerializer
from lintel.ledger.models import LedgerAccount, LedgerEntry
from lintel.properties.models import PropertyKind
from lintel.reports.labels import get_category_label
from lintel.reports.serializers.common import ConvertedReportSerializer


class LedgerEntrySerializer(AttributeSerializer):
    """A positive amount raises its account, and a correction is negative."""

    id = serializers.UUIDField()
    date = serializers.DateField()
    property = serializers.UUIDField(source="property_id")
    property_name = serializers.CharField()
    unit = serializers.UUIDField(source="unit_id", allow_null=True)
    unit_label = serializers.CharField(allow_null=True)
    account = serializers.ChoiceField(LedgerAccount.choices)
    category = serializers.CharField()
    category_name = serializers.SerializerMethodField()
    description = serializers.CharField()
    amount = MoneyOutputField()
    currency = serializers.CharField()
    fx_rate = ExchangeRateField(allow_null=True)
    base_amount = serializers.SerializerMethodField(help_text="Null while the rate is pending.")
    source_type = serializers.ChoiceField(RecordType.choices)
    source_id = serializers.UUIDField()

    def get_category_name(self, entry: LedgerEntry) -> str:
        return get_category_label(entry.account, entry.category)

    @extend_schema_field(MoneyOutputField(allow_null=True))
    def get_base_amount(self, entry: LedgerEntry) -> str | None:
        if entry.base_amount is None:
            return None
        return serialize_money(entry.base_amount, self.context["request"].membership.portfolio.base_currency)


class ProfitTotalsSerializer(serializers.Serializer[Any]):
    income = MoneyOutputField()
    expense = MoneyOutputField()
    profit = MoneyOutputField()


class PeriodProfitSerializer(ProfitTotalsSerializer):
    start_date = serializers.DateField()
    end_date = serializers.DateField()


class PropertyProfitSerializer(ProfitTotalsSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    kind = serializers.ChoiceField(PropertyKind.choices)
    unit_count = serializers.IntegerField()


class UnitProfitSerializer(ProfitTotalsSerializer):
    id = serializers.UUIDField(allow_null=True, help_text="Null for the entries that belong to no unit.")
    name = serializers.CharField(allow_null=True)


class CategoryTotalSerializer(serializers.Serializer[Any]):
    account = serializers.ChoiceField(LedgerAccount.choices)
    category = serializers.CharField()
    name = serializers.CharField()
    amount = MoneyOutputField()
    previous_amount = MoneyOutputField()


class ProfitAndLossSerializer(PeriodProfitSerializer, ConvertedReportSerializer):
    """On a cash basis: money counts on the day that it is received or paid."""

    previous = PeriodProfitSerializer()
    months = PeriodProfitSerializer(many=True)
    categories = CategoryTotalSerializer(many=True)
    properties = PropertyProfitSerializer(many=True, help_text="Empty unless the report is of the portfolio.")
    units = UnitProfitSerializer(many=True, help_text="Empty unless the report is of one property.")
    tax_amount = MoneyOutputField(help_text="Tax collected, which is not income.")
