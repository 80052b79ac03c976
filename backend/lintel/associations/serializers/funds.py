from typing import Any

from rest_framework import serializers

from lintel.core.fields import DateInputField, MoneyInputField, MoneyOutputField
from lintel.core.models import RecordType


class UpdateFundSerializer(serializers.Serializer[Any]):
    opening_amount = MoneyInputField(allow_zero=True)
    opening_date = DateInputField()
    alert_threshold = MoneyInputField(allow_zero=True, required=False, allow_null=True)


class MonthBalanceSerializer(serializers.Serializer[Any]):
    month = serializers.DateField()
    balance = MoneyOutputField()


class FundSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="property.id", help_text="The property's id.")
    property_name = serializers.CharField(source="property.name")
    currency = serializers.CharField(source="property.currency")
    time_zone = serializers.CharField(source="property.time_zone")
    balance = MoneyOutputField("property.currency")
    opening_amount = MoneyOutputField("property.currency")
    opening_date = serializers.DateField(allow_null=True)
    collected_amount = MoneyOutputField("property.currency")
    spent_amount = MoneyOutputField("property.currency")
    alert_threshold = MoneyOutputField(
        "property.currency", source="property.fund_alert_threshold", allow_null=True
    )
    is_low = serializers.BooleanField()
    rate_pending_count = serializers.IntegerField()
    months = MonthBalanceSerializer(many=True)


class FundMovementSerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    title = serializers.CharField()
    amount = MoneyOutputField()
    balance = MoneyOutputField()
    record_type = serializers.ChoiceField(RecordType.choices, source="record.type", allow_null=True)
    record_id = serializers.UUIDField(source="record.id", allow_null=True)


class FundMovementsSerializer(serializers.Serializer[Any]):
    movements = FundMovementSerializer(many=True)
