from typing import Any
from uuid import UUID

from django.db.models import F
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response

from lintel.documents.serializers import UploadMediaSerializer
from lintel.ledger.filters import ExchangeRateFilter, ExpenseFilter
from lintel.ledger.models import ExchangeRate, Expense
from lintel.ledger.selectors import get_ledger_status
from lintel.ledger.serializers import (
    CloseBooksSerializer,
    ExchangeRateSerializer,
    ExpenseDetailSerializer,
    ExpenseSerializer,
    LedgerStatusSerializer,
    RateImportSerializer,
    RecordExpenseSerializer,
    ReverseExpenseSerializer,
)
from lintel.ledger.services.books import close_books
from lintel.ledger.services.expenses import record_expense, reverse_expense, stop_recurrence
from lintel.ledger.services.rates import add_exchange_rate, delete_exchange_rate, import_exchange_rates
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission

VIEW, MANAGE = Permission.VIEW_FINANCES, Permission.MANAGE_FINANCES


class ExpenseViewSet(PortfolioViewSet[Expense]):
    queryset = (
        Expense.objects.annotate(property_name=F("property__name"), unit_label=F("unit__label"))
        .prefetch_related("first_expense")
        .order_by("-date", "-id")
    )
    serializer_class = ExpenseDetailSerializer
    filterset_class = ExpenseFilter

    @read_operation("listExpenses", VIEW, responses=ExpenseSerializer(many=True))
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response(serializer_class=ExpenseSerializer)

    @read_operation("getExpense", VIEW)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "recordExpense",
        MANAGE,
        moves_money=True,
        request=RecordExpenseSerializer,
        responses={201: ExpenseDetailSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        """Records an expense or, with an income category, other income."""
        expense = record_expense(request.membership, **self.validate_body(RecordExpenseSerializer))
        return self.build_reloaded_response(expense, 201)

    @write_operation("reverseExpense", MANAGE, moves_money=True, request=ReverseExpenseSerializer)
    @action(["post"], detail=True, url_path="reversal")
    def reverse_expense(self, request: MemberRequest, pk: UUID) -> Response:
        reverse_expense(request.membership, self.get_object(), **self.validate_body(ReverseExpenseSerializer))
        return self.build_response(self.get_object())

    @write_operation("stopExpenseRecurrence", MANAGE)
    @action(["delete"], detail=True, url_path="recurrence")
    def stop_recurrence(self, request: MemberRequest, pk: UUID) -> Response:
        stop_recurrence(request.membership, self.get_object())
        return Response(status=204)


class ExchangeRateViewSet(PortfolioViewSet[ExchangeRate]):
    queryset = ExchangeRate.objects.order_by("-date", "-id")
    serializer_class = ExchangeRateSerializer
    filterset_class = ExchangeRateFilter

    @read_operation("listExchangeRates", VIEW)
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response()

    @write_operation("addExchangeRate", MANAGE, request=ExchangeRateSerializer)
    def create(self, request: MemberRequest) -> Response:
        """Adds a rate, and converts the entries that were waiting for it."""
        rate = add_exchange_rate(request.membership, **self.validate_body(ExchangeRateSerializer))
        return self.build_response(rate, 201)

    @write_operation("deleteExchangeRate", MANAGE)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        """Deletes a rate. The entries that it has converted keep their base amounts."""
        delete_exchange_rate(request.membership, self.get_object())
        return Response(status=204)

    @write_operation(
        "importExchangeRates", MANAGE, request=UploadMediaSerializer, responses=RateImportSerializer
    )
    @action(["post"], detail=False, url_path="import", parser_classes=[MultiPartParser])
    def import_rates(self, request: MemberRequest) -> Response:
        """Imports a European Central Bank file, as XML, CSV or zipped CSV."""
        content = self.validate_body(UploadMediaSerializer)["file"].read()
        return Response(RateImportSerializer(import_exchange_rates(request.membership, content)).data)


class BooksViewSet(PortfolioViewSet[Any]):
    @read_operation("getLedgerStatus", VIEW, responses=LedgerStatusSerializer)
    @action(["get"], detail=False, url_path="status")
    def get_status(self, request: MemberRequest) -> Response:
        return Response(LedgerStatusSerializer(get_ledger_status(request.membership)).data)

    @write_operation(
        "closeBooks", Permission.MANAGE_PORTFOLIO, request=CloseBooksSerializer, responses={204: None}
    )
    @action(["post"], detail=False, url_path="closing")
    def close_books(self, request: MemberRequest) -> Response:
        close_books(request.membership, **self.validate_body(CloseBooksSerializer))
        return Response(status=204)
