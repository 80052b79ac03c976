"""Gives each request an id, which its response and all of its log lines carry."""

import logging
import re
import time
from contextvars import ContextVar
from urllib.parse import quote
from uuid import uuid4

from lintel.core.asgi import Application, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

# The token in the path of a signed link, and the credentials in a URL.
SECRET_PATTERN = re.compile(r"(?<=/v1/shared/)\S+|(?<=/v1/exports/)\S+|(?<=://)[^/\s]+(?=@)")

_request_id: ContextVar[str] = ContextVar("request_id", default="-")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        record.request_id = _request_id.get()
        return SECRET_PATTERN.sub("[redacted]", super().format(record))


class RequestLogMiddleware:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid4().hex
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            if message["type"] == "http.response.start":
                duration_ms = (time.perf_counter() - start_time) * 1000
                # The query string is left out: it holds search terms and one-time codes.
                path = quote(scope["path"])
                logger.info("%s %s %d %.0f ms", scope["method"], path, message["status"], duration_ms)
                message = {
                    **message,
                    "headers": [*message["headers"], (b"X-Request-Id", request_id.encode())],
                }
            await send(message)

        reset_token = _request_id.set(request_id)
        try:
            await self.application(scope, receive, send_with_request_id)
        finally:
            _request_id.reset(reset_token)
