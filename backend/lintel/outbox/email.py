import smtplib
from contextlib import suppress
from email.utils import formataddr

from django.core.mail import EmailMultiAlternatives, get_connection
from django.core.mail.backends.base import BaseEmailBackend

from lintel.core.formatting import collapse_whitespace
from lintel.core.pdf import render_pdf
from lintel.outbox.errors import DeliveryError
from lintel.outbox.models import FailureReason, OutgoingMessage


class SharedEmailConnection:
    """One SMTP connection for the bulk messages of a batch. It opens on first use and after an error."""

    def __init__(self) -> None:
        self._backend: BaseEmailBackend | None = None

    def send_email(self, email: EmailMultiAlternatives) -> None:
        backend = self._backend = self._backend or get_connection()
        try:
            backend.open()
            backend.send_messages([email])
        except Exception:
            self.close()
            raise

    def close(self) -> None:
        if self._backend:
            with suppress(OSError):
                self._backend.close()
            self._backend = None


def send_email(message: OutgoingMessage, shared_connection: SharedEmailConnection) -> None:
    try:
        email = _build_email(message)
        if message.is_bulk:
            shared_connection.send_email(email)
        else:
            email.send()
    except smtplib.SMTPRecipientsRefused as error:
        [(status_code, _)] = error.recipients.values()
        raise DeliveryError(_get_failure_reason(status_code)) from error
    except smtplib.SMTPDataError as error:
        raise DeliveryError(_get_failure_reason(error.smtp_code)) from error
    except UnicodeError as error:
        raise DeliveryError(FailureReason.RECIPIENT_REFUSED) from error
    except OSError as error:
        raise DeliveryError(FailureReason.SERVER_UNREACHABLE) from error


def _get_failure_reason(smtp_status_code: int) -> FailureReason:
    is_permanent = smtp_status_code >= 500
    return FailureReason.RECIPIENT_REFUSED if is_permanent else FailureReason.SERVER_UNREACHABLE


def _build_email(message: OutgoingMessage) -> EmailMultiAlternatives:
    recipient = formataddr((_sanitize_header(message.recipient_name), message.recipient_address))
    email = EmailMultiAlternatives(_sanitize_header(message.subject), message.body, to=[recipient])
    if message.html_body:
        email.attach_alternative(message.html_body, "text/html")
    if message.attachment_html:
        file_name = _sanitize_header(message.attachment_name)
        email.attach(file_name, render_pdf(message.attachment_html), "application/pdf")
    return email


def _sanitize_header(text: str) -> str:
    # "=?" starts an RFC 2047 encoded word, which a mail client would decode.
    text = text.replace("=?", "= ?")
    return collapse_whitespace("".join(character if character >= " " else " " for character in text))
