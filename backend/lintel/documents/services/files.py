from django.db import transaction

from lintel.core.pdf import render_pdf
from lintel.documents.models import PDF_CONTENT_TYPE, Document, Media
from lintel.documents.services.media import store_media


def get_or_render_file(document: Document) -> Media:
    """Return the stored file of `document`, rendering its HTML first if no worker has done so."""
    while document.media is None:
        rendered_html = document.html
        content = render_pdf(rendered_html)
        with transaction.atomic():
            document = Document.objects.select_for_update(no_key=True).get(id=document.id)
            # Rendering holds no lock, so the document may have been replaced or rendered meanwhile.
            if document.media_id is None and document.html == rendered_html:
                file_name, audience = document.get_file_name(), document.get_audience()
                document.update_fields(media=store_media(content, file_name, PDF_CONTENT_TYPE, audience))
    return document.media
