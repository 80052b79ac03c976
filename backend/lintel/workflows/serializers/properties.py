from rest_framework import serializers

from lintel.core.fields import DateInputField, MoneyOutputField
from lintel.core.serializers import AttributeSerializer
from lintel.properties.serializers import PropertySerializer, UnitInputSerializer


class PropertyRowSerializer(PropertySerializer, AttributeSerializer):
    unit_count = serializers.IntegerField(source="figures.unit_count")
    occupied_unit_count = serializers.IntegerField(source="figures.occupied_unit_count")
    overdue_amount = MoneyOutputField(
        source="figures.overdue_amount",
        allow_null=True,
        help_text="Null for a member who may not view billing.",
    )
    rate_pending_count = serializers.IntegerField(source="figures.rate_pending_count")

    class Meta(PropertySerializer.Meta):
        fields = [
            *PropertySerializer.Meta.fields,
            "unit_count",
            "occupied_unit_count",
            "overdue_amount",
            "rate_pending_count",
        ]


class UpdateUnitSerializer(UnitInputSerializer):
    effective_date = DateInputField(
        required=False, help_text="The last billed day of the replaced tenant or owner. Defaults to today."
    )
