import json

import pytest

from lintel.core.limits import RequestLimitMiddleware
from lintel.core.tests.asgi_client import call_application, read_body_and_respond

MEGABYTE = 1024 * 1024


@pytest.fixture
def application(settings):
    settings.MAX_REQUESTS_PER_MINUTE = 1
    return RequestLimitMiddleware(read_body_and_respond)


async def test_declared_large_body_is_refused_unread(application):
    response = await call_application(application, headers={"content-length": str(3 * MEGABYTE)})

    assert (response.status, response.unread_chunk_count) == (413, 1)


async def test_chunked_body_is_refused_at_the_limit(application):
    response = await call_application(application, chunks=[bytes(MEGABYTE)] * 10)

    assert (response.status, response.unread_chunk_count) == (413, 7)


async def test_upload_of_the_largest_file_passes(application):
    headers = {"content-type": "multipart/form-data; boundary=x"}

    response = await call_application(application, headers=headers, chunks=[bytes(25 * MEGABYTE), b"fields"])

    assert response.status == 200


async def test_refused_upload_names_the_limit(application):
    headers = {"content-type": "multipart/form-data; boundary=x", "content-length": str(100 * MEGABYTE)}

    response = await call_application(application, headers=headers)

    assert json.loads(response.body)["errors"][0]["detail"] == "Files can be up to 25 MB."


async def test_request_over_the_rate_limit_is_told_when_to_retry(application, clock):
    await call_application(application)
    clock.shift(20)

    response = await call_application(application)

    assert (response.status, response.headers[b"Retry-After"]) == (429, b"40")


async def test_rate_limit_resets_after_a_minute(application, clock):
    await call_application(application)
    clock.shift(60)

    assert (await call_application(application)).status == 200


async def test_rate_limit_counts_each_client_separately(application):
    await call_application(application)

    assert (await call_application(application, client_address="127.0.0.2")).status == 200


async def test_rate_limit_ignores_a_forwarded_address_without_a_proxy(application):
    await call_application(application)

    assert (await call_application(application, headers={"x-forwarded-for": "127.0.0.2"})).status == 429
