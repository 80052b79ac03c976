"""Sentences that are stored as a key and parameters, and rendered in each reader's language.

An app declares its templates in its `texts` module. A key is stored data: never rename one.
"""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any, TypedDict

from django_stubs_ext import StrOrPromise

from lintel.core.formatting import format_date, format_money
from lintel.core.money import Money, serialize_money


class StoredText(TypedDict):
    key: str
    parameters: dict[str, Any]


TextParameter = str | int | date | Money | StoredText

_format_strings: dict[str, StrOrPromise] = {}


@dataclass(frozen=True)
class TextTemplate:
    key: str

    def bind_parameters(self, **parameters: TextParameter) -> StoredText:
        return {
            "key": self.key,
            "parameters": {name: _encode_parameter(value) for name, value in parameters.items()},
        }


def define_text(key: str, format_string: StrOrPromise) -> TextTemplate:
    """Register a lazily translated `format_string` with `{name}` placeholders under `key`."""
    if key in _format_strings:
        raise ValueError(f"key must be unique, got duplicate {key!r}")
    _format_strings[key] = format_string
    return TextTemplate(key)


def render_text(text: StoredText) -> str:
    parameters = {name: _format_parameter(value) for name, value in text["parameters"].items()}
    return str(_format_strings[text["key"]]).format_map(parameters)


def _encode_parameter(value: TextParameter) -> Any:
    if isinstance(value, Money):
        return {"amount": serialize_money(value.amount, value.currency), "currency": value.currency}
    if isinstance(value, date):
        return {"date": f"{value:%Y-%m-%d}"}
    return value


def _format_parameter(value: Any) -> str:
    match value:
        case {"amount": amount, "currency": currency}:
            return format_money(Decimal(amount), currency)
        case {"date": iso_date}:
            return format_date(date.fromisoformat(iso_date))
        case {"key": key, "parameters": parameters}:
            return render_text({"key": key, "parameters": parameters})
        case _:
            return str(value)
