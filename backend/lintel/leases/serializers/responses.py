from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from lintel.billing.serializers.common import LateFeeRuleSerializer, PercentField
from lintel.billing.serializers.schedules import PreviewedInvoiceSerializer
from lintel.billing.views.permissions import READ_PERMISSIONS
from lintel.core.dates import get_local_date
from lintel.core.fields import MoneyOutputField
from lintel.core.serializers import AttributeSerializer
from lintel.leases.choices import LeaseAction, LeaseStatus, RentFrequency
from lintel.leases.models import DepositSettlement
from lintel.leases.selectors import list_permitted_actions, list_rent_history
from lintel.leases.serializers.requests import ClauseTextSerializer


class LeaseSerializer(AttributeSerializer):
    """A lease, with the rent that is in force today."""

    id = serializers.UUIDField()
    status = serializers.ChoiceField(LeaseStatus.choices)
    property = serializers.UUIDField(source="property_id")
    property_name = serializers.CharField()
    unit = serializers.UUIDField(source="unit_id")
    unit_label = serializers.CharField()
    tenant_member = serializers.UUIDField(source="tenant_member_id")
    tenant_name = serializers.CharField(source="payer_name")
    start_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True)
    remaining_days = serializers.IntegerField(allow_null=True)
    is_current = serializers.BooleanField(help_text="Whether the lease is active and has started.")
    is_terminated = serializers.BooleanField(help_text="Whether `end_date` is an agreed move-out.")
    is_cancelled = serializers.BooleanField()
    is_expiring = serializers.BooleanField()
    currency = serializers.CharField()
    rent = MoneyOutputField(source="current_rent")
    frequency = serializers.ChoiceField(RentFrequency.choices)

    def to_representation(self, instance: Any) -> dict[str, Any]:
        today = get_local_date(instance.time_zone)
        instance.remaining_days = (instance.end_date - today).days if instance.end_date else None
        instance.is_expiring = instance.alert_threshold_days is not None
        # A list sets it for a whole page with one query.
        if not hasattr(instance, "current_rent"):
            instance.current_rent = instance.get_terms(today).amount
        return super().to_representation(instance)


class RentStepSerializer(serializers.Serializer[Any]):
    effective_date = serializers.DateField(source="terms.effective_date")
    amount = MoneyOutputField(source="terms.amount")


class SettledDeductionSerializer(serializers.Serializer[Any]):
    description = serializers.CharField()
    amount = MoneyOutputField()


class DepositSettlementSerializer(serializers.Serializer[DepositSettlement]):
    date = serializers.DateField()
    currency = serializers.CharField(source="lease.currency")
    deposit_amount = MoneyOutputField("lease.currency")
    credit_amount = MoneyOutputField("lease.currency")
    arrears_amount = MoneyOutputField("lease.currency")
    deductions = serializers.SerializerMethodField()
    refund_amount = MoneyOutputField("lease.currency")
    written_off_amount = MoneyOutputField("lease.currency")
    remaining_amount = MoneyOutputField("lease.currency")

    @extend_schema_field(SettledDeductionSerializer(many=True))
    def get_deductions(self, settlement: DepositSettlement) -> Any:
        rows = [{**deduction, "currency": settlement.lease.currency} for deduction in settlement.deductions]
        return SettledDeductionSerializer(rows, many=True).data


class LeaseDetailSerializer(LeaseSerializer):
    """`balance_due`, `deposit_held` and `settlement` are null for a member who may not view billing."""

    time_zone = serializers.CharField()
    other_tenant_names = serializers.ListField(child=serializers.CharField())
    landlord_name = serializers.CharField()
    billing_start_date = serializers.DateField(allow_null=True)
    day_of_period = serializers.IntegerField()
    is_prorated = serializers.BooleanField()
    tax_percent = PercentField(source="current_terms.tax_percent")
    late_fee_rule = LateFeeRuleSerializer(source="current_terms.late_fee_rule", allow_null=True)
    deposit = MoneyOutputField()
    clauses = ClauseTextSerializer(many=True)
    rent_history = RentStepSerializer(many=True)
    billing_account = serializers.UUIDField(source="billing_account_id", allow_null=True)
    document = serializers.UUIDField(source="document_id", allow_null=True)
    balance_due = MoneyOutputField(source="visible_account.balance_due", allow_null=True)
    deposit_held = MoneyOutputField(source="visible_account.deposit_amount", allow_null=True)
    settlement = DepositSettlementSerializer(allow_null=True)
    actions = serializers.ListField(child=serializers.ChoiceField(LeaseAction.choices))

    def to_representation(self, instance: Any) -> dict[str, Any]:
        membership = self.context["request"].membership
        can_view_billing = any(map(membership.has_permission, READ_PERMISSIONS))
        has_settlement = can_view_billing and instance.status == LeaseStatus.ENDED
        instance.current_terms = instance.get_terms(get_local_date(instance.time_zone))
        instance.rent_history = [
            {"terms": terms, "currency": instance.currency} for terms in list_rent_history(instance)
        ]
        instance.visible_account = instance.billing_account if can_view_billing else None
        instance.settlement = instance.settlements.order_by("created_at").last() if has_settlement else None
        instance.actions = list_permitted_actions(instance, membership)
        return super().to_representation(instance)


class ActivationPreviewSerializer(serializers.Serializer[Any]):
    currency = serializers.CharField()
    billing_start_date = serializers.DateField()
    invoices = PreviewedInvoiceSerializer(many=True)
    replaced_tenant_name = serializers.CharField(allow_null=True)
    inherited_balance = MoneyOutputField()


class LastRentSerializer(serializers.Serializer[Any]):
    """The last period's rent before tax. Both fields are null if the lease bills no period."""

    due_date = serializers.DateField(allow_null=True)
    amount = MoneyOutputField(allow_null=True)


class RegulationWarningSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    summary = serializers.CharField(source="regulation.summary")
    legal_citation = serializers.CharField(source="regulation.legal_citation")
    source_url = serializers.CharField(source="regulation.source")


class ClauseSerializer(ClauseTextSerializer):
    id = serializers.UUIDField()
