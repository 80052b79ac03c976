"""Customises the generated OpenAPI document."""

from typing import Any

from django.conf import settings
from django.db.models import TextChoices
from drf_spectacular.hooks import postprocess_schema_enums
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.settings import patched_settings
from rest_framework import serializers

from lintel.core.fields import MAX_UPLOAD_MEGABYTES


class ErrorDetailSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True, help_text="The request field at fault.")


class ErrorResponseSerializer(serializers.Serializer[Any]):
    type = serializers.CharField()
    errors = ErrorDetailSerializer(many=True)  # type: ignore[assignment]


class ApiSchema(AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            component = self.resolve_serializer(ErrorResponseSerializer(), "response")
            operation["responses"]["4XX"] = {
                "description": "The request was refused.",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation

    def get_description(self) -> str:  # type: ignore[override]
        """Describe an operation by its handler's docstring only, not by its base class's."""
        handler = getattr(self.view, getattr(self.view, "action", self.method.lower()))
        return " ".join((handler.__doc__ or "").split())


def name_enums(result: dict[str, Any], **kwargs: Any) -> Any:
    """Name each enum component after its TextChoices class."""
    overrides: dict[str, Any] = {
        choices.__name__: choices
        for choices in TextChoices.__subclasses__()
        if choices.__module__.startswith("lintel.")
    }
    with patched_settings({"ENUM_NAME_OVERRIDES": {**overrides, "Language": settings.LANGUAGES}}):
        return postprocess_schema_enums(result, **kwargs)  # type: ignore[no-untyped-call]


def require_response_fields(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark every response field as required, since serializers always write every key."""
    for name, schema in result["components"]["schemas"].items():
        if "properties" in schema and not name.endswith("Request"):
            schema["required"] = sorted(schema["properties"])
    return result


def add_upload_limit(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Publish the limit as a one-value enum, which a client generator turns into a constant."""
    result["components"]["schemas"]["UploadLimit"] = {
        "description": "The size of the largest file that can be uploaded. A megabyte is 1,048,576 bytes.",
        "type": "integer",
        "enum": [MAX_UPLOAD_MEGABYTES],
        "x-enumNames": ["megabytes"],
    }
    return result
