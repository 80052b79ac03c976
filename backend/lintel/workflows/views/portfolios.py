from uuid import UUID

from rest_framework.response import Response

from lintel.core.errors import AccessDeniedError
from lintel.core.views import BaseViewSet
from lintel.portfolios.models import Membership, Portfolio
from lintel.portfolios.operations import read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission
from lintel.workflows.serializers.portfolios import PortfolioSettingsSerializer
from lintel.workflows.services.portfolios import edit_portfolio


class PortfolioSettingsViewSet(BaseViewSet[Portfolio]):
    queryset = Portfolio.objects.none()
    serializer_class = PortfolioSettingsSerializer

    @read_operation("getPortfolioSettings", Permission.MANAGE_PORTFOLIO)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        _require_whole_portfolio(request.membership, pk)
        return self.build_response(request.membership.portfolio)

    @write_operation(
        "updatePortfolioSettings", Permission.MANAGE_PORTFOLIO, request=PortfolioSettingsSerializer
    )
    def partial_update(self, request: MemberRequest, pk: UUID) -> Response:
        _require_whole_portfolio(request.membership, pk)
        changes = self.validate_body(PortfolioSettingsSerializer)
        return self.build_response(edit_portfolio(request.membership, **changes))


def _require_whole_portfolio(membership: Membership, portfolio_id: UUID) -> None:
    if membership.portfolio_id != portfolio_id or membership.is_property_limited:
        raise AccessDeniedError
