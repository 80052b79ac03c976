from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from lintel.devices.authentication import DeviceKeyAuthentication, IsAddressedDevice
from lintel.devices.serializers.reports import (
    DeviceReportResultSerializer,
    DeviceReportSerializer,
    parse_report,
)
from lintel.devices.services.reports import exchange_report


class DeviceReportView(APIView):
    authentication_classes = [DeviceKeyAuthentication]
    permission_classes = [IsAddressedDevice]

    @extend_schema(
        operation_id="sendDeviceReport",
        request=DeviceReportSerializer,
        responses=DeviceReportResultSerializer,
    )
    def post(self, request: Request, pk: UUID) -> Response:
        commands = exchange_report(pk, parse_report(request.data))
        return Response(DeviceReportResultSerializer({"pending_commands": commands}).data)
