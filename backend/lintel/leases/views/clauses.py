from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.leases.models import Clause
from lintel.leases.serializers.requests import ClauseTextSerializer
from lintel.leases.serializers.responses import ClauseSerializer
from lintel.leases.services.clauses import add_starter_clauses, delete_clause, save_clause
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class ClauseViewSet(PortfolioViewSet[Clause]):
    queryset = Clause.objects.order_by("id")
    serializer_class = ClauseSerializer

    @read_operation("listClauses", Permission.MANAGE_LEASES)
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response()

    @write_operation(
        "createClause",
        Permission.MANAGE_LEASES,
        request=ClauseTextSerializer,
        responses={201: ClauseSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        clause = save_clause(request.membership, **self.validate_body(ClauseTextSerializer))
        return self.build_response(clause, 201)

    @write_operation("updateClause", Permission.MANAGE_LEASES, request=ClauseTextSerializer)
    def update(self, request: MemberRequest, pk: UUID) -> Response:
        clause = self.get_object()
        save_clause(request.membership, clause, **self.validate_body(ClauseTextSerializer))
        return self.build_response(clause)

    @write_operation("deleteClause", Permission.MANAGE_LEASES)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        delete_clause(request.membership, self.get_object())
        return Response(status=204)

    @write_operation(
        "addStarterClauses", Permission.MANAGE_LEASES, responses={201: ClauseSerializer(many=True)}
    )
    @action(["post"], detail=False, url_path="starter-set", pagination_class=None)
    def add_starter_clauses(self, request: MemberRequest) -> Response:
        return Response(ClauseSerializer(add_starter_clauses(request.membership), many=True).data, 201)
