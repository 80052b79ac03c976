from collections.abc import Callable
from typing import TYPE_CHECKING, Any, cast
from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from lintel.core.errors import AccessDeniedError
from lintel.portfolios.models import Membership
from lintel.users.authentication import UserRequest
from lintel.users.models import User

if TYPE_CHECKING:
    from rest_framework.views import APIView


class MemberRequest(UserRequest):
    """The type of a request that HasDeclaredPermission has accepted."""

    membership: Membership


def get_active_membership(user: User, membership_id: str) -> Membership:
    """Return the membership of `user` with `membership_id`, or raise AccessDeniedError."""
    try:
        return user.memberships.filter_active().select_related("portfolio").get(id=UUID(membership_id))
    except (ValueError, Membership.DoesNotExist) as error:
        raise AccessDeniedError(_("You are not a member of this portfolio."), "invalid_membership") from error


class HasDeclaredPermission(BasePermission):
    """Requires one of the permissions that the handler declares. A handler that declares none is denied."""

    message = AccessDeniedError.default_detail

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not isinstance(request.user, User):
            return False
        membership = get_active_membership(request.user, request.headers.get("X-Membership-Id", ""))
        cast(MemberRequest, request).membership = membership
        handler: Callable[..., Any] | None = getattr(view, str(request.method).lower(), None)
        if handler is None:
            view.http_method_not_allowed(request)
        if getattr(handler, "allows_any_member", False):
            return True
        return any(map(membership.has_permission, getattr(handler, "accepted_permissions", ())))
