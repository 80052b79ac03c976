from typing import Any, TypeVar

from django.db.models import Model, QuerySet
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from lintel.core.formatting import get_locale
from lintel.core.reference_data import list_currencies, list_time_zones

ModelT = TypeVar("ModelT", bound=Model)
SerializerClass = type[serializers.BaseSerializer[Any]]


def create_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False, use_regex_path=False)


class BaseViewSet(GenericViewSet[ModelT]):
    lookup_value_converter = "uuid"

    def validate_body(self, serializer_class: SerializerClass) -> dict[str, Any]:
        return self._validate_data(serializer_class, self.request.data)

    def validate_query(self, serializer_class: SerializerClass) -> dict[str, Any]:
        return self._validate_data(serializer_class, self.request.query_params)

    def _validate_data(self, serializer_class: SerializerClass, data: Any) -> dict[str, Any]:
        serializer = serializer_class(
            data=data, context=self.get_serializer_context(), partial=self.request.method == "PATCH"
        )
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def build_page_response(
        self, queryset: QuerySet[Any, Any] | None = None, serializer_class: SerializerClass | None = None
    ) -> Response:
        """Return one page of `queryset`, which defaults to the view's filtered queryset."""
        if queryset is None:
            queryset = self.filter_queryset(self.get_queryset())
        serializer_class = serializer_class or self.get_serializer_class()
        page: Any = self.paginate_queryset(queryset)
        serializer = serializer_class(page, many=True, context=self.get_serializer_context())
        return self.get_paginated_response(serializer.data)

    def build_response(self, record: ModelT, status: int = 200) -> Response:
        return Response(self.get_serializer(record).data, status)


class HealthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="getHealth", responses=inline_serializer("Health", {"status": serializers.CharField()})
    )
    def get(self, request: Request) -> Response:
        return Response({"status": "ok"})


class NamedCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    name = serializers.CharField()


class ReferenceDataSerializer(serializers.Serializer[Any]):
    currencies = NamedCodeSerializer(many=True)
    time_zones = NamedCodeSerializer(many=True)


class ReferenceDataView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getReferenceData", responses=ReferenceDataSerializer)
    def get(self, request: Request) -> Response:
        locale = get_locale()
        return Response({"currencies": list_currencies(locale), "time_zones": list_time_zones(locale)})
