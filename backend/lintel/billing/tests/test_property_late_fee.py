from lintel.billing.tests.factories import advance_to_date, create_schedule
from lintel.billing.tests.queries import get_invoice
from lintel.properties.tests.factories import UnitFactory


def set_late_fee(client, unit):
    body = {
        "effective_date": "2027-08-01",
        "late_fee_rule": {"grace_days": 5, "type": "percent", "value": "5"},
    }
    return client.post(f"/properties/{unit.property_id}/rent-late-fee", body)


def test_fee_applies_only_from_the_effective_date(owner_client, unit, clock):
    create_schedule(unit)
    advance_to_date(clock, "2027-07-10")

    set_late_fee(owner_client, unit)
    advance_to_date(clock, "2027-08-06")

    assert [get_invoice(day).late_fee_amount for day in ("2027-07-01", "2027-08-01")] == [0, 50]


def test_other_charges_and_properties_are_unchanged(owner_client, portfolio, unit):
    create_schedule(unit, kind="service")
    create_schedule(UnitFactory(property__portfolio=portfolio))

    assert set_late_fee(owner_client, unit).json() == {"schedule_count": 0}
