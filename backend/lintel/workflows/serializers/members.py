from typing import Any

from django.db import models
from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from lintel.core.fields import EmailAddressField, PhoneNumberField
from lintel.invitations.serializers import InvitationSerializer
from lintel.portfolios.fields import RecordField, RecordListField
from lintel.portfolios.grants import can_manage_member
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission, Role
from lintel.portfolios.serializers import MemberSerializer
from lintel.properties.models import Property, Unit
from lintel.workflows.selectors.members import list_held_units


class MemberStatus(models.TextChoices):
    JOINED = "joined"
    INVITED = "invited"
    INVITATION_EXPIRED = "invitation_expired"
    NOT_INVITED = "not_invited"


class MemberRowSerializer(MemberSerializer):
    status = serializers.SerializerMethodField()
    unit_name = serializers.CharField(allow_null=True, help_text="The first unit that they rent or own.")

    class Meta(MemberSerializer.Meta):
        fields = [*MemberSerializer.Meta.fields, "status", "unit_name"]

    @extend_schema_field(serializers.ChoiceField(MemberStatus.choices))
    def get_status(self, member: Any) -> str:
        if member.user_id:
            return MemberStatus.JOINED
        if member.invitation_expires_at is None:
            return MemberStatus.NOT_INVITED
        is_expired = member.invitation_expires_at <= timezone.now()
        return MemberStatus.INVITATION_EXPIRED if is_expired else MemberStatus.INVITED


class MemberPropertySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()


class MemberUnitSerializer(serializers.ModelSerializer[Unit]):
    property_name = serializers.CharField(source="property.name")

    class Meta:
        model = Unit
        fields = ["id", "label", "property_name"]


class MemberDetailSerializer(MemberRowSerializer):
    properties = serializers.SerializerMethodField(help_text="Null unless they are limited to properties.")
    units = serializers.SerializerMethodField()
    invitation = InvitationSerializer(allow_null=True)
    can_manage = serializers.SerializerMethodField(help_text="Whether you may invite, edit and remove them.")

    class Meta(MemberRowSerializer.Meta):
        fields = [
            *MemberRowSerializer.Meta.fields,
            "permissions",
            "properties",
            "units",
            "invitation",
            "can_manage",
        ]

    @extend_schema_field(MemberPropertySerializer(many=True, allow_null=True))
    def get_properties(self, member: Membership) -> Any:
        if not member.is_property_limited:
            return None
        properties = Property.objects.filter_by_membership(self.context["request"].membership)
        properties = properties.filter(accesses__membership=member).order_by("search_text")
        return MemberPropertySerializer(properties, many=True).data

    @extend_schema_field(MemberUnitSerializer(many=True))
    def get_units(self, member: Membership) -> Any:
        units = list_held_units(member).filter_by_membership(self.context["request"].membership)
        return MemberUnitSerializer(units.select_related("property"), many=True).data

    def get_can_manage(self, member: Membership) -> bool:
        return can_manage_member(self.context["request"].membership, member)


class UpdateMemberSerializer(serializers.Serializer[Any]):
    display_name = serializers.CharField(max_length=120)
    role = serializers.ChoiceField(Role.choices)
    email = EmailAddressField(required=False, allow_blank=True)
    phone = PhoneNumberField(required=False, allow_blank=True)
    permissions = serializers.ListField(
        child=serializers.ChoiceField(Permission.choices),
        required=False,
        help_text="Defaults to the role's preset.",
    )
    properties = RecordListField(
        Property.objects.all(), required=False, allow_null=True, help_text="Null for all properties."
    )


class AddMemberSerializer(UpdateMemberSerializer):
    unit = RecordField(
        Unit.objects.all(),
        required=False,
        allow_null=True,
        help_text="They become its tenant or owner today.",
    )
