from datetime import timedelta
from unittest.mock import Mock

import pytest

from lintel.outbox.models import OutgoingMessage
from lintel.outbox.services import build_email, enqueue_messages
from lintel.outbox.tasks import send_due_messages

pytestmark = pytest.mark.django_db


def send_email(subject="Receipt", body="Thank you", **fields):
    enqueue_messages([build_email("mei@example.com", subject, body, **fields)])
    send_due_messages()


def test_message_is_sent_once(mailoutbox):
    send_email()
    send_due_messages()

    assert len(mailoutbox) == 1


def test_message_is_retried_after_an_outage(mailoutbox, monkeypatch, clock):
    with monkeypatch.context() as patch:
        patch.setattr("django.core.mail.EmailMessage.send", Mock(side_effect=ConnectionRefusedError))
        send_email()

    clock.shift(timedelta(minutes=1))
    send_due_messages()

    assert len(mailoutbox) == 1


def test_secret_body_is_erased_after_sending():
    send_email(body="Your code is 123456", has_secret=True)

    assert OutgoingMessage.objects.values_list("body", "html_body").get() == ("", "")


def test_message_fails_without_an_email_backend(settings):
    settings.EMAIL_BACKEND = ""

    send_email()

    assert OutgoingMessage.objects.values_list("status", "failure_reason").get() == (
        "failed",
        "channel_unavailable",
    )


def test_line_break_in_subject_does_not_start_a_header(mailoutbox):
    send_email(subject="Receipt\r\nBcc: eve@example.com")

    assert mailoutbox[0].subject == "Receipt Bcc: eve@example.com"


def test_bulk_secret_is_sent_after_single_messages(mailoutbox):
    enqueue_messages([build_email("ana@example.com", "Invitation", "Join", has_secret=True, is_bulk=True)])

    send_email("Receipt")

    assert [email.subject for email in mailoutbox] == ["Receipt", "Invitation"]
