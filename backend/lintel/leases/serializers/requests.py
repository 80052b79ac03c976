from typing import Any

from rest_framework import serializers

from lintel.billing.calculations.periods import MAX_DAY_OF_PERIOD
from lintel.billing.choices import PaymentMethod
from lintel.billing.serializers.common import LateFeeRuleSerializer, PercentField
from lintel.core.fields import DateInputField, MoneyInputField
from lintel.leases.choices import RentFrequency
from lintel.portfolios.fields import RecordField
from lintel.properties.models import Unit
from lintel.properties.serializers import ResidentField

MAX_OTHER_TENANT_COUNT = 10
MAX_CLAUSE_COUNT = 60
MAX_DEDUCTION_COUNT = 30


class ClauseTextSerializer(serializers.Serializer[Any]):
    title = serializers.CharField(max_length=120)
    body = serializers.CharField(max_length=5000)


class RentTermsSerializer(serializers.Serializer[Any]):
    unit = RecordField(Unit.objects.select_related("property"))
    rent = MoneyInputField()
    frequency = serializers.ChoiceField(RentFrequency.choices, required=False)
    deposit = MoneyInputField(allow_zero=True, required=False)
    late_fee_rule = LateFeeRuleSerializer(required=False, allow_null=True)


class SaveLeaseSerializer(RentTermsSerializer):
    tenant_member = ResidentField()
    other_tenant_names = serializers.ListField(
        child=serializers.CharField(max_length=120), max_length=MAX_OTHER_TENANT_COUNT, required=False
    )
    landlord_name = serializers.CharField(max_length=120, required=False, allow_blank=True)
    start_date = DateInputField()
    end_date = DateInputField(required=False, allow_null=True)
    billing_start_date = DateInputField(
        required=False,
        allow_null=True,
        help_text="Defaults to `start_date`, or to the next due date if that is over 31 days ago.",
    )
    day_of_period = serializers.IntegerField(min_value=1, max_value=MAX_DAY_OF_PERIOD, required=False)
    tax_percent = PercentField(required=False)
    is_prorated = serializers.BooleanField(required=False)
    clauses = serializers.ListField(child=ClauseTextSerializer(), max_length=MAX_CLAUSE_COUNT, required=False)


class ActivateLeaseSerializer(serializers.Serializer[Any]):
    billing_start_date = DateInputField(required=False, allow_null=True)
    opening_arrears = MoneyInputField(allow_zero=True, required=False)
    opening_credit = MoneyInputField(allow_zero=True, required=False)
    opening_deposit = MoneyInputField(
        allow_zero=True, required=False, help_text="The deposit already held. Only the rest is billed."
    )


class ChangeRentSerializer(serializers.Serializer[Any]):
    rent = MoneyInputField()
    effective_date = DateInputField()


class RenewLeaseSerializer(serializers.Serializer[Any]):
    end_date = DateInputField(allow_null=True, help_text="Null removes the end date.")
    rent = MoneyInputField(required=False)


class EndLeaseSerializer(serializers.Serializer[Any]):
    end_date = DateInputField(help_text="The day of the move-out, which is the last billed day.")


class DeductionSerializer(serializers.Serializer[Any]):
    description = serializers.CharField(max_length=120)
    amount = MoneyInputField()


class SettleDepositSerializer(serializers.Serializer[Any]):
    deductions = serializers.ListField(
        child=DeductionSerializer(), max_length=MAX_DEDUCTION_COUNT, required=False
    )
    writes_off_debt = serializers.BooleanField(required=False)
    method = serializers.ChoiceField(PaymentMethod.choices, required=False)
    reference = serializers.CharField(max_length=200, required=False, allow_blank=True)
    date = DateInputField(required=False, help_text="The date of the refund. Defaults to today.")
