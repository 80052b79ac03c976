from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response

from lintel.core.views import BaseViewSet
from lintel.portfolios.models import Membership
from lintel.portfolios.operations import write_operation
from lintel.portfolios.permissions import get_active_membership
from lintel.users.authentication import UserRequest
from lintel.users.models import User
from lintel.users.serializers import PasswordSerializer
from lintel.workflows.services.members import leave_portfolio
from lintel.workflows.services.users import delete_user


class OwnMembershipViewSet(BaseViewSet[Membership]):
    permission_classes = [IsAuthenticated]
    queryset = Membership.objects.none()

    @write_operation("leavePortfolio", responses={204: None})
    def destroy(self, request: UserRequest, pk: UUID) -> Response:
        leave_portfolio(get_active_membership(request.user, str(pk)))
        return Response(status=204)


class UserDeletionViewSet(BaseViewSet[User]):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="deleteCurrentUser", request=PasswordSerializer, responses={204: None})
    @action(["post"], detail=False, url_path="me/deletion")
    def delete_current_user(self, request: UserRequest) -> Response:
        """Deletes the login. Portfolios keep their books."""
        delete_user(request.user, **self.validate_body(PasswordSerializer))
        return Response(status=204)
