from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from lintel.core.views import BaseViewSet
from lintel.portfolios import services
from lintel.portfolios.filters import ActivityFilter
from lintel.portfolios.models import ActivityLog, Membership, Portfolio
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import LIMITABLE_ROLES, PREREQUISITES, ROLE_PRESETS, Permission
from lintel.portfolios.serializers import (
    ActivityEntrySerializer,
    CreatedPortfolioSerializer,
    CreatePortfolioSerializer,
    MembershipSerializer,
    RoleRulesSerializer,
)
from lintel.users.authentication import UserRequest


class MembershipViewSet(BaseViewSet[Membership]):
    permission_classes = [IsAuthenticated]
    queryset = Membership.objects.filter_active().select_related("portfolio").order_by("id")
    serializer_class = MembershipSerializer

    @extend_schema(operation_id="listMemberships")
    def list(self, request: UserRequest) -> Response:
        return self.build_page_response(self.get_queryset().filter(user=request.user))


class NewPortfolioViewSet(BaseViewSet[Portfolio]):
    permission_classes = [IsAuthenticated]

    @write_operation(
        "createPortfolio", request=CreatePortfolioSerializer, responses={201: CreatedPortfolioSerializer}
    )
    def create(self, request: UserRequest) -> Response:
        owner = services.create_portfolio(request.user, **self.validate_body(CreatePortfolioSerializer))
        return Response(CreatedPortfolioSerializer(owner).data, 201)


class RoleRulesView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getRoleRules", responses=RoleRulesSerializer)
    def get(self, request: UserRequest) -> Response:
        presets = [
            {"role": role, "permissions": sorted(permissions), "is_adjustable": role in LIMITABLE_ROLES}
            for role, permissions in ROLE_PRESETS.items()
        ]
        prerequisites = [
            {"permission": permission, "prerequisite": prerequisite}
            for permission, required_permissions in PREREQUISITES.items()
            for prerequisite in sorted(required_permissions)
        ]
        return Response({"presets": presets, "prerequisites": prerequisites})


class ActivityViewSet(PortfolioViewSet[ActivityLog]):
    queryset = ActivityLog.objects.order_by("-created_at", "-id")
    serializer_class = ActivityEntrySerializer
    filterset_class = ActivityFilter

    @read_operation("listActivity", Permission.VIEW_ACTIVITY)
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response()
