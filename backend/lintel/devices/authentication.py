from typing import Any
from uuid import UUID

from django.contrib.auth.models import AnonymousUser
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from lintel.core.tokens import hash_token
from lintel.devices.models import Device


class DeviceKeyAuthentication(TokenAuthentication):
    """Sets `request.auth` to the id of the device that the key belongs to."""

    keyword = "Device"

    def authenticate_credentials(self, key: str) -> tuple[AnonymousUser, UUID]:
        device_id = Device.objects.filter(key_digest=hash_token(key)).values_list("id", flat=True).first()
        if device_id is None:
            raise AuthenticationFailed("The device key is unknown or has been replaced.")
        return AnonymousUser(), device_id


class IsAddressedDevice(BasePermission):
    message = "The device key belongs to another device."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return bool(request.auth == view.kwargs["pk"])


class DeviceKeyScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = DeviceKeyAuthentication
    name = "deviceKey"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "apiKey", "in": "header", "name": "Authorization", "description": "`Device <key>`."}
