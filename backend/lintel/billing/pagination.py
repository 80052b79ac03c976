from typing import Any

from rest_framework.request import Request
from rest_framework.utils.urls import replace_query_param

from lintel.core.pagination import KeysetPagination, parse_page_query


class MovementPagination(KeysetPagination):
    """Pages the result of `list_movements`, newest first."""

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        cursor, page_size = parse_page_query(request)
        movements = [movement for movement in reversed(queryset) if not cursor or movement.get_key() < cursor]
        if len(movements) > page_size:
            next_cursor = movements[page_size - 1].get_key()
            self.next_url = replace_query_param(request.build_absolute_uri(), "cursor", next_cursor)
        return movements[:page_size]
