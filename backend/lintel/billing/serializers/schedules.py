from typing import Any

from rest_framework import serializers

from lintel.billing.calculations.periods import MAX_DAY_OF_PERIOD
from lintel.billing.choices import ChargeFrequency, ChargeKind, InvoiceStatus, PayerRole
from lintel.billing.serializers.common import AccountRecordSerializer, LateFeeRuleSerializer, PercentField
from lintel.core.dates import get_local_date
from lintel.core.fields import CurrencyField, DateInputField, MoneyInputField, MoneyOutputField
from lintel.portfolios.fields import RecordField, RecordListField
from lintel.properties.models import Unit
from lintel.properties.unit_labels import MAX_BULK_UNIT_COUNT


class ChargeScheduleSerializer(AccountRecordSerializer):
    """A charge, with the terms that are in force today."""

    kind = serializers.ChoiceField(ChargeKind.choices)
    title = serializers.CharField(source="get_title")
    description = serializers.CharField()
    payer_role = serializers.ChoiceField(PayerRole.choices)
    amount = MoneyOutputField(source="current_terms.amount")
    tax_percent = PercentField(source="current_terms.tax_percent")
    late_fee_rule = LateFeeRuleSerializer(source="current_terms.late_fee_rule", allow_null=True)
    next_amount = MoneyOutputField(source="next_terms.amount", allow_null=True)
    next_change_date = serializers.DateField(source="next_terms.effective_date", allow_null=True)
    frequency = serializers.ChoiceField(ChargeFrequency.choices)
    day_of_period = serializers.IntegerField(source="first_due_date.day")
    start_date = serializers.DateField()
    first_due_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True)
    is_prorated = serializers.BooleanField(source="prorates_last_period")
    is_active = serializers.BooleanField()
    is_lease_controlled = serializers.BooleanField()

    def to_representation(self, instance: Any) -> dict[str, Any]:
        today = get_local_date(instance.time_zone)
        instance.current_terms = instance.get_terms(today)
        instance.next_terms = instance.find_next_terms(today)
        return super().to_representation(instance)


class ScheduleFieldsSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(ChargeKind.choices)
    description = serializers.CharField(max_length=120, required=False, allow_blank=True)
    amount = MoneyInputField()
    currency = CurrencyField(required=False)
    tax_percent = PercentField(required=False)
    frequency = serializers.ChoiceField(ChargeFrequency.choices)
    day_of_period = serializers.IntegerField(min_value=1, max_value=MAX_DAY_OF_PERIOD, required=False)
    start_date = DateInputField()
    end_date = DateInputField(required=False, allow_null=True)
    late_fee_rule = LateFeeRuleSerializer(required=False, allow_null=True)
    payer_role = serializers.ChoiceField(PayerRole.choices, required=False)
    is_prorated = serializers.BooleanField(required=False)
    waive_past_fees = serializers.BooleanField(required=False)


class CreateChargeScheduleSerializer(ScheduleFieldsSerializer):
    unit = RecordField(Unit.objects.select_related("property"))


class CreateChargeSchedulesSerializer(ScheduleFieldsSerializer):
    units = RecordListField(
        Unit.objects.select_related("property"), allow_empty=False, max_length=MAX_BULK_UNIT_COUNT
    )


class CreatedChargeSchedulesSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(child=serializers.UUIDField())


class ChangeChargeScheduleSerializer(serializers.Serializer[Any]):
    effective_date = DateInputField()
    amount = MoneyInputField(required=False)
    tax_percent = PercentField(required=False)
    late_fee_rule = LateFeeRuleSerializer(required=False, allow_null=True)


class SetRentLateFeeSerializer(serializers.Serializer[Any]):
    effective_date = DateInputField()
    late_fee_rule = LateFeeRuleSerializer(allow_null=True)


class ChangedRentCountSerializer(serializers.Serializer[Any]):
    schedule_count = serializers.IntegerField()


class EndChargeScheduleSerializer(serializers.Serializer[Any]):
    end_date = DateInputField(allow_null=True, help_text="The last billed day. Null removes the end.")
    is_prorated = serializers.BooleanField(required=False)


class PreviewedInvoiceSerializer(serializers.Serializer[Any]):
    title = serializers.CharField(source="get_title")
    due_date = serializers.DateField()
    overdue_date = serializers.DateField()
    status = serializers.ChoiceField(InvoiceStatus.choices)
    charge_amount = MoneyOutputField()
    tax_amount = MoneyOutputField()
    late_fee_amount = MoneyOutputField()
    amount = MoneyOutputField()


class ChargeSchedulePreviewSerializer(serializers.Serializer[Any]):
    """`payer_name` and `invoices` describe the first unit. The counts and totals cover every unit."""

    currency = serializers.CharField()
    first_due_date = serializers.DateField()
    first_overdue_date = serializers.DateField()
    payer_name = serializers.CharField(allow_null=True)
    invoices = PreviewedInvoiceSerializer(many=True)
    invoice_count = serializers.IntegerField()
    past_invoice_count = serializers.IntegerField()
    total_amount = MoneyOutputField()
    late_fee_amount = MoneyOutputField()
