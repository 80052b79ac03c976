from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import Count, Max, Q, Sum

from lintel.billing.choices import InvoiceKind, InvoiceStatus
from lintel.billing.models import Invoice
from lintel.core.money import ZERO
from lintel.portfolios.models import Membership
from lintel.properties.models import IS_VACANT, Unit, UnitStatus
from lintel.sales.models import PaymentPlan, Stage

IS_OVERDUE = Q(status=InvoiceStatus.OVERDUE)
# A void invoice has neither a paid nor an outstanding amount, so it adds nothing.
COLLECTION_SUMS = {
    "collected_amount": Sum("paid_amount", default=ZERO),
    "due_amount": Sum("outstanding_amount", filter=Q(is_open=True) & ~IS_OVERDUE, default=ZERO),
    "overdue_amount": Sum("outstanding_amount", filter=IS_OVERDUE, default=ZERO),
    "upcoming_amount": Sum("outstanding_amount", filter=Q(is_open=False), default=ZERO),
}


@dataclass(frozen=True)
class Collections:
    """Disjoint parts of what stages bill, including their adjustments and late fees."""

    currency: str
    collected_amount: Decimal
    due_amount: Decimal
    overdue_amount: Decimal
    upcoming_amount: Decimal

    def get_total_amount(self) -> Decimal:
        return self.collected_amount + self.due_amount + self.overdue_amount + self.upcoming_amount


@dataclass(frozen=True)
class SalesSummary:
    available_count: int
    reserved_count: int
    # Includes the units that were handed over.
    sold_count: int
    # One for each currency.
    collections: list[Collections]


def summarize_sales(membership: Membership, property_id: UUID | None = None) -> SalesSummary:
    """Count the units and total the sales that `membership` may read. Cancelled sales are left out."""
    scope = Q(property_id=property_id) if property_id else Q()
    counts = (
        Unit.objects.filter_by_membership(membership)
        .filter(scope)
        .aggregate(
            available_count=Count("id", filter=IS_VACANT & Q(property__archived_at=None)),
            reserved_count=Count("id", filter=Q(sale_status=UnitStatus.RESERVED)),
            sold_count=Count("id", filter=Q(sale_status=UnitStatus.SOLD)),
        )
    )
    plans = PaymentPlan.objects.filter_by_membership(membership).filter_live().filter(scope)
    invoices = Invoice.objects.filter(billing_account__in=plans.values("billing_account_id"))
    rows: Iterable[Any] = invoices.values("currency").annotate(**COLLECTION_SUMS).order_by("currency")
    return SalesSummary(**counts, collections=[Collections(**row) for row in rows])


def calculate_collections(plans: Iterable[PaymentPlan]) -> dict[UUID, Collections]:
    """Return the collections of each of `plans`, keyed by its billing account id."""
    invoices = Invoice.objects.filter(
        billing_account_id__in_ids=[plan.billing_account_id for plan in plans], kind=InvoiceKind.STAGE
    )
    rows = invoices.values_list("billing_account_id", "currency").annotate(**COLLECTION_SUMS)
    return {account_id: Collections(*values) for account_id, *values in rows}


def list_stages(plan: PaymentPlan) -> list[Stage]:
    """Return the stages in order, each with its invoice, milestone and `last_payment_date`."""
    stages = plan.stages.select_related("invoice", "milestone")
    return list(
        stages.annotate(last_payment_date=Max("invoice__allocations__payment__date")).order_by("index")
    )
