from datetime import date
from decimal import Decimal

import pytest

from lintel.core.csv_export import build_csv_response, format_csv_rows, generate_batches
from lintel.users.models import User
from lintel.users.tests.factories import UserFactory
from tests.api_client import read_content


@pytest.mark.parametrize("text", ["=1+1", "+44 20", "-rent", "@SUM(A1)", "\t=1+1", " =1+1"])
def test_text_that_starts_like_a_formula_stays_text(text):
    assert format_csv_rows([[text]]) == f"'{text}\r\n"


def test_negative_amount_stays_a_number():
    assert format_csv_rows([[date(2027, 7, 1), Decimal("-5.50"), None]]) == "2027-07-01,-5.50,\r\n"


def test_response_is_utf8_with_a_byte_order_mark(db):
    response = build_csv_response("names.csv", ["Name"], [[["王芳"]], [], [["ليلى, حداد"]]])

    assert read_content(response) == 'Name\r\n王芳\r\n"ليلى, حداد"\r\n'.encode("utf-8-sig")


def test_response_reads_no_batch_until_it_is_sent(db, django_assert_num_queries):
    with django_assert_num_queries(0):
        response = build_csv_response("users.csv", ["Id"], generate_batches(User.objects.order_by("id")))

    assert response.is_async


def test_generate_batches_yields_each_row_once(db):
    users = UserFactory.create_batch(5)

    batches = list(generate_batches(User.objects.order_by("id"), batch_size=2))

    assert batches == [users[:2], users[2:4], users[4:]]
