from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from lintel.alerts.selectors import AlertGroup, list_alert_groups
from lintel.billing.selectors.forecast import calculate_arrears, summarize_months
from lintel.core.dates import get_month_range
from lintel.ledger.models import LedgerEntry
from lintel.portfolios.models import Membership
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property


@dataclass
class Dashboard:
    month: date
    currency: str
    property_count: int
    alert_groups: list[AlertGroup]
    # The amounts stay None for a member who may not view billing.
    paid_amount: Decimal | None = None
    due_amount: Decimal | None = None
    forecast_amount: Decimal | None = None
    total_amount: Decimal | None = None
    arrears_amount: Decimal | None = None
    rate_pending_count: int = 0


def get_dashboard(membership: Membership) -> Dashboard:
    start_date, end_date = get_month_range(membership.portfolio.get_today())
    dashboard = Dashboard(
        month=start_date,
        currency=membership.portfolio.base_currency,
        property_count=Property.objects.filter_by_membership(membership).filter(archived_at=None).count(),
        alert_groups=list_alert_groups(membership),
    )
    if membership.has_permission(Permission.VIEW_BILLING):
        [month] = summarize_months(membership, start_date, end_date)
        arrears = calculate_arrears(membership, start_date)
        dashboard.paid_amount = month.paid_amount
        dashboard.due_amount = month.due_amount
        dashboard.forecast_amount = month.forecast_amount
        dashboard.total_amount = month.paid_amount + month.due_amount + month.forecast_amount
        dashboard.arrears_amount = arrears.amount
        dashboard.rate_pending_count = month.rate_pending_count + arrears.rate_pending_count
    if membership.has_permission(Permission.VIEW_FINANCES):
        # This month's pending payments are in both counts, so the two cannot be added.
        pending_entries = LedgerEntry.objects.filter_by_membership(membership).filter_rate_pending()
        dashboard.rate_pending_count = max(dashboard.rate_pending_count, pending_entries.count())
    return dashboard
