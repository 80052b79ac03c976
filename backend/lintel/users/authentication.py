from typing import Any

from django.utils.translation import gettext as _
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from lintel.users.models import SessionToken, User
from lintel.users.sessions import resume_session


class UserRequest(Request):
    """The type of a request that SessionTokenAuthentication has accepted."""

    user: User
    auth: SessionToken


class SessionTokenAuthentication(TokenAuthentication):
    def authenticate_credentials(self, key: str) -> tuple[User, SessionToken]:
        session = resume_session(key)
        if session is None:
            raise AuthenticationFailed(_("Your session has ended. Sign in again."))
        return session.user, session


class SessionTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = SessionTokenAuthentication
    name = "sessionToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {
            "type": "apiKey",
            "in": "header",
            "name": "Authorization",
            "description": "`Token <token>`. Calls on a portfolio also need the `X-Membership-Id` header.",
        }
