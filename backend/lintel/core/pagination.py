import json
from collections.abc import Sequence
from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import F, Field, Func, QuerySet, Value
from django.db.models.lookups import GreaterThan, LessThan
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from django.utils.translation import gettext as _
from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from lintel.core.errors import InvalidInputError
from lintel.core.serializers import ShallowCopySerializer

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class _Row(Func):
    function = "ROW"
    output_field: Field[Any, Any] = Field()


class _PageQuerySerializer(ShallowCopySerializer):
    cursor = serializers.CharField(default="")
    page_size = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, default=DEFAULT_PAGE_SIZE)


def parse_page_query(request: Request) -> tuple[str, int]:
    """Return the cursor, which is empty for the first page, and the page size."""
    query = _PageQuerySerializer(data=request.query_params)
    query.is_valid(raise_exception=True)
    return query.validated_data["cursor"], query.validated_data["page_size"]


def get_sort_columns(queryset: QuerySet[Any, Any]) -> list[str]:
    ordering = [str(column) for column in queryset.query.order_by]
    columns = [column.removeprefix("-") for column in ordering]
    if len({column.startswith("-") for column in ordering}) != 1 or not columns[-1].endswith("id"):
        raise ValueError(f"queryset ordering must have one direction and end in an id, got {ordering}")
    return columns


def get_sort_key(row: Any, columns: Sequence[str]) -> list[Any]:
    """Return the values of `columns` in `row`, which is a model instance or a `values()` dict."""
    return [row[column] if isinstance(row, dict) else getattr(row, column) for column in columns]


def filter_after_key(queryset: QuerySet[Any, Any], sort_key: Sequence[Any]) -> QuerySet[Any, Any]:
    """Keep the rows that follow `sort_key`. A row comparison lets PostgreSQL seek in a matching index."""
    columns = get_sort_columns(queryset)
    query = queryset.query.chain()
    fields = [F(column).resolve_expression(query).output_field for column in columns]
    values = [Value(field.to_python(value), field) for field, value in zip(fields, sort_key, strict=True)]
    comparison = LessThan if str(queryset.query.order_by[0]).startswith("-") else GreaterThan
    return queryset.filter(comparison(_Row(*columns), _Row(*values)))


class KeysetPagination(BasePagination):
    """Pages a queryset by its own `order_by`: non-null columns in one direction, ending in `id`."""

    next_url: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        cursor, page_size = parse_page_query(request)
        columns = get_sort_columns(queryset)
        if cursor:
            queryset = self._apply_cursor(queryset, cursor)
        rows = list(queryset[: page_size + 1])
        if len(rows) > page_size:
            sort_key = [str(value) for value in get_sort_key(rows[page_size - 1], columns)]
            next_cursor = urlsafe_base64_encode(json.dumps(sort_key).encode())
            self.next_url = replace_query_param(request.build_absolute_uri(), "cursor", next_cursor)
        return rows[:page_size]

    def _apply_cursor(self, queryset: QuerySet[Any, Any], cursor: str) -> QuerySet[Any, Any]:
        key_field = serializers.ListField(
            child=serializers.CharField(allow_blank=True, trim_whitespace=False)
        )
        try:
            sort_key = key_field.run_validation(json.loads(urlsafe_base64_decode(cursor)))
            return filter_after_key(queryset, sort_key)
        except (ValueError, RecursionError, ValidationError, serializers.ValidationError) as error:
            raise InvalidInputError("cursor", "invalid", _("This page link is not valid.")) from error

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        page_size_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_SIZE}
        return [
            {"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}},
            {"name": "page_size", "in": "query", "required": False, "schema": page_size_schema},
        ]
