from collections.abc import AsyncIterator, Iterator

from asgiref.sync import sync_to_async
from django.http import StreamingHttpResponse
from django.utils import translation
from django.utils.http import content_disposition_header

from lintel.core.connections import release_connection
from lintel.core.formatting import collapse_whitespace, get_active_language


def build_download_response(
    chunks: Iterator[bytes], file_name: str, content_type: str
) -> StreamingHttpResponse:
    """Stream `chunks`, which is read lazily in the active language and may query the database."""
    headers = {
        "Content-Disposition": content_disposition_header(True, collapse_whitespace(file_name)),
        "Cache-Control": "private, no-store",
    }
    content = _generate_chunks(chunks, get_active_language())
    return StreamingHttpResponse(content, content_type=content_type, headers=headers)


async def _generate_chunks(chunks: Iterator[bytes], language: str) -> AsyncIterator[bytes]:
    # The iterator is asynchronous because Django buffers a synchronous one whole under ASGI.
    while (chunk := await sync_to_async(_read_next_chunk)(chunks, language)) is not None:
        yield chunk


def _read_next_chunk(chunks: Iterator[bytes], language: str) -> bytes | None:
    try:
        with translation.override(language):
            return next(chunks, None)
    finally:
        # A slow download must not hold a pooled connection between chunks.
        release_connection()
