from django.core.files.storage import default_storage
from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes

from lintel.core.formatting import collapse_whitespace
from lintel.documents.models import PDF_CONTENT_TYPE, Media

# Values for the `responses` argument of an operation.
PDF_RESPONSE = {(200, PDF_CONTENT_TYPE): OpenApiTypes.BINARY}
FILE_RESPONSE = {(200, "*/*"): OpenApiTypes.BINARY}


def build_media_response(media: Media) -> HttpResponse:
    """Serve `media`. Only re-encoded images are inline: an HTML or SVG upload could run scripts."""
    with default_storage.open(media.storage_path) as file:
        return build_file_response(
            file.read(), media.file_name, media.content_type, is_inline=media.is_image()
        )


def build_pdf_response(content: bytes, file_name: str) -> HttpResponse:
    return build_file_response(content, file_name, PDF_CONTENT_TYPE)


def build_file_response(
    content: bytes, file_name: str, content_type: str, *, is_inline: bool = False
) -> HttpResponse:
    headers = {
        "Content-Disposition": content_disposition_header(not is_inline, collapse_whitespace(file_name)),
        "Content-Security-Policy": "sandbox",
        "Cache-Control": "private, no-store",
    }
    return HttpResponse(content, content_type, headers=headers)
