from uuid import uuid4

from lintel.properties.models import Property
from tests.api_client import get_errors

HEADERS = {"Idempotency-Key": str(uuid4())}
BODY = {"name": "Mill Court", "kind": "residential"}


def test_repeated_write_returns_first_response(owner_client):
    first_response = owner_client.post("/properties", BODY, headers=HEADERS)
    second_response = owner_client.post("/properties", BODY, headers=HEADERS)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())
    assert Property.objects.count() == 1


def test_key_reused_with_another_body_gets_409(owner_client):
    owner_client.post("/properties", BODY, headers=HEADERS)

    assert owner_client.post("/properties", {**BODY, "name": "Other"}, headers=HEADERS).status_code == 409


def test_refused_write_leaves_its_key_unused(owner_client):
    owner_client.post("/properties", {**BODY, "name": ""}, headers=HEADERS)

    assert owner_client.post("/properties", BODY, headers=HEADERS).status_code == 201


def test_malformed_key_is_refused(owner_client):
    response = owner_client.post("/properties", BODY, headers={"Idempotency-Key": "1"})

    assert get_errors(response) == [("Idempotency-Key", "invalid")]
