from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from lintel.billing.models import Allocation
from lintel.billing.models.invoices import InvoiceReference
from lintel.billing.models.payments import AllocationLine
from lintel.core.id_query import IdQuery

ALLOCATIONS = IdQuery(
    Allocation.objects.order_by("invoice__expected_date", "invoice__number").values_list(
        "payment_id", "amount", "tax_amount", *(f"invoice__{column}" for column in InvoiceReference._fields)
    ),
    "payment_id",
)


def find_allocations(payment_ids: Sequence[UUID]) -> defaultdict[UUID, list[AllocationLine]]:
    """Return each payment's allocations by due date. Unlike a prefetch, this builds no model instances."""
    lines = defaultdict(list)
    for payment_id, amount, tax_amount, *invoice_values in ALLOCATIONS.fetch_rows(payment_ids):
        lines[payment_id].append(AllocationLine(InvoiceReference(*invoice_values), amount, tax_amount))
    return lines
