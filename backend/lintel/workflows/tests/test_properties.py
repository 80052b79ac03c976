import pytest

from lintel.billing.tests.factories import advance_to_date, create_invoice, create_payment, create_schedule
from lintel.billing.tests.queries import list_invoice_values
from lintel.core.errors import InvalidInputError
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import get_errors


@pytest.fixture
def unit(portfolio, clock):
    clock.move_to("2027-07-10T12:00Z")
    return UnitFactory(property__portfolio=portfolio)


@pytest.fixture
def archived_unit(owner_client, unit):
    create_schedule(unit, start_date="2027-07-01")
    owner_client.post(f"/properties/{unit.property_id}/archive")
    return unit


def test_archived_property_stops_billing(archived_unit, clock):
    advance_to_date(clock, "2027-10-10")

    assert list_invoice_values("due_date") == ["2027-07-01"]


def test_archived_property_accepts_payments(archived_unit):
    create_payment(archived_unit)

    assert list_invoice_values("status") == ["paid"]


def test_archived_property_refuses_new_schedule(archived_unit):
    with pytest.raises(InvalidInputError, match="property_archived"):
        create_schedule(archived_unit)


@pytest.mark.parametrize(
    ("day", "expected_due_date"), [("2027-07-20", "2027-08-01"), ("2027-10-10", "2027-11-01")]
)
def test_restored_property_bills_from_restore_date(
    owner_client, archived_unit, clock, day, expected_due_date
):
    advance_to_date(clock, day)

    owner_client.post(f"/properties/{archived_unit.property_id}/restore")

    assert list_invoice_values("due_date") == ["2027-07-01", expected_due_date]


def test_currency_locks_once_property_has_invoices(owner_client, unit):
    create_invoice(unit)

    response = owner_client.patch(f"/properties/{unit.property_id}", {"currency": "GBP"})

    assert get_errors(response) == [("currency", "currency_locked")]


def test_currency_change_reaches_schedules_that_have_not_billed(owner_client, unit, clock):
    create_schedule(unit, start_date="2027-09-01")

    owner_client.patch(f"/properties/{unit.property_id}", {"currency": "GBP"})
    advance_to_date(clock, "2027-08-10")

    assert list_invoice_values("currency") == ["GBP"]


def test_property_with_invoices_cannot_be_deleted(owner_client, unit):
    create_invoice(unit)

    assert get_errors(owner_client.delete(f"/properties/{unit.property_id}")) == [(None, "has_records")]
