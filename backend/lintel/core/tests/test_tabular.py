from datetime import date
from decimal import Decimal

import pytest

from lintel.core.errors import InvalidInputError
from lintel.core.tabular.dates import parse_date
from lintel.core.tabular.files import MAX_ROW_COUNT, read_sheets
from lintel.core.tabular.numbers import parse_number
from lintel.core.tests.files import build_workbook


@pytest.mark.parametrize(
    "text",
    [
        "1200.50",
        "1,200.50",
        "1.200,50 €",
        "1\u202f200,50",
        "CHF 1'200.50",
        "R$ 1.200,50",
        "١٬٢٠٠٫٥٠",
        "１，２００．５",
        "1200.5 CR",
    ],
)
def test_number_spelling_has_one_reading(text):
    assert set(parse_number(text).values()) == {Decimal("1200.5")}


@pytest.mark.parametrize(
    "text", ["-75", "−75.00", "(75.00)", "75,00-", "-$75", "$-75", "75.00 DR", "▲75", "-75,-"]
)
def test_negative_spelling_keeps_its_sign(text):
    assert set(parse_number(text).values()) == {-75}


def test_three_digits_after_separator_have_two_readings():
    assert parse_number("1,234") == {"point": 1234, "comma": Decimal("1.234")}


def test_currency_symbol_rules_out_three_decimal_places():
    assert parse_number("$1,234") == {"point": 1234}


def test_null_character_is_dropped():
    assert read_sheets(b'a,"b,\x00c"\nd,e', "utf-8")[""][0].cells == ["a", "b,c"]


@pytest.mark.parametrize("text", ["", "12O0", "1.2.3", "NaN", "1e99", ".", "5k"])
def test_malformed_number_has_no_reading(text):
    assert parse_number(text) == {}


@pytest.mark.parametrize(
    "text",
    [
        "2027-04-03",
        "2027-04-03T23:30:00-05:00",
        "03.04.2027",
        "3.4.27",
        "20270403",
        "3 Apr 2027",
        "Sat, April 3rd, 2027",
        "03-APR-27",
        "3 de abril de 2027",
        "2027年4月3日",
        "令和9年4月3日",
        "٢٠٢٧/٠٤/٠٣",
        "46480",
    ],
)
def test_date_spelling_has_one_reading(text):
    assert set(parse_date(text).values()) == {date(2027, 4, 3)}


def test_slashed_date_has_two_readings():
    assert parse_date("03/04/2027") == {"day_first": date(2027, 4, 3), "month_first": date(2027, 3, 4)}


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"%PDF-1.7\n", "unsupported_file", id="pdf"),
        pytest.param(b"<html><table></table></html>", "unsupported_file", id="html"),
        pytest.param(build_workbook(Units=[["Unit"]])[:900], "damaged_file", id="truncated workbook"),
        pytest.param(b'a,b\n1,"x\n2,y\n', "damaged_file", id="unclosed quote"),
        pytest.param(b"a,1\n" * (MAX_ROW_COUNT + 1), "too_many_rows", id="too long"),
    ],
)
def test_unreadable_file_is_refused(content, expected_code):
    with pytest.raises(InvalidInputError, match=expected_code):
        read_sheets(content)
