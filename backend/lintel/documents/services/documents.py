"""Attaches, edits and deletes documents."""

from functools import partial
from typing import Any

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.utils.translation import gettext as _

from lintel.core.bulk import update_instances
from lintel.core.errors import AccessDeniedError, InvalidInputError
from lintel.core.models import RecordType
from lintel.core.records import RecordReference
from lintel.core.stored_text import TextTemplate
from lintel.documents import texts
from lintel.documents.models import Document, DocumentKind, Media
from lintel.documents.services.media import attach_media, set_media_audience
from lintel.portfolios.activity import publish_change, record_activity
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission


@transaction.atomic
def create_document(
    actor: Membership, *, media: Media, is_visible_to_payer: bool = False, **fields: Any
) -> Document:
    document = Document(portfolio=actor.portfolio, kind=DocumentKind.UPLOAD, media=media, **fields)
    document.set_audience(_build_upload_audience(actor, document, is_visible_to_payer))
    attach_media([media], document.get_audience(), "media")
    document.search_text = document.build_search_text()
    document.save()
    log_document(actor, document, texts.DOCUMENT_ADDED)
    return document


@transaction.atomic
def update_document(actor: Membership, document: Document, **changes: Any) -> None:
    """Change `document`. A generated one takes only a new `title` and `tags`."""
    document = lock_document(document)
    previous_audience, previous_unit_id = document.get_audience(), document.unit_id
    if changes.keys() - {"title", "tags"}:
        _require_upload(document)
    is_visible_to_payer = changes.pop("is_visible_to_payer", None)
    for field, value in changes.items():
        setattr(document, field, value)

    if document.kind == DocumentKind.UPLOAD:
        if document.unit_id != previous_unit_id:
            document.payer_member = None
        if is_visible_to_payer is None:
            is_visible_to_payer = document.payer_member_id is not None
        document.set_audience(_build_upload_audience(actor, document, is_visible_to_payer))
        set_media_audience(Media.objects.filter(documents=document), document.get_audience())
    document.search_text = document.build_search_text()
    document.save()
    log_document(actor, document, texts.DOCUMENT_EDITED)
    if document.get_audience() != previous_audience:
        publish_change(RecordType.DOCUMENT, previous_audience)


@transaction.atomic
def delete_document(actor: Membership, document: Document) -> None:
    document = lock_document(document)
    _require_upload(document)
    log_document(actor, document, texts.DOCUMENT_DELETED)
    media = document.media
    assert media is not None
    document.delete()
    media.delete()
    transaction.on_commit(partial(default_storage.delete, media.storage_path))


def set_document_audience(documents: QuerySet[Document], audience: Audience) -> None:
    """Give `documents`, which stay on their property, and their files to `audience`."""
    documents.update(payer_member=next(iter(audience.member_ids), None), **audience.get_column_values())
    set_media_audience(Media.objects.filter(id__in=documents.values("media")), audience)
    reindex_documents(documents)


def reindex_documents(documents: QuerySet[Document]) -> None:
    """Rebuild the search column of `documents` after a name or label in them has changed."""
    rows = documents.only("title", "tags", "property_id", "unit_id", "payer_member_id")
    loaded_documents = list(rows.prefetch_related("property", "unit", "payer_member"))
    for document in loaded_documents:
        document.search_text = document.build_search_text()
    update_instances(loaded_documents, ["search_text"])


def lock_document(document: Document) -> Document:
    """Lock and reload `document`, which a concurrent request may have deleted."""
    locked_document = Document.objects.select_for_update().filter(id=document.id).first()
    if locked_document is None:
        raise AccessDeniedError
    return locked_document


def log_document(actor: Membership, document: Document, template: TextTemplate) -> None:
    record_activity(
        actor,
        template.bind_parameters(title=document.title),
        RecordReference(RecordType.DOCUMENT, document.id),
        document.get_audience(),
    )


def _build_upload_audience(actor: Membership, document: Document, is_visible_to_payer: bool) -> Audience:
    unit = document.unit
    property_id = unit.property_id if unit else document.property_id
    if not actor.can_access_property(property_id):
        raise InvalidInputError("property", "required", _("Choose one of your properties."))
    if not is_visible_to_payer:
        return Audience(actor.portfolio_id, Permission.VIEW_LEASES, property_id)
    # The payer is fixed when the document is shared, so that the next tenant never inherits it.
    payer_id = document.payer_member_id or ((unit.tenant_member_id or unit.owner_member_id) if unit else None)
    if payer_id is None:
        message = _("Choose a unit that has a tenant or an owner.")
        raise InvalidInputError("is_visible_to_payer", "no_payer", message)
    return Audience(actor.portfolio_id, Permission.VIEW_LEASES, property_id, [payer_id])


def _require_upload(document: Document) -> None:
    if document.kind != DocumentKind.UPLOAD:
        message = _("This document was issued by Lintel. Only its title and tags can change.")
        raise InvalidInputError(None, "generated_document", message)
