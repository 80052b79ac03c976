"""A property's sinking fund balance, and the alert that depends on it."""

from collections.abc import Collection
from decimal import Decimal

from django.db.models import Case, F, Sum, When

from lintel.alerts.models import AlertSeverity, AlertType
from lintel.alerts.services import build_alert, sync_alerts
from lintel.core.models import MoneyField, RecordType
from lintel.core.money import ZERO, Money
from lintel.core.records import RecordReference
from lintel.ledger import texts
from lintel.ledger.models import LedgerAccount
from lintel.portfolios.roles import Permission
from lintel.properties.models import Property


def build_local_amount(property: Property) -> Case:
    """Express an entry's amount in the currency of `property`, or NULL when it has no such amount."""
    is_base_currency = property.currency == property.portfolio.base_currency
    return Case(
        When(currency=property.currency, then=F("amount")),
        default=F("base_amount") if is_base_currency else None,
        output_field=MoneyField(),
    )


def calculate_fund_balance(property: Property) -> Decimal:
    """Return the opening balance plus money collected minus money spent, in the property's currency."""
    entries = property.ledger_entries.filter(account=LedgerAccount.FUND)
    return Decimal(entries.aggregate(total=Sum(build_local_amount(property), default=ZERO))["total"])


def sync_fund_alerts(properties: Collection[Property]) -> None:
    alerts = []
    for property in properties:
        threshold = None if property.archived_at else property.fund_alert_threshold
        if threshold is not None and (balance := calculate_fund_balance(property)) < threshold:
            alerts.append(
                build_alert(
                    AlertType.LOW_FUND_BALANCE,
                    AlertSeverity.WARN,
                    RecordReference(RecordType.FUND, property.id),
                    property.get_audience(Permission.VIEW_FINANCES),
                    title=texts.LOW_FUND_TITLE.bind_parameters(),
                    detail=texts.LOW_FUND_DETAIL.bind_parameters(
                        name=property.name, threshold=Money(threshold, property.currency)
                    ),
                    money=Money(balance, property.currency),
                )
            )
    sync_alerts([AlertType.LOW_FUND_BALANCE], [property.id for property in properties], alerts)
