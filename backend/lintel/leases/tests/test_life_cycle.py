from datetime import date
from decimal import Decimal

from lintel.alerts.models import Alert
from lintel.billing.tests.factories import FLAT_FEE, create_schedule
from lintel.billing.tests.queries import list_invoice_values
from lintel.leases.models import Lease
from lintel.leases.selectors import list_expiring_leases
from lintel.leases.tests.factories import advance_to_date, create_active_lease, create_draft_lease
from lintel.properties.tests.factories import UnitFactory
from tests.api_client import get_errors, get_result_values


def get_state(lease):
    return Lease.objects.values_list("status", "unit__tenant_member__display_name").get(id=lease.id)


def list_expiry_alerts():
    alerts = Alert.objects.filter(type="lease_expiring").order_by("created_at", "id")
    return [(alert.severity, "resolved" if alert.resolved_at else "open") for alert in alerts]


def test_rent_increase_reissues_generated_invoice(owner_client, unit, tenant, clock):
    lease = create_active_lease(unit, tenant, "2027-09-01")
    advance_to_date(clock, "2027-09-10")

    owner_client.post(f"/leases/{lease.id}/rent", {"rent": "1030", "effective_date": "2027-10-01"})

    assert list_invoice_values("due_date", "amount") == [("2027-09-01", 1000), ("2027-10-01", 1030)]


def test_lease_shows_rent_changed_from_billing_once_in_force(owner_client, unit, tenant, clock):
    lease = create_active_lease(unit, tenant)
    change = {"amount": "1030", "effective_date": "2027-08-01"}
    owner_client.post(f"/charge-schedules/{lease.schedule_id}/change", change)
    rents_before = get_result_values(owner_client.get("/leases"), "rent")

    advance_to_date(clock, "2027-08-01")

    assert (rents_before, get_result_values(owner_client.get("/leases"), "rent")) == (
        ["1000.00"],
        ["1030.00"],
    )


def test_billing_cannot_end_schedule_of_lease(owner_client, unit, tenant):
    lease = create_active_lease(unit, tenant)

    response = owner_client.post(f"/charge-schedules/{lease.schedule_id}/end", {"end_date": "2027-08-10"})

    assert get_errors(response) == [("end_date", "lease_controlled")]


def test_unit_cannot_replace_tenant_of_lease(owner_client, unit, tenant, next_tenant):
    create_active_lease(unit, tenant)

    response = owner_client.patch(f"/units/{unit.id}", {"tenant_member": next_tenant.id})

    assert get_errors(response) == [(None, "lease_controlled")]


def test_lease_expires_after_its_last_day(unit, tenant, clock):
    lease = create_active_lease(unit, tenant, end_date="2027-08-31")
    advance_to_date(clock, "2027-08-31")
    last_day_state = get_state(lease)

    advance_to_date(clock, "2027-09-01")

    assert (last_day_state, get_state(lease)) == (("active", "Nadia Karim"), ("expired", None))


def test_consecutive_lease_of_same_tenant_keeps_other_charges(unit, tenant, clock):
    create_active_lease(unit, tenant, end_date="2027-08-31")
    next_lease = create_active_lease(unit, tenant, "2027-09-01")
    schedule = create_schedule(unit, "40", kind="utility")

    advance_to_date(clock, "2027-09-01")

    schedule.refresh_from_db()
    assert (get_state(next_lease), schedule.end_date) == (("active", "Nadia Karim"), None)


def test_other_charges_follow_postponed_move_out(owner_client, unit, tenant):
    lease = create_active_lease(unit, tenant)
    schedule = create_schedule(unit, "40", kind="utility")

    owner_client.post(f"/leases/{lease.id}/end", {"end_date": "2027-08-10"})
    owner_client.post(f"/leases/{lease.id}/end", {"end_date": "2027-09-10"})

    schedule.refresh_from_db()
    assert schedule.end_date == date(2027, 9, 10)


def test_end_preview_prorates_last_period(owner_client, unit, tenant):
    lease = create_active_lease(unit, tenant)

    response = owner_client.post(f"/leases/{lease.id}/end/preview", {"end_date": "2027-08-10"})

    assert response.json() == {"due_date": "2027-08-01", "amount": "322.58"}


def test_paying_arrears_does_not_revive_ended_lease(owner_client, unit, tenant, clock):
    lease = create_active_lease(unit, tenant)
    advance_to_date(clock, "2027-08-10")
    owner_client.post(f"/leases/{lease.id}/end", {"end_date": "2027-08-10"})

    owner_client.post(
        "/payments", {"unit": unit.id, "amount": "1400", "date": "2027-08-10", "method": "bank"}
    )
    advance_to_date(clock, "2027-11-01")

    assert get_state(lease) == ("ended", None)
    assert list_invoice_values("amount", "status") == [(1000, "paid"), (Decimal("322.58"), "paid")]


def test_renewal_completes_last_period_and_then_bills_new_rent(owner_client, unit, tenant, clock):
    lease = create_active_lease(unit, tenant, end_date="2027-08-19")
    advance_to_date(clock, "2027-08-05")

    owner_client.post(f"/leases/{lease.id}/renew", {"end_date": "2028-08-19", "rent": "1030"})

    assert list_invoice_values("amount") == [1000, 1000, 1030]


def test_renewal_after_expiry_restores_tenant_without_late_fee(owner_client, unit, tenant, clock):
    lease = create_active_lease(unit, tenant, end_date="2027-07-31", late_fee_rule=FLAT_FEE)
    advance_to_date(clock, "2027-08-20")

    owner_client.post(f"/leases/{lease.id}/renew", {"end_date": None})

    assert get_state(lease) == ("active", "Nadia Karim")
    assert list_invoice_values("amount") == [1050, 1000, 1000]


def test_renewal_into_next_lease_is_refused(owner_client, unit, tenant, next_tenant):
    lease = create_active_lease(unit, tenant, end_date="2027-12-31")
    create_active_lease(unit, next_tenant, "2028-02-01")

    response = owner_client.post(f"/leases/{lease.id}/renew", {"end_date": "2028-02-01"})

    assert get_errors(response) == [("end_date", "lease_overlap")]


def test_cancelled_lease_bills_nothing(owner_client, unit, tenant, clock):
    lease = create_active_lease(unit, tenant, "2027-07-20", deposit="1000")

    owner_client.post(f"/leases/{lease.id}/cancel")
    advance_to_date(clock, "2027-07-20")

    assert list_invoice_values("amount") == []


def test_cancelled_lease_frees_its_dates(owner_client, unit, tenant, next_tenant, clock):
    lease = create_active_lease(unit, tenant, "2027-07-20", deposit="1000")

    owner_client.post(f"/leases/{lease.id}/cancel")
    create_active_lease(unit, next_tenant)
    advance_to_date(clock, "2027-07-20")

    assert get_state(lease) == ("ended", "Jonas Weber")


def test_lease_entered_with_45_days_left_alerts_at_once(unit, tenant):
    create_active_lease(unit, tenant, end_date="2027-08-15")

    assert list_expiry_alerts() == [("info", "open")]


def test_expiry_alerts_fire_once_at_60_and_30_days(owner, unit, tenant, clock):
    create_active_lease(unit, tenant, end_date="2027-12-31")
    alert_counts = []

    for day in ("2027-10-31", "2027-11-01", "2027-11-30", "2027-12-01", "2027-12-02"):
        advance_to_date(clock, day)
        alert_counts.append(len(list_expiry_alerts()))

    assert alert_counts == [0, 1, 1, 2, 2]
    assert list_expiry_alerts() == [("info", "resolved"), ("warn", "open")]
    assert owner.notifications.filter(type="leases").count() == 2


def test_renewal_resolves_expiry_alert(owner_client, unit, tenant):
    lease = create_active_lease(unit, tenant, end_date="2027-08-15")

    owner_client.post(f"/leases/{lease.id}/renew", {"end_date": "2028-08-15"})

    assert list_expiry_alerts() == [("info", "resolved")]


def test_expiring_leases_end_within_60_days(owner, unit, tenant):
    expiring_lease = create_active_lease(unit, tenant, end_date="2027-08-30")
    create_active_lease(UnitFactory(property=unit.property), tenant, end_date="2027-08-31")

    assert list(list_expiring_leases(owner)) == [expiring_lease]


def test_list_query_count_is_constant(owner_client, unit, tenant, django_assert_max_num_queries):
    for other_unit in UnitFactory.create_batch(5, property=unit.property):
        create_draft_lease(other_unit, tenant)
        lease = create_active_lease(other_unit, tenant)
        owner_client.post(f"/leases/{lease.id}/rent", {"rent": "1030", "effective_date": "2027-10-01"})

    with django_assert_max_num_queries(5):
        assert len(owner_client.get("/leases").json()["results"]) == 10


def test_tenant_stays_when_lease_is_ended_for_their_next_one(owner_client, unit, tenant, clock):
    lease = create_active_lease(unit, tenant, end_date="2027-08-31")
    create_active_lease(unit, tenant, "2027-09-01")
    owner_client.post(f"/leases/{lease.id}/end", {"end_date": "2027-08-31"})

    advance_to_date(clock, "2027-08-31")

    assert get_state(lease) == ("ended", "Nadia Karim")


def test_move_out_vacates_unit_of_lease_entered_after_expiry(owner_client, unit, tenant):
    unit.update_fields(tenant_member=tenant)
    lease = create_active_lease(unit, tenant, "2026-01-01", end_date="2026-12-31")

    owner_client.post(f"/leases/{lease.id}/end", {"end_date": "2027-06-30"})

    assert get_state(lease) == ("ended", None)


def test_withdrawn_move_out_restores_replaced_rent_until_lease_bills(owner_client, unit, tenant):
    unit.update_fields(tenant_member=tenant)
    create_schedule(unit, "900", is_prorated=True)
    lease = create_active_lease(unit, tenant, billing_start_date="2027-08-01")
    owner_client.post(f"/leases/{lease.id}/end", {"end_date": "2027-07-10"})

    owner_client.post(f"/leases/{lease.id}/renew", {"end_date": None})

    assert unit.charge_schedules.get(is_lease_controlled=False).end_date == date(2027, 7, 31)
    assert list_invoice_values("amount") == [900]
