import socket
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from lintel.messaging.tests.factories import create_rented_unit, get_counts, post_announcement, run_workers
from lintel.outbox.services import build_email, enqueue_messages

HOST = "127.0.0.1"


class SmtpServer:
    """An SMTP server on loopback that refuses unknown@example.com."""

    def __init__(self):
        self.messages = []
        self.peers = set()
        with socket.create_server((HOST, 0)) as listener:
            self.port = listener.getsockname()[1]

    def start(self):
        self.controller = Controller(self, hostname=HOST, port=self.port)
        self.controller.start()

    def stop(self):
        self.controller.stop()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == "unknown@example.com":
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.peers.add(session.peer)
        return "250 OK"

    def list_recipients(self):
        return [message["To"] for message in self.messages]


@pytest.fixture
def smtp_server(settings):
    server = SmtpServer()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = HOST, server.port
    server.start()
    yield server
    server.stop()


def test_recipients_get_separate_emails_over_one_connection(owner_client, unit, smtp_server):
    create_rented_unit(unit.property, "Mei")

    post_announcement(owner_client)

    assert sorted(smtp_server.list_recipients()) == [
        "Mei <mei@example.com>",
        "Nadia Karim <nadia@example.com>",
    ]
    assert len(smtp_server.peers) == 1


def test_emails_are_sent_once_after_an_outage(owner_client, unit, smtp_server, clock):
    create_rented_unit(unit.property, "Mei")
    smtp_server.stop()
    path = post_announcement(owner_client)
    smtp_server.start()
    assert get_counts(owner_client, path) == {"pending": 2}

    clock.shift(timedelta(minutes=1))
    run_workers()
    run_workers()

    assert (len(smtp_server.messages), get_counts(owner_client, path)) == (2, {"sent": 2})


def test_single_email_is_sent_before_pending_bulk_emails(owner_client, unit, smtp_server, clock):
    create_rented_unit(unit.property, "Mei")
    smtp_server.stop()
    post_announcement(owner_client)
    smtp_server.start()
    clock.shift(timedelta(minutes=1))

    enqueue_messages([build_email("omar@example.com", "Receipt", "Thank you")])
    run_workers()

    assert [message["Subject"] for message in smtp_server.messages] == ["Receipt", "Water off", "Water off"]


def test_refused_recipient_fails_alone_with_a_reason(owner_client, unit, smtp_server):
    create_rented_unit(unit.property, "Mei", email="unknown@example.com")

    path = post_announcement(owner_client)

    [delivery] = owner_client.get(f"{path}/deliveries?status=failed").json()["results"]
    assert (delivery["member_name"], delivery["reason"]) == ("Mei", "The address was refused.")
    assert get_counts(owner_client, path) == {"sent": 1, "failed": 1}


def test_retry_sends_only_the_failed_email_to_the_corrected_address(owner_client, unit, smtp_server):
    member = create_rented_unit(unit.property, "Mei", email="unknown@example.com").tenant_member
    path = post_announcement(owner_client)
    member.update_fields(email="mei@example.com")

    owner_client.post(f"{path}/retry")
    run_workers()

    assert smtp_server.list_recipients() == ["Nadia Karim <nadia@example.com>", "Mei <mei@example.com>"]
    assert get_counts(owner_client, path) == {"sent": 2}


@pytest.mark.parametrize(
    ("name", "expected_text", "expected_html"),
    [
        ("<b>Lin</b>, Mei", "<b>Lin</b>, Mei", "&lt;b&gt;Lin&lt;/b&gt;, Mei"),
        ("{{unit}} {% now 'Y' %}", "{{unit}} {% now 'Y' %}", "{{unit}} {% now &#x27;Y&#x27; %}"),
        ("Zoë\r\nBcc: eve@example.com", "Zoë Bcc: eve@example.com", "Zoë Bcc: eve@example.com"),
    ],
)
def test_name_stays_text_in_bodies_and_headers(
    owner_client, unit, tenant, smtp_server, name, expected_text, expected_html
):
    tenant.update_fields(display_name=name)

    post_announcement(owner_client, subject="{{name}}", body="{{name}}")

    [message] = smtp_server.messages
    [address] = message["To"].addresses
    assert (address.display_name, address.addr_spec) == (expected_text, "nadia@example.com")
    assert (message["Subject"], message["Bcc"]) == (expected_text, None)
    assert message.get_body(["plain"]).get_content().strip() == expected_text
    assert f"<p>{expected_html}</p>" in message.get_body(["html"]).get_content()


def test_encoded_word_in_a_name_is_not_decoded(owner_client, unit, tenant, smtp_server):
    tenant.update_fields(display_name="=?utf-8?q?a=0Ab?=")

    post_announcement(owner_client, subject="{{name}}")

    assert smtp_server.messages[0]["Subject"] == "= ?utf-8?q?a=0Ab?="
