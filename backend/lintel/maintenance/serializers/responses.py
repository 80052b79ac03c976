from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from lintel.core.fields import MoneyOutputField, StoredTextField
from lintel.core.serializers import AttributeSerializer
from lintel.maintenance.choices import CommentAudience, QuoteStatus, WorkOrderAction
from lintel.maintenance.models import Quote, WorkOrder
from lintel.maintenance.services.comments import list_comment_audiences
from lintel.maintenance.transitions import list_allowed_actions
from lintel.maintenance.visibility import (
    TimelineEntry,
    get_hidden_fields,
    list_timeline_entries,
    list_visible_quotes,
)
from lintel.portfolios.models import Membership


class QuoteSerializer(serializers.ModelSerializer[Quote]):
    vendor_name = serializers.CharField()
    amount = MoneyOutputField(allow_null=True)

    class Meta:
        model = Quote
        fields = ["id", "vendor_member", "vendor_name", "amount", "note", "status"]


class TimelineEntrySerializer(serializers.Serializer[TimelineEntry]):
    id = serializers.UUIDField()
    action = serializers.ChoiceField(WorkOrderAction.choices)
    title = StoredTextField()
    note = serializers.CharField()
    amount = MoneyOutputField(allow_null=True)
    audience = serializers.ChoiceField(CommentAudience.choices)
    actor_name = serializers.CharField()
    created_at = serializers.DateTimeField()


class WorkOrderSerializer(serializers.ModelSerializer[WorkOrder], AttributeSerializer):
    """A work order. Fields that the member may not see are null."""

    property_name = serializers.CharField()
    unit_label = serializers.CharField(allow_null=True)
    vendor_name = serializers.CharField(allow_null=True)
    cost = MoneyOutputField(allow_null=True)
    currency = serializers.CharField()
    own_quote_status = serializers.ChoiceField(
        QuoteStatus.choices, allow_null=True, help_text="Set only in a vendor's list."
    )

    class Meta:
        model = WorkOrder
        fields = [
            "id",
            "title",
            "category",
            "urgency",
            "status",
            "property",
            "property_name",
            "unit",
            "unit_label",
            "vendor_name",
            "cost",
            "currency",
            "created_at",
            "sla_due_at",
            "is_late",
            "is_stalled",
            "own_quote_status",
        ]

    def get_member(self) -> Membership:
        member: Membership = self.context["request"].membership
        return member

    def to_representation(self, instance: WorkOrder) -> dict[str, Any]:
        data = super().to_representation(instance)
        return data | dict.fromkeys(get_hidden_fields(instance, self.get_member()) & data.keys())


class WorkOrderDetailSerializer(WorkOrderSerializer):
    access_notes = serializers.CharField(allow_null=True)
    address_text = serializers.CharField(source="property.address_text", allow_null=True)
    resident_name = serializers.CharField(allow_null=True)
    resident_phone = serializers.CharField(allow_null=True)
    vendor_phone = serializers.CharField(allow_null=True)
    photos = serializers.ListField(child=serializers.UUIDField(), source="photo_ids")
    completion_photos = serializers.ListField(child=serializers.UUIDField(), source="completion_photo_ids")
    quotes = serializers.SerializerMethodField()
    timeline = serializers.SerializerMethodField()
    allowed_actions = serializers.SerializerMethodField()
    comment_audiences = serializers.SerializerMethodField()

    class Meta(WorkOrderSerializer.Meta):
        fields = [
            *WorkOrderSerializer.Meta.fields,
            "description",
            "access_notes",
            "address_text",
            "resident_name",
            "resident_phone",
            "vendor_member",
            "vendor_phone",
            "sla_hours",
            "completed_at",
            "is_completed_late",
            "photos",
            "completion_photos",
            "quotes",
            "timeline",
            "allowed_actions",
            "comment_audiences",
        ]

    @extend_schema_field(QuoteSerializer(many=True))
    def get_quotes(self, order: WorkOrder) -> Any:
        return QuoteSerializer(list_visible_quotes(order, self.get_member()), many=True).data

    @extend_schema_field(TimelineEntrySerializer(many=True))
    def get_timeline(self, order: WorkOrder) -> Any:
        entries: Any = list_timeline_entries(order, self.get_member())
        return TimelineEntrySerializer(entries, many=True).data

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(WorkOrderAction.choices)))
    def get_allowed_actions(self, order: WorkOrder) -> list[WorkOrderAction]:
        return list_allowed_actions(order, self.get_member())

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(CommentAudience.choices)))
    def get_comment_audiences(self, order: WorkOrder) -> list[CommentAudience]:
        return list_comment_audiences(order, self.get_member())


class WorkOrderCountsSerializer(serializers.Serializer[Any]):
    active_count = serializers.IntegerField(help_text="Orders that are neither closed nor rejected.")
    late_count = serializers.IntegerField()
    submitted_count = serializers.IntegerField()
    quoting_count = serializers.IntegerField()
    approved_count = serializers.IntegerField()
    in_progress_count = serializers.IntegerField()
    done_count = serializers.IntegerField()
