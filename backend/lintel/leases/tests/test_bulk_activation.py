import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from lintel.billing.models import BillingAccount
from lintel.billing.tests.queries import list_invoice_values
from lintel.core.errors import InvalidInputError
from lintel.leases.services.activation import create_active_leases
from lintel.leases.tests.factories import build_test_lease
from lintel.properties.tests.factories import UnitFactory

RUNNING_TERMS = {
    "start_date": "2025-09-01",
    "end_date": "2027-08-15",
    "deposit": "1000",
    "opening_deposit": "800",
    "opening_arrears": "600",
    "opening_credit": "50",
}


def count_activation_queries(owner, property, tenant, lease_count):
    units = UnitFactory.create_batch(lease_count, property=property)
    leases = [build_test_lease(unit, tenant, **RUNNING_TERMS) for unit in units]
    with CaptureQueriesContext(connection) as queries:
        create_active_leases(owner, leases)
    return len(queries)


def test_query_count_is_independent_of_lease_count(owner, unit, tenant):
    expected_count = count_activation_queries(owner, unit.property, tenant, 2)

    assert count_activation_queries(owner, unit.property, tenant, 20) == expected_count


def test_opening_balances_reach_account(owner, unit, tenant):
    create_active_leases(owner, [build_test_lease(unit, tenant, **RUNNING_TERMS)])

    assert BillingAccount.objects.values_list("deposit_amount", "balance_due").get() == (800, 1750)


def test_overlap_within_one_call_is_refused(owner, unit, tenant, next_tenant):
    leases = [build_test_lease(unit, tenant), build_test_lease(unit, next_tenant, "2027-09-01")]

    with pytest.raises(InvalidInputError, match="lease_overlap"):
        create_active_leases(owner, leases)


def test_consecutive_leases_of_one_tenant_bill_deposit_once(owner, unit, tenant):
    leases = [
        build_test_lease(unit, tenant, "2028-01-01", deposit="1100"),
        build_test_lease(unit, tenant, end_date="2027-12-31", deposit="1000"),
    ]

    create_active_leases(owner, leases)

    assert list_invoice_values("amount", kind="deposit") == [1000, 100]
