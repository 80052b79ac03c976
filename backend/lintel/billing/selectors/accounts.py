from collections.abc import Iterable
from uuid import UUID

from django.db.models import Q
from stdnum import iso11649

from lintel.billing.choices import InvoiceStatusFilter
from lintel.billing.models import Invoice
from lintel.billing.selectors.invoices import INVOICE_REFERENCE_COLUMNS
from lintel.core.search import build_search_condition


def build_account_search_condition(query: str, lookup_prefix: str = "") -> Q:
    """Match accounts by a whole payment reference, or by words of the payer's name and the unit."""
    if iso11649.is_valid(query):
        return Q((f"{lookup_prefix}payment_reference", iso11649.compact(query)))
    return build_search_condition(query, f"{lookup_prefix}search_text")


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
