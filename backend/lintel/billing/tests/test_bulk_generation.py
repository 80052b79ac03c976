from datetime import date
from decimal import Decimal

import pytest
from django.db import transaction

from lintel.billing.models import ChargeSchedule, Invoice
from lintel.billing.services import bulk_generation
from lintel.billing.tests.factories import (
    FIVE_PERCENT_FEE,
    FLAT_FEE,
    advance_to_date,
    create_payment,
    create_schedule,
)
from lintel.billing.tests.queries import list_invoice_values
from lintel.properties.tests.factories import UnitFactory

COMPARED_COLUMNS = [
    field.attname for field in Invoice._meta.fields if field.name not in ("id", "created_at", "number")
]


def create_varied_schedules(unit, **fields):
    other_unit = UnitFactory(property__portfolio=unit.portfolio, property__name="Quay House")
    create_schedule(unit, "1000", late_fee_rule=FLAT_FEE, **fields)
    create_schedule(
        other_unit,
        "10.05",
        kind="other",
        description="Parking",
        tax_percent=Decimal(10),
        late_fee_rule=FIVE_PERCENT_FEE,
        **fields,
    )
    create_payment(other_unit, "15")


def generate_rows(clock, day):
    with transaction.atomic():
        advance_to_date(clock, day)
        invoices = list(Invoice.objects.order_by("schedule", "due_date").values(*COMPARED_COLUMNS))
        schedules = list(ChargeSchedule.objects.order_by("id").values())
        transaction.set_rollback(True)
    return invoices, schedules


@pytest.mark.parametrize("day", ["2027-07-02", "2027-10-10"])
@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"end_date": date(2027, 9, 10)},
        {"end_date": date(2027, 9, 10), "is_prorated": True},
        {"frequency": "once", "start_date": "2027-08-01"},
    ],
)
def test_groups_get_the_same_invoices_as_single_schedules(unit, clock, monkeypatch, day, fields):
    create_varied_schedules(unit, **fields)
    expected_rows = generate_rows(clock, day)

    monkeypatch.setattr(bulk_generation, "MIN_GROUP_SIZE", 2)

    assert generate_rows(clock, day) == expected_rows


def test_group_invoices_are_numbered_in_sequence(unit, clock, monkeypatch):
    create_varied_schedules(unit)
    monkeypatch.setattr(bulk_generation, "MIN_GROUP_SIZE", 2)

    advance_to_date(clock, "2027-08-10")

    assert list_invoice_values("number") == [1, 2, 3, 4, 5, 6]
