"""Stores each receipt as a PDF, and lists it among the documents."""

from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _

from lintel.billing.models import Payment
from lintel.billing.services.documents import render_receipt
from lintel.core.models import RecordType
from lintel.core.pdf import render_pdf
from lintel.core.records import RecordReference
from lintel.documents.models import Document, DocumentKind, Media
from lintel.documents.services.generated import store_generated_document
from lintel.documents.services.media import store_media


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
        with translation.override(payment.billing_account.get_language()):
            title = _("{title} (void)").format(title=listed_receipt.title)
        listed_receipt.update_fields(title=title, html=render_receipt(payment).html, media=None)
        listed_receipt.update_fields(search_text=listed_receipt.build_search_text())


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
