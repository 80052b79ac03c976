from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from lintel.billing.choices import InvoiceStatusFilter
from lintel.billing.models import BillingAccount, Invoice
from lintel.billing.models.invoices import InvoiceReference
from lintel.core.id_query import IdQuery

NEXT_INVOICES = IdQuery(
    Invoice.objects.filter_by_status(InvoiceStatusFilter.UPCOMING)
    .order_by("billing_account_id", "expected_date", "number")
    .distinct("billing_account_id")
    .values_list("billing_account_id", *InvoiceReference._fields),
    "billing_account_id",
)
NAME_COLUMNS = ("unit_label", "property_name", "time_zone", "payer_name")
ACCOUNT_NAMES = IdQuery(BillingAccount.objects.annotate_names().values_list("id", *NAME_COLUMNS), "id")


def add_account_names(rows: Sequence[dict[str, Any]]) -> None:
    """Give a page of `rows` the columns of `annotate_names`.

    In the page's own query, PostgreSQL can join the names of every match before it sorts them.
    """
    name_rows = ACCOUNT_NAMES.fetch_rows({row["billing_account_id"] for row in rows})
    names = {account_id: values for account_id, *values in name_rows}
    for row in rows:
        row.update(zip(NAME_COLUMNS, names[row["billing_account_id"]], strict=True))


def find_next_invoices(account_ids: Iterable[UUID]) -> dict[UUID, InvoiceReference]:
    """Return, by account id, the earliest unpaid invoice that is not due yet."""
    rows = NEXT_INVOICES.fetch_rows(account_ids)
    return {account_id: InvoiceReference(*values) for account_id, *values in rows}
