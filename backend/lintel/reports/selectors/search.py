"""Search across the kinds of record that a team member may open."""

from collections.abc import Callable, Collection, Iterator
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from django.db import models
from django.db.models import QuerySet
from django.utils.translation import gettext as _

from lintel.billing.choices import InvoiceStatus
from lintel.billing.models import Invoice
from lintel.billing.selectors.invoices import INVOICE_REFERENCE_COLUMNS
from lintel.billing.selectors.search import build_numbered_search_condition
from lintel.core.search import build_search_condition
from lintel.documents.models import Document
from lintel.maintenance.models import WorkOrder
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import CONTACT_PERMISSIONS, TEAM_PERMISSIONS, Permission, Role
from lintel.properties.models import Property, Unit

# Built once, since resolving the joins takes as long as running a query.
PROPERTY_ROWS = Property.objects.order_by("search_text", "id").values_list("id", "name", "address_text")
UNIT_ROWS = Unit.objects.order_by("property_id", "sort_text", "id").values_list(
    "id", "property__name", "label", "tenant_member__display_name", "owner_member__display_name"
)
# In an indexed order, the planner would scan that index up to the name instead of using the trigrams.
MEMBER_ROWS = (
    Membership.objects.filter_active()
    .order_by("display_name", "id")
    .values_list("id", "display_name", "role", "email")
)
INVOICES = Invoice.objects.only(*INVOICE_REFERENCE_COLUMNS, "parties", "amount").order_by(
    "-expected_date", "-id"
)
TITLED_COLUMNS = ("id", "title", "property__name", "unit__label")
WORK_ORDER_ROWS = WorkOrder.objects.order_by("-created_at", "-id").values_list(*TITLED_COLUMNS)
DOCUMENT_ROWS = Document.objects.order_by("-created_at", "-id").values_list(*TITLED_COLUMNS)


class SearchResultType(models.TextChoices):
    PROPERTY = "property"
    UNIT = "unit"
    MEMBER = "member"
    INVOICE = "invoice"
    WORK_ORDER = "work_order"
    DOCUMENT = "document"


class SearchResult(NamedTuple):
    id: UUID
    title: str
    subtitle: str
    amount: Decimal | None = None
    currency: str | None = None


@dataclass(frozen=True)
class SearchGroup:
    type: str
    results: list[SearchResult]
    has_more: bool


@dataclass(frozen=True)
class Search:
    membership: Membership
    query: str
    row_limit: int

    def find_rows(self, rows: Any) -> QuerySet[Any, Any]:
        """Return the readable `rows` whose `search_text` matches."""
        readable_rows: QuerySet[Any, Any] = rows.filter_by_membership(self.membership)
        return readable_rows.filter(build_search_condition(self.query, "search_text"))[: self.row_limit]


def search_records(
    membership: Membership, query: str, types: Collection[str], limit: int
) -> list[SearchGroup]:
    """Return up to `limit` results for each of `types` that has any."""
    search = Search(membership, query, limit + 1)
    groups = []
    for type, (permissions, find_results) in SOURCES.items():
        is_permitted = any(map(membership.has_permission, permissions))
        if type in types and is_permitted and (results := list(find_results(search))):
            groups.append(SearchGroup(type, results[:limit], len(results) > limit))
    return groups


def _join_details(*details: str | None) -> str:
    return " · ".join(filter(None, details))


def _find_properties(search: Search) -> Iterator[SearchResult]:
    for row in search.find_rows(PROPERTY_ROWS):
        yield SearchResult(*row)


def _find_units(search: Search) -> Iterator[SearchResult]:
    for unit_id, property_name, label, *names in search.find_rows(UNIT_ROWS):
        yield SearchResult(unit_id, f"{property_name} {label}", _join_details(*names))


def _find_members(search: Search) -> Iterator[SearchResult]:
    for member_id, name, role, email in search.find_rows(MEMBER_ROWS):
        yield SearchResult(member_id, name, _join_details(str(Role(role).label), email))


def _find_invoices(search: Search) -> Iterator[SearchResult]:
    condition = build_numbered_search_condition(search.membership, search.query)
    for invoice in INVOICES.filter_by_membership(search.membership).filter(condition)[: search.row_limit]:
        parties = invoice.parties
        unit_name = f"{parties['property_name']} {parties['unit_label']}"
        subtitle = _join_details(invoice.get_formatted_number(), parties["payer_name"], unit_name)
        title = _join_details(
            invoice.get_title(), _("Void") if invoice.status == InvoiceStatus.VOID else None
        )
        yield SearchResult(invoice.id, title, subtitle, invoice.amount, invoice.currency)


def _find_titled_records(search: Search, rows: QuerySet[Any, Any]) -> Iterator[SearchResult]:
    for record_id, title, *location in search.find_rows(rows):
        yield SearchResult(record_id, title, " ".join(filter(None, location)))


def _find_work_orders(search: Search) -> Iterator[SearchResult]:
    return _find_titled_records(search, WORK_ORDER_ROWS)


def _find_documents(search: Search) -> Iterator[SearchResult]:
    return _find_titled_records(search, DOCUMENT_ROWS)


# For each type, the permissions of which a member needs one. A document also has its own audience.
SOURCES: dict[str, tuple[Collection[Permission], Callable[[Search], Iterator[SearchResult]]]] = {
    SearchResultType.PROPERTY: ([Permission.VIEW_PROPERTIES], _find_properties),
    SearchResultType.UNIT: ([Permission.VIEW_PROPERTIES], _find_units),
    SearchResultType.MEMBER: (CONTACT_PERMISSIONS, _find_members),
    SearchResultType.INVOICE: ([Permission.VIEW_BILLING], _find_invoices),
    SearchResultType.WORK_ORDER: ([Permission.VIEW_MAINTENANCE], _find_work_orders),
    SearchResultType.DOCUMENT: (TEAM_PERMISSIONS, _find_documents),
}
