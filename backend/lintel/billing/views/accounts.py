from collections.abc import Sequence
from typing import Any
from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.billing.account_state import calculate_account_state
from lintel.billing.filters import BillingAccountFilter, UnitRecordFilter
from lintel.billing.models import BillingAccount, PayerChange
from lintel.billing.pagination import MovementPagination
from lintel.billing.selectors.accounts import find_next_invoices
from lintel.billing.selectors.statements import list_movements
from lintel.billing.serializers.accounts import (
    BillingAccountDetailSerializer,
    BillingAccountSerializer,
    MovementSerializer,
    PayerChangeSerializer,
    WriteOffDebtSerializer,
)
from lintel.billing.services.debts import apply_deposit, write_off_debt
from lintel.billing.services.payers import cancel_payer_change
from lintel.billing.views.permissions import READ_PERMISSIONS
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission
from lintel.properties.models import Unit


class BillingAccountViewSet(PortfolioViewSet[BillingAccount]):
    queryset = BillingAccount.objects.annotate_names().annotate_payer_email().order_by("search_text", "id")
    serializer_class = BillingAccountSerializer
    filterset_class = BillingAccountFilter

    @read_operation("listBillingAccounts", *READ_PERMISSIONS, Permission.RECORD_PAYMENTS)
    def list(self, request: MemberRequest) -> Response:
        accounts: Any = self.paginate_queryset(self.filter_queryset(self.get_queryset()))
        _attach_next_invoices(accounts)
        return self.get_paginated_response(self.get_serializer(accounts, many=True).data)

    @read_operation(
        "getBillingAccount",
        *READ_PERMISSIONS,
        Permission.RECORD_PAYMENTS,
        responses=BillingAccountDetailSerializer,
    )
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self._build_detail_response()

    @write_operation(
        "writeOffDebt",
        Permission.MANAGE_BILLING,
        moves_money=True,
        request=WriteOffDebtSerializer,
        responses=BillingAccountDetailSerializer,
    )
    @action(["post"], detail=True, url_path="write-off")
    def write_off_debt(self, request: MemberRequest, pk: UUID) -> Response:
        """Writes off the due invoices, except deposits, each as a payment that can be reversed."""
        write_off_debt(request.membership, self.get_object(), **self.validate_body(WriteOffDebtSerializer))
        return self._build_detail_response()

    @write_operation(
        "applyDeposit", Permission.MANAGE_BILLING, moves_money=True, responses=BillingAccountDetailSerializer
    )
    @action(["post"], detail=True, url_path="deposit-application")
    def apply_deposit(self, request: MemberRequest, pk: UUID) -> Response:
        """Pays the due invoices out of the deposit held, as far as it reaches."""
        apply_deposit(request.membership, self.get_object())
        return self._build_detail_response()

    def _build_detail_response(self) -> Response:
        account: Any = self.get_object()
        account.refundable_amount = calculate_account_state(account).refundable_amount
        _attach_next_invoices([account])
        return Response(BillingAccountDetailSerializer(account).data)


class StatementViewSet(PortfolioViewSet[Any]):
    serializer_class = MovementSerializer
    pagination_class = MovementPagination

    def build_statement_response(self, **scope: UUID) -> Response:
        accounts = BillingAccount.objects.filter_by_membership(self.request.membership).filter(**scope)
        movements: Any = list_movements(accounts)
        return self.build_page_response(movements)


class AccountStatementViewSet(StatementViewSet):
    queryset = BillingAccount.objects.only("id")

    @read_operation("listAccountMovements", *READ_PERMISSIONS, responses=MovementSerializer(many=True))
    @action(["get"], detail=True, url_path="movements")
    def list_movements(self, request: MemberRequest, pk: UUID) -> Response:
        """Lists the account's running statement, newest first."""
        return self.build_statement_response(id=self.get_object().id)


class UnitStatementViewSet(StatementViewSet):
    queryset = Unit.objects.only("id")

    @read_operation("listUnitMovements", *READ_PERMISSIONS, responses=MovementSerializer(many=True))
    @action(["get"], detail=True, url_path="movements")
    def list_movements(self, request: MemberRequest, pk: UUID) -> Response:
        """Lists one running statement, newest first, over the unit's accounts that the member may read."""
        return self.build_statement_response(unit_id=self.get_object().id)


class PayerChangeViewSet(PortfolioViewSet[PayerChange]):
    queryset = PayerChange.objects.select_related("member", "unit").order_by("effective_date", "id")
    serializer_class = PayerChangeSerializer
    filterset_class = UnitRecordFilter

    @read_operation("listPayerChanges", Permission.VIEW_PROPERTIES)
    def list(self, request: MemberRequest) -> Response:
        """Lists the changes of tenant or owner whose effective date has not come yet."""
        return self.build_page_response()

    @write_operation("cancelPayerChange", Permission.MANAGE_PROPERTIES)
    def destroy(self, request: MemberRequest, pk: UUID) -> Response:
        cancel_payer_change(request.membership, self.get_object())
        return Response(status=204)


def _attach_next_invoices(accounts: Sequence[Any]) -> None:
    next_invoices = find_next_invoices([account.id for account in accounts])
    for account in accounts:
        account.next_invoice = next_invoices.get(account.id)
