"""Limits on request rate and body size.

They are ASGI middleware because Django reads a whole body before it runs its own middleware.
"""

import time
from collections import Counter
from io import BytesIO
from math import ceil
from typing import Any

from django.conf import settings
from django.core.handlers.asgi import ASGIRequest
from django.utils import translation
from django.utils.translation import gettext as _
from rest_framework.exceptions import APIException, ParseError
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from lintel.core.asgi import Application, Message, Receive, Scope, Send
from lintel.core.errors import RequestTooLargeError, TooManyRequestsError
from lintel.core.exception_handler import build_error_response
from lintel.core.fields import MAX_UPLOAD_MEGABYTES

WINDOW_SECONDS = 60
# The largest file, with room for the form's other fields.
MAX_MULTIPART_BYTES = (MAX_UPLOAD_MEGABYTES + 2) * 1024 * 1024


class RequestCounter:
    """Counts each client's requests to this process in a fixed window, so that no request waits on Redis."""

    def __init__(self) -> None:
        self.window_end_time = 0.0
        self.request_counts: Counter[str] = Counter()

    def record_request(self, client_address: str) -> int:
        """Return the seconds that the client must wait, which is 0 within the limit."""
        now = time.time()
        if now >= self.window_end_time:
            self.window_end_time = now + WINDOW_SECONDS
            self.request_counts.clear()
        self.request_counts[client_address] += 1
        is_within_limit = self.request_counts[client_address] <= settings.MAX_REQUESTS_PER_MINUTE
        return 0 if is_within_limit else ceil(self.window_end_time - now)


class RequestLimitMiddleware:
    def __init__(self, application: Application) -> None:
        self.application = application
        self.counter = RequestCounter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            request = ASGIRequest(scope, BytesIO())
        except (LookupError, ValueError):
            await _send_error(send, ParseError())
            return
        if retry_seconds := self.counter.record_request(BaseThrottle().get_ident(Request(request))):
            with _use_request_language(request):
                await _send_error(send, TooManyRequestsError(), {"Retry-After": str(retry_seconds)})
            return

        max_byte_count = MAX_MULTIPART_BYTES if _is_upload(request) else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        content_length = request.META.get("CONTENT_LENGTH", "")
        if content_length.isdecimal() and int(content_length) > max_byte_count:
            await _refuse_large_body(request, send)
            return

        received_byte_count = 0

        # A chunked body declares no length, so it is counted as it arrives.
        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count <= max_byte_count:
                return message
            await _refuse_large_body(request, send)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


def _is_upload(request: ASGIRequest) -> bool:
    return request.content_type == "multipart/form-data"


def _use_request_language(request: ASGIRequest) -> translation.override:
    return translation.override(translation.get_language_from_request(request))


async def _refuse_large_body(request: ASGIRequest, send: Send) -> None:
    with _use_request_language(request):
        upload_message = _("Files can be up to {limit} MB.").format(limit=MAX_UPLOAD_MEGABYTES)
        await _send_error(send, RequestTooLargeError(upload_message if _is_upload(request) else None))


async def _send_error(send: Send, error: APIException, extra_headers: dict[str, Any] | None = None) -> None:
    response = build_error_response(error)
    headers = {**response.headers, **(extra_headers or {})}
    encoded_headers = [(name.encode(), value.encode()) for name, value in headers.items()]
    await send({"type": "http.response.start", "status": response.status_code, "headers": encoded_headers})
    await send({"type": "http.response.body", "body": response.content})
