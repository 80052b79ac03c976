from decimal import Decimal

from lintel.billing.tests.queries import get_ledger_totals, list_invoice_values
from lintel.leases.tests.factories import advance_to_date


def test_tenancy_from_move_in_to_next_tenant(owner_client, unit, tenant, next_tenant, clock):
    def start_lease(member, **terms):
        lease = owner_client.post("/leases", {"unit": unit.id, "tenant_member": member.id, **terms}).json()
        assert owner_client.post(f"/leases/{lease['id']}/activate").json()["status"] == "active"
        return f"/leases/{lease['id']}"

    def record_payment(day, amount):
        advance_to_date(clock, day)
        owner_client.post("/payments", {"unit": unit.id, "amount": amount, "date": day, "method": "bank"})

    clock.move_to("2027-05-20T12:00Z")
    path = start_lease(tenant, start_date="2027-05-20", rent="930", deposit="1000")
    record_payment("2027-05-20", "1360")
    record_payment("2027-06-01", "930")
    owner_client.post(f"{path}/rent", {"rent": "1000", "effective_date": "2027-07-01"})
    record_payment("2027-07-01", "722.58")
    advance_to_date(clock, "2027-08-10")
    ended_lease = owner_client.post(f"{path}/end", {"end_date": "2027-08-10"}).json()
    deductions = [{"description": "Broken door", "amount": "150"}]
    settlement = owner_client.post(f"{path}/settlement", {"deductions": deductions}).json()["settlement"]
    start_lease(next_tenant, start_date="2027-08-20", rent="1100")
    status_between_tenants = owner_client.get(f"/units/{unit.id}").json()["status"]
    advance_to_date(clock, "2027-08-20")

    assert list_invoice_values("due_date", "amount", "outstanding_amount", kind="rent") == [
        ("2027-05-20", 360, 0),
        ("2027-06-01", 930, 0),
        ("2027-07-01", 1000, 0),
        ("2027-08-01", Decimal("322.58"), 0),
        ("2027-08-20", Decimal("425.81"), Decimal("425.81")),
        ("2027-09-01", 1100, 1100),
    ]
    assert (ended_lease["status"], ended_lease["balance_due"]) == ("ended", "600.00")
    assert (settlement["deposit_amount"], settlement["refund_amount"]) == ("1000.00", "250.00")
    assert get_ledger_totals() == {"income/rent": Decimal("2612.58"), "income/other": 150}
    assert status_between_tenants == "vacant"
    assert owner_client.get(f"/units/{unit.id}").json()["tenant_name"] == "Jonas Weber"
