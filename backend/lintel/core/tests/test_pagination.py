import pytest
from django.utils.http import urlsafe_base64_encode

from lintel.properties.tests.factories import PropertyFactory
from tests.api_client import get_errors, get_result_values


def test_pages_cover_rows_with_equal_sort_values_once(portfolio, owner_client):
    properties = PropertyFactory.create_batch(5, portfolio=portfolio, name="Same name")

    listed_ids = []
    url = "/properties?page_size=2"
    while url:
        response = owner_client.get(url)
        listed_ids += get_result_values(response, "id")
        url = response.json()["next"]

    assert listed_ids == [str(property.id) for property in properties]


@pytest.mark.parametrize(
    "payload",
    [
        b"not json",
        b"{}",
        b'["a"]',
        b'["a", "not a uuid"]',
        b'["\\u0000", null]',
        pytest.param(b"[" * 20_000, id="nested"),
    ],
)
def test_malformed_cursor_is_refused(owner_client, payload):
    response = owner_client.get("/properties", {"cursor": urlsafe_base64_encode(payload)})

    assert get_errors(response) == [("cursor", "invalid")]


def test_page_size_above_limit_is_refused(owner_client):
    assert get_errors(owner_client.get("/properties?page_size=201")) == [("page_size", "max_value")]
