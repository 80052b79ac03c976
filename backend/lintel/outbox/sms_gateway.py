import json
from contextlib import closing
from http import HTTPStatus
from http.client import HTTPConnection, HTTPSConnection
from urllib.parse import urlsplit, urlunsplit

from django.conf import settings

from lintel.outbox.models import DeliveryStatus
from lintel.outbox.sms import SendResult

TIMEOUT_SECONDS = 15


class HttpGatewaySmsBackend:
    """Posts `to` and `body` as JSON to SMS_GATEWAY_URL. It follows no redirect, which would drop the body."""

    def send(self, to: str, body: str) -> SendResult:
        url = urlsplit(settings.SMS_GATEWAY_URL)
        headers = {"Content-Type": "application/json"}
        if settings.SMS_GATEWAY_TOKEN:
            headers["Authorization"] = f"Bearer {settings.SMS_GATEWAY_TOKEN}"
        connection_class = HTTPSConnection if url.scheme == "https" else HTTPConnection
        with closing(connection_class(url.netloc, timeout=TIMEOUT_SECONDS)) as connection:
            target = urlunsplit(("", "", url.path or "/", url.query, ""))
            connection.request("POST", target, json.dumps({"to": to, "body": body}), headers)
            status_code = connection.getresponse().status
        if status_code == HTTPStatus.TOO_MANY_REQUESTS or status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
            raise ConnectionError(f"SMS_GATEWAY_URL returned status {status_code}")
        return DeliveryStatus.SENT if status_code < HTTPStatus.MULTIPLE_CHOICES else DeliveryStatus.FAILED
