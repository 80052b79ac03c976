from typing import Any
from uuid import UUID

from django.db.models import F
from django.http import HttpResponse
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.billing.filters import AccountRecordFilter, PaymentFilter
from lintel.billing.models import Payment, Refund
from lintel.billing.selectors.accounts import NAME_COLUMNS, add_account_names
from lintel.billing.selectors.payments import find_allocations
from lintel.billing.serializers.common import BillingReasonSerializer, EmailBillingDocumentSerializer
from lintel.billing.serializers.payments import (
    PaymentDetailSerializer,
    PaymentPreviewSerializer,
    PaymentSerializer,
    RecordPaymentSerializer,
    RecordRefundSerializer,
    RefundSerializer,
)
from lintel.billing.services.documents import render_receipt
from lintel.billing.services.emails import email_receipt
from lintel.billing.services.payments import reverse_payment
from lintel.billing.services.refunds import record_refund
from lintel.billing.services.stored_receipts import store_receipt
from lintel.billing.services.unit_payments import preview_unit_payment, record_unit_payment
from lintel.billing.views.permissions import READ_PERMISSIONS, SEND_PERMISSIONS
from lintel.documents.responses import PDF_RESPONSE, build_media_response
from lintel.documents.serializers import PrintableDocumentSerializer
from lintel.portfolios.models import Membership
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission

PAYMENTS = Payment.objects.defer("receipt_data", "search_text").order_by("-date", "-id")
PAYMENT_ROWS: Any = PAYMENTS.values(
    *(
        str(field.source)
        for name, field in PaymentSerializer().fields.items()
        if name not in ("allocations", *NAME_COLUMNS)
    )
)


class PaymentViewSet(PortfolioViewSet[Payment]):
    queryset = (
        PAYMENTS.annotate_names()
        .annotate_payer_email()
        .annotate(recorded_by_name=F("recorded_by__display_name"))
    )
    serializer_class = PaymentDetailSerializer
    filterset_class = PaymentFilter

    def build_response(self, record: Payment, status: int = 200) -> Response:
        record.allocation_list = find_allocations([record.id])[record.id]
        return super().build_response(record, status)

    @read_operation("listPayments", *READ_PERMISSIONS, responses=PaymentSerializer(many=True))
    def list(self, request: MemberRequest) -> Response:
        rows = PAYMENT_ROWS.filter_by_membership(request.membership)
        payments: Any = self.paginate_queryset(self.filter_queryset(rows))
        add_account_names(payments)
        allocations = find_allocations([payment["id"] for payment in payments])
        for payment in payments:
            payment["allocation_list"] = allocations[payment["id"]]
        return self.get_paginated_response(PaymentSerializer(payments, many=True).data)

    @read_operation("getPayment", *READ_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "recordPayment",
        Permission.RECORD_PAYMENTS,
        moves_money=True,
        request=RecordPaymentSerializer,
        responses={201: PaymentDetailSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        payment = record_unit_payment(request.membership, **self.validate_body(RecordPaymentSerializer))
        _set_annotations(payment, request.membership)
        return Response(self.get_serializer(payment).data, 201)

    @read_operation(
        "previewPayment",
        Permission.RECORD_PAYMENTS,
        request=RecordPaymentSerializer,
        responses=PaymentPreviewSerializer,
    )
    @action(["post"], detail=False, url_path="preview")
    def preview_payment(self, request: MemberRequest) -> Response:
        """Shows how the payment would be allocated."""
        fields = self.validate_body(RecordPaymentSerializer)
        fields.pop("email_receipt", None)
        return Response(PaymentPreviewSerializer(preview_unit_payment(request.membership, **fields)).data)

    @write_operation(
        "reversePayment", Permission.MANAGE_BILLING, moves_money=True, request=BillingReasonSerializer
    )
    @action(["post"], detail=True, url_path="reversal")
    def reverse_payment(self, request: MemberRequest, pk: UUID) -> Response:
        payment = self.get_object()
        reverse_payment(request.membership, payment, **self.validate_body(BillingReasonSerializer))
        return self.build_reloaded_response(payment)

    @read_operation("getReceiptDocument", *READ_PERMISSIONS, responses=PrintableDocumentSerializer)
    @action(["get"], detail=True, url_path="receipt")
    def get_receipt(self, request: MemberRequest, pk: UUID) -> Response:
        return Response(PrintableDocumentSerializer(render_receipt(self.get_object())).data)

    @read_operation("downloadReceiptPdf", *READ_PERMISSIONS, responses=PDF_RESPONSE)
    @action(["get"], detail=True, url_path="receipt.pdf")
    def download_receipt(self, request: MemberRequest, pk: UUID) -> HttpResponse:
        return build_media_response(store_receipt(self.get_object()))

    @write_operation(
        "emailReceipt",
        *SEND_PERMISSIONS,
        request=EmailBillingDocumentSerializer,
        responses=EmailBillingDocumentSerializer,
    )
    @action(["post"], detail=True, url_path="email")
    def email_receipt(self, request: MemberRequest, pk: UUID) -> Response:
        payment = self.get_object()
        recipient = self.validate_body(EmailBillingDocumentSerializer)
        return Response({"email": email_receipt(request.membership, payment, **recipient)})


class RefundViewSet(PortfolioViewSet[Refund]):
    queryset = Refund.objects.annotate_names().order_by("-date", "-id")
    serializer_class = RefundSerializer
    filterset_class = AccountRecordFilter

    @read_operation("listRefunds", *READ_PERMISSIONS)
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response()

    @read_operation("getRefund", *READ_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "recordRefund",
        Permission.MANAGE_BILLING,
        moves_money=True,
        request=RecordRefundSerializer,
        responses={201: RefundSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        """Refunds credit, or money on invoices that are not due yet."""
        return self._record_refund(is_deposit=False)

    @write_operation(
        "refundDeposit",
        Permission.MANAGE_BILLING,
        moves_money=True,
        request=RecordRefundSerializer,
        responses={201: RefundSerializer},
    )
    @action(["post"], detail=False, url_path="deposit")
    def refund_deposit(self, request: MemberRequest) -> Response:
        """Refunds all or part of the deposit held."""
        return self._record_refund(is_deposit=True)

    def _record_refund(self, *, is_deposit: bool) -> Response:
        fields = self.validate_body(RecordRefundSerializer)
        refund = record_refund(self.request.membership, is_deposit=is_deposit, **fields)
        return self.build_reloaded_response(refund, 201)


def _set_annotations(payment: Any, actor: Membership) -> None:
    """Give a payment just recorded the annotations of the view's queryset, which saves reloading it."""
    account = payment.billing_account
    payment.unit_label = account.unit.label
    payment.property_name = account.property.name
    payment.payer_name = account.get_payer_name() or None
    payment.payer_email = account.payer_member.email if account.payer_member else None
    payment.recorded_by_name = actor.display_name
