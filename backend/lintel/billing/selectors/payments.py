from collections import defaultdict
from collections.abc import Sequence

from lintel.billing.models import Allocation, Payment
from lintel.billing.models.invoices import InvoiceReference
from lintel.billing.models.payments import AllocationLine

ALLOCATION_ROWS = Allocation.objects.order_by("invoice__expected_date", "invoice__number").values_list(
    "payment_id", "amount", "tax_amount", *(f"invoice__{column}" for column in InvoiceReference._fields)
)


def attach_allocations(payments: Sequence[Payment]) -> None:
    """Set `allocation_list` on each of `payments`. Unlike a prefetch, this builds no manager for each row."""
    lines = defaultdict(list)
    rows = ALLOCATION_ROWS.filter(payment_id__in_ids=[payment.id for payment in payments])
    for payment_id, amount, tax_amount, *invoice_values in rows:
        lines[payment_id].append(AllocationLine(InvoiceReference(*invoice_values), amount, tax_amount))
    for payment in payments:
        payment.allocation_list = lines[payment.id]
