from typing import Any

from rest_framework import serializers

from lintel.billing.models import ChargeSchedule
from lintel.billing.serializers.common import PercentField
from lintel.billing.services.rent_increases import RentIncrease
from lintel.core.fields import DateInputField, MoneyOutputField
from lintel.portfolios.fields import RecordField, RecordListField
from lintel.properties.models import Property
from lintel.properties.unit_labels import MAX_BULK_UNIT_COUNT


class RentIncreaseFieldsSerializer(serializers.Serializer[Any]):
    percent = PercentField(help_text="Of the rent in force on the day before `effective_date`.")
    effective_date = DateInputField()


class PreviewRentIncreasesSerializer(RentIncreaseFieldsSerializer):
    property = RecordField(Property.objects.all())


class IncreaseRentsSerializer(RentIncreaseFieldsSerializer):
    schedules = RecordListField(
        ChargeSchedule.objects.all(), allow_empty=False, max_length=MAX_BULK_UNIT_COUNT
    )


class RentIncreaseSerializer(serializers.Serializer[RentIncrease]):
    id = serializers.UUIDField(source="schedule.id", help_text="The charge schedule.")
    unit_label = serializers.CharField(source="schedule.unit_label")
    payer_name = serializers.CharField(source="schedule.payer_name", allow_null=True)
    currency = serializers.CharField()
    amount = MoneyOutputField()
    new_amount = MoneyOutputField()
    has_planned_change = serializers.BooleanField(
        help_text="Whether the rent already changes after today, or on or after `effective_date`."
    )


class RentIncreasePreviewSerializer(serializers.Serializer[Any]):
    increases = RentIncreaseSerializer(many=True)


class IncreasedRentsSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(child=serializers.UUIDField())
