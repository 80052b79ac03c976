from decimal import Decimal

import pytest
from django.utils import translation
from hypothesis import given, settings
from hypothesis import strategies as st

from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_money
from lintel.core.money import calculate_percentage, serialize_money, split_amount, validate_precision


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [("325.435", "BHD", "16.272"), ("85333", "JPY", "4267"), ("0.50", "EUR", "0.03")],
)
def test_calculate_percentage_rounds_half_up_to_currency_places(amount, currency, expected):
    assert calculate_percentage(Decimal(amount), Decimal(5), currency) == Decimal(expected)


@pytest.mark.parametrize(("amount", "currency"), [("10.001", "EUR"), ("10.5", "JPY")])
def test_validate_precision_refuses_extra_places(amount, currency):
    with pytest.raises(InvalidInputError):
        validate_precision(Decimal(amount), currency)


def test_serialize_money_keeps_two_places_for_huf():
    assert serialize_money(Decimal("1500.5"), "HUF") == "1500.50"


def test_format_money_uses_iso_places():
    assert format_money(Decimal("1500.5"), "IQD") == "IQD\u00a01,500.500"


def test_format_money_encloses_latin_symbol_in_direction_marks_in_arabic():
    with translation.override("ar"):
        assert format_money(Decimal(-5), "USD").endswith("\u200fUS$\u200e\u200f")


def test_split_amount_gives_remainder_to_largest_fractions():
    shares = split_amount(Decimal(1000), [Decimal(1)] * 120, "EUR")

    assert shares == [Decimal("8.34")] * 40 + [Decimal("8.33")] * 80


@settings(derandomize=True)
@given(st.decimals(-(10**9), 10**9, places=2), st.lists(st.decimals("0.01", 1000, places=2), min_size=1))
def test_split_amount_sums_to_total(total, weights):
    assert sum(split_amount(total, weights, "EUR")) == total
