import csv
from io import StringIO
from uuid import uuid4

import time_machine
from asgiref.sync import async_to_sync
from rest_framework.test import APIClient

from lintel.users.sessions import create_session


class LintelClient(APIClient):
    """Sends JSON to paths below /api/v1, with a new idempotency key unless the test gives one."""

    default_format = "json"

    def request(self, **request):
        if not request["PATH_INFO"].startswith("/api/v1"):
            request["PATH_INFO"] = f"/api/v1{request['PATH_INFO']}"
        request.setdefault("HTTP_IDEMPOTENCY_KEY", str(uuid4()))
        return super().request(**request)


def create_api_client(membership):
    """Return a client for `membership` whose token stays valid wherever a test moves the clock."""
    with time_machine.travel("2199-01-01T00:00Z"):
        token = create_session(membership.user)
    client = LintelClient()
    client.credentials(HTTP_AUTHORIZATION=f"Token {token}", HTTP_X_MEMBERSHIP_ID=str(membership.id))
    return client


def get_errors(response):
    """Return the (field, code) pairs of an error response."""
    return [(error["attr"], error["code"]) for error in response.json()["errors"]]


def get_result_values(response, field):
    """Return `field` of each row in a list response."""
    return [row[field] for row in response.json()["results"]]


def read_content(response):
    """Return the body of a plain or streamed response."""

    async def join_chunks():
        return b"".join([chunk async for chunk in response])

    return async_to_sync(join_chunks)() if response.streaming else response.content


def read_csv_rows(response):
    """Return each row of a CSV download as a dict keyed by the header."""
    return list(csv.DictReader(StringIO(read_content(response).decode("utf-8-sig"))))
