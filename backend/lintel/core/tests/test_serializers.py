from datetime import date, datetime
from decimal import Decimal
from pathlib import PurePath
from types import SimpleNamespace
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from rest_framework import serializers

from lintel.core.fields import MoneyOutputField
from lintel.core.money import Money
from lintel.core.serializers import AttributeSerializer


def serialize_value(base_class, field, value):
    return type("ValueSerializer", (base_class,), {"value": field})(SimpleNamespace(value=value)).data


@pytest.mark.parametrize(
    ("field", "value"),
    [
        (serializers.CharField(), "3B"),
        (serializers.UUIDField(), uuid4()),
        (serializers.IntegerField(), 7),
        (serializers.BooleanField(), False),
        (serializers.DateField(), date(2027, 3, 1)),
        (serializers.DateField(allow_null=True), None),
        (serializers.DateTimeField(), datetime(2027, 3, 1, 9, 30, 0, 250, ZoneInfo("Asia/Dubai"))),
        (serializers.CharField(source="value.name", allow_null=True), None),
        (serializers.CharField(source="value.as_posix"), PurePath("a/b")),
        (MoneyOutputField("value.currency", source="value.amount"), Money(Decimal("1.5"), "KWD")),
    ],
    ids=["text", "uuid", "integer", "boolean", "date", "null", "instant", "null_path", "method", "money"],
)
def test_attribute_serializer_writes_what_drf_writes(field, value):
    expected_data = serialize_value(serializers.Serializer, field, value)

    assert serialize_value(AttributeSerializer, field, value) == expected_data
