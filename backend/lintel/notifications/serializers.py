from typing import Any

from rest_framework import serializers

from lintel.core.fields import StoredTextField
from lintel.core.serializers import AttributeSerializer
from lintel.notifications.models import Notification, NotificationChannel, NotificationType


class NotificationSerializer(serializers.ModelSerializer[Notification], AttributeSerializer):
    title = StoredTextField()
    body = StoredTextField()

    class Meta:
        model = Notification
        fields = ["id", "type", "title", "body", "record_type", "record_id", "created_at", "read_at"]


class UnreadCountSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField(help_text="At most 100.")


class NotificationPreferenceSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(NotificationType.choices)
    channels = serializers.ListField(child=serializers.ChoiceField(NotificationChannel.choices))
