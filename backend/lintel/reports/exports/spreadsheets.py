"""Reports as CSV downloads, in the active language."""

from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import Case, CharField, DecimalField, F, Func, Q, QuerySet, Value, When
from django.db.models.expressions import Combinable
from django.db.models.functions import Abs, Cast, Coalesce, Round
from django.http import StreamingHttpResponse
from django.utils.translation import gettext as _

from lintel.billing.models import BillingAccount
from lintel.core.csv_copy import build_label_cell, build_text_cell, copy_csv_batches
from lintel.core.csv_export import CsvRow, build_csv_response, generate_batches, stream_csv_chunks
from lintel.core.currencies import DECIMAL_PLACES
from lintel.core.money import round_money
from lintel.ledger.models import LedgerAccount
from lintel.portfolios.models import Membership
from lintel.reports.labels import ACCOUNT_LABELS, BILLING_LABELS, EXPENSE_LABELS, get_category_label
from lintel.reports.selectors.arrears import list_payer_arrears
from lintel.reports.selectors.rent_roll import RentRollRow, build_rent_roll_rows, list_rent_roll_units
from lintel.reports.selectors.statements import build_account_statement


def export_ledger(entries: QuerySet[Any], base_currency: str) -> StreamingHttpResponse:
    """Write one row an entry. Money in less money out is the cash that moved, in `base_currency`."""
    header = [
        _("Date"),
        _("Property"),
        _("Unit"),
        _("Account"),
        _("Category"),
        _("Description"),
        _("Amount"),
        _("Currency"),
        _("Exchange rate"),
        _("Money in ({currency})").format(currency=base_currency),
        _("Money out ({currency})").format(currency=base_currency),
    ]
    cells = [*_build_description_cells(), *_build_amount_cells(base_currency)]
    return stream_csv_chunks(
        f"{_('Ledger')}.csv", header, copy_csv_batches(entries.order_by("date", "id"), cells)
    )


def export_account_statement(
    account: BillingAccount, start_date: date, end_date: date
) -> StreamingHttpResponse:
    statement, currency = build_account_statement(account, start_date, end_date), account.currency

    def build_row(day: date, title: str, detail: str, amount: Decimal | None, balance: Decimal) -> CsvRow:
        amounts = [amount and round_money(amount, currency), round_money(balance, currency)]
        return [day, account.get_payer_name(), account.get_unit_name(), title, detail, *amounts, currency]

    rows = [
        build_row(start_date, _("Opening balance"), "", None, statement.opening_balance),
        *(
            build_row(item.date, item.title, item.detail, item.amount, item.balance)
            for item in statement.movements
        ),
        build_row(end_date, _("Closing balance"), "", None, statement.closing_balance),
    ]
    header = [
        _("Date"),
        _("Payer"),
        _("Unit"),
        _("Description"),
        _("Details"),
        _("Amount"),
        _("Balance"),
        _("Currency"),
    ]
    return build_csv_response(f"{_('Statement')}.csv", header, [rows])


def export_arrears(membership: Membership, **scope: UUID) -> StreamingHttpResponse:
    def build_row(row: dict[str, Any]) -> CsvRow:
        amount = round_money(row["arrears_amount"], row["currency"])
        return [
            row["property_name"],
            row["unit_label"],
            row["payer_name"],
            row["oldest_due_date"],
            amount,
            row["currency"],
        ]

    header = [_("Property"), _("Unit"), _("Payer"), _("Oldest due date"), _("Amount"), _("Currency")]
    batches = generate_batches(list_payer_arrears(membership, **scope))
    return build_csv_response(f"{_('Arrears')}.csv", header, (map(build_row, batch) for batch in batches))


def export_rent_roll(membership: Membership, **scope: UUID) -> StreamingHttpResponse:
    def build_row(row: RentRollRow) -> CsvRow:
        rent = row.monthly_rent and round_money(row.monthly_rent, row.currency)
        return [row.property_name, row.unit_label, row.tenant_name, rent, row.currency]

    header = [_("Property"), _("Unit"), _("Tenant"), _("Monthly rent"), _("Currency")]
    unit_batches = generate_batches(list_rent_roll_units(membership, **scope))
    batches = (map(build_row, build_rent_roll_rows(membership, units)) for units in unit_batches)
    return build_csv_response(f"{_('Rent roll')}.csv", header, batches)


def _build_description_cells() -> list[Combinable]:
    return [
        F("date"),
        build_text_cell("property_name"),
        build_text_cell("unit_label"),
        build_label_cell("account", {account: str(label) for account, label in ACCOUNT_LABELS.items()}),
        Case(
            When(account=LedgerAccount.INCOME, then=_build_category_cell(LedgerAccount.INCOME)),
            default=_build_category_cell(LedgerAccount.EXPENSE),
        ),
        build_text_cell("description"),
    ]


def _build_category_cell(account: str) -> Combinable:
    categories = {*BILLING_LABELS, *EXPENSE_LABELS}
    return build_label_cell("category", {item: get_category_label(account, item) for item in categories})


def _build_amount_cells(base_currency: str) -> list[Combinable]:
    decimal_places = Case(
        *(
            When(currency__in=[code for code in DECIMAL_PLACES if DECIMAL_PLACES[code] == count], then=count)
            for count in set(DECIMAL_PLACES.values()) - {2}
        ),
        default=2,
    )
    is_expense = Q(account=LedgerAccount.EXPENSE)
    is_money_out = Q(is_expense, amount__gt=0) | Q(~is_expense, amount__lt=0)
    base_amount = Round(Abs("base_amount"), DECIMAL_PLACES[base_currency])
    return [
        Func("amount", decimal_places, function="round", output_field=DecimalField()),
        F("currency"),
        Coalesce(Cast(Func("fx_rate", function="trim_scale"), CharField()), Value(_("Rate pending"))),
        Case(When(~is_money_out, then=base_amount)),
        Case(When(is_money_out, then=base_amount)),
    ]
