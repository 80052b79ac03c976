from typing import Any

from rest_framework import serializers

from lintel.messaging.choices import MessageChannel, ReminderKind, TemplateChannel
from lintel.messaging.models import MessageTemplate
from lintel.messaging.serializers.fields import ChannelListField
from lintel.messaging.validation import MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH
from lintel.portfolios.fields import RecordField
from lintel.properties.models import Unit


class MessageTemplateSerializer(serializers.ModelSerializer[MessageTemplate]):
    class Meta:
        model = MessageTemplate
        fields = [
            "id",
            "portfolio",
            "default_key",
            "name",
            "channel",
            "subject",
            "body",
            "is_built_in",
            "is_edited",
        ]


class UpdateTemplateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=120)
    subject = serializers.CharField(max_length=MAX_SUBJECT_LENGTH, required=False, allow_blank=True)
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)


class CreateTemplateSerializer(UpdateTemplateSerializer):
    channel = serializers.ChoiceField(TemplateChannel.choices)


class PreviewTemplateSerializer(serializers.Serializer[Any]):
    unit = RecordField(Unit.objects.select_related("property", "tenant_member__user", "owner_member__user"))
    subject = serializers.CharField(max_length=MAX_SUBJECT_LENGTH, required=False, allow_blank=True)
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)


class TemplatePreviewSerializer(serializers.Serializer[Any]):
    recipient_name = serializers.CharField()
    subject = serializers.CharField()
    body = serializers.CharField()
    missing_variables = serializers.ListField(child=serializers.CharField())
    sms_segment_count = serializers.IntegerField()


class ReminderRuleSerializer(serializers.Serializer[Any]):
    portfolio = serializers.UUIDField(source="portfolio_id", read_only=True)
    kind = serializers.ChoiceField(ReminderKind.choices)
    name = serializers.CharField(source="get_kind_display", read_only=True)
    is_enabled = serializers.BooleanField()
    day_count = serializers.IntegerField(min_value=0, max_value=365)
    channels = serializers.ListField(child=serializers.ChoiceField(MessageChannel.choices))


class SetReminderRuleSerializer(ReminderRuleSerializer):
    channels = ChannelListField()
