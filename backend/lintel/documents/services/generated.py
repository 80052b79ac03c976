"""Documents that Lintel writes: leases, receipts and statements."""

from collections.abc import Sequence

from django.db import transaction

from lintel.core.after_commit import enqueue_task
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.documents.models import Document, DocumentKind, Media
from lintel.documents.tasks import render_document
from lintel.portfolios.activity import publish_change
from lintel.portfolios.audience import Audience
from lintel.properties.models import Unit


@transaction.atomic
def store_generated_document(
    *,
    kind: DocumentKind,
    title: str,
    audience: Audience,
    html: str = "",
    media: Media | None = None,
    unit: Unit | None = None,
    record: RecordReference | None = None,
    tags: Sequence[str] = (),
) -> Document:
    """List a document for `audience`. A worker renders `html`, unless its PDF is given as `media`.

    `record` is the record that the document is about. The caller logs the activity.
    """
    document = Document(
        kind=kind,
        title=title,
        tags=list(tags),
        html=html,
        media=media,
        unit=unit,
        record_type=record.type if record else "",
        record_id=record.id if record else None,
    )
    document.set_audience(audience)
    document.search_text = document.build_search_text()
    document.save()
    if media is None:
        enqueue_task(render_document, str(document.id))
    publish_change(RecordType.DOCUMENT, audience)
    return document
