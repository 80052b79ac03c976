import mimetypes
from collections.abc import Sequence
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import QuerySet
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidInputError
from lintel.documents.images import sanitize_image
from lintel.documents.models import Media
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership


def store_media(
    content: bytes,
    file_name: str,
    content_type: str,
    audience: Audience,
    uploaded_by: Membership | None = None,
) -> Media:
    """Store a file for `audience`. Without `uploaded_by` it is a generated file, attached from the start."""
    return Media.objects.create(
        storage_path=default_storage.save(f"{audience.portfolio_id}/{uuid4()}", ContentFile(content)),
        file_name=file_name,
        content_type=content_type,
        byte_count=len(content),
        uploaded_by=uploaded_by,
        is_attached=uploaded_by is None,
        **audience.get_column_values(),
    )


def upload_media(actor: Membership, content: bytes, file_name: str) -> Media:
    content_type = mimetypes.guess_type(file_name)[0] or "application/octet-stream"
    if image := sanitize_image(content):
        content, content_type = image
    elif content_type in ("image/jpeg", "image/png", "image/webp"):
        raise InvalidInputError("file", "invalid_image", _("This file is not a picture."))
    return store_media(
        content, file_name, content_type, Audience(actor.portfolio_id, member_ids=[actor.id]), actor
    )


def attach_media(uploads: Sequence[Media], audience: Audience, field: str) -> None:
    """Give `uploads` the audience of the record that now holds them. An upload attaches only once."""
    unattached_media = Media.objects.filter(id__in=[media.id for media in uploads], is_attached=False)
    if unattached_media.update(is_attached=True, **audience.get_column_values()) != len(uploads):
        raise InvalidInputError(field, "already_attached", _("This file is already in use. Upload it again."))


def set_media_audience(media: QuerySet[Media], audience: Audience) -> None:
    media.update(**audience.get_column_values())
