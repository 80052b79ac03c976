from typing import Any

from rest_framework import serializers

from lintel.messaging.choices import MessageChannel
from lintel.outbox.models import FailureReason
from lintel.outbox.selectors import is_channel_available


class ChannelListField(serializers.ListField):
    """Reads at least one channel that the server has, and drops repeats."""

    child = serializers.ChoiceField(MessageChannel.choices)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_empty=False, **kwargs)

    def to_internal_value(self, data: Any) -> list[str]:
        channels = set(super().to_internal_value(data))
        if not all(is_channel_available(channel) for channel in channels - {MessageChannel.IN_APP}):
            reason = FailureReason.CHANNEL_UNAVAILABLE
            raise serializers.ValidationError(str(reason.label), reason.value)
        return [channel for channel in MessageChannel.values if channel in channels]
