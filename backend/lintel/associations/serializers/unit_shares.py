from decimal import Decimal
from typing import Any

from rest_framework import serializers


class UnitShareSerializer(serializers.Serializer[Any]):
    unit = serializers.UUIDField()
    area_sqm = serializers.DecimalField(10, 2, min_value=Decimal("0.01"), allow_null=True)
    ownership_share = serializers.DecimalField(14, 6, min_value=Decimal(0), allow_null=True)


class UpdateUnitSharesSerializer(serializers.Serializer[Any]):
    shares = serializers.ListField(child=UnitShareSerializer())
