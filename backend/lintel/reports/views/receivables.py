"""The reports that are read from invoices, schedules and billing accounts."""

from typing import Any

from django.http import StreamingHttpResponse
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.core.views import SerializerClass
from lintel.documents.responses import FILE_RESPONSE
from lintel.portfolios.operations import PortfolioViewSet, read_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission
from lintel.reports.exports.spreadsheets import export_arrears, export_rent_roll
from lintel.reports.selectors.arrears import list_payer_arrears, summarize_arrears
from lintel.reports.selectors.collections import summarize_collections
from lintel.reports.selectors.deposits import list_deposit_accounts, summarize_deposits
from lintel.reports.selectors.rent_roll import build_rent_roll_rows, list_rent_roll_units, summarize_rent_roll
from lintel.reports.serializers.common import ForecastQuerySerializer, ScopeQuerySerializer
from lintel.reports.serializers.receivables import (
    ArrearsSummarySerializer,
    CollectionsReportSerializer,
    DepositsHeldSerializer,
    PayerArrearsSerializer,
    PayerDepositSerializer,
    RentRollRowSerializer,
    RentRollSummarySerializer,
)

VIEW = Permission.VIEW_BILLING
SCOPE = [ScopeQuerySerializer]


class ReceivablesReportViewSet(PortfolioViewSet[Any]):
    filter_backends = []

    def get_scope(self) -> dict[str, Any]:
        return self.validate_query(ScopeQuerySerializer)

    def build_report_response(self, serializer_class: SerializerClass, report: object) -> Response:
        return Response(serializer_class(report, context=self.get_serializer_context()).data)

    @read_operation("getArrears", VIEW, parameters=SCOPE, responses=ArrearsSummarySerializer)
    @action(["get"], detail=False, url_path="arrears")
    def get_arrears(self, request: MemberRequest) -> Response:
        summary = summarize_arrears(request.membership, **self.get_scope())
        return self.build_report_response(ArrearsSummarySerializer, summary)

    @read_operation("listPayerArrears", VIEW, parameters=SCOPE, responses=PayerArrearsSerializer(many=True))
    @action(["get"], detail=False, url_path="arrears/payers")
    def list_payer_arrears(self, request: MemberRequest) -> Response:
        rows = list_payer_arrears(request.membership, **self.get_scope())
        return self.build_page_response(rows, PayerArrearsSerializer)

    @read_operation("downloadArrearsCsv", VIEW, parameters=SCOPE, responses=FILE_RESPONSE)
    @action(["get"], detail=False, url_path="arrears.csv")
    def download_arrears(self, request: MemberRequest) -> StreamingHttpResponse:
        return export_arrears(request.membership, **self.get_scope())

    @read_operation("getRentRoll", VIEW, parameters=SCOPE, responses=RentRollSummarySerializer)
    @action(["get"], detail=False, url_path="rent-roll")
    def get_rent_roll(self, request: MemberRequest) -> Response:
        summary = summarize_rent_roll(request.membership, **self.get_scope())
        return self.build_report_response(RentRollSummarySerializer, summary)

    @read_operation("listRentRollUnits", VIEW, parameters=SCOPE, responses=RentRollRowSerializer(many=True))
    @action(["get"], detail=False, url_path="rent-roll/units")
    def list_rent_roll_units(self, request: MemberRequest) -> Response:
        units: Any = self.paginate_queryset(list_rent_roll_units(request.membership, **self.get_scope()))
        rows = build_rent_roll_rows(request.membership, units)
        return self.get_paginated_response(RentRollRowSerializer(rows, many=True).data)

    @read_operation("downloadRentRollCsv", VIEW, parameters=SCOPE, responses=FILE_RESPONSE)
    @action(["get"], detail=False, url_path="rent-roll.csv")
    def download_rent_roll(self, request: MemberRequest) -> StreamingHttpResponse:
        return export_rent_roll(request.membership, **self.get_scope())

    @read_operation("getDepositsHeld", VIEW, parameters=SCOPE, responses=DepositsHeldSerializer)
    @action(["get"], detail=False, url_path="deposits")
    def get_deposits(self, request: MemberRequest) -> Response:
        summary = summarize_deposits(request.membership, **self.get_scope())
        return self.build_report_response(DepositsHeldSerializer, summary)

    @read_operation("listPayerDeposits", VIEW, parameters=SCOPE, responses=PayerDepositSerializer(many=True))
    @action(["get"], detail=False, url_path="deposits/payers")
    def list_payer_deposits(self, request: MemberRequest) -> Response:
        accounts = list_deposit_accounts(request.membership, **self.get_scope()).annotate_names()
        return self.build_page_response(accounts.order_by("search_text", "id"), PayerDepositSerializer)

    @read_operation(
        "getCollections", VIEW, parameters=[ForecastQuerySerializer], responses=CollectionsReportSerializer
    )
    @action(["get"], detail=False, url_path="collections")
    def get_collections(self, request: MemberRequest) -> Response:
        """Returns paid, due and forecast amounts by month of due date."""
        collections = summarize_collections(
            request.membership, **self.validate_query(ForecastQuerySerializer)
        )
        return self.build_report_response(CollectionsReportSerializer, collections)
