from uuid import UUID

from rest_framework.response import Response

from lintel.devices.filters import DeviceScheduleFilter
from lintel.devices.models import DeviceSchedule
from lintel.devices.serializers.schedules import (
    CreateDeviceScheduleSerializer,
    DeviceScheduleInputSerializer,
    DeviceScheduleSerializer,
)
from lintel.devices.services.schedules import create_schedule, delete_schedule, update_schedule
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class DeviceScheduleViewSet(PortfolioViewSet[DeviceSchedule]):
    queryset = DeviceSchedule.objects.select_related("device").order_by("time", "id")
    serializer_class = DeviceScheduleSerializer
    filterset_class = DeviceScheduleFilter

    @read_operation("listDeviceSchedules", Permission.VIEW_DEVICES)
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response()

    @read_operation("getDeviceSchedule", Permission.VIEW_DEVICES)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "createDeviceSchedule",
        Permission.MANAGE_DEVICES,
        request=CreateDeviceScheduleSerializer,
        responses={201: DeviceScheduleSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        schedule = create_schedule(request.membership, **self.validate_body(CreateDeviceScheduleSerializer))
        return self.build_response(schedule, 201)

    @write_operation("updateDeviceSchedule", Permission.MANAGE_DEVICES, request=DeviceScheduleInputSerializer)
    def partial_update(self, request: MemberRequest, pk: UUID) -> Response:
        schedule = self.get_object()
        changes = self.validate_body(DeviceScheduleInputSerializer)
        return self.build_response(update_schedule(request.membership, schedule, **changes))

    @write_operation("deleteDeviceSchedule", Permission.MANAGE_DEVICES)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        delete_schedule(request.membership, self.get_object())
        return Response(status=204)
