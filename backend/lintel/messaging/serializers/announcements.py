from typing import Any

from rest_framework import serializers

from lintel.messaging.choices import AudienceType, MessageChannel, RecipientStatus, SkipReason
from lintel.messaging.models import Announcement, InboxMessage
from lintel.messaging.selectors.deliveries import COUNT_COLUMNS
from lintel.messaging.serializers.fields import ChannelListField
from lintel.messaging.serializers.settings import TemplatePreviewSerializer
from lintel.messaging.validation import MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH, validate_sms_length
from lintel.outbox.models import FailureReason
from lintel.portfolios.fields import RecordField, RecordListField
from lintel.properties.models import Property, Unit


class AnnouncementSerializer(serializers.ModelSerializer[Announcement]):
    sender_name = serializers.CharField(source="sender.display_name", allow_null=True)

    class Meta:
        model = Announcement
        fields = [
            "id",
            "created_at",
            "sender_name",
            "is_reminder",
            "audience",
            "target_name",
            "channels",
            "subject",
            "body",
            "sms_body",
            "recipient_count",
            *COUNT_COLUMNS,
        ]


class AudienceSerializer(serializers.Serializer[Any]):
    audience = serializers.ChoiceField(AudienceType.choices)
    property = RecordField(Property.objects.all(), required=False, allow_null=True)
    units = RecordListField(Unit.objects.all(), required=False, max_length=10_000)


class RecipientCountSerializer(serializers.Serializer[Any]):
    recipient_count = serializers.IntegerField()


class SendAnnouncementSerializer(AudienceSerializer):
    channels = ChannelListField()
    subject = serializers.CharField(max_length=MAX_SUBJECT_LENGTH)
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)
    sms_body = serializers.CharField(
        max_length=MAX_BODY_LENGTH, required=False, allow_blank=True, help_text="Defaults to `body`."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if MessageChannel.SMS in attrs["channels"]:
            validate_sms_length(attrs.get("sms_body") or attrs["body"], "sms_body")
        return attrs


class RecipientWarningSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    description = serializers.CharField()
    channel = serializers.ChoiceField(MessageChannel.choices, allow_null=True)
    recipient_count = serializers.IntegerField()
    names = serializers.ListField(child=serializers.CharField(), help_text="The first 50.")


class AnnouncementPreviewSerializer(RecipientCountSerializer):
    reachable_count = serializers.IntegerField()
    sms_recipient_count = serializers.IntegerField()
    sms_segment_count = serializers.IntegerField()
    warnings = RecipientWarningSerializer(many=True)
    sample = TemplatePreviewSerializer(allow_null=True)


class DeliveryQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(RecipientStatus.choices, required=False)


class DeliverySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    member = serializers.UUIDField(source="member_id")
    member_name = serializers.CharField()
    channel = serializers.ChoiceField(MessageChannel.choices)
    status = serializers.ChoiceField(RecipientStatus.choices)
    reason = serializers.SerializerMethodField(help_text="Why it has not been sent.")

    def get_reason(self, delivery: Any) -> str:
        if delivery.skip_reason:
            return str(SkipReason(delivery.skip_reason).label)
        return str(FailureReason(delivery.failure_reason).label) if delivery.failure_reason else ""


class SendReminderSerializer(serializers.Serializer[Any]):
    channels = ChannelListField(required=False)


class InboxMessageSerializer(serializers.ModelSerializer[InboxMessage]):
    class Meta:
        model = InboxMessage
        fields = ["id", "created_at", "sender_name", "is_reminder", "subject", "body", "read_at"]
