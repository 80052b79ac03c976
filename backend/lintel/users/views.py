from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from lintel.core.views import BaseViewSet
from lintel.users import services
from lintel.users.authentication import UserRequest
from lintel.users.models import User
from lintel.users.serializers import (
    NewSessionSerializer,
    RegisterSerializer,
    SignInSerializer,
    UserSerializer,
)


class SignInViewSet(BaseViewSet[User]):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="registerUser", request=RegisterSerializer, responses={201: NewSessionSerializer}
    )
    @action(["post"], detail=False, url_path="register")
    def register_user(self, request: Request) -> Response:
        result = services.register_user(**self.validate_body(RegisterSerializer))
        return Response(NewSessionSerializer(result).data, 201)

    @extend_schema(operation_id="signIn", request=SignInSerializer, responses=NewSessionSerializer)
    @action(["post"], detail=False, url_path="login")
    def sign_in(self, request: Request) -> Response:
        result = services.sign_in_with_password(**self.validate_body(SignInSerializer))
        return Response(NewSessionSerializer(result).data)


class CurrentUserViewSet(BaseViewSet[User]):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getCurrentUser", responses=UserSerializer)
    @action(["get"], detail=False, url_path="me")
    def get_current_user(self, request: UserRequest) -> Response:
        return Response(UserSerializer(request.user).data)

    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    @action(["post"], detail=False, url_path="logout")
    def sign_out(self, request: UserRequest) -> Response:
        request.auth.delete()
        return Response(status=204)
