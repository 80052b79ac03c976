from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from lintel.billing.choices import InvoiceStatus, PaymentMethod
from lintel.billing.serializers.common import (
    AccountRecordSerializer,
    BillingReasonSerializer,
    LateFeeRuleSerializer,
    PercentField,
)
from lintel.core.fields import DateInputField, MoneyInputField, MoneyOutputField
from lintel.core.serializers import AttributeSerializer
from lintel.portfolios.fields import RecordField
from lintel.properties.models import Property, Unit
from lintel.properties.serializers import ResidentField
from lintel.sales.calculations import StageDraft, calculate_percent
from lintel.sales.choices import SaleStatus, StageStatus
from lintel.sales.models import Milestone, PaymentPlan, Stage

MAX_STAGE_COUNT = 120
MAX_NAME_LENGTH = 120


class StageInputSerializer(serializers.Serializer[StageDraft]):
    id = serializers.UUIDField(required=False, help_text="The stage that this one edits.")
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    percent = PercentField(required=False, allow_null=True)
    amount = MoneyInputField(required=False, allow_null=True)
    due_date = DateInputField(required=False, allow_null=True)
    milestone = RecordField(Milestone.objects.all(), required=False, allow_null=True)
    days_after_milestone = serializers.IntegerField(min_value=0, max_value=3650, required=False)

    def validate(self, attrs: dict[str, Any]) -> StageDraft:
        draft = StageDraft(**attrs)
        if (draft.percent is None) == (draft.amount is None):
            raise serializers.ValidationError({"percent": _("Enter either a percentage or an amount.")})
        if draft.due_date and draft.milestone:
            raise serializers.ValidationError({"due_date": _("Choose either a date or a milestone.")})
        return draft


class UpdatePaymentPlanSerializer(serializers.Serializer[Any]):
    total_price = MoneyInputField(required=False)
    stages = serializers.ListField(child=StageInputSerializer(), min_length=1, max_length=MAX_STAGE_COUNT)


class CreatePaymentPlanSerializer(UpdatePaymentPlanSerializer):
    unit = RecordField(Unit.objects.all())
    buyer_member = ResidentField()
    total_price = MoneyInputField()
    is_reservation = serializers.BooleanField(required=False)
    late_fee_rule = LateFeeRuleSerializer(required=False, allow_null=True)


class CancelSaleSerializer(BillingReasonSerializer):
    kept_amount = MoneyInputField(allow_zero=True)
    is_refund_paid = serializers.BooleanField(default=True, help_text="False leaves the refund as credit.")
    method = serializers.ChoiceField(PaymentMethod.choices, required=False)
    date = DateInputField(required=False)
    reference = serializers.CharField(max_length=200, required=False, allow_blank=True)


class SaleCollectionsSerializer(AttributeSerializer):
    currency = serializers.CharField()
    collected_amount = MoneyOutputField()
    due_amount = MoneyOutputField()
    overdue_amount = MoneyOutputField()
    upcoming_amount = MoneyOutputField()
    total_amount = MoneyOutputField(source="get_total_amount")


class SalesSummaryQuerySerializer(serializers.Serializer[Any]):
    property = serializers.UUIDField(required=False, source="property_id")


class SalesSummarySerializer(serializers.Serializer[Any]):
    available_count = serializers.IntegerField()
    reserved_count = serializers.IntegerField()
    sold_count = serializers.IntegerField()
    collections = SaleCollectionsSerializer(many=True)


class StageSerializer(serializers.Serializer[Stage]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    percent = serializers.SerializerMethodField()
    is_fixed_amount = serializers.SerializerMethodField()
    amount = MoneyOutputField("plan.currency")
    paid_amount = MoneyOutputField("plan.currency", source="invoice.paid_amount")
    late_fee_amount = MoneyOutputField("plan.currency", source="invoice.late_fee_amount")
    outstanding_amount = MoneyOutputField("plan.currency", source="invoice.outstanding_amount")
    status = serializers.ChoiceField(StageStatus.choices, source="get_status")
    is_overdue = serializers.SerializerMethodField()
    due_date = serializers.DateField(source="invoice.due_date", allow_null=True)
    last_payment_date = serializers.DateField(allow_null=True)
    milestone = serializers.UUIDField(source="milestone_id", allow_null=True)
    milestone_name = serializers.CharField(source="milestone.name", allow_null=True)
    days_after_milestone = serializers.IntegerField()
    invoice = serializers.UUIDField(source="invoice_id")

    def get_percent(self, stage: Stage) -> str:
        percent = stage.percent or calculate_percent(stage.amount, stage.plan.total_price)
        return f"{percent.normalize():f}"

    def get_is_fixed_amount(self, stage: Stage) -> bool:
        return stage.percent is None

    def get_is_overdue(self, stage: Stage) -> bool:
        return stage.invoice.status == InvoiceStatus.OVERDUE


class PaymentPlanSerializer(AccountRecordSerializer):
    total_price = MoneyOutputField()
    status = serializers.ChoiceField(SaleStatus.choices)
    collections = SaleCollectionsSerializer()


class PaymentPlanDetailSerializer(PaymentPlanSerializer):
    buyer_member = serializers.UUIDField(source="billing_account.payer_member_id")
    credit_amount = MoneyOutputField(source="billing_account.credit_amount")
    time_zone = serializers.CharField()
    booking_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True)
    cancellation_reason = serializers.CharField()
    kept_amount = MoneyOutputField(allow_null=True)
    refund_amount = MoneyOutputField(allow_null=True)
    late_fee_rule = LateFeeRuleSerializer(source="get_late_fee_rule", allow_null=True)
    stages = StageSerializer(many=True, source="stage_list")


class UpdateMilestoneSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    expected_date = DateInputField(required=False, allow_null=True)


class CreateMilestoneSerializer(UpdateMilestoneSerializer):
    property = RecordField(Property.objects.all())


class CompleteMilestoneSerializer(serializers.Serializer[Any]):
    completed_date = DateInputField(required=False, help_text="Defaults to today.")


class MilestoneSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    property = serializers.UUIDField(source="property_id")
    property_name = serializers.CharField(source="property.name")
    currency = serializers.CharField(source="property.currency")
    time_zone = serializers.CharField(source="property.time_zone")
    name = serializers.CharField()
    expected_date = serializers.DateField(allow_null=True)
    completed_date = serializers.DateField(allow_null=True)
    buyer_count = serializers.IntegerField()
    total_amount = MoneyOutputField("property.currency")


class CreatePlanTemplateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    payment_plan = RecordField(PaymentPlan.objects.all())


class TemplateStageSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    percent = PercentField()
    days_after_booking = serializers.IntegerField(allow_null=True)
    milestone_name = serializers.CharField(allow_null=True)
    days_after_milestone = serializers.IntegerField()


class PlanTemplateSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    stages = TemplateStageSerializer(many=True)
