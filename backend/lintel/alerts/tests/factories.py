from decimal import Decimal

from lintel.alerts.models import AlertSeverity, AlertType
from lintel.alerts.services import build_alert
from lintel.core.models import RecordType
from lintel.core.money import Money
from lintel.core.records import RecordReference
from lintel.core.stored_text import define_text
from lintel.portfolios.roles import Permission

ALERT_TEXT = define_text("test.alert", "Alert for {unit}")


def build_unit_alert(unit, type=AlertType.RENT_OVERDUE, severity=AlertSeverity.CRITICAL, amount="100"):
    text = ALERT_TEXT.bind_parameters(unit=unit.label)
    return build_alert(
        type,
        severity,
        RecordReference(RecordType.UNIT, unit.id),
        unit.property.get_audience(Permission.VIEW_BILLING, unit.tenant_member_id),
        title=text,
        detail=text,
        money=Money(Decimal(amount), "EUR"),
    )
