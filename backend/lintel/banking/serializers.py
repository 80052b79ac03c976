from typing import Any

from rest_framework import serializers

from lintel.banking.choices import BankLineStatus, MatchReason, ReviewReason, StatementFormat
from lintel.billing.models import BillingAccount, Payment, PaymentReport
from lintel.core.fields import CurrencyField, MoneyInputField, MoneyOutputField
from lintel.core.serializers import AttributeSerializer
from lintel.core.tabular.jobs import IMPORT_BATCH_SIZE
from lintel.core.tabular.serializers import ImportFileSerializer, ImportJobSerializer, ImportPreviewSerializer
from lintel.ledger.choices import ExpenseCategory
from lintel.portfolios.fields import RecordField
from lintel.properties.models import Property, Unit

MAX_PART_COUNT = 200


class BankFileSerializer(ImportFileSerializer):
    currency = CurrencyField(
        required=False, help_text="For a file that names none. Defaults to the base currency."
    )


class BankTotalSerializer(serializers.Serializer[Any]):
    currency = serializers.CharField()
    credit_total = serializers.CharField()
    debit_total = serializers.CharField()


class BankTransactionSerializer(serializers.Serializer[Any]):
    date = serializers.DateField(allow_null=True)
    amount = MoneyOutputField(help_text="Positive for money received.")
    currency = serializers.CharField()
    description = serializers.CharField()
    counterparty_name = serializers.CharField()


class BankImportPreviewSerializer(ImportPreviewSerializer):
    file_name = serializers.CharField()
    format = serializers.ChoiceField(StatementFormat.choices)
    totals = BankTotalSerializer(many=True, help_text="Unsigned. Empty until every amount has one reading.")
    line_count = serializers.IntegerField()
    new_count = serializers.IntegerField()
    duplicate_count = serializers.IntegerField()
    first_date = serializers.DateField(allow_null=True)
    last_date = serializers.DateField(allow_null=True)
    has_balance_mismatch = serializers.BooleanField()
    uses_default_currency = serializers.BooleanField()
    sample_lines = BankTransactionSerializer(many=True)


class BankImportSerializer(ImportJobSerializer):
    duplicate_count = serializers.IntegerField()
    has_balance_mismatch = serializers.BooleanField()


class BankImportDetailSerializer(BankImportSerializer):
    reconciled_count = serializers.IntegerField()
    review_count = serializers.IntegerField()
    ignored_count = serializers.IntegerField()
    unmatched_debit_count = serializers.IntegerField()


class BankPayerSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    payer_name = serializers.CharField(allow_null=True)
    property_name = serializers.CharField()
    unit_label = serializers.CharField()
    currency = serializers.CharField()


class AccountSuggestionSerializer(BankPayerSerializer):
    balance_due = MoneyOutputField()
    reason = serializers.ChoiceField(MatchReason.choices)


class SimilarTransferSerializer(BankPayerSerializer):
    amount = MoneyOutputField()
    date = serializers.DateField()


class MatchedPaymentSerializer(SimilarTransferSerializer):
    reversal_date = serializers.DateField(allow_null=True)
    is_linked = serializers.BooleanField(
        source="bank_match__is_linked", help_text="Undoing the match keeps it."
    )


class BookedExpenseSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    category_name = serializers.CharField(source="get_category_display")
    description = serializers.CharField()


class BankLineSerializer(BankTransactionSerializer, AttributeSerializer):
    id = serializers.UUIDField()
    bank_import = serializers.UUIDField(source="bank_import_id")
    date = serializers.DateField()
    status = serializers.ChoiceField(BankLineStatus.choices)
    match_reason = serializers.ChoiceField(
        MatchReason.choices, allow_null=True, help_text="Set if it posted by itself."
    )
    payments = MatchedPaymentSerializer(many=True)
    expense = BookedExpenseSerializer(allow_null=True)


class BankLineDetailSerializer(BankLineSerializer):
    review_reason = serializers.ChoiceField(ReviewReason.choices, allow_null=True)
    suggestions = AccountSuggestionSerializer(many=True)
    similar_payments = SimilarTransferSerializer(many=True)
    similar_reports = SimilarTransferSerializer(many=True)


class BankLinePartSerializer(serializers.Serializer[Any]):
    billing_account = RecordField(BillingAccount.objects.all())
    amount = MoneyInputField()


class MatchBankLineSerializer(serializers.Serializer[Any]):
    parts = serializers.ListField(child=BankLinePartSerializer(), required=False, max_length=MAX_PART_COUNT)
    payment = RecordField(Payment.objects.all(), required=False)
    payment_report = RecordField(PaymentReport.objects.all(), required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError("Send exactly one of parts, payment and payment_report.")
        return attrs


class BookBankLineSerializer(serializers.Serializer[Any]):
    property = RecordField(Property.objects.all())
    unit = RecordField(Unit.objects.all(), required=False, allow_null=True)
    category = serializers.ChoiceField(ExpenseCategory.choices)
    description = serializers.CharField(max_length=200, required=False, allow_blank=True)


class LikelyMatchSerializer(BankTransactionSerializer):
    id = serializers.UUIDField(help_text="The bank line.")
    date = serializers.DateField()
    account = BankPayerSerializer()


class LikelyMatchListSerializer(serializers.Serializer[Any]):
    matches = LikelyMatchSerializer(many=True)


class ConfirmLikelyMatchesSerializer(serializers.Serializer[Any]):
    lines = serializers.ListField(
        child=serializers.UUIDField(), allow_empty=False, max_length=IMPORT_BATCH_SIZE
    )
