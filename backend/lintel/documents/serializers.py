from typing import Any

from django.core.files import File
from django.utils.translation import gettext as _
from rest_framework import serializers

from lintel.documents.models import Media

MAX_UPLOAD_MEGABYTES = 25


class UploadField(serializers.FileField):
    def to_internal_value(self, data: Any) -> "File[bytes]":
        file: File[bytes] = super().to_internal_value(data)
        if file.size > MAX_UPLOAD_MEGABYTES * 1024 * 1024:
            message = _("Files can be up to {limit} MB.").format(limit=MAX_UPLOAD_MEGABYTES)
            raise serializers.ValidationError(message, "file_too_large")
        return file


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
