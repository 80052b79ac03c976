from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from lintel.billing.choices import PaymentMethod
from lintel.billing.models import BillingAccount, Payment, PaymentReport
from lintel.billing.models.payment_reports import PaymentReportStatus
from lintel.billing.selectors.payment_reports import list_matching_payments
from lintel.billing.serializers.common import DocumentNumberField
from lintel.billing.serializers.payments import TransferSerializer
from lintel.core.fields import DateInputField, MoneyInputField, MoneyOutputField
from lintel.documents.models import Media
from lintel.documents.serializers import MediaSerializer
from lintel.portfolios.fields import RecordField


class ReceiptSummarySerializer(serializers.ModelSerializer[Payment]):
    number = DocumentNumberField(allow_null=True)
    amount = MoneyOutputField()

    class Meta:
        model = Payment
        fields = ["id", "number", "amount", "currency", "date", "method", "reversal_date"]


class PaymentReportSerializer(TransferSerializer):
    """A payer's claim to have paid."""

    status = serializers.ChoiceField(PaymentReportStatus.choices)
    decline_reason = serializers.CharField()


class PaymentReportDetailSerializer(PaymentReportSerializer):
    proof = MediaSerializer(allow_null=True)
    payment = ReceiptSummarySerializer(allow_null=True)
    matching_payment = serializers.SerializerMethodField(
        help_text="A recorded payment that a pending report may repeat."
    )
    created_at = serializers.DateTimeField()

    @extend_schema_field(ReceiptSummarySerializer(allow_null=True))
    def get_matching_payment(self, report: PaymentReport) -> Any:
        payment = (
            list_matching_payments(report).first() if report.status == PaymentReportStatus.PENDING else None
        )
        return payment and ReceiptSummarySerializer(payment).data


class ReportPaymentSerializer(serializers.Serializer[Any]):
    billing_account = RecordField(BillingAccount.objects.all())
    amount = MoneyInputField()
    date = DateInputField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    reference = serializers.CharField(max_length=200, required=False, allow_blank=True)
    proof = RecordField(Media.objects.all(), required=False, allow_null=True)


class ConfirmPaymentReportSerializer(serializers.Serializer[Any]):
    amount = MoneyInputField(required=False, help_text="What arrived. Defaults to the reported amount.")
    payment = RecordField(
        Payment.objects.all(), required=False, help_text="Links it instead of recording one."
    )
