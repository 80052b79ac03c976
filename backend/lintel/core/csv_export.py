"""CSV downloads that stream in constant memory and open safely in a spreadsheet."""

import csv
from collections.abc import AsyncIterator, Iterable, Iterator, Sequence
from datetime import date
from decimal import Decimal
from io import StringIO
from typing import Any

from asgiref.sync import sync_to_async
from django.db import connection
from django.db.models import QuerySet
from django.http import StreamingHttpResponse
from django.utils import translation
from django.utils.http import content_disposition_header

from lintel.core.formatting import collapse_whitespace, get_active_language
from lintel.core.pagination import filter_after_key, get_sort_columns, get_sort_key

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
    headers = {
        "Content-Disposition": content_disposition_header(True, collapse_whitespace(file_name)),
        "Cache-Control": "private, no-store",
    }
    chunks = _generate_chunks(header, iter(batches), get_active_language())
    return StreamingHttpResponse(chunks, content_type="text/csv; charset=utf-8", headers=headers)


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
    output = StringIO()
    csv.writer(output).writerows(
        [
            f"'{cell}" if isinstance(cell, str) and cell.lstrip()[:1] in FORMULA_PREFIXES else cell
            for cell in row
        ]
        for row in rows
    )
    return output.getvalue()


async def _generate_chunks(
    header: Sequence[str], batches: Iterator[Iterable[CsvRow]], language: str
) -> AsyncIterator[str]:
    # The iterator is asynchronous because Django buffers a synchronous one whole under ASGI.
    yield BYTE_ORDER_MARK + format_csv_rows([header])
    while (chunk := await sync_to_async(_format_next_batch)(batches, language)) is not None:
        yield chunk


def _format_next_batch(batches: Iterator[Iterable[CsvRow]], language: str) -> str | None:
    try:
        with translation.override(language):
            batch = next(batches, None)
            return None if batch is None else format_csv_rows(batch)
    finally:
        # A slow download must not hold a pooled connection between batches.
        if not connection.in_atomic_block:
            connection.close()
