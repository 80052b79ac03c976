from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from lintel.outbox.models import DeliveryChannel
from lintel.outbox.selectors import is_channel_available


class ChannelAvailabilitySerializer(serializers.Serializer[Any]):
    email = serializers.BooleanField()
    sms = serializers.BooleanField()
    push = serializers.BooleanField()


class ChannelAvailabilityView(APIView):
    # The sign-in screen needs it.
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(operation_id="getChannelAvailability", responses=ChannelAvailabilitySerializer)
    def get(self, request: Request) -> Response:
        return Response({channel: is_channel_available(channel) for channel in DeliveryChannel.values})
