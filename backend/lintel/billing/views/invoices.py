from typing import Any
from uuid import UUID

from django.db.models import F, Prefetch
from django.http import HttpResponse
from django.utils.translation import gettext as _
from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.billing.choices import InvoiceKind
from lintel.billing.filters import InvoiceFilter
from lintel.billing.models import Adjustment, Allocation, Invoice
from lintel.billing.models.invoices import InvoiceReference
from lintel.billing.selectors.accounts import add_account_names
from lintel.billing.selectors.invoices import summarize_invoices
from lintel.billing.serializers.common import BillingReasonSerializer, EmailBillingDocumentSerializer
from lintel.billing.serializers.invoices import (
    AdjustmentSerializer,
    CreateAdjustmentSerializer,
    InvoiceDetailSerializer,
    InvoiceSerializer,
    InvoiceSummarySerializer,
)
from lintel.billing.services.corrections import adjust_invoice, void_invoices, waive_late_fee
from lintel.billing.services.documents import render_invoice
from lintel.billing.services.emails import email_invoice
from lintel.billing.views.permissions import READ_PERMISSIONS, SEND_PERMISSIONS
from lintel.core.errors import InvalidInputError
from lintel.core.pdf import render_pdf
from lintel.documents.responses import PDF_RESPONSE, build_pdf_response
from lintel.documents.serializers import PrintableDocumentSerializer
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission

INVOICE_ROWS: Any = Invoice.objects.order_by("expected_date", "id").values(
    *InvoiceReference._fields,
    "billing_account_id",
    "property_id",
    "unit_id",
    "expected_date",
    "overdue_date",
    "amount",
    "paid_amount",
)


class InvoiceViewSet(PortfolioViewSet[Invoice]):
    queryset = (
        Invoice.objects.annotate_names()
        .annotate_payer_email()
        .annotate(payment_reference=F("billing_account__payment_reference"))
        .prefetch_related(
            Prefetch("adjustments", Adjustment.objects.select_related("by_member")),
            Prefetch(
                "allocations",
                Allocation.objects.select_related("payment").order_by("payment__date", "payment_id"),
            ),
        )
    )
    serializer_class = InvoiceDetailSerializer
    filterset_class = InvoiceFilter

    @read_operation("listInvoices", *READ_PERMISSIONS, responses=InvoiceSerializer(many=True))
    def list(self, request: MemberRequest) -> Response:
        """Lists invoices by due date. Open ones start with the overdue; paid and void with the newest."""
        rows = INVOICE_ROWS.filter_by_membership(request.membership)
        invoices: Any = self.paginate_queryset(self.filter_queryset(rows))
        add_account_names(invoices)
        return self.get_paginated_response(InvoiceSerializer(invoices, many=True).data)

    @read_operation("getInvoiceSummary", *READ_PERMISSIONS, responses=InvoiceSummarySerializer, filters=True)
    @action(["get"], detail=False, url_path="summary")
    def get_summary(self, request: MemberRequest) -> Response:
        """Counts and totals the unpaid invoices for each status filter."""
        invoices = self.filter_queryset(Invoice.objects.filter_by_membership(request.membership))
        return Response(
            InvoiceSummarySerializer(summarize_invoices(request.membership.portfolio, invoices)).data
        )

    @read_operation("getInvoice", *READ_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation("waiveLateFee", Permission.MANAGE_BILLING)
    @action(["post"], detail=True, url_path="waive-fee")
    def waive_fee(self, request: MemberRequest, pk: UUID) -> Response:
        invoice = self.get_object()
        waive_late_fee(request.membership, invoice)
        return self.build_reloaded_response(invoice)

    @write_operation("voidInvoice", Permission.MANAGE_BILLING, request=BillingReasonSerializer)
    @action(["post"], detail=True, url_path="void")
    def void_invoice(self, request: MemberRequest, pk: UUID) -> Response:
        invoice = self.get_object()
        if invoice.kind == InvoiceKind.STAGE:
            raise InvalidInputError(
                None, "stage_invoice", _("Change or cancel this stage in its payment plan.")
            )
        void_invoices(request.membership, [invoice], **self.validate_body(BillingReasonSerializer))
        return self.build_reloaded_response(invoice)

    @read_operation("getInvoiceDocument", *READ_PERMISSIONS, responses=PrintableDocumentSerializer)
    @action(["get"], detail=True, url_path="document")
    def get_document(self, request: MemberRequest, pk: UUID) -> Response:
        return Response(PrintableDocumentSerializer(render_invoice(self.get_object())).data)

    @read_operation("downloadInvoicePdf", *READ_PERMISSIONS, responses=PDF_RESPONSE)
    @action(["get"], detail=True, url_path="document.pdf")
    def download_pdf(self, request: MemberRequest, pk: UUID) -> HttpResponse:
        document = render_invoice(self.get_object())
        return build_pdf_response(render_pdf(document.html), document.file_name)

    @write_operation(
        "emailInvoice",
        *SEND_PERMISSIONS,
        request=EmailBillingDocumentSerializer,
        responses=EmailBillingDocumentSerializer,
    )
    @action(["post"], detail=True, url_path="email")
    def email_invoice(self, request: MemberRequest, pk: UUID) -> Response:
        invoice = self.get_object()
        recipient = self.validate_body(EmailBillingDocumentSerializer)
        return Response({"email": email_invoice(request.membership, invoice, **recipient)})


class AdjustmentViewSet(PortfolioViewSet[Adjustment]):
    serializer_class = AdjustmentSerializer

    @write_operation(
        "adjustInvoice",
        Permission.MANAGE_BILLING,
        moves_money=True,
        request=CreateAdjustmentSerializer,
        responses={201: AdjustmentSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        adjustment = adjust_invoice(request.membership, **self.validate_body(CreateAdjustmentSerializer))
        return self.build_response(adjustment, 201)
