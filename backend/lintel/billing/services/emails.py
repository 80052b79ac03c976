"""E-mails receipts and invoices as PDF attachments."""

from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from lintel.billing import texts
from lintel.billing.models import BillingAccount, Invoice, Payment
from lintel.billing.services.activity import AccountActivity, record_account_activities
from lintel.billing.services.documents import BillingDocument, render_invoice, render_receipt
from lintel.billing.services.invoices import build_invoice_activity
from lintel.core.errors import InvalidInputError
from lintel.core.models import RecordType
from lintel.outbox.models import DeliveryChannel
from lintel.outbox.selectors import is_channel_available
from lintel.outbox.services import build_email, enqueue_messages, require_email_channel
from lintel.portfolios.models import Membership


def can_email_payer(payer_email: str | None) -> bool:
    return bool(payer_email) and is_channel_available(DeliveryChannel.EMAIL)


@transaction.atomic
def email_receipt(actor: Membership | None, payment: Payment, email: str = "") -> str:
    """Send the receipt to `email`, which defaults to the payer's address. Return the address used."""
    account, document = payment.billing_account, render_receipt(payment)
    email = _email_document(account, document, email)
    payment.update_fields(receipt_emailed_at=timezone.now())
    parameters = {"number": document.number, "email": email}
    activity = AccountActivity(account, payment.id, texts.RECEIPT_EMAILED, parameters)
    record_account_activities(actor, RecordType.PAYMENT, [activity])
    return email


@transaction.atomic
def email_invoice(actor: Membership | None, invoice: Invoice, email: str = "") -> str:
    """Send the invoice to `email`, which defaults to the payer's address. Return the address used."""
    email = _email_document(invoice.billing_account, render_invoice(invoice), email)
    activity = build_invoice_activity(invoice, invoice.billing_account, texts.INVOICE_EMAILED, email=email)
    record_account_activities(actor, RecordType.INVOICE, [activity])
    return email


def _email_document(account: BillingAccount, document: BillingDocument, email: str) -> str:
    require_email_channel()
    address = email or (account.payer_member.email if account.payer_member else "")
    if not address:
        raise InvalidInputError("email", "required", _("The payer has no e-mail address. Enter one."))
    with translation.override(account.get_language()):
        message = build_email(
            address,
            f"{document.title} · {account.portfolio.name}",
            document.summary,
            sender_name=account.portfolio.name,
            recipient_name="" if email else account.get_payer_name(),
            attachment_name=document.file_name,
            attachment_html=document.html,
        )
    enqueue_messages([message])
    return address
