from decimal import Decimal

import pytest

from lintel.billing.models import PayerChange
from lintel.billing.tests.factories import advance_to_date, create_invoice, create_payment, create_schedule
from lintel.billing.tests.queries import list_invoice_values
from lintel.portfolios.tests.factories import MembershipFactory
from lintel.properties.tests.factories import UnitFactory, create_limited_member
from tests.api_client import create_api_client, get_result_values

PAYER_NAME = "billing_account__payer_member__display_name"


@pytest.fixture
def successor(portfolio):
    return MembershipFactory(portfolio=portfolio, display_name="Mei Lin")


@pytest.fixture
def unit_owner(portfolio, unit):
    unit.update_fields(
        owner_member=MembershipFactory(portfolio=portfolio, role="unit_owner", display_name="Amara Obi")
    )
    return unit.owner_member


def patch_unit(client, unit, **fields):
    return client.patch(f"/units/{unit.id}", fields)


def test_tenant_payment_never_settles_owner_charge(unit, unit_owner):
    create_schedule(unit, "90", "2027-06-01", "service", frequency="once")
    create_schedule(unit, "40", kind="utility")

    create_payment(unit, "100")

    assert list_invoice_values(PAYER_NAME, "outstanding_amount") == [("Amara Obi", 90), ("Nadia Karim", 0)]


def test_association_bills_utilities_of_unit_without_tenant_to_owner(portfolio, unit, unit_owner):
    portfolio.update_fields(type="association")
    unit.update_fields(tenant_member=None)

    assert create_schedule(unit, kind="utility").billing_account.payer_member == unit_owner


def test_arrears_stay_with_former_tenant(owner_client, unit, successor):
    create_schedule(unit, "600", "2027-06-01")
    patch_unit(owner_client, unit, tenant_member=successor.id, effective_date="2027-06-30")
    create_schedule(unit, "1100")

    create_payment(unit, "1100")

    assert list_invoice_values(PAYER_NAME, "outstanding_amount") == [("Nadia Karim", 600), ("Mei Lin", 0)]


@pytest.mark.parametrize("path", ["/billing-accounts", "/invoices", "/payments"])
def test_former_and_next_tenant_each_see_only_their_own_records(owner_client, unit, tenant, successor, path):
    create_invoice(unit)
    create_payment(unit, "400")
    patch_unit(owner_client, unit, tenant_member=successor.id)
    create_invoice(unit)
    create_payment(unit)

    assert get_result_values(create_api_client(tenant).get(path), "payer_name") == ["Nadia Karim"]
    assert get_result_values(create_api_client(successor).get(path), "payer_name") == ["Mei Lin"]


def test_receipt_stays_with_former_tenant(owner_client, unit, tenant, successor):
    path = f"/payments/{create_payment(unit).id}/receipt.pdf"

    patch_unit(owner_client, unit, tenant_member=successor.id)

    assert create_api_client(tenant).get(path).status_code == 200
    assert create_api_client(successor).get(path).status_code == 403


def test_former_tenant_cannot_download_receipt_of_next_one(owner_client, unit, tenant, successor):
    patch_unit(owner_client, unit, tenant_member=successor.id)

    assert (
        create_api_client(tenant).get(f"/payments/{create_payment(unit).id}/receipt.pdf").status_code == 403
    )


def test_unit_statement_hides_former_tenant_from_next_one(owner_client, unit, successor):
    create_invoice(unit)
    patch_unit(owner_client, unit, tenant_member=successor.id)

    assert create_api_client(successor).get(f"/units/{unit.id}/movements").json()["results"] == []


def test_limited_member_sees_former_payer(owner_client, unit, tenant):
    create_invoice(unit)
    patch_unit(owner_client, unit, tenant_member=None)

    client = create_api_client(create_limited_member(unit.property, "manager"))

    assert client.get(f"/members/{tenant.id}").status_code == 200


def test_account_without_payer_passes_to_first_tenant_with_its_alerts(owner_client, unit, successor):
    vacant_unit = UnitFactory(property=unit.property)
    create_schedule(vacant_unit)

    patch_unit(owner_client, vacant_unit, tenant_member=successor.id)

    client = create_api_client(successor)
    assert get_result_values(client.get("/billing-accounts?search=mei"), "balance_due") == ["1000.00"]
    assert get_result_values(client.get("/alerts"), "type") == ["rent_upcoming"]


def test_owner_schedule_continues_prorated_for_new_owner(owner_client, unit, unit_owner, successor, clock):
    create_schedule(unit, "310", kind="service")
    advance_to_date(clock, "2027-07-10")

    patch_unit(owner_client, unit, owner_member=successor.id)

    assert list_invoice_values(PAYER_NAME, "due_date", "amount") == [
        ("Amara Obi", "2027-07-01", 100),
        ("Mei Lin", "2027-07-11", 210),
        ("Mei Lin", "2027-08-01", 310),
    ]


def test_period_split_between_owners_sums_to_charge(owner_client, unit, unit_owner, successor):
    create_schedule(unit, "100.01", "2027-06-01", "service")

    patch_unit(owner_client, unit, owner_member=successor.id, effective_date="2027-06-15")

    assert list_invoice_values("amount", due_date__month=6) == [Decimal("50.01"), Decimal("50.00")]


def test_one_off_charge_due_after_sale_moves_to_new_owner(owner_client, unit, unit_owner, successor):
    create_schedule(unit, "500", "2027-07-20", "sinking", frequency="once")

    patch_unit(owner_client, unit, owner_member=successor.id)

    assert list_invoice_values(PAYER_NAME, "due_date", "amount") == [("Mei Lin", "2027-07-20", 500)]


@pytest.mark.parametrize(("day", "expected_name"), [("2027-07-30", "Nadia Karim"), ("2027-07-31", "Mei Lin")])
def test_future_replacement_waits_for_its_date(owner_client, unit, successor, clock, day, expected_name):
    patch_unit(owner_client, unit, tenant_member=successor.id, effective_date="2027-07-31")

    advance_to_date(clock, day)

    assert owner_client.get(f"/units/{unit.id}").json()["tenant_name"] == expected_name


def test_schedules_added_before_future_replacement_bill_each_tenant_for_their_time(
    owner_client, unit, successor, clock
):
    patch_unit(owner_client, unit, tenant_member=successor.id, effective_date="2027-07-31")
    create_schedule(unit, "1000", "2027-07-01")
    create_schedule(unit, "1100", "2027-08-01")

    advance_to_date(clock, "2027-08-01")

    assert list_invoice_values(PAYER_NAME, "amount") == [("Nadia Karim", 1000), ("Mei Lin", 1100)]


def test_future_owner_is_billed_once_when_replacement_takes_effect(
    owner_client, unit, unit_owner, successor, clock
):
    create_schedule(unit, "310", kind="service")
    patch_unit(owner_client, unit, owner_member=successor.id, effective_date="2027-07-10")

    advance_to_date(clock, "2027-07-12")

    assert list_invoice_values(PAYER_NAME, "amount") == [
        ("Amara Obi", 100),
        ("Mei Lin", 210),
        ("Mei Lin", 310),
    ]


def test_cancelling_future_replacement_restores_billing(owner_client, unit, unit_owner, successor, clock):
    create_schedule(unit, "310", kind="service")
    patch_unit(owner_client, unit, owner_member=successor.id, effective_date="2027-07-10")

    owner_client.delete(f"/payer-changes/{PayerChange.objects.get().id}")
    advance_to_date(clock, "2027-07-20")

    assert list_invoice_values(PAYER_NAME, "amount") == [("Amara Obi", 310), ("Amara Obi", 310)]


def test_saving_unit_with_same_tenant_ends_no_schedule(owner_client, unit, tenant):
    create_schedule(unit)

    patch_unit(owner_client, unit, label="3C", tenant_member=tenant.id)

    assert unit.charge_schedules.get().end_date is None


def test_refused_payer_change_does_not_stop_billing(owner_client, unit, unit_owner, successor, clock):
    patch_unit(owner_client, unit, owner_member=successor.id, effective_date="2027-07-10")
    # This schedule cannot continue on the successor's account, which the next one opens in EUR.
    create_schedule(unit, kind="service", currency="USD")
    create_schedule(unit, start_date="2027-08-01", kind="sinking")

    advance_to_date(clock, "2027-07-10")

    assert list_invoice_values("due_date", kind="sinking") == ["2027-08-01"]
