from typing import Any

from rest_framework import serializers

from lintel.alerts.models import AlertType
from lintel.assistant.choices import (
    AssistantActionType,
    AssistantChartColor,
    AssistantChartType,
    AssistantRole,
)
from lintel.assistant.models import AssistantMessage
from lintel.core.fields import MoneyInputField, MoneyOutputField
from lintel.core.models import RecordType
from lintel.core.serializers import AttributeSerializer

MAX_QUESTION_LENGTH = 1000
MAX_RECORD_OFFSET = 10**6


class AskAssistantSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=MAX_QUESTION_LENGTH)


class AssistantRecordSerializer(AttributeSerializer):
    type = serializers.ChoiceField(RecordType.choices)
    id = serializers.UUIDField()
    title = serializers.CharField()
    subtitle = serializers.CharField()
    value = serializers.CharField()
    unit_label = serializers.CharField()
    alert_type = serializers.ChoiceField(
        AlertType.choices, allow_null=True, help_text="Set when the row stands for all alerts of this type."
    )


class AssistantRecordQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.IntegerField(min_value=0, max_value=MAX_RECORD_OFFSET, default=0)


class AssistantRecordPageSerializer(serializers.Serializer[Any]):
    results = AssistantRecordSerializer(many=True)
    next = serializers.CharField(allow_null=True)


class AssistantFigureSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    value = serializers.CharField()


class AssistantSeriesSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    color = serializers.ChoiceField(AssistantChartColor.choices)
    values = serializers.ListField(child=serializers.FloatField(), help_text="For drawing only.")
    total = serializers.CharField()


class AssistantChartSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(AssistantChartType.choices)
    series = AssistantSeriesSerializer(many=True)
    months = serializers.ListField(child=serializers.DateField())


class AssistantActionSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(AssistantActionType.choices)
    subject = serializers.CharField()
    property = serializers.UUIDField(allow_null=True)
    unit = serializers.UUIDField(allow_null=True)
    start_date = serializers.DateField(allow_null=True)
    end_date = serializers.DateField(allow_null=True)


class AssistantCitationSerializer(serializers.Serializer[Any]):
    title = serializers.CharField()
    summary = serializers.CharField()
    reference = serializers.CharField()
    url = serializers.URLField()


class AssistantContentSerializer(serializers.Serializer[Any]):
    body = serializers.CharField(help_text="The opening sentences of `text`.")
    highlight = serializers.CharField(help_text="The main figure, as it appears in `body`.")
    scope = serializers.CharField(help_text="The subject, filters and period that the answer covers.")
    records = AssistantRecordSerializer(many=True)
    record_count = serializers.IntegerField(help_text="How many records there are, listed or not.")
    figures = AssistantFigureSerializer(many=True)
    chart = AssistantChartSerializer(allow_null=True)
    actions = AssistantActionSerializer(many=True)
    citations = AssistantCitationSerializer(many=True)
    choices = serializers.ListField(child=serializers.CharField(), help_text="Send one as the next `text`.")
    needs_clarification = serializers.BooleanField()
    has_legal_notice = serializers.BooleanField()


class AssistantMessageSerializer(AssistantContentSerializer):
    id = serializers.UUIDField()
    role = serializers.ChoiceField(AssistantRole.choices)
    text = serializers.CharField(help_text="Everything but the records and the chart, as plain text.")
    created_at = serializers.DateTimeField()

    def to_representation(self, instance: AssistantMessage) -> dict[str, Any]:
        return super().to_representation(vars(instance) | instance.content)


class AssistantSuggestionsSerializer(serializers.Serializer[Any]):
    questions = serializers.ListField(child=serializers.CharField())


class SetMarketRentSerializer(serializers.Serializer[Any]):
    amount = MoneyInputField(allow_null=True, help_text="Per square metre and month. Null removes it.")


class MarketRentSerializer(serializers.Serializer[Any]):
    property_name = serializers.CharField()
    currency = serializers.CharField()
    amount = MoneyOutputField(allow_null=True, help_text="Per square metre and month.")
