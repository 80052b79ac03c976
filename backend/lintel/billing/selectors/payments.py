from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from django.db.models import F, QuerySet

from lintel.billing.models import Invoice, Payment
from lintel.billing.models.payments import AllocationLine
from lintel.billing.selectors.invoices import INVOICE_REFERENCE_COLUMNS

# An invoice for each allocation, which saves building an Allocation beside it.
ALLOCATED_INVOICES: QuerySet[Any] = (
    Invoice.objects.only(*INVOICE_REFERENCE_COLUMNS)
    .annotate(
        payment_id=F("allocations__payment_id"),
        allocated_amount=F("allocations__amount"),
        allocated_tax_amount=F("allocations__tax_amount"),
    )
    .order_by("expected_date", "number")
)


def attach_allocations(payments: Sequence[Payment]) -> None:
    """Set `allocation_list` on each of `payments`. Unlike a prefetch, this builds no manager for each row."""
    lines = defaultdict(list)
    for invoice in ALLOCATED_INVOICES.filter(payment_id__in_ids=[payment.id for payment in payments]):
        line = AllocationLine(invoice, invoice.allocated_amount, invoice.allocated_tax_amount)
        lines[invoice.payment_id].append(line)
    for payment in payments:
        payment.allocation_list = lines[payment.id]
