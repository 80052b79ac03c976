"""A fast path for the rows of lists.

For each value, DRF checks for mappings and missing attributes, and looks up its format settings and the
active time zone. That takes most of the time of a wide list.
"""

from collections.abc import Callable
from copy import copy, deepcopy
from datetime import UTC, date, datetime
from decimal import Decimal
from functools import cached_property
from operator import attrgetter
from types import MethodType, SimpleNamespace
from typing import Any, TypeAlias

from rest_framework import serializers

from lintel.core.fields import MoneyOutputField
from lintel.core.money import serialize_money

AnyField: TypeAlias = "serializers.Field[Any, Any, Any, Any]"
ValueFunction = Callable[[Any], Any]

NESTING_FIELDS = (serializers.BaseSerializer, serializers.ListField, serializers.DictField)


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


# These classes have no docstring, which the OpenAPI schema of a subclass would inherit.
class ShallowCopySerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, AnyField]:
        # A deep copy runs the constructor again, which only a field with children needs.
        return {
            name: deepcopy(field) if isinstance(field, NESTING_FIELDS) else copy(field)
            for name, field in self._declared_fields.items()
        }


# Writes objects or flat dicts. As in DRF, a nullable field whose source is missing is null.
class AttributeSerializer(ShallowCopySerializer):
    def to_representation(self, instance: Any) -> dict[str, Any]:
        if isinstance(instance, dict):
            instance = SimpleNamespace(**instance)
        return {name: write_value(instance) for name, write_value in self._writers.items()}

    @cached_property
    def _writers(self) -> dict[str, ValueFunction]:
        return {name: _build_writer(field) for name, field in self.fields.items()}


def _build_writer(field: AnyField) -> ValueFunction:
    """Return a function from an instance to the output of `field`."""
    get_value = _build_getter(field)
    format_value = FORMATTERS.get(type(field).to_representation, field.to_representation)
    get_currency = attrgetter(field.currency_source) if isinstance(field, MoneyOutputField) else None

    def write_value(instance: Any) -> Any:
        try:
            value = get_value(instance)
        except AttributeError:
            if field.allow_null:
                return None
            raise
        if isinstance(value, MethodType):
            value = value()
        if value is None:
            return None
        return (
            serialize_money(Decimal(value), get_currency(instance)) if get_currency else format_value(value)
        )

    return write_value


def _build_getter(field: AnyField) -> ValueFunction:
    if field.source == "*" or isinstance(field, (serializers.RelatedField, serializers.ManyRelatedField)):
        return field.get_attribute
    return attrgetter(str(field.source))
