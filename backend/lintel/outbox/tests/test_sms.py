import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from lintel.outbox.models import OutgoingMessage
from lintel.outbox.services import build_sms, enqueue_messages
from lintel.outbox.sms import count_sms_segments
from lintel.outbox.tasks import send_due_messages
from tests.api_client import LintelClient


class GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.request_bodies.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        self.send_response(self.server.status_code)
        self.end_headers()


@pytest.fixture
def gateway(settings, db):
    with HTTPServer(("127.0.0.1", 0), GatewayHandler) as server:
        server.request_bodies = []
        server.status_code = 200
        settings.SMS_BACKEND = "lintel.outbox.sms_gateway.HttpGatewaySmsBackend"
        settings.SMS_GATEWAY_URL = f"http://127.0.0.1:{server.server_port}/send"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def send_sms():
    enqueue_messages([build_sms("+447400123456", "Rent is due")])
    send_due_messages()
    return OutgoingMessage.objects.get()


def test_gateway_receives_recipient_and_body(gateway):
    send_sms()

    assert gateway.request_bodies == [{"to": "+447400123456", "body": "Rent is due"}]


@pytest.mark.parametrize(
    ("status_code", "expected_status"),
    [(202, "sent"), (302, "failed"), (400, "failed"), (429, "pending"), (503, "pending")],
)
def test_gateway_status_decides_the_message_status(gateway, status_code, expected_status):
    gateway.status_code = status_code

    assert send_sms().status == expected_status


def test_unsupported_region_never_reaches_the_gateway(gateway, settings):
    settings.SMS_REGIONS = ["IE"]

    assert (send_sms().failure_reason, gateway.request_bodies) == ("region_unsupported", [])


@pytest.mark.parametrize(
    ("character", "length", "expected_count"),
    [
        ("a", 0, 0),
        ("a", 160, 1),
        ("a", 161, 2),
        ("a", 307, 3),
        ("€", 81, 2),
        ("€", 153, 3),
        ("ж", 70, 1),
        ("ж", 71, 2),
    ],
)
def test_count_sms_segments(character, length, expected_count):
    assert count_sms_segments(character * length) == expected_count


def test_channels_without_a_backend_are_reported_as_unavailable():
    assert LintelClient().get("/channels").json() == {"email": True, "sms": False, "push": False}


def test_build_sms_replaces_no_break_spaces():
    assert build_sms("+447400123456", "AED\u00a05.00 is due").body == "AED 5.00 is due"
