from decimal import Decimal

import pytest
from django.utils import translation

from lintel.core.formatting import format_money, join_list


def test_format_money_leaves_final_dot_off_arabic_symbol():
    with translation.override("ar"):
        assert format_money(Decimal(5), "AED").endswith("د.إ\u200f")


@pytest.mark.parametrize(
    ("language", "expected"), [("de", "1A, 2B"), ("ar", "1A، 2B"), ("zh-hans", "1A、2B")]
)
def test_join_list_uses_comma_of_active_language(language, expected):
    with translation.override(language):
        assert join_list(["1A", "2B"]) == expected
