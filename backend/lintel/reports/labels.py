"""The names of ledger accounts and categories, in the active language."""

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from lintel.billing.choices import InvoiceKind
from lintel.ledger.choices import ExpenseCategory
from lintel.ledger.models import LedgerAccount

ACCOUNT_LABELS: dict[str, StrOrPromise] = {
    LedgerAccount.INCOME: _("Income"),
    LedgerAccount.EXPENSE: _("Expenses"),
    LedgerAccount.DEPOSIT: _("Deposits"),
    LedgerAccount.FUND: _("Sinking fund"),
    LedgerAccount.TAX: _("Tax collected"),
}
BILLING_LABELS = {
    **dict(InvoiceKind.choices),
    "prepayment": _("Paid in advance"),
    "late_fee": _("Late fees"),
    "tax": _("Tax"),
    "opening": _("Opening balance"),
}
EXPENSE_LABELS = dict(ExpenseCategory.choices)


def get_category_label(account: str, category: str) -> str:
    # "other" is both an invoice kind and an expense category.
    if account == LedgerAccount.INCOME and category in BILLING_LABELS:
        return str(BILLING_LABELS[category])
    return str(EXPENSE_LABELS.get(category) or BILLING_LABELS.get(category) or category)
