from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.devices.filters import DeviceFilter
from lintel.devices.history import get_history
from lintel.devices.models import Device
from lintel.devices.selectors import count_devices, list_devices
from lintel.devices.serializers.devices import (
    CommandQuerySerializer,
    DeviceCommandLogSerializer,
    DeviceCommandSerializer,
    DeviceHistorySerializer,
    DeviceKeySerializer,
    DeviceRowSerializer,
    DeviceScopeSerializer,
    DeviceSerializer,
    DeviceSummarySerializer,
    HistoryQuerySerializer,
    RegisterDeviceSerializer,
    RegisteredDeviceSerializer,
    UpdateDeviceSerializer,
)
from lintel.devices.serializers.reports import DeviceStateSerializer
from lintel.devices.services.commands import send_command, set_maintenance_lock
from lintel.devices.services.devices import delete_device, register_device, replace_device_key, update_device
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission

ROW_COLUMNS = (
    "name",
    "sort_text",
    "kind",
    "sensor_type",
    "property__name",
    "last_seen",
    "is_on",
    "level",
    "switched_at",
    "is_locked",
    "last_command",
    "reading_value",
    "reading_unit",
    "usage_baseline",
    "daily_usage",
    "recent_distances",
    "empty_distance_cm",
    "full_distance_cm",
    "capacity_litres",
    "low_level_percent",
)


class DeviceViewSet(PortfolioViewSet[Device]):
    queryset = Device.objects.select_related("property")
    serializer_class = DeviceSerializer
    filterset_class: type[DeviceFilter] | None = DeviceFilter

    @read_operation(
        "listDevices",
        Permission.VIEW_DEVICES,
        parameters=[DeviceScopeSerializer],
        responses=DeviceRowSerializer(many=True),
    )
    def list(self, request: MemberRequest) -> Response:
        devices = list_devices(request.membership, **self.validate_query(DeviceScopeSerializer))
        rows = devices.select_related("last_command").only(*ROW_COLUMNS)
        return self.build_page_response(self.filter_queryset(rows), DeviceRowSerializer)

    @read_operation(
        "getDeviceSummary",
        Permission.VIEW_DEVICES,
        parameters=[DeviceScopeSerializer],
        responses=DeviceSummarySerializer,
    )
    @action(["get"], detail=False, url_path="summary")
    def get_summary(self, request: MemberRequest) -> Response:
        counts = count_devices(request.membership, **self.validate_query(DeviceScopeSerializer))
        return Response(DeviceSummarySerializer(counts).data)

    @read_operation("getDevice", Permission.VIEW_DEVICES)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "registerDevice",
        Permission.MANAGE_DEVICES,
        secret_fields=["device_key"],
        request=RegisterDeviceSerializer,
        responses={201: RegisteredDeviceSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        device, device_key = register_device(
            request.membership, **self.validate_body(RegisterDeviceSerializer)
        )
        return Response({**DeviceSerializer(device).data, "device_key": device_key}, 201)

    @write_operation("updateDevice", Permission.MANAGE_DEVICES, request=UpdateDeviceSerializer)
    def partial_update(self, request: MemberRequest, pk: UUID) -> Response:
        device_id = self.get_object().id
        changes = self.validate_body(UpdateDeviceSerializer)
        return self.build_response(update_device(request.membership, device_id, **changes))

    @write_operation("deleteDevice", Permission.MANAGE_DEVICES)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        delete_device(request.membership, self.get_object().id)
        return Response(status=204)

    @write_operation(
        "replaceDeviceKey",
        Permission.MANAGE_DEVICES,
        secret_fields=["device_key"],
        responses=DeviceKeySerializer,
    )
    @action(["post"], detail=True, url_path="key")
    def replace_key(self, request: MemberRequest, pk: UUID) -> Response:
        return Response({"device_key": replace_device_key(request.membership, self.get_object().id)})

    @write_operation(
        "sendDeviceCommand",
        Permission.CONTROL_DEVICES,
        request=DeviceStateSerializer,
        responses={201: DeviceCommandSerializer},
    )
    @extend_schema(parameters=[CommandQuerySerializer])
    @action(["post"], detail=True, url_path="command")
    def send_command(self, request: MemberRequest, pk: UUID) -> Response:
        command = send_command(
            request.membership,
            self.get_object().id,
            **self.validate_body(DeviceStateSerializer),
            **self.validate_query(CommandQuerySerializer),
        )
        return Response(DeviceCommandSerializer(command).data, 201)

    @read_operation(
        "listDeviceCommands", Permission.VIEW_DEVICES, responses=DeviceCommandLogSerializer(many=True)
    )
    @action(["get"], detail=True, url_path="commands", filterset_class=None)
    def list_commands(self, request: MemberRequest, pk: UUID) -> Response:
        commands = self.get_object().commands.select_related("member").order_by("-created_at", "-id")
        return self.build_page_response(commands, DeviceCommandLogSerializer)

    @write_operation("lockDevice", Permission.CONTROL_DEVICES)
    @action(["post"], detail=True, url_path="lock")
    def add_maintenance_lock(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(
            set_maintenance_lock(request.membership, self.get_object().id, is_locked=True)
        )

    @write_operation("unlockDevice", Permission.CONTROL_DEVICES)
    @action(["post"], detail=True, url_path="unlock")
    def remove_maintenance_lock(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(
            set_maintenance_lock(request.membership, self.get_object().id, is_locked=False)
        )

    @read_operation(
        "getDeviceHistory",
        Permission.VIEW_DEVICES,
        parameters=[HistoryQuerySerializer],
        responses=DeviceHistorySerializer,
    )
    @action(["get"], detail=True, url_path="history")
    def get_history(self, request: MemberRequest, pk: UUID) -> Response:
        history = get_history(self.get_object(), **self.validate_query(HistoryQuerySerializer))
        return Response(DeviceHistorySerializer(history).data)
