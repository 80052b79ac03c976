from uuid import UUID

from django.http import HttpResponse
from rest_framework.decorators import action
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from lintel.assistant import serializers
from lintel.assistant.answering.context import Context
from lintel.assistant.answering.dispatcher import answer_query
from lintel.assistant.answering.handlers.guidance import list_suggestions
from lintel.assistant.models import AssistantMessage
from lintel.assistant.performance_report import render_performance_report
from lintel.assistant.selectors.metrics import find_market_rents
from lintel.assistant.services.conversation import ask_question, clear_history
from lintel.assistant.services.market_rents import set_market_rent
from lintel.assistant.understanding.query import decode_query
from lintel.billing.serializers.common import PeriodQuerySerializer
from lintel.core.pagination import DEFAULT_PAGE_SIZE
from lintel.core.pdf import render_pdf
from lintel.documents.responses import PDF_RESPONSE, build_pdf_response
from lintel.documents.serializers import PrintableDocumentSerializer
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property
from lintel.reports.exports.documents import StatementDocument

USE = Permission.USE_ASSISTANT


class AssistantViewSet(PortfolioViewSet[AssistantMessage]):
    queryset = AssistantMessage.objects.defer("choice_queries", "permissions", "property_ids").order_by("-id")
    serializer_class = serializers.AssistantMessageSerializer

    @read_operation("listAssistantMessages", USE)
    def list(self, request: MemberRequest) -> Response:
        """Lists the user's own conversation, newest first. A reply holds only its first records."""
        return self.build_page_response()

    @write_operation(
        "askAssistant",
        USE,
        request=serializers.AskAssistantSerializer,
        responses={201: serializers.AssistantMessageSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        reply = ask_question(request.membership, **self.validate_body(serializers.AskAssistantSerializer))
        return self.build_response(reply, 201)

    @write_operation("clearAssistantMessages", USE, responses={204: None})
    def clear_messages(self, request: MemberRequest) -> Response:
        clear_history(request.membership)
        return Response(status=204)

    @read_operation(
        "listAssistantRecords",
        USE,
        parameters=[serializers.AssistantRecordQuerySerializer],
        responses=serializers.AssistantRecordPageSerializer,
    )
    def list_records(self, request: MemberRequest, pk: UUID) -> Response:
        """Lists every record that answers the reply's question now."""
        message = self.get_object()
        offset = self.validate_query(serializers.AssistantRecordQuerySerializer)["cursor"]
        if not message.content["record_count"]:
            return Response({"results": [], "next": None})
        answer = answer_query(
            Context(request.membership, decode_query(message.query), offset, needs_text=False)
        )
        next_offset, next_url = offset + DEFAULT_PAGE_SIZE, None
        if next_offset < answer.record_count:
            next_url = replace_query_param(request.build_absolute_uri(), "cursor", next_offset)
        page = {"results": answer.records, "next": next_url}
        return Response(serializers.AssistantRecordPageSerializer(page).data)

    @read_operation("getAssistantSuggestions", USE, responses=serializers.AssistantSuggestionsSerializer)
    def get_suggestions(self, request: MemberRequest) -> Response:
        return Response({"questions": [choice.label for choice in list_suggestions(request.membership)]})


class PropertyAnalysisViewSet(PortfolioViewSet[Property]):
    queryset = Property.objects.all()
    serializer_class = serializers.MarketRentSerializer

    @read_operation("getMarketRent", Permission.VIEW_PROPERTIES)
    @action(["get"], detail=True, url_path="market-rent")
    def get_market_rent(self, request: MemberRequest, pk: UUID) -> Response:
        return self._build_market_rent_response(self.get_object())

    @write_operation(
        "setMarketRent", Permission.MANAGE_PROPERTIES, request=serializers.SetMarketRentSerializer
    )
    @get_market_rent.mapping.put
    def update_market_rent(self, request: MemberRequest, pk: UUID) -> Response:
        property = self.get_object()
        set_market_rent(
            request.membership, property, **self.validate_body(serializers.SetMarketRentSerializer)
        )
        return self._build_market_rent_response(property)

    @read_operation(
        "getPerformanceReport",
        Permission.VIEW_FINANCES,
        parameters=[PeriodQuerySerializer],
        responses=PrintableDocumentSerializer,
    )
    @action(["get"], detail=True, url_path="performance-report")
    def get_report(self, request: MemberRequest, pk: UUID) -> Response:
        return Response(PrintableDocumentSerializer(self._render_report()).data)

    @read_operation(
        "downloadPerformanceReportPdf",
        Permission.VIEW_FINANCES,
        parameters=[PeriodQuerySerializer],
        responses=PDF_RESPONSE,
    )
    @action(["get"], detail=True, url_path="performance-report.pdf")
    def download_report(self, request: MemberRequest, pk: UUID) -> HttpResponse:
        document = self._render_report()
        return build_pdf_response(render_pdf(document.html), document.file_name)

    def _render_report(self) -> StatementDocument:
        return render_performance_report(
            self.request.membership, self.get_object(), **self.validate_query(PeriodQuerySerializer)
        )

    def _build_market_rent_response(self, property: Property) -> Response:
        rent = find_market_rents(self.request.membership, property_id=property.id).get(property.id)
        fields = {
            "property_name": property.name,
            "currency": property.currency,
            "amount": rent.amount if rent else None,
        }
        return Response(serializers.MarketRentSerializer(fields).data)
