import logging

import pytest

from lintel.core.request_logging import RedactingFormatter, RequestLogMiddleware, logger
from lintel.core.tests.asgi_client import call_application, read_body_and_respond

application = RequestLogMiddleware(read_body_and_respond)


@pytest.fixture(autouse=True)
def capture_request_log(caplog, monkeypatch):
    caplog.set_level(logging.INFO, logger.name)
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter("%(request_id)s %(message)s"))


async def test_log_line_has_the_request_id_of_the_response(caplog):
    response = await call_application(application, "/api/v1/units")

    assert caplog.text.startswith(f"{response.headers[b'X-Request-Id'].decode()} POST /api/v1/units 200 ")


@pytest.mark.parametrize(
    "path", ["/api/v1/shared/a.secret", "/api/v1/exports/a:secret", "/open/join?code=secret"]
)
async def test_log_holds_no_secret_of_the_request(caplog, path):
    await call_application(application, path, {"authorization": "Token secret"}, [b"secret"])

    assert " 200 " in caplog.text
    assert "secret" not in caplog.text


async def test_path_cannot_add_a_log_line(caplog):
    await call_application(application, "/a\nb")

    assert len(caplog.text.splitlines()) == 1


def test_log_holds_no_credentials_of_a_url(caplog):
    logger.error("Cannot reach %s", "redis://:secret@localhost/0")

    assert caplog.text == "- Cannot reach redis://[redacted]@localhost/0\n"
