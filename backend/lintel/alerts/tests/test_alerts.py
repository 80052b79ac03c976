import pytest

from lintel.alerts.models import AlertSeverity, AlertType
from lintel.alerts.selectors import list_alert_groups
from lintel.alerts.services import sync_alerts
from lintel.alerts.tests.factories import build_unit_alert
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import get_result_values


@pytest.fixture
def unit(portfolio):
    return UnitFactory(property__portfolio=portfolio)


def test_sync_alerts_updates_the_open_alert_of_a_cause(unit, owner_client):
    build_unit_alert(unit, amount="100").save()

    sync_alerts([AlertType.RENT_OVERDUE], [unit.id], [build_unit_alert(unit, amount="60")])

    assert get_result_values(owner_client.get("/alerts"), "amount") == ["60.00"]


def test_sync_alerts_resolves_an_alert_whose_cause_has_ended(unit, owner_client):
    build_unit_alert(unit).save()

    sync_alerts([AlertType.RENT_OVERDUE], [unit.id], [])

    assert get_result_values(owner_client.get("/alerts"), "id") == []
    assert get_result_values(owner_client.get("/alerts?resolved=true"), "resolved") == [True]


def test_list_alerts_sorts_by_severity(unit, owner_client):
    build_unit_alert(unit, AlertType.RENT_UPCOMING, AlertSeverity.INFO).save()
    build_unit_alert(unit, AlertType.LEASE_EXPIRING, AlertSeverity.WARN).save()
    build_unit_alert(unit, AlertType.RENT_OVERDUE, AlertSeverity.CRITICAL).save()

    assert get_result_values(owner_client.get("/alerts"), "severity") == ["critical", "warn", "info"]


def test_list_alert_groups_totals_alerts_of_one_type(unit, owner):
    build_unit_alert(unit, amount="100").save()
    build_unit_alert(UnitFactory(property=unit.property), amount="50").save()

    [group] = list_alert_groups(owner)

    assert (group.title, group.amount) == ("2 units are overdue", 150)
