from collections.abc import Iterable
from uuid import UUID

from lintel.billing.choices import InvoiceStatusFilter
from lintel.billing.models import Invoice
from lintel.billing.selectors.invoices import INVOICE_REFERENCE_COLUMNS


def find_next_invoices(account_ids: Iterable[UUID]) -> dict[UUID, Invoice]:
    """Return, by account id, the earliest unpaid invoice that is not due yet."""
    invoices = (
        Invoice.objects.filter_by_status(InvoiceStatusFilter.UPCOMING)
        .filter(billing_account_id__in_ids=account_ids)
        .order_by("billing_account_id", "expected_date", "number")
        .distinct("billing_account_id")
        .only("billing_account_id", *INVOICE_REFERENCE_COLUMNS)
    )
    return {invoice.billing_account_id: invoice for invoice in invoices}
