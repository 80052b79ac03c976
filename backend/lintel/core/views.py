from typing import Any, TypeVar

from django.db.models import Model, QuerySet
from rest_framework import serializers
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.viewsets import GenericViewSet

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

    def build_reloaded_response(self, record: ModelT, status: int = 200) -> Response:
        """Respond with `record` as it is stored now, with the queryset's annotations."""
        return self.build_response(self.get_queryset().get(pk=record.pk), status)
