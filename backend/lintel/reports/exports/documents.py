"""Statements as the HTML from which the app makes a PDF, in the active language."""

from datetime import date
from typing import Any, NamedTuple
from uuid import UUID

from django.template.loader import render_to_string
from django.utils.translation import gettext as _
from stdnum import iso11649

from lintel.billing.models import BillingAccount
from lintel.core.pdf import MAX_PDF_ROW_COUNT
from lintel.documents.models import build_pdf_name
from lintel.ledger.models import LedgerEntry
from lintel.portfolios.models import Membership
from lintel.properties.models import Property, Unit
from lintel.reports.labels import get_category_label
from lintel.reports.selectors.profit_and_loss import calculate_profit_and_loss, list_scope_profits
from lintel.reports.selectors.statements import build_account_statement, list_ledger_balances


class StatementDocument(NamedTuple):
    file_name: str
    html: str


def render_ledger_statement(
    membership: Membership, start_date: date, end_date: date, **scope: UUID
) -> StatementDocument:
    """Render the statement of the portfolio, or of the `property_id` or `unit_id` in `scope`."""
    subject = _get_scope_name(membership, scope)
    entries = LedgerEntry.objects.filter_by_membership(membership).filter(
        date__range=(start_date, end_date), **scope
    )
    is_too_long = entries[MAX_PDF_ROW_COUNT:].exists()
    listed_entries = [] if is_too_long else entries.annotate_names().order_by("date", "id")
    properties, units = list_scope_profits(membership, start_date, end_date, **scope)
    context = {
        "issuer_name": membership.portfolio.name,
        "currency": membership.portfolio.base_currency,
        "report": calculate_profit_and_loss(membership, start_date, end_date, **scope),
        "properties": properties if len(properties) <= MAX_PDF_ROW_COUNT else [],
        "units": units if len(units) <= MAX_PDF_ROW_COUNT else [],
        "balances": list_ledger_balances(membership, start_date, end_date, **scope),
        "entries": [(entry, get_category_label(entry.account, entry.category)) for entry in listed_entries],
        "is_too_long": is_too_long,
    }
    return _render_statement("ledger_statement", subject, start_date, end_date, context)


def render_account_statement(account: BillingAccount, start_date: date, end_date: date) -> StatementDocument:
    statement = build_account_statement(account, start_date, end_date)
    context = {
        **account.get_parties(),
        "currency": account.currency,
        "payment_reference": iso11649.format(account.payment_reference),
        "statement": statement,
        "closing_amount": abs(statement.closing_balance),
        "balance_date": min(end_date, account.property.get_today()),
        "is_too_long": len(statement.movements) > MAX_PDF_ROW_COUNT,
    }
    return _render_statement("account_statement", account.get_unit_name(), start_date, end_date, context)


def _render_statement(
    template_name: str, subject: str, start_date: date, end_date: date, context: dict[str, Any]
) -> StatementDocument:
    context = {**context, "subject": subject, "start_date": start_date, "end_date": end_date}
    file_name = build_pdf_name(f"{_('Statement')} {subject} {start_date} {end_date}")
    return StatementDocument(file_name, render_to_string(f"reports/{template_name}.html", context))


def _get_scope_name(membership: Membership, scope: dict[str, UUID]) -> str:
    if "unit_id" in scope:
        return Unit.objects.get_readable(membership, scope["unit_id"]).get_full_label()
    if "property_id" in scope:
        return Property.objects.get_readable(membership, scope["property_id"]).name
    return _("Selected properties") if membership.is_property_limited else _("All properties")
