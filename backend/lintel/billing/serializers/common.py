from decimal import Decimal
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from lintel.billing.calculations.late_fees import LateFeeRule
from lintel.billing.choices import InvoiceKind, InvoiceStatus, LateFeeType
from lintel.billing.labels import format_document_number, format_invoice_title
from lintel.core.dates import validate_end_date
from lintel.core.fields import DateInputField, EmailAddressField, MoneyInputField, MoneyOutputField
from lintel.core.serializers import AttributeSerializer

MAX_GRACE_DAYS = 365


class PercentField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(7, 4, min_value=Decimal(0), max_value=Decimal(100), normalize_output=True, **kwargs)


class DocumentNumberField(serializers.CharField):
    def to_representation(self, value: Any) -> str:
        return format_document_number(value)


class InvoiceTitleField(serializers.CharField):
    def to_representation(self, value: Any) -> str:
        return format_invoice_title(
            value.kind, value.description, value.period_start_date, value.period_end_date
        )


class LateFeeRuleSerializer(serializers.Serializer[LateFeeRule]):
    grace_days = serializers.IntegerField(min_value=0, max_value=MAX_GRACE_DAYS)
    type = serializers.ChoiceField(LateFeeType.choices)
    value = MoneyInputField(allow_zero=True, normalize_output=True)
    cap_percent = PercentField(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> LateFeeRule:
        if attrs["type"] == LateFeeType.PERCENT and attrs["value"] > 100:
            raise serializers.ValidationError({"value": _("A fee cannot be more than 100%.")}, "max_value")
        return LateFeeRule(**attrs)


class PayerRowSerializer(AttributeSerializer):
    """The fields that a row gets from `annotate_names`, and its keys."""

    id = serializers.UUIDField()
    property = serializers.UUIDField(source="property_id")
    property_name = serializers.CharField()
    unit = serializers.UUIDField(source="unit_id")
    unit_label = serializers.CharField()
    payer_name = serializers.CharField(allow_null=True)
    currency = serializers.CharField()


class AccountRecordSerializer(PayerRowSerializer):
    billing_account = serializers.UUIDField(source="billing_account_id")


class InvoiceReferenceSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    number = DocumentNumberField()
    kind = serializers.ChoiceField(InvoiceKind.choices)
    title = InvoiceTitleField(source="*")
    due_date = serializers.DateField(allow_null=True)
    status = serializers.ChoiceField(InvoiceStatus.choices)
    late_fee_amount = MoneyOutputField()
    outstanding_amount = MoneyOutputField()


class BillingReasonSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=500)


class EmailBillingDocumentSerializer(serializers.Serializer[Any]):
    email = EmailAddressField(required=False, allow_blank=True, help_text="Defaults to the payer's address.")


class PeriodQuerySerializer(serializers.Serializer[Any]):
    start_date = DateInputField()
    end_date = DateInputField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_end_date(attrs["start_date"], attrs["end_date"])
        return attrs
