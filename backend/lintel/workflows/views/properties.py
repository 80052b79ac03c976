from typing import Any
from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.billing.selectors.properties import calculate_property_figures
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import RESIDENT_PERMISSIONS, Permission
from lintel.properties.filters import PropertyFilter
from lintel.properties.models import Property
from lintel.properties.serializers import PropertyInputSerializer, PropertySerializer
from lintel.properties.services.properties import create_property
from lintel.workflows.serializers.properties import PropertyRowSerializer
from lintel.workflows.services.properties import (
    archive_property,
    edit_property,
    remove_property,
    restore_property,
)


class PropertyViewSet(PortfolioViewSet[Property]):
    queryset = Property.objects.order_by("search_text", "id")
    serializer_class = PropertySerializer
    filterset_class = PropertyFilter

    @read_operation(
        "listProperties",
        Permission.VIEW_PROPERTIES,
        *RESIDENT_PERMISSIONS,
        responses=PropertyRowSerializer(many=True),
    )
    def list(self, request: MemberRequest) -> Response:
        properties: Any = self.paginate_queryset(self.filter_queryset(self.get_queryset()))
        figures = calculate_property_figures(request.membership, properties)
        for property in properties:
            property.figures = figures[property.id]
        return self.get_paginated_response(PropertyRowSerializer(properties, many=True).data)

    @read_operation("getProperty", Permission.VIEW_PROPERTIES, *RESIDENT_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "createProperty",
        Permission.MANAGE_PROPERTIES,
        request=PropertyInputSerializer,
        responses={201: PropertySerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        property = create_property(request.membership, **self.validate_body(PropertyInputSerializer))
        return self.build_response(property, 201)

    @write_operation("updateProperty", Permission.MANAGE_PROPERTIES, request=PropertyInputSerializer)
    def partial_update(self, request: MemberRequest, pk: UUID) -> Response:
        property = self.get_object()
        edit_property(request.membership, property, **self.validate_body(PropertyInputSerializer))
        return self.build_response(property)

    @write_operation("deleteProperty", Permission.MANAGE_PROPERTIES)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        remove_property(request.membership, self.get_object())
        return Response(status=204)

    @write_operation("archiveProperty", Permission.MANAGE_PROPERTIES)
    @action(["post"], detail=True, url_path="archive")
    def archive_property(self, request: MemberRequest, pk: UUID) -> Response:
        property = self.get_object()
        archive_property(request.membership, property)
        return self.build_response(property)

    @write_operation("restoreProperty", Permission.MANAGE_PROPERTIES)
    @action(["post"], detail=True, url_path="restore")
    def restore_property(self, request: MemberRequest, pk: UUID) -> Response:
        property = self.get_object()
        restore_property(request.membership, property)
        return self.build_response(property)
