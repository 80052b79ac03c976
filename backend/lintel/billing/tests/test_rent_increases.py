import pytest

from lintel.billing.tests.factories import advance_to_date, create_schedule
from lintel.billing.tests.queries import list_invoice_values
from lintel.properties.tests.factories import UnitFactory


@pytest.fixture
def schedule(unit, clock):
    """Rent of 1,000 from July. The clock is on 10 July, so August is invoiced."""
    schedule = create_schedule(unit)
    advance_to_date(clock, "2027-07-10")
    return schedule


def increase_rents(client, *schedules, percent="3"):
    body = {"schedules": [item.id for item in schedules], "percent": percent, "effective_date": "2027-08-01"}
    return client.post("/rent-increases", body)


def preview_increases(client, unit, field, percent="3", effective_date="2027-08-01"):
    body = {"property": unit.property_id, "percent": percent, "effective_date": effective_date}
    return [row[field] for row in client.post("/rent-increases/preview", body).json()["increases"]]


def test_increase_reissues_only_later_invoices(owner_client, schedule):
    increase_rents(owner_client, schedule)

    assert list_invoice_values("number", "charge_amount") == [(1, 1000), (3, 1030)]


def test_second_increase_on_the_same_date_replaces_the_first(owner_client, schedule):
    increase_rents(owner_client, schedule, percent="30")

    increase_rents(owner_client, schedule, percent="3")

    assert list_invoice_values("number", "charge_amount") == [(1, 1000), (4, 1030)]


def test_new_amount_is_rounded_to_the_currency(owner_client, unit):
    create_schedule(unit, "999.99")

    assert preview_increases(owner_client, unit, "new_amount", percent="2.5") == ["1024.99"]


@pytest.mark.parametrize(
    "fields",
    [{"kind": "service"}, {"start_date": "2027-08-01"}, {"frequency": "once"}],
    ids=["other_kind", "starts_on_effective_date", "one_off"],
)
def test_only_a_running_rent_is_raised(owner_client, unit, fields):
    assert increase_rents(owner_client, create_schedule(unit, **fields)).json() == {"ids": []}


def test_preview_lists_only_the_rents_of_the_property(owner_client, portfolio, unit, schedule):
    create_schedule(UnitFactory(property__portfolio=portfolio))

    assert preview_increases(owner_client, unit, "id") == [str(schedule.id)]


def test_preview_marks_a_rent_with_a_planned_change(owner_client, unit, schedule):
    create_schedule(UnitFactory(property=unit.property, label="4A"))
    increase_rents(owner_client, schedule)

    flags = preview_increases(owner_client, unit, "has_planned_change", effective_date="2027-09-01")

    assert flags == [True, False]
