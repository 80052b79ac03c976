from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response

from lintel.core.views import BaseViewSet
from lintel.users import serializers
from lintel.users.authentication import UserRequest
from lintel.users.models import SessionToken, User
from lintel.users.serializers import UserSerializer
from lintel.users.services import contacts, passwords
from lintel.users.sessions import revoke_sessions


class CurrentUserViewSet(BaseViewSet[User]):
    permission_classes = [IsAuthenticated]
    serializer_class = UserSerializer

    @extend_schema(operation_id="getCurrentUser")
    @action(["get"], detail=False, url_path="me")
    def get_current_user(self, request: UserRequest) -> Response:
        return self.build_response(request.user)

    @extend_schema(operation_id="updateCurrentUser", request=serializers.UpdateUserSerializer)
    @get_current_user.mapping.patch
    def update_current_user(self, request: UserRequest) -> Response:
        request.user.update_fields(**self.validate_body(serializers.UpdateUserSerializer))
        return self.build_response(request.user)

    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    @action(["post"], detail=False, url_path="logout")
    def sign_out(self, request: UserRequest) -> Response:
        revoke_sessions(SessionToken.objects.filter(id=request.auth.id))
        return Response(status=204)

    @extend_schema(
        operation_id="checkPassword", request=serializers.PasswordSerializer, responses={204: None}
    )
    @action(["post"], detail=False, url_path="password/check")
    def check_password(self, request: UserRequest) -> Response:
        passwords.require_password(request.user, **self.validate_body(serializers.PasswordSerializer))
        return Response(status=204)

    @extend_schema(
        operation_id="changePassword", request=serializers.ChangePasswordSerializer, responses={204: None}
    )
    @action(["post"], detail=False, url_path="password/change")
    def change_password(self, request: UserRequest) -> Response:
        """Ends the user's other sessions."""
        passwords.change_password(request.auth, **self.validate_body(serializers.ChangePasswordSerializer))
        return Response(status=204)

    @extend_schema(operation_id="requestEmailVerification", request=None, responses={204: None})
    @action(["post"], detail=False, url_path="email/resend")
    def request_email_verification(self, request: UserRequest) -> Response:
        contacts.request_email_verification(request.user, request.user.email)
        return Response(status=204)

    @extend_schema(
        operation_id="requestEmailChange", request=serializers.ChangeEmailSerializer, responses={204: None}
    )
    @action(["post"], detail=False, url_path="email")
    def request_email_change(self, request: UserRequest) -> Response:
        contacts.request_email_change(request.user, **self.validate_body(serializers.ChangeEmailSerializer))
        return Response(status=204)

    @extend_schema(
        operation_id="requestPhoneVerification",
        request=serializers.ChangePhoneSerializer,
        responses={204: None},
    )
    @action(["post"], detail=False, url_path="phone")
    def request_phone_verification(self, request: UserRequest) -> Response:
        body = self.validate_body(serializers.ChangePhoneSerializer)
        contacts.request_phone_verification(request.user, **body)
        return Response(status=204)

    @extend_schema(operation_id="removePhone", request=None, responses={200: UserSerializer})
    @request_phone_verification.mapping.delete
    def remove_phone(self, request: UserRequest) -> Response:
        request.user.update_fields(phone="")
        return self.build_response(request.user)

    @extend_schema(operation_id="verifyPhone", request=serializers.OneTimeCodeSerializer)
    @action(["post"], detail=False, url_path="phone/verify")
    def verify_phone(self, request: UserRequest) -> Response:
        contacts.verify_phone(request.user, **self.validate_body(serializers.OneTimeCodeSerializer))
        return self.build_response(request.user)

    @extend_schema(
        operation_id="registerPushToken", request=serializers.PushTokenSerializer, responses={204: None}
    )
    @action(["post"], detail=False, url_path="push-token")
    def register_push_token(self, request: UserRequest) -> Response:
        contacts.register_push_token(request.auth, **self.validate_body(serializers.PushTokenSerializer))
        return Response(status=204)


class SessionViewSet(BaseViewSet[SessionToken]):
    permission_classes = [IsAuthenticated]
    queryset = SessionToken.objects.order_by("-id")
    serializer_class = serializers.SignedInDeviceSerializer

    @extend_schema(operation_id="listSessions")
    def list(self, request: UserRequest) -> Response:
        sessions = self.get_queryset().filter(user=request.user, expires_at__gt=timezone.now())
        return self.build_page_response(sessions)

    @extend_schema(operation_id="revokeSession")
    def destroy(self, request: UserRequest, pk: UUID) -> Response:
        session = get_object_or_404(SessionToken, user=request.user, id=pk)
        revoke_sessions(SessionToken.objects.filter(id=session.id))
        return Response(status=204)
