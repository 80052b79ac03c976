from datetime import date

import pytest

from lintel.billing.models import BillingAccount, Refund
from lintel.billing.tests.factories import create_payment
from lintel.billing.tests.queries import get_ledger_totals
from lintel.documents.models import Document
from lintel.leases.services.changes import end_lease
from lintel.leases.tests.factories import advance_to_date, create_active_lease
from lintel.portfolios.tests.factories import MembershipFactory
from tests.api_client import create_api_client, get_errors, get_result_values

DAMAGE = {"deductions": [{"description": "Broken door", "amount": "150"}]}


@pytest.fixture
def end_tenancy(owner, unit, tenant, clock):
    """Bill a deposit and July's rent of 1,000 each, end the lease, and return its settlement path."""

    def end_after_payment(paid_amount):
        lease = create_active_lease(unit, tenant, deposit="1000")
        create_payment(unit, paid_amount)
        advance_to_date(clock, "2027-07-31")
        end_lease(owner, lease, end_date=date(2027, 7, 31))
        return f"/leases/{lease.id}/settlement"

    return end_after_payment


def get_balances():
    return BillingAccount.objects.values_list("deposit_amount", "credit_amount", "balance_due").get()


def test_move_out_alone_keeps_deposit_held(end_tenancy):
    end_tenancy("1400")

    assert get_balances() == (1000, 0, 600)


def test_preview_saves_nothing(owner_client, end_tenancy):
    path = end_tenancy("1400")

    assert owner_client.post(f"{path}/preview", DAMAGE).status_code == 200
    assert (get_balances(), Refund.objects.count(), Document.objects.count()) == ((1000, 0, 600), 0, 0)


def test_preview_equals_settlement(owner_client, end_tenancy):
    path = end_tenancy("1400")

    preview = owner_client.post(f"{path}/preview", DAMAGE).json()

    assert owner_client.post(path, DAMAGE).json()["settlement"] == preview


def test_credit_is_refunded_with_deposit(owner_client, end_tenancy):
    settlement = owner_client.post(end_tenancy("2500"), DAMAGE).json()["settlement"]

    assert (settlement["credit_amount"], settlement["refund_amount"]) == ("500.00", "1350.00")
    assert get_ledger_totals() == {"income/rent": 1000, "income/other": 150}


def test_debt_beyond_deposit_stays_owed(owner_client, end_tenancy):
    settlement = owner_client.post(end_tenancy("1000"), DAMAGE).json()["settlement"]

    assert (settlement["remaining_amount"], get_balances()) == ("150.00", (0, 0, 150))


def test_debt_beyond_deposit_can_be_written_off(owner_client, end_tenancy):
    lease = owner_client.post(end_tenancy("1000"), {**DAMAGE, "writes_off_debt": True}).json()

    assert (lease["settlement"]["written_off_amount"], get_balances()) == ("150.00", (0, 0, 0))


def test_unpaid_part_of_deposit_is_not_arrears(owner_client, end_tenancy):
    settlement = owner_client.post(end_tenancy("400")).json()["settlement"]

    assert (settlement["deposit_amount"], settlement["remaining_amount"]) == ("400.00", "600.00")


def test_second_settlement_is_refused(owner_client, end_tenancy):
    path = end_tenancy("2000")
    owner_client.post(path)

    assert get_errors(owner_client.post(path, DAMAGE)) == [(None, "invalid_status")]


def test_deposit_that_secures_next_lease_cannot_be_settled(owner_client, unit, tenant, end_tenancy):
    path = end_tenancy("2000")
    create_active_lease(unit, tenant, "2027-08-01", deposit="1000")

    assert get_errors(owner_client.post(path)) == [(None, "invalid_status")]


def test_settlement_needs_billing_permission(portfolio, end_tenancy):
    member = MembershipFactory(
        portfolio=portfolio, role="staff", permissions=["view_leases", "manage_leases"]
    )

    assert create_api_client(member).post(end_tenancy("2000")).status_code == 403


def test_former_tenant_gets_statement(owner_client, tenant, end_tenancy):
    owner_client.post(end_tenancy("1400"), DAMAGE)

    response = create_api_client(tenant).get("/documents?kind=statement")

    assert get_result_values(response, "title") == ["Move-out statement, Nadia Karim"]
