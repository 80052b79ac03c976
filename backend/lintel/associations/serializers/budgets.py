from datetime import date
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from lintel.associations.choices import BudgetSplitMethod
from lintel.billing.calculations.periods import MAX_DAY_OF_PERIOD
from lintel.billing.serializers.common import LateFeeRuleSerializer
from lintel.core.fields import DateInputField, MoneyInputField, MoneyOutputField
from lintel.core.serializers import AttributeSerializer
from lintel.ledger.choices import ExpenseFrequency
from lintel.portfolios.fields import RecordField
from lintel.properties.models import Property


class PreviewBudgetSerializer(serializers.Serializer[Any]):
    property = RecordField(Property.objects.all())
    start_date = DateInputField(help_text="The first due date, and the first day of the budget's year.")
    operating_amount = MoneyInputField(allow_zero=True)
    sinking_amount = MoneyInputField(allow_zero=True)
    method = serializers.ChoiceField(BudgetSplitMethod.choices)
    frequency = serializers.ChoiceField(ExpenseFrequency.choices)

    def validate_start_date(self, start_date: date) -> date:
        if start_date.day > MAX_DAY_OF_PERIOD:
            raise serializers.ValidationError(_("Choose a day from the 1st to the 28th."), "invalid_day")
        return start_date


class CreateBudgetSerializer(PreviewBudgetSerializer):
    late_fee_rule = LateFeeRuleSerializer(required=False, allow_null=True)


class EndBudgetSerializer(serializers.Serializer[Any]):
    end_date = DateInputField()


class BudgetShareSerializer(AttributeSerializer):
    unit = serializers.UUIDField(source="unit_id")
    unit_label = serializers.CharField(source="unit.label")
    weight = serializers.DecimalField(14, 6, normalize_output=True)
    operating_amount = MoneyOutputField("budget.currency")
    sinking_amount = MoneyOutputField("budget.currency")


class BudgetPreviewSerializer(serializers.Serializer[Any]):
    end_date = serializers.DateField(source="budget.end_date")
    method = serializers.ChoiceField(BudgetSplitMethod.choices, source="budget.method")
    past_instalment_count = serializers.IntegerField(source="count_past_instalments")
    shares = BudgetShareSerializer(many=True)


class BudgetSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    property = serializers.UUIDField(source="property_id")
    property_name = serializers.CharField(source="property.name")
    start_date = serializers.DateField()
    end_date = serializers.DateField()
    currency = serializers.CharField()
    operating_amount = MoneyOutputField()
    sinking_amount = MoneyOutputField()
    method = serializers.ChoiceField(BudgetSplitMethod.choices)
    frequency = serializers.ChoiceField(ExpenseFrequency.choices)


class BudgetDetailSerializer(BudgetSerializer):
    shares = BudgetShareSerializer(many=True, source="share_list")


class CategorySpendingSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(source="label")
    amount = MoneyOutputField()


class FundActualsSerializer(serializers.Serializer[Any]):
    currency = serializers.CharField()
    budget_amount = MoneyOutputField()
    collected_amount = MoneyOutputField()
    spent_amount = MoneyOutputField(source="get_spent_amount")
    categories = CategorySpendingSerializer(many=True)


class OperatingActualsSerializer(FundActualsSerializer):
    remaining_amount = MoneyOutputField(source="get_remaining_amount")


class BudgetActualsSerializer(serializers.Serializer[Any]):
    operating = OperatingActualsSerializer()
    sinking = FundActualsSerializer()
    rate_pending_count = serializers.IntegerField()
