from typing import Any

from rest_framework import serializers

from lintel.core.fields import CurrencyField, StoredTextField, TimeZoneField
from lintel.core.models import RecordType
from lintel.core.serializers import AttributeSerializer
from lintel.portfolios.models import Membership, PortfolioType
from lintel.portfolios.roles import Permission, Role


class MembershipSerializer(serializers.ModelSerializer[Membership]):
    """One of the signed-in user's own memberships."""

    portfolio_name = serializers.CharField(source="portfolio.name")
    portfolio_type = serializers.ChoiceField(PortfolioType.choices, source="portfolio.type")
    base_currency = serializers.CharField(source="portfolio.base_currency")
    time_zone = serializers.CharField(source="portfolio.time_zone")

    class Meta:
        model = Membership
        fields = [
            "id",
            "role",
            "display_name",
            "permissions",
            "is_property_limited",
            "portfolio",
            "portfolio_name",
            "portfolio_type",
            "base_currency",
            "time_zone",
        ]


class CreatePortfolioSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=120)
    type = serializers.ChoiceField(PortfolioType.choices)
    base_currency = CurrencyField()
    time_zone = TimeZoneField(required=False)


class CreatedPortfolioSerializer(serializers.Serializer[Membership]):
    id = serializers.UUIDField(source="portfolio.id")
    name = serializers.CharField(source="portfolio.name")
    type = serializers.ChoiceField(PortfolioType.choices, source="portfolio.type")
    base_currency = serializers.CharField(source="portfolio.base_currency")
    membership = MembershipSerializer(source="*")


class MemberSerializer(serializers.ModelSerializer[Membership]):
    has_login = serializers.SerializerMethodField()

    class Meta:
        model = Membership
        fields = ["id", "display_name", "role", "email", "phone", "has_login"]

    def get_has_login(self, member: Membership) -> bool:
        return member.user_id is not None


class RolePresetSerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(Role.choices)
    permissions = serializers.ListField(child=serializers.ChoiceField(Permission.choices))
    is_adjustable = serializers.BooleanField(help_text="Whether permissions and properties can be chosen.")


class PermissionPrerequisiteSerializer(serializers.Serializer[Any]):
    permission = serializers.ChoiceField(Permission.choices)
    prerequisite = serializers.ChoiceField(Permission.choices)


class RoleRulesSerializer(serializers.Serializer[Any]):
    presets = RolePresetSerializer(many=True)
    prerequisites = PermissionPrerequisiteSerializer(many=True)


class ActivityEntrySerializer(AttributeSerializer):
    id = serializers.UUIDField()
    text = StoredTextField(source="get_text")
    action = serializers.CharField()
    member = serializers.UUIDField(source="member_id", allow_null=True)
    target_type = serializers.ChoiceField(RecordType.choices)
    target_id = serializers.UUIDField()
    created_at = serializers.DateTimeField()
