from collections.abc import Iterable
from typing import Any

from django.core.exceptions import EmptyResultSet
from django.db import connection
from django.db.models import QuerySet
from psycopg import Cursor


def fetch_pipelined(querysets: Iterable[QuerySet[Any, Any]]) -> list[list[Any]]:
    """Return the rows of each `values_list` queryset. PostgreSQL runs one while Python compiles the next.

    The ORM's converters do not run, so no column may be JSON.
    """
    connection.ensure_connection()
    with connection.wrap_database_errors:
        with connection.connection.pipeline():
            cursors = [_send_query(queryset) for queryset in querysets]
        return [cursor.fetchall() if cursor else [] for cursor in cursors]


def _send_query(queryset: QuerySet[Any, Any]) -> Cursor[Any] | None:
    try:
        cursor: Cursor[Any] = connection.connection.execute(*queryset.query.sql_with_params())
    except EmptyResultSet:
        return None
    return cursor
