from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Count, Sum

from lintel.billing.models import BillingAccount
from lintel.billing.selectors.conversion import CurrencyConverter, Subtotal
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import IS_VACANT, Property, Unit


@dataclass
class PropertyFigures:
    unit_count: int = 0
    occupied_unit_count: int = 0
    # In the property's currency. None for a member who may not view billing.
    overdue_amount: Decimal | None = None
    rate_pending_count: int = 0


def calculate_property_figures(
    membership: Membership, properties: Sequence[Property]
) -> dict[UUID, PropertyFigures]:
    """Return the figures of `properties` by id, over the units that `membership` may read."""
    figures = {property.id: PropertyFigures() for property in properties}
    units = Unit.objects.filter_by_membership(membership).filter(property_id__in_ids=figures)
    unit_rows = units.values_list("property_id").annotate(
        Count("id"), vacant_count=Count("id", filter=IS_VACANT)
    )
    for property_id, unit_count, vacant_count in unit_rows:
        figures[property_id] = PropertyFigures(unit_count, unit_count - vacant_count)
    if not membership.has_permission(Permission.VIEW_BILLING):
        return figures

    accounts = BillingAccount.objects.filter_by_membership(membership).filter_overdue()
    account_rows = accounts.filter(property_id__in_ids=figures).values_list("property_id", "currency")
    subtotals = defaultdict(list)
    for property_id, currency, amount, account_count in account_rows.annotate(
        Sum("overdue_amount"), Count("id")
    ):
        subtotals[property_id].append(Subtotal(currency, amount, account_count))
    converter = CurrencyConverter(membership.portfolio)
    for property in properties:
        item = figures[property.id]
        item.overdue_amount, item.rate_pending_count = converter.calculate_total(
            subtotals[property.id], property.currency
        )
    return figures
