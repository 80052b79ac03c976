from rest_framework import serializers

from lintel.core.fields import MoneyOutputField
from lintel.core.serializers import AttributeSerializer
from lintel.properties.models import UnitStatus
from lintel.properties.serializers import PropertySerializer
from lintel.reports.selectors.property_overview import PropertyOverview, UnitGridState


class PropertyOverviewSerializer(serializers.Serializer[PropertyOverview]):
    """An amount is null for a member who may not view it."""

    property = PropertySerializer()
    unit_count = serializers.IntegerField(source="figures.unit_count")
    occupied_unit_count = serializers.IntegerField(source="figures.occupied_unit_count")
    overdue_amount = MoneyOutputField("property.currency", source="figures.overdue_amount", allow_null=True)
    month = serializers.DateField(help_text="The first day of the month that `profit_amount` covers.")
    profit_amount = MoneyOutputField("profit_currency", allow_null=True)
    profit_currency = serializers.CharField()
    rate_pending_count = serializers.IntegerField()


class UnitGridCellSerializer(AttributeSerializer):
    id = serializers.UUIDField(source="unit.id")
    label = serializers.CharField(source="unit.label")  # type: ignore[assignment]
    floor = serializers.IntegerField(source="unit.floor", allow_null=True)
    tenant_name = serializers.CharField(source="unit.tenant_name", allow_null=True)
    owner_name = serializers.CharField(source="unit.owner_name", allow_null=True)
    status = serializers.ChoiceField(UnitStatus.choices, source="unit.get_status")
    state = serializers.ChoiceField(UnitGridState.choices)
    balance_due = MoneyOutputField(allow_null=True)
    currency = serializers.CharField()
