from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response

from lintel.core.views import BaseViewSet
from lintel.users import serializers
from lintel.users.models import User
from lintel.users.rate_limits import get_client_address
from lintel.users.serializers import NewSessionSerializer
from lintel.users.services import contacts, passwords, sign_in
from lintel.users.sessions import create_session


class SignInViewSet(BaseViewSet[User]):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="registerUser",
        request=serializers.RegisterSerializer,
        responses={201: NewSessionSerializer},
    )
    @action(["post"], detail=False, url_path="register")
    def register_user(self, request: Request) -> Response:
        body = self.validate_body(serializers.RegisterSerializer)
        user = sign_in.register_user(
            get_client_address(request),
            email=body["email"],
            password=body["password"],
            display_name=body["display_name"],
        )
        return _start_session(user, body, 201)

    @extend_schema(
        operation_id="signIn", request=serializers.SignInSerializer, responses=NewSessionSerializer
    )
    @action(["post"], detail=False, url_path="login")
    def sign_in(self, request: Request) -> Response:
        body = self.validate_body(serializers.SignInSerializer)
        client_address = get_client_address(request)
        if "phone" in body:
            user = sign_in.sign_in_with_code(client_address, phone=body["phone"], code=body["code"])
        else:
            user = sign_in.sign_in_with_password(
                client_address, email=body["email"], password=body["password"]
            )
        return _start_session(user, body)

    @extend_schema(
        operation_id="requestSignInCode", request=serializers.SignInCodeSerializer, responses={204: None}
    )
    @action(["post"], detail=False, url_path="code")
    def request_sign_in_code(self, request: Request) -> Response:
        """Answers alike whether or not a user has verified `phone`."""
        body = self.validate_body(serializers.SignInCodeSerializer)
        sign_in.request_sign_in_code(get_client_address(request), **body)
        return Response(status=204)

    @extend_schema(
        operation_id="requestPasswordReset",
        request=serializers.ForgottenPasswordSerializer,
        responses={204: None},
    )
    @action(["post"], detail=False, url_path="password/forgot")
    def request_password_reset(self, request: Request) -> Response:
        """Answers alike whether or not `email` has an account."""
        body = self.validate_body(serializers.ForgottenPasswordSerializer)
        passwords.request_password_reset(get_client_address(request), **body)
        return Response(status=204)

    @extend_schema(
        operation_id="resetPassword",
        request=serializers.ResetPasswordSerializer,
        responses=NewSessionSerializer,
    )
    @action(["post"], detail=False, url_path="password/reset")
    def reset_password(self, request: Request) -> Response:
        """Ends every session of the user, and starts a new one."""
        body = self.validate_body(serializers.ResetPasswordSerializer)
        user = passwords.reset_password(code=body["code"], new_password=body["new_password"])
        return _start_session(user, body)

    @extend_schema(
        operation_id="verifyEmail", request=serializers.OneTimeCodeSerializer, responses={204: None}
    )
    @action(["post"], detail=False, url_path="email/verify")
    def verify_email(self, request: Request) -> Response:
        contacts.verify_email(**self.validate_body(serializers.OneTimeCodeSerializer))
        return Response(status=204)


def _start_session(user: User, body: dict[str, Any], status: int = 200) -> Response:
    token = create_session(user, body.get("device_name", ""))
    return Response(NewSessionSerializer({"token": token, "user": user}).data, status)
