from unittest.mock import Mock
from uuid import uuid4

from django.db import OperationalError

from lintel.core import after_commit
from tests.api_client import LintelClient, get_errors


def test_unknown_path_gets_json_error():
    response = LintelClient().get("/unknown")

    assert (response.status_code, get_errors(response)) == (404, [(None, "not_found")])


def test_missing_record_gets_403(owner_client):
    assert owner_client.get(f"/units/{uuid4()}").status_code == 403


def test_deeply_nested_json_gets_400(owner_client):
    response = owner_client.post("/properties", "[" * 100_000, content_type="application/json")

    assert get_errors(response) == [(None, "parse_error")]


def test_unreachable_database_gets_503(owner_client, monkeypatch):
    monkeypatch.setattr("lintel.users.authentication.resume_session", Mock(side_effect=OperationalError))
    owner_client.raise_request_exception = False

    assert owner_client.get("/properties").status_code == 503


def test_redis_outage_does_not_fail_a_committed_write(
    owner_client, monkeypatch, django_capture_on_commit_callbacks
):
    monkeypatch.setattr(after_commit, "get_channel_layer", Mock(side_effect=ConnectionError))
    monkeypatch.setattr(after_commit, "_retry_time", 0.0)

    with django_capture_on_commit_callbacks(execute=True):
        response = owner_client.post("/properties", {"name": "Mill Court", "kind": "mixed"})

    assert response.status_code == 201
