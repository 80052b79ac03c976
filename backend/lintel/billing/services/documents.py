"""Renders receipts and invoices as HTML, in the payer's language."""

from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from django.template.loader import render_to_string
from django.utils import translation
from django.utils.translation import gettext as _
from stdnum import iso11649

from lintel.billing.labels import format_document_number
from lintel.billing.models import Invoice, Payment
from lintel.core.errors import InvalidInputError
from lintel.core.formatting import format_date, format_money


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
    with translation.override(payment.billing_account.get_language()):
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
    with translation.override(account.get_language()):
        summary = _("Your invoice is attached: {title}, {amount}.").format(
            title=invoice.get_title(), amount=format_money(invoice.amount, invoice.currency)
        )
        return _render_document(invoice, invoice.number, _("Invoice {number}"), summary, "invoice", context)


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
