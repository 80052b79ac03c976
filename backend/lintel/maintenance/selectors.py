from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db.models import Count, OuterRef, Q, Subquery, Sum

from lintel.core.models import RecordType
from lintel.core.money import ZERO
from lintel.core.search import build_search_condition
from lintel.ledger.models import LedgerEntry
from lintel.maintenance.choices import ACTIVE_STATUSES
from lintel.maintenance.models import Quote, WorkOrder, WorkOrderQuerySet, build_late_condition
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Role


@dataclass(frozen=True)
class VendorSpend:
    # Both are None for work that the team did itself.
    vendor_id: UUID | None
    vendor_name: str | None
    # In the portfolio's base currency, without the entries in `rate_pending_count`.
    amount: Decimal
    order_count: int
    rate_pending_count: int


def list_work_orders(membership: Membership) -> WorkOrderQuerySet:
    """Return the orders that `membership` may open, newest first, with the columns of `annotate_names`."""
    orders = WorkOrder.objects.filter_by_membership(membership).annotate_names()
    if membership.role == Role.VENDOR:
        own_quote = Quote.objects.filter(work_order=OuterRef("id"), vendor_member=membership)
        orders = orders.annotate(own_quote_status=Subquery(own_quote.values("status")))
    return orders.order_by("-created_at", "-id")


def list_open_work_orders(membership: Membership) -> WorkOrderQuerySet:
    return list_work_orders(membership).filter_open()


def list_stalled_work_orders(membership: Membership) -> WorkOrderQuerySet:
    return list_work_orders(membership).filter_stalled()


def list_late_work_orders(membership: Membership) -> WorkOrderQuerySet:
    return list_work_orders(membership).filter_late()


def search_work_orders(orders: WorkOrderQuerySet, membership: Membership, query: str) -> WorkOrderQuerySet:
    # `search_text` holds the unit and the resident's name, which an unassigned vendor must not learn.
    if membership.role == Role.VENDOR:
        orders = orders.filter(vendor_member=membership)
    return orders.filter(build_search_condition(query, "search_text"))


def count_active_work_orders(orders: WorkOrderQuerySet) -> dict[str, int]:
    """Count `orders` in each active status, in all of them together, and those that are late."""
    status_counts = {f"{status}_count": Count("id", filter=Q(status=status)) for status in ACTIVE_STATUSES}
    return orders.filter(status__in=ACTIVE_STATUSES).aggregate(
        active_count=Count("id"), late_count=Count("id", filter=build_late_condition()), **status_counts
    )


def list_vendor_spend(
    membership: Membership, start_date: date, end_date: date, property_id: UUID | None = None
) -> list[VendorSpend]:
    """Total the repair costs posted from `start_date` through `end_date` by vendor, largest first."""
    entries = LedgerEntry.objects.filter_by_membership(membership).filter(
        source_type=RecordType.WORK_ORDER, date__range=(start_date, end_date)
    )
    if property_id:
        entries = entries.filter(property_id=property_id)
    rows = (
        entries.values_list("vendor_cost__vendor_member_id", "vendor_cost__vendor_member__display_name")
        .annotate(
            total=Sum("base_amount", default=ZERO),
            order_count=Count("source_id", distinct=True),
            rate_pending_count=Count("id", filter=Q(base_amount=None)),
        )
        .order_by("-total")
    )
    return [VendorSpend(*row) for row in rows]
