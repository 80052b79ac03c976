from typing import Any
from uuid import UUID

from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.settings import api_settings

from lintel.banking import selectors, serializers
from lintel.banking.filters import BankLineFilter
from lintel.banking.models import BankImport, BankLine
from lintel.banking.services import imports, likely_matches, review
from lintel.core.errors import AccessDeniedError
from lintel.portfolios.operations import ModelT, PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class BankViewSet(PortfolioViewSet[ModelT]):
    def check_permissions(self, request: Request) -> None:
        """A write can post a payment to any property, so it needs that permission on all of them."""
        super().check_permissions(request)
        member = self.request.membership
        if request.method == "POST" and (
            member.is_property_limited or not member.has_permission(Permission.RECORD_PAYMENTS)
        ):
            raise AccessDeniedError


class BankImportViewSet(BankViewSet[BankImport]):
    queryset = BankImport.objects.order_by("-id")
    serializer_class = serializers.BankImportDetailSerializer
    parser_classes = [MultiPartParser]

    def build_response(self, record: BankImport, status: int = 200) -> Response:
        return Response(self.get_serializer({**vars(record), **selectors.count_lines(record)}).data, status)

    @read_operation(
        "listBankImports", Permission.MANAGE_FINANCES, responses=serializers.BankImportSerializer(many=True)
    )
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response(serializer_class=serializers.BankImportSerializer)

    @read_operation("getBankImport", Permission.MANAGE_FINANCES)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @read_operation(
        "previewBankImport",
        Permission.MANAGE_FINANCES,
        request=serializers.BankFileSerializer,
        responses=serializers.BankImportPreviewSerializer,
    )
    @action(["post"], detail=False, url_path="preview")
    def preview_import(self, request: MemberRequest) -> Response:
        preview = imports.preview_statement(
            request.membership, **self.validate_body(serializers.BankFileSerializer)
        )
        return Response(serializers.BankImportPreviewSerializer(preview).data)

    @write_operation(
        "createBankImport",
        Permission.MANAGE_FINANCES,
        moves_money=True,
        request=serializers.BankFileSerializer,
        responses={201: serializers.BankImportDetailSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        body = self.validate_body(serializers.BankFileSerializer)
        return self.build_response(imports.import_statement(request.membership, **body), 201)

    @write_operation("ignoreBankDebits", Permission.MANAGE_FINANCES)
    @action(["post"], detail=True, url_path="ignore-debits")
    def ignore_debits(self, request: MemberRequest, pk: UUID) -> Response:
        bank_import = self.get_object()
        review.ignore_debits(request.membership, bank_import)
        return self.build_response(bank_import)

    @read_operation(
        "listLikelyMatches", Permission.MANAGE_FINANCES, responses=serializers.LikelyMatchListSerializer
    )
    @action(
        ["get"], detail=True, url_path="likely-matches", parser_classes=api_settings.DEFAULT_PARSER_CLASSES
    )
    def list_likely_matches(self, request: MemberRequest, pk: UUID) -> Response:
        """Lists up to 500 credits in review that hold the whole name of one payer and an amount they owe."""
        matches = likely_matches.find_likely_matches(self.get_object())
        rows = [{**vars(line), "account": account} for line, account in matches.items()]
        return Response(serializers.LikelyMatchListSerializer({"matches": rows}).data)

    @write_operation(
        "confirmLikelyMatches",
        Permission.MANAGE_FINANCES,
        moves_money=True,
        request=serializers.ConfirmLikelyMatchesSerializer,
    )
    @list_likely_matches.mapping.post
    def confirm_likely_matches(self, request: MemberRequest, pk: UUID) -> Response:
        """Records a payment for each of `lines` that is still a likely match."""
        bank_import = self.get_object()
        body = self.validate_body(serializers.ConfirmLikelyMatchesSerializer)
        likely_matches.confirm_likely_matches(request.membership, bank_import, **body)
        return self.build_response(bank_import)


class BankLineViewSet(BankViewSet[BankLine]):
    queryset = BankLine.objects.prefetch_related("expense").order_by("-date", "-id")
    serializer_class = serializers.BankLineDetailSerializer
    filterset_class = BankLineFilter

    def build_response(self, record: BankLine, status: int = 200) -> Response:
        [values] = selectors.describe_lines([record])
        return Response(self.get_serializer(values | selectors.describe_line_choices(record)).data, status)

    @read_operation(
        "listBankLines", Permission.MANAGE_FINANCES, responses=serializers.BankLineSerializer(many=True)
    )
    def list(self, request: MemberRequest) -> Response:
        page: Any = self.paginate_queryset(self.filter_queryset(self.get_queryset()))
        return self.get_paginated_response(
            serializers.BankLineSerializer(selectors.describe_lines(page), many=True).data
        )

    @read_operation("getBankLine", Permission.MANAGE_FINANCES)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "matchBankLine",
        Permission.MANAGE_FINANCES,
        moves_money=True,
        request=serializers.MatchBankLineSerializer,
    )
    @action(["post"], detail=True, url_path="match")
    def match_line(self, request: MemberRequest, pk: UUID) -> Response:
        line = self.get_object()
        review.match_line(request.membership, line, **self.validate_body(serializers.MatchBankLineSerializer))
        return self.build_response(line)

    @write_operation(
        "bookBankLine",
        Permission.MANAGE_FINANCES,
        moves_money=True,
        request=serializers.BookBankLineSerializer,
    )
    @action(["post"], detail=True, url_path="expense")
    def book_line(self, request: MemberRequest, pk: UUID) -> Response:
        line = self.get_object()
        review.book_line(request.membership, line, **self.validate_body(serializers.BookBankLineSerializer))
        return self.build_response(line)

    @write_operation("ignoreBankLine", Permission.MANAGE_FINANCES)
    @action(["post"], detail=True, url_path="ignore")
    def ignore_line(self, request: MemberRequest, pk: UUID) -> Response:
        line = self.get_object()
        review.ignore_line(request.membership, line)
        return self.build_response(line)

    @write_operation("reopenBankLine", Permission.MANAGE_FINANCES, moves_money=True)
    @action(["post"], detail=True, url_path="undo")
    def reopen_line(self, request: MemberRequest, pk: UUID) -> Response:
        line = self.get_object()
        review.reopen_line(request.membership, line)
        return self.build_response(line)
