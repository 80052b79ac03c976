from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from lintel.documents.models import Document, Media
from lintel.documents.services.files import get_or_render_file

# Long enough for a draft or a queued write to attach its uploads.
UNATTACHED_LIFETIME = timedelta(days=90)


@shared_task
def delete_unattached_media() -> None:
    expired_media = Media.objects.filter(
        is_attached=False, created_at__lt=timezone.now() - UNATTACHED_LIFETIME
    )
    for media in expired_media.iterator():
        default_storage.delete(media.storage_path)
        media.delete()


@shared_task
def render_missing_documents() -> None:
    for document_id in Document.objects.filter(media=None).values_list("id", flat=True):
        render_document.delay(str(document_id))


@shared_task
def render_document(document_id: str) -> None:
    get_or_render_file(Document.objects.get(id=document_id))
