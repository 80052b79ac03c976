from decimal import Decimal
from typing import Any

from rest_framework import serializers

from lintel.associations.choices import SplitMethod
from lintel.associations.services.cost_allocations import MeterReading
from lintel.billing.choices import ChargeKind, InvoiceStatus, PayerRole
from lintel.core.fields import DateInputField, MoneyInputField, MoneyOutputField
from lintel.core.serializers import AttributeSerializer
from lintel.portfolios.fields import RecordField, RecordListField
from lintel.properties.models import Property, Unit


class QuantityField(serializers.DecimalField):
    def __init__(self, max_digits: int = 15, **kwargs: Any) -> None:
        super().__init__(max_digits, 3, min_value=Decimal(0), **kwargs)


class MeterReadingSerializer(serializers.Serializer[MeterReading]):
    unit = serializers.UUIDField(source="unit_id")
    previous_reading = QuantityField(required=False, help_text="Defaults to 0.")
    current_reading = QuantityField()

    def validate(self, attrs: dict[str, Any]) -> MeterReading:
        return MeterReading(**attrs)


class PreviewCostAllocationSerializer(serializers.Serializer[Any]):
    property = RecordField(Property.objects.all())
    amount = MoneyInputField()
    method = serializers.ChoiceField(SplitMethod.choices)
    units = RecordListField(Unit.objects.all(), required=False, help_text="Defaults to every unit.")
    readings = serializers.ListField(child=MeterReadingSerializer(), required=False)
    total_consumption = QuantityField(
        required=False, allow_null=True, help_text="Defaults to the metered total."
    )


class CreateCostAllocationSerializer(PreviewCostAllocationSerializer):
    kind = serializers.ChoiceField(ChargeKind.choices)
    description = serializers.CharField(max_length=200)
    due_date = DateInputField()
    consumption_unit = serializers.CharField(max_length=12, required=False, allow_blank=True)
    payer_role = serializers.ChoiceField(PayerRole.choices, required=False)


class CostShareSerializer(AttributeSerializer):
    unit = serializers.UUIDField(source="unit_id")
    unit_label = serializers.CharField()
    weight = serializers.DecimalField(14, 6, normalize_output=True)
    previous_reading = QuantityField(allow_null=True)
    current_reading = QuantityField(allow_null=True)
    consumption = QuantityField(source="get_consumption", allow_null=True)
    amount = MoneyOutputField(source="get_amount")
    invoice = serializers.UUIDField(source="invoice_id", allow_null=True)
    status = serializers.ChoiceField(InvoiceStatus.choices, allow_null=True)


class CostSharePreviewSerializer(CostShareSerializer):
    unit_label = serializers.CharField(source="unit.label")


class CostAllocationPreviewSerializer(serializers.Serializer[Any]):
    method = serializers.ChoiceField(SplitMethod.choices)
    shares = CostSharePreviewSerializer(many=True)


class CostAllocationSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    property = serializers.UUIDField(source="property_id")
    property_name = serializers.CharField(source="property.name")
    kind = serializers.ChoiceField(ChargeKind.choices)
    description = serializers.CharField()
    currency = serializers.CharField()
    amount = MoneyOutputField()
    shared_amount = MoneyOutputField()
    method = serializers.ChoiceField(SplitMethod.choices)
    due_date = serializers.DateField()
    total_weight = serializers.DecimalField(20, 6, normalize_output=True)
    total_consumption = QuantityField(20, allow_null=True)
    consumption_unit = serializers.CharField()
    cancellation_reason = serializers.CharField()


class CostAllocationDetailSerializer(CostAllocationSerializer):
    paid_amount = MoneyOutputField()
    outstanding_amount = MoneyOutputField()
    shares = CostShareSerializer(many=True, source="share_list")


class CostShareDetailSerializer(CostShareSerializer):
    metered_amount = MoneyOutputField()
    shared_amount = MoneyOutputField()
    allocation = CostAllocationSerializer()
