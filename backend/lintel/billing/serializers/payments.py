from typing import Any

from rest_framework import serializers

from lintel.billing.choices import InvoiceKind, InvoiceStatus, PaymentKind, PaymentMethod
from lintel.billing.models import BillingAccount, Invoice
from lintel.billing.serializers.common import AccountRecordSerializer, DocumentNumberField, InvoiceTitleField
from lintel.billing.services.emails import can_email_payer
from lintel.core.fields import (
    CurrencyField,
    DateInputField,
    ExchangeRateField,
    MoneyInputField,
    MoneyOutputField,
)
from lintel.core.serializers import AttributeSerializer, ShallowCopySerializer
from lintel.portfolios.fields import RecordField


class AllocationSerializer(AttributeSerializer):
    """`amount` is the part of the payment that went to `invoice`. The other fields describe that invoice."""

    invoice = serializers.UUIDField(source="invoice.id")
    amount = MoneyOutputField("invoice.currency")
    number = DocumentNumberField(source="invoice.number")
    kind = serializers.ChoiceField(InvoiceKind.choices, source="invoice.kind")
    title = InvoiceTitleField(source="invoice")
    due_date = serializers.DateField(source="invoice.due_date", allow_null=True)
    status = serializers.ChoiceField(InvoiceStatus.choices, source="invoice.status")
    late_fee_amount = MoneyOutputField("invoice.currency", source="invoice.late_fee_amount")
    outstanding_amount = MoneyOutputField("invoice.currency", source="invoice.outstanding_amount")


class TransferSerializer(AccountRecordSerializer):
    amount = MoneyOutputField()
    date = serializers.DateField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    reference = serializers.CharField()


class PaymentSerializer(TransferSerializer):
    """Money received, or a credit that settles invoices as money does."""

    number = DocumentNumberField(allow_null=True, help_text="The receipt number. Only money has a receipt.")
    kind = serializers.ChoiceField(PaymentKind.choices)
    paid_by_name = serializers.CharField()
    reversal_date = serializers.DateField(allow_null=True)
    allocations = AllocationSerializer(source="allocation_list", many=True)


class PaymentDetailSerializer(PaymentSerializer):
    fx_rate = ExchangeRateField(allow_null=True)
    unallocated_amount = MoneyOutputField()
    reversal_reason = serializers.CharField()
    recorded_by_name = serializers.CharField(allow_null=True)
    receipt_emailed_at = serializers.DateTimeField(allow_null=True)
    can_email = serializers.SerializerMethodField(
        help_text="Whether the receipt can be e-mailed to the payer."
    )
    created_at = serializers.DateTimeField()

    def to_representation(self, instance: Any) -> dict[str, Any]:
        allocated_amount = sum(allocation.amount for allocation in instance.allocation_list)
        instance.unallocated_amount = 0 if instance.reversal_date else instance.amount - allocated_amount
        return super().to_representation(instance)

    def get_can_email(self, payment: Any) -> bool:
        return can_email_payer(payment.payer_email)


class TransferInputSerializer(ShallowCopySerializer):
    amount = MoneyInputField()
    fx_rate = ExchangeRateField(required=False, allow_null=True)
    reference = serializers.CharField(max_length=200, required=False, allow_blank=True)


class RecordPaymentSerializer(TransferInputSerializer):
    unit = serializers.UUIDField(source="unit_id")
    billing_account = serializers.UUIDField(source="account_id", required=False, allow_null=True)
    invoice = RecordField(Invoice.objects.all(), required=False, allow_null=True)
    currency = CurrencyField(required=False)
    date = DateInputField()
    method = serializers.ChoiceField(PaymentMethod.choices)
    paid_by_name = serializers.CharField(max_length=120, required=False, allow_blank=True)
    email_receipt = serializers.BooleanField(
        required=False,
        help_text="If it cannot be sent, the payment is recorded with no `receipt_emailed_at`.",
    )


class PaymentPreviewSerializer(serializers.Serializer[Any]):
    """The allocations of a payment, and its account's figures after it."""

    currency = serializers.CharField()
    allocations = AllocationSerializer(many=True)
    balance_due = MoneyOutputField()
    credit_amount = MoneyOutputField()
    is_duplicate = serializers.BooleanField(help_text="The account has a payment with this date and amount.")


class RefundSerializer(TransferSerializer):
    """Money paid back to the payer."""

    reason = serializers.CharField()
    is_deposit = serializers.BooleanField()


class RecordRefundSerializer(TransferInputSerializer):
    billing_account = RecordField(BillingAccount.objects.all())
    date = DateInputField(required=False)
    method = serializers.ChoiceField(PaymentMethod.choices, required=False)
    reason = serializers.CharField(max_length=500, required=False, allow_blank=True)
