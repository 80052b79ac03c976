from typing import Any

from rest_framework.response import Response

from lintel.core.errors import AccessDeniedError
from lintel.portfolios.operations import ANY_MEMBER, PortfolioViewSet, read_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import TEAM_ROLES
from lintel.reports.selectors.search import SearchResultType, search_records
from lintel.reports.serializers.search import SearchQuerySerializer, SearchResultsSerializer

RESULTS_PER_GROUP = 4
RESULTS_OF_ONE_TYPE = 50


class SearchViewSet(PortfolioViewSet[Any]):
    @read_operation(
        "searchRecords", ANY_MEMBER, parameters=[SearchQuerySerializer], responses=SearchResultsSerializer
    )
    def search_records(self, request: MemberRequest) -> Response:
        """Finds the records that a team member may open."""
        if request.membership.role not in TEAM_ROLES:
            raise AccessDeniedError
        fields = self.validate_query(SearchQuerySerializer)
        if type := fields.get("type"):
            groups = search_records(request.membership, fields["query"], [type], RESULTS_OF_ONE_TYPE)
        else:
            groups = search_records(
                request.membership, fields["query"], SearchResultType.values, RESULTS_PER_GROUP
            )
        return Response(SearchResultsSerializer({"groups": groups}).data)
