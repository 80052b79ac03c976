from collections.abc import Iterable
from uuid import UUID

from lintel.billing.choices import InvoiceStatusFilter
from lintel.billing.models import Invoice
from lintel.billing.models.invoices import InvoiceReference
from lintel.core.id_query import IdQuery

NEXT_INVOICES = IdQuery(
    Invoice.objects.filter_by_status(InvoiceStatusFilter.UPCOMING)
    .order_by("billing_account_id", "expected_date", "number")
    .distinct("billing_account_id")
    .values_list("billing_account_id", *InvoiceReference._fields),
    "billing_account_id",
)


def find_next_invoices(account_ids: Iterable[UUID]) -> dict[UUID, InvoiceReference]:
    """Return, by account id, the earliest unpaid invoice that is not due yet."""
    rows = NEXT_INVOICES.fetch_rows(account_ids)
    return {account_id: InvoiceReference(*values) for account_id, *values in rows}
