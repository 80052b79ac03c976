from collections import defaultdict
from collections.abc import Sequence

from lintel.billing.models import Allocation, Payment
from lintel.billing.selectors.invoices import INVOICE_REFERENCE_COLUMNS

ALLOCATION_ROWS = (
    Allocation.objects.select_related("invoice")
    .only("payment_id", "amount", *(f"invoice__{column}" for column in INVOICE_REFERENCE_COLUMNS))
    .order_by("invoice__expected_date", "invoice__number")
)


def attach_allocations(payments: Sequence[Payment]) -> None:
    """Set `allocation_list` on each of `payments`. Unlike a prefetch, this builds no manager for each row."""
    allocations = defaultdict(list)
    for allocation in ALLOCATION_ROWS.filter(payment_id__in_ids=[payment.id for payment in payments]):
        allocations[allocation.payment_id].append(allocation)
    for payment in payments:
        payment.allocation_list = allocations[payment.id]
