from typing import Any

from rest_framework import serializers

from lintel.core.fields import (
    CurrencyField,
    DateInputField,
    ExchangeRateField,
    MoneyInputField,
    MoneyOutputField,
)
from lintel.core.serializers import AttributeSerializer
from lintel.documents.models import Media
from lintel.documents.serializers import MediaSerializer
from lintel.ledger.choices import ExpenseCategory, ExpenseFrequency
from lintel.ledger.models import ExchangeRate, Expense
from lintel.ledger.selectors import LedgerStatus, MissingRate
from lintel.ledger.services.rates import RateImport
from lintel.portfolios.fields import RecordField
from lintel.properties.models import Property, Unit


class RecordExpenseSerializer(serializers.Serializer[Any]):
    property = RecordField(Property.objects.all())
    unit = RecordField(Unit.objects.all(), required=False, allow_null=True)
    category = serializers.ChoiceField(ExpenseCategory.choices)
    amount = MoneyInputField()
    date = DateInputField()
    description = serializers.CharField(max_length=200, required=False, allow_blank=True)
    currency = CurrencyField(required=False)
    fx_rate = ExchangeRateField(required=False, allow_null=True)
    uses_fund = serializers.BooleanField(required=False, help_text="Post it to the sinking fund.")
    bill = RecordField(Media.objects.all(), required=False, allow_null=True)
    frequency = serializers.ChoiceField(ExpenseFrequency.choices, required=False)
    end_date = DateInputField(
        required=False, allow_null=True, help_text="The last day on which it may repeat."
    )


class ExpenseRecurrenceSerializer(serializers.Serializer[Expense]):
    first_expense = serializers.UUIDField(source="id")
    frequency = serializers.ChoiceField(ExpenseFrequency.choices)
    next_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True)


class ExpenseSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    property = serializers.UUIDField(source="property_id")
    property_name = serializers.CharField()
    unit = serializers.UUIDField(source="unit_id", allow_null=True)
    unit_label = serializers.CharField(allow_null=True)
    category = serializers.ChoiceField(ExpenseCategory.choices)
    is_income = serializers.BooleanField()
    description = serializers.CharField()
    amount = MoneyOutputField()
    currency = serializers.CharField()
    date = serializers.DateField()
    uses_fund = serializers.BooleanField()
    reversal_date = serializers.DateField(allow_null=True)
    recurrence = ExpenseRecurrenceSerializer(
        source="find_running_series", allow_null=True, help_text="Null unless its series will repeat again."
    )


class ExpenseDetailSerializer(ExpenseSerializer):
    bill = MediaSerializer(allow_null=True)
    recorded_by_name = serializers.CharField(source="recorded_by.display_name", allow_null=True)
    reversal_reason = serializers.CharField()


class ReverseExpenseSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=300)


class ExchangeRateSerializer(serializers.Serializer[ExchangeRate]):
    id = serializers.UUIDField(read_only=True)
    currency = CurrencyField()
    date = DateInputField()
    rate = ExchangeRateField(help_text="Units of the base currency per unit of `currency`.")


class RateImportSerializer(serializers.Serializer[RateImport]):
    added_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField(help_text="Quotes whose currency and date already had a rate.")
    converted_entry_count = serializers.IntegerField()


class CloseBooksSerializer(serializers.Serializer[Any]):
    closed_through_date = DateInputField(allow_null=True, help_text="Null reopens the books.")


class MissingRateSerializer(serializers.Serializer[MissingRate]):
    currency = serializers.CharField()
    date = serializers.DateField(help_text="The earliest date that needs a rate.")
    entry_count = serializers.IntegerField(help_text="Zero when only today's rate is missing.")


class LedgerStatusSerializer(serializers.Serializer[LedgerStatus]):
    closed_through_date = serializers.DateField(allow_null=True)
    currencies = serializers.ListField(
        child=serializers.CharField(), help_text="The foreign currencies in use."
    )
    missing_rates = MissingRateSerializer(many=True)
