from typing import Any
from uuid import UUID

from rest_framework import serializers

from lintel.billing.choices import InvoiceStatus, PaymentKind, PaymentMethod
from lintel.billing.models import Adjustment, Allocation, Invoice
from lintel.billing.selectors.invoices import InvoiceTotal
from lintel.billing.serializers.common import (
    AccountRecordSerializer,
    BillingReasonSerializer,
    DocumentNumberField,
    InvoiceReferenceSerializer,
    LateFeeRuleSerializer,
    PercentField,
)
from lintel.billing.services.emails import can_email_payer
from lintel.core.dates import get_local_date
from lintel.core.fields import MoneyInputField, MoneyOutputField
from lintel.portfolios.fields import RecordField


class InvoiceSerializer(AccountRecordSerializer, InvoiceReferenceSerializer):
    """One charge."""

    description = serializers.CharField()
    overdue_date = serializers.DateField(allow_null=True)
    days_late = serializers.SerializerMethodField(
        help_text="Days since `due_date` when overdue, otherwise 0."
    )
    amount = MoneyOutputField()
    paid_amount = MoneyOutputField()

    def get_days_late(self, invoice: Any) -> int:
        is_overdue = invoice.status == InvoiceStatus.OVERDUE
        return (get_local_date(invoice.time_zone) - invoice.due_date).days if is_overdue else 0


class AdjustmentSerializer(serializers.Serializer[Adjustment]):
    id = serializers.UUIDField()
    invoice = serializers.UUIDField(source="invoice_id")
    amount = MoneyOutputField("invoice.currency")
    reason = serializers.CharField()
    date = serializers.DateField()
    by_member_name = serializers.CharField(source="by_member.display_name", allow_null=True)


class InvoicePaymentSerializer(serializers.Serializer[Allocation]):
    """The part of one payment that went to an invoice."""

    payment = serializers.UUIDField(source="payment_id")
    number = DocumentNumberField(source="payment.number", allow_null=True)
    kind = serializers.ChoiceField(PaymentKind.choices, source="payment.kind")
    method = serializers.ChoiceField(PaymentMethod.choices, source="payment.method")
    date = serializers.DateField(source="payment.date")
    amount = MoneyOutputField("payment.currency")


class InvoiceDetailSerializer(InvoiceSerializer):
    """`amount` is the sum of `charge_amount`, `tax_amount`, `late_fee_amount` and `adjustment_amount`."""

    schedule = serializers.UUIDField(source="schedule_id", allow_null=True)
    issue_date = serializers.DateField()
    period_start_date = serializers.DateField(allow_null=True)
    period_end_date = serializers.DateField(allow_null=True)
    full_day_count = serializers.IntegerField(
        allow_null=True, help_text="The days in the whole period, if prorated."
    )
    charge_amount = MoneyOutputField()
    tax_percent = PercentField()
    tax_amount = MoneyOutputField()
    adjustment_amount = MoneyOutputField()
    adjustments = AdjustmentSerializer(many=True)
    late_fee_rule = LateFeeRuleSerializer(source="get_late_fee_rule", allow_null=True)
    is_fee_waived = serializers.BooleanField()
    payments = InvoicePaymentSerializer(source="allocations", many=True)
    void_reason = serializers.CharField(source="get_void_explanation")
    replaced_by = serializers.SerializerMethodField(help_text="The invoice issued in place of this void one.")
    payment_reference = serializers.CharField()
    can_email = serializers.SerializerMethodField(help_text="Whether it can be e-mailed to the payer.")

    def get_replaced_by(self, invoice: Invoice) -> UUID | None:
        return invoice.find_replacement_id() if invoice.status == InvoiceStatus.VOID else None

    def get_can_email(self, invoice: Any) -> bool:
        return can_email_payer(invoice.payer_email)


class InvoiceTotalSerializer(serializers.Serializer[InvoiceTotal]):
    invoice_count = serializers.IntegerField()
    outstanding_amount = MoneyOutputField()
    currency = serializers.CharField()
    rate_pending_count = serializers.IntegerField()


class InvoiceSummarySerializer(serializers.Serializer[Any]):
    """Each key is a value of the invoice list's `status` filter."""

    open = InvoiceTotalSerializer()
    overdue = InvoiceTotalSerializer()
    in_grace = InvoiceTotalSerializer()
    due = InvoiceTotalSerializer()
    partial = InvoiceTotalSerializer()  # type: ignore[assignment]
    scheduled = InvoiceTotalSerializer()


class CreateAdjustmentSerializer(BillingReasonSerializer):
    invoice = RecordField(Invoice.objects.all())
    amount = MoneyInputField(
        allow_negative=True, help_text="Includes tax. A negative amount lowers the invoice."
    )
