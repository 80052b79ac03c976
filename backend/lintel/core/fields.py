"""Serializer fields for the value types that every domain shares."""

from datetime import date
from decimal import Decimal
from functools import cache
from typing import Any
from zoneinfo import available_timezones

import phonenumbers
from django.core.files import File
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.fields import get_attribute

from lintel.core.currencies import DECIMAL_PLACES
from lintel.core.dates import MAX_DATE, MIN_DATE
from lintel.core.money import MAX_AMOUNT, Money, serialize_money
from lintel.core.stored_text import StoredText, render_text

MAX_UPLOAD_MEGABYTES = 25

MIN_EXCHANGE_RATE = Decimal("0.0000000001")
MAX_EXCHANGE_RATE = Decimal("1000000000")


@extend_schema_field({"type": "string", "format": "decimal"})
class MoneyOutputField(serializers.Field[Any, Any, str, Any]):
    """Writes an amount with the decimal places of the currency found at `currency_source`."""

    def __init__(self, currency_source: str = "currency", **kwargs: Any) -> None:
        self.currency_source = currency_source
        super().__init__(read_only=True, **kwargs)

    def get_attribute(self, instance: Any) -> Money | None:
        amount = super().get_attribute(instance)
        if amount is None:
            return None
        return Money(Decimal(amount), get_attribute(instance, self.currency_source.split(".")))

    def to_representation(self, value: Money) -> str:
        return serialize_money(value.amount, value.currency)


class MoneyInputField(serializers.DecimalField):
    """Reads an amount. The service knows the currency, so it calls `validate_precision`."""

    def __init__(self, *, allow_zero: bool = False, allow_negative: bool = False, **kwargs: Any) -> None:
        self.allow_zero = allow_zero
        self.allow_negative = allow_negative
        super().__init__(max_digits=20, decimal_places=4, **kwargs)

    def to_internal_value(self, data: Any) -> Decimal:
        amount = super().to_internal_value(data)
        if abs(amount) > MAX_AMOUNT:
            raise serializers.ValidationError(_("This amount is too large."), "max_value")
        if amount < 0 and not self.allow_negative:
            raise serializers.ValidationError(_("The amount cannot be negative."), "min_value")
        if amount == 0 and not self.allow_zero:
            raise serializers.ValidationError(_("The amount cannot be zero."), "zero_amount")
        return amount


class ExchangeRateField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            26, 16, min_value=MIN_EXCHANGE_RATE, max_value=MAX_EXCHANGE_RATE, normalize_output=True, **kwargs
        )


class DateInputField(serializers.DateField):
    """Reads a date within the range that date arithmetic supports."""

    def to_internal_value(self, value: Any) -> date:
        parsed_date = super().to_internal_value(value)
        if not MIN_DATE <= parsed_date <= MAX_DATE:
            message = _("Choose a date between {first_year} and {last_year}.")
            raise serializers.ValidationError(
                message.format(first_year=MIN_DATE.year, last_year=MAX_DATE.year), "date_out_of_range"
            )
        return parsed_date


class CurrencyField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        currency = super().to_internal_value(data).upper()
        if currency not in DECIMAL_PLACES:
            raise serializers.ValidationError(_("This is not a known currency."), "unknown_currency")
        return currency


_get_time_zones = cache(available_timezones)


class TimeZoneField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        time_zone = super().to_internal_value(data)
        if time_zone not in _get_time_zones():
            raise serializers.ValidationError(_("This is not a known time zone."), "unknown_time_zone")
        return time_zone


class EmailAddressField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PhoneNumberField(serializers.CharField):
    """Reads an international phone number and returns it in E.164 format."""

    def to_internal_value(self, data: Any) -> str:
        message = _("Enter the number with its country code, like +44 7700 900123.")
        try:
            number = phonenumbers.parse(super().to_internal_value(data))
        except phonenumbers.NumberParseException as error:
            raise serializers.ValidationError(message, "invalid_phone") from error
        if not phonenumbers.is_possible_number(number):
            raise serializers.ValidationError(message, "invalid_phone")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class UploadField(serializers.FileField):
    def to_internal_value(self, data: Any) -> "File[bytes]":
        file: File[bytes] = super().to_internal_value(data)
        if file.size > MAX_UPLOAD_MEGABYTES * 1024 * 1024:
            message = _("Files can be up to {limit} MB.").format(limit=MAX_UPLOAD_MEGABYTES)
            raise serializers.ValidationError(message, "file_too_large")
        return file


@extend_schema_field(str)
class StoredTextField(serializers.Field[StoredText, Any, str, Any]):
    """Writes a stored text in the request's language."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(read_only=True, **kwargs)

    def to_representation(self, value: StoredText) -> str:
        return render_text(value)
