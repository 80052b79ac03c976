from collections.abc import Iterable
from functools import cached_property
from typing import Any
from uuid import UUID

from django.db import connection
from django.db.models import QuerySet

from lintel.core.lookups import format_id_array

PLACEHOLDER_IDS = ["placeholder"]


class IdQuery:
    """A `values_list` queryset that is filtered by ids in `id_column`, and compiled to SQL only once.

    The ORM's converters do not run, so a JSON column is returned as text.
    """

    def __init__(self, queryset: QuerySet[Any, Any], id_column: str) -> None:
        self.queryset = queryset
        self.id_column = id_column

    def fetch_rows(self, ids: Iterable[UUID]) -> list[Any]:
        sql, compiled_parameters = self._statement
        parameters = list(compiled_parameters)
        parameters[parameters.index(format_id_array(PLACEHOLDER_IDS))] = format_id_array(ids)
        with connection.cursor() as cursor:
            cursor.execute(sql, parameters)
            rows: list[Any] = cursor.fetchall()
        return rows

    @cached_property
    def _statement(self) -> tuple[str, tuple[Any, ...]]:
        return self.queryset.filter(**{f"{self.id_column}__in_ids": PLACEHOLDER_IDS}).query.sql_with_params()
