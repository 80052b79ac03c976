import re
from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from lintel.core.models import RecordType
from lintel.core.search import build_search_index, build_short_word_index, normalize_text
from lintel.portfolios.audience import Audience
from lintel.portfolios.models import AudienceModel, Membership, PortfolioModel
from lintel.portfolios.querysets import AudienceQuerySet, PortfolioQuerySet
from lintel.portfolios.roles import TEAM_ROLES
from lintel.properties.models import Property, Unit

PDF_CONTENT_TYPE = "application/pdf"
RESERVED_FILE_NAME_CHARACTERS = re.compile(r'[\\/:*?"<>|\s]+')


def build_pdf_name(title: str) -> str:
    return f"{RESERVED_FILE_NAME_CHARACTERS.sub(' ', title).strip()}.pdf"


class MediaQuerySet(AudienceQuerySet["Media"]):
    pass


class Media(AudienceModel):
    """A stored file. Only its uploader can read it until a record attaches it and sets its audience."""

    storage_path = models.CharField()
    file_name = models.CharField()
    content_type = models.CharField()
    byte_count = models.PositiveBigIntegerField()
    uploaded_by = models.ForeignKey(Membership, models.PROTECT, null=True, related_name="+")
    is_attached = models.BooleanField(default=False)

    objects = MediaQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="media_list", fields=["portfolio", "id"]),
            models.Index(name="media_unattached", fields=["created_at"], condition=Q(is_attached=False)),
        ]

    def is_image(self) -> bool:
        return self.content_type in ("image/jpeg", "image/png")


class DocumentKind(models.TextChoices):
    UPLOAD = "upload"
    LEASE = "lease"
    RECEIPT = "receipt"
    STATEMENT = "statement"


class DocumentQuerySet(AudienceQuerySet["Document"]):
    pass


class Document(AudienceModel):
    """A searchable file: an upload, or a PDF that Lintel generated."""

    kind = models.CharField(choices=DocumentKind)
    title = models.CharField()
    tags = ArrayField(models.CharField(), default=list)
    property = models.ForeignKey(Property, models.PROTECT, null=True, db_index=False)
    unit = models.ForeignKey(Unit, models.PROTECT, null=True)
    # The first member that the audience names: the tenant or unit owner who may see the document.
    payer_member = models.ForeignKey(Membership, models.PROTECT, null=True)
    # Null until `html` has been rendered.
    media = models.ForeignKey(Media, models.PROTECT, null=True)
    # The source of a generated PDF, frozen at issue.
    html = models.TextField(blank=True)
    # The record that a generated document is about.
    record_type = models.CharField(choices=RecordType, blank=True)
    record_id = models.UUIDField(null=True, db_index=True)
    search_text = models.TextField()

    objects = DocumentQuerySet.as_manager()

    class Meta:
        default_related_name = "documents"
        constraints = [models.CheckConstraint(name="document_has_content", condition=~Q(media=None, html=""))]
        indexes = [
            models.Index(name="document_list", fields=["portfolio", "created_at", "id"]),
            models.Index(name="document_kind_list", fields=["portfolio", "kind", "created_at", "id"]),
            models.Index(name="document_property_list", fields=["property", "created_at", "id"]),
            GinIndex(name="document_named_members", fields=["audience_member_ids"]),
            build_search_index("document_search"),
            build_short_word_index("document_short_words"),
        ]

    def get_audience(self) -> Audience:
        return Audience(
            self.portfolio_id, self.audience_permission, self.audience_property_id, self.audience_member_ids
        )

    def set_audience(self, audience: Audience) -> None:
        for column, value in audience.get_column_values().items():
            setattr(self, column, value)
        self.property_id = audience.property_id
        self.payer_member_id = next(iter(audience.member_ids), None)

    def get_file_name(self) -> str:
        return self.media.file_name if self.media else build_pdf_name(self.title)

    def build_search_text(self) -> str:
        return normalize_text(
            self.title,
            *self.tags,
            self.property.name if self.property else "",
            self.unit.label if self.unit else "",
            self.payer_member.display_name if self.payer_member else "",
        )


class ShareLinkQuerySet(PortfolioQuerySet["ShareLink"]):
    def filter_by_membership(self, membership: Membership) -> Self:
        links = self.filter(document__in=Document.objects.filter_by_membership(membership))
        return links if membership.role in TEAM_ROLES else links.filter(created_by=membership)

    def filter_live(self) -> Self:
        return self.filter(revoked_at=None, expires_at__gt=timezone.now())


class ShareLink(PortfolioModel):
    """A link to a document. Its URL holds the signed id, so the row stores no secret."""

    document = models.ForeignKey(Document, models.CASCADE, related_name="share_links")
    created_by = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    expires_at = models.DateTimeField()
    revoked_at = models.DateTimeField(null=True)

    objects = ShareLinkQuerySet.as_manager()

    def is_withdrawn(self) -> bool:
        """Return whether the link was revoked, or its creator has lost access to the document."""
        creator = self.created_by
        is_member = creator.removed_at is None and creator.user_id is not None
        has_access = is_member and self.document.get_audience().includes_member(creator)
        return self.revoked_at is not None or not has_access
