from typing import Any

from rest_framework import serializers

from lintel.billing.choices import MovementType, PayerRole
from lintel.billing.models import Invoice, PayerChange
from lintel.billing.serializers.common import (
    BillingReasonSerializer,
    InvoiceReferenceSerializer,
    PayerRowSerializer,
)
from lintel.billing.services.emails import can_email_payer
from lintel.core.dates import get_local_date
from lintel.core.fields import MoneyOutputField
from lintel.core.models import RecordType
from lintel.core.serializers import AttributeSerializer
from lintel.portfolios.fields import RecordField


class BillingAccountSerializer(PayerRowSerializer):
    """The money of one payer on one unit."""

    payer_member = serializers.UUIDField(source="payer_member_id", allow_null=True)
    payer_role = serializers.ChoiceField(PayerRole.choices)
    is_sale = serializers.BooleanField()
    payment_reference = serializers.CharField()
    time_zone = serializers.CharField()
    balance_due = MoneyOutputField(
        help_text="What is outstanding on invoices already due, plus `refund_debt`."
    )
    overdue_amount = MoneyOutputField()
    oldest_due_date = serializers.DateField(allow_null=True)
    days_late = serializers.SerializerMethodField()
    credit_amount = MoneyOutputField()
    refund_debt = MoneyOutputField()
    deposit_amount = MoneyOutputField()
    next_invoice = InvoiceReferenceSerializer(allow_null=True)
    can_email = serializers.SerializerMethodField(help_text="Whether documents can be e-mailed to the payer.")

    def get_days_late(self, account: Any) -> int:
        return (
            (get_local_date(account.time_zone) - account.oldest_due_date).days
            if account.overdue_amount
            else 0
        )

    def get_can_email(self, account: Any) -> bool:
        return can_email_payer(account.payer_email)


class BillingAccountDetailSerializer(BillingAccountSerializer):
    refundable_amount = MoneyOutputField()
    payment_instructions = serializers.CharField(source="property.payment_instructions")


class WriteOffDebtSerializer(BillingReasonSerializer):
    invoice = RecordField(Invoice.objects.all(), required=False, allow_null=True)


class MovementSerializer(AttributeSerializer):
    """One line of a statement. A positive amount or balance is owed by the payer."""

    id = serializers.CharField(source="get_key")
    type = serializers.ChoiceField(MovementType.choices)
    date = serializers.DateField()
    title = serializers.CharField()
    detail = serializers.CharField()
    amount = MoneyOutputField("account.currency")
    balance = MoneyOutputField("account.currency")
    currency = serializers.CharField(source="account.currency")
    billing_account = serializers.UUIDField(source="account.id")
    payer_name = serializers.CharField(source="account.payer_member.display_name", allow_null=True)
    record_type = serializers.ChoiceField(RecordType.choices, source="record.type")
    record_id = serializers.UUIDField(source="record.id")


class PayerChangeSerializer(serializers.ModelSerializer[PayerChange]):
    unit_label = serializers.CharField(source="unit.label")
    member_name = serializers.CharField(source="member.display_name", allow_null=True)

    class Meta:
        model = PayerChange
        fields = ["id", "unit", "unit_label", "payer_role", "member", "member_name", "effective_date"]
