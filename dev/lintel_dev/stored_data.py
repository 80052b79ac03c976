"""Backups of the seed as each release wrote it, which every later version must open."""

from typing import Any

from django.apps import apps
from django.conf import settings
from django.db.models import Sum

from lintel.billing.models import BillingAccount, Invoice, Payment
from lintel.ledger.models import LedgerEntry

STORED_DATA_DIRECTORY = settings.BASE_DIR / "tests" / "stored_data"


def count_rows() -> dict[str, int]:
    models = [model for model in apps.get_models() if model.__module__.startswith("lintel.")]
    return {model._meta.label: model._default_manager.count() for model in models}


def summarize_balances() -> dict[str, Any]:
    """Return each money column's total in each currency."""
    columns: list[tuple[Any, str]] = [
        (BillingAccount, "balance_due"),
        (BillingAccount, "credit_amount"),
        (BillingAccount, "deposit_amount"),
        (Invoice, "amount"),
        (Invoice, "outstanding_amount"),
        (Payment, "amount"),
        (LedgerEntry, "amount"),
    ]
    return {
        f"{model.__name__}.{column} {currency}": str(total)
        for model, column in columns
        for currency, total in model.objects.order_by("currency")
        .values_list("currency")
        .annotate(Sum(column))
    }
