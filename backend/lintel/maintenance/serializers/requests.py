from collections.abc import Sequence
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from lintel.core.fields import MoneyInputField
from lintel.documents.models import Media
from lintel.maintenance.choices import CommentAudience, WorkOrderCategory, WorkOrderUrgency
from lintel.maintenance.models import MAX_PHOTO_COUNT, MAX_TITLE_LENGTH
from lintel.portfolios.fields import RecordField, RecordListField
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Role
from lintel.properties.models import Property, Unit

MAX_TEXT_LENGTH = 4000
MAX_NOTE_LENGTH = 1000
MAX_SLA_HOURS = 8760
MAX_VENDOR_COUNT = 20


def validate_photos(photos: Sequence[Media]) -> None:
    if len(photos) > MAX_PHOTO_COUNT:
        message = _("You can add up to {limit} photos.").format(limit=MAX_PHOTO_COUNT)
        raise serializers.ValidationError(message, "too_many_photos")
    for photo in photos:
        if not photo.is_image():
            message = _("{name} is not a photo.").format(name=photo.file_name)
            raise serializers.ValidationError(message, "invalid_image")


def validate_vendor(member: Membership) -> None:
    if member.role != Role.VENDOR:
        raise serializers.ValidationError(_("Choose a vendor."), "invalid_role")


def validate_vendors(members: Sequence[Membership]) -> None:
    for member in members:
        validate_vendor(member)


class PhotoListField(RecordListField):
    def __init__(self) -> None:
        super().__init__(Media.objects.all(), validators=[validate_photos], required=False)


class VendorField(RecordField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(Membership.objects.filter_active(), validators=[validate_vendor], **kwargs)


class NoteField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_NOTE_LENGTH, required=False, allow_blank=True)


class SubmitWorkOrderSerializer(serializers.Serializer[Any]):
    unit = RecordField(Unit.objects.select_related("property"), required=False, allow_null=True)
    property = RecordField(
        Property.objects.all(), required=False, allow_null=True, help_text="For a common area."
    )
    title = serializers.CharField(
        max_length=MAX_TITLE_LENGTH,
        required=False,
        allow_blank=True,
        help_text="Defaults to the first sentence of the description.",
    )
    category = serializers.ChoiceField(WorkOrderCategory.choices)
    urgency = serializers.ChoiceField(WorkOrderUrgency.choices, required=False)
    description = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    access_notes = NoteField()
    photos = PhotoListField()
    is_shared_with_resident = serializers.BooleanField(
        required=False, help_text="False hides an order that the team enters from the unit's resident."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        unit, property = attrs.get("unit"), attrs.get("property")
        if not unit and not property:
            raise serializers.ValidationError({"unit": _("Choose a unit or a common area.")}, "required")
        if unit and property and unit.property != property:
            raise serializers.ValidationError({"unit": _("This unit is in another property.")})
        return {**attrs, "property": unit.property if unit else property}


class ChangeSlaSerializer(serializers.Serializer[Any]):
    urgency = serializers.ChoiceField(WorkOrderUrgency.choices)
    sla_hours = serializers.IntegerField(min_value=1, max_value=MAX_SLA_HOURS)


class RequestQuotesSerializer(serializers.Serializer[Any]):
    vendor_members = RecordListField(
        Membership.objects.filter_active(),
        validators=[validate_vendors],
        allow_empty=False,
        max_length=MAX_VENDOR_COUNT,
    )


class SubmitQuoteSerializer(serializers.Serializer[Any]):
    vendor_member = VendorField(required=False, help_text="Required unless the vendor sends the quote.")
    amount = MoneyInputField(allow_zero=True)
    note = NoteField()


class ApproveQuoteSerializer(serializers.Serializer[Any]):
    expected_amount = MoneyInputField(
        allow_zero=True, required=False, help_text="The approval is refused if the quote has another amount."
    )


class DeclineQuoteSerializer(serializers.Serializer[Any]):
    reason = NoteField()


class AssignVendorSerializer(serializers.Serializer[Any]):
    vendor_member = VendorField()


class CompleteWorkSerializer(serializers.Serializer[Any]):
    note = NoteField()
    photos = PhotoListField()


class CloseWorkOrderSerializer(serializers.Serializer[Any]):
    cost = MoneyInputField(allow_zero=True, help_text="The total, including any cost of an earlier closing.")
    note = NoteField()


class WorkOrderReasonSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class WorkOrderCommentSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH)
    audience = serializers.ChoiceField(CommentAudience.choices, required=False)


class WorkOrderScopeSerializer(serializers.Serializer[Any]):
    property = serializers.UUIDField(required=False)
    unit = serializers.UUIDField(required=False)
