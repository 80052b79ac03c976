"""Reads billing results in the form that tests compare."""

from datetime import date

from django.db.models import Sum

from lintel.billing.models import Invoice
from lintel.ledger.models import LedgerEntry


def get_invoice(due_date, **filters):
    return Invoice.objects.filter_live().get(due_date=due_date, **filters)


def list_invoice_values(*columns, **filters):
    """Return `columns` of each live invoice by due date, with dates as strings. One column is flattened."""
    invoices = Invoice.objects.filter_live().filter(**filters).order_by("expected_date", "number")
    rows = [
        tuple(str(value) if isinstance(value, date) else value for value in row)
        for row in invoices.values_list(*columns)
    ]
    return rows if len(columns) > 1 else [row[0] for row in rows]


def get_ledger_totals(**filters):
    """Return the non-zero ledger totals, keyed by "account/category"."""
    rows = LedgerEntry.objects.filter(**filters).values_list("account", "category").annotate(Sum("amount"))
    return {f"{account}/{category}": total for account, category, total in rows if total}
