from uuid import UUID

from django.http import StreamingHttpResponse
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.billing.models import BillingAccount
from lintel.billing.serializers.common import PeriodQuerySerializer
from lintel.billing.views.permissions import READ_PERMISSIONS
from lintel.documents.responses import FILE_RESPONSE
from lintel.documents.serializers import PrintableDocumentSerializer
from lintel.ledger.models import LedgerEntry
from lintel.portfolios.operations import PortfolioViewSet, read_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission
from lintel.reports.exports.documents import render_account_statement, render_ledger_statement
from lintel.reports.exports.spreadsheets import export_account_statement, export_ledger
from lintel.reports.filters import LedgerEntryFilter
from lintel.reports.selectors.profit_and_loss import calculate_profit_and_loss, list_scope_profits
from lintel.reports.serializers.common import ReportQuerySerializer
from lintel.reports.serializers.ledger import LedgerEntrySerializer, ProfitAndLossSerializer

VIEW = Permission.VIEW_FINANCES


class LedgerReportViewSet(PortfolioViewSet[LedgerEntry]):
    queryset = (
        LedgerEntry.objects.annotate_names()
        .defer("created_at", "portfolio_id", "rate_date", "search_text")
        .order_by("-date", "-id")
    )
    serializer_class = LedgerEntrySerializer
    filterset_class = LedgerEntryFilter

    @read_operation(
        "getProfitAndLoss", VIEW, parameters=[ReportQuerySerializer], responses=ProfitAndLossSerializer
    )
    @action(["get"], detail=False, url_path="profit-and-loss")
    def get_profit_and_loss(self, request: MemberRequest) -> Response:
        query = self.validate_query(ReportQuerySerializer)
        report = calculate_profit_and_loss(request.membership, **query)
        properties, units = list_scope_profits(request.membership, **query)
        fields = {**vars(report), "profit": report.profit, "properties": properties, "units": units}
        return Response(ProfitAndLossSerializer(fields, context=self.get_serializer_context()).data)

    @read_operation("listLedgerEntries", VIEW, responses=LedgerEntrySerializer(many=True))
    @action(["get"], detail=False, url_path="ledger")
    def list_entries(self, request: MemberRequest) -> Response:
        return self.build_page_response()

    @read_operation("downloadLedgerCsv", VIEW, parameters=[ReportQuerySerializer], responses=FILE_RESPONSE)
    @action(["get"], detail=False, url_path="ledger.csv")
    def download_ledger(self, request: MemberRequest) -> StreamingHttpResponse:
        self.validate_query(ReportQuerySerializer)
        entries = self.filter_queryset(self.get_queryset())
        return export_ledger(entries, request.membership.portfolio.base_currency)

    @read_operation(
        "getLedgerStatement", VIEW, parameters=[ReportQuerySerializer], responses=PrintableDocumentSerializer
    )
    @action(["get"], detail=False, url_path="statement")
    def get_statement(self, request: MemberRequest) -> Response:
        """Returns the statement of the portfolio, a property or a unit."""
        document = render_ledger_statement(request.membership, **self.validate_query(ReportQuerySerializer))
        return Response(PrintableDocumentSerializer(document).data)


class PayerStatementViewSet(PortfolioViewSet[BillingAccount]):
    queryset = BillingAccount.objects.select_parties()

    @read_operation(
        "getAccountStatement",
        *READ_PERMISSIONS,
        parameters=[PeriodQuerySerializer],
        responses=PrintableDocumentSerializer,
    )
    @action(["get"], detail=True, url_path="statement")
    def get_statement(self, request: MemberRequest, pk: UUID) -> Response:
        document = render_account_statement(self.get_object(), **self.validate_query(PeriodQuerySerializer))
        return Response(PrintableDocumentSerializer(document).data)

    @read_operation(
        "downloadAccountStatementCsv",
        *READ_PERMISSIONS,
        parameters=[PeriodQuerySerializer],
        responses=FILE_RESPONSE,
    )
    @action(["get"], detail=True, url_path="statement.csv")
    def download_statement(self, request: MemberRequest, pk: UUID) -> StreamingHttpResponse:
        return export_account_statement(self.get_object(), **self.validate_query(PeriodQuerySerializer))
