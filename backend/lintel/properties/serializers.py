from decimal import Decimal
from typing import Any

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from lintel.core.fields import CurrencyField, TimeZoneField
from lintel.core.serializers import AttributeSerializer
from lintel.portfolios.fields import RecordField
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import RESIDENT_ROLES
from lintel.properties.models import Property, PropertyKind, Unit, UnitStatus
from lintel.properties.unit_labels import UnitLabelStyle
from lintel.regulations.choices import Jurisdiction

MIN_FLOOR = -20
MAX_FLOOR = 300


def validate_resident(member: Membership) -> None:
    if member.role not in RESIDENT_ROLES:
        raise serializers.ValidationError(_("Choose a tenant or a unit owner."), "invalid_role")


class ResidentField(RecordField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(Membership.objects.filter_active(), validators=[validate_resident], **kwargs)


@extend_schema_field(str)
class JurisdictionField(serializers.ChoiceField):
    """A code from `GET /jurisdictions`, or blank."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(Jurisdiction.values, allow_blank=True, **kwargs)


class PropertySerializer(serializers.ModelSerializer[Property]):
    jurisdiction = serializers.CharField()

    class Meta:
        model = Property
        fields = [
            "id",
            "name",
            "kind",
            "currency",
            "address_text",
            "time_zone",
            "jurisdiction",
            "payment_instructions",
            "archived_at",
        ]


class PropertyInputSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=120)
    kind = serializers.ChoiceField(PropertyKind.choices)
    currency = CurrencyField(required=False)
    address_text = serializers.CharField(max_length=300, required=False, allow_blank=True)
    time_zone = TimeZoneField(required=False)
    jurisdiction = JurisdictionField(required=False)
    payment_instructions = serializers.CharField(max_length=2000, required=False, allow_blank=True)


class UnitSerializer(serializers.ModelSerializer[Unit], AttributeSerializer):
    property_name = serializers.CharField(source="property.name")
    currency = serializers.CharField(source="property.currency")
    time_zone = serializers.CharField(source="property.time_zone")
    tenant_name = serializers.CharField(source="tenant_member.display_name", allow_null=True)
    owner_name = serializers.CharField(source="owner_member.display_name", allow_null=True)
    status = serializers.ChoiceField(UnitStatus.choices, source="get_status")

    class Meta:
        model = Unit
        fields = [
            "id",
            "label",
            "property",
            "property_name",
            "currency",
            "time_zone",
            "floor",
            "area_sqm",
            "ownership_share",
            "tenant_member",
            "tenant_name",
            "owner_member",
            "owner_name",
            "status",
        ]


class UnitInputSerializer(serializers.Serializer[Any]):
    label = serializers.CharField(max_length=40)  # type: ignore[assignment]
    floor = serializers.IntegerField(
        min_value=MIN_FLOOR, max_value=MAX_FLOOR, required=False, allow_null=True
    )
    area_sqm = serializers.DecimalField(10, 2, min_value=Decimal("0.01"), required=False, allow_null=True)
    ownership_share = serializers.DecimalField(14, 6, min_value=Decimal(0), required=False, allow_null=True)
    tenant_member = ResidentField(required=False, allow_null=True)
    owner_member = ResidentField(required=False, allow_null=True)


class CreateUnitSerializer(UnitInputSerializer):
    property = RecordField(Property.objects.all())


class CreateUnitsSerializer(serializers.Serializer[Any]):
    property = RecordField(Property.objects.all())
    first_floor = serializers.IntegerField(min_value=MIN_FLOOR, max_value=MAX_FLOOR)
    last_floor = serializers.IntegerField(min_value=MIN_FLOOR, max_value=MAX_FLOOR)
    units_per_floor = serializers.IntegerField(min_value=1)
    label_style = serializers.ChoiceField(UnitLabelStyle.choices, required=False)
    prefix = serializers.CharField(max_length=20, required=False, allow_blank=True, trim_whitespace=False)


class UnitLabelsSerializer(serializers.Serializer[Any]):
    labels = serializers.ListField(child=serializers.CharField())
