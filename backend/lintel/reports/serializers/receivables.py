from typing import Any

from rest_framework import serializers

from lintel.core.fields import MoneyOutputField
from lintel.core.serializers import AttributeSerializer
from lintel.properties.models import UnitStatus
from lintel.reports.serializers.common import ConvertedReportSerializer


class AgeBucketSerializer(serializers.Serializer[Any]):
    min_days = serializers.IntegerField(help_text="Days after the due date.")
    max_days = serializers.IntegerField(allow_null=True)
    amount = MoneyOutputField()


class ArrearsSummarySerializer(ConvertedReportSerializer):
    amount = MoneyOutputField()
    buckets = AgeBucketSerializer(many=True)


class UnitRowSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    unit_label = serializers.CharField()
    property_name = serializers.CharField()
    currency = serializers.CharField()


class PayerArrearsSerializer(UnitRowSerializer):
    id = serializers.UUIDField(source="billing_account_id", help_text="The billing account.")
    payer_name = serializers.CharField(allow_null=True)
    amount = MoneyOutputField(source="arrears_amount")
    oldest_due_date = serializers.DateField()
    invoice_count = serializers.IntegerField()


class RentRollSummarySerializer(ConvertedReportSerializer):
    monthly_rent = MoneyOutputField()
    unit_count = serializers.IntegerField()
    occupied_unit_count = serializers.IntegerField()


class RentRollRowSerializer(UnitRowSerializer, AttributeSerializer):
    tenant_name = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(UnitStatus.choices)
    monthly_rent = MoneyOutputField(allow_null=True)


class DepositsHeldSerializer(ConvertedReportSerializer):
    amount = MoneyOutputField()
    account_count = serializers.IntegerField()


class PayerDepositSerializer(UnitRowSerializer):
    payer_name = serializers.CharField(allow_null=True)
    amount = MoneyOutputField(source="deposit_amount")


class CollectionTotalsSerializer(serializers.Serializer[Any]):
    paid_amount = MoneyOutputField()
    due_amount = MoneyOutputField()
    forecast_amount = MoneyOutputField()
    total_amount = MoneyOutputField()


class MonthCollectionsSerializer(CollectionTotalsSerializer):
    month = serializers.DateField(help_text="The first day of the month.")


class CollectionsReportSerializer(CollectionTotalsSerializer, ConvertedReportSerializer):
    months = MonthCollectionsSerializer(many=True)
