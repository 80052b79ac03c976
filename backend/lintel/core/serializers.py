"""A fast path for the rows of lists.

For each value, DRF checks for mappings and missing attributes, and looks up its format settings and the
active time zone. That takes most of the time of a wide list.
"""

from collections.abc import Callable
from copy import copy, deepcopy
from datetime import UTC, date, datetime
from functools import cached_property, partial
from operator import attrgetter
from types import MethodType, SimpleNamespace
from typing import Any, TypeAlias

from rest_framework import serializers

AnyField: TypeAlias = "serializers.Field[Any, Any, Any, Any]"
ValueFunction = Callable[[Any], Any]


def _format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat().replace("+00:00", "Z")


# What each DRF method does under this project's settings.
FORMATTERS: dict[Callable[..., Any], ValueFunction] = {
    serializers.CharField.to_representation: str,
    serializers.UUIDField.to_representation: str,
    serializers.IntegerField.to_representation: int,
    serializers.BooleanField.to_representation: bool,
    serializers.DateField.to_representation: date.isoformat,
    serializers.DateTimeField.to_representation: _format_instant,
}


# Writes objects or flat dicts. As in DRF, a nullable field whose source is missing is null.
# It has no docstring, which the OpenAPI schema of a subclass would inherit.
class AttributeSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, AnyField]:
        # A deep copy runs the constructor again, which only a nested serializer needs.
        return {
            name: deepcopy(field) if isinstance(field, serializers.BaseSerializer) else copy(field)
            for name, field in self._declared_fields.items()
        }

    def to_representation(self, instance: Any) -> dict[str, Any]:
        if isinstance(instance, dict):
            instance = SimpleNamespace(**instance)
        row = {}
        for field_name, get_value, format_value in self._columns:
            value = get_value(instance)
            if isinstance(value, MethodType):
                value = value()
            row[field_name] = None if value is None else format_value(value)
        return row

    @cached_property
    def _columns(self) -> list[tuple[str, ValueFunction, ValueFunction]]:
        return [
            (
                name,
                _build_getter(field),
                FORMATTERS.get(type(field).to_representation, field.to_representation),
            )
            for name, field in self.fields.items()
        ]


def _build_getter(field: AnyField) -> ValueFunction:
    has_own_getter = field.source == "*" or type(field).get_attribute is not serializers.Field.get_attribute
    if has_own_getter:
        return field.get_attribute
    get_value = attrgetter(str(field.source))
    return partial(_get_optional_value, get_value) if field.allow_null else get_value


def _get_optional_value(get_value: ValueFunction, instance: Any) -> Any:
    try:
        return get_value(instance)
    except AttributeError:
        return None
