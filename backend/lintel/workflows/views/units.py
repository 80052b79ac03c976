from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import RESIDENT_PERMISSIONS, Permission
from lintel.properties.filters import UnitFilter
from lintel.properties.models import Unit
from lintel.properties.serializers import (
    CreateUnitSerializer,
    CreateUnitsSerializer,
    UnitLabelsSerializer,
    UnitSerializer,
)
from lintel.properties.services import units
from lintel.properties.unit_labels import generate_unit_labels
from lintel.workflows.serializers.properties import UpdateUnitSerializer
from lintel.workflows.services.properties import edit_unit


class UnitViewSet(PortfolioViewSet[Unit]):
    queryset = Unit.objects.select_related("property", "tenant_member", "owner_member").order_by(
        "property_id", "sort_text", "id"
    )
    serializer_class = UnitSerializer
    filterset_class = UnitFilter

    @read_operation("listUnits", Permission.VIEW_PROPERTIES, *RESIDENT_PERMISSIONS)
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response()

    @read_operation("getUnit", Permission.VIEW_PROPERTIES, *RESIDENT_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "createUnit",
        Permission.MANAGE_PROPERTIES,
        request=CreateUnitSerializer,
        responses={201: UnitSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        unit = units.create_unit(request.membership, **self.validate_body(CreateUnitSerializer))
        return self.build_response(unit, 201)

    @write_operation("updateUnit", Permission.MANAGE_PROPERTIES, request=UpdateUnitSerializer)
    def partial_update(self, request: MemberRequest, pk: UUID) -> Response:
        unit = self.get_object()
        edit_unit(request.membership, unit, **self.validate_body(UpdateUnitSerializer))
        return self.build_response(self.get_object())

    @write_operation("deleteUnit", Permission.MANAGE_PROPERTIES)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        units.delete_unit(request.membership, self.get_object())
        return Response(status=204)

    @read_operation(
        "previewUnits",
        Permission.MANAGE_PROPERTIES,
        request=CreateUnitsSerializer,
        responses=UnitLabelsSerializer,
    )
    @action(["post"], detail=False, url_path="bulk/preview")
    def preview_units(self, request: MemberRequest) -> Response:
        layout = self.validate_body(CreateUnitsSerializer)
        property = layout.pop("property")
        labels = [unit.label for unit in generate_unit_labels(**layout)]
        units.require_unused_labels(property.units.all(), labels, "prefix")
        return Response({"labels": labels})

    @write_operation(
        "createUnits",
        Permission.MANAGE_PROPERTIES,
        request=CreateUnitsSerializer,
        responses={201: UnitLabelsSerializer},
    )
    @action(["post"], detail=False, url_path="bulk")
    def create_units(self, request: MemberRequest) -> Response:
        layout = self.validate_body(CreateUnitsSerializer)
        property = layout.pop("property")
        created_units = units.create_units(request.membership, property, generate_unit_labels(**layout))
        return Response({"labels": [unit.label for unit in created_units]}, 201)
