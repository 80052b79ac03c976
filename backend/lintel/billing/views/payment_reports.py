from uuid import UUID

from rest_framework.decorators import action
from rest_framework.response import Response

from lintel.billing.filters import PaymentReportFilter
from lintel.billing.models import PaymentReport
from lintel.billing.serializers.common import BillingReasonSerializer
from lintel.billing.serializers.payment_reports import (
    ConfirmPaymentReportSerializer,
    PaymentReportDetailSerializer,
    PaymentReportSerializer,
    ReportPaymentSerializer,
)
from lintel.billing.services import payment_reports as services
from lintel.billing.views.permissions import READ_PERMISSIONS
from lintel.portfolios.operations import PortfolioViewSet, read_operation, write_operation
from lintel.portfolios.permissions import MemberRequest
from lintel.portfolios.roles import Permission


class PaymentReportViewSet(PortfolioViewSet[PaymentReport]):
    queryset = PaymentReport.objects.annotate_names().order_by("-id")
    serializer_class = PaymentReportDetailSerializer
    filterset_class = PaymentReportFilter

    @read_operation("listPaymentReports", *READ_PERMISSIONS, responses=PaymentReportSerializer(many=True))
    def list(self, request: MemberRequest) -> Response:
        return self.build_page_response(serializer_class=PaymentReportSerializer)

    @read_operation("getPaymentReport", *READ_PERMISSIONS)
    def retrieve(self, request: MemberRequest, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @write_operation(
        "reportPayment",
        Permission.VIEW_OWN_ACCOUNT,
        moves_money=True,
        request=ReportPaymentSerializer,
        responses={201: PaymentReportDetailSerializer},
    )
    def create(self, request: MemberRequest) -> Response:
        report = services.report_payment(request.membership, **self.validate_body(ReportPaymentSerializer))
        return self.build_reloaded_response(report, 201)

    @write_operation(
        "confirmPaymentReport",
        Permission.RECORD_PAYMENTS,
        moves_money=True,
        request=ConfirmPaymentReportSerializer,
    )
    @action(["post"], detail=True, url_path="confirm")
    def confirm_report(self, request: MemberRequest, pk: UUID) -> Response:
        report = self.get_object()
        body = self.validate_body(ConfirmPaymentReportSerializer)
        services.confirm_payment_report(request.membership, report, **body)
        return self.build_response(report)

    @write_operation("declinePaymentReport", Permission.RECORD_PAYMENTS, request=BillingReasonSerializer)
    @action(["post"], detail=True, url_path="decline")
    def decline_report(self, request: MemberRequest, pk: UUID) -> Response:
        report = self.get_object()
        services.decline_payment_report(
            request.membership, report, **self.validate_body(BillingReasonSerializer)
        )
        return self.build_response(report)

    @write_operation("withdrawPaymentReport", Permission.VIEW_OWN_ACCOUNT)
    @action(["post"], detail=True, url_path="withdraw")
    def withdraw_report(self, request: MemberRequest, pk: UUID) -> Response:
        report = self.get_object()
        services.withdraw_payment_report(request.membership, report)
        return self.build_response(report)
