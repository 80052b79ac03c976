from rest_framework.response import Response
from rest_framework.views import APIView

from lintel.core.errors import AccessDeniedError
from lintel.portfolios.operations import ANY_MEMBER, read_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import TEAM_ROLES
from lintel.reports.selectors.dashboard import get_dashboard
from lintel.reports.serializers.dashboard import DashboardSerializer


class DashboardView(APIView):
    @read_operation("getDashboard", ANY_MEMBER, responses=DashboardSerializer)
    def get(self, request: MemberRequest) -> Response:
        """Returns everything on Home, for any team member."""
        if request.membership.role not in TEAM_ROLES:
            raise AccessDeniedError
        dashboard = get_dashboard(request.membership)
        return Response(DashboardSerializer(dashboard, context={"request": request}).data)
