from uuid import UUID

from django.http import HttpResponse, StreamingHttpResponse
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.associations.selectors.funds import list_fund_movements, summarize_fund
from lintel.associations.serializers.funds import (
    FundMovementsSerializer,
    FundSerializer,
    UpdateFundSerializer,
)
from lintel.associations.services.funds import update_fund
from lintel.associations.statements import Statement, build_fund_statement
from lintel.billing.serializers.common import PeriodQuerySerializer
from lintel.core.dates import MAX_DATE, MIN_DATE
from lintel.documents.responses import FILE_RESPONSE, PDF_RESPONSE
from lintel.documents.serializers import PrintableDocumentSerializer
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property

RECENT_MOVEMENT_COUNT = 30


class FundViewSet(PortfolioViewSet[Property]):
    """Every property has one sinking fund, which shares its id."""

    queryset = Property.objects.select_related("portfolio")
    serializer_class = FundSerializer

    @read_operation("getFund", Permission.VIEW_FINANCES)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return Response(FundSerializer(summarize_fund(self.get_object())).data)

    @write_operation("updateFund", Permission.MANAGE_FINANCES, request=UpdateFundSerializer)
    def update(self, request: MemberRequest, pk: UUID) -> Response:
        property = self.get_object()
        update_fund(request.membership, property, **self.validate_body(UpdateFundSerializer))
        return Response(FundSerializer(summarize_fund(property)).data)

    @read_operation("getRecentFundMovements", Permission.VIEW_FINANCES, responses=FundMovementsSerializer)
    @action(["get"], detail=True, url_path="recent-movements")
    def get_recent_movements(self, request: MemberRequest, pk: UUID) -> Response:
        """Returns the latest movements, newest first. The statement has them all."""
        _, movements = list_fund_movements(self.get_object(), MIN_DATE, MAX_DATE)
        return Response(FundMovementsSerializer({"movements": movements[::-1][:RECENT_MOVEMENT_COUNT]}).data)

    @read_operation(
        "getFundStatement",
        Permission.VIEW_FINANCES,
        parameters=[PeriodQuerySerializer],
        responses=PrintableDocumentSerializer,
    )
    @action(["get"], detail=True, url_path="statement")
    def get_statement(self, request: MemberRequest, pk: UUID) -> Response:
        return Response(self._build_statement().render_document())

    @read_operation(
        "downloadFundStatementPdf",
        Permission.VIEW_FINANCES,
        parameters=[PeriodQuerySerializer],
        responses=PDF_RESPONSE,
    )
    @action(["get"], detail=True, url_path="statement.pdf")
    def download_pdf(self, request: MemberRequest, pk: UUID) -> HttpResponse:
        return self._build_statement().build_pdf_response()

    @read_operation(
        "downloadFundStatementCsv",
        Permission.VIEW_FINANCES,
        parameters=[PeriodQuerySerializer],
        responses=FILE_RESPONSE,
    )
    @action(["get"], detail=True, url_path="statement.csv")
    def download_csv(self, request: MemberRequest, pk: UUID) -> StreamingHttpResponse:
        return self._build_statement().build_csv_response()

    def _build_statement(self) -> Statement:
        return build_fund_statement(self.get_object(), **self.validate_query(PeriodQuerySerializer))
