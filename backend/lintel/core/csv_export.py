"""CSV downloads that stream in constant memory and open safely in a spreadsheet."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from decimal import Decimal
from io import StringIO
from itertools import chain
from typing import Any

from django.db.models import QuerySet
from django.http import StreamingHttpResponse

from lintel.core.pagination import filter_after_key, get_sort_columns, get_sort_key
from lintel.core.streaming import build_download_response

BATCH_SIZE = 2000
# Excel reads a file without it in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = frozenset("=+-@")

# Pass an amount as a Decimal rounded with `round_money`: a str is always written as text.
CsvRow = Sequence[str | int | Decimal | date | None]


def build_csv_response(
    file_name: str, header: Sequence[str], batches: Iterable[Iterable[CsvRow]]
) -> StreamingHttpResponse:
    """Stream `header` and each batch of rows. `batches` is read lazily, and may query the database."""
    return stream_csv_chunks(file_name, header, (format_csv_rows(batch).encode() for batch in batches))


def stream_csv_chunks(
    file_name: str, header: Sequence[str], chunks: Iterable[bytes]
) -> StreamingHttpResponse:
    content = chain([format_csv_header(header)], chunks)
    return build_download_response(content, file_name, "text/csv; charset=utf-8")


def generate_batches(queryset: QuerySet[Any, Any], batch_size: int = BATCH_SIZE) -> Iterator[list[Any]]:
    """Yield all rows of `queryset`, ordered as KeysetPagination requires, with one query a batch."""
    columns = get_sort_columns(queryset)
    remaining_rows = queryset
    while batch := list(remaining_rows[:batch_size]):
        yield batch
        if len(batch) < batch_size:
            return
        remaining_rows = filter_after_key(queryset, get_sort_key(batch[-1], columns))


def format_csv_rows(rows: Iterable[CsvRow]) -> str:
    """Format `rows`, with an apostrophe before any text that a spreadsheet would evaluate."""
    rows = list(rows)
    # Most values repeat and few are formulas, so each distinct value is tested once.
    formulas = {
        cell: f"'{cell}"
        for cell in set(chain.from_iterable(rows))
        if isinstance(cell, str) and cell.lstrip()[:1] in FORMULA_PREFIXES
    }
    if formulas:
        rows = [[formulas.get(cell, cell) if isinstance(cell, str) else cell for cell in row] for row in rows]
    output = StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue()


def format_csv_header(header: Sequence[str]) -> bytes:
    return (BYTE_ORDER_MARK + format_csv_rows([header])).encode()
