from datetime import date
from decimal import Decimal
from functools import partial

import pytest
from django.db import IntegrityError

from lintel.billing.models import BillingAccount, ChargeSchedule, Invoice
from lintel.billing.tests.factories import FLAT_FEE, create_invoice, create_payment, create_schedule
from lintel.billing.tests.queries import list_invoice_values
from lintel.leases.models import Lease
from lintel.leases.tests.factories import advance_to_date, create_active_lease, create_draft_lease
from tests.api_client import create_api_client, get_errors
from tests.concurrency import run_concurrently


def test_deposit_and_prorated_first_period_are_due_on_start_date(unit, tenant):
    create_active_lease(unit, tenant, "2027-07-20", rent="1100", deposit="2200")

    assert list_invoice_values("kind", "due_date", "amount") == [
        ("rent", "2027-07-20", Decimal("425.81")),
        ("deposit", "2027-07-20", 2200),
    ]


def test_lease_without_proration_bills_first_and_last_period_in_full(unit, tenant, clock):
    create_active_lease(unit, tenant, "2027-07-20", end_date="2027-08-10", is_prorated=False)

    advance_to_date(clock, "2027-09-01")

    assert list_invoice_values("due_date", "amount") == [("2027-07-20", 1000), ("2027-08-01", 1000)]


def test_running_tenancy_bills_from_next_due_date_and_keeps_earlier_invoices(unit, tenant, clock):
    unit.update_fields(tenant_member=tenant)
    create_schedule(unit, "900")
    advance_to_date(clock, "2027-07-15")

    create_active_lease(unit, tenant, "2025-09-10")

    assert list_invoice_values("due_date", "amount") == [("2027-07-01", 900), ("2027-08-01", 1000)]


@pytest.mark.parametrize(
    ("start_date", "expected_date"), [("2027-05-31", "2027-05-31"), ("2027-05-30", "2027-07-01")]
)
def test_billing_start_date_skips_past_after_31_days(unit, tenant, start_date, expected_date):
    assert str(create_active_lease(unit, tenant, start_date).billing_start_date) == expected_date


def test_lease_that_ends_before_next_due_date_bills_nothing(unit, tenant, clock):
    clock.move_to("2027-07-15T12:00Z")

    lease = create_active_lease(unit, tenant, "2026-08-01", end_date="2027-07-31")

    assert (lease.status, Invoice.objects.count()) == ("active", 0)


def test_past_lease_leaves_present_tenant_and_rent_alone(unit, tenant, next_tenant):
    unit.update_fields(tenant_member=next_tenant)
    schedule = create_schedule(unit)

    lease = create_active_lease(unit, tenant, "2025-01-01", end_date="2025-12-31", deposit="1000")

    schedule.refresh_from_db()
    assert (lease.status, unit.tenant_member, schedule.end_date) == ("expired", next_tenant, None)
    assert not lease.billing_account.invoices.exists()


def test_opening_arrears_attract_no_fee(unit, tenant, clock):
    create_active_lease(unit, tenant, "2025-09-01", opening_arrears="600", late_fee_rule=FLAT_FEE)
    create_payment(unit, "1000")

    advance_to_date(clock, "2027-07-20")

    assert BillingAccount.objects.get().balance_due == 600


def test_former_tenant_is_billed_until_day_before_start(unit, tenant, next_tenant):
    unit.update_fields(tenant_member=tenant)
    create_schedule(unit)
    create_schedule(unit, "40", kind="utility")

    create_active_lease(unit, next_tenant, "2027-09-01")

    end_dates = ChargeSchedule.objects.filter(is_lease_controlled=False).values_list("end_date", flat=True)
    assert (list(end_dates), unit.tenant_member) == ([date(2027, 8, 31)] * 2, tenant)


def test_tenant_takes_over_account_without_payer(unit, tenant):
    create_invoice(unit, "40", kind="utility")

    create_active_lease(unit, tenant)

    assert BillingAccount.objects.get().payer_member == tenant


def test_preview_lists_invoices(owner_client, unit, tenant):
    lease = create_draft_lease(unit, tenant, deposit="1000")

    preview = owner_client.post(f"/leases/{lease.id}/activate/preview", {"opening_deposit": "800"}).json()

    assert [invoice["amount"] for invoice in preview["invoices"]] == ["1000.00", "200.00"]


def test_preview_saves_nothing(owner_client, unit, tenant):
    lease = create_draft_lease(unit, tenant, deposit="1000")

    assert owner_client.post(f"/leases/{lease.id}/activate/preview").status_code == 200
    assert (Lease.objects.get().status, Invoice.objects.count()) == ("draft", 0)


def test_second_activation_is_refused(owner_client, unit, tenant):
    lease = create_active_lease(unit, tenant)

    assert get_errors(owner_client.post(f"/leases/{lease.id}/activate")) == [(None, "invalid_status")]


def test_tenant_cannot_read_draft(unit, tenant):
    lease = create_draft_lease(unit, tenant)

    assert create_api_client(tenant).get(f"/leases/{lease.id}").status_code == 403


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"end_date": "2027-06-30"}, ("end_date", "before_start")),
        ({"billing_start_date": "2027-06-30"}, ("billing_start_date", "outside_term")),
        ({"rent": "10.005"}, ("rent", "max_decimal_places")),
        ({"deposit": "-1"}, ("deposit", "min_value")),
    ],
)
def test_invalid_terms_are_refused(owner_client, unit, tenant, fields, expected_error):
    body = {"unit": unit.id, "tenant_member": tenant.id, "start_date": "2027-07-01", "rent": "1000", **fields}

    assert get_errors(owner_client.post("/leases", body)) == [expected_error]


def test_overlap_of_one_day_is_refused(owner_client, unit, tenant, next_tenant):
    create_active_lease(unit, tenant, end_date="2027-12-31")
    lease = create_draft_lease(unit, next_tenant, "2027-12-31")

    assert get_errors(owner_client.post(f"/leases/{lease.id}/activate")) == [("start_date", "lease_overlap")]


def test_database_refuses_overlap(unit, tenant, next_tenant):
    create_active_lease(unit, tenant, end_date="2027-12-31")
    lease = create_draft_lease(unit, next_tenant, "2027-12-31")

    with pytest.raises(IntegrityError, match="leases_do_not_overlap"):
        lease.update_fields(status="active")


@pytest.mark.django_db(transaction=True)
def test_concurrent_activations_of_overlapping_leases_accept_one(owner, unit, tenant):
    paths = [f"/leases/{create_draft_lease(unit, tenant).id}/activate" for _ in range(4)]

    responses = run_concurrently([partial(create_api_client(owner).post, path) for path in paths])

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]
    assert ChargeSchedule.objects.count() == 1
