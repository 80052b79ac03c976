"""Receipts and invoices as HTML, PDF and e-mail. They are written in the payer's language."""

from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone, translation
from django.utils.translation import gettext as _
from stdnum import iso11649

from lintel.billing import texts
from lintel.billing.labels import format_document_number
from lintel.billing.models import BillingAccount, Invoice, Payment
from lintel.billing.services.activity import AccountActivity, record_account_activities
from lintel.billing.services.invoices import build_invoice_activity
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_date, format_money
from lintel.core.models import RecordType
from lintel.core.pdf import render_pdf
from lintel.core.records import RecordReference
from lintel.documents.models import Document, DocumentKind, Media
from lintel.documents.services.generated import store_generated_document
from lintel.documents.services.media import store_media
from lintel.outbox.models import DeliveryChannel
from lintel.outbox.selectors import is_channel_available
from lintel.outbox.services import build_email, enqueue_messages, require_email_channel
from lintel.portfolios.models import Membership


class BillingDocument(NamedTuple):
    number: str
    title: str
    file_name: str
    html: str
    # The body of the e-mail that carries the document.
    summary: str


def render_receipt(payment: Payment) -> BillingDocument:
    if payment.number is None:
        raise InvalidInputError(None, "no_receipt", _("No money was received, so there is no receipt."))
    lines = payment.receipt_data["lines"]
    invoices = Invoice.objects.in_bulk([line["invoice_id"] for line in lines])
    context = {
        **payment.receipt_data["parties"],
        "payment": payment,
        "lines": [{**line, "invoice": invoices[UUID(line["invoice_id"])]} for line in lines],
        "tax_amount": sum(Decimal(line["tax_amount"]) for line in lines),
        "unallocated_amount": payment.amount - sum(Decimal(line["amount"]) for line in lines),
        "balance_due": Decimal(payment.receipt_data["balance_due"]),
    }
    with translation.override(_get_language(payment.billing_account)):
        if payment.reversal_date:
            summary = _("The payment of {amount} on {date} was reversed. Its void receipt is attached.")
        else:
            summary = _("Thank you for your payment of {amount} on {date}. Your receipt is attached.")
        summary = summary.format(
            amount=format_money(payment.amount, payment.currency), date=format_date(payment.date)
        )
        return _render_document(payment, payment.number, _("Receipt {number}"), summary, "receipt", context)


def render_invoice(invoice: Invoice) -> BillingDocument:
    account = invoice.billing_account
    context = {
        **invoice.parties,
        "invoice": invoice,
        # Not frozen: an unpaid invoice must never point to a bank account that is no longer in use.
        "payment_instructions": account.property.payment_instructions,
    }
    with translation.override(_get_language(account)):
        summary = _("Your invoice is attached: {title}, {amount}.").format(
            title=invoice.get_title(), amount=format_money(invoice.amount, invoice.currency)
        )
        return _render_document(invoice, invoice.number, _("Invoice {number}"), summary, "invoice", context)


def store_receipt(payment: Payment) -> Media:
    """Return the stored PDF of the payment's receipt, rendering it first if there is none."""
    while payment.receipt_media is None:
        document = render_receipt(payment)
        content = render_pdf(document.html)
        rendered_reversal_date = payment.reversal_date
        with transaction.atomic():
            payment = Payment.objects.select_for_update(no_key=True).get(id=payment.id)
            # Rendering holds no lock, so the payment may have been reversed or rendered meanwhile.
            if payment.receipt_media_id is None and payment.reversal_date == rendered_reversal_date:
                audience = payment.billing_account.get_audience()
                media = store_media(content, document.file_name, "application/pdf", audience)
                payment.update_fields(receipt_media=media)
                _save_receipt_document(payment, document.title, media)
    return payment.receipt_media


def void_receipt_document(payment: Payment) -> None:
    """Replace the listed receipt of a reversed `payment` at once, since share links may point to it."""
    if listed_receipt := Document.objects.filter(record_id=payment.id).first():
        with translation.override(_get_language(payment.billing_account)):
            title = _("{title} (void)").format(title=listed_receipt.title)
        listed_receipt.update_fields(title=title, html=render_receipt(payment).html, media=None)
        listed_receipt.update_fields(search_text=listed_receipt.build_search_text())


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


def _save_receipt_document(payment: Payment, title: str, media: Media) -> None:
    if not Document.objects.filter(record_id=payment.id).update(media=media, html=""):
        store_generated_document(
            kind=DocumentKind.RECEIPT,
            title=title,
            media=media,
            audience=payment.billing_account.get_audience(),
            unit=payment.unit,
            record=RecordReference(RecordType.PAYMENT, payment.id),
        ).update_fields(created_at=payment.created_at)


def _get_language(account: BillingAccount) -> str:
    return account.payer_member.get_language() if account.payer_member else account.portfolio.language


def _render_document(
    record: Invoice | Payment,
    number: int,
    title_format: str,
    summary: str,
    template_name: str,
    context: dict[str, Any],
) -> BillingDocument:
    formatted_number = format_document_number(number)
    title = title_format.format(number=formatted_number)
    shared_context = {
        "number": formatted_number,
        "currency": record.currency,
        "payment_reference": iso11649.format(record.billing_account.payment_reference),
    }
    html = render_to_string(f"billing/{template_name}.html", {**context, **shared_context})
    return BillingDocument(formatted_number, title, f"{title}.pdf", html, summary)


def _email_document(account: BillingAccount, document: BillingDocument, email: str) -> str:
    require_email_channel()
    address = email or (account.payer_member.email if account.payer_member else "")
    if not address:
        raise InvalidInputError("email", "required", _("The payer has no e-mail address. Enter one."))
    with translation.override(_get_language(account)):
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
