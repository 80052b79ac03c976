from typing import Any

from rest_framework import serializers

from lintel.invitations.models import Invitation
from lintel.invitations.services import IssuedInvitation
from lintel.portfolios.fields import RecordField
from lintel.portfolios.models import PortfolioType
from lintel.portfolios.roles import RESIDENT_ROLES, Role
from lintel.properties.models import Property


class InvitationSerializer(serializers.ModelSerializer[Invitation]):
    class Meta:
        model = Invitation
        fields = ["id", "sent_to_email", "expires_at"]


class IssueInvitationSerializer(serializers.Serializer[Any]):
    send_email = serializers.BooleanField(required=False)


class IssuedInvitationSerializer(serializers.Serializer[IssuedInvitation]):
    id = serializers.UUIDField(source="invitation.id")
    invitation_token = serializers.CharField(source="token", allow_null=True)
    url = serializers.CharField(allow_null=True)
    sent_to_email = serializers.CharField(source="invitation.sent_to_email")
    expires_at = serializers.DateTimeField(source="invitation.expires_at")


class InviteResidentsSerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(Role.choices, help_text="`tenant` or `unit_owner`.")
    property = RecordField(Property.objects.all(), required=False)

    def validate_role(self, role: str) -> str:
        if role not in RESIDENT_ROLES:
            raise serializers.ValidationError("role must be tenant or unit_owner.", "invalid_choice")
        return role


class InvitationCountSerializer(serializers.Serializer[Any]):
    member_count = serializers.IntegerField()


class InvitationTokenSerializer(serializers.Serializer[Any]):
    invitation_token = serializers.CharField(max_length=2000)


class InvitationPreviewSerializer(serializers.Serializer[Invitation]):
    portfolio_name = serializers.CharField(source="member.portfolio.name")
    portfolio_type = serializers.ChoiceField(PortfolioType.choices, source="member.portfolio.type")
    inviter_name = serializers.CharField(source="issued_by.display_name")
    member_name = serializers.CharField(source="member.display_name")
    role = serializers.ChoiceField(Role.choices, source="member.role")
