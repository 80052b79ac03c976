from typing import Any
from uuid import UUID

from django.http import HttpResponse, StreamingHttpResponse
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.associations.filters import PropertyRecordFilter
from lintel.associations.models import Budget
from lintel.associations.selectors.budgets import calculate_actuals
from lintel.associations.serializers import budgets as serializers
from lintel.associations.services.budgets import create_budget, end_budget, preview_budget
from lintel.associations.statements import build_budget_statement
from lintel.documents.responses import FILE_RESPONSE, PDF_RESPONSE
from lintel.documents.serializers import PrintableDocumentSerializer
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class BudgetViewSet(PortfolioViewSet[Budget]):
    queryset = Budget.objects.select_related("property").order_by("-start_date", "-id")
    serializer_class = serializers.BudgetDetailSerializer
    filterset_class = PropertyRecordFilter

    def build_response(self, record: Any, status: int = 200) -> Response:
        columns = ("budget_id", "weight", "operating_amount", "sinking_amount", "unit__label")
        record.share_list = record.shares.select_related("unit").only(*columns).order_by("unit__sort_text")
        return super().build_response(record, status)

    @read_operation("listBudgets", Permission.VIEW_BILLING, responses=serializers.BudgetSerializer(many=True))
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response(serializer_class=serializers.BudgetSerializer)

    @read_operation("getBudget", Permission.VIEW_BILLING)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @read_operation(
        "previewBudget",
        Permission.MANAGE_BILLING,
        request=serializers.PreviewBudgetSerializer,
        responses=serializers.BudgetPreviewSerializer,
    )
    @action(["post"], detail=False, url_path="preview")
    def preview_budget(self, request: MemberRequest) -> Response:
        """Shows each unit's instalment without saving anything."""
        preview = preview_budget(**self.validate_body(serializers.PreviewBudgetSerializer))
        return Response(serializers.BudgetPreviewSerializer(preview).data)

    @write_operation(
        "createBudget",
        Permission.MANAGE_BILLING,
        request=serializers.CreateBudgetSerializer,
        responses={201: serializers.BudgetDetailSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        body = self.validate_body(serializers.CreateBudgetSerializer)
        return self.build_response(create_budget(request.membership, **body), 201)

    @write_operation("endBudget", Permission.MANAGE_BILLING, request=serializers.EndBudgetSerializer)
    @action(["post"], detail=True, url_path="end")
    def end_budget(self, request: MemberRequest, pk: UUID) -> Response:
        budget = self.get_object()
        end_budget(request.membership, budget, **self.validate_body(serializers.EndBudgetSerializer))
        return self.build_response(budget)

    @read_operation(
        "getBudgetActuals", Permission.VIEW_FINANCES, responses=serializers.BudgetActualsSerializer
    )
    @action(["get"], detail=True, url_path="actuals")
    def get_actuals(self, request: MemberRequest, pk: UUID) -> Response:
        return Response(serializers.BudgetActualsSerializer(calculate_actuals(self.get_object())).data)

    @read_operation("getBudgetStatement", Permission.VIEW_FINANCES, responses=PrintableDocumentSerializer)
    @action(["get"], detail=True, url_path="statement")
    def get_statement(self, request: MemberRequest, pk: UUID) -> Response:
        return Response(build_budget_statement(self.get_object()).render_document())

    @read_operation("downloadBudgetStatementPdf", Permission.VIEW_FINANCES, responses=PDF_RESPONSE)
    @action(["get"], detail=True, url_path="statement.pdf")
    def download_pdf(self, request: MemberRequest, pk: UUID) -> HttpResponse:
        return build_budget_statement(self.get_object()).build_pdf_response()

    @read_operation("downloadBudgetStatementCsv", Permission.VIEW_FINANCES, responses=FILE_RESPONSE)
    @action(["get"], detail=True, url_path="statement.csv")
    def download_csv(self, request: MemberRequest, pk: UUID) -> StreamingHttpResponse:
        return build_budget_statement(self.get_object()).build_csv_response()
