from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from lintel.core.fields import UploadField
from lintel.core.models import RecordType
from lintel.core.serializers import AttributeSerializer
from lintel.documents.models import Document, DocumentKind, Media, ShareLink
from lintel.documents.services.share_links import build_share_url
from lintel.portfolios.fields import RecordField
from lintel.properties.models import Property, Unit


class UploadMediaSerializer(serializers.Serializer[Any]):
    file = UploadField()


class MediaSerializer(serializers.ModelSerializer[Media]):
    class Meta:
        model = Media
        fields = ["id", "file_name", "content_type", "byte_count"]


class PrintableDocumentSerializer(serializers.Serializer[Any]):
    """The HTML from which the app makes a PDF."""

    file_name = serializers.CharField()
    html = serializers.CharField()


class DocumentRowSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(DocumentKind.choices)
    title = serializers.CharField()
    tags = serializers.ListField(child=serializers.CharField())
    property_name = serializers.CharField(allow_null=True)
    unit_label = serializers.CharField(allow_null=True)
    content_type = serializers.CharField()
    created_at = serializers.DateTimeField()


class DocumentDetailSerializer(DocumentRowSerializer):
    property = serializers.UUIDField(source="property_id", allow_null=True)
    unit = serializers.UUIDField(source="unit_id", allow_null=True)
    payer_name = serializers.CharField(
        source="payer_member.display_name", allow_null=True, help_text="The tenant or owner who may see it."
    )
    media = serializers.UUIDField(source="media_id", allow_null=True)
    file_name = serializers.CharField(source="get_file_name")
    record_type = serializers.SerializerMethodField()
    record_id = serializers.UUIDField(allow_null=True)

    @extend_schema_field(serializers.ChoiceField(RecordType.choices, allow_null=True))
    def get_record_type(self, document: Document) -> str | None:
        return document.record_type or None


class DocumentFieldsSerializer(serializers.Serializer[Any]):
    title = serializers.CharField(max_length=200)
    tags = serializers.ListField(child=serializers.CharField(max_length=40), max_length=20, required=False)
    property = RecordField(
        Property.objects.all(), required=False, allow_null=True, help_text="Ignored when there is a `unit`."
    )
    unit = RecordField(Unit.objects.all(), required=False, allow_null=True)
    is_visible_to_payer = serializers.BooleanField(required=False)

    def validate_tags(self, tags: list[str]) -> list[str]:
        return list({tag.casefold(): tag for tag in tags}.values())


class CreateDocumentSerializer(DocumentFieldsSerializer):
    media = RecordField(Media.objects.all())


class CreateShareLinkSerializer(serializers.Serializer[Any]):
    document = RecordField(Document.objects.only("id"))


class ShareLinkSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    url = serializers.SerializerMethodField(help_text="Null in a replayed response.")
    created_by_name = serializers.CharField(source="created_by.display_name")
    expires_at = serializers.DateTimeField()

    def get_url(self, link: ShareLink) -> str | None:
        return build_share_url(link)
