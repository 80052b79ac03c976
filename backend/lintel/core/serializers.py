from collections.abc import Callable
from functools import cached_property
from operator import attrgetter
from typing import Any

from rest_framework import serializers

ValueFunction = Callable[[Any], Any]


class AttributeSerializer(serializers.Serializer[Any]):
    """Writes objects that have every field's source as an attribute or a method.

    It skips DRF's checks for mappings and missing attributes, which take half the time of a wide list.
    """

    def to_representation(self, instance: Any) -> dict[str, Any]:
        row = {}
        for field_name, get_value, format_value in self._columns:
            value = get_value(instance)
            if callable(value):
                value = value()
            row[field_name] = None if value is None else format_value(value)
        return row

    @cached_property
    def _columns(self) -> list[tuple[str, ValueFunction, ValueFunction]]:
        return [(name, _build_getter(field), field.to_representation) for name, field in self.fields.items()]


def _build_getter(field: "serializers.Field[Any, Any, Any, Any]") -> ValueFunction:
    has_own_getter = field.source == "*" or type(field).get_attribute is not serializers.Field.get_attribute
    return field.get_attribute if has_own_getter else attrgetter(str(field.source))
