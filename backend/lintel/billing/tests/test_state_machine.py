import pytest

from lintel.billing.tests.account_machines import MACHINE_CLASSES, check_random_histories


@pytest.mark.parametrize("machine_class", MACHINE_CLASSES)
def test_billing_invariants_hold_for_random_histories(db, machine_class):
    check_random_histories(machine_class, random_seed=2027, history_count=4)
