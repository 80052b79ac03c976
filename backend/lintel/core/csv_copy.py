"""CSV rows that PostgreSQL formats itself, for exports too long to format in Python."""

import string
from collections.abc import Iterator, Mapping, Sequence
from typing import Any

from django.core.exceptions import EmptyResultSet
from django.db import connection
from django.db.models import Case, Func, JSONField, QuerySet, TextField, Value, When
from django.db.models.expressions import Combinable
from django.db.models.functions import Coalesce, Concat, Left
from django.db.models.lookups import In

from lintel.core.csv_export import FORMULA_PREFIXES
from lintel.core.pagination import filter_after_key, get_sort_columns
from lintel.core.snapshots import open_snapshot

BATCH_SIZE = 10_000


def build_text_cell(column: str) -> Case:
    """Return `column`, with an apostrophe before any text that a spreadsheet would evaluate."""
    stripped_text = Func(column, Value(string.whitespace), function="ltrim", output_field=TextField())
    is_formula = In(Left(stripped_text, 1), sorted(FORMULA_PREFIXES))
    escaped_text = Concat(Value("'"), column, output_field=TextField())
    return Case(When(is_formula, then=escaped_text), default=column, output_field=TextField())


def build_label_cell(column: str, labels: Mapping[str, str]) -> Coalesce:
    """Return the label for the value of `column`, or the value itself if it has none."""
    label = Func(Value(labels, JSONField()), column, function="jsonb_object_field_text")
    return Coalesce(label, column, output_field=TextField())


def copy_csv_rows(rows: QuerySet[Any, Any]) -> Iterator[bytes]:
    """Yield each row of a `values_list` queryset. Its columns of user text must be `build_text_cell`."""
    try:
        query, parameters = rows.query.sql_with_params()
    except EmptyResultSet:
        return
    with connection.cursor() as cursor, cursor.copy(f"COPY ({query}) TO STDOUT CSV", parameters) as copy:
        for line in copy:
            # COPY ends a row with LF, and RFC 4180 with CRLF.
            yield bytes(line[:-1]) + b"\r\n"


def copy_csv_batches(records: QuerySet[Any], cells: Sequence[Combinable]) -> Iterator[bytes]:
    """Yield the `cells` of `records`, ordered as KeysetPagination requires, with one transaction a batch."""
    columns = get_sort_columns(records)
    remaining_records = records
    while True:
        with open_snapshot():
            content = b"".join(copy_csv_rows(remaining_records.values_list(*cells)[:BATCH_SIZE]))
            last_key = remaining_records.values_list(*columns)[BATCH_SIZE - 1 :].first()
        yield content
        if last_key is None:
            return
        remaining_records = filter_after_key(records, last_key)
