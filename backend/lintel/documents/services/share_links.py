"""Signed links that open a document without an account."""

from datetime import timedelta

from django.conf import settings
from django.core import signing
from django.db import transaction
from django.urls import reverse
from django.utils import timezone

from lintel.documents import texts
from lintel.documents.models import Document, ShareLink
from lintel.documents.services.documents import lock_document, log_document
from lintel.portfolios.models import Membership

LINK_LIFETIME = timedelta(days=7)


@transaction.atomic
def create_share_link(actor: Membership, document: Document) -> ShareLink:
    document = lock_document(document)
    link = ShareLink.objects.create(
        portfolio_id=document.portfolio_id,
        document=document,
        created_by=actor,
        expires_at=timezone.now() + LINK_LIFETIME,
    )
    log_document(actor, document, texts.LINK_CREATED)
    return link


@transaction.atomic
def revoke_share_link(actor: Membership, link: ShareLink) -> None:
    if ShareLink.objects.filter(id=link.id, revoked_at=None).update(revoked_at=timezone.now()):
        log_document(actor, link.document, texts.LINK_REVOKED)


def build_share_url(link: ShareLink) -> str:
    return f"{settings.PUBLIC_URL}{reverse('shared-document', args=[_create_signer().sign(link.id.hex)])}"


def find_share_link(token: str) -> ShareLink | None:
    """Return the link that `token` signs, even if it has expired or was revoked."""
    try:
        link_id = _create_signer().unsign(token)
    except signing.BadSignature:
        return None
    return ShareLink.objects.select_related("document__media", "created_by").filter(id=link_id).first()


def _create_signer() -> signing.Signer:
    return signing.Signer(salt="lintel.documents.share_link", sep=".")
