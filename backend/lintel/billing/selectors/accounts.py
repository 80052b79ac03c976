from collections.abc import Iterable
from uuid import UUID

from lintel.billing.choices import InvoiceStatusFilter
from lintel.billing.models import Invoice
from lintel.billing.models.invoices import InvoiceReference


def find_next_invoices(account_ids: Iterable[UUID]) -> dict[UUID, InvoiceReference]:
    """Return, by account id, the earliest unpaid invoice that is not due yet."""
    rows = (
        Invoice.objects.filter_by_status(InvoiceStatusFilter.UPCOMING)
        .filter(billing_account_id__in_ids=account_ids)
        .order_by("billing_account_id", "expected_date", "number")
        .distinct("billing_account_id")
        .values_list("billing_account_id", *InvoiceReference._fields)
    )
    return {account_id: InvoiceReference(*values) for account_id, *values in rows}
