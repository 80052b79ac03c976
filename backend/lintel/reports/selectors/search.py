"""Search across the kinds of record that a team member may open."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from django.db import models
from django.db.models import Q, QuerySet
from django.db.models.fields.json import KT
from django.utils.translation import gettext as _

from lintel.billing.choices import InvoiceStatus
from lintel.billing.labels import format_document_number
from lintel.billing.models import Invoice
from lintel.billing.models.invoices import InvoiceReference
from lintel.billing.selectors.search import build_numbered_search_condition
from lintel.core.pipeline import fetch_pipelined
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
INVOICE_ROWS = Invoice.objects.order_by("-expected_date", "-id").values_list(
    KT("parties__payer_name"),
    KT("parties__property_name"),
    KT("parties__unit_label"),
    "amount",
    *InvoiceReference._fields,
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


def _build_text_condition(membership: Membership, query: str) -> Q:
    return build_search_condition(query, "search_text")


@dataclass(frozen=True)
class SearchSource:
    # A member needs one of these. A document also has its own audience.
    permissions: Collection[Permission]
    # A `values_list` queryset, whose columns are the arguments of `build_result`.
    rows: Any
    build_result: Callable[..., SearchResult]
    build_condition: Callable[[Membership, str], Q] = _build_text_condition

    def find_rows(self, membership: Membership, query: str) -> QuerySet[Any, Any]:
        readable_rows: QuerySet[Any, Any] = self.rows.filter_by_membership(membership)
        return readable_rows.filter(self.build_condition(membership, query))


def search_records(
    membership: Membership, query: str, types: Collection[str], limit: int
) -> list[SearchGroup]:
    """Return up to `limit` results for each of `types` that has any."""
    querysets = {
        type: source.find_rows(membership, query)[: limit + 1]
        for type, source in SOURCES.items()
        if type in types and any(map(membership.has_permission, source.permissions))
    }
    return [
        SearchGroup(type, [SOURCES[type].build_result(*row) for row in rows[:limit]], len(rows) > limit)
        for type, rows in zip(querysets, fetch_pipelined(querysets.values()), strict=True)
        if rows
    ]


def _join_details(*details: str | None) -> str:
    return " · ".join(filter(None, details))


def _build_unit_result(unit_id: UUID, property_name: str, label: str, *names: str | None) -> SearchResult:
    return SearchResult(unit_id, f"{property_name} {label}", _join_details(*names))


def _build_member_result(member_id: UUID, name: str, role: str, email: str) -> SearchResult:
    return SearchResult(member_id, name, _join_details(str(Role(role).label), email))


def _build_invoice_result(
    payer_name: str, property_name: str, unit_label: str, amount: Decimal, *invoice_values: Any
) -> SearchResult:
    invoice = InvoiceReference(*invoice_values)
    title = _join_details(invoice.get_title(), _("Void") if invoice.status == InvoiceStatus.VOID else None)
    subtitle = _join_details(
        format_document_number(invoice.number), payer_name, f"{property_name} {unit_label}"
    )
    return SearchResult(invoice.id, title, subtitle, amount, invoice.currency)


def _build_titled_result(record_id: UUID, title: str, *location: str | None) -> SearchResult:
    return SearchResult(record_id, title, " ".join(filter(None, location)))


SOURCES: dict[str, SearchSource] = {
    SearchResultType.PROPERTY: SearchSource([Permission.VIEW_PROPERTIES], PROPERTY_ROWS, SearchResult),
    SearchResultType.UNIT: SearchSource([Permission.VIEW_PROPERTIES], UNIT_ROWS, _build_unit_result),
    SearchResultType.MEMBER: SearchSource(CONTACT_PERMISSIONS, MEMBER_ROWS, _build_member_result),
    SearchResultType.INVOICE: SearchSource(
        [Permission.VIEW_BILLING], INVOICE_ROWS, _build_invoice_result, build_numbered_search_condition
    ),
    SearchResultType.WORK_ORDER: SearchSource(
        [Permission.VIEW_MAINTENANCE], WORK_ORDER_ROWS, _build_titled_result
    ),
    SearchResultType.DOCUMENT: SearchSource(TEAM_PERMISSIONS, DOCUMENT_ROWS, _build_titled_result),
}
