from typing import Any
from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.portfolios.operations import PortfolioViewSet, read_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property
from lintel.reports.selectors.property_overview import build_grid_cell, get_property_overview, list_grid_units
from lintel.reports.serializers.property_overview import PropertyOverviewSerializer, UnitGridCellSerializer


class PropertyOverviewViewSet(PortfolioViewSet[Property]):
    queryset = Property.objects.all()

    @read_operation("getPropertyOverview", Permission.VIEW_PROPERTIES, responses=PropertyOverviewSerializer)
    @action(["get"], detail=True, url_path="overview")
    def get_overview(self, request: MemberRequest, pk: UUID) -> Response:
        overview = get_property_overview(request.membership, self.get_object())
        return Response(PropertyOverviewSerializer(overview).data)

    @read_operation(
        "listUnitGridCells", Permission.VIEW_PROPERTIES, responses=UnitGridCellSerializer(many=True)
    )
    @action(["get"], detail=True, url_path="unit-grid")
    def list_grid_cells(self, request: MemberRequest, pk: UUID) -> Response:
        """Lists the property's units from the top floor down, each with its payment state."""
        units: Any = self.paginate_queryset(list_grid_units(self.get_object()))
        cells: Any = [build_grid_cell(request.membership, unit) for unit in units]
        return self.get_paginated_response(UnitGridCellSerializer(cells, many=True).data)
